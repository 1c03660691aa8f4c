import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {cardPage, moveToCard, openCard, printingWhere} from './support/card';
import {button, expect, openApp, test} from './support/fixtures';
import {resultRow, searchBox, sheetNamed} from './support/search';

const DELVER = 'Delver of Secrets // Insectile Aberration';

const heading = (page: Page, name: string | RegExp) =>
  cardPage(page).getByRole('heading', {name, exact: true});

const named = (name: string) => printingWhere('real', 'c.name = ?', name);

test('a search result opens its card, with symbols drawn and spoken', async ({page}) => {
  await openApp(page);
  await searchBox(page).fill('tamiyo compleated');
  await resultRow(page, 'Tamiyo, Compleated Sage').first().tap();
  const card = cardPage(page);
  const cost = card.getByRole('img', {
    name: 'Cost: 2 generic mana, green mana, Phyrexian green or blue mana, blue mana',
  });
  await expect(cost.locator('svg')).toHaveCount(4);
  await expect(card.getByRole('img', {name: 'minus X loyalty'})).toBeVisible();
  await expect(card.getByRole('img', {name: 'tap', exact: true})).toBeVisible();
  await expect(card.getByRole('group', {name: 'Loyalty: 5'})).toBeVisible();
  await expect(card.getByText('can be paid with')).toHaveCSS('font-style', 'italic');
  await expect(card).not.toContainText(/[{}]/);
});

test('the longest costs leave the name its room on a small phone', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page);
  await searchBox(page).fill('progenitus');
  const name = resultRow(page, 'Progenitus').first().getByText('Progenitus', {exact: true});
  expect((await name.boundingBox())!.width).toBeGreaterThan(100);
});

test('legality is in words, and a missing status is unknown', async ({page}) => {
  await openCard(page, 'real', 'Black Lotus');
  const formats = cardPage(page).getByRole('listitem');
  await expect(formats).toHaveCount(22);
  for (const words of ['RestrictedVintage', 'BannedLegacy', 'BannedCommander', 'Not legalModern']) {
    await expect(formats.filter({hasText: new RegExp(`^${words}$`)})).toBeVisible();
  }
  await formats.last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', {name: 'Black Lotus'}).first()).toBeInViewport();

  await moveToCard(page, await named('Mana Crypt'));
  await expect(page.getByRole('listitem', {name: 'Commander: Unknown', exact: true})).toBeVisible();
});

test('a keyword shows its rules offline, and leads on to the rules', async ({page, context}) => {
  await openCard(page, 'real', 'Serra Angel');
  await context.setOffline(true);
  await page.getByRole('link', {name: 'Flying'}).tap();
  const flying = sheetNamed(page, 'Flying');
  await expect(flying).toContainText(/702\.9b.*can’t be blocked except by creatures with flying/);
  await button(flying, 'Close').tap();
  await expect(flying).toBeHidden();

  await button(page, 'Rules for vigilance').tap();
  await button(page, 'Open in the rules').tap();
  await expect(page).toHaveURL(/rules\?number=702\.20$/);
});

test("choosing among Forest's printings changes the set, artist, price and picture", async ({
  page,
}) => {
  await openCard(page, 'real', 'Forest');
  await button(page, 'All 894 printings').tap();
  const sheet = sheetNamed(page, 'Forest');
  const rows = sheet.getByRole('radiogroup', {name: 'Printings'}).getByRole('radio');
  await expect(rows.first()).toBeChecked();
  expect(await rows.count()).toBeLessThan(40);

  await sheet.getByRole('radio', {name: 'Highest price'}).tap();
  await expect(rows.first()).not.toBeChecked();
  const dearest = /\$[\d,.]*\d/.exec((await rows.first().getAttribute('aria-label'))!)![0];
  await rows.first().tap();
  await expect(page.getByRole('group', {name: `: ${dearest}`})).toBeVisible();

  await button(page, 'All 894 printings').tap();
  await sheet.getByRole('textbox').fill('no such set');
  await expect(sheet).toContainText('No printing matches');
  await sheet.getByRole('textbox').fill('alpha 294');
  await expect(rows).toHaveCount(1);
  const alpha = await printingWhere('real', "set_code = 'lea' AND collector_number = '294'");
  const picture = page.waitForRequest(`**/media/${alpha}_front.jpg`);
  await rows.tap();
  await picture;
  await expect(button(page, /^Limited Edition Alpha, LEA #294/)).toBeInViewport();
  await expect(button(page, /^Illustrated by Christopher Rush/)).toBeVisible();
});

test('the printing that was chosen is the one added, and shows as owned', async ({page}) => {
  await openCard(page, 'real', 'Black Lotus');
  await button(page, /^All \d+ printings$/).tap();
  await sheetNamed(page, 'Black Lotus').getByRole('textbox').fill('intl');
  await sheetNamed(page, 'Black Lotus').getByRole('radio', {name: /CEI #/}).tap();
  await expect(button(page, /CEI #.*Search this set/)).toBeInViewport();
  await button(page, 'Add to collection').tap();
  await button(page.getByRole('dialog'), /^Add/).last().tap();
  await expect(cardPage(page).getByRole('radio', {name: /CEI #.*1 owned$/})).toBeVisible();
  await expect(cardPage(page).getByText('1 owned')).toHaveCount(2);
});

test('the set and the artist each start a search', async ({page}) => {
  const lotus = await printingWhere('real', "c.name = 'Black Lotus' AND set_code = 'lea'");
  await openApp(page, `/app/card/${lotus}`);
  await button(page, /Search this artist$/).tap();
  await expect(button(page, /Christopher Rush/)).toBeVisible();
  await searchBox(page).fill('lightning bolt');
  await resultRow(page, 'Lightning Bolt').first().tap();
  await expect(button(page, /^Illustrated by Christopher Rush/)).toBeVisible();

  await moveToCard(page, lotus);
  await button(page, /^Limited Edition Alpha.*Search this set$/).tap();
  await expect(searchBox(page)).toHaveValue('');
  await expect(page.getByTestId('result').first()).toContainText('LEA #');
  await expect(button(page, 'Remove Set: Limited Edition Alpha')).toBeVisible();
});

test.describe('rulings', () => {
  const OFFLINE = 'Rulings need a connection';

  test('are dated, belong to both faces, and are absent only when there are none', async ({
    page,
  }) => {
    await openCard(page, 'real', DELVER);
    await expect(heading(page, /^Rulings \(\d+\)$/)).toBeVisible();
    await expect(cardPage(page)).toContainText(/Rulings \(\d+\)\d+ [A-Z][a-z]{2} 20\d\d/);
    await button(page, 'Flip to the back').tap();
    await expect(page.getByTestId('card-placeholder')).toContainText('Insectile Aberration');
    await expect(heading(page, /^Rulings \(\d+\)$/)).toBeVisible();

    await moveToCard(page, await named('Grizzly Bears'));
    await expect(page.getByText('This card has no rulings.')).toBeVisible();
  });

  test('have their symbols drawn', async ({page}) => {
    await openCard(page, 'real', 'Tamiyo, Compleated Sage');
    const rulings = heading(page, /^Rulings \(\d+\)$/).locator('../..');
    await expect(rulings.getByRole('img', {name: /mana$/}).first()).toBeVisible();
    await expect(rulings).not.toContainText(/[{}]/);
  });

  test('wait for a slow API while the rest of the card is there', async ({page}) => {
    let answer!: () => void;
    const answered = new Promise<void>(resolve => (answer = resolve));
    await page.route(/\/(rulings|prices|media)\b/, route => answered.then(() => route.continue()));
    await openCard(page, 'real', DELVER);
    await expect(page.getByText('Loading rulings…')).toBeVisible();
    await expect(heading(page, 'Insectile Aberration')).toBeVisible();
    answer();
    await expect(heading(page, /^Rulings \(\d+\)$/)).toBeVisible();
  });

  test('need a connection, and load by themselves when it is back', async ({page, context}) => {
    await openApp(page);
    await context.setOffline(true);
    await moveToCard(page, await named(DELVER));
    await expect(page.getByText(OFFLINE)).toBeVisible();
    await expect(cardPage(page).getByRole('listitem')).toHaveCount(22);
    await context.setOffline(false);
    await expect(heading(page, /^Rulings \(\d+\)$/)).toBeVisible();
  });

  for (const [fault, answer] of [
    ['an error', {status: 500}],
    ['an answer that is not rulings', {contentType: 'text/html', body: '<p>Sign in</p>'}],
  ] as const) {
    test(`offer Retry after ${fault}`, async ({page}) => {
      await page.route('**/rulings', route => route.fulfill(answer), {times: 1});
      await openCard(page, 'real', DELVER);
      await expect(page.getByText(OFFLINE)).toBeVisible();
      await button(page, 'Retry rulings').tap();
      await expect(heading(page, /^Rulings \(\d+\)$/)).toBeVisible();
    });
  }
});

test('a price is refreshed online, and kept with its date for offline', async ({page, context}) => {
  const id = await named('Grizzly Bears');
  await page.route('**/prices?*', route =>
    route.fulfill({json: [{id, priceUsd: 1234.5, priceUsdFoil: null, asOf: '2099-03-01'}]}),
  );
  const expectQuote = async () => {
    await expect(page.getByRole('group', {name: 'Normal: $1,234.50'})).toBeVisible();
    await expect(page.getByRole('group', {name: 'Foil: no price'})).toContainText('—');
    await expect(page.getByText('As of 1 Mar 2099')).toBeVisible();
  };
  await openApp(page, `/app/card/${id}`);
  await expectQuote();

  await page.unrouteAll();
  await openApp(page);
  await context.setOffline(true);
  await moveToCard(page, id);
  await expectQuote();
});

test('a card that the catalogue lacks says so, and cannot be added', async ({page}) => {
  await openApp(page, '/app/card/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This card is not in your card database')).toBeVisible();
  await expect(button(page, 'Add to collection')).toBeHidden();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the screen passes the accessibility rules in ${colorScheme}`, async ({page}) => {
    await page.emulateMedia({colorScheme});
    await openCard(page, 'real', 'Tamiyo, Compleated Sage');
    await expect(heading(page, /^Rulings \(\d+\)$/)).toBeVisible();
    const {violations} = await new AxeBuilder({page})
      .include('[data-testid=card-page]')
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    expect(violations.map(({id, nodes}) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  });
}
