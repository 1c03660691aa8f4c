import type {ImportLine} from '../../domain/lists/review';
import {addCopies} from '../collection/add';
import type {Database} from '../connection';
import {insertDeck} from '../decks';

// Each takes the review's matched lines, and writes all of them or none.

export const saveAsDeck = (
  db: Database,
  deck: {name: string; format: string},
  matched: readonly ImportLine[],
): Promise<string> => {
  const lines = matched.map(({row: {quantity, board}, match}) => ({
    cardId: match.card!.id,
    quantity,
    board,
  }));
  return db.write(tx => insertDeck(tx, deck, lines));
};

export const saveToCollection = (db: Database, matched: readonly ImportLine[]): Promise<void> => {
  const items = matched.map(({row: {quantity, condition, foil, tags}, match}) => ({
    cardId: match.card!.id,
    quantity,
    condition,
    foil,
    tagNames: tags,
  }));
  return db.write(tx => addCopies(tx, items));
};
