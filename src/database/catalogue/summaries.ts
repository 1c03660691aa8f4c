import type {CardSummary} from '../../domain/card';
import type {Sql} from '../connection';
import {joinCard, printingIs, summaryColumns} from './fragments';

export const readCardSummary = async (sql: Sql, cardId: string): Promise<CardSummary> =>
  (await sql.first<CardSummary>(
    `SELECT ${summaryColumns('wanted.id')} FROM (SELECT ? AS id) wanted ${joinCard('wanted.id')}`,
    [cardId],
  ))!;

/** The printing to add when the user picked a card, not a printing. */
export const defaultPrintingOf = async (sql: Sql, cardId: string): Promise<string> => {
  const row = await sql.first<{id: string}>(
    `SELECT usual.id FROM (SELECT ? AS id) wanted
     JOIN cat.printings p ON ${printingIs('wanted.id')}
     JOIN cat.cards c ON c.card_key = p.card_key
     JOIN cat.printings usual ON usual.printing_key = c.default_printing`,
    [cardId],
  );
  return row?.id ?? cardId;
};
