import {colorsOfMask, type Face} from '../../src/domain/card';
import {nameKey} from '../../src/domain/folding';
import {LEGALITY_LETTERS, LEGALITY_STATUSES} from '../../src/domain/legality';
import {symbolsOf} from '../../src/domain/mana';
import {costKey, countSymbols, symbolKey} from '../../src/domain/search/cost';
import {
  type Columns,
  costCountTerm,
  formatTerm,
  type IndexField,
  NO_VALUE,
  sizeTerm,
  type Term,
  termOf,
} from '../../src/domain/search/indexLayout';
import {typeGroupOf, typeWords} from '../../src/domain/typeLine';

export interface IndexedCard {
  key: number;
  name: string;
  isExtra: number;
  manaValue: number;
  typeLine: string;
  colors: number;
  identity: number;
  legality: string;
  newestPrinting: number;
  /** A JSON array. */
  keywords: string;
}

export type IndexedFace = Pick<Face, 'manaCost'> &
  Partial<Record<'oracleText' | 'power' | 'toughness', string | null>>;

export type IndexedPrinting = [
  key: number,
  setCode: string,
  rarity: string,
  artist: string | null,
  releaseDay: number | null,
  cents: number | null,
];

type Fact = [field: IndexField, term: Term];
export type LabelledField = 'type' | 'keyword' | 'artist';

/** Keys must arrive in ascending order. */
export const append = (keys: number[], key: number): void => {
  if (keys[keys.length - 1] !== key) {
    keys.push(key);
  }
};

export const entryOf = <Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value =>
  map.get(key) ?? map.set(key, create()).get(key)!;

const statTerms = (stat: string | null | undefined): Term[] =>
  stat?.includes('*') ? ['*'] : /^[+-]?(\d+\.?\d*|\.\d+)$/.test(stat ?? '') ? [Number(stat)] : [];

const colorFacts = (field: IndexField, mask: number): Fact[] =>
  (mask === 0 ? ['C'] : colorsOfMask(mask)).map(color => [field, termOf(color)]);

const valueSetFacts = (field: IndexField, valueSet: string, terms: string[]): Fact[] =>
  terms.length === 0
    ? []
    : [
        ...terms.map((term): Fact => [field, term]),
        ['size', sizeTerm(valueSet, new Set(terms).size)],
      ];

const costFacts = (cost: string, face: number): Fact[] => {
  const symbols = symbolsOf(cost);
  return [
    ['cost', costKey(symbols)],
    ...symbols.map((symbol): Fact => ['costSymbol', symbolKey(symbol)]),
    ...Array.from(countSymbols(symbols), ([symbol, count]): Fact => [
      'costCount',
      costCountTerm(face, symbol, count),
    ]),
  ];
};

/** Gathers all that the index knows of cards but their words. Add cards in the order of their keys. */
export class FactCollector {
  readonly sets = new Map<IndexField, Map<Term, number[]>>();
  /** How each type, keyword and artist is spelt, by its term. */
  readonly labels: Record<LabelledField, Map<string, string>> = {
    type: new Map(),
    keyword: new Map(),
    artist: new Map(),
  };
  readonly columns: Columns;
  mostCosts = 0;
  /** Thousands of cards share a type line, a cost or a legality, which is therefore read once. */
  private readonly setsBySource = new Map<string, number[][]>();
  private readonly artistTerms = new Map<string, string>();

  constructor(
    private readonly formats: string[],
    lastCard: number,
    lastPrinting: number,
  ) {
    const perCard = (): Int32Array => new Int32Array(lastCard + 1);
    const perPrinting = (): Int32Array => new Int32Array(lastPrinting + 1);
    this.columns = {
      newestPrinting: perCard(),
      manaValue: perCard(),
      nameLength: perCard(),
      cardOfPrinting: perPrinting(),
      releaseDay: perPrinting(),
      cents: perPrinting(),
    };
  }

  addCard(card: IndexedCard, faces: IndexedFace[]): void {
    const {key} = card;
    this.columns.newestPrinting[key] = card.newestPrinting;
    this.columns.manaValue[key] = card.manaValue * 2;
    this.columns.nameLength[key] = nameKey(card.name).length;
    this.add(key, ['manaValue', card.manaValue]);
    if (card.isExtra) {
      this.add(key, ['extra', 1]);
    }
    this.addShared(key, `colors ${card.colors} ${card.identity}`, () => [
      ...colorFacts('color', card.colors),
      ...colorFacts('identity', card.identity),
    ]);
    this.addShared(key, `type ${card.typeLine}`, () => {
      const types = typeWords(card.typeLine).map(type => this.labelled('type', type));
      return [...new Set(types.map(typeGroupOf))].flatMap(group =>
        valueSetFacts(
          'type',
          group,
          types.filter(type => typeGroupOf(type) === group),
        ),
      );
    });
    this.addShared(key, `keywords ${card.keywords}`, () =>
      valueSetFacts(
        'keyword',
        'keyword',
        (JSON.parse(card.keywords) as string[]).map(keyword => this.labelled('keyword', keyword)),
      ),
    );
    this.addShared(key, `legality ${card.legality}`, () =>
      LEGALITY_STATUSES.flatMap(status =>
        valueSetFacts(
          'format',
          status,
          this.formats
            .filter((_, at) => card.legality[at] === LEGALITY_LETTERS[status])
            .map(format => formatTerm(status, format)),
        ),
      ),
    );
    for (const field of ['power', 'toughness'] as const) {
      faces.flatMap(face => statTerms(face[field])).forEach(term => this.add(key, [field, term]));
    }
    const costs = faces.map(face => face.manaCost).filter(Boolean);
    costs.forEach((cost, face) =>
      this.addShared(key, `cost ${face} ${cost}`, () => costFacts(cost, face)),
    );
    this.mostCosts = Math.max(this.mostCosts, costs.length);
  }

  addPrintings(card: number, printings: IndexedPrinting[]): void {
    const sets = new Set<string>();
    const artists = new Set<string>();
    for (const [key, setCode, rarity, artist, releaseDay, cents] of printings) {
      this.columns.cardOfPrinting[key] = card;
      this.columns.releaseDay[key] = releaseDay ?? NO_VALUE;
      this.columns.cents[key] = cents ?? NO_VALUE;
      this.add(card, ['rarity', rarity]);
      this.add(key, ['printingRarity', rarity]);
      this.add(key, ['printingSet', setCode]);
      sets.add(setCode);
      if (artist) {
        const term = entryOf(this.artistTerms, artist, () => this.labelled('artist', artist));
        this.add(key, ['printingArtist', term]);
        artists.add(term);
      }
    }
    valueSetFacts('set', 'set', [...sets]).forEach(fact => this.add(card, fact));
    valueSetFacts('artist', 'artist', [...artists]).forEach(fact => this.add(card, fact));
  }

  keysUnder([field, term]: Fact): number[] {
    return entryOf(
      entryOf(this.sets, field, () => new Map<Term, number[]>()),
      term,
      () => [],
    );
  }

  private add(key: number, fact: Fact): void {
    append(this.keysUnder(fact), key);
  }

  private addShared(key: number, source: string, facts: () => Fact[]): void {
    for (const keys of entryOf(this.setsBySource, source, () =>
      facts().map(fact => this.keysUnder(fact)),
    )) {
      append(keys, key);
    }
  }

  /** Gives the value's term. Where the data has both "instant" and "Instant", the capital wins. */
  private labelled(field: LabelledField, value: string): string {
    const term = termOf(value);
    if (value < entryOf(this.labels[field], term, () => value)) {
      this.labels[field].set(term, value);
    }
    return term;
  }
}
