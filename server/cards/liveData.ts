import Sqlite from 'better-sqlite3';
import type {Quote, Ruling} from '../../src/domain/cardApi';

export interface LiveData {
  /** False when it was built with no rulings file. */
  hasRulings: boolean;
  /** Undefined for an unknown printing. */
  rulingsOf(cardId: string): Ruling[] | undefined;
  quotesOf(cardIds: string[]): Quote[];
  /** Where the card file said that the picture is published. */
  imageSourceOf(cardId: string, side: string): string | undefined;
  close(): void;
}

export const openLiveData = (file: string): LiveData => {
  const sqlite = new Sqlite(file, {readonly: true, fileMustExist: true});
  const printing = sqlite.prepare<[string], {oracleId: string; front?: string; back?: string}>(
    'SELECT oracle_id AS oracleId, front_image AS front, back_image AS back FROM printings WHERE id = ?',
  );
  const rulings = sqlite.prepare<[string], Ruling>(
    `SELECT published_at AS publishedAt, comment FROM rulings WHERE oracle_id = ?
     ORDER BY published_at, rowid`,
  );
  const quotes = sqlite.prepare<[string], Quote>(
    `SELECT p.id, price_cents / 100.0 AS priceUsd, foil_price_cents / 100.0 AS priceUsdFoil,
            (SELECT prices_as_of FROM meta) AS asOf
     FROM json_each(?) wanted CROSS JOIN printings p ON p.id = wanted.value`,
  );
  return {
    hasRulings: sqlite.prepare('SELECT 1 FROM rulings LIMIT 1').get() !== undefined,
    rulingsOf: cardId => {
      const found = printing.get(cardId);
      return found && rulings.all(found.oracleId);
    },
    quotesOf: cardIds => quotes.all(JSON.stringify([...new Set(cardIds)])),
    imageSourceOf: (cardId, side) =>
      printing.get(cardId)?.[side === 'back' ? 'back' : 'front'] ?? undefined,
    close: () => sqlite.close(),
  };
};
