import {test as base, expect, type Locator, type Page} from '@playwright/test';
import {hasRealData, type Cards} from '../../test/support/catalogues';
import {startServer, type RunningServer} from '../../test/support/server';
import {pace} from './pacing';

export {expect};

/** Chromium reports each failed request itself; tests make requests fail on purpose. */
const EXPECTED_NOISE = /^Failed to load resource/;

/**
 * Each worker has a real server of its own. Tests run on the real cards, and are skipped without
 * them, unless the file says `test.use({cards: 'sample'})`. A console error fails the test.
 */
export const test = base.extend<{quietConsole: void}, {cards: Cards; server: RunningServer}>({
  cards: ['real', {scope: 'worker', option: true}],
  server: [
    async ({cards}, provide) => {
      const server = await startServer({cards: hasRealData ? cards : 'sample'});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: ({server}, provide) => provide(server.url),
  page: async ({page}, provide) => {
    await pace(page);
    await provide(page);
  },
  quietConsole: [
    async ({context, cards}, provide, info) => {
      info.skip(cards === 'real' && !hasRealData, 'needs the real card data');
      const errors: string[] = [];
      context.on('weberror', error => errors.push(String(error.error())));
      context.on('console', message => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) {
          errors.push(message.text());
        }
      });
      await provide();
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
});

/** Opens a screen by its address and waits until the database is open. */
export const openApp = async (page: Page, address = '/') => {
  await page.goto(address);
  await page.getByTestId('app').waitFor({timeout: 60_000});
};

export const openTab = (page: Page, name: string) => page.getByRole('tab', {name}).tap();

/** A button by its exact label, or by a pattern. */
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true});

/**
 * Taps Back, and waits until the screen has gone or asks whether to leave. React Navigation acts a
 * frame after the tap, and until then the next step would find the old screen's controls.
 */
export const goBack = async (page: Page) => {
  const back = (await page.getByRole('link', {name: /back$/i}).last().elementHandle())!;
  await back.tap();
  await expect
    .poll(async () => !(await back.isVisible()) || page.getByRole('dialog').isVisible())
    .toBe(true);
};

/** Holds a real finger on the middle of a control. */
export const hold = async (target: Locator, milliseconds = 700) => {
  await target.tap({trial: true});
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const touchPoints = [{x: box.x + box.width / 2, y: box.y + box.height / 2}];
  await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints});
  await target.page().waitForTimeout(milliseconds);
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
};
