import Papa from 'papaparse';
import {frontFaceOf} from '../card';
import {nameKey} from '../folding';
import type {Board, Condition} from '../records';
import {FORMULA_START, joinTags} from './cells';
import {plainCardLines, type CardLine} from './plainText';

export type ExportFormat = 'text' | 'arena' | 'csv';

/** A deck's line, or the copies of a collection entry that carry one set of tags. */
export interface ExportRow {
  cardId: string;
  quantity: number;
  /** Null, and the printing's other facts empty, for a card that the catalogue lacks. */
  name: string | null;
  layout: string;
  setCode: string;
  arenaCode: string;
  setName: string;
  collectorNumber: string;
  board: Board;
  foil: boolean;
  condition: Condition;
  tags: string[];
}

export interface ExportList {
  kind: 'deck' | 'collection';
  title: string;
  rows: ExportRow[];
}

type Column = [title: string, cell: (row: ExportRow) => string | number];

const cardColumns = (own: Column[]): Column[] => [
  ['Quantity', row => row.quantity],
  ['Name', row => row.name ?? ''],
  ['Set Code', row => row.setCode.toUpperCase()],
  ['Set Name', row => row.setName],
  ['Collector Number', row => row.collectorNumber],
  ...own,
  ['Scryfall ID', row => row.cardId],
  // Import knows our files by this column, and then keeps ids that its catalogue lacks.
  ['Exported By', () => 'Card Companion'],
];

const CSV_COLUMNS: Record<ExportList['kind'], Column[]> = {
  deck: cardColumns([['Board', row => (row.board === 'side' ? 'Sideboard' : 'Main')]]),
  collection: cardColumns([
    ['Foil', row => (row.foil ? 'foil' : 'normal')],
    ['Condition', row => row.condition],
    ['Tags', row => joinTags(row.tags)],
  ]),
};

const asCsv = ({kind, rows}: ExportList): string => {
  const columns = CSV_COLUMNS[kind];
  return Papa.unparse(
    [columns.map(([title]) => title), ...rows.map(row => columns.map(([, cell]) => cell(row)))],
    {escapeFormulae: FORMULA_START},
  );
};

const textLine = ({quantity, name, setCode, collectorNumber, foil}: ExportRow): CardLine => ({
  quantity,
  name: name ?? 'Unknown card',
  setCode,
  collectorNumber,
  foil,
});

/** Arena has no foils, its own set codes, and knows all but split cards by their front face. */
const arenaLine = (row: ExportRow): CardLine => {
  const {quantity, name, collectorNumber} = textLine(row);
  return {
    quantity,
    name: row.layout === 'split' ? name : frontFaceOf(name),
    setCode: row.arenaCode,
    collectorNumber: collectorNumber?.replace(/^A-/, ''),
  };
};

/** Rows that differ only in what a line cannot say become one line. */
const linesOf = (rows: ExportRow[], board: Board, format: 'text' | 'arena'): string => {
  const lines = new Map<string, CardLine>();
  for (const row of rows.filter(each => each.board === board)) {
    const line = format === 'arena' ? arenaLine(row) : textLine(row);
    const key = `${row.cardId}:${line.foil}`;
    line.quantity += lines.get(key)?.quantity ?? 0;
    lines.set(key, line);
  }
  return plainCardLines([...lines.values()]);
};

export const writeList = (list: ExportList, format: ExportFormat): string => {
  if (format === 'csv') {
    return `${asCsv(list)}\r\n`;
  }
  const main = linesOf(list.rows, 'main', format);
  const side = linesOf(list.rows, 'side', format);
  const sections =
    format === 'arena'
      ? [list.kind === 'deck' && `About\nName ${list.title}`, main && `Deck\n${main}`]
      : [main];
  return `${[...sections, side && `Sideboard\n${side}`].filter(Boolean).join('\n\n')}\n`;
};

/** The export as a file. A spreadsheet needs the byte order mark to read accents as UTF-8. */
export const listAsFile = (
  list: ExportList,
  format: ExportFormat,
): {name: string; mimeType: string; text: string} => {
  const stem =
    nameKey(list.title)
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? list.kind;
  const text = writeList(list, format);
  return format === 'csv'
    ? {name: `${stem}.csv`, mimeType: 'text/csv', text: `\uFEFF${text}`}
    : {name: `${stem}${format === 'arena' ? '-arena' : ''}.txt`, mimeType: 'text/plain', text};
};
