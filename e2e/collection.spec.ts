import type {Locator, Page} from '@playwright/test';
import {
  entryRow,
  expectEntries,
  expectTotals,
  importCollection,
  swipeLeft,
  tagStrip,
} from './support/collection';
import {button, expect, goBack, hold, openApp, openTab, test} from './support/fixtures';
import {
  applyFilters,
  openField,
  openFilters,
  radio,
  resultCount,
  resultRow,
  searchBox,
  sheetNamed,
  tick,
} from './support/search';

test.use({cards: 'sample'});

// Lightning Kite costs $1.25, or $3.50 in foil; Lightning Tithe $0.43; Forest $0.07.
const CSV = `Name,Quantity,Tags
Lightning Kite,2,Binder
Lightning Kite,1,Trade
Lightning Tithe,4,"Binder,Trade"
Forest,10,`;
const FOREST = 'Forest, 10 copies, Near mint, $0.70';
const KITE = 'Lightning Kite, 3 copies, Near mint, $3.75, Binder ×2, Trade ×1';
const TITHE = 'Lightning Tithe, 4 copies, Near mint, $1.72, Binder, Trade';
const TRADED_KITE = 'Lightning Kite, 1 of 3 copies, Near mint, $1.25, Trade';

const box = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', {name, exact: true});

const restart = (page: Page) => openApp(page, '/app/collection');

const startAdding = async (page: Page, name: string) => {
  await openTab(page, 'Search');
  await searchBox(page).fill(name);
  await hold(resultRow(page, name));
  await button(page, 'Add to collection').tap();
  return sheetNamed(page, 'Add to collection');
};

const finish = async (sheet: Locator, label: string) => {
  await button(sheet, label).tap();
  await expect(sheet).toBeHidden();
};

const addFoilKites = async (page: Page, copies: number) => {
  const sheet = await startAdding(page, 'Lightning Kite');
  await sheet.getByRole('switch', {name: 'Foil'}).tap();
  for (let copy = 1; copy < copies; copy++) {
    await button(sheet, 'One more copy').tap();
  }
  await finish(sheet, 'Add');
  await openTab(page, 'Collection');
};

const startEditing = async (page: Page, name: string) => {
  await entryRow(page, name).first().tap();
  return sheetNamed(page, 'Edit entry');
};

const selectAllShown = async (page: Page) => {
  await button(page, 'Select').tap();
  await button(page, 'Select all shown').tap();
};

const chooseFromTagMenu = async (page: Page, tag: string, choice: string) => {
  await button(page, `Options for ${tag}`).tap();
  await button(page, choice).tap();
};

test('acceptance 4: two foil copies at 3.50 make a total of 7.00', async ({page}) => {
  await restart(page);
  await expect(page.getByText('No cards yet')).toBeVisible();
  await addFoilKites(page, 2);
  await expectTotals(page, '2 copies in 1 entry', '$7.00');
});

test('acceptance 5: one more equal copy makes one entry of 3', async ({page}) => {
  await restart(page);
  await addFoilKites(page, 2);
  await addFoilKites(page, 1);
  await expectEntries(page, ['Lightning Kite, 3 copies, Near mint, foil, $10.50']);
  await expect(entryRow(page, 'Lightning Kite')).toContainText('×3');
});

test('tags are created while adding, in any letter case, and outlast a restart', async ({page}) => {
  await restart(page);
  let sheet = await startAdding(page, 'Lightning Kite');
  await box(sheet, 'Tags').fill('x'.repeat(31));
  await expect(sheet.getByRole('alert')).toHaveText('A tag name has at most 30 characters.');
  await expect(button(sheet, 'Add')).toBeDisabled();
  await box(sheet, 'Tags').fill('New');
  await radio(sheet, 'Purple').tap();
  await button(sheet, 'Create “New”').tap();
  await box(sheet, 'Tags').fill('箱 1');
  await finish(sheet, 'Add');

  sheet = await startAdding(page, 'Lightning Kite');
  await box(sheet, 'Tags').fill('NEW');
  await expect(button(sheet, /^Create/)).toBeHidden();
  await box(sheet, 'Tags').press('Enter');
  await finish(sheet, 'Add');

  await restart(page);
  await expect(tagStrip(page).getByRole('checkbox')).toHaveText(['Untagged', 'New', '箱 1']);
  await box(page, 'Search your collection').fill('tag:new');
  await expectEntries(page, ['Lightning Kite, 2 copies, Near mint, $2.50, New, 箱 1 ×1']);
  await button(page, 'Manage tags').tap();
  await chooseFromTagMenu(page, 'New', 'Rename or recolour');
  await expect(page.getByRole('radio', {name: 'Purple'})).toBeChecked();
});

test('another printing is added from the card, and a missing price shows a dash', async ({
  page,
}) => {
  await openApp(page);
  await searchBox(page).fill('Pearl of the First Tide');
  await resultRow(page, 'Pearl of the First Tide').tap();
  await button(page, 'Add to collection').tap();
  const sheet = sheetNamed(page, 'Add to collection');
  await button(sheet, /^Change printing/).tap();
  const picker = sheetNamed(page, 'Printing');
  await picker.getByRole('radiogroup', {name: 'Printings'}).getByRole('radio').last().tap();
  await expect(picker).toBeHidden();
  const printing = (await sheet.getByText(/ #\S+ · /).textContent())!;
  await sheet.getByRole('switch', {name: 'Foil'}).tap();
  await finish(sheet, 'Add');

  await restart(page);
  await expect(page.getByTestId('entry')).toContainText(printing);
  await expect(page.getByTestId('entry')).toContainText('—');
  await expectTotals(page, '1 copy in 1 entry', '$0.00');
  await expect(page.getByText('1 entry unpriced')).toBeVisible();
});

test('a sheet closed by accident offers to save what it held', async ({page}) => {
  await restart(page);
  const sheet = await startAdding(page, 'Lightning Kite');
  await box(sheet, 'Quantity').fill('12');
  await box(sheet, 'Tags').fill('Box');
  await finish(sheet, 'Close');
  await button(page.getByRole('status'), 'Add').tap();
  await openTab(page, 'Collection');
  await expectEntries(page, ['Lightning Kite, 12 copies, Near mint, $15.00, Box']);
});

test.describe('with a tagged collection', () => {
  test.beforeEach(({page}) => importCollection(page, CSV));

  test('going past 999 says so and changes nothing', async ({page}) => {
    const sheet = await startAdding(page, 'Lightning Kite');
    await box(sheet, 'Quantity').fill('1000');
    await expect(sheet.getByRole('alert')).toHaveText('An entry holds at most 999 copies.');
    await box(sheet, 'Quantity').fill('1.5');
    await expect(button(sheet, 'Add')).toBeDisabled();
    await box(sheet, 'Quantity').fill('997');
    await button(sheet, 'Add').tap();
    await expect(sheet.getByRole('alert')).toContainText(
      'would make 1,000 copies of Lightning Kite',
    );
    await restart(page);
    await expectEntries(page, [FOREST, KITE, TITHE]);
  });

  test('a tag covers a stated number, and lowering the quantity asks which', async ({page}) => {
    const sheet = await startEditing(page, 'Forest');
    await button(sheet, 'Tag some copies differently').tap();
    await tick(sheet, 'Trade');
    await box(sheet, 'Copies in group 1').fill('6');
    await box(sheet, 'Copies in group 2').fill('4');
    await button(sheet, 'One fewer copy').tap();
    await button(page, 'Trade ×4').tap();
    await expect(box(sheet, 'Copies in group 2')).toHaveValue('3');
    await finish(sheet, 'Save');
    await expectEntries(page, ['Forest, 9 copies, Near mint, $0.63, Trade ×3', KITE, TITHE]);
  });

  test('a tag typed after emptying a group goes to the copies that are left', async ({page}) => {
    const sheet = await startEditing(page, 'Forest');
    await button(sheet, 'Tag some copies differently').tap();
    await button(sheet, 'One fewer in group 2').tap();
    await box(sheet, 'Tags on 9 copies').fill('Lands');
    await finish(sheet, 'Save');
    await expectEntries(page, ['Forest, 9 copies, Near mint, $0.63, Lands', KITE, TITHE]);
  });

  test("an entry's own tags are offered first", async ({page}) => {
    let sheet = await startEditing(page, 'Forest');
    await box(sheet, 'Tags').fill('Newest');
    await finish(sheet, 'Save');
    sheet = await startEditing(page, 'Lightning Tithe');
    await expect(sheet.getByRole('checkbox')).toHaveText(['Binder', 'Trade', 'Newest']);
  });

  test('an edit covers the copies shown, and equal entries merge', async ({page}) => {
    await tick(tagStrip(page), 'Trade');
    await expectEntries(page, [TRADED_KITE, TITHE]);
    let sheet = await startEditing(page, 'Lightning Kite');
    await radio(sheet, 'LP, Lightly played').tap();
    await finish(sheet, 'Save');
    await restart(page);
    await expectEntries(page, [
      FOREST,
      'Lightning Kite, 1 copy, Lightly played, $1.25, Trade',
      'Lightning Kite, 2 copies, Near mint, $2.50, Binder',
      TITHE,
    ]);

    await button(page, /^Lightning Kite, 1 copy/).tap();
    sheet = sheetNamed(page, 'Edit entry');
    await radio(sheet, 'NM, Near mint').tap();
    await finish(sheet, 'Save');
    await expectEntries(page, [FOREST, KITE, TITHE]);
  });

  test('tags filter in each mode, with the count and value of what is shown', async ({page}) => {
    const strip = tagStrip(page);
    await expectTotals(page, '17 copies in 3 entries', '$6.17');
    await tick(strip, 'Untagged');
    await expectEntries(page, [FOREST]);
    await tick(strip, 'Trade');
    await expectTotals(page, '5 copies in 2 entries', '$2.97');
    await radio(strip, 'Exact').tap();
    await expectEntries(page, [TRADED_KITE]);
    await radio(strip, 'Exclude').tap();
    await expectTotals(page, '12 copies in 2 entries', '$3.20');

    await button(strip, 'Choose from all tags').tap();
    const sheet = sheetNamed(page, 'Filter by tags');
    await tick(sheet, 'Binder');
    await radio(sheet, 'At least').tap();
    await finish(sheet, 'Show 4 copies');
    await expectEntries(page, [TITHE]);
    await radio(strip, 'Any of').tap();
    await expectEntries(page, [KITE, TITHE]);
  });

  test('a tag combines with the text, the card filters and the stats', async ({page}) => {
    await tick(tagStrip(page), 'Trade');
    await box(page, 'Search your collection').fill('lightning');
    const filters = await openFilters(page);
    await tick(await openField(filters, 'Type'), 'Creature');
    await applyFilters(filters);
    await expectEntries(page, [TRADED_KITE]);

    await button(page, 'Stats').tap();
    const bar = (name: string) => page.getByRole('img', {name, exact: true});
    await expect(bar('Creature: 1')).toBeVisible();
    await page.getByRole('radio', {name: 'Whole collection'}).tap();
    for (const name of [
      'Land: 10',
      'Mana value 0: 0 cards',
      'Mana value 2: 3 cards',
      'Vintage: 17',
    ]) {
      await expect(bar(name)).toBeVisible();
    }
    await goBack(page);
    await box(page, 'Search your collection').fill('forest');
    await button(page, 'Show everything').tap();
    await expectEntries(page, [FOREST, KITE, TITHE]);
  });

  test('the sort order outlasts a restart', async ({page}) => {
    await button(page, 'Sort: Name').tap();
    await button(page, 'Highest value').tap();
    await expectEntries(page, [KITE, TITHE, FOREST]);
    await restart(page);
    await expectEntries(page, [KITE, TITHE, FOREST]);
  });

  test('a swipe or the sheet deletes only the copies shown, and Undo restores them', async ({
    page,
  }) => {
    await swipeLeft(entryRow(page, 'Forest'), 40);
    await swipeLeft(entryRow(page, 'Lightning Kite'));
    await expectEntries(page, [FOREST, TITHE]);
    await expect(entryRow(page, 'Lightning Tithe')).toBeInViewport({ratio: 1});
    await expect(sheetNamed(page, 'Edit entry')).toBeHidden();
    await button(page, 'Undo').tap();
    await expectEntries(page, [FOREST, KITE, TITHE]);
    await expect(entryRow(page, 'Lightning Kite')).toBeInViewport({ratio: 1});

    await tick(tagStrip(page), 'Trade');
    await expectEntries(page, [TRADED_KITE, TITHE]);
    await finish(await startEditing(page, 'Lightning Tithe'), 'Delete 4 copies');
    await expectEntries(page, [TRADED_KITE]);
    await swipeLeft(entryRow(page, 'Lightning Kite'));
    await expect(page.getByText('No copies match')).toBeVisible();
    await restart(page);
    await expectEntries(page, [FOREST, 'Lightning Kite, 2 copies, Near mint, $2.50, Binder']);
  });

  test('selected entries gain and lose a tag, each with one Undo', async ({page}) => {
    await hold(entryRow(page, 'Forest'));
    await entryRow(page, 'Lightning Kite').tap();
    await expect(page.getByTestId('selected')).toHaveText('13 copies in 2 entries · $4.45');
    await button(page, 'Add tag').tap();
    await box(page, 'Tag to add').fill('Cube');
    await finish(sheetNamed(page, 'Add a tag'), 'Add');
    await expectEntries(page, [`${FOREST}, Cube`, KITE.replace('Trade', 'Cube, Trade'), TITHE]);
    await button(page, 'Undo').tap();
    await expectEntries(page, [FOREST, KITE, TITHE]);

    await selectAllShown(page);
    await entryRow(page, 'Lightning Tithe').tap();
    await button(page, 'Remove tag').tap();
    const sheet = sheetNamed(page, 'Remove a tag');
    await tick(sheet, 'Binder');
    await finish(sheet, 'Remove');
    await restart(page);
    await expectEntries(page, [FOREST, KITE.replace('Binder ×2, ', ''), TITHE]);
  });

  test('all shown copies move to another tag, or are deleted', async ({page}) => {
    await tick(tagStrip(page), 'Trade');
    await expectEntries(page, [TRADED_KITE, TITHE]);
    await selectAllShown(page);
    await button(page, 'Delete').tap();
    await expect(page.getByText('Delete 5 copies in 2 entries?')).toBeVisible();
    await button(page.getByRole('dialog').last(), 'Delete').tap();
    await expectEntries(page, []);
    await button(page, 'Undo').tap();

    await selectAllShown(page);
    await button(page, 'Move').tap();
    const sheet = sheetNamed(page, 'Move to another tag');
    await expect(sheet.getByText('Trade is on 5 selected copies.')).toBeVisible();
    await box(sheet, 'To').fill('Sold');
    await finish(sheet, 'Move');
    await expect(page.getByText('Moved 5 copies from Trade to Sold')).toBeVisible();
    await restart(page);
    await expectEntries(
      page,
      [FOREST, KITE, TITHE].map(row => row.replace('Trade', 'Sold')),
    );
  });

  test('the manager creates, renames and opens tags', async ({page}) => {
    await openTab(page, 'More');
    await button(page, 'Tags').tap();
    await button(page, 'New tag').tap();
    await box(page, 'Name').fill('binder');
    await button(page, 'Create').tap();
    await expect(page.getByText('You already have a tag named “Binder”.')).toBeVisible();
    await box(page, 'Name').fill('Cube');
    await button(page, 'Create').tap();
    await expect(button(page, 'Cube, 0 copies · $0.00')).toBeVisible();

    await chooseFromTagMenu(page, 'Trade', 'Rename or recolour');
    await box(page, 'Name').fill('For sale');
    await page.getByRole('radio', {name: 'Pink'}).tap();
    await button(page, 'Save').tap();
    await expect(box(page, 'Name')).toBeHidden();
    await openApp(page, '/app/tags');
    await button(page, 'For sale, 5 copies · $2.97').tap();
    await expectEntries(
      page,
      [TRADED_KITE, TITHE].map(row => row.replace('Trade', 'For sale')),
    );
  });

  test('the manager merges and deletes tags, and never cards', async ({page}) => {
    await button(page, 'Manage tags').tap();
    await chooseFromTagMenu(page, 'Trade', 'Merge into another tag');
    const sheet = sheetNamed(page, 'Merge Trade');
    await tick(sheet, 'Binder');
    await finish(sheet, 'Merge into Binder');
    await expect(button(page, 'Binder, 7 copies · $5.47')).toBeVisible();
    await button(page, 'Undo').tap();
    await expect(button(page, 'Binder, 6 copies · $4.22')).toBeVisible();

    await chooseFromTagMenu(page, 'Binder', 'Delete tag');
    await expect(page.getByText('It comes off 2 entries.')).toBeVisible();
    await button(page, 'Delete tag').tap();
    await expect(button(page, 'Options for Binder')).toBeHidden();
    await restart(page);
    await expectEntries(
      page,
      [FOREST, KITE, TITHE].map(row => row.replace(/Binder( ×2)?, /, '')),
    );
  });

  test('search and the card show the copies owned, and find them', async ({page}) => {
    await openTab(page, 'Search');
    await searchBox(page).fill('is:owned');
    await expect(resultCount(page)).toContainText('3 cards');
    await searchBox(page).fill('tag:trade t:creature');
    await expect(resultCount(page)).toContainText('1 card');
    const row = resultRow(page, 'Lightning Kite');
    await expect(row).toContainText('3 ownedBinder ×2Trade ×1');
    await row.tap();
    await expect(button(page, 'Add to collection')).toBeVisible();
    await expect(page.getByText('Binder ×2').filter({visible: true}).last()).toBeVisible();
  });
});
