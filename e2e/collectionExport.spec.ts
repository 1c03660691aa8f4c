import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {importCollection, tagStrip} from './support/collection';
import {button, expect, test} from './support/fixtures';
import {sheetNamed, tick} from './support/search';

/** The quantity and tags of each row of the CSV that the sheet shares. */
const exportedRows = async (page: Page, scope: string) => {
  await button(page, 'Add, import or export').tap();
  await button(page, 'Export').tap();
  const choice = sheetNamed(page, 'Export collection').getByRole('radio', {name: scope});
  await choice.tap();
  await expect(choice).toBeChecked();
  const download = page.waitForEvent('download');
  await button(page, 'Share file').tap();
  const text = fs.readFileSync(await (await download).path(), 'utf8');
  await expect(choice).toBeHidden();
  return [...text.matchAll(/^(\d+),Opt,.*,NM,(\w+),/gm)].map(row => `${row[1]} ${row[2]}`).sort();
};

test('under a tag filter, Export gives the copies shown or all of them', async ({page}) => {
  await importCollection(page, 'Count,Name,Tags\n2,Opt,Binder\n1,Opt,Trade');
  await tick(tagStrip(page), 'Trade');
  await expect(page.getByTestId('collection-count')).toHaveText('1 copy in 1 entry');

  expect(await exportedRows(page, 'Current filter')).toEqual(['1 Trade']);
  expect(await exportedRows(page, 'Whole collection')).toEqual(['1 Trade', '2 Binder']);
});
