import type {Locator, Page} from '@playwright/test';
import {button, expect, openApp} from './fixtures';

/** Imports CSV text into the collection, and ends on the Collection tab. */
export const importCollection = async (page: Page, csv: string) => {
  await openApp(page, '/app/import/collection');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').tap();
  await (await chooser).setFiles({name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(csv)});
  await button(page, 'Confirm').waitFor({timeout: 90_000});
  const skipAll = button(page, 'Skip all unmatched lines');
  if (await skipAll.isVisible()) {
    await skipAll.tap();
  }
  await button(page, 'Confirm').tap();
  await page.getByTestId('entry').first().waitFor({timeout: 90_000});
};

export const entryRow = (page: Page, name: string) =>
  page.getByTestId('entry').filter({has: page.getByText(name, {exact: true})});

/** What each row says, top first, without the set's name at its end. */
export const expectEntries = (page: Page, rows: string[]) =>
  expect
    .poll(() =>
      page
        .getByTestId('entry')
        .evaluateAll(all =>
          all
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map(row => row.getAttribute('aria-label')!.replace(/, [^,]*$/, '')),
        ),
    )
    .toEqual(rows);

export const expectTotals = async (page: Page, count: string, value: string) => {
  await expect(page.getByTestId('collection-count')).toHaveText(count);
  await expect(page.getByTestId('collection-value')).toHaveText(value);
};

export const tagStrip = (page: Page) => page.getByRole('group', {name: 'Tag filter'});

/** Drags a real finger leftwards along a row. */
export const swipeLeft = async (row: Locator, distance = 240) => {
  await row.tap({trial: true});
  const box = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  const at = (moved: number) => [{x: box.x + box.width - 20 - moved, y: box.y + box.height / 2}];
  await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: at(0)});
  for (let step = 1; step <= 8; step++) {
    const touchPoints = at((distance * step) / 8);
    await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints});
    await row.page().waitForTimeout(20);
  }
  // Lifted while moving, it starts a fling, and Chromium spends the next tap on stopping that.
  await row.page().waitForTimeout(250);
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
};
