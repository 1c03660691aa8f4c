import {Refusal} from '../../domain/errors';
import {NO_EXTRAS} from '../../domain/search/match';
import type {Sql} from '../connection';
import {evaluate} from '../search/lookups';
import {openIndex} from '../search/openIndex';

/** A printing's id. Every card is as likely as another, however often it was printed. */
export const drawRandomCard = async (
  sql: Sql,
  pickBelow: (bound: number) => number,
): Promise<string> => {
  const {lastCard} = await openIndex(sql);
  const [cards] = await evaluate(sql, lastCard, [NO_EXTRAS]);
  const count = cards.count();
  if (count === 0) {
    throw new Refusal('The card database holds only tokens and other extras.');
  }
  const printing = await sql.first<{id: string}>(
    `SELECT id FROM cat.printings WHERE printing_key =
       (SELECT default_printing FROM cat.cards WHERE card_key = ?)`,
    cards.keys(pickBelow(count), 1),
  );
  return printing!.id;
};
