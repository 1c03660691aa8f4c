import {randomUUID} from 'node:crypto';
import {lookupKeyOf, pageOf, type Held, type RecordSource} from '../../src/domain/sync/ledger';
import {mergePush} from '../../src/domain/sync/merge';
import type {Kind, PullQuery, PullReply, Rejection} from '../../src/domain/sync/wire';
import {signedOut} from '../accounts/sessions';
import type {Store, Tables} from '../store/tables';

const PULL_PAGE_SIZE = 2000;

/** One of the app's batches, and well under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 2000;

const inChunks = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({length: Math.ceil(items.length / ROWS_PER_STATEMENT)}, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );

const heldIn = ({kind, id, body}: Pick<Tables['records'], 'kind' | 'id' | 'body'>): Held =>
  Object.assign(JSON.parse(body), {kind, id});

/** Every read of an account's records starts here, and so is confined to that account. */
export const recordsOf = (store: Store, userId: string): RecordSource => {
  const owned = store
    .selectFrom('records')
    .select(['kind', 'id', 'body'])
    .where('user_id', '=', userId);
  const having =
    (column: 'id' | 'lookup_key') =>
    async (kind: Kind, values: readonly string[]): Promise<Held[]> => {
      const pages = [];
      for (const chunk of inChunks(values)) {
        pages.push(await owned.where('kind', '=', kind).where(column, 'in', chunk).execute());
      }
      return pages.flat().map(heldIn);
    };
  return {
    withIds: having('id'),
    withKeys: having('lookup_key'),
    entriesTagged: async tagId =>
      (
        await owned
          .where('kind', '=', 'collectionEntry')
          .where('body', 'like', `%"${tagId}"%`)
          .execute()
      ).map(heldIn),
  };
};

export const pushRecords = (
  store: Store,
  userId: string,
  pushed: readonly unknown[],
  recordLimit: number,
): Promise<Rejection[]> =>
  store.transaction().execute(async tx => {
    // This write locks the account until the commit, so positions become visible in their order.
    const user = await tx
      .updateTable('users')
      .set(row => ({position: row.ref('position')}))
      .where('id', '=', userId)
      .returning(['position', 'record_count as recordCount'])
      .executeTakeFirst();
    if (!user) {
      throw signedOut();
    }
    const {rejected, writes, account} = await mergePush(pushed, recordsOf(tx, userId), user, {
      now: Date.now(),
      newId: randomUUID,
      recordLimit,
    });
    const rows = writes.map(({record, position}) => {
      const {kind, id} = record;
      const body = JSON.stringify({...record, kind: undefined, id: undefined});
      return {user_id: userId, kind, id, position, lookup_key: lookupKeyOf(record), body};
    });
    for (const chunk of inChunks(rows)) {
      await tx
        .insertInto('records')
        .values(chunk)
        .onConflict(conflict =>
          conflict.columns(['user_id', 'kind', 'id']).doUpdateSet(row => ({
            position: row.ref('excluded.position'),
            lookup_key: row.ref('excluded.lookup_key'),
            body: row.ref('excluded.body'),
          })),
        )
        .execute();
    }
    await tx
      .updateTable('users')
      .set({position: account.position, record_count: account.recordCount})
      .where('id', '=', userId)
      .execute();
    return rejected;
  });

/** One statement gives the rows and the cursor, so no write can fall between them. */
export const pullRecords = async (
  store: Store,
  userId: string,
  query: PullQuery,
): Promise<PullReply> => {
  const rows = await store
    .selectFrom('records')
    .select(['kind', 'id', 'body', 'position'])
    .where('user_id', '=', userId)
    .where('position', '>', query.since)
    .orderBy('position')
    .limit(PULL_PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows.map(row => ({record: heldIn(row), position: row.position})),
    query,
    PULL_PAGE_SIZE,
  );
};

export const positionOf = async (store: Store, userId: string): Promise<number> =>
  (await store.selectFrom('users').select('position').where('id', '=', userId).executeTakeFirst())
    ?.position ?? 0;
