import type {CardSummary} from '../domain/card';
import {accepted, newId, wishlistLineId, wishlistNameSchema} from '../domain/records';
import {JOIN_QUOTE, joinCard, PRICE_DATE, summaryColumns, unitCents} from './catalogue/fragments';
import type {Sql, Transaction} from './connection';
import {
  changeLines,
  discardList,
  editList,
  moveLine,
  type LineChange,
  type ListTables,
} from './lists';

const WISHLISTS: ListTables = {
  noun: 'wishlist',
  lists: 'wishlists',
  lines: 'wishlist_lines',
  listColumn: 'wishlist_id',
  variantColumn: 'foil',
};

export interface WishlistOverview {
  id: string;
  name: string;
  copies: number;
  /** A missing price counts as 0. */
  totalCents: number;
  unpricedLines: number;
  /** The oldest of its prices' dates. */
  pricesAsOf: string | null;
}

export interface WishlistLine extends CardSummary {
  quantity: number;
  foil: boolean;
  unitCents: number | null;
}

export interface Wishlist extends WishlistOverview {
  lines: WishlistLine[];
}

export interface WantedCopies {
  cardId: string;
  quantity: number;
  foil: boolean;
}

const lineOf = (wishlistId: string, cardId: string, foil: boolean): Omit<LineChange, 'step'> => ({
  id: wishlistLineId(wishlistId, cardId, foil),
  cardId,
  variant: Number(foil),
});

/** Adds copies, or takes them away where `quantity` is negative. */
export const changeWishlistLines = (
  tx: Transaction,
  wishlistId: string,
  copies: readonly WantedCopies[],
): Promise<void> =>
  changeLines(
    tx,
    WISHLISTS,
    wishlistId,
    copies.map(({cardId, foil, quantity}) => ({
      ...lineOf(wishlistId, cardId, foil),
      step: quantity,
    })),
  );

export const insertWishlist = async (
  tx: Transaction,
  name: string,
  lines: readonly WantedCopies[] = [],
): Promise<string> => {
  const id = newId();
  await tx.run('INSERT INTO wishlists (id, name, updated_at) VALUES (?, ?, ?)', [
    id,
    accepted(wishlistNameSchema, name),
    tx.now,
  ]);
  await changeWishlistLines(tx, id, lines);
  return id;
};

export const renameWishlist = (tx: Transaction, wishlistId: string, name: string): Promise<void> =>
  editList(tx, WISHLISTS, wishlistId, {name: accepted(wishlistNameSchema, name)});

export const discardWishlist = (tx: Transaction, wishlistId: string): Promise<void> =>
  discardList(tx, WISHLISTS, wishlistId);

export const switchFinish = (
  tx: Transaction,
  wishlistId: string,
  cardId: string,
  wasFoil: boolean,
): Promise<void> =>
  moveLine(
    tx,
    WISHLISTS,
    wishlistId,
    lineOf(wishlistId, cardId, wasFoil),
    lineOf(wishlistId, cardId, !wasFoil),
  );

const UNIT_CENTS = unitCents('l.foil');

const OVERVIEWS = `
  SELECT w.id, w.name, coalesce(sum(l.quantity), 0) AS copies,
         coalesce(sum(l.quantity * ${UNIT_CENTS}), 0) AS totalCents,
         count(l.id) - count(${UNIT_CENTS}) AS unpricedLines,
         min(${PRICE_DATE}) FILTER (WHERE ${UNIT_CENTS} IS NOT NULL) AS pricesAsOf
  FROM wishlists w LEFT JOIN wishlist_lines l ON l.wishlist_id = w.id AND NOT l.deleted
  ${joinCard('l.card_id')} ${JOIN_QUOTE}
  WHERE NOT w.deleted`;

export const readWishlistOverviews = (sql: Sql): Promise<WishlistOverview[]> =>
  sql.all(`${OVERVIEWS} GROUP BY w.id ORDER BY w.name COLLATE NOCASE, w.id`);

/** A to Z. Null when the wishlist has been deleted. */
export const readWishlist = async (sql: Sql, wishlistId: string): Promise<Wishlist | null> => {
  const list = await sql.first<WishlistOverview>(`${OVERVIEWS} AND w.id = ? GROUP BY w.id`, [
    wishlistId,
  ]);
  if (!list) {
    return null;
  }
  const rows = await sql.all<Omit<WishlistLine, 'foil'> & {foil: number}>(
    `SELECT ${summaryColumns('l.card_id')}, l.quantity, l.foil, ${UNIT_CENTS} AS unitCents
     FROM wishlist_lines l ${joinCard('l.card_id')} ${JOIN_QUOTE}
     WHERE l.wishlist_id = ? AND NOT l.deleted ORDER BY c.card_key, p.printing_key, l.foil`,
    [wishlistId],
  );
  return {...list, lines: rows.map(row => ({...row, foil: row.foil === 1}))};
};

/** Every printing on a wishlist, whose prices are worth keeping fresh. */
export const readWantedCardIds = async (sql: Sql): Promise<string[]> =>
  (
    await sql.all<{card_id: string}>(
      'SELECT DISTINCT card_id FROM wishlist_lines WHERE NOT deleted',
    )
  ).map(row => row.card_id);
