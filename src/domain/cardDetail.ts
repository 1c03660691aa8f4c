import type {CardSummary, Face, Rarity} from './card';
import {foldText} from './folding';
import type {RuleTerm} from './keywords';
import type {LegalityStatus} from './legality';

export interface Printing {
  id: string;
  setCode: string;
  setName: string;
  setIcon: string;
  collectorNumber: string;
  rarity: Rarity;
  releasedAt: string | null;
  digital: boolean;
  priceCents: number | null;
  foilPriceCents: number | null;
}

export interface FormatStanding {
  format: string;
  /** Null where the data does not say. */
  status: LegalityStatus | null;
}

/** One printing with everything that its screen shows at once. */
export interface CardDetail extends CardSummary, Printing {
  layout: string;
  isExtra: boolean;
  /** The card's colour identity, as a `colorMask`. */
  identity: number;
  /** One for an ordinary card. */
  faces: Face[];
  /** By face. */
  flavorTexts: string[];
  printedName: string | null;
  artist: string | null;
  hasBack: boolean;
  priceDate: string;
  printingCount: number;
  standings: FormatStanding[];
  terms: RuleTerm[];
}

export type Side = 'front' | 'back';

/** The face that a side of the card shows. A reversible printing has one face on both. */
export const faceOn = ({faces}: Pick<CardDetail, 'faces'>, side: Side): Face =>
  (side === 'back' && faces[1]) || faces[0]!;

/** The clockwise turn, in degrees, that makes the rest of a side's picture readable; else 0. */
export const turnOf = (card: Pick<CardDetail, 'layout' | 'faces'>, side: Side): number => {
  if (card.layout === 'flip') {
    return 180;
  }
  if (card.layout === 'split') {
    return card.faces.some(face => face.oracleText.startsWith('Aftermath')) ? -90 : 90;
  }
  return /^[^—]*\b(Battle|Plane|Phenomenon)\b/.test(faceOn(card, side).typeLine) ? 90 : 0;
};

export type PrintingOrder = 'newest' | 'cheapest' | 'dearest';

/** A printing that was made only in foil goes by its foil price. */
const priceOf = (printing: Printing): number | null =>
  printing.priceCents ?? printing.foilPriceCents;

/** Takes printings newest first. Those with no price stay last in either order of price. */
export const inOrder = (printings: readonly Printing[], order: PrintingOrder): Printing[] => {
  if (order === 'newest') {
    return [...printings];
  }
  const sign = order === 'cheapest' ? 1 : -1;
  return [
    ...printings
      .filter(printing => priceOf(printing) !== null)
      .sort((a, b) => sign * (priceOf(a)! - priceOf(b)!)),
    ...printings.filter(printing => priceOf(printing) === null),
  ];
};

/** The printings whose set name, set code or number holds every typed word. */
export const matchingSet = (printings: readonly Printing[], typed: string): Printing[] => {
  const words = foldText(typed).split(/\s+/).filter(Boolean);
  return printings.filter(({setName, setCode, collectorNumber}) => {
    const label = words.length > 0 ? foldText(`${setName} ${setCode} #${collectorNumber}`) : '';
    return words.every(word => label.includes(word));
  });
};
