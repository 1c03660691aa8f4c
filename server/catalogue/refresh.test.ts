import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import Sqlite from 'better-sqlite3';
import {
  bulkCard,
  createWorkshop,
  idOf,
  jsonLines,
  queryFile,
  type Workshop,
} from '../../test/support/building';
import {cardDataFolder, catalogueFileIn, dataFolder, liveDataFileIn} from '../locations';
import {sha256Of} from './facts';
import {SAMPLE_RULES} from './sample/rules';

let shop: Workshop;
beforeEach(() => {
  shop = createWorkshop();
});
afterEach(() => shop.remove());

const RULING = {oracle_id: idOf(1001), published_at: '2020-02-02', comment: 'It works.'};
const SET = {code: 'one', name: 'Listed', set_type: 'core', icon_svg_uri: '/star.svg'};
const CARDS = jsonLines(Array.from({length: 50}, (_, n) => bulkCard(n)));

const meta = () => shop.query('SELECT * FROM meta')[0]!;
const snapshot = () =>
  fs
    .readdirSync(shop.dataDir)
    .map(name => [name, sha256Of(fs.readFileSync(path.join(shop.dataDir, name)))]);

describe('a bad file is named, and the catalogue stays', () => {
  test.each([
    ['cards', undefined, 'no such file'],
    ['cards', '', 'it is empty'],
    ['cards', zlib.gzipSync(CARDS).subarray(0, -40), 'cut short'],
    ['cards', zlib.gzipSync(CARDS).fill(7, 30, 90), 'damaged'],
    ['cards', CARDS.slice(0, -40), 'cut short'],
    ['cards', '<!doctype html>\n<p>Too many requests', 'line 1 is not'],
    ['cards', jsonLines([{object: 'ruling', ...RULING}]), 'no usable cards (1 row: not a card)'],
    ['rulings', CARDS, 'no usable rulings (50 rows: not a ruling)'],
    ['sets', JSON.stringify({data: [SET]}).slice(0, -5), 'cut short'],
    ['sets', JSON.stringify([bulkCard(1)]), 'no usable sets'],
    ['rules', CARDS, 'no numbered rules'],
    ['rules', Buffer.from(`\uFEFF${SAMPLE_RULES}`, 'utf16le'), 'not UTF-8'],
  ])('%#: --%s', async (kind, contents, cause) => {
    await shop.buildCards([bulkCard(1)]);
    const before = snapshot();
    const file =
      contents === undefined ? path.join(shop.folder, 'absent') : shop.write('bad', contents);
    const failure = shop.build({[kind]: file});
    await expect(failure).rejects.toThrow(`Cannot read ${file}: `);
    await expect(failure).rejects.toThrow(cause);
    expect(snapshot()).toEqual(before);
  });

  test('a folder that is missing or has no cards is no reason for sample cards', async () => {
    await expect(shop.build()).rejects.toThrow(`no card file in ${shop.folder}`);
    await expect(shop.build({folder: `${shop.folder}-typo`})).rejects.toThrow('no such folder');
  });
});

test('says when a card file holds fewer printings than the catalogue did', async () => {
  expect(await shop.buildCards([bulkCard(1), bulkCard(2)])).not.toContain('replaces');
  expect(await shop.buildCards([bulkCard(1)])).toContain('that it replaces had 2 printings');
});

test('rows that cannot be used are counted by cause', async () => {
  const said = await shop.buildCards([
    bulkCard(1),
    bulkCard(1),
    bulkCard(2, {oracle_id: null}),
    bulkCard(3, {oracle_id: '', layout: undefined}),
    bulkCard(4, {cmc: undefined}),
    bulkCard(5, {keywords: 7}),
    null,
    bulkCard(6, {name: 'Here // There', layout: 'split'}),
  ]);
  expect(said.split('\n').filter(line => line.startsWith('  '))).toEqual([
    '  2 rows: no oracle id',
    '  1 row: the id of an earlier row',
    '  1 row: no rules data (layout, mana value or colour identity)',
    '  1 row: a bad keywords field',
    '  1 row: not a card',
    '  1 row: no faces',
  ]);
  expect(meta().printing_count).toBe(1);
});

test('finds the newest files under their published names, and dates prices by the name', async () => {
  shop.write('default-cards-20260911090507.jsonl.gz', zlib.gzipSync(CARDS));
  shop.write('default-cards-20260801090507.json', JSON.stringify([bulkCard(1)]));
  shop.write('oracle-cards-20260912090507.jsonl.gz', jsonLines([bulkCard(1)]));
  shop.write('rulings-20260911090036.jsonl.gz', jsonLines([RULING]));
  shop.write('MagicCompRules 20260417.txt', SAMPLE_RULES);
  shop.write('meta.json', '{"asOf": "2020-01-01"}');
  await shop.build();
  expect(meta()).toMatchObject({
    printing_count: 50,
    prices_as_of: '2026-09-11',
    rules_date: '2026-01-15',
  });
  expect(queryFile(liveDataFileIn(shop.dataDir), 'SELECT * FROM rulings')).toEqual([RULING]);
});

test('the version follows cards, sets and rules, but not prices, rulings or row order', async () => {
  const cards = [bulkCard(1), bulkCard(2)];
  await shop.buildCards(cards);
  const {version, updated_at} = meta();
  shop.write('rulings.jsonl', jsonLines([RULING]));
  await shop.buildCards([bulkCard(2, {prices: {usd: '9.00'}}), bulkCard(1)]);
  expect(meta()).toMatchObject({version, updated_at});
  expect(shop.query('SELECT max(price_cents) AS cents FROM printings')).toEqual([{cents: 900}]);

  const versions = new Set([version]);
  for (const [name, contents] of [
    ['cards.jsonl', jsonLines([cards[0], bulkCard(2, {legalities: {modern: 'banned'}})])],
    ['sets.json', JSON.stringify([SET])],
    ['rules.txt', SAMPLE_RULES],
  ]) {
    shop.write(name!, contents!);
    await shop.build();
    versions.add(meta().version!);
  }
  expect(versions.size).toBe(4);
  expect(meta().updated_at! > updated_at!).toBe(true);
});

test('a card file on its own keeps the sets, rules and rulings', async () => {
  shop.write('sets.json', JSON.stringify([SET]));
  shop.write('rules.txt', SAMPLE_RULES);
  shop.write('rulings.jsonl', jsonLines([RULING]));
  await shop.buildCards([bulkCard(1)]);
  const {version, rules_date} = meta();
  await shop.build({folder: null, cards: shop.write('newer', jsonLines([bulkCard(1)]))});
  expect(meta()).toMatchObject({version, rules_date});
  expect(queryFile(liveDataFileIn(shop.dataDir), 'SELECT * FROM rulings')).toEqual([RULING]);
});

test('builds again only when an input changed or the catalogue is damaged', async () => {
  await shop.buildCards([bulkCard(1)]);
  expect(await shop.build()).toContain('up to date');
  fs.truncateSync(catalogueFileIn(shop.dataDir), 5000);
  expect(await shop.build()).toContain('Built');
  expect(await shop.buildCards([bulkCard(2)])).toContain('Built');
  expect(fs.readdirSync(shop.dataDir)).toHaveLength(3);
});

test('clears the draft of a build that was killed, and leaves that of a running one', async () => {
  const drafts = [2 ** 22 + 1, process.pid].map(pid => path.join(shop.dataDir, `draft-${pid}-x`));
  drafts.forEach(draft => fs.mkdirSync(draft, {recursive: true}));
  await shop.buildCards([bulkCard(1)]);
  expect(drafts.map(draft => fs.existsSync(draft))).toEqual([false, true]);
});

test('sample cards are used with no folder, and never replace real ones', async () => {
  expect(await shop.build({folder: null})).toContain('invented sample cards');
  await shop.buildCards([bulkCard(1)]);
  expect(meta()).toMatchObject({sample: 0, rules_date: null});

  expect(await shop.build({folder: null})).toContain('stays as it is');
  await expect(shop.build({sample: true})).rejects.toThrow('never replace');
  new Sqlite(catalogueFileIn(shop.dataDir)).exec('UPDATE meta SET schema = 0').close();
  await expect(shop.build({folder: null})).rejects.toThrow('another version');
  expect(meta()).toMatchObject({sample: 0, printing_count: 1});
});

test('an installed package keeps its data outside itself', () => {
  const installed = path.join(shop.folder, 'node_modules', 'card-companion');
  expect(dataFolder({}, installed)).not.toContain(shop.folder);
  expect(dataFolder({}, shop.folder)).toBe(path.join(shop.folder, 'data'));
  expect(dataFolder({DATA_DIR: shop.dataDir}, installed)).toBe(shop.dataDir);
});

test('card data is sought in CARD_DATA_DIR, then in the project, then beside it', () => {
  const project = path.join(shop.folder, 'project');
  expect(cardDataFolder({}, project)).toBeUndefined();
  for (const place of ['shared/card-data', 'project/card-data']) {
    const file = shop.write(`${place}/cards.jsonl`, '');
    expect(cardDataFolder({}, project)).toBe(path.dirname(file));
  }
  expect(cardDataFolder({CARD_DATA_DIR: shop.dataDir}, project)).toBe(shop.dataDir);
});
