import type {NumberFilter, SearchQuery, SetFilter} from '../../src/domain/search/query';
import type {CardValues} from './randomQueries';

// The rules of docs/search.md read as plainly as possible, over cards in the published format.
// It shares no code with the search that it checks.

interface RawFace {
  name: string;
  oracle_id?: string;
  type_line?: string;
  mana_cost?: string;
  oracle_text?: string;
  power?: string;
  toughness?: string;
  colors?: string[];
  flavor_name?: string;
  printed_name?: string;
}

export interface RawCard extends RawFace {
  id: string;
  layout: string;
  cmc: number;
  color_identity: string[];
  keywords?: string[];
  card_faces?: RawFace[];
  legalities?: Record<string, string>;
  set: string;
  rarity: string;
  artist?: string | null;
  released_at: string;
  digital?: boolean;
  collector_number: string;
  prices?: Record<string, string | null>;
}

/** The user's side: tag names by owned printing, and newer prices in cents. */
export interface UserData {
  owned: Map<string, string[]>;
  quotes: Map<string, number | null>;
}

const STATUSES = ['legal', 'restricted', 'banned', 'not_legal'];
const EXTRAS = ['token', 'double_faced_token', 'emblem', 'art_series', 'front_card'];
const SUPERTYPES = 'basic elite host legendary ongoing snow token world'.split(' ');
const CARD_TYPES = (
  'artifact battle conspiracy creature dungeon enchantment instant kindred land phenomenon ' +
  'plane planeswalker scheme sorcery tribal vanguard'
).split(' ');

const fold = (text: string) =>
  text
    .replace(/[™®'’]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('æ', 'ae');
const words = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
const unique = <Value>(values: Value[]) => [...new Set(values)];
const compare = <Value>(a: Value, b: Value) => (a < b ? -1 : a > b ? 1 : 0);
const naturally = new Intl.Collator('en', {numeric: true}).compare;

const readCard = (raws: RawCard[], user: UserData) => {
  const card = raws.find(raw => raw.layout !== 'reversible_card')!;
  const faces = card.card_faces ?? [card];
  const orColorless = (colors: string[]) => (colors.length > 0 ? unique(colors) : ['C']);
  const printings = raws
    .sort(
      (a, b) =>
        compare(b.released_at, a.released_at) ||
        Number(a.digital ?? false) - Number(b.digital ?? false) ||
        naturally(a.collector_number, b.collector_number) ||
        compare(a.set, b.set),
    )
    .map(raw => {
      const listed = raw.prices?.usd ?? raw.prices?.usd_foil ?? raw.prices?.usd_etched;
      return {
        id: raw.id,
        set: raw.set,
        artist: raw.artist ?? '',
        rarity: raw.rarity === 'bonus' ? 'special' : raw.rarity,
        date: raw.released_at,
        cents: user.quotes.has(raw.id)
          ? user.quotes.get(raw.id)!
          : listed
            ? Math.round(Number(listed) * 100)
            : null,
      };
    });
  const statuses = unique(raws.flatMap(raw => Object.keys(raw.legalities ?? {}))).map(format => ({
    format,
    status: STATUSES.find(status => raws.some(raw => raw.legalities?.[format] === status)),
  }));
  const costs = faces
    .map(face => face.mana_cost?.match(/[^{}]+/g) ?? [])
    .filter(cost => cost.length > 0);
  const values: CardValues = {
    identity: orColorless(card.color_identity),
    color: orColorless([card, ...faces].flatMap(face => face.colors ?? [])),
    type: unique(
      (card.type_line ?? '')
        .replaceAll('Time Lord', 'Time_Lord')
        .split(' ')
        .filter(word => !['', '—', '//'].includes(word)),
    ).map(word => word.replace('_', ' ')),
    keyword: card.keywords ?? [],
    format: statuses.filter(({status}) => status === 'legal').map(({format}) => format),
    set: unique(printings.map(printing => printing.set)),
    rarity: unique(printings.map(printing => printing.rarity)),
    artist: unique(printings.map(printing => printing.artist).filter(Boolean)),
    tag: unique(printings.flatMap(printing => user.owned.get(printing.id) ?? [])),
    cost: costs[0] ?? [],
    prices: printings.flatMap(({cents}) => (cents === null ? [] : [cents / 100])),
  };
  const printedNames = raws.flatMap(raw => raw.flavor_name ?? raw.printed_name ?? []);
  const names = [card.name, ...faces.map(face => face.name), ...printedNames];
  return {
    name: card.name,
    sortName: words(card.name).join(' ') || card.name,
    names: unique(names).map(name => words(name).join(' ')),
    texts: faces.map(face => words(face.oracle_text ?? '').join(' ')),
    // Within a phrase, a symbol does not stand for its letters.
    prose: faces.map(face => words(face.oracle_text?.replace(/\{.*?\}/g, ' 0 ') ?? '').join(' ')),
    oracleId: card.oracle_id!,
    isExtra: EXTRAS.includes(card.layout) || card.type_line === 'Card',
    isOwned: printings.some(printing => user.owned.has(printing.id)),
    stats: {
      power: faces.map(face => face.power),
      toughness: faces.map(face => face.toughness),
      manaValue: [String(card.cmc)],
    },
    statuses,
    costs,
    printings,
    values,
  };
};

export type NaiveCard = ReturnType<typeof readCard>;

export const readNaively = (raws: RawCard[], user: UserData) => {
  const byCard = new Map<string, RawCard[]>();
  for (const raw of raws) {
    const id = raw.oracle_id ?? raw.card_faces![0]!.oracle_id!;
    byCard.set(id, [...(byCard.get(id) ?? []), raw]);
  }
  return [...byCard.values()].map(printings => readCard(printings, user));
};

const lower = (values: string[]) => values.map(value => value.toLowerCase());

export const setHolds = ({mode, values}: SetFilter, cardSet: string[]) => {
  const chosen = lower(values);
  const has = lower(cardSet);
  const hasAll = chosen.every(value => has.includes(value));
  const hasAny = chosen.some(value => has.includes(value));
  return {
    exact: hasAll && has.every(value => chosen.includes(value)),
    atLeast: hasAll,
    exclude: !hasAny,
    anyOf: hasAny,
    within: has.every(value => value === 'c' || chosen.includes(value)),
  }[mode];
};

const costHolds = ({mode, values}: SetFilter, costs: string[][]) => {
  if (mode === 'exclude') {
    return costs.every(cost => !cost.some(symbol => values.includes(symbol)));
  }
  const amount = (cost: string[], symbol: string) =>
    /^\d+$/.test(symbol)
      ? cost.reduce((sum, other) => sum + (/^\d+$/.test(other) ? Number(other) : 0), 0)
      : cost.filter(other => other === symbol).length;
  return costs.some(cost =>
    mode === 'exact'
      ? [...cost, ...values].every(symbol => amount(cost, symbol) === amount(values, symbol))
      : values.every(symbol => amount(cost, symbol) >= amount(values, symbol)),
  );
};

const numberHolds = ({op, value}: NumberFilter, stat: string | undefined) => {
  if (value === '*' || stat === undefined) {
    return stat?.includes('*') ?? false;
  }
  return {'=': Number(stat) === value, '>=': Number(stat) >= value, '<=': Number(stat) <= value}[
    op
  ];
};

export const priceHolds = (filter: NumberFilter, {cents}: {cents: number | null}) =>
  cents !== null && numberHolds(filter, String(cents / 100));

const groupOf = (type: string) =>
  [SUPERTYPES, CARD_TYPES].findIndex(group => group.includes(type.toLowerCase()));

/** The printing that a card's row shows, if the card meets the filters. */
export const shownPrinting = (card: NaiveCard, query: SearchQuery) => {
  const filters = (query.filters ?? []).filter(
    filter => !('values' in filter) || filter.values.length > 0,
  );
  const fitsChoice =
    (field: 'set' | 'artist' | 'rarity') => (printing: NaiveCard['printings'][0]) => {
      const chosen = filters.flatMap(filter =>
        filter.field === field && filter.mode !== 'exclude' ? filter.values : [],
      );
      return chosen.length === 0 || lower(chosen).includes(printing[field].toLowerCase());
    };
  const left = card.printings
    .filter(fitsChoice('set'))
    .filter(fitsChoice('artist'))
    .filter(printing =>
      filters.every(
        filter => filter.field !== 'price' || filter.exclude || priceHolds(filter, printing),
      ),
    );
  const holds = filters.every(filter => {
    switch (filter.field) {
      case 'owned':
        return card.isOwned === filter.value;
      case 'price':
        return left.some(printing => priceHolds(filter, printing)) !== Boolean(filter.exclude);
      case 'power':
      case 'toughness':
      case 'manaValue':
        return (
          card.stats[filter.field].some(stat => numberHolds(filter, stat)) !==
          Boolean(filter.exclude)
        );
      case 'cost':
        return costHolds(filter, card.costs);
      case 'rarity':
        return setHolds(
          filter,
          left.map(printing => printing.rarity),
        );
      case 'format':
        return setHolds(
          filter,
          card.statuses
            .filter(({status}) => status === (filter.status ?? 'legal'))
            .map(({format}) => format),
        );
      case 'type':
        return setHolds(
          filter,
          card.values.type.filter(type =>
            filter.values.some(value => groupOf(value) === groupOf(type)),
          ),
        );
      default:
        return setHolds(filter, card.values[filter.field]);
    }
  });
  return holds ? left.find(fitsChoice('rarity')) : undefined;
};

/** For texts of letters only, since signs and symbols have tests of their own. Lower is better. */
const textRanker = (text: string) => {
  const wanted = text
    .split('"')
    .flatMap((part, at) => (at % 2 ? [words(part).join(' ')] : words(part)))
    .filter(Boolean);
  const whole = words(text).join(' ');
  const begins = (phrase: string) => {
    const pattern = / \S\S?$/.test(phrase) ? ` ${phrase} ` : ` ${phrase}`;
    return (line: string) => ` ${line} `.includes(pattern);
  };
  return ({names, texts, prose}: NaiveCard) => {
    const inName = (phrase: string) =>
      names.some(begins(phrase)) ||
      (/^\S{3,}$/.test(phrase) && names.some(name => name.includes(phrase)));
    if (
      !wanted.every(
        phrase => inName(phrase) || (phrase.includes(' ') ? prose : texts).some(begins(phrase)),
      )
    ) {
      return -1;
    }
    return whole === ''
      ? 0
      : [
          names[0] === whole,
          names.includes(whole),
          names[0]!.startsWith(whole),
          wanted.every(inName),
          true,
        ].indexOf(true);
  };
};

/** Every result in order, as its printing's id and price. */
export const searchNaively = (cards: NaiveCard[], query: SearchQuery) => {
  const {sort = 'relevance', descending} = query;
  const rankOf = textRanker(query.text ?? '');
  const hits = cards.flatMap(card => {
    const rank = query.extras || !card.isExtra ? rankOf(card) : -1;
    const printing = rank >= 0 && shownPrinting(card, query);
    if (!printing) {
      return [];
    }
    const values = {
      relevance: rank,
      name: 0,
      manaValue: Number(card.stats.manaValue[0]),
      price: printing.cents,
      newest: -Date.parse(printing.date),
    };
    return [{card, printing, value: values[sort]}];
  });
  const reversesAll = descending && (sort === 'relevance' || sort === 'name');
  hits.sort(
    (a, b) =>
      Number(a.value === null) - Number(b.value === null) ||
      compare(a.value, b.value) * (descending && !reversesAll ? -1 : 1) ||
      compare(a.card.sortName, b.card.sortName) ||
      Number(a.card.isExtra) - Number(b.card.isExtra) ||
      compare(a.card.oracleId, b.card.oracleId),
  );
  return (reversesAll ? hits.reverse() : hits).map(
    ({printing}) => `${printing.id} ${printing.cents}`,
  );
};
