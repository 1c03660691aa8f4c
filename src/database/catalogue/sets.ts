import type {CardSummary} from '../../domain/card';
import type {CardSet} from '../../domain/sets';
import type {Sql} from '../connection';
import {JOIN_QUOTE, SHOWN_CENTS, summaryColumns} from './fragments';

export interface SetPrinting extends CardSummary {
  priceCents: number | null;
}

export const SET_PAGE_SIZE = 100;

/** Newest first. */
export const readSets = (sql: Sql): Promise<CardSet[]> =>
  sql.all(
    `SELECT code, name, set_type AS setType, released_at AS releasedAt,
            printing_count AS printingCount, icon
     FROM cat.sets ORDER BY released_at DESC, name`,
  );

/** One page of a set's printings, in natural order of their collector numbers. */
export const readSetPage = (sql: Sql, code: string, page: number): Promise<SetPrinting[]> =>
  sql.all(
    `SELECT ${summaryColumns()}, ${SHOWN_CENTS} AS priceCents
     FROM (SELECT printing_key, set_position FROM cat.printings WHERE set_code = ?
           ORDER BY set_position LIMIT ${SET_PAGE_SIZE} OFFSET ?) page
     JOIN cat.printings p USING (printing_key)
     JOIN cat.cards c ON c.card_key = p.card_key
     JOIN cat.sets s ON s.code = p.set_code ${JOIN_QUOTE}
     ORDER BY page.set_position`,
    [code, page * SET_PAGE_SIZE],
  );
