import fs from 'node:fs';
import {sharedPath} from '../../test/support/catalogues';
import {describeWithRealData} from '../../test/support/realData';
import {parseRules} from './rulesText';

const TEXT = `These rules are effective as of March 3, 2025.
Contents
7. Extras
702. Keywords
Glossary
Credits
7. Extras
702. Keywords
702.1 Words stand for rules.
Example: Soaring is one.
     A second paragraph.
702.2. Soaring
702.2a. It soars (see rule 702.1.)
702.2aa Late additions take two letters.
Glossary

Soaring
1. A keyword.
2. A pastime.

Credits
Nobody`;

test.each(['\n', '\r\n', '\r'])('reads the tree, examples and glossary with %j line ends', end => {
  const {date, sections} = parseRules(TEXT.replaceAll('\n', end));
  expect(date).toBe('2025-03-03');
  expect(sections.map(Object.values)).toEqual([
    ['7', null, 'Extras', ''],
    ['702', '7', 'Keywords', ''],
    ['702.1', '702', '', 'Words stand for rules.\nExample: Soaring is one.\nA second paragraph.'],
    ['702.2', '702', 'Soaring', ''],
    ['702.2a', '702.2', '', 'It soars (see rule 702.1.)'],
    ['702.2aa', '702.2', '', 'Late additions take two letters.'],
    ['glossary', null, 'Glossary', ''],
    ['glossary:Soaring', 'glossary', 'Soaring', '1. A keyword.\n2. A pastime.'],
  ]);
});

test('refuses other text, and rules that are cut short', () => {
  expect(() => parseRules('<html>Not found</html>')).toThrow('no numbered rules');
  expect(() => parseRules(TEXT.slice(0, -20))).toThrow('ends before');
});

describeWithRealData('the published rules', () => {
  test.each([
    ['card-data/rules.txt', '2026-04-17'],
    ['card-data-odd/rules-bare-cr.txt', '2026-01-16'],
  ])('%s has every rule once, under a parent, with every example', (name, effective) => {
    const text = fs.readFileSync(sharedPath(name), 'utf8');
    const {date, sections} = parseRules(text);
    const numbers = sections.map(section => section.number);
    const known = new Set(numbers);
    const under = (parent: string | null) => sections.filter(section => section.parent === parent);

    expect(date).toBe(effective);
    expect(numbers.filter(number => /^\d+\./.test(number))).toEqual(
      text.match(/^\d{3}\.\d+[a-z]*/gm),
    );
    expect(sections.filter(({parent}) => parent && !known.has(parent))).toEqual([]);
    expect(under(null).map(section => section.number)).toEqual([...'123456789', 'glossary']);
    expect(
      under('702')
        .filter(rule => !rule.title)
        .map(rule => rule.number),
    ).toEqual(['702.1']);
    expect(under('glossary').length).toBeGreaterThan(700);
    expect(under('glossary').filter(term => /\.$/.test(term.title))).toEqual([]);
    expect(sections.flatMap(({body}) => body.match(/^Example:/gm) ?? [])).toHaveLength(
      text.match(/^\s*Example:/gm)!.length,
    );
  });
});
