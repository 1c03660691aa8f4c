import Papa from 'papaparse';
import {Refusal} from '../errors';
import type {Field} from './aliases';
import type {ParsedList, ImportTarget, ListRow, RowBatch} from './rows';
import type {TableHeader} from './tableHeader';
import {recordBatches, type TableRecord} from './tableRecords';
import {cellAt, rowReader} from './tableRow';

const ALWAYS_USED: Field[] = [
  'name',
  'simpleName',
  'quantity',
  'addedQuantity',
  'playset',
  'foilQuantity',
  'cardId',
  'set',
  'collectorNumber',
  'exportedBy',
];
const USED: Record<ImportTarget, Field[]> = {
  deck: [...ALWAYS_USED, 'board', 'category', 'sideboarded', 'maybeboarded'],
  collection: [
    ...ALWAYS_USED,
    'foil',
    'traits',
    'condition',
    'tags',
    'folder',
    'ownership',
    'proxy',
  ],
};

/** Fields that are read from all of their columns; the others from the preferred one. */
const GATHERED: Field[] = ['foilQuantity', 'set', 'foil', 'traits', 'tags', 'folder'];

/** Cells past the header mean that a cell was split. Only a name's own commas can be mended. */
const fittedToHeader = ({index, cells}: TableRecord, header: TableHeader): string[] => {
  let length = cells.length;
  while (length > header.titles.length && cells[length - 1]!.trim() === '') {
    length--;
  }
  const surplus = length - header.titles.length;
  if (surplus <= 0) {
    return cells;
  }
  const name = header.columns.name[0]!;
  const pieces = cells.slice(name, name + surplus + 1);
  if (header.delimiter !== ',' || !pieces.slice(1).every(piece => piece.startsWith(' '))) {
    throw new Refusal(
      `Line ${index + 1} has more cells than the header. Put quotation marks around any cell ` +
        `that holds "${header.delimiter}", and try again.`,
    );
  }
  return [...cells.slice(0, name), pieces.join(','), ...cells.slice(name + surplus + 1)];
};

function* rowBatches(
  lines: readonly string[],
  header: TableHeader,
  target: ImportTarget,
): Generator<RowBatch> {
  const readRows = rowReader(header, target);
  const namePosition = header.columns.name[0]!;
  // Above the header stand titles, which are dropped, but also cards if a sort has moved it down.
  const above = lines.slice(0, header.index).flatMap((line, index) => {
    const cells = Papa.parse<string[]>(line, {delimiter: header.delimiter}).data[0] ?? [];
    return readRows(cells, index + 1, line).filter(row => row.names[0] && row.quantity > 0);
  });
  yield {rows: above, share: 0};

  for (const records of recordBatches(lines, header.index + 1, header)) {
    const rows: ListRow[] = [];
    for (const record of records) {
      const cells = fittedToHeader(record, header);
      // Files that were joined repeat the header.
      const isHeader = cellAt(cells, namePosition) === header.titles[namePosition];
      if (!isHeader) {
        rows.push(...readRows(cells, record.index + 1, lines[record.index]!));
      }
    }
    yield {rows, share: (records[records.length - 1]!.index + 1) / lines.length};
  }
}

export const readTable = (
  lines: readonly string[],
  header: TableHeader,
  target: ImportTarget,
): ParsedList => {
  const used = USED[target].flatMap(field =>
    GATHERED.includes(field) ? header.columns[field] : header.columns[field].slice(0, 1),
  );
  return {
    title: null,
    unusedColumns: header.titles.filter((title, position) => title && !used.includes(position)),
    keepsUnknownIds: header.columns.exportedBy.length > 0,
    batches: rowBatches(lines, header, target),
  };
};
