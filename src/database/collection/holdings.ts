import {FACE_SEPARATOR} from '../../domain/card';
import {JOIN_QUOTE, PRICE_DATE, printingIs, unitCents} from '../catalogue/fragments';
import type {Sql} from '../connection';

/** Differs whenever the catalogue's row numbers or prices may. */
const CATALOGUE_BUILD =
  "(SELECT version || ' ' || updated_at || ' ' || prices_as_of FROM cat.meta)";

const UNIT_CENTS = unitCents('e.foil');

/** The front face's type line without subtypes, which leaves stats few distinct lines to read. */
const FRONT_TYPES = `substr(c.type_line, 1, min(
  instr(c.type_line || ' — ', ' — '),
  instr(c.type_line || '${FACE_SEPARATOR}', '${FACE_SEPARATOR}')) - 1)`;

/**
 * Brings the catalogue's columns of `holdings` up to date; call it before reading them. A card
 * that the catalogue lacks is left with nulls. Each step is safe to interrupt.
 */
export const refreshHoldings = async (sql: Sql): Promise<void> => {
  const {replaced, stale} = (await sql.first<{replaced: number; stale: number}>(
    `SELECT catalogue <> ${CATALOGUE_BUILD} AS replaced,
            EXISTS (SELECT 1 FROM entry_facts WHERE stale = 1) AS stale
     FROM entry_facts_source`,
  ))!;
  if (replaced) {
    await sql.run('UPDATE entry_facts SET stale = 1 WHERE stale = 0');
    await sql.run(`UPDATE entry_facts_source SET catalogue = ${CATALOGUE_BUILD}`);
  }
  if (replaced || stale) {
    await sql.run(
      `UPDATE entry_facts SET stale = 0,
         (unit_cents, price_date, card_key, printing_key, oracle_id, set_code, set_position,
          rarity, mana_value, colors, front_types, legality) = (
           SELECT ${UNIT_CENTS}, iif(${UNIT_CENTS} IS NULL, NULL, ${PRICE_DATE}),
                  c.card_key, p.printing_key, c.oracle_id, p.set_code, p.set_position, p.rarity,
                  c.mana_value, c.colors, ${FRONT_TYPES}, c.legality
           FROM entries e CROSS JOIN cat.printings p ON ${printingIs('e.card_id')}
           CROSS JOIN cat.cards c ON c.card_key = p.card_key ${JOIN_QUOTE}
           WHERE e.rowid = entry_row)
       WHERE stale = 1`,
    );
  }
};
