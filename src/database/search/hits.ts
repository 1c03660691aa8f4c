import type {CardSummary} from '../../domain/card';
import {JOIN_QUOTE, SHOWN_CENTS, summaryColumns} from '../catalogue/fragments';
import type {Sql} from '../connection';

/** A card that a search found, as the printing that its row shows. */
export interface SearchHit extends CardSummary {
  /** The normal price, else the foil one. */
  priceCents: number | null;
  /** Of all faces, one ability a line. */
  rulesText: string;
}

// As one JSON text: a browser's SQLite hands over separate values four times as slowly.
// CROSS JOIN keeps the rows in the order of the list.
const READ_HITS = `
  SELECT json_group_array(json_array(
           id, oracleId, name, manaCost, typeLine, setCode, setName, setIcon,
           collectorNumber, rarity, priceCents, rulesText)) AS hits
  FROM (SELECT ${summaryColumns()}, ${SHOWN_CENTS} AS priceCents,
               coalesce(c.oracle_text,
                        (SELECT group_concat(value ->> 'oracleText', char(10)) FROM json_each(c.faces)),
                        '') AS rulesText
        FROM json_each(?) shown
        CROSS JOIN cat.printings p ON p.printing_key = shown.value
        CROSS JOIN cat.cards c ON c.card_key = p.card_key
        LEFT JOIN cat.sets s ON s.code = p.set_code ${JOIN_QUOTE})`;

const hitOf = (values: unknown[]): SearchHit =>
  ({
    id: values[0],
    oracleId: values[1],
    name: values[2],
    manaCost: values[3],
    typeLine: values[4],
    setCode: values[5],
    setName: values[6],
    setIcon: values[7],
    collectorNumber: values[8],
    rarity: values[9],
    priceCents: values[10],
    rulesText: values[11],
  }) satisfies Record<keyof SearchHit, unknown> as SearchHit;

/** The rows of these printing keys, in their order. */
export const readHits = async (sql: Sql, printings: readonly number[]): Promise<SearchHit[]> => {
  const row = await sql.first<{hits: string}>(READ_HITS, [JSON.stringify(printings)]);
  return (JSON.parse(row!.hits) as unknown[][]).map(hitOf);
};
