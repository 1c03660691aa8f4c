import type {UseQueryResult} from '@tanstack/react-query';
import {defaultPrintingOf} from '../database/catalogue/summaries';
import {
  changeDeckLines,
  discardDeck,
  editDeck,
  insertDeck,
  readDeck,
  readDeckOverviews,
  switchBoard,
  type Deck,
  type DeckCopies,
  type DeckFields,
  type DeckOverview,
} from '../database/decks';
import type {CardSummary} from '../domain/card';
import type {Board} from '../domain/records';
import {appDatabase} from '../services/startup';
import {useUserQuery} from './queries';

export const useDecks = (): UseQueryResult<DeckOverview[]> =>
  useUserQuery(['decks'], readDeckOverviews);

export const useDeck = (deckId: string): UseQueryResult<Deck | null> =>
  useUserQuery(['deck', deckId], db => db.read(sql => readDeck(sql, deckId)));

export const deckEdits = {
  create: (fields: DeckFields, lines?: DeckCopies[]): Promise<string> =>
    appDatabase().write(tx => insertDeck(tx, fields, lines)),
  edit: (deckId: string, fields: DeckFields): Promise<void> =>
    appDatabase().write(tx => editDeck(tx, deckId, fields)),
  discard: (deckId: string): Promise<void> => appDatabase().write(tx => discardDeck(tx, deckId)),
  change: (deckId: string, copies: DeckCopies): Promise<void> =>
    appDatabase().write(tx => changeDeckLines(tx, deckId, [copies])),
  switchBoard: (deckId: string, cardId: string, from: Board): Promise<void> =>
    appDatabase().write(tx => switchBoard(tx, deckId, cardId, from)),
  /** One more of a card: of the printing already on that board, else of its usual one. */
  quickAdd: ({id, lines}: Deck, card: CardSummary, board: Board): Promise<void> =>
    appDatabase().write(async tx => {
      const present = lines.find(line => line.oracleId === card.oracleId && line.board === board);
      const cardId = present?.id ?? (await defaultPrintingOf(tx, card.id));
      await changeDeckLines(tx, id, [{cardId, board, quantity: 1}]);
    }),
};
