import type {
  Filter,
  NumberField,
  NumberFilter,
  NumberOperator,
  OwnedFilter,
  SetFilter,
} from './search/query';

/** A number filter while its value is being typed. */
export interface NumberDraft extends Omit<NumberFilter, 'value'> {
  typed: string;
}

export interface OwnedDraft extends Omit<OwnedFilter, 'value'> {
  value: boolean | null;
}

/** One condition of the Filters sheet, which may be unfinished. A field can hold several. */
export type Draft = SetFilter | NumberDraft | OwnedDraft;

export type FilterField = Filter['field'];

const FIRST_OPERATORS: Record<NumberField, NumberOperator> = {
  power: '>=',
  toughness: '>=',
  manaValue: '=',
  price: '<=',
};

const isNumberField = (field: FilterField): field is NumberField => field in FIRST_OPERATORS;

export const takesStar = (field: NumberField): boolean =>
  field === 'power' || field === 'toughness';

/** A field with nothing chosen, in the mode that people expect of it. */
export const blankDraft = (field: FilterField): Draft => {
  if (field === 'owned') {
    return {field, value: null};
  }
  if (isNumberField(field)) {
    return {field, op: FIRST_OPERATORS[field], typed: ''};
  }
  return {field, mode: field === 'rarity' || field === 'set' ? 'anyOf' : 'atLeast', values: []};
};

/** What usually follows a condition: an exception to it, or the other end of a range. */
export const draftAfter = (last: SetFilter | NumberDraft): Draft => {
  if ('op' in last) {
    return {field: last.field, op: last.op === '>=' ? '<=' : '>=', typed: ''};
  }
  return last.mode === 'exclude'
    ? blankDraft(last.field)
    : {field: last.field, mode: 'exclude', values: []};
};

export const draftOf = (filter: Filter): Draft => {
  if (!('op' in filter)) {
    return filter;
  }
  const {value, ...rest} = filter;
  return {...rest, typed: String(value)};
};

const DECIMAL = String.raw`(\d{1,7}([.,]\d{0,2})?|[.,]\d{1,2})`;
const UNSIGNED = new RegExp(`^${DECIMAL}$`);
const SIGNED = new RegExp(`^[-+]?${DECIMAL}$`);

// A keypad may offer only the comma as its decimal mark. With at most two digits after it,
// "1,000" is refused and never read as 1.
const numberOf = ({field, typed}: NumberDraft): number | '*' | null => {
  const text = typed.trim().replace(field === 'price' ? /^\$/ : /^$/, '');
  if (text === '*' && takesStar(field)) {
    return text;
  }
  return (takesStar(field) ? SIGNED : UNSIGNED).test(text) ? Number(text.replace(',', '.')) : null;
};

/** Why what was typed cannot be used, or null. */
export const problemOf = (draft: Draft): string | null => {
  if (!('typed' in draft) || draft.typed.trim() === '' || numberOf(draft) !== null) {
    return null;
  }
  if (draft.field === 'price') {
    return 'Enter dollars, such as 5 or 0.25.';
  }
  return takesStar(draft.field) ? 'Enter a number, such as 4, or *.' : 'Enter a number, such as 3.';
};

/** The filter that a condition stands for, or null while it is unfinished. */
export const filterOf = (draft: Draft): Filter | null => {
  if (draft.field === 'owned') {
    return draft.value === null ? null : {field: 'owned', value: draft.value};
  }
  if (!('typed' in draft)) {
    return draft.values.length > 0 ? draft : null;
  }
  const {field, op, exclude} = draft;
  const value = numberOf(draft);
  return value === null
    ? null
    : {field, op: value === '*' ? '=' : op, value, ...(exclude && {exclude})};
};

export const filtersOf = (drafts: readonly Draft[]): Filter[] =>
  drafts.flatMap(draft => filterOf(draft) ?? []);

/** Adds a value, or takes it away. No card is colourless and coloured, so those swap places. */
export const toggleValue = (filter: SetFilter, value: string): SetFilter => {
  const {field, mode, values} = filter;
  if (values.includes(value)) {
    return {...filter, values: values.filter(other => other !== value)};
  }
  const swaps =
    (field === 'identity' || field === 'color') && (mode === 'exact' || mode === 'atLeast');
  const kept = swaps ? values.filter(other => other !== 'C' && value !== 'C') : values;
  return {...filter, values: [...kept, value]};
};
