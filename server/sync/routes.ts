import {
  KINDS,
  pullQuerySchema,
  pullReplySchema,
  PUSH_BYTE_LIMIT,
  pushReplySchema,
  pushSchema,
} from '../../src/domain/sync/wire';
import type {ApiRoutes} from '../api';
import {pullRecords, pushRecords} from './records';

export const syncRoutes: ApiRoutes = async (app, {store, settings}) => {
  app.post(
    '/sync/push',
    {
      bodyLimit: PUSH_BYTE_LIMIT,
      schema: {
        tags: ['Sync'],
        summary: 'Send queued records; safe to repeat',
        description: `Each record is {kind, id, updatedAt, deleted, data}. Kinds: ${KINDS.join(', ')}.`,
        body: pushSchema,
        response: {200: pushReplySchema},
      },
    },
    async ({userId, body}) => ({
      rejected: await pushRecords(store, userId, body.records, settings.ACCOUNT_RECORD_LIMIT),
    }),
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        tags: ['Sync'],
        summary: 'Fetch a page of the changes after `since`',
        querystring: pullQuerySchema,
        response: {200: pullReplySchema},
      },
    },
    ({userId, query}) => pullRecords(store, userId, query.since),
  );
};
