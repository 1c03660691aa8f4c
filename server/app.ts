import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import swaggerPage from '@fastify/swagger-ui';
import Fastify, {type FastifyInstance, type FastifyServerOptions} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {sql} from 'kysely';
import {version} from '../package.json';
import {emailRoutes} from './accounts/email';
import {openIdRoutes} from './accounts/openId';
import {requireSession, sessionRoutes} from './accounts/sessions';
import {answerFailure, ApiError, type ApiContext} from './api';
import {cardRoutes} from './cards/routes';
import {readSettings, type Settings} from './settings';
import {shareLinkRoutes} from './sharing/links';
import {sharedWishlistRoutes} from './sharing/sharedWishlist';
import {dropExpired, openStore} from './store/open';
import {syncRoutes} from './sync/routes';
import {webApp} from './webApp';

export interface ServerOptions {
  dataDir: string;
  env: NodeJS.ProcessEnv;
  /** The browser build's folder; without it only the API is served. */
  webRoot?: string;
}

const BODY_BYTE_LIMIT = 64 * 1024;
const TIDY_EVERY_MS = 10 * 60_000;

/** What the browser app needs, and no more. No upgrade to HTTPS: it also runs on loopback. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  frameAncestors: ["'none'"],
};

const optionsFor = (settings: Settings): FastifyServerOptions => ({
  bodyLimit: BODY_BYTE_LIMIT,
  requestTimeout: 120_000,
  trustProxy: settings.TRUST_PROXY ?? false,
  routerOptions: {maxParamLength: 600},
  logger: {
    level: settings.LOG_LEVEL,
    serializers: {
      // The route, not the address: addresses hold share ids and sign-in codes.
      req: request => ({method: request.method, url: request.routeOptions.url}),
      // Not its other fields: a database error carries the row that it refused.
      err: error => ({type: error.name, message: error.message, stack: error.stack ?? ''}),
    },
  },
});

const addRoutes = async (app: FastifyInstance, context: ApiContext): Promise<void> => {
  app.get('/health', {schema: {summary: 'Answers 200 while the database does'}}, async () => {
    await sql`SELECT 1`.execute(context.store).catch(() => {
      throw new ApiError(503, 'The database does not answer.');
    });
    return {status: 'ok'};
  });
  await app.register(emailRoutes, context);
  await app.register(openIdRoutes, context);
  await app.register(sharedWishlistRoutes, context);
  await app.register(async signedIn => {
    requireSession(signedIn, context.store);
    await signedIn.register(sessionRoutes, context);
    await signedIn.register(syncRoutes, context);
    await signedIn.register(shareLinkRoutes, context);
  });
};

export const buildServer = async ({
  dataDir,
  env,
  webRoot,
}: ServerOptions): Promise<FastifyInstance> => {
  const settings = readSettings(env);
  const app = Fastify(optionsFor(settings));
  const logTrouble = (err: unknown): void => app.log.error({err}, 'database trouble');
  const store = await openStore(dataDir, settings.DATABASE_URL, logTrouble);
  const tidying = setInterval(() => dropExpired(store).catch(logTrouble), TIDY_EVERY_MS).unref();
  app.addHook('onClose', () => {
    clearInterval(tidying);
    return store.destroy();
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerFailure);
  // Fastify's own handler logs the whole address.
  app.setNotFoundHandler((_, reply) => reply.code(404).send({message: 'There is no such call.'}));
  // Many clients give a POST or DELETE a content type even when it has no body.
  app.addHook('onRequest', async ({headers}) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });

  await app.register(helmet, {
    contentSecurityPolicy: {useDefaults: false, directives: CONTENT_POLICY},
    // The browser app has to watch the window in which a provider's sign-in ends.
    crossOriginOpenerPolicy: false,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: {title: 'Card Companion API', version},
      components: {securitySchemes: {session: {type: 'http', scheme: 'bearer'}}},
    },
  });
  await app.register(swaggerPage, {routePrefix: '/docs'});

  await addRoutes(app, {store, settings, dataDir});
  await app.register(cardRoutes, {dataDir, env});
  if (webRoot) {
    await app.register(webApp, {root: webRoot});
  }
  return app;
};
