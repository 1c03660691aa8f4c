import {z} from 'zod';
import {FACE_SEPARATOR} from '../../src/domain/card';

// The fields that the builder uses of the published card, set and ruling objects. The message of a
// required field is the cause under which a row that lacks it is counted.

const required = (cause: string): z.ZodString => z.string(cause).min(1, cause);
const text = z.string().nullish();
const list = z.array(z.string()).nullish();
// Files that were saved again by other tools have '' for an absent date.
const date = z.union([z.iso.date(), z.literal('')], 'a bad date').nullish();
const images = z.object({large: text, normal: text}).nullish();

const NO_RULES = 'no rules data (layout, mana value or colour identity)';

/** What a card of one face has at the top, and a card of several has on each face. */
const faceFields = {
  name: required('no name'),
  mana_cost: text,
  type_line: text,
  oracle_text: text,
  power: text,
  toughness: text,
  loyalty: text,
  defense: text,
  colors: list,
  flavor_name: text,
  flavor_text: text,
  printed_name: text,
  artist: text,
  image_uris: images,
};

const faceSchema = z.object({...faceFields, layout: text});
export type BulkFace = z.infer<typeof faceSchema>;

const cardSchema = z
  .object(
    {
      object: z.literal('card', 'not a card').optional(),
      id: z.guid('no id').toLowerCase(),
      oracle_id: required('no oracle id'),
      ...faceFields,
      layout: required(NO_RULES),
      cmc: z.number(NO_RULES),
      color_identity: z.array(z.string(), NO_RULES),
      keywords: list,
      card_faces: z.array(faceSchema).nullish(),
      // Not a record schema: that would copy every entry, and an odd status reads as unknown anyway.
      legalities: z.custom<Record<string, unknown>>(value => typeof value === 'object').nullish(),
      set: required('no set'),
      set_name: text,
      set_type: text,
      collector_number: required('no collector number'),
      rarity: required('no rarity'),
      released_at: date,
      digital: z.boolean().nullish(),
      finishes: list,
      prices: z.object({usd: text, usd_foil: text, usd_etched: text}).nullish(),
    },
    'not a card',
  )
  .refine(card => card.type_line || card.card_faces?.[0]?.type_line, 'no type line')
  .refine(card => card.card_faces?.length || !card.name.includes(FACE_SEPARATOR), 'no faces');

type RawFaces = {oracle_id?: unknown; cmc?: unknown}[];
type RawCard = RawFaces[number] & {card_faces?: RawFaces; cardFaces?: RawFaces};

export const bulkCardSchema = z.preprocess((card: RawCard | null) => {
  if (card && typeof card === 'object') {
    // Some tools rename the faces when they save a card again.
    card.card_faces ??= card.cardFaces;
    // A reversible printing has these on its faces only.
    card.oracle_id ||= card.card_faces?.[0]?.oracle_id;
    card.cmc ??= card.card_faces?.[0]?.cmc;
  }
  return card;
}, cardSchema);
export type BulkCard = z.infer<typeof bulkCardSchema>;

export const bulkSetSchema = z.object(
  {
    object: z.literal('set', 'not a set').optional(),
    code: required('no code'),
    name: required('no name'),
    set_type: required('no set type'),
    released_at: date,
    icon_svg_uri: text,
    parent_set_code: text,
    arena_code: text,
    mtgo_code: text,
  },
  'not a set',
);
export type BulkSet = z.infer<typeof bulkSetSchema>;

export const bulkRulingSchema = z.object(
  {
    object: z.literal('ruling', 'not a ruling').optional(),
    oracle_id: required('no oracle id'),
    published_at: z.iso.date('no date'),
    comment: required('no text'),
  },
  'not a ruling',
);
export type BulkRuling = z.infer<typeof bulkRulingSchema>;

/** Why a record was refused, in words that many records share. */
export const causeOf = ({issues: [issue]}: z.ZodError): string =>
  issue!.message.startsWith('Invalid') ? `a bad ${String(issue!.path[0])} field` : issue!.message;
