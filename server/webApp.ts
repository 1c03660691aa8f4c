import serveFiles from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';

/** Serves the browser build. Every path under /app/ is one of its screens. */
export const webApp: FastifyPluginAsync<{root: string}> = async (app, {root}) => {
  await app.register(serveFiles, {root});
  app.get('/app/*', {schema: {hide: true}}, (_, reply) => reply.sendFile('index.html'));
};
