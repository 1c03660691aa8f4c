import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {jwtVerify} from 'jose';
import {digestOf, randomSecret} from '../../server/accounts/secrets';
import {startIdentityProvider} from '../support/identityProvider';
import {startMailbox} from '../support/mailbox';
import {hasPostgres, startPostgres} from '../support/postgres';
import {startServer, type RunningServer} from '../support/server';
import {callerOn, clientFor, freshEmail, PASSWORD, record, signIn} from './apiClient';

const PUBLIC_URL = 'https://cards.example.com';

// On PostgreSQL, each call goes to the other of two instances: no step may rely on a process.
for (const database of ['SQLite', 'PostgreSQL']) {
  const onPostgres = database === 'PostgreSQL';
  (onPostgres && !hasPostgres ? describe.skip : describe)(`signing in on ${database}`, () => {
    let mailbox: Awaited<ReturnType<typeof startMailbox>>;
    let provider: Awaited<ReturnType<typeof startIdentityProvider>>;
    let postgres: Awaited<ReturnType<typeof startPostgres>> | undefined;
    let servers: RunningServer[];
    let turn = 0;

    beforeAll(async () => {
      [mailbox, provider] = await Promise.all([startMailbox(), startIdentityProvider()]);
      postgres = onPostgres ? await startPostgres() : undefined;
      const env = {
        ...mailbox.env,
        ...provider.env,
        DATABASE_URL: postgres?.url ?? '',
        PUBLIC_URL,
        LOG_LEVEL: 'info',
        WRONG_PASSWORDS: '3',
      };
      servers = await Promise.all(
        Array.from({length: onPostgres ? 2 : 1}, () => startServer({command: 'api', env})),
      );
    }, 120_000);
    afterAll(async () => {
      await Promise.all(servers.map(server => server.stop()));
      await Promise.all([mailbox.stop(), provider.stop(), postgres?.stop()]);
    });

    const client = () => clientFor(servers[turn++ % servers.length]!.url);
    const get = (url: string) => callerOn(client())('get', url);
    const post = (url: string, body: unknown) => callerOn(client())('post', url, body);

    const resetTo = async (email: string, password: string) => {
      await post('/auth/email/reset', {email});
      return post('/auth/email/reset/confirm', {email, password, code: mailbox.codeFor(email)});
    };

    /** Plays the browser as far as the provider's answer. */
    const visitProvider = async (name: string, claims: Record<string, unknown> = {}) => {
      provider.claims = {sub: randomUUID(), ...claims};
      const verifier = randomSecret();
      const start = await get(`/auth/${name}/start?client=phone&challenge=${digestOf(verifier)}`);
      const request = new URL(start.headers.location).searchParams;
      const answer = new URL((await get(start.headers.location)).headers.location).searchParams;
      const callback = `/auth/${name}/callback`;
      const comeBack = (fields = answer) =>
        request.get('response_mode') === 'form_post'
          ? post(callback, fields)
          : get(`${callback}?${fields}`);
      return {verifier, request, answer, comeBack};
    };
    const codeIn = ({headers}: Awaited<ReturnType<typeof get>>) =>
      /^cardcompanion:\/\/auth\?code=(.+)$/.exec(headers.location)![1];

    const signInWith = async (name: string, claims?: Record<string, unknown>) => {
      const {verifier, comeBack} = await visitProvider(name, claims);
      return (await post(`/auth/${name}`, {code: codeIn(await comeBack()), verifier})).data;
    };

    it('offers what is set up', async () => {
      const {data} = await get('/auth/methods');
      expect(data).toEqual({providers: ['google', 'apple'], passwordReset: true});
    });

    it('locks one email after wrong passwords, until a reset, and not its neighbours', async () => {
      const [{email}, neighbour] = [await signIn(client()), await signIn(client())];
      const statuses = [];
      for (const password of ['a', 'b', 'c', 'd']) {
        statuses.push((await post('/auth/email', {email, password})).status);
      }
      expect(statuses).toEqual([401, 401, 401, 429]);
      const locked = await post('/auth/email', {email, password: PASSWORD});
      expect(locked.data.message).toBe('Too many attempts. Try again in 15 minutes.');
      expect(Number(locked.headers['retry-after'])).toBeGreaterThan(800);
      expect((await signIn(client(), neighbour.email)).userId).toBe(neighbour.userId);
      await resetTo(email, 'a new password');
      expect((await post('/auth/email', {email, password: 'a new password'})).status).toBe(200);
    });

    it('resets a password with a mailed code, once, and ends other sessions', async () => {
      const user = await signIn(client());
      const {email} = user;
      expect((await resetTo(email, 'a new password')).data.userId).toBe(user.userId);
      expect((await user.call('get', '/sync/pull')).status).toBe(401);
      expect((await post('/auth/email', {email, password: PASSWORD})).status).toBe(401);
      const again = {email, code: mailbox.codeFor(email), password: 'another password'};
      expect((await post('/auth/email/reset/confirm', again)).status).toBe(400);
    });

    it('leaves no session to someone who is signing in with the old password during a reset', async () => {
      const {email} = await signIn(client());
      const tokens: string[] = [];
      const keepSigningIn = async () => {
        for (;;) {
          tokens.push((await signIn(client(), email)).token);
        }
      };
      const signingIn = Promise.allSettled(Array.from({length: 6}, keepSigningIn));
      await resetTo(email, 'a new password');
      await signingIn;
      for (const token of tokens) {
        expect((await callerOn(client(), token)('get', '/sync/pull')).status).toBe(401);
      }
    });

    it("takes no code for another's account, and none after five wrong tries", async () => {
      const [owner, other] = [await signIn(client()), await signIn(client())];
      await Promise.all([owner, other].map(({email}) => post('/auth/email/reset', {email})));
      for (const from of [other, other, other, other, other, owner]) {
        const body = {email: owner.email, code: mailbox.codeFor(from.email), password: PASSWORD};
        expect((await post('/auth/email/reset/confirm', body)).status).toBe(400);
      }
    });

    it('mails nothing to a stranger, and limits the mails to one address', async () => {
      const email = freshEmail();
      const statuses = [];
      for (let count = 0; count < 4; count++) {
        statuses.push((await post('/auth/email/reset', {email})).status);
      }
      expect(statuses).toEqual([204, 204, 204, 429]);
      expect(mailbox.codeFor(email)).toBeUndefined();
    });

    it('signs in with Google, with PKCE, to the same account each time', async () => {
      const claims = {sub: randomUUID(), email: freshEmail(), email_verified: true};
      const first = await signInWith('google', claims);
      expect(provider.lastTokenRequest).toMatchObject({
        client_secret: 'google-secret',
        code_verifier: expect.any(String),
        redirect_uri: `${PUBLIC_URL}/auth/google/callback`,
      });
      expect((await callerOn(client(), first.token)('get', '/sync/pull')).status).toBe(200);
      expect(await signInWith('google', claims)).toMatchObject({
        userId: first.userId,
        email: claims.email,
      });
    });

    it('signs in with Apple by a form post and a signed secret, even without an email', async () => {
      expect((await visitProvider('apple')).request.get('response_mode')).toBe('form_post');
      expect(await signInWith('apple')).toMatchObject({token: expect.any(String), email: null});
      const {protectedHeader} = await jwtVerify(
        provider.lastTokenRequest.client_secret!,
        provider.applePublicKey,
        {issuer: 'TEAM', subject: 'apple-client', audience: provider.env.APPLE_ISSUER},
      );
      expect(protectedHeader).toEqual({alg: 'ES256', kid: 'KEY'});
    });

    it('joins accounts only when both sides have proved the email', async () => {
      const {email, userId} = await signIn(client());
      const google = await signInWith('google', {email, email_verified: true});
      expect(google.userId).not.toBe(userId);
      const unproved = await signInWith('apple', {email, email_verified: 'false'});
      expect([userId, google.userId]).not.toContain(unproved.userId);
      expect((await signInWith('apple', {email, email_verified: 'true'})).userId).toBe(
        google.userId,
      );
    });

    it('gives the session only to the app that began, and only once', async () => {
      const {verifier, comeBack} = await visitProvider('google');
      const code = codeIn(await comeBack());
      expect((await comeBack()).status).toBe(400);
      expect((await post('/auth/google', {code, verifier: randomSecret()})).status).toBe(401);
      expect((await post('/auth/apple', {code, verifier})).status).toBe(401);
      expect((await post('/auth/google', {code, verifier})).status).toBe(200);
      expect((await post('/auth/google', {code, verifier})).status).toBe(401);
    });

    it.each([{nonce: 'another'}, {aud: 'another-app'}, {iss: 'https://example.com'}, {exp: 1}])(
      'refuses an ID token with %j',
      async claims => {
        const {headers} = await (await visitProvider('google', claims)).comeBack();
        expect(headers.location).toBe('cardcompanion://auth?error=failed');
      },
    );

    it('refuses an unknown state, and returns quietly when the user backs out', async () => {
      const {answer, comeBack} = await visitProvider('apple');
      const [code, state] = [answer.get('code')!, answer.get('state')!];
      expect((await comeBack(new URLSearchParams({code, state: 'made-up'}))).status).toBe(400);
      const left = await comeBack(new URLSearchParams({error: 'user_cancelled_authorize', state}));
      expect(left.headers.location).toBe('cardcompanion://auth?error=cancelled');
    });

    it('logs no password, token, code, email or share id', async () => {
      const user = await signIn(client());
      const list = record('wishlist', {name: 'Wants'});
      await user.push(list);
      const {shareId} = (await user.call('post', `/wishlists/${list.id}/share`)).data;
      await get(`/shared/${shareId}`);
      await get(`/shared/${shareId}/mistyped`);
      const {answer, comeBack} = await visitProvider('google', {nonce: 'wrong'});
      await comeBack();
      await get('/health');
      const log = servers.map(server => server.output()).join();
      expect(log).toContain('/shared/:shareId');
      for (const secret of [PASSWORD, user.token, user.email, shareId, ...answer.values(), 'eyJ']) {
        expect(log).not.toContain(secret);
      }
    });

    if (!onPostgres) {
      it('stores hashes in a private file, and no row of a deleted account', async () => {
        const user = await signIn(client());
        const list = record('wishlist', {name: 'Wants'});
        await user.push(list);
        await user.call('post', `/wishlists/${list.id}/share`);
        await post('/auth/email/reset', {email: user.email});
        const file = path.join(servers[0]!.dataDir, 'accounts.sqlite');
        const sqlite = new Sqlite(file, {readonly: true});
        const tables = sqlite
          .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
          .pluck();
        const dump = () =>
          JSON.stringify(tables.all().map(name => sqlite.prepare(`SELECT * FROM ${name}`).all()));
        expect(fs.statSync(file).mode & 0o077).toBe(0);
        expect(dump()).toContain('$argon2id$');
        expect(dump()).not.toMatch(new RegExp(`${PASSWORD}|${user.token}`));
        await user.call('delete', '/account');
        expect(dump()).not.toMatch(new RegExp(`${user.userId}|${user.email}|${list.id}`));
        sqlite.close();
      });
    }
  });
}
