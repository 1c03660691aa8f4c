import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {connect, type Database, type SqlDriver} from '../../src/database/connection';
import {migrate} from '../../src/database/migrations';
import {writeEdition} from './editions';

/** A device with nothing stored yet. */
export interface DriverRig {
  /** Each call opens the same user file. */
  open(): Promise<SqlDriver>;
  /** Puts a local file where the driver can attach it, and gives that location. */
  place(file: string): Promise<string>;
}

interface Scene extends DriverRig {
  db: Database;
  /** A path in a scratch folder. */
  scratch(name: string): string;
  expect;
}

const versionOf = async (db: Database) =>
  (await db.first<{version: string}>('SELECT version FROM cat.meta'))?.version;

const CASES: Record<string, (scene: Scene) => Promise<void>> = {
  'gives back text, numbers and null as they went in': async ({db, expect}) => {
    const values = ["Lim-Dûl’s 'Vault' 🃏", '', '007', 0, -3, 0.5, 2 ** 31, 2 ** 53 - 1, null];
    await db.run('CREATE TABLE kept (value)');
    for (const value of values) {
      await db.run('INSERT INTO kept VALUES (?)', [value]);
    }
    expect(await db.all('SELECT value FROM kept')).toEqual(values.map(value => ({value})));
  },

  'binds a whole number as an integer, and stores a timestamp as one': async ({db, expect}) => {
    await db.run('CREATE TABLE stamps (at INTEGER)');
    await db.run('INSERT INTO stamps VALUES (?)', [1_799_000_000_000]);
    expect(await db.first('SELECT ? / 2 AS half, typeof(at) AS kind FROM stamps', [7])).toEqual({
      half: 3,
      kind: 'integer',
    });
  },

  'gives a BLOB as bytes': async ({db, expect}) => {
    const {bytes} = await db.first("SELECT x'00ff10' AS bytes");
    expect([...new Uint8Array(bytes)]).toEqual([0, 255, 16]);
  },

  'gives rows for WITH, PRAGMA and RETURNING, and none for a change': async ({db, expect}) => {
    expect(await db.all('CREATE TABLE t (n)')).toEqual([]);
    expect(await db.all('INSERT INTO t VALUES (4) RETURNING n')).toEqual([{n: 4}]);
    expect(await db.all('WITH u AS (SELECT n FROM t) SELECT * FROM u')).toEqual([{n: 4}]);
    expect(await db.first('SELECT n FROM t WHERE n = 5')).toBeNull();
    for (const version of [7, 8, 7]) {
      await db.run(`PRAGMA user_version = ${version}`);
      expect(await db.all('PRAGMA user_version')).toEqual([{user_version: version}]);
    }
  },

  'has full-text search and JSON': async ({db, expect}) => {
    await db.run('CREATE VIRTUAL TABLE words USING fts5(text)');
    await db.run("INSERT INTO words SELECT value ->> 'name' FROM json_each(?)", [
      JSON.stringify([{name: 'Lightning Bolt'}, {name: 'Opt'}]),
    ]);
    expect(await db.all('SELECT text FROM words WHERE words MATCH ?', ['light*'])).toEqual([
      {text: 'Lightning Bolt'},
    ]);
  },

  'names a fault, and runs the same statement afterwards': async ({db, expect}) => {
    await expect(db.all('SELECT * FROM nowhere')).rejects.toThrow(/no such table/);
    await db.run('CREATE TABLE t (n UNIQUE)');
    const insert = (n: number) => db.run('INSERT INTO t VALUES (?)', [n]);
    await insert(1);
    await expect(insert(1)).rejects.toThrow(/UNIQUE/);
    await insert(2);
    expect(await db.all('SELECT n FROM t')).toEqual([{n: 1}, {n: 2}]);
  },

  'runs more different statements than it keeps': async ({db, expect}) => {
    const numbers = Array.from({length: 210}, (_, n) => n).concat(0, 209);
    const rows = await Promise.all(numbers.map(n => db.first(`SELECT ${n} AS n`)));
    expect(rows).toEqual(numbers.map(n => ({n})));
  },

  'undoes a failed write, which no reader sees half done': async ({db, expect}) => {
    const changes = [];
    db.subscribe(change => changes.push(change));
    await db.run('CREATE TABLE t (n)');
    const failing = db.write(async tx => {
      await tx.run('INSERT INTO t VALUES (1)');
      throw new Error('changed my mind');
    });
    const reading = db.all('SELECT n FROM t');
    await expect(failing).rejects.toThrow('changed my mind');
    expect(await reading).toEqual([]);
    await db.write(tx => tx.run('INSERT INTO t VALUES (2)'));
    expect(changes).toEqual(['user']);
  },

  'keeps committed data across a restart, and drops an open transaction': async scene => {
    const {db, open, expect} = scene;
    await migrate(db);
    await db.run('CREATE TABLE t (n)');
    await db.write(tx => tx.run('INSERT INTO t VALUES (1)'));
    await db.run('BEGIN');
    await db.run('INSERT INTO t VALUES (2)');
    await db.close();
    await expect(db.all('SELECT 1')).rejects.toThrow();

    const reopened = connect(await open());
    await migrate(reopened);
    expect(await reopened.all('SELECT n FROM t')).toEqual([{n: 1}]);
    expect(await reopened.first('PRAGMA main.journal_mode')).toEqual({journal_mode: 'wal'});
    await reopened.close();
  },

  'swaps catalogues between reads, never inside one': async ({db, place, scratch, expect}) => {
    const first = await place(writeEdition(scratch('first'), {version: 'first'}));
    const second = await place(writeEdition(scratch('second'), {version: 'second'}));
    await db.attachCatalogue(first);
    const reading = db.read(async sql => [await versionOf(sql), await versionOf(sql)]);
    await db.attachCatalogue(second);
    expect(await reading).toEqual(['first', 'first']);
    expect(await versionOf(db)).toBe('second');
  },

  'keeps its catalogue when the next is missing or no catalogue': async scene => {
    const {db, place, scratch, expect} = scene;
    const good = writeEdition(scratch('good'), {version: 'good'});
    const location = await place(good);
    await db.attachCatalogue(location);
    const whole = fs.readFileSync(good);
    const wrongFiles = {empty: '', page: '<html>Sign in</html>', half: whole.subarray(0, 8192)};

    await expect(db.attachCatalogue(`${location}-missing`)).rejects.toThrow();
    for (const [name, content] of Object.entries(wrongFiles)) {
      fs.writeFileSync(scratch(name), content);
      await expect(db.attachCatalogue(await place(scratch(name)))).rejects.toThrow();
      expect(await versionOf(db)).toBe('good');
    }
  },
};

/** What every SQLite driver must do, for Jest and for Playwright. */
export const DRIVER_CONTRACT = Object.entries(CASES).map(([title, check]) => ({
  title,
  run: async (rig: DriverRig, expect) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'driver-'));
    const db = connect(await rig.open());
    try {
      await check({...rig, db, expect, scratch: name => path.join(folder, name)});
    } finally {
      await db.close();
      fs.rmSync(folder, {recursive: true});
    }
  },
}));
