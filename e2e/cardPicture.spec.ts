import type {Page} from '@playwright/test';
import {openTestDatabase} from '../test/support/catalogues';
import {
  cardPage,
  doubleTap,
  moveToCard,
  openCard,
  printingWhere,
  restingBox,
  slide,
} from './support/card';
import {button, expect, openApp, test} from './support/fixtures';

test.use({cards: 'sample'});

const SCREEN = {width: 390, height: 844};
const SHAPE = 63 / 88;

const viewerOf = (page: Page) => page.getByRole('dialog', {name: /^Picture of/});

const openViewer = async (page: Page, name = 'Lightning Kite') => {
  await openCard(page, 'sample', name);
  await button(page, 'Show the picture full screen').tap();
  const picture = viewerOf(page).getByTestId('card-picture');
  return {picture, rest: await restingBox(picture)};
};

test.describe('full screen', () => {
  test('a two-finger pinch zooms about the fingers, and a squeeze springs back', async ({page}) => {
    const {picture, rest} = await openViewer(page);
    expect(rest.width).toBeGreaterThan(SCREEN.width * 0.9);

    await slide(page, [
      {from: [110, 380], to: [20, 380]},
      {from: [170, 380], to: [260, 380]},
    ]);
    const zoomed = await restingBox(picture);
    expect(zoomed.width).toBeGreaterThan(rest.width * 1.8);
    expect(zoomed.width / zoomed.height).toBeCloseTo(SHAPE);
    const underFingers = (box: typeof rest) => (140 - box.x) / box.width;
    expect(underFingers(zoomed)).toBeCloseTo(underFingers(rest), 1);

    await slide(page, [
      {from: [10, 400], to: [185, 400]},
      {from: [380, 400], to: [205, 400]},
    ]);
    await expect.poll(async () => (await picture.boundingBox())!.width).toBeCloseTo(rest.width);
    expect((await restingBox(picture)).x).toBeCloseTo(rest.x);
  });

  test('a double tap zooms in and out, and a pan stops at the edges', async ({page}) => {
    const {picture, rest} = await openViewer(page);
    const width = async () => (await picture.boundingBox())!.width;
    await doubleTap(page, [195, 422]);
    await expect.poll(width).toBeCloseTo(rest.width * 2.5);

    await slide(page, [{from: [10, 150], to: [385, 800]}]);
    const topLeft = await restingBox(picture);
    expect([Math.round(topLeft.x) + 0, Math.round(topLeft.y) + 0]).toEqual([0, 0]);

    await slide(page, [{from: [380, 750], to: [5, 150]}]);
    await slide(page, [{from: [380, 750], to: [5, 150]}]);
    const far = await restingBox(picture);
    expect(far.x + far.width).toBeCloseTo(SCREEN.width, 0);
    expect(far.y + far.height).toBeCloseTo(SCREEN.height, 0);

    await doubleTap(page, [100, 300]);
    await expect.poll(width).toBeCloseTo(rest.width);
  });

  test('a swipe down closes it, and a short pull does not', async ({page}) => {
    const {picture, rest} = await openViewer(page);
    await slide(page, [{from: [195, 300], to: [195, 360]}], async () => {
      expect((await restingBox(picture)).y).toBeGreaterThan(rest.y + 20);
    });
    await expect.poll(async () => (await picture.boundingBox())!.y).toBeCloseTo(rest.y);
    await slide(page, [{from: [195, 300], to: [195, 600]}]);
    await expect(viewerOf(page)).toBeHidden();
  });

  test('a card flips and turns there too, and Close closes it', async ({page}) => {
    const {picture} = await openViewer(page, 'Siege of Highmoor // Highmoor Colossus');
    const viewer = viewerOf(page);
    await button(viewer, 'Turn').tap();
    await expect
      .poll(async () => (await picture.boundingBox())!.height)
      .toBeCloseTo((SCREEN.width - 16) * SHAPE, 0);
    await button(viewer, 'Flip to the back').tap();
    await expect(viewer.getByRole('img', {name: 'Highmoor Colossus'})).toBeAttached();
    await expect(button(viewer, /^Turn/)).toBeHidden();
    await button(viewer, 'Close the picture').tap();
    await expect(viewer).toBeHidden();
  });
});

test('every layout shows all of its faces, and turns or flips without being squashed', async ({
  page,
}) => {
  test.slow();
  const db = await openTestDatabase('sample');
  const cards = await db.all<{id: string; name: string; layout: string; hasBack: number}>(
    `SELECT p.id, c.name, c.layout, p.has_back AS hasBack, min(p.printing_key)
     FROM cat.cards c JOIN cat.printings p USING (card_key)
     WHERE (c.layout = 'battle' OR c.type_line NOT LIKE 'Battle%')
       AND c.keywords NOT LIKE '%Aftermath%'
     GROUP BY c.layout, p.has_back`,
  );
  await db.close();
  expect(cards.length).toBeGreaterThan(24);
  const turns: Record<string, number> = {split: 90, planar: 90, battle: 90, flip: 180};

  await openApp(page);
  for (const {id, name, layout, hasBack} of cards) {
    await test.step(layout, async () => {
      await moveToCard(page, id);
      const card = cardPage(page);
      for (const heading of [name, ...name.split(' // ')]) {
        await expect(card.getByRole('heading', {name: heading, exact: true}).first()).toBeVisible();
      }
      await expect(card).not.toContainText(/[{}]/);
      const picture = card.getByTestId('card-picture');
      await expect(picture).toBeVisible();
      await expect(button(card, 'Turn')).toHaveCount(layout in turns ? 1 : 0);
      await expect(button(card, 'Flip to the back')).toHaveCount(hasBack);

      if (layout in turns) {
        await button(card, 'Turn').tap();
        await expect(picture).toHaveAttribute('style', new RegExp(`rotate\\(${turns[layout]}deg`));
      }
      if (hasBack) {
        const front = await picture.locator('img').getAttribute('src');
        await button(card, 'Flip to the back').tap();
        await expect(picture.locator('img')).not.toHaveAttribute('src', front!);
      }
      const {x, width, height} = (await picture.boundingBox())!;
      expect(turns[layout] === 90 ? height / width : width / height).toBeCloseTo(SHAPE);
      expect(x).toBeGreaterThan(0);
    });
  }
});

test('a reversible printing is among the printings of its card, with both pictures', async ({
  page,
}) => {
  const name = 'Brakka, Hill Thunder';
  await openApp(
    page,
    `/app/card/${await printingWhere('sample', 'c.name = ? AND NOT has_back', name)}`,
  );
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
  await expect(button(page, /^Flip/)).toBeHidden();
  await page.getByRole('radio', {name: /PZTH/}).tap();
  const back = page.waitForResponse(/_back\.jpg$/);
  await button(page, 'Flip to the back').tap();
  expect((await back).status()).toBe(200);
  await expect(page.getByTestId('card-picture').getByRole('img', {name})).toBeAttached();
});

test.describe('the cache', () => {
  test('a viewed picture shows offline; an unseen one waits for the connection', async ({
    page,
    context,
  }) => {
    const seen = await openCard(page, 'sample', 'Lightning Kite');
    await expect(page.getByTestId('card-picture')).toBeVisible();
    await openApp(page);
    await context.setOffline(true);

    await moveToCard(page, seen);
    await expect(page.getByTestId('card-picture').locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );

    await moveToCard(page, await printingWhere('sample', 'c.name = ?', 'Cliffside Ox'));
    const placeholder = cardPage(page).getByTestId('card-placeholder');
    await expect(placeholder).toContainText(/Cliffside Ox.*Creature.*needs a connection/);
    await context.setOffline(false);
    await expect(cardPage(page).getByTestId('card-picture')).toBeVisible();
  });

  for (const [fault, answer, caption] of [
    ['a failing API', {status: 500}, 'The picture needs a connection'],
    ['a broken file', {contentType: 'image/jpeg', body: 'junk'}, 'The picture needs a connection'],
    ['a missing picture', {status: 404}, 'No picture of this printing'],
  ] as const) {
    test(`after ${fault} the card is drawn, and Retry fetches its picture`, async ({page}) => {
      await page.route('**/media/*', route => route.fulfill(answer), {times: 1});
      await openCard(page, 'sample', 'Lightning Kite');
      await button(page, `${caption}. Retry`).tap();
      await expect(page.getByTestId('card-picture').locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
    });
  }
});

test('flavour text and a printed name show where the data has them', async ({page}) => {
  const db = await openTestDatabase('sample');
  const {id, flavor} = (await db.first<{id: string; flavor: string}>(
    "SELECT id, flavor_text ->> 0 AS flavor FROM cat.printings WHERE flavor <> ''",
  ))!;
  await db.close();
  await openApp(page, `/app/card/${id}`);
  await expect(page.getByText(flavor)).toHaveCSS('font-style', 'italic');
  await moveToCard(page, await printingWhere('sample', 'p.printed_name IS NOT NULL'));
  await expect(page.getByText('Printed as The Frog Queen of Carrow')).toBeVisible();
});
