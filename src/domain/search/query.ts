import {z} from 'zod';
import {LEGALITY_STATUSES, type LegalityStatus} from '../legality';

export type SetMode = 'exact' | 'atLeast' | 'exclude' | 'anyOf' | 'within';

export const SET_FIELDS = [
  'identity',
  'color',
  'type',
  'keyword',
  'format',
  'set',
  'rarity',
  'artist',
  'tag',
  'cost',
] as const;
export type SetField = (typeof SET_FIELDS)[number];

export interface SetFilter {
  field: SetField;
  mode: SetMode;
  values: string[];
  /** For `format` only; legal when left out. */
  status?: LegalityStatus;
  /** What to call values that are codes, such as a set's. A search ignores it. */
  names?: Record<string, string>;
}

/** The modes that a field offers, in the order of the filter sheet. */
export const modesOf = (field: SetField): SetMode[] => [
  'exact',
  'atLeast',
  'exclude',
  ...(field === 'cost' ? [] : (['anyOf'] as const)),
  ...(field === 'identity' || field === 'color' ? (['within'] as const) : []),
];

export const NUMBER_FIELDS = ['power', 'toughness', 'manaValue', 'price'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

export const NUMBER_OPERATORS = ['=', '>=', '<='] as const;
export type NumberOperator = (typeof NUMBER_OPERATORS)[number];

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

/** A word or phrase of the rules text, which the name cannot stand in for: the typed `o:`. */
export interface RulesFilter {
  field: 'rules';
  value: string;
  exclude?: boolean;
}

export type Filter = SetFilter | NumberFilter | OwnedFilter;

/** What a typed term can ask for. */
export type TermFilter = Filter | RulesFilter;

export const SORT_KEYS = ['relevance', 'name', 'manaValue', 'price', 'newest'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

/** A whole search as one serialisable value. All of its parts must hold. */
export interface SearchQuery {
  /** As typed, so it may hold terms such as `t:goblin`. */
  text?: string;
  filters?: Filter[];
  extras?: boolean;
  sort?: SortKey;
  descending?: boolean;
}

const filterSchema = z.discriminatedUnion('field', [
  z.strictObject({field: z.literal('owned'), value: z.boolean()}),
  z.strictObject({
    field: z.enum(NUMBER_FIELDS),
    op: z.enum(NUMBER_OPERATORS),
    value: z.union([z.number(), z.literal('*')], 'Expected a number or "*"'),
    exclude: z.boolean().optional(),
  }),
  ...SET_FIELDS.map(field =>
    z.strictObject({
      field: z.literal(field),
      mode: z.enum(modesOf(field)),
      values: z.array(z.string()).default([]),
      status: z.enum(LEGALITY_STATUSES).optional(),
      names: z.record(z.string(), z.string()).optional(),
    }),
  ),
]);

/** More than the filter sheet can make. */
const FILTER_LIMIT = 100;

/** Strict, because a misspelt key that was ignored would give a wrong result without a word. */
export const searchQuerySchema = z.strictObject({
  text: z.string().optional(),
  filters: z.array(filterSchema).max(FILTER_LIMIT).optional(),
  extras: z.boolean().optional(),
  sort: z.enum(SORT_KEYS).optional(),
  descending: z.boolean().optional(),
}) satisfies z.ZodType<SearchQuery>;
