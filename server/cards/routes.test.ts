import fs from 'node:fs';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import zlib from 'node:zlib';
import type {FastifyInstance} from 'fastify';
import {imagePath} from '../../src/domain/card';
import {catalogueVersionSchema, PRICE_BATCH_LIMIT} from '../../src/domain/cardApi';
import {
  bulkCard,
  createWorkshop,
  idOf,
  jsonLines,
  type Workshop,
} from '../../test/support/building';
import {buildServer} from '../app';
import {sha256Of} from '../catalogue/facts';
import {catalogueFileIn} from '../locations';
import {IMAGE_SIZE_LIMIT, listedOrigins} from './imageSource';

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');
const ruling = (published_at: string, comment: string) => ({
  oracle_id: idOf(1001),
  published_at,
  comment,
});

let shop: Workshop;
let app: FastifyInstance;
const get = (url: string, headers = {}) => app.inject({url, headers});

const start = async (cards: unknown[], env = {}) => {
  await shop.buildCards(cards);
  app = await buildServer({dataDir: shop.dataDir, env: {LOG_LEVEL: 'error', ...env}});
};

beforeEach(() => {
  shop = createWorkshop();
});
afterEach(async () => {
  await app.close();
  shop.remove();
});

test('with no rulings file, a card is not said to have none', async () => {
  await start([bulkCard(1)]);
  expect((await get(`/cards/${idOf(1)}/rulings`)).statusCode).toBe(503);
});

describe('card data', () => {
  beforeEach(() => {
    shop.write('meta.json', '{"asOf": "2026-03-01"}');
    shop.write(
      'rulings.jsonl',
      jsonLines([ruling('2021-01-01', 'Later.'), ruling('2020-01-01', 'First.')]),
    );
    shop.write(`images/${idOf(1)}_front.jpg`, JPEG);
    return start([
      bulkCard(1, {prices: {usd: '0.29', usd_foil: '3.50'}}),
      bulkCard(2, {oracle_id: idOf(1001)}),
      bulkCard(3),
    ]);
  });

  test('the download is the file that the version describes, packed only on request', async () => {
    const version = catalogueVersionSchema.parse((await get('/catalogue/version')).json());
    for (const [accepted, gzip] of [
      ['', false],
      ['br, gzip;q=0', false],
      ['deflate, GZIP;q=0.5', true],
    ]) {
      const {headers, rawPayload} = await get('/catalogue/download', {'accept-encoding': accepted});
      const bytes = gzip ? zlib.gunzipSync(rawPayload) : rawPayload;
      expect(headers['content-encoding']).toBe(gzip ? 'gzip' : undefined);
      expect(Number(headers['content-length'])).toBe(rawPayload.length);
      expect({sha256: sha256Of(bytes), bytes: bytes.length}).toEqual({
        sha256: version.sha256,
        bytes: version.bytes,
      });
    }
  });

  test("a catalogue put in place by hand is never sent as the old one's packed copy", async () => {
    await get('/catalogue/version');
    fs.appendFileSync(catalogueFileIn(shop.dataDir), Buffer.alloc(4096));
    const {rawPayload} = await get('/catalogue/download', {'accept-encoding': 'gzip'});
    expect(sha256Of(rawPayload)).toBe((await get('/catalogue/version')).json().sha256);
  });

  test('every printing has its card’s rulings, oldest first; none and unknown differ', async () => {
    for (const id of [idOf(1), idOf(2)]) {
      expect((await get(`/cards/${id}/rulings`)).json()).toEqual([
        {publishedAt: '2020-01-01', comment: 'First.'},
        {publishedAt: '2021-01-01', comment: 'Later.'},
      ]);
    }
    expect((await get(`/cards/${idOf(3)}/rulings`)).json()).toEqual([]);
    expect((await get(`/cards/${idOf(4)}/rulings`)).statusCode).toBe(404);
  });

  test('prices come dated, once per known id', async () => {
    expect((await get(`/prices?ids=${[3, 1, 1, 4].map(idOf).join(',%20')},'`)).json()).toEqual([
      {id: idOf(3), priceUsd: null, priceUsdFoil: null, asOf: '2026-03-01'},
      {id: idOf(1), priceUsd: 0.29, priceUsdFoil: 3.5, asOf: '2026-03-01'},
    ]);
  });

  test('a batch over the limit is refused with the limit', async () => {
    const ask = (count: number) =>
      get(`/prices?ids=${Array.from({length: count}, (_, n) => idOf(n))}`);
    expect((await ask(PRICE_BATCH_LIMIT)).statusCode).toBe(200);
    const refusal = await ask(PRICE_BATCH_LIMIT + 1);
    expect(refusal.statusCode).toBe(400);
    expect(refusal.body).toContain(`at most ${PRICE_BATCH_LIMIT}`);
    expect((await get('/prices')).statusCode).toBe(400);
  });

  test('a running server serves a new build', async () => {
    const urls = ['/catalogue/version', `/prices?ids=${idOf(1)}`, `/cards/${idOf(1)}/rulings`];
    const ask = () => Promise.all(urls.map(async url => (await get(url)).json()));
    const [before] = await ask();
    shop.write('rulings.jsonl', jsonLines([ruling('2026-01-01', 'Revised.')]));
    await shop.buildCards([bulkCard(1, {prices: {usd: '1.00'}})]);
    const [version, quotes, rulings] = await ask();
    expect(version.version).not.toBe(before.version);
    expect(quotes).toMatchObject([{priceUsd: 1}]);
    expect(rulings).toMatchObject([{comment: 'Revised.'}]);
  });

  test('a picture can be cached, and a missing one cannot', async () => {
    const {headers, rawPayload} = await get(imagePath(idOf(1), 'front'));
    expect(rawPayload).toEqual(JPEG);
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=2592000',
    });
    expect(
      (await get(imagePath(idOf(1), 'front'), {'if-none-match': headers.etag})).statusCode,
    ).toBe(304);
    const missing = await get(imagePath(idOf(1), 'back'));
    expect(missing.statusCode).toBe(404);
    expect(missing.headers['cache-control'] ?? '').not.toContain('max-age');
  });

  test.each(['..%2Fcatalogue.sqlite', '..%5Clive-data.sqlite', `${idOf(1)}_front.jpg%00`, ''])(
    'the media path does not serve "%s"',
    async name => expect((await get(`/media/${name}`)).statusCode).toBe(404),
  );
});

describe('fetching a missing picture', () => {
  const hosts: http.Server[] = [];
  afterEach(() => hosts.splice(0).forEach(host => host.close().closeAllConnections()));

  const startHost = async (answer: (response: http.ServerResponse, url: string) => unknown) => {
    const requests: string[] = [];
    const host = http.createServer(({url}, response) => {
      requests.push(url!);
      answer(response, url!);
    });
    hosts.push(host);
    await new Promise<void>(resolve => host.listen(0, '127.0.0.1', resolve));
    return {origin: `http://127.0.0.1:${(host.address() as AddressInfo).port}`, requests};
  };
  const startWith = (origin: string, env: object = {IMAGE_HOSTS: origin}) =>
    start([bulkCard(1, {image_uris: {large: `${origin}/1.jpg`}})], env);
  const picture = () => get(imagePath(idOf(1), 'front'));

  test('no host is asked by default', async () => {
    const host = await startHost(response => response.end(JPEG));
    await startWith(host.origin, {});
    expect((await picture()).statusCode).toBe(404);
    expect(host.requests).toEqual([]);
  });

  test('a listed host is asked once, however many want the picture', async () => {
    const host = await startHost(response => response.end(JPEG));
    await startWith(host.origin);
    const replies = [...(await Promise.all([picture(), picture(), picture()])), await picture()];
    expect(replies.map(reply => reply.rawPayload)).toEqual([JPEG, JPEG, JPEG, JPEG]);
    expect(host.requests).toEqual(['/1.jpg']);
  });

  test('a redirect is followed only to a listed host', async () => {
    const unlisted = await startHost(response => response.end(JPEG));
    const host = await startHost((response, url) =>
      response.writeHead(302, {location: url === '/1.jpg' ? '/moved' : unlisted.origin}).end(),
    );
    await startWith(host.origin);
    expect((await picture()).statusCode).toBe(404);
    expect(host.requests).toEqual(['/1.jpg', '/moved']);
    expect(unlisted.requests).toEqual([]);
  });

  test.each<[string, (response: http.ServerResponse) => unknown]>([
    ['an error', response => response.writeHead(500).end()],
    ['a page', response => response.end('<html>')],
    ['too large', response => response.end(Buffer.concat([JPEG, Buffer.alloc(IMAGE_SIZE_LIMIT)]))],
    [
      'cut off',
      response =>
        response.writeHead(200, {'content-length': 99}).write(JPEG, () => response.destroy()),
    ],
    ['an endless redirect', response => response.writeHead(302, {location: '/1.jpg'}).end()],
  ])('an answer that is %s is not kept', async (_, fail) => {
    let broken = true;
    const host = await startHost(response => (broken ? fail(response) : response.end(JPEG)));
    await startWith(host.origin);
    expect((await picture()).statusCode).toBe(502);
    broken = false;
    expect((await picture()).rawPayload).toEqual(JPEG);
  });

  test('a bare host means HTTPS, and anything but a host is refused', () => {
    expect([...listedOrigins('Images.example.com, http://localhost:81/')]).toEqual([
      'https://images.example.com',
      'http://localhost:81',
    ]);
    for (const entry of ['*.example.com', 'example.com/cards', 'ftp://example.com']) {
      expect(() => listedOrigins(entry)).toThrow(entry);
    }
  });
});
