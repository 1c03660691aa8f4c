import fs from 'node:fs';
import path from 'node:path';
import {imagePath, RARITIES} from '../../../src/domain/card';
import {queryFile} from '../../../test/support/building';
import {builtDataDir, catalogueOf} from '../../../test/support/catalogues';
import {samplePrintings} from './printings';

const column = (sql: string) => queryFile(catalogueOf('sample'), sql).flatMap(Object.values);

test('every sample printing is usable', () => {
  expect(column('SELECT count(*) FROM printings')).toEqual([samplePrintings().length]);
});

test('they cover every layout and rarity, and 23 formats', () => {
  const layouts = `normal split flip transform modal_dfc meld leveler class case saga adventure mutate
    prototype battle planar scheme vanguard token double_faced_token emblem augment host art_series
    reversible_card prepare front_card`;
  expect(new Set(samplePrintings().map(card => card.layout))).toEqual(
    new Set(layouts.split(/\s+/)),
  );
  expect(new Set(column('SELECT rarity FROM printings'))).toEqual(new Set(RARITIES));
  expect(column('SELECT format FROM formats')).toHaveLength(23);
});

test('they use every kind of symbol', () => {
  const text = JSON.stringify(samplePrintings());
  const kinds =
    'T Q E P PW CHAOS A TK D X Y Z 0 ½ 100 1000000 ∞ C S L W/U G/U/P C/W 2/W W/P C/P H HW HR';
  expect(kinds.split(' ').filter(symbol => !text.includes(`{${symbol}}`))).toEqual([]);
});

test('every side has a picture', () => {
  const paths = [
    ...column('SELECT id FROM printings').map(id => imagePath(String(id), 'front')),
    ...column('SELECT id FROM printings WHERE has_back').map(id => imagePath(String(id), 'back')),
  ];
  const dataDir = builtDataDir('sample');
  expect(paths.filter(file => !fs.existsSync(path.join(dataDir, file)))).toEqual([]);
});
