import {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import {ZodError} from 'zod';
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

/** `position` is the account's, once it has taken the push. */
type Receipt = PushReply & {position: string | null};

/** The token is passed each time, so that one account's rows never leave under another's. */
export interface SyncTransport {
  push(token: string, reached: string | null, records: readonly WireRecord[]): Promise<Receipt>;
  pull(token: string, reached: string | null, since: string | null): Promise<PullReply>;
}

export const bearing = (token: string): {headers: {Authorization: string}} => ({
  headers: {Authorization: `Bearer ${token}`},
});

/** Replies are checked: a hotel's login page that answers 200 must not empty the queue. */
export const transportOver = (client: AxiosInstance): SyncTransport => {
  const asUser = (
    token: string,
    reached: string | null,
  ): Pick<AxiosRequestConfig, 'headers' | 'timeout'> => ({
    headers: {...bearing(token).headers, [CURSOR_HEADER]: reached},
    timeout: PAGE_TIMEOUT_MS,
  });
  return {
    push: async (token, reached, records) => {
      const {data, headers} = await client.post('/sync/push', {records}, asUser(token, reached));
      const {rejected} = pushReplySchema.parse(data);
      return {rejected, position: cursorHeadersSchema.parse(headers)[CURSOR_HEADER] ?? null};
    },
    pull: async (token, reached, since) => {
      const options = {...asUser(token, reached), params: {since, origins: true}};
      return pullReplySchema.parse((await client.get('/sync/pull', options)).data);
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
