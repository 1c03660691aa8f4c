import {finished} from 'node:stream/promises';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Settings} from './settings';
import type {Store} from './store/tables';

export interface ApiContext {
  store: Store;
  settings: Settings;
  dataDir: string;
}

export type ApiRoutes = FastifyPluginAsyncZod<ApiContext>;

/** A refusal whose message is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** The address by which users reach this API, with no trailing slash. */
export const publicAddress = (request: FastifyRequest, settings: Settings): string =>
  settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;

/** Every failure answers `{message}`. What went wrong inside is logged, not sent. */
export const answerFailure = async (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> => {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError) {
    reply.headers(error.headers);
  } else if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    // A client that is cut off while it is still sending sees a broken connection, not the reason.
    await finished(request.raw.resume()).catch(() => undefined);
    const limit = request.routeOptions.bodyLimit;
    return reply.code(status).send({message: `This call takes at most ${limit} bytes.`});
  } else if (status >= 500) {
    request.log.error({err: error}, 'request failed');
    return reply.code(status).send({message: 'The server could not do that. Try again soon.'});
  }
  return reply.code(status).send({message: error.message});
};
