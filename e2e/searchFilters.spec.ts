import AxeBuilder from '@axe-core/playwright';
import type {Locator, Page} from '@playwright/test';
import {countCards, findCards} from '../src/database/search';
import type {Filter} from '../src/domain/search/query';
import {countOf} from '../src/domain/wording';
import {openTestDatabase} from '../test/support/catalogues';
import {button, expect, openApp, test} from './support/fixtures';
import {
  applyFilters,
  expectFirstRow,
  openField,
  openFilters,
  radio,
  resultCount,
  scrollThrough,
  searchBox,
  tick,
} from './support/search';

let db: Awaited<ReturnType<typeof openTestDatabase>>;
let sheet: Locator;

const cardsWith = async (filters: Filter[], text = '') =>
  countOf(await countCards(db, {text, filters}), 'card');

/** The sheet must have made these filters: Apply promises their count, and the list then has it. */
const expectToApply = async (page: Page, ...filters: Filter[]) => {
  const cards = await cardsWith(filters);
  expect(cards).not.toBe('0 cards');
  await expect(button(sheet, `Apply · ${cards}`)).toBeVisible();
  await applyFilters(sheet);
  await expect(resultCount(page)).toHaveText(cards);
};

const pickTyped = async (field: Locator, typed: string, choice: string) => {
  await field.getByRole('textbox').last().fill(typed);
  await button(field, choice).first().tap();
};

test.beforeEach(async ({page}) => {
  db = await openTestDatabase('real');
  await openApp(page);
  sheet = await openFilters(page);
});

test.afterEach(() => db?.close());

test('acceptance 2: with identity at least red and green, every result has both', async ({
  page,
}) => {
  const field = await openField(sheet, 'Colour identity');
  await expect(radio(field, 'At least')).toBeChecked();
  await tick(field, 'Red', 'Green');
  await expect(field).toContainText('Has red and green, maybe more');
  const filter: Filter = {field: 'identity', mode: 'atLeast', values: ['R', 'G']};
  await expectToApply(page, filter);

  const redAndGreen = await db.all<{name: string}>(
    'SELECT name FROM cat.cards WHERE identity & 24 = 24',
  );
  const names = new Set(redAndGreen.map(card => card.name));
  const {rows} = await findCards(db, {filters: [filter]}, {offset: 0, limit: 100_000});
  expect(rows.filter(card => !names.has(card.name))).toEqual([]);
  const shown = await scrollThrough(page, 60);
  expect(shown.filter((label, index) => !label.startsWith(`${rows[index]!.name},`))).toEqual([]);
});

test('acceptance 3: with Creature excluded, no type line holds Creature', async ({page}) => {
  const field = await openField(sheet, 'Type');
  await radio(field, 'Exclude').tap();
  await tick(field, 'Creature');
  await expect(field).toContainText('Is not Creature');
  const filter: Filter = {field: 'type', mode: 'exclude', values: ['Creature']};
  await expectToApply(page, filter);

  const {rows} = await findCards(db, {filters: [filter]}, {offset: 0, limit: 100_000});
  expect(rows.filter(card => card.typeLine.includes('Creature'))).toEqual([]);
  const shown = await scrollThrough(page, 60);
  expect(shown.filter(label => label.includes('Creature'))).toEqual([]);
});

test('each field offers its modes in order and starts in the expected one', async () => {
  const SPEC = ['Exact', 'At least', 'Exclude'];
  const fields: [string, string, string[]][] = [
    ['Colour identity', 'At least', ['Any of', 'Within']],
    ['Colour', 'At least', ['Any of', 'Within']],
    ['Type', 'At least', ['Any of']],
    ['Mana cost', 'At least', []],
    ['Rarity', 'Any of', ['Any of']],
    ['Format', 'At least', ['Any of']],
    ['Keywords', 'At least', ['Any of']],
    ['Set', 'Any of', ['Any of']],
    ['Artist', 'At least', ['Any of']],
  ];
  for (const [name, first, more] of fields) {
    const modes = (await openField(sheet, name)).getByRole('radiogroup', {name: `${name} mode`});
    await expect(modes.getByRole('radio')).toHaveText([...SPEC, ...more]);
    await expect(radio(modes, first)).toBeChecked();
  }
});

test('one field includes and excludes at once, and a chip removes either', async ({page}) => {
  const field = await openField(sheet, 'Type');
  await tick(field, 'Creature');
  await button(field, 'But not…').tap();
  await expect(field.getByTestId('condition')).toHaveCount(2);
  await pickTyped(field, 'huma', 'Choose Human');
  const creature: Filter = {field: 'type', mode: 'atLeast', values: ['Creature']};
  await expectToApply(page, creature, {field: 'type', mode: 'exclude', values: ['Human']});

  await openFilters(page);
  await expect(sheet).toContainText('Is Creature, maybe more. Is not Human');
  await button(sheet, 'Close').tap();
  await button(page, 'Remove Type not Human').tap();
  await expect(resultCount(page)).toHaveText(await cardsWith([creature]));
});

test('the keypad enters a cost with a Phyrexian hybrid symbol', async ({page}) => {
  const field = await openField(sheet, 'Mana cost');
  await radio(field, 'Exact').tap();
  for (const symbol of ['2', 'G', 'U']) {
    await button(field, `Add ${symbol}`).tap();
  }
  await tick(field, 'Hybrid');
  await button(field, 'Add G/U').tap();
  await button(field, 'Delete last symbol').tap();
  await tick(field, 'Phyrexian');
  await button(field, 'Add G/U/P').tap();
  await expectToApply(page, {field: 'cost', mode: 'exact', values: ['2', 'G', 'U', 'G/U/P']});
  await expectFirstRow(page, 'Tamiyo, Compleated Sage');
});

test('numbers take a star, a range and an exclusion', async ({page}) => {
  await tick(await openField(sheet, 'Power'), '*');
  const toughness = await openField(sheet, 'Toughness');
  await toughness.getByRole('textbox').fill('4');
  await toughness.getByRole('switch').tap();
  const manaValue = await openField(sheet, 'Mana value');
  await radio(manaValue, 'At least').tap();
  await tick(manaValue, '2');
  await button(manaValue, 'And also…').tap();
  await tick(manaValue.getByTestId('condition').nth(1), '4');
  await expectToApply(
    page,
    {field: 'power', op: '=', value: '*'},
    {field: 'toughness', op: '>=', value: 4, exclude: true},
    {field: 'manaValue', op: '>=', value: 2},
    {field: 'manaValue', op: '<=', value: 4},
  );
});

test('a price that is no number says so and holds Apply back', async ({page}) => {
  const field = await openField(sheet, 'Price');
  await field.getByRole('textbox').fill('cheap');
  await expect(field.getByRole('alert')).toHaveText('Enter dollars, such as 5 or 0.25.');
  await expect(button(sheet, 'Apply')).toBeDisabled();
  await field.getByRole('textbox').fill('0,50');
  await expect(field).toContainText('Price is $0.50 or less');
  await expectToApply(page, {field: 'price', op: '<=', value: 0.5});
});

test('a format is filtered by its status', async ({page}) => {
  const field = await openField(sheet, 'Format');
  await radio(field, 'Banned').tap();
  await button(field, 'More formats').tap();
  await tick(field, 'Modern', 'Duel Commander');
  await expect(field).toContainText('Banned in Modern and Duel Commander');
  await expectToApply(page, {
    field: 'format',
    mode: 'atLeast',
    values: ['modern', 'duel'],
    status: 'banned',
  });
});

test('set, rarity, keyword and colour combine', async ({page}) => {
  await pickTyped(await openField(sheet, 'Set'), 'neon dyn', 'Choose Kamigawa: Neon Dynasty');
  await expect(sheet).toContainText('Printed in Kamigawa: Neon Dynasty');
  await tick(await openField(sheet, 'Rarity'), 'Rare', 'Mythic');
  await pickTyped(await openField(sheet, 'Keywords'), 'ninj', 'Choose Ninjutsu');
  const color = await openField(sheet, 'Colour');
  await radio(color, 'Within').tap();
  await tick(color, 'Blue', 'Black');
  await expectToApply(
    page,
    {field: 'set', mode: 'anyOf', values: ['neo']},
    {field: 'rarity', mode: 'anyOf', values: ['rare', 'mythic']},
    {field: 'keyword', mode: 'atLeast', values: ['Ninjutsu']},
    {field: 'color', mode: 'within', values: ['U', 'B']},
  );
  await expect(button(page, 'Remove Set: Kamigawa: Neon Dynasty')).toBeVisible();
  await button(page, 'Clear all filters').tap();
  await expect(resultCount(page)).toHaveText(await cardsWith([]));
});

test('an artist is found by a part of the name', async ({page}) => {
  const field = await openField(sheet, 'Artist');
  await field.getByRole('textbox').fill('zzzz');
  await expect(field).toContainText('No artist has that name');
  await pickTyped(field, 'guay', 'Choose Rebecca Guay');
  await expectToApply(page, {field: 'artist', mode: 'atLeast', values: ['Rebecca Guay']});
});

test('Reset clears every field, and the live count follows the text', async ({page}) => {
  await tick(await openField(sheet, 'Colour identity'), 'Blue');
  await tick(await openField(sheet, 'Power'), '3');
  await applyFilters(sheet);
  await searchBox(page).fill('goblin');
  await openFilters(page);
  await button(sheet, 'Reset').tap();
  await expect(button(sheet, /^Clear /)).toHaveCount(0);
  await expect(button(sheet, `Apply · ${await cardsWith([], 'goblin')}`)).toBeVisible();
  await applyFilters(sheet);
  await expect(button(page, /^Remove /)).toHaveCount(0);
});

test('closing the sheet applies nothing, but offers to', async ({page}) => {
  await tick(await openField(sheet, 'Rarity'), 'Mythic');
  await button(sheet, 'Close').tap();
  await expect(page.getByText('Filter changes not applied')).toBeVisible();
  await expect(button(page, /^Remove /)).toHaveCount(0);
  await button(page, 'Apply').tap();
  await expect(button(page, 'Remove Rarity: mythic')).toBeVisible();
});

test('the sheet and the results pass an accessibility scan', async ({page}) => {
  const violations = async (within: string) =>
    (await new AxeBuilder({page}).include(within).withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations;
  await tick(await openField(sheet, 'Type'), 'Creature');
  expect(await violations('[role=dialog]')).toEqual([]);
  await applyFilters(sheet);
  expect(await violations('[data-testid=app]')).toEqual([]);
});
