import fs from 'node:fs';
import fc from 'fast-check';
import {openTestDatabase, sharedPath} from '../../../test/support/catalogues';
import {describeWithRealData} from '../../../test/support/realData';
import {crossReferences} from '../../domain/rules';
import {findRules, readRulesPage} from './rules';

const marked = ({text, hits}) => hits.map(({start, end}) => text.slice(start, end));

test('no text is an error, and every hit lies inside its excerpt', async () => {
  const db = await openTestDatabase('sample');
  const piece = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom('"', '*', 'NOT', 'the', 'a', '(', '100.1', '{T}', ':'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece), async pieces => {
      for (const {excerpt} of await findRules(db, pieces.join(' '))) {
        expect(marked(excerpt)).not.toContain('');
      }
    }),
    {seed: 8},
  );
  expect((await findRules(db, 'the '.repeat(2500))).length).toBeGreaterThan(0);
  await db.close();
});

test('cross-references are found in each of their forms', () => {
  const body =
    'See rule 702.9b, rules 601.2a–h and 118.5. See rule 510, and section 8. Pay 100 life.';
  expect(crossReferences(body).map(({number}) => number)).toEqual([
    '702.9b',
    '601.2a',
    '118.5',
    '510',
    '8',
  ]);
});

describeWithRealData('the real rules', () => {
  let db;
  beforeAll(async () => {
    db = await openTestDatabase('real');
  });
  afterAll(() => db.close());

  const walk = async number => {
    const reached = [];
    for (const rule of (await readRulesPage(db, number)).rules) {
      reached.push(rule.number, ...(rule.isBranch ? await walk(rule.number) : []));
    }
    return reached;
  };

  test('every numbered rule is reachable in the tree, once and in order', async () => {
    const text = fs.readFileSync(sharedPath('card-data', 'rules.txt'), 'utf8');
    const published = text.match(/^\d{3}\.\d+[a-z]*/gm);
    const reached = await walk(null);
    expect(published.length).toBeGreaterThan(3000);
    expect(reached.filter(number => /^\d{3}\./.test(number))).toEqual(published);
    expect(reached).toContain('glossary:Trample');
  });

  test('a subrule opens on the page that holds it', async () => {
    const {trail, rules} = await readRulesPage(db, '702.9b');
    expect(trail.map(rule => rule.title)).toEqual([
      'Additional Rules',
      'Keyword Abilities',
      'Flying',
    ]);
    expect(rules.map(rule => rule.number)).toEqual(['702.9a', '702.9b', '702.9c']);
    expect(await readRulesPage(db, '999.9')).toBeNull();
  });

  test.each(['704.5g', 'Rule 704.5G.', ' 704.5g '])('%j puts that rule first', async text => {
    expect((await findRules(db, text))[0].number).toBe('704.5g');
  });

  test('a keyword finds its own section and definition first, highlighted', async () => {
    const [first, second] = await findRules(db, 'deathtou');
    expect([first.number, second.number].sort()).toEqual(['702.2', 'glossary:Deathtouch']);
    expect(marked(first.title)).toEqual(['Deathtouch']);
  });

  test('no excerpt is cut inside a symbol', async () => {
    for (const {excerpt} of await findRules(db, 'mana cost')) {
      expect(excerpt.text.replace(/\{[^{}]+\}/g, '')).not.toMatch(/[{}]/);
    }
  });

  test('a phrase with a straight apostrophe finds the curly one', async () => {
    const [hit] = await findRules(db, '"owner\'s graveyard"');
    expect(marked(hit.excerpt)[0]).toBe('owner’s graveyard');
  });
});
