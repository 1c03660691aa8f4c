import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import {countOf} from '../../src/domain/wording';
import {ApiError, type ApiContext} from '../api';
import type {Store, Tables} from '../store/tables';
import {digestOf} from './secrets';

const WINDOW_MS = 15 * 60_000;

/** So many attempts under one key in 15 minutes. Counts are in the database, for all instances. */
export interface Allowance {
  key: string;
  limit: number;
}

const tooMany = ({expires_at}: Pick<Tables['attempts'], 'expires_at'>): ApiError => {
  const seconds = Math.max(1, Math.ceil((expires_at - Date.now()) / 1000));
  const wait = countOf(Math.ceil(seconds / 60), 'minute');
  return new ApiError(429, `Too many attempts. Try again in ${wait}.`, {
    'retry-after': String(seconds),
  });
};

/** Counts one attempt, and refuses it if it is one too many. */
export const spend = async (store: Store, {key, limit}: Allowance): Promise<void> => {
  const now = Date.now();
  const isOver = sql`attempts.expires_at <= ${now}`;
  const row = await store
    .insertInto('attempts')
    .values({key_hash: digestOf(key), hits: 1, expires_at: now + WINDOW_MS})
    .onConflict(conflict =>
      conflict.column('key_hash').doUpdateSet({
        hits: sql`CASE WHEN ${isOver} THEN 1 ELSE attempts.hits + 1 END`,
        expires_at: sql`CASE WHEN ${isOver} THEN excluded.expires_at ELSE attempts.expires_at END`,
      }),
    )
    .returning(['hits', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (row.hits > limit) {
    throw tooMany(row);
  }
};

/** Refuses if the allowance is used up, without counting an attempt. */
export const refuseIfSpent = async (store: Store, {key, limit}: Allowance): Promise<void> => {
  const row = await store
    .selectFrom('attempts')
    .select('expires_at')
    .where('key_hash', '=', digestOf(key))
    .where('hits', '>=', limit)
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (row) {
    throw tooMany(row);
  }
};

export const restore = async (store: Store, {key}: Allowance): Promise<void> => {
  await store.deleteFrom('attempts').where('key_hash', '=', digestOf(key)).execute();
};

/** One IPv6 network counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** The `onRequest` hook of every call that signs in. */
export const limitByAddress =
  ({store, settings}: ApiContext) =>
  (request: FastifyRequest): Promise<void> =>
    spend(store, {key: `address ${addressOf(request)}`, limit: settings.SIGN_INS_PER_ADDRESS});
