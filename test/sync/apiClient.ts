import {randomUUID} from 'node:crypto';
import axios, {type AxiosInstance} from 'axios';

export const PASSWORD = 'correct horse battery';

export const clientFor = (baseURL: string) => axios.create({baseURL, proxy: false});

export const freshEmail = () => `${randomUUID()}@example.com`;

/** A second of an hour that lies safely in the past. */
export const at = (second: number) => new Date(Date.UTC(2024, 0, 1, 0, 0, second)).toISOString();

export interface Sent {
  kind: string;
  id: string;
  updatedAt: string;
  deleted: boolean;
  data: Record<string, unknown>;
}

export const record = (kind: string, data: Sent['data'], second = 0): Sent => ({
  kind,
  id: randomUUID(),
  updatedAt: at(second),
  deleted: false,
  data,
});

export const edited = (original: Sent, second: number, change: Sent['data'] = {}): Sent => ({
  ...original,
  updatedAt: at(second),
  deleted: false,
  data: {...original.data, ...change},
});

export const deletion = (original: Sent, second: number): Sent => ({
  ...edited(original, second),
  deleted: true,
});

/** Calls the API and gives the reply, whatever its status. */
export const callerOn =
  (client: AxiosInstance, token?: string) =>
  (method: string, url: string, data?: unknown, params?: object) =>
    client.request({
      method,
      url,
      data,
      params,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      validateStatus: () => true,
      maxRedirects: 0,
    });

/** A signed-in device that speaks the wire format directly. */
export const signIn = async (client: AxiosInstance, email?: string) => {
  const body = {email: email ?? freshEmail(), password: PASSWORD, create: !email || undefined};
  const grant: {token: string; userId: string} = (await client.post('/auth/email', body)).data;
  const headers = {Authorization: `Bearer ${grant.token}`};

  const pull = async (since?: string) => {
    const records: Sent[] = [];
    for (let lastPulledAt = since; ;) {
      const {data} = await client.get('/sync/pull', {headers, params: {since: lastPulledAt}});
      records.push(...data.records);
      lastPulledAt = data.lastPulledAt as string;
      if (!data.more) {
        return {records, lastPulledAt};
      }
    }
  };

  return {
    ...grant,
    email: body.email,
    call: callerOn(client, grant.token),
    pull,
    push: async (...records: unknown[]): Promise<{id: string; reason: string}[]> =>
      (await client.post('/sync/push', {records}, {headers})).data.rejected,
    live: async (kind: string) =>
      (await pull()).records.filter(pulled => pulled.kind === kind && !pulled.deleted),
  };
};

export type User = Awaited<ReturnType<typeof signIn>>;
