import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {z} from 'zod';
import {emailSchema, newPasswordSchema, passwordSchema} from '../../src/domain/accounts';
import {newId} from '../../src/domain/records';
import {
  isShown,
  lookupKeyOf,
  pageOf,
  type Held,
  type RecordSource,
  type Write,
} from '../../src/domain/sync/ledger';
import {mergePush, type Account} from '../../src/domain/sync/merge';
import {
  CURSOR_HEADER,
  CURSOR_UNKNOWN,
  pullQuerySchema,
  pushSchema,
  type Kind,
} from '../../src/domain/sync/wire';

interface User extends Account {
  id: string;
  email: string;
  password: string;
  writes: Map<string, Write>;
}

interface Session {
  user: User;
  reached: number;
}

type Answer = [status: number, body?: unknown, headers?: Record<string, string>];

const refusal = (status: number, message: string): Answer => [status, {message}];

const withPosition = (session: Session, body: unknown): Answer => {
  session.reached = session.user.position;
  return [200, body, {[CURSOR_HEADER]: new Date(session.reached).toISOString()}];
};

const copyOf = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

const recordsOf = (user: User): RecordSource => {
  const where = async (kind: Kind, test: (record: Held) => boolean) =>
    copyOf(
      [...user.writes.values()]
        .map(write => write.record)
        .filter(record => record.kind === kind && test(record)),
    );
  return {
    withIds: async (kind, ids) =>
      copyOf(ids.flatMap(id => user.writes.get(`${kind} ${id}`)?.record ?? [])),
    withKeys: (kind, keys) => where(kind, record => keys.includes(lookupKeyOf(record)!)),
    entriesTagged: () => where('collectionEntry', () => true),
  };
};

/**
 * The accounts, sync and sharing API with its records in memory, as an axios client. It knows no
 * cards, so a shared wishlist lists ids and no prices. Set `delayMs` to slow it, and `failWith` to
 * a status, or to 'network' for no answer at all.
 */
export const createStandIn = ({now = Date.now, recordLimit = 1_000_000, pageSize = 2000} = {}) => {
  const controls = {delayMs: 0, failWith: null as number | 'network' | null};
  const users = new Set<User>();
  const sessions = new Map<string, Session>();
  const shares = new Map<string, {user: User; wishlistId: string}>();

  const signIn = (body: unknown): Answer => {
    const {email, password, create} = z
      .object({email: emailSchema, password: passwordSchema, create: z.boolean().optional()})
      .parse(body);
    let user = [...users].find(known => known.email === email);
    if (create) {
      newPasswordSchema.parse(password);
      if (user) {
        return refusal(409, 'That email already has an account. Sign in instead.');
      }
      user = {id: newId(), email, password, position: 0, recordCount: 0, writes: new Map()};
      users.add(user);
    }
    if (user?.password !== password) {
      return refusal(401, 'The email or password is wrong.');
    }
    const token = newId();
    sessions.set(token, {user, reached: 0});
    return [200, {token, userId: user.id}];
  };

  const push = async (session: Session, body: unknown): Promise<Answer> => {
    const {user} = session;
    const {rejected, writes, account} = await mergePush(
      pushSchema.parse(body).records,
      recordsOf(user),
      user,
      {now: now(), newId, recordLimit},
    );
    for (const write of writes) {
      user.writes.set(`${write.record.kind} ${write.record.id}`, write);
    }
    Object.assign(user, account);
    return withPosition(session, {rejected});
  };

  const pull = (session: Session, params: unknown): Answer => {
    const query = pullQuerySchema.parse(params);
    const writes = [...session.user.writes.values()].filter(write => write.position > query.since);
    writes.sort((a, b) => a.position - b.position);
    return withPosition(session, pageOf(writes, query, pageSize));
  };

  const liveWishlist = async (user: User, id: string) =>
    (await recordsOf(user).withIds('wishlist', [id])).find(isShown) as Held<'wishlist'> | undefined;

  const link = async (method: string, user: User, wishlistId: string): Promise<Answer> => {
    let shareId = [...shares].find(
      ([, share]) => share.user === user && share.wishlistId === wishlistId,
    )?.[0];
    if (method === 'delete') {
      shares.delete(shareId!);
      return [204];
    }
    if (method === 'post' && (await liveWishlist(user, wishlistId))) {
      shareId ??= newId();
      shares.set(shareId, {user, wishlistId});
    } else if (method === 'post' || !shareId) {
      return refusal(404, 'There is no such wishlist or link.');
    }
    return [200, {shareId, url: `http://stand-in.invalid/shared/${shareId}`}];
  };

  const shared = async (shareId: string): Promise<Answer> => {
    const share = shares.get(shareId);
    const list =
      share && users.has(share.user) && (await liveWishlist(share.user, share.wishlistId));
    if (!list) {
      return refusal(404, 'The wishlist was deleted, or is no longer shared.');
    }
    const lines = await recordsOf(share.user).withKeys('wishlistItem', [list.id]);
    const items = (lines as Held<'wishlistItem'>[]).map(({data}) => {
      const {cardId, quantity, foil} = data!;
      return {cardId, name: 'Unknown card', quantity, foil, unitCents: null};
    });
    const copies = items.reduce((sum, item) => sum + item.quantity, 0);
    return [200, {name: list.data!.name, copies, totalCents: 0, pricesAsOf: null, items}];
  };

  const route = async (config: Parameters<AxiosAdapter>[0]): Promise<Answer> => {
    const {method = 'get', url = '', params} = config;
    const body = config.data && JSON.parse(config.data);
    const call = `${method} ${url}`;
    if (call === 'post /auth/email') {
      return signIn(body);
    }
    if (call.startsWith('get /shared/')) {
      return shared(url.slice('/shared/'.length));
    }
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const session = sessions.get(token);
    if (!session || !users.has(session.user)) {
      return refusal(401, 'You are signed out. Sign in again.');
    }
    if (Date.parse(String(config.headers[CURSOR_HEADER])) > session.reached) {
      return refusal(CURSOR_UNKNOWN, 'This session was not given that cursor.');
    }
    const {user} = session;
    switch (call) {
      case 'post /sync/push':
        return push(session, body);
      case 'get /sync/pull':
        return pull(session, {
          since: params?.since ?? undefined,
          origins: params?.origins?.toString(),
        });
      case 'post /auth/signout':
        sessions.delete(token);
        return [204];
      case 'delete /account':
        users.delete(user);
        return [204];
    }
    const wishlistId = /^\/wishlists\/(.+)\/share$/.exec(url)?.[1];
    return wishlistId ? link(method, user, wishlistId) : refusal(404, 'There is no such call.');
  };

  // One call at a time, as the real server's lock on an account has it.
  let turn: Promise<Answer> = Promise.resolve([0]);

  const adapter: AxiosAdapter = async config => {
    if (controls.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, controls.delayMs));
    }
    const {failWith} = controls;
    if (failWith === 'network') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    turn = turn
      .then(() => (failWith ? refusal(failWith, 'The stand-in was told to fail.') : route(config)))
      .catch(error => refusal(error instanceof z.ZodError ? 400 : 500, String(error)));
    const [status, body, headers = {}] = await turn;
    const response = {
      status,
      statusText: '',
      headers,
      config,
      data: JSON.stringify(body) ?? '',
    };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  /** Gives a way to restore the records. A later session stays, as if its device signed in again. */
  const backUp = () => {
    const accounts = [...users].map(
      user => [user, {...user, writes: new Map(user.writes)}] as const,
    );
    const cursors = new Map([...sessions].map(([token, {reached}]) => [token, reached]));
    return () => {
      accounts.forEach(([user, saved]) =>
        Object.assign(user, saved, {writes: new Map(saved.writes)}),
      );
      sessions.forEach((session, token) => (session.reached = cursors.get(token) ?? 0));
    };
  };

  return Object.assign(controls, {client: axios.create({adapter}), backUp});
};
