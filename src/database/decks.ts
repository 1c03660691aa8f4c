import type {CardSummary} from '../domain/card';
import type {CheckedLine} from '../domain/deckChecks';
import {statusOfLetter} from '../domain/legality';
import {accepted, deckLineId, deckNameSchema, newId, type Board} from '../domain/records';
import {JOIN_QUOTE, joinCard, SHOWN_CENTS, summaryColumns} from './catalogue/fragments';
import type {Sql, Transaction} from './connection';
import {
  changeLines,
  discardList,
  editList,
  moveLine,
  type LineChange,
  type ListTables,
} from './lists';

const DECKS: ListTables = {
  noun: 'deck',
  lists: 'decks',
  lines: 'deck_lines',
  listColumn: 'deck_id',
  variantColumn: 'board',
};

export interface DeckFields {
  name: string;
  format: string;
}

export interface DeckOverview extends DeckFields {
  id: string;
  mainCount: number;
  sideCount: number;
}

export interface DeckLine extends CardSummary, CheckedLine {
  manaValue: number;
  /** A deck does not say which copies are foil: the normal price, else the foil one. */
  unitCents: number | null;
}

export interface Deck extends DeckFields {
  id: string;
  lines: DeckLine[];
}

export interface DeckCopies {
  cardId: string;
  quantity: number;
  board: Board;
}

const lineOf = (deckId: string, cardId: string, board: Board): Omit<LineChange, 'step'> => ({
  id: deckLineId(deckId, cardId, board),
  cardId,
  variant: board,
});

/** Adds copies, or takes them away where `quantity` is negative. */
export const changeDeckLines = (
  tx: Transaction,
  deckId: string,
  copies: readonly DeckCopies[],
): Promise<void> =>
  changeLines(
    tx,
    DECKS,
    deckId,
    copies.map(({cardId, board, quantity}) => ({...lineOf(deckId, cardId, board), step: quantity})),
  );

export const insertDeck = async (
  tx: Transaction,
  {name, format}: DeckFields,
  lines: readonly DeckCopies[] = [],
): Promise<string> => {
  const id = newId();
  await tx.run('INSERT INTO decks (id, name, format, updated_at) VALUES (?, ?, ?, ?)', [
    id,
    accepted(deckNameSchema, name),
    format,
    tx.now,
  ]);
  await changeDeckLines(tx, id, lines);
  return id;
};

export const editDeck = (
  tx: Transaction,
  deckId: string,
  {name, format}: DeckFields,
): Promise<void> => editList(tx, DECKS, deckId, {name: accepted(deckNameSchema, name), format});

export const discardDeck = (tx: Transaction, deckId: string): Promise<void> =>
  discardList(tx, DECKS, deckId);

export const switchBoard = (
  tx: Transaction,
  deckId: string,
  cardId: string,
  from: Board,
): Promise<void> =>
  moveLine(
    tx,
    DECKS,
    deckId,
    lineOf(deckId, cardId, from),
    lineOf(deckId, cardId, from === 'main' ? 'side' : 'main'),
  );

export const readDeckOverviews = (sql: Sql): Promise<DeckOverview[]> =>
  sql.all(
    `SELECT d.id, d.name, d.format,
            coalesce(sum(l.quantity) FILTER (WHERE l.board = 'main'), 0) AS mainCount,
            coalesce(sum(l.quantity) FILTER (WHERE l.board = 'side'), 0) AS sideCount
     FROM decks d LEFT JOIN deck_lines l ON l.deck_id = d.id AND NOT l.deleted
     WHERE NOT d.deleted GROUP BY d.id ORDER BY d.name COLLATE NOCASE, d.id`,
  );

/** Spells by mana value, then lands. Null when the deck has been deleted. */
export const readDeck = async (sql: Sql, deckId: string): Promise<Deck | null> => {
  const deck = await sql.first<Omit<Deck, 'lines'>>(
    'SELECT id, name, format FROM decks WHERE id = ? AND NOT deleted',
    [deckId],
  );
  if (!deck) {
    return null;
  }
  const rows = await sql.all<Omit<DeckLine, 'status'> & {letter: string | null}>(
    `SELECT ${summaryColumns('l.card_id')}, l.quantity, l.board,
            coalesce(c.mana_value, 0) AS manaValue,
            ${SHOWN_CENTS} AS unitCents,
            substr(c.legality, (SELECT position FROM cat.formats WHERE format = ?), 1) AS letter,
            iif(instr(c.oracle_text, 'deck can have'), c.oracle_text, NULL) AS deckRule
     FROM deck_lines l ${joinCard('l.card_id')} ${JOIN_QUOTE}
     WHERE l.deck_id = ? AND NOT l.deleted
     ORDER BY coalesce(c.mana_cost, '') = '', c.mana_value, c.card_key, p.printing_key`,
    [deck.format, deckId],
  );
  return {
    ...deck,
    lines: rows.map(({letter, ...row}) => ({...row, status: statusOfLetter(letter)})),
  };
};
