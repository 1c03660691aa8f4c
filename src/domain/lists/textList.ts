import {totalCopies} from '../analysis';
import {nameKey} from '../folding';
import {aliasKey, EXTRA_DECK_HEADING, sectionOfCategories, SECTIONS, type Section} from './aliases';
import {BATCH_LINES, SKIP_REASONS} from './rows';
import type {ParsedList, ImportTarget, ListRow, RowBatch} from './rows';
import {readTextLine} from './textLine';

const COMMANDER_DECK_SIZE = 100;
const MOST_COMMANDERS = 2;
const SMALLEST_DECK = 40;
const LARGEST_SIDEBOARD = 15;
const LONGEST_HEADING = 40;

const TITLE = /^(?:\/\/\s*)?(?:deck )?name\s*[:=]\s*(.+)/i;
const ABOUT_TITLE = /^name\s+(.+)/i;
// LAYOUT lines hold the arrangement of XMage's editor.
const COMMENT = /^(\/\/|#|[-=_*]{3,}$|LAYOUT (MAIN|SIDEBOARD):)/;

/** "Sideboard", "SIDEBOARD:", "//Sideboard", "Creatures (12)", "24 Lands", "60 cards". */
const headingOf = (line: string): Section | undefined => {
  if (line.length > LONGEST_HEADING) {
    return undefined;
  }
  const words = line.replace(/(\W)\d+ cards|\(x\d+\)|\d+/gi, '$1');
  return SECTIONS.get(aliasKey(words)) ?? (EXTRA_DECK_HEADING.test(line) ? 'side' : undefined);
};

/** A list that went through a spreadsheet has quotes around lines with commas, and empty cells. */
const tidied = (line: string): string => {
  let end = line.length;
  while (end > 0 && ',;\t '.includes(line[end - 1]!)) {
    end--;
  }
  const text = line.slice(0, end).trim();
  return text[0] === '"' && text.endsWith('"') ? text.slice(1, -1).replace(/""/g, '"') : text;
};

/** A category's own heading, which the card below it names too. Each one ends the board before. */
const categoryHeadingOf = (line: string, next: string | undefined): Section | undefined => {
  if (line === '' || !next?.includes(`[${line}`)) {
    return undefined;
  }
  const section = sectionOfCategories(readTextLine(tidied(next), 0).categories);
  return section === undefined || section === 'group' ? 'main' : section;
};

interface Block {
  rows: ListRow[];
  /** Those without a quantity. */
  bareRows: ListRow[];
  /** A heading or its first line says where it belongs. */
  isPlaced: boolean;
}

const hasQuantities = ({rows, bareRows}: Block): boolean => rows.length > bareRows.length;

/** Where only the first lines of blocks lack a quantity, they are headings, though "Greed" is a card. */
const skipOwnHeadings = (blocks: Block[]): boolean => {
  const headed = blocks.filter(block => block.bareRows.length > 0);
  const areHeadings =
    headed.length > 1 &&
    headed.every(
      block =>
        hasQuantities(block) && block.bareRows.length === 1 && block.bareRows[0] === block.rows[0],
    );
  for (const {rows} of areHeadings ? headed : []) {
    rows[0]!.skipReason = SKIP_REASONS.heading;
  }
  return areHeadings;
};

/** Some sites end a list with its commanders, in a block below the sideboard. Takes that block out. */
const takeClosingCommanders = (blocks: Block[]): void => {
  const last = blocks[blocks.length - 1];
  if (last && blocks.length > 2 && !last.isPlaced) {
    const copies = totalCopies(last.rows);
    if (
      copies <= MOST_COMMANDERS &&
      totalCopies(blocks[0]!.rows) + copies === COMMANDER_DECK_SIZE
    ) {
      blocks.pop()!.rows.forEach(row => (row.board = 'main'));
    }
  }
};

/** With no headings, the second of two blocks is the sideboard, unless they are parts of one deck. */
const markSecondBlock = (blocks: ListRow[][]): void => {
  const [first = 0, second = 0] = blocks.map(totalCopies);
  const isHundred = first + second === COMMANDER_DECK_SIZE;
  // A sealed pool's sideboard has any size, but follows a whole deck.
  const isOneDeck =
    second > LARGEST_SIDEBOARD
      ? isHundred || first < SMALLEST_DECK
      : isHundred && Math.min(first, second) <= MOST_COMMANDERS;
  if (blocks.length === 2 && !isOneDeck) {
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
  const blocks: Block[] = [];
  const companions: ListRow[] = [];
  const sideboard: ListRow[] = [];
  let rows: ListRow[] = [];
  let current: Section = 'main';
  let hasHeadings = false;
  let startsBlock = true;
  let followsHeading = false;

  for (let index = 0; index < lines.length; index++) {
    const text = tidied(lines[index]!);
    const heading = categoryHeadingOf(text, lines[index + 1]) ?? headingOf(text);
    if (text === '') {
      startsBlock = true;
      // Some sites write no "Deck" after these short sections.
      current =
        current === 'about' || (current === 'companion' && companions[0]) ? 'main' : current;
    } else if (heading) {
      hasHeadings ||= heading !== 'about';
      followsHeading = true;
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
        blocks.push({rows: [], bareRows: [], isPlaced: followsHeading || own !== undefined});
      }
      startsBlock = false;
      followsHeading = false;
      const block = blocks[blocks.length - 1]!;
      block.rows.push(row);
      if (!hasQuantity) {
        block.bareRows.push(row);
      }
      rows.push(row);
    }
    if (rows.length === BATCH_LINES) {
      yield {rows, share: index / lines.length};
      rows = [];
    }
  }

  takeClosingCommanders(blocks);
  if (!skipOwnHeadings(blocks) && !hasHeadings) {
    // In a list with quantities, a block without any is a title or a note.
    const counted = blocks.filter(hasQuantities);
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
