import {addCopies, type NewCopies} from '../../src/database/collection/add';
import {readCollectionPage} from '../../src/database/collection/list';
import {readTags} from '../../src/database/collection/tags';
import type {Database} from '../../src/database/connection';
import type {CollectionFilter, TagMode} from '../../src/domain/collection';
import {tagCounts, tagNamed} from '../../src/domain/tags';

export const byTags = (mode: TagMode, ...values: string[]): CollectionFilter => ({
  filters: [{field: 'tag', mode, values}],
});

/** Adds copies, near mint, not foil and untagged unless they say otherwise. */
export const own = (db: Database, ...items: (Partial<NewCopies> & {cardId: string})[]) =>
  db.write(tx =>
    addCopies(
      tx,
      items.map(item => ({quantity: 1, condition: 'NM', foil: false, tagNames: [], ...item})),
    ),
  );

export const pageOf = (db: Database, filter: CollectionFilter = {}) =>
  db.read(sql => readCollectionPage(sql, filter, 'name', 10_000));

export const tagOf = async (db: Database, name: string) => tagNamed(await readTags(db), name)!;

/** What a filter shows, an entry a line: "3 NM: Binder 2, Trade 1". */
export const linesOf = async (db: Database, filter: CollectionFilter = {}) => {
  const tags = new Map((await readTags(db)).map(tag => [tag.id, tag]));
  return (await pageOf(db, filter)).entries.map(({groups, condition}) => {
    const counts = tagCounts(groups, tags).map(({tag, copies}) => `${tag.name} ${copies}`);
    const copies = groups.reduce((sum, group) => sum + group.copies, 0);
    return `${copies} ${condition}${counts.length > 0 ? `: ${counts.join(', ')}` : ''}`;
  });
};

export interface PricedPrinting {
  id: string;
  name: string;
  plain: number | null;
  foil: number | null;
}

/** One printing each of the first cards that meet a condition on `p` and `c`, A to Z. */
export const printingsWhere = (db: Database, condition: string, limit: number) =>
  db.all<PricedPrinting>(
    `SELECT p.id, c.name, p.price_cents AS plain, p.foil_price_cents AS foil
     FROM cat.printings p JOIN cat.cards c USING (card_key)
     WHERE ${condition} GROUP BY c.card_key ORDER BY c.card_key LIMIT ${limit}`,
  );

/**
 * A repeatable collection in the shape of a real export: 95% of entries tagged, a few tags on many
 * of them, a fifth with two tags, and a tenth with copies under different tags.
 */
export const inventCollection = async (db: Database, entries: number, tags: number) => {
  let state = 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const anyTag = () => `Box ${Math.floor(random() ** 2 * tags)}`;
  const printings = await db.all<{id: string}>('SELECT id FROM cat.printings ORDER BY id LIMIT ?', [
    entries,
  ]);
  return printings.flatMap(({id}): NewCopies[] => {
    const kind = {
      cardId: id,
      condition: random() < 0.8 ? 'NM' : 'LP',
      foil: random() < 0.15,
    } as const;
    const share = random();
    const tagNames = share < 0.05 ? [] : share < 0.8 ? [anyTag()] : [anyTag(), anyTag()];
    const lot = {...kind, quantity: Math.ceil(random() ** 3 * 4), tagNames};
    return random() < 0.1 ? [lot, {...kind, quantity: 1, tagNames: [anyTag()]}] : [lot];
  });
};
