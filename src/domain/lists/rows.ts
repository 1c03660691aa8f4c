import type {Board, Condition} from '../records';

export type ImportTarget = 'deck' | 'collection';

/** Cells that could not be understood, as written. Their fields hold a stand-in until corrected. */
export interface UnreadCells {
  quantity?: string;
  condition?: string;
  foil?: string;
}

/** What one line of a list says, before any card is looked up. */
export interface ListRow {
  /** From 1, as an editor or spreadsheet counts. */
  lineNumber: number;
  text: string;
  /** The names that the line gives, the fullest first. */
  names: string[];
  /** A printing's id in lower case, or ''. */
  cardId: string;
  /** Set codes or names, the most reliable first. */
  sets: string[];
  collectorNumber: string;
  quantity: number;
  board: Board;
  foil: boolean;
  condition: Condition;
  tags: string[];
  unread: UnreadCells | null;
  /** Why the line is left out, or null. */
  skipReason: string | null;
}

/** Rows, and the share of the list that has been read with them. */
export interface RowBatch {
  rows: ListRow[];
  share: number;
}

export interface ParsedList {
  title: string | null;
  unusedColumns: string[];
  /** Our own export: an id that the catalogue lacks is a card from another catalogue, and is kept. */
  keepsUnknownIds: boolean;
  /** Parsed as they are asked for, so that a screen can breathe in between. */
  batches: Iterable<RowBatch>;
}

export const BATCH_LINES = 500;

export const SKIP_REASONS = {
  maybe: 'Maybeboard, not part of the deck',
  tokens: 'Listed as a token, not part of the deck',
  companion: 'The companion is also in the sideboard, and counts once',
  secondFace: 'The second face of a card that has its own line',
  notOwned: 'On a list of cards not owned',
  otherGame: 'A card of another game',
  proxy: 'Marked as a proxy',
  noCopies: 'The quantity is 0',
  notACard: 'A total or a note, not a card',
  heading: 'A heading, not a card',
  byUser: 'Skipped by you',
} as const;
