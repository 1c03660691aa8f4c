import zlib from 'node:zlib';
import fc from 'fast-check';
import {createWorkshop, jsonLines} from '../../test/support/building';
import {naming, readRecords} from './records';

const shop = createWorkshop();
afterAll(shop.remove);

const read = async (contents: string | Buffer) => {
  const records: unknown[] = [];
  await readRecords(shop.write('records', contents), record => records.push(record));
  return records;
};

const FORMS: ((records: unknown[]) => string)[] = [
  jsonLines,
  records => `\uFEFF${jsonLines(records).replaceAll('\n', '\r\n\r\n').trimEnd()}`,
  records => JSON.stringify(records),
  records => `\uFEFF\n${JSON.stringify(records, null, 2)}\n`,
];

const awkwardText = fc.string({unit: fc.constantFrom(...'{}[]",\\\n —a😀')});
const someRecords = fc.array(
  fc.record({name: awkwardText, faces: fc.array(fc.record({text: awkwardText}))}),
);

test('every form of a file gives the same records, packed or not', () =>
  fc.assert(
    fc.asyncProperty(
      someRecords,
      fc.constantFrom(...FORMS),
      fc.boolean(),
      async (records, form, gzip) => {
        const text = form(records);
        expect(await read(gzip ? zlib.gzipSync(text) : text)).toEqual(records);
      },
    ),
    {seed: 1},
  ));

test('records survive being split between pieces, mid-escape and mid-character', async () => {
  const records = Array.from({length: 4000}, (_, n) => ({text: '\\"}—😀'.repeat(n % 97)}));
  for (const form of FORMS) {
    expect(await read(form(records))).toEqual(records);
  }
});

test('an array that is cut off anywhere is refused', async () => {
  const text = JSON.stringify([{a: '}]'}, {b: [{c: 1}]}]);
  for (let length = 1; length < text.length; length++) {
    await expect(read(text.slice(0, length))).rejects.toThrow('cut short');
  }
});

test('a broken line is named by its number', () =>
  expect(read('{"a":1}\n\n{"a":\n{"a":3}\n')).rejects.toThrow('line 3 is not'));

test('a file with no end to its first record is refused before it is all in memory', () =>
  expect(read('x'.repeat(5_000_000))).rejects.toThrow('over 4 MB'));

test.each(['latin1', 'utf16le'] as const)('a file saved as %s is refused, not misread', encoding =>
  expect(naming('cards', () => read(Buffer.from('{"name":"Séance"}\n', encoding)))).rejects.toThrow(
    'not UTF-8 text',
  ),
);

test('a file that ends in the middle of a character is cut short', () =>
  expect(read(Buffer.from('{"a":1}\n{"a":"—').subarray(0, -1))).rejects.toThrow('cut short'));
