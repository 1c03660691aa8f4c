import fs from 'node:fs';
import type {FastifyReply} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  catalogueVersionSchema,
  PRICE_BATCH_LIMIT,
  quotesSchema,
  rulingsSchema,
} from '../../src/domain/cardApi';
import {ApiError} from '../api';
import {sha256Of, versionOf} from '../catalogue/facts';
import {catalogueFileIn, liveDataFileIn, mediaFolderIn, packedCatalogueIn} from '../locations';
import {imageTypeOf, listedOrigins} from './imageSource';
import {openLiveData} from './liveData';
import {openMedia} from './media';
import {watched} from './watched';

export interface CardRouteOptions {
  dataDir: string;
  env: NodeJS.ProcessEnv;
}

const tags = ['Cards'];
const FOR_AN_HOUR = 'public, max-age=3600';
const FOR_A_MONTH = 'public, max-age=2592000';

const acceptsGzip = (header: string = ''): boolean =>
  header.split(',').some(entry => /^\s*gzip\s*(;\s*q=(1|0\.\d*[1-9])[\d.]*\s*)?$/i.test(entry));

/** Sets the ETag, and says whether the client holds that version already. */
const isUnchanged = (reply: FastifyReply, tag: string): boolean => {
  reply.header('etag', `"${tag}"`);
  return reply.request.headers['if-none-match']?.includes(`"${tag}"`) ?? false;
};

const priceQuery = z.object({
  ids: z
    .string('Give the printing ids once, separated by commas.')
    .describe(`Printing ids separated by commas, at most ${PRICE_BATCH_LIMIT}`)
    .transform(ids =>
      ids
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine(
      ids => ids.length <= PRICE_BATCH_LIMIT,
      `Ask for at most ${PRICE_BATCH_LIMIT} prices at a time.`,
    ),
});

export const cardRoutes: FastifyPluginAsyncZod<CardRouteOptions> = async (app, {dataDir, env}) => {
  const catalogueFile = catalogueFileIn(dataDir);
  const liveDataFile = liveDataFileIn(dataDir);
  const version = watched(catalogueFile, () => versionOf(catalogueFile));
  const live = watched(
    liveDataFile,
    () => openLiveData(liveDataFile),
    data => data.close(),
  );
  const imageNamed = openMedia({
    folder: mediaFolderIn(dataDir),
    origins: listedOrigins(env.IMAGE_HOSTS),
    sourceOf: (cardId, side) => live.current().imageSourceOf(cardId, side),
  });
  app.addHook('onClose', async () => live.close());

  app.get(
    '/catalogue/version',
    {
      schema: {
        tags,
        summary: 'Describe the current catalogue',
        response: {200: catalogueVersionSchema},
      },
    },
    async (_, reply) => reply.header('cache-control', 'no-cache').send(version.current()),
  );

  app.get(
    '/catalogue/download',
    {schema: {tags, summary: 'Download the catalogue, a SQLite file'}},
    async (request, reply) => {
      const {sha256} = version.current();
      const packedFile = packedCatalogueIn(dataDir, sha256);
      const gzip = acceptsGzip(request.headers['accept-encoding']) && fs.existsSync(packedFile);
      reply.headers({'cache-control': 'no-cache', vary: 'accept-encoding'});
      if (isUnchanged(reply, gzip ? `${sha256}-gzip` : sha256)) {
        return reply.code(304).send();
      }
      // Measured once it is open, so that a build that replaces it meanwhile changes nothing.
      const file = await fs.promises.open(gzip ? packedFile : catalogueFile);
      return reply
        .type('application/vnd.sqlite3')
        .header('content-length', (await file.stat()).size)
        .headers(gzip ? {'content-encoding': 'gzip'} : {})
        .send(file.createReadStream());
    },
  );

  app.get(
    '/cards/:id/rulings',
    {
      schema: {
        tags,
        summary: "List the rulings of a printing's card, oldest first",
        params: z.object({id: z.string().toLowerCase()}),
        response: {200: rulingsSchema},
      },
    },
    async (request, reply) => {
      const data = live.current();
      // An empty list would tell a player that the card has none.
      if (!data.hasRulings) {
        throw new ApiError(503, 'This server has no rulings file.');
      }
      const rulings = data.rulingsOf(request.params.id);
      if (!rulings) {
        throw new ApiError(404, 'This server has no card with that id.');
      }
      return reply.header('cache-control', FOR_AN_HOUR).send(rulings);
    },
  );

  app.get(
    '/prices',
    {
      schema: {
        tags,
        summary: 'Get current prices in US dollars; unknown ids are left out',
        querystring: priceQuery,
        response: {200: quotesSchema},
      },
    },
    async (request, reply) =>
      reply.header('cache-control', 'no-cache').send(live.current().quotesOf(request.query.ids)),
  );

  app.get(
    '/media/:name',
    {
      schema: {
        tags,
        summary: 'Get a picture: <id>_front.jpg or <id>_back.jpg',
        params: z.object({name: z.string()}),
      },
    },
    async (request, reply) => {
      const bytes = await imageNamed(request.params.name).catch((error: unknown) => {
        request.log.warn({err: error}, 'picture not fetched');
        throw new ApiError(502, 'The picture could not be fetched. Try again later.');
      });
      if (!bytes) {
        throw new ApiError(404, 'This server has no such picture.');
      }
      reply.header('cache-control', FOR_A_MONTH);
      return isUnchanged(reply, sha256Of(bytes))
        ? reply.code(304).send()
        : reply.type(imageTypeOf(bytes) ?? 'image/jpeg').send(bytes);
    },
  );
};
