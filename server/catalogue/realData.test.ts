import {createWorkshop, queryFile} from '../../test/support/building';
import {catalogueOf, sharedPath} from '../../test/support/catalogues';
import {describeWithRealData} from '../../test/support/realData';

describeWithRealData('the real catalogue', () => {
  const query = (sql: string) => queryFile(catalogueOf('real'), sql);

  test('holds every printing under its card', () => {
    expect(query('SELECT card_count, printing_count, prices_as_of, sample FROM meta')).toEqual([
      {card_count: 31154, printing_count: 93537, prices_as_of: '2026-05-16', sample: 0},
    ]);
    expect(
      query(`SELECT count(*) AS n FROM cards c JOIN printings p USING (card_key)
             WHERE printing_key - newest_printing BETWEEN 0 AND printing_count - 1`),
    ).toEqual([{n: 93537}]);
  });

  test('finds a rule by a phrase', () => {
    expect(
      query(`SELECT number FROM rules_search JOIN rules ON rule_key = rules_search.rowid
             WHERE rules_search MATCH '"flying is an evasion"'`),
    ).toEqual([{number: '702.9a'}]);
  });
});

describeWithRealData('files as they are published', () => {
  const shop = createWorkshop();
  afterAll(shop.remove);
  const build = (name: string) => shop.build({cards: sharedPath('card-data-odd', name)});
  const printings = () => shop.query('SELECT count(*) AS n FROM printings')[0]!.n as number;

  test('cards with every field are all read', async () => {
    expect(await build('verbatim-cards.jsonl')).not.toContain('Left out');
    expect(printings()).toBe(94);
    expect(
      shop.query(`SELECT name, faces, has_back FROM cards JOIN printings USING (card_key)
                  WHERE name LIKE 'Zndrsplt%' AND set_code = 'sld'`),
    ).toEqual([{name: 'Zndrsplt, Eye of Wisdom', faces: null, has_back: 1}]);
  });

  test('cards that another tool saved again keep their faces and rarity', async () => {
    await build('verbatim-cards.jsonl');
    expect(shop.query(`SELECT name FROM cards WHERE name LIKE '% // %' AND faces IS NULL`)).toEqual(
      [],
    );
    expect(
      shop.query(`SELECT rarity, faces ->> '$[0].defense' AS defense, faces ->> '$[1].oracleText' AS back
                  FROM cards JOIN printings USING (card_key) WHERE name LIKE 'Invasion of Belenon%'`),
    ).toEqual([{rarity: 'uncommon', defense: '5', back: 'Creatures you control get +1/+1.'}]);
  });

  test('one JSON array is read', async () => {
    await build('cards-as-array.json');
    expect(printings()).toBe(require(sharedPath('card-data-odd', 'cards-as-array.json')).length);
  });

  test('incomplete rows are counted by cause, and nothing is made of them', async () => {
    const before = printings();
    await expect(build('incomplete-cards.jsonl.gz')).rejects.toThrow(
      /no usable cards \(4,172 rows: no oracle id; 385 rows: no rules data/,
    );
    expect(printings()).toBe(before);
  });
});
