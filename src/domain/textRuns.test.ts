import fc from 'fast-check';
import gameOutlines from '../assets/generated/gameOutlines';
import {spokenText, symbolsOf} from './mana';
import {lookOf, SYMBOL_LOOKS} from './symbolLooks';
import {runsOf} from './textRuns';

const PAIRS = 'W/U W/B U/B U/R B/R B/G R/G R/W G/W G/U'.split(' ');
const PUBLISHED = [
  ...'T Q E P PW CHAOS A TK D X Y Z ½ 100 1000000 ∞ W U B R G C S L H HW HR C/P'.split(' '),
  ...Array.from({length: 21}, (_, amount) => String(amount)),
  ...PAIRS.flatMap(pair => [pair, `${pair}/P`]),
  ...[...'WUBRG'].flatMap(color => [`C/${color}`, `2/${color}`, `${color}/P`]),
];

describe('symbols', () => {
  test('all 84 have an outline and words of their own', () => {
    expect(PUBLISHED).toHaveLength(84);
    expect([...SYMBOL_LOOKS.keys()].sort()).toEqual([...PUBLISHED].sort());
    const looks = [...SYMBOL_LOOKS.values()];
    expect(new Set(looks.map(look => look.words)).size).toBe(84);
    for (const {glyph} of looks.flatMap(look => look.parts)) {
      expect(gameOutlines[glyph]).toMatch(/^M[-\d Mlq]{20,}$/);
    }
  });

  test('a hybrid Phyrexian symbol is one symbol in two colours', () => {
    expect(symbolsOf('{2}{G}{G/U/P}{U}')).toEqual(['2', 'G', 'G/U/P', 'U']);
    expect(lookOf('G/U/P')!.parts.map(part => part.color)).toEqual(['G', 'U']);
  });

  test('a hybrid is found in either order and letter case', () => {
    expect(lookOf('u/w')).toBe(lookOf('W/U'));
  });

  test('are spoken as words', () => {
    expect(spokenText('{2}{W/P}, {T}: Add {NEW}.')).toBe(
      '2 generic mana, Phyrexian white mana, tap: Add NEW.',
    );
  });
});

describe('runsOf', () => {
  test('keeps an unknown symbol as readable text', () => {
    expect(runsOf('Pay {NEW}{G}', [])).toEqual([
      {text: 'Pay {NEW}', isSymbol: false, marks: []},
      {text: 'G', isSymbol: true, marks: []},
    ]);
  });

  test('loses no text, cuts no symbol and marks just the marked text', () => {
    const piece = fc.constantFrom('a', ' ', '{', '}', '{T}', '{G/U/P}', '{?}', '\n');
    const mark = fc.record({start: fc.integer({min: -2, max: 40}), end: fc.nat(60)});
    fc.assert(
      fc.property(fc.array(piece), fc.array(mark, {maxLength: 4}), (pieces, marks) => {
        const text = pieces.join('');
        const runs = runsOf(text, marks);
        const sources = runs.map(run => (run.isSymbol ? `{${run.text}}` : run.text));
        expect(sources.join('')).toBe(text);
        expect(runs.filter(run => run.isSymbol).map(run => run.text)).toEqual(
          symbolsOf(text).filter(lookOf),
        );
        const byCharacter = runs.flatMap((run, index) => [...sources[index]].map(() => run));
        byCharacter.forEach((run, at) => {
          if (!run.isSymbol) {
            expect(run.marks).toEqual(marks.filter(({start, end}) => start <= at && at < end));
          }
        });
      }),
      {seed: 4, numRuns: 300},
    );
  });
});
