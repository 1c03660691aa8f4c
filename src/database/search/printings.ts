import {RARITIES} from '../../domain/card';
import {boundsOf, rarityMatch, termsOf} from '../../domain/search/filterMatches';
import {KeySet} from '../../domain/search/keySet';
import {EVERYTHING, type Match, withTerm} from '../../domain/search/match';
import type {TermFilter, NumberFilter, SetFilter} from '../../domain/search/query';
import {evaluate} from './lookups';
import type {SearchIndex} from './openIndex';

export const PRINTING_FIELDS = {
  set: 'printingSet',
  artist: 'printingArtist',
  rarity: 'printingRarity',
} as const;
type PrintingField = keyof typeof PRINTING_FIELDS;

export const isPrice = (filter: TermFilter): filter is NumberFilter => filter.field === 'price';

const filtersOn = (filters: readonly TermFilter[], field: PrintingField): SetFilter[] =>
  filters.filter((filter): filter is SetFilter => filter.field === field);

/** The printings with any value that the field's filters choose, or null if they choose none. */
const chosenIn = (filters: readonly TermFilter[], field: PrintingField): Match | null => {
  const terms = filtersOn(filters, field)
    .filter(filter => filter.mode !== 'exclude')
    .flatMap(termsOf);
  return terms.length > 0 ? {any: terms.map(term => withTerm(PRINTING_FIELDS[field], term))} : null;
};

/** Those of the printings whose price meets all of the filters, leaving `exclude` to the caller. */
export const pricedAs = async (
  index: SearchIndex,
  printings: KeySet,
  filters: readonly NumberFilter[],
): Promise<KeySet> => {
  let [low, high] = [0, Infinity];
  for (const {op, value} of filters) {
    // 1.1 * 100 is not quite 110.
    const [from, to] = value === '*' ? [0, -1] : boundsOf(op, Math.round(value * 1e6) / 1e4);
    [low, high] = [Math.max(low, from), Math.min(high, to)];
  }
  return printings.copy().keepBetween(await index.currentCents(), low, high);
};

export interface Printings {
  /** What the filters on printings ask of a card. */
  match: Match;
  /** The printings that a row may show; null for all. */
  showable: KeySet | null;
}

/** Sets, artists and prices narrow a card's printings, and rarity looks only at those left. */
export const narrowPrintings = async (
  index: SearchIndex,
  filters: readonly TermFilter[],
): Promise<Printings> => {
  const narrowing = [chosenIn(filters, 'set'), chosenIn(filters, 'artist')].filter(
    match => match !== null,
  );
  const prices = filters.filter(isPrice);
  const rarities = filtersOn(filters, 'rarity');
  if (narrowing.length + prices.length + rarities.length === 0) {
    return {match: EVERYTHING, showable: null};
  }

  const wantedPrices = prices.filter(({exclude}) => !exclude);
  const isNarrowed = narrowing.length + wantedPrices.length > 0;
  const raritiesToSplit = isNarrowed && rarities.length > 0 ? RARITIES : [];
  const [left, ofChosenRarity, ...byRarity] = await evaluate(index.sql, index.lastPrinting, [
    {all: narrowing},
    chosenIn(filters, 'rarity') ?? EVERYTHING,
    ...raritiesToSplit.map(rarity => withTerm('printingRarity', rarity)),
  ]);
  const cardsOf = (printings: KeySet): Match => ({
    keys: printings.through(index.columns.cardOfPrinting, index.lastCard),
  });

  if (wantedPrices.length > 0) {
    left.keep(await pricedAs(index, left, wantedPrices));
  }
  const unwanted: Match[] = [];
  for (const filter of prices.filter(({exclude}) => exclude)) {
    unwanted.push(cardsOf(await pricedAs(index, left, [filter])));
  }
  const cardsByRarity = new Map<string, Match>(
    raritiesToSplit.map((rarity, at) => [rarity, cardsOf(byRarity[at]!.keep(left))]),
  );
  const hasRarity = (rarity: string): Match =>
    cardsByRarity.get(rarity) ?? withTerm('rarity', rarity);
  const hasPrintingLeft: Match = !isNarrowed
    ? EVERYTHING
    : cardsByRarity.size > 0
      ? {any: [...cardsByRarity.values()]}
      : cardsOf(left);
  return {
    match: {
      all: [
        hasPrintingLeft,
        {none: unwanted},
        ...rarities.map(filter => rarityMatch(filter, hasRarity)),
      ],
    },
    showable: left.keep(ofChosenRarity),
  };
};
