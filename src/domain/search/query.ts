import type {LegalityStatus} from '../legality';

export type SetMode = 'exact' | 'atLeast' | 'exclude' | 'anyOf' | 'within';

export type SetField =
  | 'identity'
  | 'color'
  | 'type'
  | 'keyword'
  | 'format'
  | 'set'
  | 'rarity'
  | 'artist'
  | 'tag'
  | 'cost';

export interface SetFilter {
  field: SetField;
  mode: SetMode;
  values: string[];
  /** For `format` only; legal when left out. */
  status?: LegalityStatus;
}

export type NumberField = 'power' | 'toughness' | 'manaValue' | 'price';
export type NumberOperator = '=' | '>=' | '<=';

export interface NumberFilter {
  field: NumberField;
  op: NumberOperator;
  /** A price is in dollars. */
  value: number | '*';
  exclude?: boolean;
}

export interface OwnedFilter {
  field: 'owned';
  value: boolean;
}

export type Filter = SetFilter | NumberFilter | OwnedFilter;

export type SortKey = 'relevance' | 'name' | 'manaValue' | 'price' | 'newest';

/** A whole search as one serialisable value. All of its parts must hold. */
export interface SearchQuery {
  /** As typed, so it may hold terms such as `t:goblin`. */
  text?: string;
  filters?: Filter[];
  extras?: boolean;
  sort?: SortKey;
  descending?: boolean;
}
