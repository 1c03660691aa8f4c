import {COLOR_NAMES, RARITIES} from '../card';
import type {LegalityStatus} from '../legality';
import {typeWords} from '../typeLine';
import type {TermFilter, NumberField, SetField, SetMode} from './query';
import {OPEN_END_LENGTH, wordsOf} from './words';

export interface ParsedTerms {
  /** What is left for the name and the rules text. */
  text: string;
  filters: TermFilter[];
  /** Each filter with the term that made it, as typed. */
  terms: {source: string; filter: TermFilter}[];
  /** What is wrong with the terms that made no filter. */
  hints: string[];
}

interface Typed {
  op: string;
  value: string;
  excluded: boolean;
}

interface TermKind {
  /** Null for an operator or a value that the term does not take. */
  read(typed: Typed): TermFilter | null;
  /** Completes "… takes". */
  takes: string;
}

const listOf = (value: string): string[] =>
  value
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);

/** `modes` gives each operator's mode. Only a plain "has" can be turned round into "has none". */
const setTerm = (
  field: SetField,
  modes: Record<string, SetMode>,
  valuesOf: (value: string) => string[] | null,
  takes: string,
  status?: LegalityStatus,
): TermKind => ({
  takes,
  read: ({op, value, excluded}) => {
    const values = valuesOf(value);
    const mode = modes[op];
    if (!mode || !values?.length || (excluded && op !== ':' && op !== '>=')) {
      return null;
    }
    return {field, mode: excluded ? 'exclude' : mode, values, ...(status && {status})};
  },
});

const AT_LEAST = {':': 'atLeast', '>=': 'atLeast', '=': 'exact'} as const;
const ANY_OF = {...AT_LEAST, ':': 'anyOf'} as const;

const COLOR_WORDS = new Map([
  ...Object.entries(COLOR_NAMES).map(([letter, name]) => [name.toLowerCase(), letter] as const),
  ...Object.entries({
    colorless: 'C',
    azorius: 'WU',
    dimir: 'UB',
    rakdos: 'BR',
    gruul: 'RG',
    selesnya: 'GW',
    orzhov: 'WB',
    izzet: 'UR',
    golgari: 'BG',
    boros: 'RW',
    simic: 'GU',
    bant: 'GWU',
    esper: 'WUB',
    grixis: 'UBR',
    jund: 'BRG',
    naya: 'RGW',
    abzan: 'WBG',
    jeskai: 'URW',
    sultai: 'BGU',
    mardu: 'RWB',
    temur: 'GUR',
  }),
]);

const colorsOf = (value: string): string[] | null => {
  const letters = COLOR_WORDS.get(value.toLowerCase()) ?? value.replace(/[{},]/g, '').toUpperCase();
  return /^[WUBRGC]+$/.test(letters) ? [...new Set(letters)] : null;
};

const colorTerm = (field: SetField, usual: SetMode, key: string): TermKind =>
  setTerm(
    field,
    {...AT_LEAST, ':': usual, '<=': 'within'},
    colorsOf,
    `colours from w, u, b, r, g and c, as in ${key}:rg, ${key}=rg or -${key}:rg`,
  );

const COST_SYMBOL =
  /\{(\d+|[A-Z½∞]{1,2}|[2WUBRGC](?:\/[WUBRGP]){1,2})\}|([2WUBRGC](?:\/[WUBRGP]){1,2}|\d+|[WUBRGCSXYZ])/g;

const costOf = (value: string): string[] | null => {
  const cost = value.toUpperCase();
  return cost.replace(COST_SYMBOL, '').trim() === ''
    ? [...cost.matchAll(COST_SYMBOL)].map(([, braced, bare]) => (braced ?? bare)!)
    : null;
};

const raritiesOf = (value: string): string[] | null => {
  const rarities = listOf(value.toLowerCase()).map(
    typed => RARITIES.find(rarity => rarity.startsWith(typed)) ?? '',
  );
  return rarities.includes('') ? null : rarities;
};

const RARITY_LADDER: string[] = RARITIES.filter(rarity => rarity !== 'special');

const rarityTerm = (): TermKind => {
  const takes = 'common, uncommon, rare, mythic or special, as in r:rare or r>=rare';
  const plain = setTerm('rarity', {':': 'anyOf', '=': 'exact'}, raritiesOf, takes);
  return {
    takes,
    read: typed => {
      if (!/[<>]/.test(typed.op)) {
        return plain.read(typed);
      }
      const rung = RARITY_LADDER.indexOf(raritiesOf(typed.value)?.join() ?? '');
      const chosen = RARITY_LADDER.filter((_, at) =>
        typed.op.includes(at < rung ? '<' : at > rung ? '>' : '='),
      );
      return rung < 0 ? null : plain.read({...typed, op: ':', value: chosen.join()});
    },
  };
};

/** `steps` is how many values fit in 1, which turns "less than" into "at most". */
const numberTerm = (field: NumberField, steps: number, takes: string): TermKind => ({
  takes,
  read: ({op, value, excluded}) => {
    const exclude = excluded !== (op === '!=') ? {exclude: true} : {};
    if (value === '*' && (field === 'power' || field === 'toughness')) {
      return {field, op: '=', value, ...exclude};
    }
    if (!/^\$?[+-]?(\d{1,9}\.?\d*|\.\d+)$/.test(value)) {
      return null;
    }
    const number = Number(value.replace('$', ''));
    const scaled = Math.round(number * steps * 1000) / 1000;
    if (op === '<') {
      return {field, op: '<=', value: (Math.ceil(scaled) - 1) / steps, ...exclude};
    }
    if (op === '>') {
      return {field, op: '>=', value: (Math.floor(scaled) + 1) / steps, ...exclude};
    }
    return {field, op: op === '>=' || op === '<=' ? op : '=', value: number, ...exclude};
  },
});

const formatTerm = (status: LegalityStatus, key: string): TermKind =>
  setTerm(
    'format',
    AT_LEAST,
    value => listOf(value.toLowerCase()).map(format => (format === 'edh' ? 'commander' : format)),
    `a format, as in ${key}:vintage`,
    status,
  );

const RULES_TERM: TermKind = {
  takes: 'words of the rules text, as in o:"draw a card"',
  read: ({op, value, excluded}) =>
    (op === ':' || op === '=') && wordsOf(value).length > 0
      ? {field: 'rules', value, ...(excluded && {exclude: true})}
      : null,
};

const KINDS: [keys: string, kind: TermKind][] = [
  [
    't type',
    setTerm(
      'type',
      AT_LEAST,
      value => listOf(value).flatMap(typeWords),
      'a type, as in t:goblin or -t:goblin',
    ),
  ],
  ['c color colour', colorTerm('color', 'atLeast', 'c')],
  ['id identity ci', colorTerm('identity', 'within', 'id')],
  ['m mana', setTerm('cost', AT_LEAST, costOf, 'mana symbols, as in m:2rr, m={G/U}{G/U} or -m:x')],
  ['mv cmc', numberTerm('manaValue', 2, 'a number, as in mv<=2')],
  ['pow power', numberTerm('power', 2, 'a number or *, as in pow>=4')],
  ['tou toughness', numberTerm('toughness', 2, 'a number or *, as in tou<=1')],
  ['usd', numberTerm('price', 100, 'a price in dollars, as in usd<=2.50')],
  ['r rarity', rarityTerm()],
  [
    'kw keyword',
    setTerm('keyword', AT_LEAST, listOf, 'a keyword, as in kw:flying or -kw:"first strike"'),
  ],
  ['f format legal', formatTerm('legal', 'f')],
  ['banned', formatTerm('banned', 'banned')],
  ['restricted', formatTerm('restricted', 'restricted')],
  [
    's set e',
    setTerm(
      'set',
      ANY_OF,
      value => listOf(value.toLowerCase()),
      'a set code, as in s:neo or -s:neo',
    ),
  ],
  [
    'a artist',
    setTerm('artist', ANY_OF, value => [value], 'an artist, as in a:guay or a:"john avon"'),
  ],
  [
    'tag',
    setTerm('tag', AT_LEAST, value => [value], 'one of your tags, as in tag:trade or -tag:trade'),
  ],
  ['o oracle', RULES_TERM],
  [
    'is',
    {
      takes: 'owned, as in is:owned or -is:owned',
      read: ({op, value, excluded}) =>
        op === ':' && value.toLowerCase() === 'owned' ? {field: 'owned', value: !excluded} : null,
    },
  ],
];

const KIND_OF_KEY = new Map(
  KINDS.flatMap(([keys, kind]) => keys.split(' ').map(key => [key, kind] as const)),
);

/** Runs up to the next space outside quotes. Phone keyboards type curly ones. */
const PIECE = /(?:["“”„][^"“”„]*["“”„]?|[^\s"“”„])+/g;
const TERM = /^(-?)([a-z]+)(>=|<=|!=|[:=<>≥≤])([^]*)$/i;
const LONG_OPERATORS: Record<string, string> = {'≥': '>=', '≤': '<='};

/** A typed term with another value. */
export const withValue = (source: string, value: string): string =>
  source.replace(TERM, '$1$2$3') + (/\s/.test(value) ? `"${value}"` : value);

const QUOTES = /["“”„]/g;
const WORD_JUST_BEGUN = new RegExp(`[\\s/-][^\\s"“”„/-]{1,${OPEN_END_LENGTH - 1}}$`);

/**
 * Splits the word just begun off a quotation that is still open. As the phrase's last word it
 * would have to be whole, and the results would vanish at the start of every word.
 */
const splitUnfinished = (piece: string): [settled: string, begun: string] => {
  const isOpen = (piece.match(QUOTES)?.length ?? 0) % 2 === 1;
  const at = isOpen ? piece.search(WORD_JUST_BEGUN) : -1;
  return at < 0 ? [piece, ''] : [`${piece.slice(0, at)}"`, piece.slice(at)];
};

/** Of different terms in one text. Each costs a pass over the cards. */
export const TERM_LIMIT = 30;

/** Takes terms such as `t:goblin` and `mv<=2` out of what was typed. */
export const parseTerms = (typed: string): ParsedTerms => {
  const plain: string[] = [];
  const terms: ParsedTerms['terms'] = [];
  const hints = new Set<string>();
  let firstLeftOut: string | undefined;
  for (const source of typed.match(PIECE) ?? []) {
    const [, sign, key = '', op = '', rest = ''] = TERM.exec(source) ?? [];
    const kind = KIND_OF_KEY.get(key.toLowerCase());
    if (!kind) {
      plain.push(splitUnfinished(source).join(''));
      continue;
    }
    if (terms.some(term => term.source === source)) {
      continue;
    }
    if (terms.length === TERM_LIMIT) {
      firstLeftOut ??= source;
      continue;
    }
    const value = (kind === RULES_TERM ? splitUnfinished(rest)[0] : rest)
      .replace(QUOTES, '')
      .trim();
    const filter =
      value && kind.read({op: LONG_OPERATORS[op] ?? op, value, excluded: sign === '-'});
    if (filter) {
      terms.push({source, filter});
    } else {
      hints.add(`“${key.toLowerCase()}” takes ${kind.takes}.`);
    }
  }
  const overLimit = firstLeftOut
    ? [`A search takes up to ${TERM_LIMIT} terms, so those from “${firstLeftOut}” on are left out.`]
    : [];
  return {
    text: plain.join(' '),
    filters: terms.map(term => term.filter),
    terms,
    hints: [...overLimit, ...hints],
  };
};
