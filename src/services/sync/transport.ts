import {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import {ZodError} from 'zod';
import {messageOf} from '../../domain/errors';
import {
  CURSOR_HEADER,
  CURSOR_UNKNOWN,
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PushReply,
  type WireRecord,
} from '../../domain/sync/wire';

const PAGE_TIMEOUT_MS = 60_000;

/** The token is passed each time, so that one account's rows never leave under another's. */
export interface SyncTransport {
  push(token: string, since: string | null, records: readonly WireRecord[]): Promise<PushReply>;
  pull(token: string, since: string | null): Promise<PullReply>;
}

export const bearing = (token: string): {headers: {Authorization: string}} => ({
  headers: {Authorization: `Bearer ${token}`},
});

/** Replies are checked: a hotel's login page that answers 200 must not empty the queue. */
export const transportOver = (client: AxiosInstance): SyncTransport => {
  const asUser = (
    token: string,
    since: string | null,
  ): Pick<AxiosRequestConfig, 'headers' | 'timeout'> => ({
    headers: {...bearing(token).headers, [CURSOR_HEADER]: since},
    timeout: PAGE_TIMEOUT_MS,
  });
  return {
    push: async (token, since, records) =>
      pushReplySchema.parse(
        (await client.post('/sync/push', {records}, asUser(token, since))).data,
      ),
    pull: async (token, since) =>
      pullReplySchema.parse(
        (await client.get('/sync/pull', {...asUser(token, since), params: {since}})).data,
      ),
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
