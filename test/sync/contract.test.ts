import type {AxiosInstance} from 'axios';
import {hasPostgres, startPostgres} from '../support/postgres';
import {startServer} from '../support/server';
import {clientFor} from './apiClient';
import {accountContract} from './contract/accounts';
import {mergingContract} from './contract/merging';
import {RECORD_LIMIT, recordContract} from './contract/records';
import {sharingContract} from './contract/sharing';
import {createStandIn} from './standIn';

type Backend = {client: AxiosInstance; stop: () => Promise<unknown>};

const realApi = async (env: Record<string, string> = {}): Promise<Backend> => {
  const server = await startServer({
    command: 'api',
    env: {...env, ACCOUNT_RECORD_LIMIT: String(RECORD_LIMIT)},
  });
  return {client: clientFor(server.url), stop: server.stop};
};

const BACKENDS: Record<string, () => Promise<Backend>> = {
  SQLite: realApi,
  PostgreSQL: async () => {
    const postgres = await startPostgres();
    const api = await realApi({DATABASE_URL: postgres.url});
    return {client: api.client, stop: () => api.stop().then(postgres.stop)};
  },
  'the stand-in': async () => ({
    client: createStandIn({recordLimit: RECORD_LIMIT}).client,
    stop: async () => undefined,
  }),
};

for (const [name, start] of Object.entries(BACKENDS)) {
  (name === 'PostgreSQL' && !hasPostgres ? describe.skip : describe)(`the API on ${name}`, () => {
    let backend: Backend;
    beforeAll(async () => {
      backend = await start();
    }, 120_000);
    afterAll(() => backend.stop());

    const client = () => backend.client;
    describe('accounts', () => accountContract(client));
    describe('records', () => recordContract(client));
    describe('merging', () => mergingContract(client));
    describe('sharing', () => sharingContract(client));
  });
}
