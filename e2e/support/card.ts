import type {Locator, Page} from '@playwright/test';
import {openTestDatabase, type Cards} from '../../test/support/catalogues';
import {expect, openApp} from './fixtures';

/** The id of the newest printing `p` of a card `c` that meets an SQL condition. */
export const printingWhere = async (cards: Cards, condition: string, ...params: string[]) => {
  const db = await openTestDatabase(cards);
  const printing = await db.first<{id: string}>(
    `SELECT p.id FROM cat.cards c JOIN cat.printings p USING (card_key)
     WHERE ${condition} ORDER BY c.is_extra, p.printing_key`,
    params,
  );
  await db.close();
  return printing!.id;
};

export const openCard = async (page: Page, cards: Cards, name: string) => {
  const id = await printingWhere(cards, 'c.name = ?', name);
  await openApp(page, `/app/card/${id}`);
  return id;
};

/** Moves to another card as a link would, with no reload, so that it works offline. */
export const moveToCard = (page: Page, id: string) =>
  page.evaluate(address => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/card/${id}`);

export const cardPage = (page: Page) => page.getByTestId('card-page').last();

/** Where a thing lies once it has stopped moving. */
export const restingBox = async (target: Locator) => {
  let last = '';
  await expect
    .poll(
      async () => {
        await target.evaluate(
          () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
        );
        const before = last;
        last = JSON.stringify(await target.boundingBox());
        return last === before;
      },
      {intervals: [250]},
    )
    .toBe(true);
  return JSON.parse(last) as {x: number; y: number; width: number; height: number};
};

type Point = [x: number, y: number];

/** Real fingers on the glass, each of which slides from its first point to its second. */
export const slide = async (
  page: Page,
  fingers: {from: Point; to: Point}[],
  beforeLifting?: () => Promise<void>,
) => {
  const steps = 20;
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', share: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({from, to}, id) => ({
        id,
        x: from[0] + (to[0] - from[0]) * share,
        y: from[1] + (to[1] - from[1]) * share,
      })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= steps; step++) {
    await touch('touchMove', step / steps);
    await page.waitForTimeout(16);
  }
  await beforeLifting?.();
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
};

/** Sent in one go, since a busy machine could leave too long between two separate taps. */
export const doubleTap = async (page: Page, [x, y]: Point) => {
  const session = await page.context().newCDPSession(page);
  const tap = () => [
    session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [{x, y}]}),
    session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []}),
  ];
  await Promise.all([...tap(), ...tap()]);
  await session.detach();
};
