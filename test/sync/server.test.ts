import fs from 'node:fs';
import {readSettings} from '../../server/settings';
import {dollars} from '../../src/domain/money';
import {PUSH_BYTE_LIMIT} from '../../src/domain/sync/wire';
import {openTestDatabase} from '../support/catalogues';
import {hasPostgres, startPostgres} from '../support/postgres';
import {copyDataDir, startServer, type RunningServer} from '../support/server';
import {callerOn, clientFor, freshEmail, PASSWORD, record, signIn} from './apiClient';

describe('with no settings', () => {
  let server: RunningServer;
  beforeAll(async () => {
    server = await startServer({command: 'api'});
  });
  afterAll(() => server.stop());
  const call = (...args: Parameters<ReturnType<typeof callerOn>>) =>
    callerOn(clientFor(server.url))(...args);

  it('listens on loopback, is healthy and describes itself', async () => {
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    expect((await call('get', '/health')).data).toEqual({status: 'ok'});
    expect(Object.keys((await call('get', '/docs/json')).data.paths)).toEqual(
      expect.arrayContaining(['/auth/email', '/auth/apple', '/sync/push', '/shared/{shareId}']),
    );
  });

  it('offers neither a provider nor a reset', async () => {
    expect((await call('get', '/auth/methods')).data).toEqual({
      providers: [],
      passwordReset: false,
    });
    expect((await call('post', '/auth/google', {code: 'c', verifier: 'v'})).status).toBe(404);
    expect((await call('post', '/auth/email/reset', {email: freshEmail()})).status).toBe(404);
  });

  it('names a port that is in use', async () => {
    const {port} = new URL(server.url);
    await expect(
      startServer({command: 'api', env: {PORT: port, DATA_DIR: server.dataDir}}),
    ).rejects.toThrow(`Port ${port} is in use.`);
  });

  it('refuses a body past the limit, and names the limit', async () => {
    const user = await signIn(clientFor(server.url));
    const reply = await user.call('post', '/sync/push', {records: ['x'.repeat(PUSH_BYTE_LIMIT)]});
    expect([reply.status, reply.data.message]).toEqual([
      413,
      `This call takes at most ${PUSH_BYTE_LIMIT} bytes.`,
    ]);
  });

  it('gives a browser a page with the total, in which names stay text', async () => {
    const db = await openTestDatabase('sample');
    const {id, cents} = (await db.first<{id: string; cents: number}>(
      'SELECT id, foil_price_cents AS cents FROM cat.printings WHERE foil_price_cents > price_cents',
    ))!;
    await db.close();
    const user = await signIn(clientFor(server.url));
    const list = record('wishlist', {name: '</title><script>alert("&")</script>'});
    const item = {wishlistId: list.id, cardId: id, quantity: 3, foil: true};
    await user.push(
      list,
      record('wishlistItem', item),
      record('wishlistItem', {...item, cardId: 'unknown'}),
    );
    const {url} = (await user.call('post', `/wishlists/${list.id}/share`)).data;

    expect((await call('get', url)).data).toMatchObject({...list.data, totalCents: cents * 3});
    const page = await (await fetch(url, {headers: {accept: 'text/html'}})).text();
    expect(page).toContain(`${dollars(cents * 3)} · 1 unpriced`);
    expect(page).toContain('&#60;script&#62;alert(&#34;&#38;&#34;)');
    expect(page).not.toContain('<script');
  });
});

it('limits sign-ins by address, whatever a forwarding header claims', async () => {
  const server = await startServer({command: 'api', env: {SIGN_INS_PER_ADDRESS: '2'}});
  const statuses = [];
  for (const host of [1, 2, 3]) {
    const reply = await clientFor(server.url).post(
      '/auth/email',
      {email: freshEmail(), password: PASSWORD, create: true},
      {headers: {'x-forwarded-for': `192.0.2.${host}`}, validateStatus: null},
    );
    statuses.push(reply.status);
  }
  expect([statuses, await server.stop()]).toEqual([[200, 200, 429], 0]);
});

it.each([
  [{PORT: 'eighty'}, 'The setting PORT is wrong'],
  [{DATABASE_URL: 'mysql://user:secret@db'}, 'DATABASE_URL is wrong: must start with postgres://'],
  [{SMTP_URL: 'smtp://localhost'}, 'SMTP_URL is set, so set MAIL_FROM too.'],
  [{GOOGLE_ISSUER: 'http://example.com'}, 'GOOGLE_ISSUER is wrong: must start with https://'],
])('refuses to start with %j', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

for (const database of ['SQLite', 'PostgreSQL']) {
  const onPostgres = database === 'PostgreSQL';
  (onPostgres && !hasPostgres ? it.skip : it)(
    `loses no acknowledged push and keeps no half of one when killed, on ${database}`,
    async () => {
      const postgres = onPostgres ? await startPostgres() : null;
      const env = {DATA_DIR: copyDataDir('sample'), DATABASE_URL: postgres?.url ?? ''};
      const size = 400;
      let server = await startServer({command: 'api', env});
      try {
        const user = await signIn(clientFor(server.url));
        const acknowledged: string[] = [];
        let killed;
        // Four pushes are always under way, so the kill lands in the middle of some.
        const keepPushing = async (lane: number) => {
          for (let count = 0; ; count++) {
            const name = `${lane}.${count}`;
            await user.push(...Array.from({length: size}, () => record('wishlist', {name})));
            if (acknowledged.push(name) === 6) {
              killed = server.stop('SIGKILL');
            }
          }
        };
        await Promise.allSettled([0, 1, 2, 3].map(keepPushing));
        await killed;

        server = await startServer({command: 'api', env});
        const stored = await (await signIn(clientFor(server.url), user.email)).live('wishlist');
        const names = new Set(stored.map(list => list.data.name));
        expect(acknowledged.length).toBeGreaterThanOrEqual(6);
        expect([...names]).toEqual(expect.arrayContaining(acknowledged));
        expect(stored).toHaveLength(names.size * size);
      } finally {
        await server.stop();
        await postgres?.stop();
        fs.rmSync(env.DATA_DIR, {recursive: true});
      }
    },
    180_000,
  );
}

(hasPostgres ? it : it.skip)(
  'stays up and says that it is unhealthy when PostgreSQL goes away',
  async () => {
    const postgres = await startPostgres();
    const server = await startServer({command: 'api', env: {DATABASE_URL: postgres.url}});
    await postgres.stop();
    const {status} = await callerOn(clientFor(server.url))('get', '/health');
    expect([status, await server.stop()]).toEqual([503, 0]);
  },
  120_000,
);
