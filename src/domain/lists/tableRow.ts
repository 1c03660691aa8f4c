import {Refusal} from '../errors';
import type {Condition} from '../records';
import {aliasKey, foilOf, gradeOf, hasHabit, isYes, mentionsFoil, NOT_OWNED} from './aliases';
import {BOARD_CELLS, isOtherGame, sectionOfCategories, SECTIONS, type Section} from './aliases';
import {quantityOf, remembered, splitTags, unguarded} from './cells';
import {SKIP_REASONS, type ImportTarget, type ListRow, type UnreadCells} from './rows';
import {hasCounts, type TableHeader} from './tableHeader';

const PLAYSET_SIZE = 4;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const NO_NAME = /^[-:]*$/;
const REMARK = /^(#|\/\/|(grand |sub)?totals?:?$)/i;

export const cellAt = (cells: readonly string[], position: number | undefined): string => {
  const cell = position === undefined ? undefined : cells[position];
  return cell ? unguarded(cell.trim()) : '';
};

const filledCells = (cells: readonly string[], positions: readonly number[]): string[] => {
  const filled: string[] = [];
  // An indexed loop: this runs five times a row, and Hermes makes callbacks and iterators dear.
  for (let index = 0; index < positions.length; index++) {
    const cell = cellAt(cells, positions[index]);
    if (cell) {
      filled.push(cell);
    }
  }
  return filled;
};

/** Shops write more into the grade: "Near Mint Foil - Japanese", "Near Mint (NM)". */
const gradeIn = (cell: string, keys: readonly string[]): Condition | undefined => {
  if (/^-?$/.test(cell)) {
    return 'NM';
  }
  const [first = ''] = cell.split(/ foil\b| - (?=\p{L}{4,}$)| \(\w{1,3}\)$/iu, 1);
  return gradeOf(cell, keys) ?? gradeOf(first, keys);
};

/**
 * Gives the function that turns a record's cells into rows: none for a blank or a heading, several
 * if it counts foils apart. Records must come in order, as a heading places those below it.
 */
export const rowReader = (
  header: TableHeader,
  target: ImportTarget,
): ((cells: string[], lineNumber: number, text: string) => ListRow[]) => {
  const {columns, keys, titles} = header;
  const readQuantity = remembered(quantityOf);
  const readFoil = remembered(foilOf);
  const readYes = remembered(isYes);
  const readTags = remembered(splitTags);
  const readSection = remembered(cell => SECTIONS.get(aliasKey(cell)));
  const readBoard = remembered(cell => BOARD_CELLS.get(aliasKey(cell)));
  const readOtherGame = remembered(isOtherGame);
  const readCategory = remembered(sectionOfCategories);
  const readOwnership = remembered(cell => NOT_OWNED.get(aliasKey(cell)));
  const readGrade = remembered(cell => ({
    condition: gradeIn(cell, keys),
    foil: mentionsFoil(cell),
  }));
  const [countColumn] = columns.quantity;
  const isRowPerCopy = !hasCounts(header);
  const areFoilsInCount =
    hasHabit(keys, 'foilsInCount') || /^total/.test(keys[countColumn ?? -1] ?? '');
  let heading: Section = 'main';

  /** A total, a comment, or a ruled line. */
  const isRemark = (cells: string[], name: string, quantity: number | null): boolean =>
    (quantity === null && NO_NAME.test(name)) ||
    ((quantity === null || name === '' || columns.name[0] === 0) && REMARK.test(cellAt(cells, 0)));

  const sectionOf = (cells: string[], lineNumber: number): Section => {
    const sideboarded = cellAt(cells, columns.sideboarded[0]);
    if (target === 'deck' && (readQuantity(sideboarded) ?? 0) > 1) {
      throw new Refusal(
        `Line ${lineNumber} has "${sideboarded}" under ${titles[columns.sideboarded[0]!]}, which ` +
          'takes yes or no. Give the cards of the sideboard rows of their own.',
      );
    }
    if (readYes(cellAt(cells, columns.maybeboarded[0]))) {
      return 'maybe';
    }
    const own = readYes(sideboarded)
      ? 'side'
      : (readBoard(cellAt(cells, columns.board[0])) ??
        readCategory(cellAt(cells, columns.category[0])));
    return own && own !== 'group' ? own : heading;
  };

  const reasonToSkip = (cells: string[], section: Section): string | null => {
    if (filledCells(cells, columns.game).some(readOtherGame)) {
      return SKIP_REASONS.otherGame;
    }
    if (target === 'deck') {
      return section === 'maybe' || section === 'tokens' ? SKIP_REASONS[section] : null;
    }
    const isProxy =
      readYes(cellAt(cells, columns.proxy[0])) ||
      columns.traits.some(position => /proxy/i.test(cellAt(cells, position)));
    const reason = readOwnership(cellAt(cells, columns.ownership[0])) ?? (isProxy && 'proxy');
    return reason ? SKIP_REASONS[reason] : null;
  };

  const readRow = (cells: string[], lineNumber: number, text: string, count: string): ListRow => {
    const name = cellAt(cells, columns.name[0]);
    const simpleName = cellAt(cells, columns.simpleName[0]);
    const id = cellAt(cells, columns.cardId[0]).toLowerCase();
    const quantity = readQuantity(count);
    const gradeCell = cellAt(cells, columns.condition[0]);
    const grade = readGrade(gradeCell);
    const section = sectionOf(cells, lineNumber);
    let unread: UnreadCells | null = quantity === null ? {quantity: count} : null;
    if (!grade.condition) {
      unread = {...unread, condition: gradeCell};
    }
    const finishes = filledCells(cells, columns.foil);
    let foil = grade.foil;
    for (const finish of finishes) {
      const isFoil = readFoil(finish);
      foil ||= isFoil === true;
      unread = isFoil === null ? {...unread, foil: finish} : unread;
    }
    if (finishes.length === 0) {
      foil ||= columns.traits.some(position => mentionsFoil(cellAt(cells, position)));
      foil ||= name.includes('(') && mentionsFoil(name.slice(name.indexOf('(')));
    }
    let tags = filledCells(cells, columns.folder);
    for (const cell of filledCells(cells, columns.tags)) {
      tags = tags.concat(readTags(cell));
    }
    return {
      lineNumber,
      text,
      names: simpleName && simpleName !== name ? [name, simpleName] : [name],
      cardId: id && UUID.test(id) ? id : '',
      sets: filledCells(cells, columns.set),
      collectorNumber: cellAt(cells, columns.collectorNumber[0]),
      quantity: quantity ?? 0,
      board: section === 'side' || section === 'companion' ? 'side' : 'main',
      foil,
      condition: grade.condition ?? 'NM',
      tags,
      unread,
      skipReason: isRemark(cells, name, quantity)
        ? SKIP_REASONS.notACard
        : quantity === 0
          ? SKIP_REASONS.noCopies
          : reasonToSkip(cells, section),
    };
  };

  /** What is left of a count that includes the foils. Less than 0 is shown as a bad quantity. */
  const lessFoils = (count: string, foilCounts: string[]): string => {
    const total = readQuantity(count);
    const foils = foilCounts.reduce((sum, cell) => sum + (readQuantity(cell) ?? 0), 0);
    return total === null ? count : String(total - foils);
  };

  /** The row's copies, or the cell that cannot be read as it was written. */
  const countIn = (cells: string[]): string => {
    const stock = cellAt(cells, countColumn);
    const added = cellAt(cells, columns.addedQuantity[0]);
    const size = readYes(cellAt(cells, columns.playset[0])) ? PLAYSET_SIZE : 1;
    if (added === '' && size === 1) {
      return stock;
    }
    const parts = [stock, added].filter(Boolean);
    return (
      parts.find(part => readQuantity(part) === null) ??
      String(size * parts.reduce((sum, part) => sum + readQuantity(part)!, 0))
    );
  };

  return (cells, lineNumber, text) => {
    const written = countIn(cells);
    if (readQuantity(written) === null) {
      const filled = cells.map(cell => cell.trim()).filter(Boolean);
      const named = filled.length === 1 ? readSection(filled[0]!) : undefined;
      // "Total" and "Creatures" are left to be shown as remarks.
      if (filled.length === 0 || (named && named !== 'group')) {
        heading = named ?? heading;
        return [];
      }
    }
    const foilCounts = filledCells(cells, columns.foilQuantity).filter(
      cell => readQuantity(cell) !== 0,
    );
    if (foilCounts.length === 0) {
      return [readRow(cells, lineNumber, text, isRowPerCopy ? '1' : written)];
    }
    const count = areFoilsInCount ? lessFoils(written, foilCounts) : written;
    const foilRows = foilCounts.map(cell => ({
      ...readRow(cells, lineNumber, text, cell),
      foil: true,
    }));
    return count === '' || readQuantity(count) === 0
      ? foilRows
      : [readRow(cells, lineNumber, text, count), ...foilRows];
  };
};
