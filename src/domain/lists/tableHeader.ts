import Papa from 'papaparse';
import {Refusal} from '../errors';
import {aliasKey, COLUMNS, hasHabit, type Field} from './aliases';

const DELIMITERS = [',', ';', '\t', '|'];

/** How far down a header is looked for, below titles and notes. */
const SEARCHED_LINES = 50;
const LONGEST_HEADER = 10_000;

export interface TableHeader {
  /** The header's place among the lines, from 0. */
  index: number;
  delimiter: string;
  titles: string[];
  keys: string[];
  /** For each field, the positions of its columns, the preferred first. */
  columns: Record<Field, number[]>;
}

const KNOWN_KEYS = new Set(Object.values(COLUMNS).flat());

/** "Card #" is a number, where "Card" is a name. */
const keyOf = (title: string): string => aliasKey(title.replace(/(\S) ?#$/, '$1 number'));

const positionsOf = (aliases: readonly string[], keys: readonly (string | null)[]): number[] =>
  aliases.map(alias => keys.indexOf(alias)).filter(position => position >= 0);

const asHeader = (line: string, index: number, delimiter: string): TableHeader => {
  const titles = (Papa.parse<string[]>(line, {delimiter}).data[0] ?? []).map(cell => cell.trim());
  const keys = titles.map(keyOf);
  // "Foil (Y/N)" is the Foil column, but "Qty (trade)" must not displace a plain Count.
  const keysLessHints = titles.map((title, position) =>
    KNOWN_KEYS.has(keys[position]!) ? null : aliasKey(title.split('(')[0]!),
  );
  const columns = Object.fromEntries(
    Object.entries(COLUMNS).map(([field, aliases]) => {
      const exact = positionsOf(aliases, keys);
      return [field, exact.length > 0 ? exact : positionsOf(aliases, keysLessHints)];
    }),
  ) as TableHeader['columns'];
  // Beside a Foil column, and with no other for the set, "Printing" is the set: TappedOut's decks.
  if (columns.set.length === 0 && keys.includes('foil')) {
    columns.set = columns.foil.filter(position => keys[position] === 'printing');
    columns.foil = columns.foil.filter(position => keys[position] !== 'printing');
  }
  return {index, delimiter, titles, keys, columns};
};

export const hasCounts = ({columns}: TableHeader): boolean =>
  columns.quantity.length + columns.addedQuantity.length + columns.foilQuantity.length > 0;

const hasQuantity = (header: TableHeader): boolean =>
  hasCounts(header) || hasHabit(header.keys, 'rowPerCopy');

const knownColumns = ({columns}: TableHeader): number =>
  new Set(Object.values(columns).flat()).size;

/** Three or more cells in each line, one of them a number. A name's own comma has a space after it. */
const isBareTable = (lines: readonly string[]): boolean => {
  const opening = lines.slice(0, SEARCHED_LINES).filter(line => line.trim() !== '');
  return (
    opening.length > 0 &&
    opening.every(line => {
      const cells = line.split(/,(?! )|[;\t]/, 100).filter(cell => /^[^([]/.test(cell));
      return cells.length >= 3 && cells.some(cell => /^"?\d+"?$/.test(cell));
    })
  );
};

/** The line that names the columns, or null for a list that is not a table. */
export const findHeader = (lines: readonly string[]): TableHeader | null => {
  let incomplete: TableHeader | undefined;
  for (const [index, line] of lines.slice(0, SEARCHED_LINES).entries()) {
    const delimiters = line.length > LONGEST_HEADER ? [] : DELIMITERS;
    for (const delimiter of delimiters.filter(mark => line.includes(mark))) {
      const header = asHeader(line, index, delimiter);
      if (header.columns.name.length > 0 && hasQuantity(header)) {
        return header;
      }
      if (knownColumns(header) >= 2) {
        incomplete ??= header;
      }
    }
  }
  if (incomplete) {
    const missing = incomplete.columns.name.length === 0 ? 'Name' : 'Quantity';
    throw new Refusal(
      `The header on line ${incomplete.index + 1} has no ${missing} column. A table needs Name ` +
        'and Quantity: export it again with both, or rename the column that holds them.',
    );
  }
  if (isBareTable(lines)) {
    throw new Refusal(
      'This table has no header. Add a first line that names its columns, such as ' +
        '"Quantity,Name,Set".',
    );
  }
  return null;
};
