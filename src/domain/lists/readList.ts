import {Refusal} from '../errors';
import {groupDigits} from '../wording';
import type {ParsedList, ImportTarget} from './rows';
import {findHeader} from './tableHeader';
import {readTable} from './tableList';
import {readTextList} from './textList';

export const LIST_LINE_LIMIT = 200_000;
const LIST_MEGABYTE_LIMIT = 50;

export const refuseOversize = (bytes: number): void => {
  if (bytes > LIST_MEGABYTE_LIMIT * 1024 * 1024) {
    throw new Refusal(`This is over ${LIST_MEGABYTE_LIMIT} MB. Split it and import each part.`);
  }
};

const SAVE_AS_UTF8 = 'Save it as "CSV UTF-8" or as UTF-8 text, and import that.';

/** How files that are not card lists begin. */
const WRONG_KINDS: [RegExp, string][] = [
  [/^PK\p{Cc}/u, `This is a workbook or a zip archive. ${SAVE_AS_UTF8}`],
  [/^(%PDF|\{\\rtf)/, 'This is a formatted document. Copy the list out of it and paste it.'],
  [
    /^<[?!a-z]/i,
    'This is an XML or HTML file, such as a .dek deck. Export the list as text or CSV instead.',
  ],
  [/^(\{\s*"|\[\s*[{"])/, 'This is a JSON file. Export the list as text or CSV instead.'],
  [/^https?:\S+\s*$/, 'This is a link. Open it, export the list as text, and paste that.'],
];

const refuseWrongKind = (text: string): void => {
  const start = text.slice(0, 500).trimStart();
  const wrongKind = WRONG_KINDS.find(([beginning]) => beginning.test(start));
  if (wrongKind) {
    throw new Refusal(wrongKind[1]);
  }
  // Every platform reads files as UTF-8, which leaves these marks on anything else.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new Refusal(
      `This is not UTF-8 text: it has another encoding, or is not text at all. ${SAVE_AS_UTF8}`,
    );
  }
};

const linesOf = (text: string): string[] => {
  const lines = (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text)
    .trimEnd()
    .split('\n', LIST_LINE_LIMIT + 1);
  if (lines.length > LIST_LINE_LIMIT) {
    throw new Refusal(
      `This has over ${groupDigits(LIST_LINE_LIMIT)} lines. Split it and import each part.`,
    );
  }
  // A list copied from a chat may come with its code fence.
  return text.includes('```') ? lines.map(line => (/^```\w*$/.test(line) ? '' : line)) : lines;
};

/** Reads a deck list or a table of cards, or throws a `Refusal` that names the cause and the fix. */
export const readList = (text: string, target: ImportTarget): ParsedList => {
  refuseOversize(text.length);
  refuseWrongKind(text);
  const lines = linesOf(text[0] === '\uFEFF' ? text.slice(1) : text);
  const header = findHeader(lines);
  return header ? readTable(lines, header, target) : readTextList(lines, target);
};
