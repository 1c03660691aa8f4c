import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {hasRealData, openTestDatabase, sharedPath} from '../../../test/support/catalogues';
import {describeWithRealData} from '../../../test/support/realData';
import {matchingLine} from '../../domain/search/highlight';
import type {SearchQuery} from '../../domain/search/query';
import type {Database} from '../connection';
import {findCards, nearestNames, suggestValues} from '.';

const casesIn = (file: string) =>
  hasRealData
    ? fs
        .readFileSync(sharedPath('cases', file), 'utf8')
        .trim()
        .split('\n')
        .map(line => JSON.parse(line))
    : [{}];

describeWithRealData('search on the real cards', () => {
  let db: Database;
  beforeAll(async () => {
    db = await openTestDatabase('real');
  });
  afterAll(() => db.close());

  const hitsOf = async (query: SearchQuery) =>
    (await findCards(db, query, {offset: 0, limit: Infinity})).rows;
  const namesOf = async (text: string) => (await hitsOf({text})).map(hit => hit.name);

  it.each(casesIn('filters.jsonl'))(
    'gives the expected cards for $query',
    async ({query, count, sha256}) => {
      const ids = (await hitsOf(query)).map(hit => hit.oracleId).sort();
      expect(ids).toHaveLength(count);
      expect(createHash('sha256').update(ids.join('\n')).digest('hex')).toBe(sha256);
    },
  );

  it.each(casesIn('text.jsonl'))('answers $text as expected', async ({text, first, has}) => {
    const names = await namesOf(text);
    expect(first ? names.slice(0, 1) : names).toEqual(
      expect.arrayContaining([first ?? has ?? []].flat()),
    );
  });

  it.each([
    ['o:lim-dul', "Lim-Dûl's Paladin"],
    ['id=u', 'Island'],
    ['id:rgw', 'Emrakul, the Promised End'],
    ['t:adventure', 'Order of Midnight // Alter Fate'],
    ['m={1}{U}', 'Far // Away'],
    ['m=2b', 'Far // Away'],
    ['mv=5', 'Far // Away'],
    ['m={2}{G}{U/G/P}{U}', 'Tamiyo, Compleated Sage'],
    ['pow=*', 'Tarmogoyf'],
    ['pow=0', 'Ornithopter'],
    ['pow>=10', 'Emrakul, the Promised End'],
    ['restricted:vintage banned:legacy', 'Black Lotus'],
    ['f:legacy', 'Armageddon'],
    ['"{T}: Add {G}"', 'Llanowar Elves'],
    ['a:guay', 'Bitterblossom'],
  ])('finds by %s the card %s, once', async (text, name) => {
    expect((await namesOf(text)).filter(found => found === name)).toHaveLength(1);
  });

  it.each([
    ['id=c', 'Eldrazi Skyspawner'],
    ['c=c', 'Delver of Secrets // Insectile Aberration'],
    ['pow=0', 'Tarmogoyf'],
    ['pow<=100', 'Tarmogoyf'],
    ['pow<=9', 'Emrakul, the Promised End'],
    ['-1/-1', 'Hardened Scales'],
    ['{T}', 'Twiddle'],
    ['o:goyf', 'Tarmogoyf'],
  ])('does not find by %s the card %s', async (text, name) => {
    expect(await namesOf(name)).toContain(name);
    expect(await namesOf(text)).not.toContain(name);
  });

  it('goes from A to Z through the names that start with the text, then through the others', async () => {
    const names = await namesOf('tide');
    const others = names.slice(names.findIndex(name => !name.startsWith('Tide')));
    expect(others.slice(0, 4)).toEqual(others.slice(0, 4).sort());
    expect(others.indexOf('Barkchannel Pathway // Tidechannel Pathway')).toBeLessThan(
      others.indexOf('High Tide'),
    );
  });

  it.each(['W/U', 'U/B', 'B/R', 'R/G', 'G/W', 'W/B', 'U/R', 'B/G', 'R/W', 'G/U', 'G/U/P'])(
    'finds {%s} in rules text whichever colour is typed first',
    async symbol => {
      const printed = await namesOf(`{${symbol}}`);
      expect(printed.length).toBeGreaterThan(0);
      expect(await namesOf(`{${symbol.replace(/(.)\/(.)/, '$2/$1')}}`)).toEqual(printed);
    },
  );

  it('does not take a symbol for the first letter of a name', async () => {
    expect(await hitsOf({text: '{T}'})).toEqual(await hitsOf({text: '{T}', sort: 'name'}));
  });

  it('puts every card first when its whole name is typed', async () => {
    const cards = await db.all<{name: string}>(
      `SELECT name FROM cat.cards WHERE NOT is_extra AND (card_key % 20 = 0 OR name GLOB '*[^a-zA-Z ,''-]*')`,
    );
    const lost = [];
    for (const {name} of cards) {
      const {rows} = await findCards(db, {text: name}, {offset: 0, limit: 1});
      if (rows[0]?.name !== name) {
        lost.push([name, rows[0]?.name]);
      }
    }
    expect(lost).toEqual([]);
  });

  it('never loses a card while its rules text is typed within quotes', async () => {
    const typed = '"Counter target spell unless its controller pays {3}."';
    for (let length = 1; length <= typed.length; length++) {
      for (const key of ['', 'o:']) {
        const text = `mana leak ${key}${typed.slice(0, length)}`;
        expect([text, await namesOf(text)]).toEqual([text, expect.arrayContaining(['Mana Leak'])]);
      }
    }
  });

  it.each(['"draw a card"', '+1/+1 trample', '{Q}', 'o:lim-dul', 'owners hand'])(
    'has a line to show for every card that %s finds by its rules text',
    async text => {
      const unexplained = (await hitsOf({text})).filter(hit => !matchingLine(hit, text));
      expect(unexplained.map(hit => hit.name)).toEqual([]);
    },
  );

  it.each([
    ['lightnig bolt', 'Lightning Bolt'],
    ['lightningbolt', 'Lightning Bolt'],
    ['sol rnig', 'Sol Ring'],
    ['tarmogoif t:creature', 'Tarmogoyf'],
    ['jace the mind sculpter', 'Jace, the Mind Sculptor'],
    ['insectile abberation', 'Delver of Secrets // Insectile Aberration'],
    ['kounterspell', 'Counterspell'],
  ])('offers for %s the name %s', async (text, name) => {
    expect((await nearestNames(db, text))[0]).toBe(name);
  });

  it.each([
    ['type', 'gob', 'Goblin'],
    ['type', 'worker', 'Assembly-Worker'],
    ['keyword', 'FIRST', 'First strike'],
    ['set', 'neo', 'neo'],
    ['set', 'neon dyn', 'neo'],
    ['set', 'dominaria', 'dom'],
    ['artist', 'guay', 'Rebecca Guay'],
  ] as const)('suggests as the %s for %s first %s', async (field, typed, value) => {
    expect((await suggestValues(db, field, typed))[0]?.value).toBe(value);
  });
});
