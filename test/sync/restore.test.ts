import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {addCopies} from '../../src/database/collection/add';
import {deleteShown} from '../../src/database/collection/bulk';
import {changeTag} from '../../src/database/collection/manageTags';
import {readTags} from '../../src/database/collection/tags';
import {readLocalTally, readSyncState} from '../../src/database/sync/state';
import {discardWishlist, insertWishlist, renameWishlist} from '../../src/database/wishlists';
import {hasPostgres, postgresProgram, startPostgres} from '../support/postgres';
import {copyDataDir, startServer} from '../support/server';
import {clientFor, record, signIn, type User} from './apiClient';
import {deviceOn, everyRow} from './device';
import {createStandIn} from './standIn';

type Device = Awaited<ReturnType<typeof deviceOn>>;

const add = ({db}: Device, cardId: string, quantity: number) =>
  db.write(tx => addCopies(tx, [{cardId, quantity, condition: 'NM', foil: false, tagNames: []}]));

const syncInTurn = async (...devices: Device[]) => {
  for (const device of devices) {
    await device.sync();
  }
};

/** Takes a backup as docs/deploying.md says. Gives a way to restore it, and then the database's URL. */
const backUp = async (dataDir: string, url: string): Promise<() => string> => {
  const copy = path.join(dataDir, 'backup');
  if (url) {
    execFileSync(postgresProgram('pg_dump'), ['--format=custom', `--file=${copy}`, url]);
    return () => {
      const empty = url.replace(/\w+$/, 'restored');
      execFileSync(postgresProgram('createdb'), [`--maintenance-db=${url}`, 'restored']);
      execFileSync(postgresProgram('pg_restore'), ['--no-owner', `--dbname=${empty}`, copy]);
      return empty;
    };
  }
  const file = path.join(dataDir, 'accounts.sqlite');
  const sqlite = new Sqlite(file);
  await sqlite.backup(copy);
  sqlite.close();
  return () => {
    ['-wal', '-shm'].forEach(suffix => fs.rmSync(file + suffix, {force: true}));
    fs.copyFileSync(copy, file);
    return '';
  };
};

for (const database of ['SQLite', 'PostgreSQL']) {
  const onPostgres = database === 'PostgreSQL';
  (onPostgres && !hasPostgres ? it.skip : it)(
    `gets back from its devices what a backup lacks, counted once, on ${database}`,
    async () => {
      const postgres = onPostgres ? await startPostgres() : null;
      const env = {DATA_DIR: copyDataDir('sample'), DATABASE_URL: postgres?.url ?? ''};
      let server = await startServer({command: 'api', env});
      try {
        const client = clientFor(server.url);
        const user = await signIn(client);
        const phone = await deviceOn(client, await signIn(client, user.email));
        const tablet = await deviceOn(client, await signIn(client, user.email));
        const unaware = await deviceOn(client, await signIn(client, user.email));
        const renamed = await phone.db.write(tx => insertWishlist(tx, 'Before'));
        const deleted = await phone.db.write(tx => insertWishlist(tx, 'Deleted'));
        await add(phone, 'joined-before', 2);
        await add(tablet, 'joined-before', 3);
        await syncInTurn(tablet, phone);
        await add(phone, 'joined-after', 10);
        await syncInTurn(phone, unaware);
        const restore = await backUp(env.DATA_DIR, env.DATABASE_URL);

        await add(tablet, 'joined-after', 20);
        await phone.db.write(tx => renameWishlist(tx, renamed, 'After'));
        await phone.db.write(tx => discardWishlist(tx, deleted));
        await tablet.db.write(tx => insertWishlist(tx, 'New'));
        await syncInTurn(phone, tablet, phone);
        await add(phone, 'joined-after', 100);
        await add(unaware, 'joined-after', 1);

        await server.stop();
        server = await startServer({command: 'api', env: {...env, DATABASE_URL: restore()}});
        client.defaults.baseURL = server.url;
        await syncInTurn(unaware, phone, tablet, phone);

        const names = (await user.live('wishlist')).map(({data}) => data.name);
        expect(names.sort()).toEqual(['After', 'New']);
        const entries = await user.live('collectionEntry');
        expect(entries.map(({data}) => `${data.cardId} ${data.quantity}`).sort()).toEqual([
          'joined-after 131',
          'joined-before 5',
        ]);
        expect(await readLocalTally(phone.db)).toMatchObject({copies: 136, wishlists: 2});
        expect(await everyRow(tablet.db)).toEqual(await everyRow(phone.db));
        expect(await readSyncState(phone.db)).toMatchObject({pendingCount: 0});
      } finally {
        await server.stop();
        await postgres?.stop();
        fs.rmSync(env.DATA_DIR, {recursive: true});
      }
    },
    180_000,
  );
}

describe('after a backup of 10 copies', () => {
  let user: User;
  let phone: Device;
  let tablet: Device;
  let restore: () => void;
  beforeEach(async () => {
    const api = createStandIn();
    user = await signIn(api.client);
    phone = await deviceOn(api.client, await signIn(api.client, user.email));
    tablet = await deviceOn(api.client, await signIn(api.client, user.email));
    await add(phone, 'bolt', 10);
    await phone.sync();
    restore = api.backUp();
  });
  const quantities = async () =>
    (await user.live('collectionEntry')).map(({data}) => data.quantity);
  const pushOnly = async (device: Device) => {
    jest.spyOn(device.transport, 'pull').mockRejectedValueOnce(new Error('Cut'));
    await expect(device.sync()).rejects.toThrow('Cut');
  };

  it('gets back a push that no pull followed', async () => {
    await add(phone, 'bolt', 1);
    await pushOnly(phone);
    restore();
    await phone.sync();
    expect(await quantities()).toEqual([11]);
  });

  describe.each([
    ['phone', () => syncInTurn(phone, tablet)],
    ['tablet', () => syncInTurn(tablet, phone)],
  ])('and a lost join of 20 more, when the %s syncs first', (_, syncBoth) => {
    it('counts an edit from a device that never heard of the join', async () => {
      await add(tablet, 'bolt', 20);
      await tablet.sync();
      await add(phone, 'bolt', 1);
      restore();
      await syncBoth();
      expect(await quantities()).toEqual([31]);
    });

    it('counts the copies once when the server joins them a second time', async () => {
      await add(tablet, 'bolt', 20);
      await pushOnly(tablet);
      await phone.sync();
      restore();
      await syncBoth();
      expect(await quantities()).toEqual([30]);
    });

    it('keeps the sum deleted, even if a part comes a batch later', async () => {
      await add(tablet, 'bolt', 20);
      await pushOnly(tablet);
      const others = Array.from({length: 2000}, (_item, index) =>
        record('collectionEntry', {cardId: `c${index}`, quantity: 1, condition: 'NM', foil: false}),
      );
      const {records} = await user.pull();
      // A repeat of the tablet's push puts its part behind the others in the phone's table.
      const part = records.find(({data}) => data.quantity === 20)!;
      await user.push(...others);
      await user.push({...part, updatedAt: '2020-01-01T00:00:00Z', deleted: false});
      await phone.sync();
      await phone.db.write(tx => deleteShown(tx, {}, {allBut: true, ids: []}));
      restore();
      await syncBoth();
      expect(await quantities()).toEqual([]);
    });
  });

  it('does not bring back a joined tag under the name that both had', async () => {
    const trade = {name: 'Trade', color: 'red'};
    await user.push(record('tag', trade), record('tag', trade));
    await phone.sync();
    await phone.db.write(async tx =>
      changeTag(tx, (await readTags(tx))[0]!, {name: 'Sell', color: 'red'}),
    );
    await phone.sync();
    restore();
    await phone.sync();
    expect(await user.live('tag')).toMatchObject([{data: {name: 'Sell'}}]);
  });
});
