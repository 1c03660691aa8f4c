import type {Entry, EntryKind} from '../../domain/collection';
import {ENTRY_COPY_LIMIT, type Condition, type TagGroup} from '../../domain/records';
import {Refusal} from '../../domain/errors';
import {copiesIn} from '../../domain/tagGroups';
import {groupDigits} from '../../domain/wording';
import {readCardSummary} from '../catalogue/summaries';
import type {Sql, Transaction} from '../connection';
import {stamped} from '../stamps';

export const kindKey = ({cardId, condition, foil}: EntryKind): string =>
  `${cardId} ${condition} ${foil}`;

/** The live entries of these printings. */
export const readEntriesOf = async (sql: Sql, cardIds: readonly string[]): Promise<Entry[]> =>
  (
    await sql.all<{id: string; cardId: string; condition: Condition; foil: number; groups: string}>(
      `SELECT id, card_id AS cardId, condition, foil, tag_groups AS groups FROM entries
       WHERE card_id IN (SELECT value FROM json_each(?)) AND NOT deleted ORDER BY id`,
      [JSON.stringify(cardIds)],
    )
  ).map(row => ({...row, foil: row.foil === 1, groups: JSON.parse(row.groups) as TagGroup[]}));

/** Writes new and changed entries. Their groups are canonical and not empty. */
export const putEntries = (tx: Transaction, entries: readonly Entry[]): Promise<void> =>
  tx.run(
    `INSERT INTO entries (id, card_id, condition, foil, quantity, tag_groups, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5, ${tx.now}
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET card_id = excluded.card_id, condition = excluded.condition,
       foil = excluded.foil, quantity = excluded.quantity, tag_groups = excluded.tag_groups,
       ${stamped(tx)}`,
    [
      JSON.stringify(
        entries.map(({id, cardId, condition, foil, groups}) => [
          id,
          cardId,
          condition,
          foil,
          copiesIn(groups),
          groups,
        ]),
      ),
    ],
  );

export const dropEntry = (tx: Transaction, id: string): Promise<void> =>
  tx.run(`UPDATE entries SET deleted = 1, ${stamped(tx)} WHERE id = ?`, [id]);

export const refuseUnlessCopies = (groups: readonly TagGroup[]): void => {
  if (groups.length === 0 || groups.some(({copies}) => !Number.isInteger(copies) || copies < 1)) {
    throw new Refusal('A quantity is a whole number, 1 or more.');
  }
};

export const refuseOverLimit = async (sql: Sql, entry: Entry): Promise<void> => {
  const copies = copiesIn(entry.groups);
  if (copies > ENTRY_COPY_LIMIT) {
    const {name} = await readCardSummary(sql, entry.cardId);
    throw new Refusal(
      `That would make ${groupDigits(copies)} copies of ${name} ` +
        `(${entry.condition}${entry.foil ? ', foil' : ''}), and an entry holds at most ` +
        `${ENTRY_COPY_LIMIT}. Nothing was changed.`,
    );
  }
};

/**
 * The entry that more copies of each kind join. Sync can leave several entries of one kind, and
 * then it is the one with the most room.
 */
export const roomiestByKind = (entries: readonly Entry[]): Map<string, Entry> => {
  const roomiest = new Map<string, Entry>();
  for (const entry of entries) {
    const rival = roomiest.get(kindKey(entry));
    if (!rival || copiesIn(entry.groups) < copiesIn(rival.groups)) {
      roomiest.set(kindKey(entry), entry);
    }
  }
  return roomiest;
};
