import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {catalogueOf} from '../support/catalogues';
import {writeEdition} from '../support/editions';
import {checkRelease, packAssets} from '../../scripts/phoneAssets';

const API = 'https://cards.example';

let folder: string;
beforeAll(() => (folder = fs.mkdtempSync(path.join(os.tmpdir(), 'assets-'))));
afterAll(() => fs.rmSync(folder, {recursive: true}));

const withPrintings = (count: number) =>
  writeEdition(path.join(folder, 'counted'), {version: 'v', sample: 0, printing_count: count});

it('lets a release go only with more than 80,000 printings', () => {
  expect(() => checkRelease(catalogueOf('sample'), API)).toThrow(/more than 80,000/);
  expect(() => checkRelease(withPrintings(80_000), API)).toThrow(/has 80,000 printings/);
  expect(() => checkRelease(withPrintings(80_001), API)).not.toThrow();
});

it.each(['', 'http://cards.example', 'cards.example', 'https://'])(
  'refuses a release whose API address is "%s"',
  address => expect(() => checkRelease(withPrintings(90_000), address)).toThrow(/https:\/\//),
);

it('refuses to pack a catalogue that the app could not read', () =>
  expect(() =>
    packAssets(writeEdition(path.join(folder, 'other'), {version: 'v', schema: 0}), folder),
  ).toThrow(/another schema/));
