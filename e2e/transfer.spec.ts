import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {sharedPath} from '../test/support/catalogues';
import {button, expect, goBack, openApp, test} from './support/fixtures';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

const listBox = (page: Page) => page.getByRole('textbox', {name: 'Card list'});
const count = (page: Page, name: string) => page.getByRole('checkbox', {name, exact: true});

const previewText = async (page: Page, target: string, text: string) => {
  await openApp(page, `/app/import/${target}`);
  await listBox(page).fill(text);
  await button(page, 'Preview').tap();
};

const chooseFile = async (page: Page, name: string, buffer: Buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').tap();
  await (await chooser).setFiles({name, mimeType: 'text/csv', buffer});
};

const openExport = async (page: Page, menu: string, format: string) => {
  await button(page, menu).tap();
  await button(page, /^Export/).tap();
  await page.getByRole('radio', {name: format}).tap();
};

const sharedFile = async (page: Page) => {
  const download = page.waitForEvent('download');
  await button(page, 'Share file').tap();
  const file = await download;
  return {name: file.suggestedFilename(), bytes: fs.readFileSync(await file.path())};
};

test('acceptance 6: an unmatched line keeps Confirm disabled until it is skipped', async ({
  page,
}) => {
  await previewText(page, 'deck', '4 Lightning Bolt\n1 Nonsense Name');
  await expect(count(page, '1 matched')).toBeVisible();
  await expect(count(page, '1 unmatched')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();

  await button(page, 'Skip 1 Nonsense Name').tap();
  await expect(count(page, '1 skipped')).toBeVisible();
  await button(page, 'Confirm').tap();
  await expect(page.getByTestId(/^count of Lightning Bolt/)).toHaveText('4');
});

test('a double tap on Skip all does not confirm', async ({page}) => {
  await openApp(page, '/app/import/collection');
  await page.getByLabel('Card list').fill('4 Opt\n1 Nonsense Name');
  await button(page, 'Preview').tap();
  const skipAll = button(page, 'Skip all unmatched lines');
  const place = await skipAll.boundingBox();
  await skipAll.tap();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await expect(skipAll).toBeDisabled();
  expect((await button(page, 'Confirm').boundingBox())!.x).toBeGreaterThan(place!.x + place!.width);
});

test('a line is fixed by searching, and skipped lines can be put back', async ({page}) => {
  await previewText(page, 'deck', '2 Lightnin Blot (M11) 149\n1 Nope\n1 Nah\nMaybeboard\n3 Opt');
  await button(page, /^Fix 2 Lightnin Blot/).tap();
  await page.getByRole('textbox', {name: 'Card name'}).fill('lightning bolt');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Lightning Bolt, Instant/})
    .tap();
  await expect(button(page, '2 Lightning Bolt, Magic 2011')).toBeVisible();

  await button(page, 'Skip all unmatched lines').tap();
  await count(page, '3 skipped').tap();
  await expect(page.getByText('Maybeboard, not part of the deck')).toBeVisible();
  await button(page, 'Put back 3 Opt').tap();
  await expect(page.getByText('5 cards will go into a new deck.')).toBeVisible();
});

test('a guessed printing says so and can be chosen', async ({page}) => {
  await previewText(page, 'collection', '1 Opt');
  await button(page, /^1 Opt, .*Printing guessed/).tap();
  await button(page, 'Choose another printing').tap();
  await page.getByRole('textbox', {name: 'Set name, code or number'}).fill('invasion');
  await page.getByRole('radio', {name: /Invasion/}).tap();
  await expect(button(page, '1 Opt, Invasion, NM')).toBeVisible();
});

test('a bad quantity, condition and tag are each resolved in the preview', async ({page}) => {
  const tag = 'A tag that is far too long to be kept';
  await previewText(
    page,
    'collection',
    `Name,Set,Quantity,Condition,Tags,Language\nOpt,INV,1200,Scuffed,${tag},ja`,
  );
  await expect(page.getByText('Columns that are not kept: Language.')).toBeVisible();
  await expect(page.getByText('Unknown condition "Scuffed"')).toBeVisible();
  await button(page, /^Fix/).tap();
  await button(page, 'Heavily played').tap();

  await expect(page.getByText('at most 30 characters')).toBeVisible();
  await button(page, /^Fix/).tap();
  await button(page, 'Rename it').tap();
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill('Short');
  await button(page, 'Rename').tap();

  await expect(page.getByText('over the limit of 999')).toBeVisible();
  await button(page, /^Fix/).tap();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('textbox', {name: 'Quantity'}).fill('12');
  await button(page, 'Save').tap();
  await expect(button(page, '12 Opt, Invasion, HP, Short')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeEnabled();
});

test('typed text survives a refused file and the preview, and leaving asks first', async ({
  page,
}) => {
  await openApp(page, '/app/import/deck');
  await listBox(page).fill('4 Opt');
  await chooseFile(page, 'cards.csv', Buffer.from('Name,Quantity\nLim-Dûl,1', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await button(page, 'Preview').tap();
  await button(page, 'Change list').tap();
  await goBack(page);
  await button(page, 'Cancel').tap();
  await expect(listBox(page)).toHaveValue('4 Opt');

  await goBack(page);
  await button(page, 'Discard').tap();
  await expect(listBox(page)).toBeHidden();
});

test('an Arena deck goes from the clipboard to a deck and back', async ({page}) => {
  const list = 'About\nName Tempo\n\nDeck\n4 Opt (DAR) 60\n\nSideboard\n2 Negate (RIX) 44\n';
  await openApp(page, '/app/import/deck');
  await page.evaluate(text => navigator.clipboard.writeText(text), list);
  await button(page, 'Paste').tap();
  await button(page, 'Preview').tap();
  await expect(page.getByRole('textbox', {name: 'Deck name'})).toHaveValue('Tempo');
  await button(page, 'Format: Casual').tap();
  await page.getByRole('checkbox', {name: 'Modern'}).tap();
  await button(page, 'Confirm').tap();

  await expect(page.getByTestId(/^count of Opt/)).toHaveText('4');
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await openExport(page, 'Stats and export', 'Arena');
  await button(page, 'Copy').tap();
  await expect(page.getByText('Copied 6 cards')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(list);
});

test('a large collection is imported, exported and read back whole', async ({page}) => {
  const source = fs.readFileSync(sharedPath('imports', 'cardsphere-haves-large.csv'));
  await openApp(page, '/app/import/collection');
  await chooseFile(page, 'haves.csv', source);
  await button(page, 'Skip all unmatched lines').tap();
  const outcome = await page.getByText(/cards will go into your collection/).innerText();
  await button(page, 'Confirm').tap();
  await expect(page.getByText(/^Imported/)).toBeVisible();

  await openExport(page, 'Add, import or export', 'CSV');
  const {name, bytes} = await sharedFile(page);
  expect(name).toBe('collection.csv');
  expect(String(bytes)).toContain('EDH | Tameshi');

  await openApp(page, '/app/import/collection');
  await chooseFile(page, name, bytes);
  await expect(page.getByText(outcome)).toBeVisible();
});
