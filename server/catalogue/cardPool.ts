import {FINISH_BITS} from '../../src/database/catalogue/schema';
import {colorMask, FACE_SEPARATOR, RARITIES, type Face, type Rarity} from '../../src/domain/card';
import {nameKey} from '../../src/domain/folding';
import {LEGALITY_STATUSES} from '../../src/domain/legality';
import {centsOf} from '../../src/domain/money';
import type {BulkCard, BulkFace, BulkSet} from './bulkFormat';

const EXTRA_LAYOUTS = ['token', 'double_faced_token', 'emblem', 'art_series', 'front_card'];
const REVERSIBLE = 'reversible_card';

export interface Printing {
  id: string;
  setCode: string;
  collectorNumber: string;
  rarity: Rarity;
  artist: string | null;
  releasedAt: string | null;
  digital: boolean;
  finishes: number;
  hasBack: boolean;
  priceCents: number | null;
  foilPriceCents: number | null;
  printedName: string | null;
  /** JSON, as the catalogue stores it. */
  flavorText: string | null;
}

/** What every printing of a card shares. */
export interface Oracle {
  name: string;
  nameKey: string;
  layout: string;
  isExtra: boolean;
  manaValue: number;
  typeLine: string;
  colors: number;
  identity: number;
  keywords: string[];
  faces: Face[];
}

export interface PooledCard {
  oracleId: string;
  oracle: Oracle;
  /** So far only reversible printings were seen, which describe the card less exactly. */
  provisional: boolean;
  /** Per format of the pool, an index into LEGALITY_STATUSES. */
  statuses: (number | undefined)[];
  printings: Printing[];
}

const faceOf = (face: BulkFace): Face => ({
  name: face.name,
  manaCost: face.mana_cost ?? '',
  typeLine: face.type_line ?? '',
  oracleText: face.oracle_text ?? '',
  power: face.power || undefined,
  toughness: face.toughness || undefined,
  loyalty: face.loyalty || undefined,
  defense: face.defense || undefined,
});

const sidesOf = (card: BulkCard): BulkFace[] =>
  card.card_faces?.length ? card.card_faces : [card];

/** A reversible printing shows one card twice, so its repeated faces are not faces of the card. */
const facesOf = (card: BulkCard): BulkFace[] =>
  card.layout === REVERSIBLE
    ? sidesOf(card).filter((face, at, all) => all.findIndex(f => f.name === face.name) === at)
    : sidesOf(card);

const oracleOf = (card: BulkCard): Oracle => {
  const bulkFaces = facesOf(card);
  const faces = bulkFaces.map(faceOf);
  const reversible = card.layout === REVERSIBLE;
  const name = reversible ? faces.map(face => face.name).join(FACE_SEPARATOR) : card.name;
  const layout = reversible ? bulkFaces[0]!.layout || 'normal' : card.layout;
  const typeLine =
    (!reversible && card.type_line) ||
    faces.flatMap(face => face.typeLine || []).join(FACE_SEPARATOR);
  return {
    name,
    nameKey: nameKey(name),
    layout,
    isExtra: EXTRA_LAYOUTS.includes(layout) || typeLine === 'Card',
    manaValue: card.cmc,
    typeLine,
    colors: colorMask([card, ...bulkFaces].flatMap(part => part.colors ?? [])),
    identity: colorMask(card.color_identity),
    keywords: [...(card.keywords ?? [])].sort(),
    faces,
  };
};

const otherNameOf = (part: BulkFace): string => part.flavor_name || part.printed_name || '';

const printedNameOf = (card: BulkCard): string | null => {
  const sides = sidesOf(card);
  const name =
    otherNameOf(card) ||
    (sides.some(otherNameOf)
      ? [...new Set(sides.map(side => otherNameOf(side) || side.name))].join(FACE_SEPARATOR)
      : '');
  return name && name !== card.name ? name : null;
};

const flavorTextOf = (card: BulkCard): string | null => {
  const texts = facesOf(card).map(face => face.flavor_text ?? '');
  // An adventure may have its flavour text at the top, not on a face.
  if (card.flavor_text && !texts.some(Boolean)) {
    texts[0] = card.flavor_text;
  }
  return texts.some(Boolean) ? JSON.stringify(texts) : null;
};

const imageOf = (part: BulkFace | undefined): string | null =>
  part?.image_uris?.large || part?.image_uris?.normal || null;

export const imagesOf = (card: BulkCard): [front: string | null, back: string | null] => {
  const [front, back] = sidesOf(card);
  return [imageOf(card) ?? imageOf(front), imageOf(back)];
};

export const pricesOf = ({prices}: BulkCard): [cents: number | null, foilCents: number | null] => [
  centsOf(prices?.usd),
  centsOf(prices?.usd_foil) ?? centsOf(prices?.usd_etched),
];

export const TWO_SIDED_LAYOUTS = [
  'transform',
  'modal_dfc',
  'double_faced_token',
  'art_series',
  REVERSIBLE,
];

const printingOf = (card: BulkCard): Printing => {
  const [front, back] = sidesOf(card);
  const [priceCents, foilPriceCents] = pricesOf(card);
  return {
    id: card.id,
    setCode: card.set.toLowerCase(),
    collectorNumber: card.collector_number,
    // Some tools keep only the first letter when they save a card again.
    rarity: RARITIES.find(rarity => [rarity, rarity[0]].includes(card.rarity)) ?? 'special',
    artist: card.artist || front!.artist || null,
    releasedAt: card.released_at || null,
    digital: card.digital ?? false,
    finishes: Object.entries(FINISH_BITS).reduce(
      (bits, [finish, bit]) => (card.finishes?.includes(finish) ? bits | bit : bits),
      0,
    ),
    hasBack: imageOf(back) !== null || (!imageOf(card) && TWO_SIDED_LAYOUTS.includes(card.layout)),
    priceCents,
    foilPriceCents,
    printedName: printedNameOf(card),
    flavorText: flavorTextOf(card),
  };
};

/** Gathers printings under their cards, keeping only the fields that are used. */
export class CardPool {
  readonly cards = new Map<string, PooledCard>();
  /** Each format met, with its place in `statuses`. */
  readonly formats = new Map<string, number>();
  /** Sets as their cards describe them, for those that the sets file lacks. */
  readonly sets = new Map<string, BulkSet>();
  private readonly ids = new Set<string>();

  get printingCount(): number {
    return this.ids.size;
  }

  /** False for a printing that it holds already. */
  add(bulk: BulkCard): boolean {
    const printing = printingOf(bulk);
    if (this.ids.has(printing.id)) {
      return false;
    }
    this.ids.add(printing.id);
    const card = this.cardFor(bulk);
    card.printings.push(printing);
    this.keepBestStatuses(card, bulk.legalities ?? {});
    this.noteSet(printing, bulk);
    return true;
  }

  private cardFor(bulk: BulkCard): PooledCard {
    const oracleId = bulk.oracle_id;
    const provisional = bulk.layout === REVERSIBLE;
    let card = this.cards.get(oracleId);
    if (!card) {
      card = {oracleId, oracle: oracleOf(bulk), provisional, statuses: [], printings: []};
      this.cards.set(oracleId, card);
    } else if (card.provisional && !provisional) {
      Object.assign(card, {oracle: oracleOf(bulk), provisional});
    }
    return card;
  }

  private keepBestStatuses({statuses}: PooledCard, legalities: Record<string, unknown>): void {
    for (const format in legalities) {
      if (!this.formats.has(format)) {
        this.formats.set(format, this.formats.size);
      }
      const place = this.formats.get(format)!;
      const rank = (LEGALITY_STATUSES as readonly unknown[]).indexOf(legalities[format]);
      if (rank >= 0) {
        statuses[place] = Math.min(rank, statuses[place] ?? rank);
      }
    }
  }

  private noteSet({setCode, releasedAt}: Printing, bulk: BulkCard): void {
    const known = this.sets.get(setCode);
    if (!known) {
      this.sets.set(setCode, {
        code: setCode,
        name: bulk.set_name || setCode.toUpperCase(),
        set_type: bulk.set_type || 'other',
        released_at: releasedAt,
      });
    } else if (releasedAt && (!known.released_at || releasedAt < known.released_at)) {
      known.released_at = releasedAt;
    }
  }
}
