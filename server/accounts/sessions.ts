import {randomUUID} from 'node:crypto';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Grant} from '../../src/domain/accounts';
import {ApiError, type ApiRoutes} from '../api';
import type {Store} from '../store/tables';
import {digestOf, randomSecret} from './secrets';

const DAY_MS = 24 * 3_600_000;
/** A session ends after this long without use. */
const IDLE_LIFE_MS = 365 * DAY_MS;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes behind `requireSession`, as is `reached`. */
    userId: string;
    reached: number;
  }
}

export const signedOut = (): ApiError =>
  new ApiError(401, 'You are signed out. Sign in again.', {'www-authenticate': 'Bearer'});

const tokenHashOf = (authorization: string | undefined): string =>
  digestOf(/^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '');

export const insertUser = async (store: Store): Promise<string> => {
  const id = randomUUID();
  await store.insertInto('users').values({id, position: 0, record_count: 0}).execute();
  return id;
};

export const startSession = async (store: Store, userId: string): Promise<Grant> => {
  const token = randomSecret();
  await store
    .insertInto('sessions')
    .values({
      token_hash: digestOf(token),
      user_id: userId,
      reached: 0,
      expires_at: Date.now() + IDLE_LIFE_MS,
    })
    .execute();
  return {token, userId};
};

export const noteReached = async (
  store: Store,
  request: FastifyRequest,
  position: number,
): Promise<void> => {
  await store
    .updateTable('sessions')
    .set({reached: position})
    .where('token_hash', '=', tokenHashOf(request.headers.authorization))
    .where('reached', '<', position)
    .execute();
};

/** Puts every route of this plugin behind a bearer token, checked before the body is read. */
export const requireSession = (app: FastifyInstance, store: Store): void => {
  app.decorateRequest('userId', '');
  app.decorateRequest('reached', 0);
  app.addHook('onRoute', route => {
    route.schema = {...route.schema, security: [{session: []}]};
  });
  app.addHook('onRequest', async (request, reply) => {
    const now = Date.now();
    const tokenHash = tokenHashOf(request.headers.authorization);
    const session = await store
      .selectFrom('sessions')
      .select(['user_id', 'reached', 'expires_at'])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', now)
      .executeTakeFirst();
    if (!session) {
      throw signedOut();
    }
    if (session.expires_at < now + IDLE_LIFE_MS - DAY_MS) {
      await store
        .updateTable('sessions')
        .set({expires_at: now + IDLE_LIFE_MS})
        .where('token_hash', '=', tokenHash)
        .execute();
    }
    request.userId = session.user_id;
    request.reached = session.reached;
    reply.header('cache-control', 'no-store');
  });
};

export const sessionRoutes: ApiRoutes = async (app, {store}) => {
  app.post(
    '/auth/signout',
    {schema: {tags: ['Accounts'], summary: "End this device's session"}},
    async (request, reply) => {
      await store
        .deleteFrom('sessions')
        .where('token_hash', '=', tokenHashOf(request.headers.authorization))
        .execute();
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    {schema: {tags: ['Accounts'], summary: 'Delete the account, its records, links and sessions'}},
    async (request, reply) => {
      await store.deleteFrom('users').where('id', '=', request.userId).execute();
      return reply.code(204).send();
    },
  );
};
