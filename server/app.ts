import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {cardRoutes} from './cards/routes';
import {webApp} from './webApp';

export interface ServerOptions {
  dataDir: string;
  env: NodeJS.ProcessEnv;
  /** The browser build's folder; without it only the API is served. */
  webRoot?: string;
}

export const buildServer = async ({
  dataDir,
  env,
  webRoot,
}: ServerOptions): Promise<FastifyInstance> => {
  const app = Fastify();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {transform: jsonSchemaTransform});
  await app.register(cardRoutes, {dataDir, env});
  if (webRoot) {
    await app.register(webApp, {root: webRoot});
  }
  return app;
};
