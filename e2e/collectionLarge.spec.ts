import fs from 'node:fs';
import {sharedPath} from '../test/support/catalogues';
import {entryRow, importCollection, tagStrip} from './support/collection';
import {button, expect, openApp, test} from './support/fixtures';
import {sheetNamed, tick} from './support/search';

test('a real export is scrolled to its end, tagged whole and kept', async ({page}) => {
  test.slow();
  const file = sharedPath('imports', 'cardsphere-haves-large.csv');
  await importCollection(page, fs.readFileSync(file, 'utf8'));
  const count = page.getByTestId('collection-count');
  await expect(count).toHaveText(/^\d,\d{3} copies in \d,\d{3} entries$/);
  const everything = (await count.textContent())!;

  await expect
    .poll(
      async () => {
        await page.getByTestId('entries').evaluate(list => (list.scrollTop = list.scrollHeight));
        return entryRow(page, 'Zuran Orb').count();
      },
      {intervals: [200], timeout: 90_000},
    )
    .toBeGreaterThan(0);
  await page.getByTestId('entries').evaluate(list => (list.scrollTop = 0));

  await button(page, 'Select').tap();
  await button(page, 'Select all shown').tap();
  await expect(page.getByTestId('selected')).toContainText(everything);
  await button(page, 'Add tag').tap();
  await page.getByRole('textbox', {name: 'Tag to add'}).fill('Insured');
  await button(sheetNamed(page, 'Add a tag'), 'Add').tap();
  await expect(button(page, 'Undo')).toBeVisible();

  await openApp(page, '/app/collection');
  await tick(tagStrip(page), 'Untagged');
  await expect(count).toHaveText('0 copies in 0 entries');
  await tick(tagStrip(page), 'Insured');
  await expect(count).toHaveText(everything);
});
