import {openTestDatabase} from '../../../test/support/catalogues';
import {describeWithRealData} from '../../../test/support/realData';
import {abilitiesOf} from '../../domain/abilities';
import type {Face} from '../../domain/card';
import {inOrder, matchingSet, turnOf} from '../../domain/cardDetail';
import {runsOf} from '../../domain/textRuns';
import type {Database} from '../connection';
import {readCardDetail, readPrintings, readTermRules} from './detail';

describeWithRealData('card detail', () => {
  let db: Database;
  beforeAll(async () => {
    db = await openTestDatabase('real');
  });
  afterAll(() => db.close());

  const detailOf = async (name: string, set = '%') => {
    const printing = await db.first<{id: string}>(
      `SELECT p.id FROM cat.cards c JOIN cat.printings p USING (card_key)
       WHERE c.name LIKE ? AND p.set_code LIKE ? AND NOT c.is_extra ORDER BY p.printing_key`,
      [name, set],
    );
    return (await readCardDetail(db, printing!.id))!;
  };
  const statuses = async (name: string, set?: string) =>
    Object.fromEntries((await detailOf(name, set)).standings.map(s => [s.format, s.status]));

  test('an unknown id has no detail and no printings', async () => {
    expect(await readCardDetail(db, "no' such card")).toBeNull();
    expect(await readPrintings(db, "no' such card")).toEqual([]);
  });

  test('Black Lotus is restricted in Vintage and banned in Legacy and Commander', async () => {
    const found = await statuses('Black Lotus');
    expect(found).toMatchObject({vintage: 'restricted', legacy: 'banned', commander: 'banned'});
    expect(Object.keys(found)).toHaveLength(22);
    expect(Object.keys(found).slice(0, 4)).toEqual(['standard', 'pioneer', 'modern', 'commander']);
  });

  test("a collectors' printing keeps its card's legality", async () => {
    expect(await statuses('Armageddon', 'ced')).toMatchObject({legacy: 'legal', vintage: 'legal'});
  });

  test('a status that the data lacks is unknown', async () => {
    expect((await statuses('Mana Crypt')).commander).toBeNull();
  });

  test.each([
    ['Fire // Ice', 90, 90],
    ['Never // Return', -90, -90],
    ['Ticket Booth //%', 90, 90],
    ['Nezumi Graverobber //%', 180, 180],
    ['Invasion of Innistrad //%', 90, 0],
    ['Chaotic Aether', 90, 90],
    ['Jace Beleren', 0, 0],
    ['Bonecrusher Giant //%', 0, 0],
  ])('%s turns by %i degrees, and its back by %i', async (name, front, back) => {
    const card = await detailOf(name);
    expect([turnOf(card, 'front'), turnOf(card, 'back')]).toEqual([front, back]);
  });

  test("Forest's printings come newest first, and can be ordered by price and searched", async () => {
    const forest = await detailOf('Forest', 'lea');
    const printings = await readPrintings(db, forest.id);
    expect(printings).toHaveLength(894);
    const dates = printings.map(printing => printing.releasedAt);
    expect(dates).toEqual([...dates].sort().reverse());

    for (const [order, sign] of [['cheapest', 1] as const, ['dearest', -1] as const]) {
      const prices = inOrder(printings, order).map(p => p.priceCents ?? p.foilPriceCents);
      const known = prices.filter(price => price !== null).sort((a, b) => sign * (a - b));
      expect(known.length).toBeGreaterThan(10);
      expect(prices).toEqual([...known, ...Array(894 - known.length).fill(null)]);
    }

    expect(new Set(matchingSet(printings, 'urza’s SAGA').map(p => p.setCode))).toEqual(
      new Set(['usg']),
    );
    expect(matchingSet(printings, `lea #${forest.collectorNumber}`)).toContainEqual(
      expect.objectContaining({id: forest.id}),
    );
  });

  test('a keyword leads to its section of the rules', async () => {
    const {terms} = await detailOf('Serra Angel');
    expect(terms).toEqual([
      {word: 'flying', number: '702.9'},
      {word: 'vigilance', number: '702.20'},
    ]);
    const passages = await readTermRules(db, '702.9');
    expect(passages.map(({number}) => number)).toEqual(['702.9', '702.9a', '702.9b', '702.9c']);
    expect((await detailOf('Lotus Cobra')).terms).toEqual([
      {word: 'landfall', number: 'glossary:Ability Word', isAbilityWord: true},
    ]);
  });

  test.each([
    ['Altar of Dementia', 'mills', 'Mill'],
    ['Brazen Buccaneers', 'explores', 'Explore'],
    ['Bake into a Pie', 'Food', 'Food Token'],
    ['Balemurk Leech', 'Eerie', 'Ability Word'],
  ])('on %s, "%s" opens %s', async (name, word, title) => {
    const {faces, terms} = await detailOf(name);
    const {term} = abilitiesOf(faces[0]!, terms).flatMap(({text, links}) =>
      links.filter(({start, end}) => text.slice(start, end) === word),
    )[0]!;
    expect((await readTermRules(db, term.number))[0]!.title).toBe(title);
  });

  test("every card's costs and rules text are drawn with no raw symbol left", async () => {
    const faces = await db.all<Face>(
      `SELECT coalesce(face.value ->> 'name', c.name) AS name,
              coalesce(face.value ->> 'manaCost', c.mana_cost) AS manaCost,
              coalesce(face.value ->> 'oracleText', c.oracle_text, '') AS oracleText
       FROM cat.cards c LEFT JOIN json_each(c.faces) face`,
    );
    expect(faces.length).toBeGreaterThan(31_000);
    const {terms} = await detailOf('Akroma, Angel of Wrath');
    const isLeftRaw = (face: Face) =>
      [
        ...runsOf(face.manaCost, []),
        ...abilitiesOf(face, terms).flatMap(({text, italics, links}) =>
          runsOf(text, [...italics, ...links]),
        ),
      ].some(run => /[{}]/.test(run.text));
    expect(faces.filter(isLeftRaw)).toEqual([]);
  });
});
