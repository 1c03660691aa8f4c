import {nameKey} from '../folding';
import {aliasKey, SECTIONS, type Section} from './aliases';
import {BATCH_LINES, SKIP_REASONS} from './rows';
import type {ParsedList, ImportTarget, ListRow, RowBatch} from './rows';
import {readTextLine} from './textLine';

const COMMANDER_DECK_SIZE = 100;
const LONGEST_HEADING = 40;

const TITLE = /^(?:\/\/\s*)?(?:deck )?name\s*[:=]\s*(.+)/i;
const ABOUT_TITLE = /^name\s+(.+)/i;
const COMMENT = /^(\/\/|#|[-=_*]{3,}$)/;

/** "Sideboard", "SIDEBOARD:", "//Sideboard", "Creatures (12)", "24 Lands". */
const headingOf = (line: string): Section | undefined =>
  line.length > LONGEST_HEADING
    ? undefined
    : SECTIONS.get(aliasKey(line.replace(/\d+( cards)?/gi, '')));

/** A list that went through a spreadsheet has quotes around lines with commas, and empty cells. */
const tidied = (line: string): string => {
  let end = line.length;
  while (end > 0 && ',;\t '.includes(line[end - 1]!)) {
    end--;
  }
  const text = line.slice(0, end).trim();
  return text[0] === '"' && text.endsWith('"') ? text.slice(1, -1).replace(/""/g, '"') : text;
};

const copiesIn = (rows: readonly ListRow[]): number =>
  rows.reduce((sum, row) => sum + row.quantity, 0);

/** With no headings, the second of two blocks is the sideboard, unless one is a deck's commanders. */
const markSecondBlock = (blocks: ListRow[][]): void => {
  const sizes = blocks.map(copiesIn);
  const holdsCommanders = sizes[0]! + sizes[1]! === COMMANDER_DECK_SIZE && sizes.some(n => n <= 2);
  if (blocks.length === 2 && !holdsCommanders) {
    blocks[1]!.forEach(row => (row.board = 'side'));
  }
};

/** Arena lists the companion under its own heading and again in the sideboard. */
const skipRepeatedCompanions = (companions: ListRow[], sideboard: ListRow[]): void => {
  const keyOf = (row: ListRow): string => nameKey(row.names[row.names.length - 1]!);
  const inSideboard = new Set(companions.length > 0 ? sideboard.map(keyOf) : []);
  for (const companion of companions.filter(row => inSideboard.has(keyOf(row)))) {
    companion.skipReason = SKIP_REASONS.companion;
  }
};

/** Boards are only settled by the last line, so rows already given are amended at the end. */
function* rowBatches(lines: readonly string[], target: ImportTarget): Generator<RowBatch> {
  const blocks: {rows: ListRow[]; hasQuantities: boolean}[] = [];
  const companions: ListRow[] = [];
  const sideboard: ListRow[] = [];
  let rows: ListRow[] = [];
  let current: Section = 'main';
  let hasHeadings = false;
  let startsBlock = true;

  for (let index = 0; index < lines.length; index++) {
    const text = tidied(lines[index]!);
    const heading = headingOf(text);
    if (text === '') {
      startsBlock = true;
      // Some sites write no "Deck" after these short sections.
      current =
        current === 'about' || (current === 'companion' && companions[0]) ? 'main' : current;
    } else if (heading) {
      hasHeadings ||= heading !== 'about';
      current = heading === 'group' ? current : heading;
    } else if (COMMENT.test(text) || TITLE.test(text)) {
      hasHeadings ||= blocks.length > 0 && /\p{L}/u.test(text);
    } else if (current !== 'about' || !/^(name |[\w ]+=)/i.test(text)) {
      const {row, hasQuantity, section: own} = readTextLine(text, index + 1);
      const section = own && own !== 'group' ? own : current;
      hasHeadings ||= own !== undefined;
      if (section === 'side' || section === 'companion') {
        row.board = 'side';
        (section === 'side' ? sideboard : companions).push(row);
      }
      if (section === 'maybe' || (section === 'tokens' && target === 'deck')) {
        row.skipReason = SKIP_REASONS[section];
      } else if (row.quantity === 0 && !row.unread) {
        row.skipReason = SKIP_REASONS.noCopies;
      }
      if (startsBlock) {
        blocks.push({rows: [], hasQuantities: false});
        startsBlock = false;
      }
      const block = blocks[blocks.length - 1]!;
      block.rows.push(row);
      block.hasQuantities ||= hasQuantity;
      rows.push(row);
    }
    if (rows.length === BATCH_LINES) {
      yield {rows, share: index / lines.length};
      rows = [];
    }
  }

  if (!hasHeadings) {
    // In a list with quantities, a block without any is a title or a note.
    const counted = blocks.filter(block => block.hasQuantities);
    markSecondBlock((counted.length > 0 ? counted : blocks).map(block => block.rows));
  }
  skipRepeatedCompanions(companions, sideboard);
  yield {rows, share: 1};
}

const titleOf = (lines: readonly string[]): string | null => {
  const opening = lines.slice(0, 10).map(tidied);
  const pattern = opening.some(line => /^about$/i.test(line)) ? ABOUT_TITLE : TITLE;
  return opening.map(line => pattern.exec(line)?.[1]).find(Boolean) ?? null;
};

export const readTextList = (lines: readonly string[], target: ImportTarget): ParsedList => ({
  title: titleOf(lines),
  unusedColumns: [],
  keepsUnknownIds: false,
  batches: rowBatches(lines, target),
});
