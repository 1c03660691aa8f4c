import fs from 'node:fs';
import {sharedPath} from '../test/support/catalogues';
import {freshEmail} from '../test/sync/apiClient';
import {answer, expectSynced, submitSignIn, test} from './support/accounts';
import {importCollection} from './support/collection';
import {button, expect, openApp, openTab} from './support/fixtures';
import {sheetNamed} from './support/search';

const totals = page =>
  Promise.all(
    ['collection-count', 'collection-value'].map(id => page.getByTestId(id).textContent()),
  );

const openTag = async (page, name) => {
  await button(page, 'Manage tags').tap();
  await page.getByRole('textbox', {name: 'Find a tag'}).fill(name);
  await button(page, new RegExp(`^${name}, `)).tap();
};

test('a collector imports, re-tags, builds a deck, syncs, and restarts offline', async ({
  page,
  otherPage,
}) => {
  test.slow();
  await importCollection(
    page,
    fs.readFileSync(sharedPath('imports', 'cardsphere-haves-large.csv'), 'utf8'),
  );
  const everything = await totals(page);

  await openTag(page, 'BIN');
  await expect.poll(() => totals(page)).not.toEqual(everything);
  const box = await totals(page);
  await button(page, 'Select').tap();
  await button(page, 'Select all shown').tap();
  await button(page, 'Move').tap();
  const move = sheetNamed(page, 'Move to another tag');
  await move.getByRole('textbox', {name: 'To', exact: true}).fill('Attic');
  await button(move, 'Move').tap();
  await expect(page.getByText(/^Moved [\d,]+ copies from BIN to Attic$/)).toBeVisible();

  await openApp(page, '/app/decks');
  await button(page, 'New deck').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Goblins');
  await page.getByRole('checkbox', {name: 'Commander', exact: true}).tap();
  await button(page, 'Create').tap();
  const search = page.getByLabel('Search cards to add');
  await search.fill('krenko mob');
  await button(page, 'Add one Krenko, Mob Boss').tap();
  await search.fill('t:goblin id:r f:commander tag:attic');
  const found = button(page, /^Add one Goblin /).first();
  const goblin = (await found.getAttribute('aria-label')).replace('Add one ', '');
  await found.tap();
  await button(page, 'Stats and export').tap();
  await button(page, 'Export').tap();
  const download = page.waitForEvent('download');
  await button(page, 'Share file').tap();
  const list = fs.readFileSync(await (await download).path(), 'utf8');
  expect(list).toContain('1 Krenko, Mob Boss');
  expect(list).toContain(`1 ${goblin}`);

  const email = freshEmail();
  await openApp(page, '/app/account');
  await submitSignIn(page, email, {create: true});
  await answer(page, 'Merge or discard?', 'Merge');
  await expectSynced(page);
  await openApp(otherPage, '/app/account');
  await submitSignIn(otherPage, email);
  await expectSynced(otherPage);

  await otherPage.evaluate(() => navigator.serviceWorker.ready);
  await otherPage.context().setOffline(true);
  await openApp(otherPage, '/app/collection');
  await expect.poll(() => totals(otherPage)).toEqual(everything);
  await openTag(otherPage, 'Attic');
  await expect.poll(() => totals(otherPage)).toEqual(box);
  await openTab(otherPage, 'Decks');
  await expect(button(otherPage, 'Goblins, Commander · 2 cards')).toBeVisible();
});
