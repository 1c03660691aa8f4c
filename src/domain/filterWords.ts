import {COLOR_NAMES} from './card';
import {formatName, STATUS_NAMES} from './legality';
import {centsOf, dollars} from './money';
import type {
  Filter,
  NumberFilter,
  NumberOperator,
  SearchQuery,
  SetField,
  SetFilter,
  SetMode,
} from './search/query';
import {typeGroupOf} from './typeLine';
import {listInWords, sentenceCase} from './wording';

export const FIELD_NAMES: Record<Filter['field'], string> = {
  identity: 'Colour identity',
  color: 'Colour',
  type: 'Type',
  cost: 'Mana cost',
  manaValue: 'Mana value',
  rarity: 'Rarity',
  power: 'Power',
  toughness: 'Toughness',
  keyword: 'Keywords',
  format: 'Format',
  set: 'Set',
  artist: 'Artist',
  price: 'Price',
  owned: 'Collection',
  tag: 'Tags',
};

export const MODE_NAMES: Record<SetMode, string> = {
  exact: 'Exact',
  atLeast: 'At least',
  exclude: 'Exclude',
  anyOf: 'Any of',
  within: 'Within',
};

/** A chosen value as a player says it. A mana symbol stays in braces, to be drawn. */
export const valueName = ({field, names}: SetFilter, value: string): string => {
  switch (field) {
    case 'identity':
    case 'color':
      return (COLOR_NAMES as Record<string, string>)[value]?.toLowerCase() ?? value;
    case 'cost':
      return `{${value}}`;
    case 'format':
      return formatName(value);
    case 'set':
      return names?.[value] ?? value.toUpperCase();
    default:
      return value;
  }
};

const valueNames = (filter: SetFilter): string[] =>
  filter.values.map(value => valueName(filter, value));

const statusOf = (filter: SetFilter): string => STATUS_NAMES[filter.status ?? 'legal'];

/** `&` stands for "a and b", `|` for "a or b". Only colours are offered `within`. */
type Sentences = Partial<Record<SetMode, string>>;

const COLOR_SENTENCES: Sentences = {
  exact: 'Is &, with no other colour',
  atLeast: 'Has &, maybe more',
  exclude: 'Has no |',
  anyOf: 'Has |, maybe more',
  within: 'Has no colour but |; colourless fits too',
};

const SENTENCES: Record<Exclude<SetField, 'format' | 'type'>, Sentences> = {
  identity: COLOR_SENTENCES,
  color: COLOR_SENTENCES,
  keyword: {
    exact: 'Has &, and no other keyword',
    atLeast: 'Has &, maybe more',
    exclude: 'Does not have |',
    anyOf: 'Has |',
  },
  rarity: {
    exact: 'Only ever printed as &',
    atLeast: 'Printed as & at least once',
    exclude: 'Never printed as |',
    anyOf: 'Printed as |',
  },
  set: {
    exact: 'Printed in &, and nowhere else',
    atLeast: 'Printed in &, maybe elsewhere too',
    exclude: 'Never printed in |',
    anyOf: 'Printed in |',
  },
  artist: {
    exact: 'Illustrated by &, and nobody else',
    atLeast: 'Illustrated by &, maybe others too',
    exclude: 'Never illustrated by |',
    anyOf: 'Illustrated by |',
  },
  tag: {
    exact: 'Tagged &, and nothing else',
    atLeast: 'Tagged &, maybe more',
    exclude: 'Not tagged |',
    anyOf: 'Tagged |',
  },
  cost: {
    exact: 'Costs exactly &',
    atLeast: 'Costs &, maybe more',
    exclude: 'Has no | in its cost',
  },
};

const excludedStatus = (filter: SetFilter): string =>
  filter.status === 'not_legal'
    ? 'Legal, restricted or banned in'
    : `Not ${statusOf(filter).toLowerCase()} in`;

const formatSentences = (filter: SetFilter): Sentences => {
  const status = statusOf(filter);
  return {
    exact: `${status} in &, and nowhere else`,
    atLeast: `${status} in &, maybe elsewhere too`,
    exclude: `${excludedStatus(filter)} ${filter.status === 'not_legal' ? '&' : '|'}`,
    anyOf: `${status} in |`,
  };
};

const TYPE_GROUP_NAMES = {supertype: 'supertype', cardType: 'card type', subtype: 'subtype'};

/** Exact looks only at the kinds of type that were chosen: an exact Artifact can be legendary. */
const typeSentences = ({values}: SetFilter): Sentences => {
  const groups = new Set(values.map(value => TYPE_GROUP_NAMES[typeGroupOf(value)]));
  return {
    exact: `Is &, with no other ${listInWords([...groups], 'or')}`,
    atLeast: 'Is &, maybe more',
    exclude: 'Is not |',
    anyOf: 'Is |',
  };
};

const sentencesFor = (filter: SetFilter): Sentences => {
  if (filter.field === 'type') {
    return typeSentences(filter);
  }
  return filter.field === 'format' ? formatSentences(filter) : SENTENCES[filter.field];
};

/** Colourless is the lack of colour, so it reads unlike the five colours. */
const colorlessSentences = (isAlone: boolean): Sentences => {
  const impossible = 'No card is both colourless and |';
  return isAlone
    ? {exclude: 'Has at least one colour'}
    : {
        exact: impossible,
        atLeast: impossible,
        exclude: 'Has a colour, but no |',
        anyOf: 'Is colourless, or has |',
        within: COLOR_SENTENCES.within,
      };
};

const setSentence = (filter: SetFilter): string => {
  const {field, mode, values} = filter;
  const hasColorless = (field === 'identity' || field === 'color') && values.includes('C');
  const names = valueNames(
    hasColorless ? {...filter, values: values.filter(value => value !== 'C')} : filter,
  );
  const pattern = hasColorless
    ? (colorlessSentences(names.length === 0)[mode] ?? 'Is colourless')
    : (sentencesFor(filter)[mode] ?? 'Has only |');
  const all = field === 'cost' ? names.join('') : listInWords(names);
  return pattern.replace(/[&|]/, slot => (slot === '&' ? all : listInWords(names, 'or')));
};

const amountOf = ({field, value}: NumberFilter): string =>
  field === 'price' && centsOf(value) !== null ? dollars(centsOf(value)) : String(value);

const RANGES: Record<NumberOperator, string> = {'=': '', '>=': ' or more', '<=': ' or less'};

const numberSentence = (filter: NumberFilter): string => {
  const name = FIELD_NAMES[filter.field];
  if (filter.value === '*') {
    return `${name} ${filter.exclude ? 'does not vary' : 'varies'} (*)`;
  }
  const range = `${amountOf(filter)}${RANGES[filter.op]}`;
  return filter.exclude
    ? `Leaves out cards whose ${name.toLowerCase()} is ${range}`
    : `${name} is ${range}`;
};

/** What a filter does, in one plain sentence: "Has red and green, maybe more". */
export const filterSentence = (filter: Filter): string => {
  if (filter.field === 'owned') {
    return filter.value ? 'In your collection' : 'Not in your collection';
  }
  return 'op' in filter ? numberSentence(filter) : setSentence(filter);
};

const MODE_LINKS: Record<SetMode, string> = {
  exact: 'exactly',
  atLeast: 'at least',
  exclude: 'not',
  anyOf: 'any of',
  within: 'within',
};

export const OPERATOR_SIGNS: Record<NumberOperator, string> = {'=': '=', '>=': '≥', '<=': '≤'};

const SHORT_NAMES = {...FIELD_NAMES, identity: 'Identity', cost: 'Cost', keyword: 'Keyword'};

/** Whether a filter's values are mana symbols. */
export const isDrawn = ({field}: SetFilter): boolean =>
  field === 'cost' || field === 'identity' || field === 'color';

/** The start of a set filter's short name, which its values follow: "Identity at least". */
export const filterLead = (filter: SetFilter): string => {
  const {field, mode, values} = filter;
  const isPlain = values.length === 1 && (mode === 'atLeast' || mode === 'anyOf');
  if (field !== 'format') {
    return SHORT_NAMES[field] + (isPlain && !isDrawn(filter) ? ':' : ` ${MODE_LINKS[mode]}`);
  }
  if (mode === 'exclude') {
    return excludedStatus(filter);
  }
  return `${statusOf(filter)} in${isPlain ? '' : ` ${MODE_LINKS[mode]}`}`;
};

/** A filter in a few words that name its field, for a chip: "Type not Human", "Power ≥ 4". */
export const filterLabel = (filter: Filter): string => {
  if (filter.field === 'owned') {
    return filter.value ? 'Owned' : 'Not owned';
  }
  if ('op' in filter) {
    const sign = OPERATOR_SIGNS[filter.value === '*' ? '=' : filter.op];
    const label = `${FIELD_NAMES[filter.field]} ${sign} ${amountOf(filter)}`;
    return filter.exclude ? sentenceCase(`not ${label.toLowerCase()}`) : label;
  }
  return `${filterLead(filter)} ${valueNames(filter).join(filter.field === 'cost' ? '' : ', ')}`;
};

/** A search on one line: "goblin · Power ≥ 4". Empty for the search that shows every card. */
export const searchLabel = ({text = '', filters = []}: SearchQuery): string =>
  [text.trim().replace(/\s+/g, ' '), ...filters.map(filterLabel)].filter(Boolean).join(' · ');
