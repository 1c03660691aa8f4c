import Papa from 'papaparse';
import {Refusal} from '../errors';
import {aliasKey, foilOf, gradesFor, isYes, NOT_OWNED_FOLDERS, SECTIONS} from './aliases';
import type {Field} from './aliases';
import {quantityOf, remembered, splitTags, unguarded} from './cells';
import {SKIP_REASONS} from './rows';
import type {ParsedList, ImportTarget, ListRow, RowBatch, UnreadCells} from './rows';
import type {TableHeader} from './tableHeader';
import {recordBatches, type TableRecord} from './tableRecords';

const ALWAYS_USED: Field[] = [
  'name',
  'simpleName',
  'quantity',
  'foilQuantity',
  'cardId',
  'set',
  'collectorNumber',
  'exportedBy',
];
const USED: Record<ImportTarget, Field[]> = {
  deck: [...ALWAYS_USED, 'board', 'sideboarded'],
  collection: [...ALWAYS_USED, 'foil', 'condition', 'tags', 'folder', 'folderKind', 'proxy'],
};

/** Fields that are read from all of their columns; the others from the preferred one. */
const GATHERED: Field[] = ['set', 'foil', 'tags', 'folder'];

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const NO_NAME = /^[-:]*$/;
const REMARK = /^(#|\/\/|(grand |sub)?totals?:?$)/i;

const cellAt = (cells: readonly string[], position: number | undefined): string => {
  const cell = position === undefined ? undefined : cells[position];
  return cell ? unguarded(cell.trim()) : '';
};

const filledCells = (cells: readonly string[], positions: readonly number[]): string[] =>
  positions.map(position => cellAt(cells, position)).filter(Boolean);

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

/** Gives the function that turns a record's cells into rows: two if it counts foils apart. */
const rowReader = (
  {columns, keys}: TableHeader,
  target: ImportTarget,
): ((cells: string[], lineNumber: number, text: string) => ListRow[]) => {
  const grades = gradesFor(keys);
  const readQuantity = remembered(quantityOf);
  const readFoil = remembered(foilOf);
  const readYes = remembered(isYes);
  const readTags = remembered(splitTags);
  const readSection = remembered(cell => SECTIONS.get(aliasKey(cell.split(',')[0]!)));
  const isNotOwned = remembered(cell => NOT_OWNED_FOLDERS.includes(aliasKey(cell)));
  // Shops write the finish into the grade: "Near Mint Foil".
  const readGrade = remembered(cell => {
    const grade = cell.replace(/ foil$/i, '');
    return {
      condition: /^-?$/.test(grade) ? ('NM' as const) : grades.get(aliasKey(grade)),
      foil: grade !== cell,
    };
  });

  /** A total, a comment, or a ruled line. */
  const isRemark = (cells: string[], name: string, quantity: number | null): boolean =>
    (quantity === null && NO_NAME.test(name)) ||
    ((quantity === null || name === '' || columns.name[0] === 0) && REMARK.test(cellAt(cells, 0)));

  const reasonToSkip = (cells: string[]): string | null => {
    if (target === 'deck') {
      const section = readSection(cellAt(cells, columns.board[0]));
      return section === 'maybe' || section === 'tokens' ? SKIP_REASONS[section] : null;
    }
    if (isNotOwned(cellAt(cells, columns.folderKind[0]))) {
      return SKIP_REASONS.notOwned;
    }
    return readYes(cellAt(cells, columns.proxy[0])) ? SKIP_REASONS.proxy : null;
  };

  const readRow = (cells: string[], lineNumber: number, text: string, count: string): ListRow => {
    const name = cellAt(cells, columns.name[0]);
    const simpleName = cellAt(cells, columns.simpleName[0]);
    const id = cellAt(cells, columns.cardId[0]).toLowerCase();
    const quantity = readQuantity(count);
    const gradeCell = cellAt(cells, columns.condition[0]);
    const grade = readGrade(gradeCell);
    const section = readSection(cellAt(cells, columns.board[0]));
    let unread: UnreadCells | null = quantity === null ? {quantity: count} : null;
    if (!grade.condition) {
      unread = {...unread, condition: gradeCell};
    }
    let foil = grade.foil;
    for (const finish of filledCells(cells, columns.foil)) {
      const isFoil = readFoil(finish);
      foil ||= isFoil === true;
      unread = isFoil === null ? {...unread, foil: finish} : unread;
    }
    let tags = filledCells(cells, columns.folder);
    for (const cell of filledCells(cells, columns.tags)) {
      tags = tags.concat(readTags(cell));
    }
    const isSide =
      section === 'side' ||
      section === 'companion' ||
      readYes(cellAt(cells, columns.sideboarded[0]));
    return {
      lineNumber,
      text,
      names: simpleName && simpleName !== name ? [name, simpleName] : [name],
      cardId: id && UUID.test(id) ? id : '',
      sets: filledCells(cells, columns.set),
      collectorNumber: cellAt(cells, columns.collectorNumber[0]),
      quantity: quantity ?? 0,
      board: isSide ? 'side' : 'main',
      foil,
      condition: grade.condition ?? 'NM',
      tags,
      unread,
      skipReason: isRemark(cells, name, quantity)
        ? SKIP_REASONS.notACard
        : quantity === 0
          ? SKIP_REASONS.noCopies
          : reasonToSkip(cells),
    };
  };

  return (cells, lineNumber, text) => {
    const count = cellAt(cells, columns.quantity[0]);
    const foilCount = cellAt(cells, columns.foilQuantity[0]);
    const row = readRow(cells, lineNumber, text, count);
    if (foilCount === '' || readQuantity(foilCount) === 0) {
      return [row];
    }
    const foilRow = {...readRow(cells, lineNumber, text, foilCount), foil: true};
    return count === '' || readQuantity(count) === 0 ? [foilRow] : [row, foilRow];
  };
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
      if (!isHeader && cells.some(cell => cell.trim() !== '')) {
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
