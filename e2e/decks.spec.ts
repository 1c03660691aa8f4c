import {button, expect, goBack, hold, openApp, openTab, test} from './support/fixtures';

const newDeck = async (page, name, format) => {
  await openApp(page, '/app/decks');
  await button(page, 'New deck').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.getByRole('checkbox', {name: format, exact: true}).tap();
  await button(page, 'Create').tap();
};

const quickAdd = async (page, name, copies = 1) => {
  await page.getByLabel('Search cards to add').fill(name);
  for (let copy = 0; copy < copies; copy++) {
    await button(page, `Add one ${name}`).tap();
  }
};

const holdResult = async (page, name) => {
  await openApp(page);
  await page.getByRole('textbox').fill(name);
  await hold(button(page, new RegExp(`^${name},`)).first());
};

test('acceptance 7: the histogram of cards at 1, 1 and 3 reads 2 at 1 and 1 at 3', async ({
  page,
  context,
}) => {
  await newDeck(page, 'Curve', 'Modern');
  await context.setOffline(true);
  await quickAdd(page, 'Lightning Bolt');
  await quickAdd(page, 'Opt');
  await quickAdd(page, 'Cancel');
  await quickAdd(page, 'Island', 2);
  await button(page, 'Stats and export').tap();
  const bars = ['0: 0 cards', '1: 2 cards', '2: 0 cards', '3: 1 card', '7+: 0 cards'];
  for (const name of [
    ...bars.map(bar => `Mana value ${bar}`),
    'Blue: 3',
    'Red: 1',
    'Instant: 3',
    'Land: 2',
  ]) {
    await expect(page.getByRole('img', {name, exact: true})).toBeVisible();
  }
});

test('warnings never block, and steppers, boards and Undo survive a restart', async ({page}) => {
  await newDeck(page, 'Power', 'Legacy');
  await quickAdd(page, 'Black Lotus');
  await quickAdd(page, 'Opt', 5);
  await expect(page.getByText('5 added')).toBeVisible();
  await button(page, 'Clear text').tap();
  await expect(page.getByText('Opt: 5 copies, but the limit is 4.')).toBeVisible();
  await expect(page.getByText('Banned', {exact: true})).toBeVisible();

  await button(page, 'One fewer Opt').tap();
  await expect(page.getByText('Too many')).toBeHidden();
  await button(page, 'Move Opt to sideboard').tap();
  await expect(page.getByText('1 / 60 cards')).toBeVisible();
  await button(page, 'One fewer Black Lotus').tap();
  await expect(page.getByText('0 / 60 cards')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(page.getByText('1 / 60 cards')).toBeVisible();

  await openApp(page, '/app/decks');
  await expect(button(page, 'Power, Legacy · 1 card + 4')).toBeVisible();
});

test('a deck is renamed within the limit, and deleted after a question', async ({page}) => {
  await newDeck(page, 'Old', 'Modern');
  await button(page, 'Edit name and format').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('x'.repeat(61));
  await expect(page.getByText('A deck name has at most 60 characters.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('textbox', {name: 'Name'}).fill('<b>New</b>');
  await page.getByRole('checkbox', {name: 'Commander', exact: true}).tap();
  await button(page, 'Save').tap();
  await expect(page.getByText('0 / 100 cards')).toBeVisible();
  await goBack(page);

  await button(page, 'Delete <b>New</b>').tap();
  await button(page, 'Cancel').tap();
  await button(page, 'Delete <b>New</b>').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('No decks yet')).toBeVisible();
});

test('a long press adds a card to a new deck, and its screen adds it again', async ({page}) => {
  await holdResult(page, 'Counterspell');
  await button(page, 'Add to deck').tap();
  await button(page, 'One more copy').tap();
  await button(page, 'New deck').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Control');
  await button(page, 'Create').tap();
  await expect(page.getByText('Added 2 × Counterspell to Control')).toBeVisible();

  await button(page, /^Counterspell,/)
    .first()
    .tap();
  await button(page, 'Add to deck').tap();
  await page.getByRole('radio', {name: 'Sideboard'}).tap();
  await button(page, /^Control,/).tap();
  await goBack(page);
  await openTab(page, 'Decks');
  await expect(button(page, 'Control, Casual · 2 cards + 1')).toBeVisible();
});

test('a wishlist totals its cards by finish', async ({page}) => {
  // This printing costs $0.29, and $0.41 in foil.
  await openApp(page, '/app/card/0000419b-0bba-4488-8f7a-6194544ce91e?picked=true');
  await button(page, 'Add to wishlist').tap();
  await button(page, 'New wishlist').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Lands');
  await button(page, 'Create').tap();
  await expect(page.getByText('Added 1 × Forest to Lands')).toBeVisible();

  await openApp(page, '/app/more');
  await button(page, 'Wishlists').tap();
  await button(page, 'Lands, 1 card · $0.29').tap();
  await button(page, 'One more Forest').tap();
  await expect(page.getByTestId('wishlist total')).toHaveText('$0.58');
  await page.getByRole('checkbox', {name: 'Foil Forest'}).tap();
  await expect(page.getByTestId('wishlist total')).toHaveText('$0.82');
  await goBack(page);
  await expect(button(page, 'Lands, 2 cards · $0.82')).toBeVisible();
});
