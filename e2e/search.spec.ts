import type {Page} from '@playwright/test';
import {printingWhere} from './support/card';
import {importCollection} from './support/collection';
import {button, expect, goBack, hold, openApp, openTab, test} from './support/fixtures';
import {
  applyFilters,
  expectFirstRow,
  openField,
  openFilters,
  radio,
  resultCount,
  resultRow,
  scrollThrough,
  searchBox,
  sheetNamed,
  tick,
  visibleRows,
} from './support/search';

const search = async (page: Page, text: string, first: string) => {
  await searchBox(page).fill(text);
  await expectFirstRow(page, first);
};

const changeSort = async (page: Page, ...choices: string[]) => {
  await button(page, /^Sort:/).tap();
  const sheet = sheetNamed(page, 'Sort and show');
  for (const choice of choices) {
    await sheet.getByLabel(choice, {exact: true}).tap();
  }
  await button(sheet, 'Done').tap();
  await expect(sheet).toBeHidden();
};

test.beforeEach(async ({page}) => {
  await openApp(page);
  await expect(resultCount(page)).toHaveText(/\d cards/);
});

test('acceptance 1: offline, typing "lightning" lists cards within 1 second', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  // Timed in the page, so that the test runner's own delays do not count.
  const waited = page.evaluate(
    () =>
      new Promise<number>(resolve => {
        let typedAt = 0;
        document.addEventListener('input', () => (typedAt = performance.now()), true);
        new MutationObserver(() => {
          if (document.querySelector('[data-testid=result] [aria-label^="Lightning "]')) {
            resolve(performance.now() - typedAt);
          }
        }).observe(document.body, {subtree: true, childList: true, attributes: true});
      }),
  );
  await searchBox(page).pressSequentially('lightning');
  expect(await waited).toBeLessThan(1000);
  await expect
    .poll(async () => (await visibleRows(page)).filter(row => /^Lightning/.test(row)).length)
    .toBeGreaterThan(4);
});

test('extras bring the count to 31,154 cards, and their chip takes them away', async ({page}) => {
  const without = await resultCount(page).innerText();
  await changeSort(page, 'Include tokens and extras');
  await expect(resultCount(page)).toHaveText('31,154 cards');
  await button(page, 'Remove With extras').tap();
  await expect(resultCount(page)).toHaveText(without);
});

test('a row shows cost, type, printing and price', async ({page}) => {
  await search(page, 'lightning bolt', 'Lightning Bolt');
  const row = resultRow(page, 'Lightning Bolt');
  await expect(row.getByRole('img', {name: /^Cost: .*red/i})).toBeVisible();
  await expect(row).toContainText(/Instant[A-Z0-9]+ #\S+ · .+(\$\d+\.\d\d|—)/);
  await expect(row.getByTestId('matching-line')).toHaveCount(0);
});

test('a hit in rules text shows its line, highlighted', async ({page}) => {
  await searchBox(page).fill('"you win the game" t:cat');
  const line = resultRow(page, 'Felidar Sovereign').getByTestId('matching-line');
  await expect(line).toContainText('At the beginning of your upkeep');
  await expect(line.locator('span')).toHaveText(['you win the game']);
});

test('the list goes on past its first pages without a gap or a repeat', async ({page}) => {
  await searchBox(page).fill('t:dragon r:rare');
  await expect(resultCount(page)).toHaveText(/^\d{3} cards/);
  const count = parseInt(await resultCount(page).innerText(), 10);
  expect(await scrollThrough(page, count)).toHaveLength(count);
});

test('going back keeps the query and the scroll position', async ({page}) => {
  await searchBox(page).fill('goblin');
  await expect(resultCount(page)).toHaveText(/^\d{3} cards/);
  await scrollThrough(page, 70);
  const position = () => page.getByTestId('results').evaluate(list => list.scrollTop);
  await expect.poll(async () => (await visibleRows(page)).length).toBeGreaterThan(5);
  const row = button(page, (await visibleRows(page))[3]!);
  await row.tap({trial: true});
  const [top, rows] = [await position(), await visibleRows(page)];
  await row.tap();
  await expect(page).toHaveURL(/\/app\/card\/[\w-]+$/);
  await goBack(page);
  await expect(searchBox(page)).toHaveValue('goblin');
  await expect.poll(() => visibleRows(page)).toEqual(rows);
  expect(await position()).toBe(top);

  await openTab(page, 'Tools');
  await openTab(page, 'Search');
  await expect.poll(() => visibleRows(page)).toEqual(rows);

  await search(page, 'goblin guide', 'Goblin Guide');
  expect(await position()).toBe(0);
});

test('the rows first drawn for a search fill the list', async ({page}) => {
  for (const text of ['goblin', 'flying', 'add one mana', 'trample']) {
    await expect(page.getByTestId('card-results')).toHaveAttribute('aria-busy', 'false');
    const gap = await resultCount(page).evaluateHandle(count => ({
      atFirstDraw: new Promise<number>(done =>
        new MutationObserver(() =>
          requestAnimationFrame(() => {
            const bottomOf = (element: Element) => element.getBoundingClientRect().bottom;
            const rows = [...document.querySelectorAll('[data-testid=result]')];
            const list = document.querySelector('[data-testid=results]')!;
            done(bottomOf(list) - Math.max(...rows.map(bottomOf)));
          }),
        ).observe(count, {characterData: true, childList: true, subtree: true}),
      ),
    }));
    await searchBox(page).fill(text);
    expect(await gap.evaluate(({atFirstDraw}) => atFirstDraw)).toBeLessThanOrEqual(8);
  }
});

test('a list that has reached its end comes to rest', async ({page}) => {
  await page.addInitScript(`window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ =
      {supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => commits++}`);
  await openApp(page);
  await search(page, 'tarmogoyf', 'Tarmogoyf');
  expect(await page.evaluate('commits')).toBeGreaterThan(0);
  const commitsInASecond = () =>
    page.evaluate('commits = 0, new Promise(done => setTimeout(() => done(commits), 1000))');
  await expect.poll(commitsInASecond).toBe(0);
});

test("a price refreshed on the card's screen reaches its row", async ({page}) => {
  const id = await printingWhere('real', "c.name = 'Tarmogoyf' AND set_code = 'fut'");
  await page.route('**/prices?*', route =>
    route.fulfill({json: [{id, priceUsd: 1234.5, priceUsdFoil: null, asOf: '2099-03-01'}]}),
  );
  await search(page, 'tarmogoyf s:fut', 'Tarmogoyf');
  await resultRow(page, 'Tarmogoyf').tap();
  await expect(page.getByRole('group', {name: 'Normal: $1,234.50'})).toBeVisible();
  await goBack(page);
  await expect(resultRow(page, 'Tarmogoyf')).toContainText('$1,234.50');
});

test('a set filter makes the printing a picked one', async ({page}) => {
  await search(page, 'lightning bolt s:m11', 'Lightning Bolt');
  await expect(resultRow(page, 'Lightning Bolt')).toContainText('M11 #149');
  await resultRow(page, 'Lightning Bolt').tap();
  await expect(page).toHaveURL(/picked=true/);
});

test('a long press offers collection, deck and wishlist', async ({page}) => {
  await search(page, 'tarmogoyf', 'Tarmogoyf');
  await hold(resultRow(page, 'Tarmogoyf'));
  for (const target of ['collection', 'deck', 'wishlist']) {
    await expect(button(sheetNamed(page, 'Tarmogoyf'), `Add to ${target}`)).toBeVisible();
  }
});

test('a row shows what is owned, and the sheet filters by it and by tag', async ({page}) => {
  await importCollection(page, 'Name,Quantity,Tags\nTarmogoyf,3,Trade\nOpt,1,\n');
  await openTab(page, 'Search');
  const sheet = await openFilters(page);
  await radio(await openField(sheet, 'Collection'), 'Owned').tap();
  await expect(button(sheet, 'Apply · 2 cards')).toBeVisible();
  await tick(await openField(sheet, 'Tags'), 'Trade');
  await applyFilters(sheet);
  await expect(resultCount(page)).toHaveText('1 card');
  await expect(resultRow(page, 'Tarmogoyf')).toContainText(/3 owned.*Trade/);
});

test('sorts in both directions', async ({page}) => {
  await searchBox(page).fill('t:eldrazi t:legendary t:creature');
  await changeSort(page, 'Mana value', 'Highest first');
  await expectFirstRow(page, 'Emrakul, the Aeons Torn');
  await changeSort(page, 'Name', 'Z to A');
  await expect.poll(async () => (await visibleRows(page))[0]).toMatch(/^Ulamog/);
  await changeSort(page, 'Price', 'Priciest first');
  await expect
    .poll(async () => {
      const prices = [];
      for (const label of (await visibleRows(page)).slice(0, 5)) {
        prices.push(Number(/\$([\d.]+)/.exec(await button(page, label).innerText())?.[1]));
      }
      return prices.every((price, index) => price <= (prices[index - 1] ?? Infinity));
    })
    .toBe(true);
  await expect(button(page, 'Sort: Price, Priciest first')).toBeVisible();
});

test('a misspelt name offers the nearest', async ({page}) => {
  await searchBox(page).fill('lightnig bolt');
  await expect(page.getByText('No cards match')).toBeVisible();
  await button(page.getByRole('group', {name: 'Did you mean'}), 'Lightning Bolt').tap();
  await expect(searchBox(page)).toHaveValue('Lightning Bolt');
  await expectFirstRow(page, 'Lightning Bolt');
});

test('without results, it says which term or filter to drop and what that gives', async ({
  page,
}) => {
  await searchBox(page).fill('tarmogoyf t:land');
  await expect(resultCount(page)).toHaveText('0 cards');
  const dropTerm = button(page, /^Drop t:land: /);
  const promised = (await dropTerm.getAttribute('aria-label'))!.split(': ')[1]!;
  await dropTerm.tap();
  await expect(searchBox(page)).toHaveValue('tarmogoyf');
  await expect(resultCount(page)).toHaveText(promised);

  const sheet = await openFilters(page);
  await tick(await openField(sheet, 'Type'), 'Land');
  await applyFilters(sheet);
  await button(page, `Drop Type: Land: ${promised}`).tap();
  await expectFirstRow(page, 'Tarmogoyf');
  await expect(button(page, /^Remove /)).toHaveCount(0);
});

test('a term with a bad value gets a hint until it is mended', async ({page}) => {
  const hints = page.getByTestId('term-hints');
  await searchBox(page).fill('goblin mv>=lots');
  await expect(hints).toContainText('number');
  await searchBox(page).fill('goblin mv>=5');
  await expect(hints).toBeHidden();
  await searchBox(page).fill('kw:flyingg');
  await expect(hints).toContainText('flyingg');
  await search(page, 'Circle of Protection: Red', 'Circle of Protection: Red');
  await expect(hints).toBeHidden();
});

test('a tap on an example in the help runs it', async ({page}) => {
  await button(page, 'How to search').tap();
  await button(sheetNamed(page, 'How to search'), /^t:goblin/).tap();
  await expect(searchBox(page)).toHaveValue('t:goblin c>=r mv<=2 -kw:haste');
  await expect(resultCount(page)).toHaveText(/^\d{2,3} cards/);
  expect((await visibleRows(page)).filter(row => !row.includes('Goblin'))).toEqual([]);
});

test('recent and saved searches outlast a restart', async ({page}) => {
  await search(page, 'tarmogoyf', 'Tarmogoyf');
  await searchBox(page).press('Enter');
  await searchBox(page).fill('t:sliver');
  const filters = await openFilters(page);
  const identity = await openField(filters, 'Colour identity');
  await radio(identity, 'Exact').tap();
  await tick(identity, 'Green');
  await applyFilters(filters);
  const count = await resultCount(page).innerText();

  const history = sheetNamed(page, 'Your searches');
  await button(page, 'Saved and recent searches').tap();
  await button(history, 'Save this search').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Green slivers');
  await button(page, 'Save').tap();
  await expect(page.getByText('Search saved')).toBeVisible();

  await openApp(page);
  await button(page, 'Saved: Green slivers').tap();
  await expect(searchBox(page)).toHaveValue('t:sliver');
  await expect(resultCount(page)).toHaveText(count);
  await button(page, 'Saved and recent searches').tap();
  await button(history, 'tarmogoyf').tap();
  await expectFirstRow(page, 'Tarmogoyf');
  await expect(history).toBeHidden();

  await button(page, 'Saved and recent searches').tap();
  await button(history, 'Clear recent searches').tap();
  await button(history, 'Delete Green slivers').tap();
  await button(page, 'Delete').tap();
  await expect(history).toContainText('Save a search to run it again');
  await expect(history).not.toContainText('tarmogoyf');
});

test('an earlier search shows its symbols drawn', async ({page}) => {
  await searchBox(page).fill('m={2}{R/G}');
  await searchBox(page).press('Enter');
  await button(page, 'Clear text').tap();
  await expect(button(page, /^Recent: m=2 generic mana/).locator('svg')).toHaveCount(2);
  await button(page, 'Saved and recent searches').tap();
  const history = sheetNamed(page, 'Your searches');
  await expect(button(history, /^m=2 generic mana/).locator('svg')).toHaveCount(2);
  await expect(history).not.toContainText('{');
});

test('with a slow database, typing never waits and only the last search runs', async ({page}) => {
  await page.evaluate(() => {
    const send = Worker.prototype.postMessage;
    const held: (() => void)[] = [];
    const statements: string[] = [];
    let isHolding = true;
    Worker.prototype.postMessage = function (message: unknown) {
      statements.push(JSON.stringify(message));
      const pass = () => send.call(this, message);
      return isHolding ? held.push(pass) : pass();
    };
    const release = () => {
      isHolding = false;
      held.forEach(pass => pass());
    };
    Object.assign(window, {release, statements});
  });
  await searchBox(page).pressSequentially('tarmogoyf');
  await expect(searchBox(page)).toHaveValue('tarmogoyf');
  await page.evaluate('release()');
  await expectFirstRow(page, 'Tarmogoyf');
  const sent = (await page.evaluate<string[]>('statements')).join();
  expect(sent).toContain('tarmogoyf');
  expect(sent).not.toMatch(/tarm(o|og|ogo|ogoy)?\b/);
});

test('no text breaks the search', async ({page}) => {
  const texts = [
    '"',
    '("a OR',
    "'; DROP TABLE cards; --",
    'NEAR(a b) * ^ - % _ \\',
    '<img src=x onerror=alert(1)>',
    '🐉🔥 \ud83d',
    't: c: -o:"',
    'x'.repeat(10_000),
    'draw a card '.repeat(834),
    Array.from({length: 1200}, (_, index) => `t:a${index}`).join(' '),
  ];
  for (const text of texts) {
    await search(page, 'tarmogoyf', 'Tarmogoyf');
    const before = await resultCount(page).innerText();
    await searchBox(page).fill(text);
    await expect(resultCount(page)).not.toHaveText(before);
    await expect(resultCount(page)).toHaveText(/^[\d,]+ cards?$/);
  }
  await button(page, 'Clear text').tap();
  await expect(resultCount(page)).toHaveText(/^\d\d,\d{3} cards/);
});

test('real cards come without the sample notice', async ({page}) => {
  await expect(page.getByText(/sample cards/)).toHaveCount(0);
});
