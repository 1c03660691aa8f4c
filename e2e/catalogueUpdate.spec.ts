import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {catalogueFileIn} from '../server/locations';
import {catalogueOf, hasRealData} from '../test/support/catalogues';
import {writeEdition} from '../test/support/editions';
import {startServer, type RunningServer} from '../test/support/server';
import {button, expect, openApp, openTab, test as base} from './support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

/** These tests change what the server holds, so each has a server of its own. */
const test = base.extend<{own: RunningServer}>({
  own: async ({}, provide) => {
    const own = await startServer({cards: 'sample'});
    await provide(own);
    await own.stop();
  },
});

test.use({cards: 'sample'});

const publish = (server: RunningServer, version: string, daysAgo: number) =>
  writeEdition(catalogueFileIn(server.dataDir), {
    version,
    sample: 0,
    updated_at: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
  });

const checkRow = (page: Page) => button(page, /^Check for update/);

test('real cards replace sample ones by themselves, while searches go on', async ({page, own}) => {
  test.skip(!hasRealData, 'needs the real card data');
  await openApp(page, own.url);
  const field = page.getByLabel('Search cards');
  const results = page.getByTestId('card-results');
  const topResult = page.getByTestId('result').first();

  const file = catalogueFileIn(own.dataDir);
  fs.copyFileSync(catalogueOf('real'), `${file}.next`);
  fs.renameSync(`${file}.next`, file);

  // No text repeats, so no answer is a remembered one: each comes from the catalogue in place.
  let round = 100;
  do {
    round += 1;
    await field.fill(`zzzzqqqq${round}`);
    await expect(topResult).toBeHidden();
    await field.fill(`flying mv<${round}`);
    await expect(topResult).toContainText(/flying/i);
  } while (!/\d,\d{3}/.test(await results.getByTestId('result-count').innerText()));

  await page.route('**/catalogue/*', route => route.abort());
  await openApp(page, own.url);
  await field.fill('lightning bolt');
  await expect(topResult).toContainText('Lightning Bolt');
});

test('"Check for update" shows its progress and the new version, which lasts', async ({
  page,
  own,
}) => {
  publish(own, 'spring', 30);
  await openApp(page, `${own.url}/app/more`);
  await checkRow(page).tap();
  await expect(checkRow(page)).toContainText('You have the latest cards');

  publish(own, 'summer', 1);
  // Holding back the worker that checks the download keeps the progress on screen.
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/sqliteWorker*', route => released.then(() => route.continue()));
  await checkRow(page).tap();
  await expect(page.getByRole('progressbar', {name: 'Card database download'})).toBeVisible();
  release();
  await expect(checkRow(page)).toContainText('Updated');
  await expect(page.getByText(/· summer/)).toBeVisible();

  await page.route('**/catalogue/*', route => route.abort());
  await openApp(page, `${own.url}/app/more`);
  await expect(page.getByText(/· summer/)).toBeVisible();
});

test('a damaged download or no connection is explained, and the cards stay', async ({
  page,
  context,
  own,
}) => {
  publish(own, 'spring', 30);
  await openApp(page, `${own.url}/app/more`);
  publish(own, 'summer', 1);
  await page.route('**/catalogue/download', route => route.fulfill({body: 'half a file'}));
  await checkRow(page).tap();
  await expect(checkRow(page)).toContainText('arrived damaged');

  await context.setOffline(true);
  await checkRow(page).tap();
  await expect(checkRow(page)).toContainText('could not be reached');
  await expect(page.getByText(/· spring/)).toBeVisible();
});

test('a full browser store is explained, and the cards stay', async ({page, context, own}) => {
  publish(own, 'spring', 30);
  await openApp(page, `${own.url}/app/more`);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  publish(own, 'summer', 1);
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {origin: own.url, quotaSize: 1});
  await checkRow(page).tap();
  await expect(checkRow(page)).toContainText('Free some storage');

  await session.send('Storage.overrideQuotaForOrigin', {origin: own.url});
  await openApp(page, `${own.url}/app/more`);
  await expect(page.getByText(/· spring/)).toBeVisible();
});

test('newer cards arrive in the background on the next day, not before', async ({page, own}) => {
  publish(own, 'spring', 30);
  await openApp(page, own.url);
  publish(own, 'summer', 1);
  const asked: string[] = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));
  await openApp(page, own.url);
  await openTab(page, 'More');
  await expect(page.getByText(/· spring/)).toBeVisible();
  expect(asked).not.toContain('/catalogue/version');

  await page.clock.setSystemTime(Date.now() + 1.1 * DAY_MS);
  await openApp(page, `${own.url}/app/more`);
  await expect(page.getByText(/· summer/)).toBeVisible();
});
