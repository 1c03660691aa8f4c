import {
  CURSOR_HEADER,
  CURSOR_UNKNOWN,
  cursorHeadersSchema,
  KINDS,
  pullQuerySchema,
  pullReplySchema,
  PUSH_BYTE_LIMIT,
  pushReplySchema,
  pushSchema,
} from '../../src/domain/sync/wire';
import {noteReached} from '../accounts/sessions';
import {ApiError, type ApiRoutes} from '../api';
import {pullRecords, pushRecords} from './records';

export const syncRoutes: ApiRoutes = async (app, {store, settings}) => {
  app.addHook('preHandler', async ({headers, reached}) => {
    const cursor = headers[CURSOR_HEADER];
    if (typeof cursor === 'string' && Date.parse(cursor) > reached) {
      throw new ApiError(
        CURSOR_UNKNOWN,
        'This session was not given that cursor. Push and pull everything again.',
      );
    }
  });

  app.post(
    '/sync/push',
    {
      bodyLimit: PUSH_BYTE_LIMIT,
      schema: {
        tags: ['Sync'],
        summary: 'Send queued records; safe to repeat',
        description: `Each record is {kind, id, updatedAt, deleted, data}. Kinds: ${KINDS.join(', ')}.`,
        headers: cursorHeadersSchema,
        body: pushSchema,
        response: {200: pushReplySchema},
      },
    },
    async (request, reply) => {
      const {rejected, position} = await pushRecords(
        store,
        request.userId,
        request.body.records,
        settings.ACCOUNT_RECORD_LIMIT,
      );
      await noteReached(store, request, position);
      reply.header(CURSOR_HEADER, new Date(position).toISOString());
      return {rejected};
    },
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        tags: ['Sync'],
        summary: 'Fetch a page of the changes after `since`',
        headers: cursorHeadersSchema,
        querystring: pullQuerySchema,
        response: {200: pullReplySchema},
      },
    },
    async request => {
      const page = await pullRecords(store, request.userId, request.query);
      if (page.records.length > 0) {
        await noteReached(store, request, Date.parse(page.lastPulledAt));
      }
      return page;
    },
  );
};
