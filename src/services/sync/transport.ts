import {isAxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {ZodError, type ZodType} from 'zod';
import {messageOf} from '../../domain/errors';
import {
  CURSOR_HEADER,
  CURSOR_UNKNOWN,
  cursorHeadersSchema,
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PushReply,
  type WireRecord,
} from '../../domain/sync/wire';

const PAGE_TIMEOUT_MS = 60_000;

/** `position` is how far the account had come when the server answered. */
type Positioned<Reply> = Reply & {position: string | null};

/** The token is passed each time, so that one account's rows never leave under another's. */
export interface SyncTransport {
  push(
    token: string,
    reached: string | null,
    records: readonly WireRecord[],
  ): Promise<Positioned<PushReply>>;
  pull(token: string, reached: string | null, since: string | null): Promise<Positioned<PullReply>>;
}

export const bearing = (token: string): {headers: {Authorization: string}} => ({
  headers: {Authorization: `Bearer ${token}`},
});

/** Replies are checked: a hotel's login page that answers 200 must not empty the queue. */
const checked = <Reply>(
  schema: ZodType<Reply>,
  {data, headers}: AxiosResponse,
): Positioned<Reply> => ({
  ...schema.parse(data),
  position: cursorHeadersSchema.parse(headers)[CURSOR_HEADER] ?? null,
});

export const transportOver = (client: AxiosInstance): SyncTransport => {
  const asUser = (
    token: string,
    reached: string | null,
  ): Pick<AxiosRequestConfig, 'headers' | 'timeout'> => ({
    headers: {...bearing(token).headers, [CURSOR_HEADER]: reached},
    timeout: PAGE_TIMEOUT_MS,
  });
  return {
    push: async (token, reached, records) =>
      checked(pushReplySchema, await client.post('/sync/push', {records}, asUser(token, reached))),
    pull: async (token, reached, since) => {
      const options = {...asUser(token, reached), params: {since, origins: true}};
      return checked(pullReplySchema, await client.get('/sync/pull', options));
    },
  };
};

export const isCursorUnknown = (error: unknown): boolean =>
  isAxiosError(error) && error.response?.status === CURSOR_UNKNOWN;

/** Why a call to the API failed, in words for the user. */
export const failureInWords = (error: unknown): string => {
  if (isAxiosError<{message?: unknown}>(error)) {
    const message = error.response?.data?.message;
    return typeof message === 'string' ? message : 'The server could not be reached.';
  }
  return error instanceof ZodError ? 'The reply did not come from the server.' : messageOf(error);
};
