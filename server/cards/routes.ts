import {createReadStream} from 'node:fs';
import type {FastifyPluginAsync} from 'fastify';
import {catalogueFileIn} from '../locations';

export interface CardRouteOptions {
  dataDir: string;
  env: NodeJS.ProcessEnv;
}

export const cardRoutes: FastifyPluginAsync<CardRouteOptions> = async (app, {dataDir}) => {
  app.get('/catalogue/download', () => createReadStream(catalogueFileIn(dataDir)));
};
