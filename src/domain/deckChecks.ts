import {isBasic, isLegendary, totalCopies} from './analysis';
import {formatName, type LegalityStatus} from './legality';
import type {Board} from './records';
import {countOf} from './wording';

/** The format of a deck that no legality list applies to. */
export const CASUAL = 'casual';

export interface DeckShape {
  size: number;
  isExact: boolean;
  copies: number;
  /** Null where the format has no sideboard, and players keep spare cards there. */
  sideboard: number | null;
}

const CONSTRUCTED: DeckShape = {size: 60, isExact: false, copies: 4, sideboard: 15};

const singleton = (size: number): DeckShape => ({size, isExact: true, copies: 1, sideboard: null});

const SHAPES = new Map<string, DeckShape>([
  ...['commander', 'duel', 'paupercommander', 'predh', 'brawl', 'competitivebrawl'].map(
    (format): [string, DeckShape] => [format, singleton(100)],
  ),
  ['gladiator', {...singleton(100), isExact: false}],
  ['standardbrawl', singleton(60)],
  ['oathbreaker', singleton(60)],
  ['tlr', {...singleton(50), sideboard: 10}],
]);

export const shapeOf = (format: string): DeckShape => SHAPES.get(format) ?? CONSTRUCTED;

export interface CheckedLine {
  oracleId: string;
  name: string;
  typeLine: string;
  quantity: number;
  board: Board;
  /** In the deck's format; null when unknown. */
  status: LegalityStatus | null;
  /** The card's rules text, if it speaks of deck building. */
  deckRule: string | null;
}

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

const ownCopyLimit = (deckRule: string | null): number | null => {
  const amount = /deck can have (?:up to |only )?(any number of|\w+) cards? named/.exec(
    deckRule ?? '',
  )?.[1];
  if (amount === 'any number of') {
    return Infinity;
  }
  const limit = NUMBER_WORDS.indexOf(amount ?? '');
  return limit >= 0 ? limit : Number(amount) || null;
};

const copyLimit = (line: CheckedLine, shape: DeckShape): number => {
  if (line.status === 'restricted') {
    return 1;
  }
  // A card that the catalogue lacks has no type line, and may well be a basic land.
  if (line.typeLine === '' || isBasic(line.typeLine)) {
    return Infinity;
  }
  return ownCopyLimit(line.deckRule) ?? shape.copies;
};

const sizeWarnings = (lines: readonly CheckedLine[], shape: DeckShape): string[] => {
  const spare = lines.filter(line => line.board === 'side');
  const side = totalCopies(spare);
  const main = totalCopies(lines) - side;
  // Magic Online lists a deck's one or two commanders as its sideboard.
  const commandersAreInSide =
    shape.isExact &&
    side <= 2 &&
    main + side === shape.size &&
    spare.every(line => isLegendary(line.typeLine));
  const warnings: string[] = [];
  if ((shape.isExact ? main !== shape.size : main < shape.size) && !commandersAreInSide) {
    const bound = shape.isExact ? 'exactly' : 'at least';
    warnings.push(`The main deck has ${countOf(main, 'card')}; it needs ${bound} ${shape.size}.`);
  }
  if (shape.sideboard !== null && side > shape.sideboard) {
    warnings.push(`The sideboard has ${side} cards; it may have at most ${shape.sideboard}.`);
  }
  return warnings;
};

export interface DeckCheck {
  warnings: string[];
  /** A short badge for each card with a problem, by oracle id. */
  badges: Map<string, string>;
}

/** Advice only: nothing here stops an edit. Copies count per card, over printings and boards. */
export const checkDeck = (format: string, lines: readonly CheckedLine[]): DeckCheck => {
  const shape = shapeOf(format);
  const cards = new Map<string, CheckedLine>();
  for (const line of lines) {
    const quantity = line.quantity + (cards.get(line.oracleId)?.quantity ?? 0);
    cards.set(line.oracleId, {...line, quantity});
  }

  const warnings = sizeWarnings(lines, shape);
  const badges = new Map<string, string>();
  let illegal = 0;
  for (const card of cards.values()) {
    const limit = copyLimit(card, shape);
    if (card.quantity > limit) {
      const reason = card.status === 'restricted' ? 'it is restricted to' : 'the limit is';
      warnings.push(`${card.name}: ${card.quantity} copies, but ${reason} ${limit}.`);
      badges.set(card.oracleId, card.status === 'restricted' ? 'Restricted' : 'Too many');
    }
    if (card.status === 'banned' || card.status === 'not_legal') {
      illegal++;
      badges.set(card.oracleId, card.status === 'banned' ? 'Banned' : 'Not legal');
    }
  }
  if (illegal > 0) {
    warnings.push(
      `${countOf(illegal, 'card is', 'cards are')} not legal in ${formatName(format)}.`,
    );
  }
  return {warnings, badges};
};
