import path from 'node:path';
import serveFiles from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';

/** Serves the browser build. Every path under /app/ is one of its screens. */
export const webApp: FastifyPluginAsync<{root: string}> = async (app, {root}) => {
  const assets = path.join(root, 'assets') + path.sep;
  await app.register(serveFiles, {
    root,
    cacheControl: false,
    // An asset's name holds its hash. The rest is asked for each time, so that a release arrives.
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        file.startsWith(assets) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.get('/app/*', {schema: {hide: true}}, (_, reply) => reply.sendFile('index.html'));
};
