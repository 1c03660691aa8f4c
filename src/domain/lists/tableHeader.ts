import Papa from 'papaparse';
import {Refusal} from '../errors';
import {aliasKey, COLUMNS, type Field} from './aliases';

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

const asHeader = (line: string, index: number, delimiter: string): TableHeader => {
  const titles = (Papa.parse<string[]>(line, {delimiter}).data[0] ?? []).map(cell => cell.trim());
  const keys = titles.map(aliasKey);
  const columns = Object.fromEntries(
    Object.entries(COLUMNS).map(([field, aliases]) => [
      field,
      aliases.map(alias => keys.indexOf(alias)).filter(position => position >= 0),
    ]),
  ) as TableHeader['columns'];
  return {index, delimiter, titles, keys, columns};
};

const hasQuantity = ({columns}: TableHeader): boolean =>
  columns.quantity.length + columns.foilQuantity.length > 0;

const knownColumns = ({columns}: TableHeader): number =>
  new Set(Object.values(columns).flat()).size;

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
  return null;
};
