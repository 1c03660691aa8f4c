import fs from 'node:fs';
import zlib from 'node:zlib';
import fc from 'fast-check';
import {SAMPLE_SETS, samplePrintings} from '../../../server/catalogue/sample/printings';
import {type Cards, openTestDatabase, sharedPath} from '../../../test/support/catalogues';
import {
  type NaiveCard,
  priceHolds,
  type RawCard,
  readNaively,
  searchNaively,
  setHolds,
  shownPrinting,
  type UserData,
} from '../../../test/support/naiveSearch';
import {CATALOGUE_FIELDS, randomFilters} from '../../../test/support/randomQueries';
import {describeWithRealData} from '../../../test/support/realData';
import {tagKey} from '../../domain/records';
import {type Filter, type SearchQuery, SORT_KEYS} from '../../domain/search/query';
import type {Database} from '../connection';
import {countCards, findCards, ownedPrintingCondition} from '.';

const SEED = Number(process.env.SEED ?? 20);
const TAGS = ['Binder', 'Trade', 'Große Kiste'];

const rawCards = (cards: Cards): RawCard[] =>
  cards === 'sample'
    ? (samplePrintings().map(card => ({
        released_at: SAMPLE_SETS.find(set => set.code === card.set)!.released_at,
        ...card,
      })) as RawCard[])
    : zlib
        .gunzipSync(fs.readFileSync(sharedPath('card-data', 'cards.jsonl.gz')))
        .toString()
        .trim()
        .split('\n')
        .map(line => JSON.parse(line));

/** Owns, tags and re-prices some printings, among rows that must not count. */
const addUserData = async (db: Database, raws: RawCard[]): Promise<UserData> => {
  const user: UserData = {owned: new Map(), quotes: new Map()};
  await db.write(async tx => {
    for (const name of [...TAGS, 'Deleted']) {
      await tx.run(
        'INSERT INTO tags (id, name, name_key, color, updated_at, deleted) VALUES (?, ?, ?, ?, 0, ?)',
        [name, name, tagKey(name), 'blue', Number(name === 'Deleted')],
      );
    }
    for (const [at, {id}] of [{id: 'unknown-card'}, ...raws].entries()) {
      if (at % 5 === 0) {
        const tags = TAGS.filter((_, bit) => (at >> bit) & 1);
        const deleted = at % 7 === 1;
        const groups = [
          {tagIds: tags.slice(0, 1), copies: 1},
          {tagIds: [...tags.slice(1), 'Deleted', 'unknown-tag'], copies: 1},
        ];
        await tx.run(
          `INSERT INTO entries (id, card_id, quantity, condition, foil, tag_groups, updated_at, deleted)
           VALUES (?, ?, 2, 'NM', 0, ?, 0, ?)`,
          [id, id, JSON.stringify(groups), Number(deleted)],
        );
        if (!deleted) {
          user.owned.set(id, tags);
        }
      }
      if (at % 6 === 0) {
        const [plain, foil] = [at % 4 ? null : at % 2300, at % 5 ? 110 : null];
        const isStale = at % 7 === 2;
        await tx.run('INSERT INTO price_quotes VALUES (?, ?, ?, ?, 0)', [
          id,
          plain,
          foil,
          isStale ? '2001-01-01' : '2999-01-01',
        ]);
        if (!isStale) {
          user.quotes.set(id, plain ?? foil);
        }
      }
    }
  });
  return user;
};

/** Pieces of names and rules texts as people type them: cut short, from the middle, in quotes. */
const randomText = (cards: NaiveCard[]) => {
  const piece = fc
    .tuple(
      fc.constantFrom(...cards),
      fc.nat(40),
      fc.nat(40),
      fc.integer({min: 1, max: 4}),
      fc.nat(5),
      fc.constantFrom('whole', 'bare', 'inside', 'quoted'),
    )
    .map(([card, which, from, length, cut, style]) => {
      if (style === 'whole') {
        return card.names[which % card.names.length]!;
      }
      const lines = [...card.names, ...card.texts];
      const words = lines[which % lines.length]!.split(' ');
      const run = words
        .slice(from % words.length)
        .slice(0, length)
        .join(' ');
      const typed = run.slice(style === 'inside' ? 1 : 0, Math.max(1, run.length - cut));
      return style === 'quoted' ? `"${typed}"` : typed.toUpperCase();
    })
    // In a phrase the signs of numbers count, which the naive reading does not know.
    .filter(text => !text.startsWith('"') || !/\d|[ "]x[ "]/.test(text));
  return fc.array(piece, {minLength: 1, maxLength: 2}).map(pieces => pieces.join(' '));
};

const agreeOn = (which: Cards, numRuns: number) => () => {
  const options = {
    seed: SEED,
    numRuns: numRuns * Number(process.env.RUNS ?? 1),
    unbiased: true,
    endOnFailure: true,
  };
  let db: Database;
  let cards: NaiveCard[];

  beforeAll(async () => {
    db = await openTestDatabase(which);
    const raws = rawCards(which);
    cards = readNaively(raws, await addUserData(db, raws));
  }, 180_000);
  afterAll(() => db.close());

  const filters = (most: number) =>
    randomFilters(
      cards.map(card => card.values),
      [...CATALOGUE_FIELDS, 'tag', 'owned', 'set', 'rarity', 'price'],
      most,
    );

  const expectAgreement = async (parts: fc.Arbitrary<SearchQuery>) => {
    let found = 0;
    const settings = fc.record({
      extras: fc.boolean(),
      sort: fc.constantFrom(undefined, undefined, ...SORT_KEYS),
      descending: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(parts, settings, fc.nat(100), async (part, setting, depth) => {
        const query = {...part, ...setting};
        const expected = searchNaively(cards, query);
        expect(await countCards(db, query)).toBe(expected.length);
        for (const offset of [0, Math.floor((expected.length * depth) / 100)]) {
          const {count, rows} = await findCards(db, query, {offset, limit: 200});
          expect(count).toBe(expected.length);
          expect(rows.map(row => `${row.id} ${row.priceCents}`)).toEqual(
            expected.slice(offset, offset + 200),
          );
        }
        found += Math.sign(expected.length);
      }),
      options,
    );
    expect(found).toBeGreaterThan(options.numRuns / 5);
  };

  it(
    'finds, shows and sorts the same printings for random filters',
    () => expectAgreement(fc.record({filters: filters(4)})),
    300_000,
  );

  it(
    'finds and ranks the same cards for random text',
    () =>
      expectAgreement(
        fc.record({
          text: randomText(cards),
          filters: fc.oneof(fc.constant([]), fc.constant([]), filters(1)),
        }),
      ),
    300_000,
  );

  it(
    'tests set, artist, rarity and price on the printing itself for the collection',
    () =>
      fc.assert(
        fc.asyncProperty(filters(3), async chosen => {
          const ownTest = (filter: Filter) => (printing: NaiveCard['printings'][0]) => {
            switch (filter.field) {
              case 'price':
                return priceHolds(filter, printing) !== Boolean(filter.exclude);
              case 'set':
              case 'artist':
              case 'rarity':
                return filter.values.length === 0 || setHolds(filter, [printing[filter.field]]);
              default:
                return true;
            }
          };
          const onCards = chosen.filter(
            ({field}) => !['price', 'set', 'artist', 'rarity'].includes(field),
          );
          const expected = cards
            .filter(card => shownPrinting(card, {filters: onCards}))
            .flatMap(card =>
              chosen.reduce((left, filter) => left.filter(ownTest(filter)), card.printings),
            );
          const rows = await db.read(async sql => {
            const {text: where, params} = await ownedPrintingCondition(sql, {filters: chosen});
            return sql.all<{id: string}>(
              `SELECT p.id FROM cat.printings p JOIN cat.cards c USING (card_key) WHERE ${where}`,
              params,
            );
          });
          expect(
            rows
              .map(row => row.id)
              .sort()
              .join(),
          ).toBe(
            expected
              .map(printing => printing.id)
              .sort()
              .join(),
          );
        }),
        {...options, numRuns: options.numRuns / 4},
      ),
    300_000,
  );
};

describe('search against a naive reading, on the sample cards', agreeOn('sample', 600));
describeWithRealData('search against a naive reading, on the real cards', agreeOn('real', 40));
