import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {addCopies} from '../../src/database/collection/add';
import {readLocalTally, readSyncState} from '../../src/database/sync/state';
import {discardWishlist, insertWishlist, renameWishlist} from '../../src/database/wishlists';
import {hasPostgres, postgresProgram, startPostgres} from '../support/postgres';
import {copyDataDir, startServer} from '../support/server';
import {clientFor, signIn} from './apiClient';
import {deviceOn, everyRow} from './device';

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
        const renamed = await phone.db.write(tx => insertWishlist(tx, 'Before'));
        const deleted = await phone.db.write(tx => insertWishlist(tx, 'Deleted'));
        await add(phone, 'joined-before', 2);
        await add(tablet, 'joined-before', 3);
        await syncInTurn(tablet, phone);
        await add(phone, 'joined-after', 10);
        await phone.sync();
        const restore = await backUp(env.DATA_DIR, env.DATABASE_URL);

        await add(tablet, 'joined-after', 20);
        await phone.db.write(tx => renameWishlist(tx, renamed, 'After'));
        await phone.db.write(tx => discardWishlist(tx, deleted));
        await tablet.db.write(tx => insertWishlist(tx, 'New'));
        await syncInTurn(phone, tablet, phone);
        await add(phone, 'joined-after', 100);

        await server.stop();
        server = await startServer({command: 'api', env: {...env, DATABASE_URL: restore()}});
        client.defaults.baseURL = server.url;
        await syncInTurn(phone, tablet, phone);

        const names = (await user.live('wishlist')).map(({data}) => data.name);
        expect(names.sort()).toEqual(['After', 'New']);
        const entries = await user.live('collectionEntry');
        expect(entries.map(({data}) => `${data.cardId} ${data.quantity}`).sort()).toEqual([
          'joined-after 130',
          'joined-before 5',
        ]);
        expect(await readLocalTally(phone.db)).toMatchObject({copies: 135, wishlists: 2});
        expect(await everyRow(tablet.db)).toEqual(await everyRow(phone.db));
        expect(await readSyncState(phone.db)).toMatchObject({pendingCount: 0, rechecking: 0});
      } finally {
        await server.stop();
        await postgres?.stop();
        fs.rmSync(env.DATA_DIR, {recursive: true});
      }
    },
    180_000,
  );
}
