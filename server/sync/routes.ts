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
import {positionOf, pullRecords, pushRecords} from './records';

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

  // Not the page's cursor: a page passes over records that were written again later, and a restore
  // would put them back behind it.
  app.addHook('preSerialization', async (request, reply, payload) => {
    if (reply.statusCode === 200) {
      const position = await positionOf(store, request.userId);
      if (position > request.reached) {
        await noteReached(store, request, position);
      }
      reply.header(CURSOR_HEADER, new Date(position).toISOString());
    }
    return payload;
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
        headers: cursorHeadersSchema,
        querystring: pullQuerySchema,
        response: {200: pullReplySchema},
      },
    },
    ({userId, query}) => pullRecords(store, userId, query),
  );
};
