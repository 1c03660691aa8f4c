import {setFinderOver} from './setFinder';

const find = setFinderOver(
  Object.entries({
    leb: 'Limited Edition Beta',
    '3ed': 'Revised Edition',
    '4ed': 'Fourth Edition',
    m10: 'Magic 2010',
    khm: 'Kaldheim',
    khc: 'Kaldheim Commander',
    pip: 'Fallout',
    plst: 'The List',
  }).map(([code, name]) => ({
    code,
    name,
    setType: 'expansion',
    parentCode: null,
    arenaCode: null,
    mtgoCode: null,
  })),
);

test.each([
  ['Beta', ['leb']],
  ['Revised', ['3ed']],
  ['4th Edition', ['4ed']],
  ['Magic 2010 (M10)', ['m10']],
  ['2010 Core Set', ['m10']],
  ['Commander: Kaldheim', ['khc']],
  ['Kaldheim - Showcase', ['khm']],
  ['Universes Beyond: Fallout', ['pip']],
  ['The List Reprints', ['plst']],
  ['Kaldheim Art Series', []],
  ['Kaldheim - Commander', ['khc']],
])('a shop\'s "%s" is %j', (name, codes) => {
  expect(find([name]).codes).toEqual(codes);
});
