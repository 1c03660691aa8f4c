import {Refusal} from '../../domain/errors';
import type {Sql} from '../connection';

/** A printing's id. Every card is as likely as another, however often it was printed. */
export const drawRandomCard = async (
  sql: Sql,
  pickBelow: (bound: number) => number,
): Promise<string> => {
  const {count} = (await sql.first<{count: number}>(
    'SELECT count(*) AS count FROM cat.cards WHERE NOT is_extra',
  ))!;
  if (count === 0) {
    throw new Refusal('The card database holds only tokens and other extras.');
  }
  const printing = await sql.first<{id: string}>(
    `SELECT id FROM cat.printings WHERE printing_key =
       (SELECT default_printing FROM cat.cards WHERE NOT is_extra LIMIT 1 OFFSET ?)`,
    [pickBelow(count)],
  );
  return printing!.id;
};
