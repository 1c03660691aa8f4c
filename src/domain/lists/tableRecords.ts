import Papa from 'papaparse';
import {Refusal} from '../errors';
import {BATCH_LINES} from './rows';
import type {TableHeader} from './tableHeader';

export interface TableRecord {
  /** The place of its first line, from 0. A quoted cell can run over several. */
  index: number;
  cells: string[];
}

const lineCount = (cells: readonly string[]): number => cells.join('').split('\n').length;

/** People type `1, "Dina, Soul Steeper"`, but CSV reads a quote only right after the delimiter. */
const withTightQuotes = (text: string, delimiter: string): string =>
  text.includes(`${delimiter} "`)
    ? text.replace(new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2')
    : text;

/** Splits the lines from `start` into cells, a batch at a time. */
export function* recordBatches(
  lines: readonly string[],
  start: number,
  {delimiter}: TableHeader,
): Generator<TableRecord[]> {
  let index = start;
  while (index < lines.length) {
    const end = Math.min(index + BATCH_LINES, lines.length);
    const text = withTightQuotes(lines.slice(index, end).join('\n'), delimiter);
    const {data, errors} = Papa.parse<string[]>(`${text}\n`, {delimiter, newline: '\n'});
    // The last record is the empty one after the final line break, or one whose quoted cell runs
    // on past this batch, which the next batch starts with.
    data.pop();
    const oneLineEach = data.length === end - index;
    const records = data.map(cells => {
      const record = {index, cells};
      index += oneLineEach ? 1 : lineCount(cells);
      return record;
    });
    const [error] = errors;
    if (error && (error.code !== 'MissingQuotes' || records.length === 0)) {
      const line = (records[error.row ?? 0]?.index ?? index) + 1;
      throw new Refusal(
        `Line ${line} has a quotation mark that is not closed properly. Correct it and try again.`,
      );
    }
    yield records;
  }
}
