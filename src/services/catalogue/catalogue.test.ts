import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import Sqlite from 'better-sqlite3';
import {packAssets} from '../../../scripts/phoneAssets';
import {versionOf} from '../../../server/catalogue/facts';
import {
  device,
  discardDevice,
  endProcess,
  newDevice,
  onDevice,
} from '../../../test/phone/doubles/device';
import {excludedFromBackup, fileSystemFor} from '../../../test/phone/doubles/fileSystem';
import * as opSqlite from '../../../test/phone/doubles/opSqlite';
import {writeEdition} from '../../../test/support/editions';
import {CATALOGUE_SCHEMA} from '../../database/catalogue/schema';

const JANUARY = {version: 'january', updated_at: '2026-01-01T00:00:00.000Z', sample: 0};
const MARCH = {version: 'march', updated_at: '2026-03-01T00:00:00.000Z', sample: 0};
const MAY = {version: 'may', updated_at: '2026-05-01T00:00:00.000Z', sample: 0};

let server: http.Server;
let served: {description: unknown; send(response: http.ServerResponse): void};
let requests: string[];
let settings: Map<string, string>;

beforeAll(async () => {
  server = http.createServer((request, response) => {
    requests.push(request.url);
    response.setHeader('connection', 'close');
    if (request.url === '/catalogue/version') {
      response.end(JSON.stringify(served.description));
    } else {
      served.send(response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => server.close());

beforeEach(() => {
  newDevice();
  requests = [];
  settings = new Map();
});
afterEach(discardDevice);

/** Offers an edition. `spoil` changes its bytes before the server takes their hash. */
const publish = (meta, spoil = (_bytes: Buffer) => {}) => {
  const file = writeEdition(onDevice('served.sqlite'), meta);
  const bytes = fs.readFileSync(file);
  spoil(bytes);
  fs.writeFileSync(file, bytes);
  served = {description: versionOf(file), send: response => response.end(bytes)};
  return bytes;
};

const installApp = meta =>
  packAssets(writeEdition(onDevice('built.sqlite'), meta), onDevice('package'));

/** Breaks the pages of one table, which opening the file does not read. */
const breakPages = (bytes: Buffer) => {
  const sqlite = new Sqlite(bytes);
  const page = sqlite.prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'printings'");
  const size = sqlite.pragma('page_size', {simple: true});
  const start = (page.pluck().get() - 1) * size;
  sqlite.close();
  bytes.fill(0x55, start, start + size);
};

describe.each(['android', 'ios'])('on %s', os => {
  const folder = () => onDevice(os === 'ios' ? 'library' : 'files', 'catalogues');
  const storedFiles = () => fs.readdirSync(folder());

  /** A new process of the app, on the phone's own adapters. */
  const load = () => {
    endProcess();
    jest.resetModules();
    jest.doMock('react-native', () => ({Platform: {OS: os}}));
    jest.doMock('react-native-fs', () => fileSystemFor(os));
    jest.doMock('@op-engineering/op-sqlite', () => opSqlite);
    jest.doMock('../../../app.json', () => ({
      apiAddress: `http://127.0.0.1:${server.address().port}/`,
    }));
    jest.doMock('../../platform/keyValue', () => {
      const store = {
        getItem: key => settings.get(key) ?? null,
        setItem: settings.set.bind(settings),
      };
      return {settingsStore: store, secretStore: store};
    });
    const {openAppDatabase, appDatabase} = require('../startup');
    const {updateCatalogue} = require('./updates');
    const first = (statement: string) => appDatabase().first(statement);
    return {
      start: () => openAppDatabase(() => {}),
      update: (onProgress = () => {}) => updateCatalogue(appDatabase(), onProgress),
      store: require('../../stores/catalogueUpdate'),
      version: async () => (await first('SELECT version FROM cat.meta')).version,
      expectWorking: async () => {
        expect(await first('PRAGMA integrity_check')).toEqual({integrity_check: 'ok'});
        expect(await first('SELECT name FROM decks')).toEqual({name: 'Burn'});
      },
    };
  };

  const launch = async () => {
    const app = load();
    await app.start();
    return app;
  };

  /** An app that has been in use, with March's cards unless told otherwise. */
  const usedApp = async (meta = MARCH) => {
    installApp(meta);
    const app = load();
    const db = await app.start();
    await db.run(
      "INSERT INTO decks (id, name, format, updated_at) VALUES ('1', 'Burn', 'modern', 1)",
    );
    return app;
  };

  /** Runs `work` until the given step, where it stops for ever. Gives false if it finished first. */
  const killedAt = (step: number, work: () => Promise<unknown>) =>
    new Promise((resolve, reject) => {
      let steps = 0;
      device.beforeStep = async () => {
        if (steps++ >= step) {
          resolve(true);
          await new Promise(() => {});
        }
      };
      work().then(() => resolve(false), reject);
    });

  const replaceDevice = () => {
    discardDevice();
    newDevice();
  };

  describe('start-up', () => {
    it('unpacks the bundled cards once, with no network, outside backups', async () => {
      await usedApp();
      const app = load();
      const steps = [];
      device.beforeStep = async step => steps.push(step);
      await app.start();
      expect(await app.version()).toBe('march');
      expect(steps).toEqual(['ATTACH ? AS cat']);
      expect(requests).toEqual([]);
      expect(excludedFromBackup).toContain(folder());
    });

    it('starts after a first run that was killed at any step', async () => {
      let step = 0;
      for (let killed = true; killed; step++) {
        replaceDevice();
        installApp(MARCH);
        killed = await killedAt(step, load().start);
        expect(await (await launch()).version()).toBe('march');
        expect(storedFiles()).toHaveLength(1);
      }
      expect(step).toBeGreaterThan(4);
    });

    it('names a full disk, and a retry works once there is room', async () => {
      installApp(MARCH);
      const app = load();
      device.freeBytes = 1000;
      await expect(app.start()).rejects.toThrow(/Free some storage.*No space left/);
      expect(device.connections.size).toBe(0);
      device.freeBytes = Infinity;
      await app.start();
      expect(await app.version()).toBe('march');
    });

    it('takes newer cards from an app upgrade, when there is room', async () => {
      await usedApp();
      installApp(MAY);
      const cramped = load();
      device.freeBytes = 1000;
      await cramped.start();
      expect(await cramped.version()).toBe('march');

      const app = await launch();
      expect(await app.version()).toBe('may');
      expect(storedFiles()).toHaveLength(1);
      await app.expectWorking();
    });

    it('keeps a download that is newer than the cards of an app upgrade', async () => {
      publish(MAY);
      await (await usedApp(JANUARY)).update();
      installApp(MARCH);
      expect(await (await launch()).version()).toBe('may');
    });

    it.each([
      ['cut short', (file: string) => fs.truncateSync(file, 10_000)],
      ['of an older schema', file => fs.renameSync(file, file.replace(/schema\d+/, 'schema0'))],
    ])('replaces a stored catalogue that is %s', async (_, spoil) => {
      await usedApp();
      endProcess();
      const [name] = storedFiles();
      spoil(`${folder()}/${name}`);
      await (await launch()).expectWorking();
      expect(storedFiles()).toEqual([name]);
    });
  });

  describe('an update', () => {
    it('swaps in newer cards, reports progress and lasts', async () => {
      const app = await usedApp();
      publish(MAY);
      const progress = [];
      expect(await app.update(fraction => progress.push(fraction))).toBe('updated');
      expect(progress).toEqual([0.5, 1]);
      expect(await app.version()).toBe('may');
      expect(storedFiles()).toHaveLength(1);
      await app.expectWorking();
      expect(await (await launch()).version()).toBe('may');
    });

    it('takes real cards over sample ones, however old', async () => {
      const app = await usedApp({...MAY, sample: 1});
      publish(JANUARY);
      expect(await app.update()).toBe('updated');
      expect(await (await launch()).version()).toBe('january');
    });

    it.each([
      ['the same cards, built later', {...MAY, version: 'march'}, 'upToDate'],
      ['older cards', JANUARY, 'upToDate'],
      ['sample cards over real ones', {...MAY, sample: 1}, 'upToDate'],
      ['an older schema', {...MAY, schema: CATALOGUE_SCHEMA - 1}, 'upToDate'],
      ['a newer schema', {...MAY, schema: CATALOGUE_SCHEMA + 1}, 'needsNewerApp'],
    ])('does not download %s', async (_, meta, outcome) => {
      const app = await usedApp();
      publish(meta);
      expect(await app.update()).toBe(outcome);
      expect(requests).toEqual(['/catalogue/version']);
      expect(await app.version()).toBe('march');
    });

    const misdescribed = meta => () => {
      publish(meta);
      Object.assign(served.description, {...MAY, updatedAt: MAY.updated_at, sample: false});
      served.description.schema = CATALOGUE_SCHEMA;
    };

    it.each([
      [
        'is cut off',
        /did not finish/,
        bytes => {
          served.send = response => {
            response.setHeader('content-length', bytes.length);
            response.write(bytes.subarray(0, 5000), () => response.destroy());
          };
        },
      ],
      ['ends early', /damaged/, bytes => (served.send = out => out.end(bytes.subarray(0, 5000)))],
      ['is refused', /answered 503/, () => (served.send = out => out.writeHead(503).end())],
      ['is changed on the way', /damaged/, bytes => (bytes[bytes.length - 1] ^= 1)],
      ['is corrupt on the server', /damaged/, () => publish(MAY, breakPages)],
      ['hides a newer schema', /announced/, misdescribed({...MAY, schema: CATALOGUE_SCHEMA + 1})],
      ['hides sample cards', /announced/, misdescribed({...MAY, sample: 1})],
      ['hides older cards', /announced/, misdescribed(JANUARY)],
      ['does not fit on the disk', /free storage.*No space/, () => (device.freeBytes = 5000)],
      ["is a Wi-Fi network's sign-in page", /sign in/, () => (served.description = '<html>')],
    ])('leaves everything as it was when it %s', async (_, message, spoil) => {
      const app = await usedApp();
      const before = storedFiles();
      spoil(publish(MAY));
      await expect(app.update()).rejects.toThrow(message);
      expect(await app.version()).toBe('march');
      expect(storedFiles()).toEqual(before);
      await app.expectWorking();
      expect(await (await launch()).version()).toBe('march');
    });

    it('leaves working cards and the decks when killed at any step', async () => {
      const versions = [];
      for (let step = 0, killed = true; killed; step++) {
        replaceDevice();
        const app = await usedApp();
        publish(MAY);
        killed = await killedAt(step, app.update);
        const restarted = await launch();
        await restarted.expectWorking();
        expect(storedFiles()).toHaveLength(1);
        versions.push(await restarted.version());
        await restarted.update();
        expect(await restarted.version()).toBe('may');
      }
      expect(versions.join(' ')).toMatch(/^(march ){5,}(may ){3,}may$/);
    });

    it('downloads once when the user asks during a background update', async () => {
      const {store} = await usedApp();
      publish(MAY);
      await Promise.all([store.checkIfDue(), store.checkNow(), store.checkNow()]);
      expect(requests).toEqual(['/catalogue/version', '/catalogue/download']);
      expect(store.useUpdateStatus.getState()).toEqual({step: 'updated'});
    });

    it('checks in the background at most daily, even across a restart', async () => {
      publish(MARCH);
      await (await usedApp()).store.checkIfDue();
      await (await launch()).store.checkIfDue();
      expect(requests).toEqual(['/catalogue/version']);
    });

    it('does not repeat a failing download for sample cards', async () => {
      const {store} = await usedApp({...MARCH, sample: 1});
      publish(MAY, breakPages);
      await store.checkIfDue();
      await store.checkIfDue();
      expect(requests).toEqual(['/catalogue/version', '/catalogue/download']);
    });
  });
});
