import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {Refusal} from './errors';

export const CONDITIONS = ['NM', 'LP', 'MP', 'HP', 'DMG'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const BOARDS = ['main', 'side'] as const;
export type Board = (typeof BOARDS)[number];

export const ENTRY_COPY_LIMIT = 999;
export const LINE_COPY_LIMIT = 99;

/** The copies of a collection entry that carry exactly these tags. `tagIds` is sorted. */
export interface TagGroup {
  tagIds: string[];
  copies: number;
}

export const nameSchema = (what: string, limit: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1, `Give the ${what} a name.`)
    .refine(name => [...name].length <= limit, `A ${what} name has at most ${limit} characters.`)
    .refine(name => !/\p{Cc}/u.test(name), `A ${what} name must be one line of text.`)
    .refine(name => !/[\p{Cs}\uFFFD]/u.test(name), `The name has a character that cannot be read.`);

export const tagNameSchema = nameSchema('tag', 30);
export const deckNameSchema = nameSchema('deck', 60);
export const wishlistNameSchema = nameSchema('wishlist', 60);
export const playerNameSchema = nameSchema('player', 20);

/** The first rule that a value breaks, in words for the user, or null. */
export const problemWith = (schema: z.ZodType, value: unknown): string | null =>
  schema.safeParse(value).error?.issues[0]?.message ?? null;

/** The cleaned value, or a `Refusal` that names the first rule it breaks. */
export const accepted = <Value>(schema: z.ZodType<Value>, value: unknown): Value => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Refusal(result.error.issues[0]?.message);
  }
  return result.data;
};

/** Two tag names with the same key are one tag. Upper case first, so that "ß" meets "SS". */
export const tagKey = (name: string): string =>
  name.trim().normalize('NFC').toUpperCase().toLowerCase();

export const newId = (): string => uuid();

// A line's id is derived from what it holds, so two devices name the same line alike.
export const deckLineId = (deckId: string, cardId: string, board: Board): string =>
  `${deckId}:${cardId}:${board}`;

export const wishlistLineId = (wishlistId: string, cardId: string, foil: boolean): string =>
  `${wishlistId}:${cardId}:${foil ? 'foil' : 'plain'}`;
