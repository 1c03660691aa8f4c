import type {Database} from '../database/connection';
import {staleQuoteIds, storeQuotes, type StoredQuote} from '../database/quotes';
import {PRICE_BATCH_LIMIT, quotesSchema} from '../domain/cardApi';
import {centsOf} from '../domain/money';
import {http} from './http';

/** Markets publish once a day, at an hour that we do not know. */
export const QUOTE_FRESH_MS = 6 * 60 * 60 * 1000;

const askFor = async (ids: readonly string[]): Promise<StoredQuote[]> => {
  const {data} = await http.get<unknown>(`/prices?ids=${ids.map(encodeURIComponent).join(',')}`);
  return quotesSchema.parse(data).map(({id, priceUsd, priceUsdFoil, asOf}) => ({
    id,
    priceCents: centsOf(priceUsd),
    foilPriceCents: centsOf(priceUsdFoil),
    asOf,
  }));
};

/**
 * Brings the printings' prices up to date, and keeps them for offline. If the API fails it throws,
 * and the batches that did arrive are kept.
 */
export const refreshQuotes = async (
  db: Database,
  cardIds: readonly string[],
  onChanged?: () => void,
): Promise<void> => {
  const stale = await staleQuoteIds(db, cardIds, Date.now(), QUOTE_FRESH_MS);
  let changed = false;
  try {
    for (let start = 0; start < stale.length; start += PRICE_BATCH_LIMIT) {
      const batch = stale.slice(start, start + PRICE_BATCH_LIMIT);
      const quotes = await askFor(batch);
      changed = (await db.transaction(tx => storeQuotes(tx, batch, quotes))) || changed;
    }
  } finally {
    // Every open list reads again after a write, so they hear once, and only of a real change.
    if (changed) {
      db.announceWrite();
      onChanged?.();
    }
  }
};
