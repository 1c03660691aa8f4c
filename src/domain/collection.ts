import type {CardSummary} from './card';
import type {Condition, TagGroup} from './records';
import type {Filter} from './search/query';
import {countOf, dayInWords} from './wording';

export const CONDITION_NAMES: Record<Condition, string> = {
  NM: 'Near mint',
  LP: 'Lightly played',
  MP: 'Moderately played',
  HP: 'Heavily played',
  DMG: 'Damaged',
};

/** Copies that agree in these belong in one entry. */
export interface EntryKind {
  cardId: string;
  condition: Condition;
  foil: boolean;
}

export interface Copies extends EntryKind {
  groups: TagGroup[];
}

export interface Entry extends Copies {
  id: string;
}

/** An entry as a filter shows it: `groups` are the copies that match, `hidden` its others. */
export interface ShownEntry extends Entry {
  hidden: TagGroup[];
  card: CardSummary;
  unitCents: number | null;
}

export const TAG_MODES = ['exact', 'atLeast', 'exclude', 'anyOf'] as const;
export type TagMode = (typeof TAG_MODES)[number];

/** Which copies are shown. All of its parts must hold; the empty one shows everything. */
export interface CollectionFilter {
  /** As typed, so it may hold terms such as `t:goblin` and `tag:trade`. */
  text?: string;
  filters?: Filter[];
  untagged?: boolean;
}

export const isNarrowing = ({text = '', filters = [], untagged}: CollectionFilter): boolean =>
  text.trim() !== '' || filters.length > 0 || !!untagged;

/** The name of the one tag that a filter asks for, or '' if it asks for none or several. */
export const soleTagOf = ({filters = []}: CollectionFilter): string => {
  const names = filters.flatMap(filter =>
    filter.field === 'tag' && filter.mode !== 'exclude' ? filter.values : [],
  );
  return names.length === 1 ? names[0]! : '';
};

/** Some of the entries shown: these, or all but these. */
export interface Selection {
  allBut: boolean;
  ids: string[];
}

export const ALL_SHOWN: Selection = {allBut: true, ids: []};

export const NONE_SELECTED: Selection = {allBut: false, ids: []};

export const isSelected = ({allBut, ids}: Selection, id: string): boolean =>
  ids.includes(id) !== allBut;

export const withToggled = ({allBut, ids}: Selection, id: string): Selection => ({
  allBut,
  ids: ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
});

export const COLLECTION_SORTS = {
  name: 'Name',
  value: 'Highest value',
  price: 'Highest price each',
  quantity: 'Most copies',
  manaValue: 'Mana value',
  set: 'Set and number',
  changed: 'Recently changed',
} as const;
export type CollectionSort = keyof typeof COLLECTION_SORTS;

export interface Totals {
  entries: number;
  copies: number;
  cents: number;
  /** Entries with no price, which count as nothing. */
  unpriced: number;
  /** The dates of the oldest and the newest price in `cents`. */
  oldestPrice: string | null;
  newestPrice: string | null;
}

export const sizeInWords = ({copies, entries}: Totals): string =>
  `${countOf(copies, 'copy', 'copies')} in ${countOf(entries, 'entry', 'entries')}`;

/** How far a value can be trusted: "Prices from 16 May 2026 · 3 entries unpriced". */
export const priceNote = ({oldestPrice, newestPrice, unpriced}: Totals): string => {
  const days = [...new Set([oldestPrice, newestPrice])].flatMap(day =>
    day ? dayInWords(day) : [],
  );
  return [
    days.length > 0 && `Prices from ${days.join(' to ')}`,
    unpriced > 0 && `${countOf(unpriced, 'entry', 'entries')} unpriced`,
  ]
    .filter(Boolean)
    .join(' · ');
};
