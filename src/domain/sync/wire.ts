import {z} from 'zod';
import {
  BOARDS,
  CONDITIONS,
  deckNameSchema,
  ENTRY_COPY_LIMIT,
  LINE_COPY_LIMIT,
  tagNameSchema,
  wishlistNameSchema,
  type TagGroup,
} from '../records';
import {copiesIn, mergeGroups} from '../tagGroups';

/** In the order a device pushes them: what a record refers to goes first. */
export const KINDS = [
  'tag',
  'collectionEntry',
  'deck',
  'deckCard',
  'wishlist',
  'wishlistItem',
] as const;
export type Kind = (typeof KINDS)[number];

const PUSH_RECORD_LIMIT = 10_000;
export const PUSH_BYTE_LIMIT = 8 * 1024 * 1024;
/** Characters of JSON in one record's `data`. */
const RECORD_SIZE_LIMIT = 32_000;

export const idSchema = z
  .string()
  .regex(
    /^[!#-[\]-~]{1,200}$/,
    'An id is 1 to 200 ASCII characters, without spaces, double quotes or backslashes.',
  );

const copiesSchema = (limit: number): z.ZodInt => {
  const message = `A quantity is a whole number from 1 to ${limit}.`;
  return z.int(message).min(1, message).max(limit, message);
};

const wordSchema = z.string().max(60);

export interface EntryData {
  cardId: string;
  quantity: number;
  condition: (typeof CONDITIONS)[number];
  foil: boolean;
  tagIds: string[];
  groups: TagGroup[];
}

const tagsIn = (groups: readonly Pick<TagGroup, 'tagIds'>[]): string[] =>
  [...new Set(groups.flatMap(group => group.tagIds))].sort();

/** An entry of the same card, condition and foil that holds these copies. */
export const entryHolding = (
  {cardId, condition, foil}: Pick<EntryData, 'cardId' | 'condition' | 'foil'>,
  copies: readonly TagGroup[],
): EntryData => {
  const groups = mergeGroups(copies);
  return {cardId, quantity: copiesIn(groups), condition, foil, tagIds: tagsIn(groups), groups};
};

const DATA_SCHEMAS = {
  tag: z.object({name: tagNameSchema, color: wordSchema}),
  collectionEntry: z
    .object({
      cardId: idSchema,
      quantity: copiesSchema(ENTRY_COPY_LIMIT),
      condition: z.enum(CONDITIONS),
      foil: z.boolean(),
      tagIds: z.array(idSchema).nullish(),
      groups: z
        .array(z.object({tagIds: z.array(idSchema), copies: copiesSchema(ENTRY_COPY_LIMIT)}))
        .nullish(),
    })
    .refine(
      ({groups, quantity}) => !groups || copiesIn(groups) === quantity,
      'The groups must add up to the quantity, or be left out.',
    )
    .refine(
      ({groups, tagIds}) =>
        !groups || !tagIds || String(tagsIn(groups)) === String(tagsIn([{tagIds}])),
      'The groups must carry the tags in tagIds and no others, or be left out.',
    )
    .transform(entry =>
      entryHolding(entry, entry.groups ?? [{tagIds: entry.tagIds ?? [], copies: entry.quantity}]),
    ),
  deck: z.object({name: deckNameSchema, format: wordSchema}),
  deckCard: z.object({
    deckId: idSchema,
    cardId: idSchema,
    quantity: copiesSchema(LINE_COPY_LIMIT),
    board: z.enum(BOARDS),
  }),
  wishlist: z.object({name: wishlistNameSchema}),
  wishlistItem: z.object({
    wishlistId: idSchema,
    cardId: idSchema,
    quantity: copiesSchema(LINE_COPY_LIMIT),
    foil: z.boolean(),
  }),
} satisfies Record<Kind, z.ZodType>;

export type DataOf<K extends Kind> = z.output<(typeof DATA_SCHEMAS)[K]>;

const stampSchema = z.iso.datetime({
  offset: true,
  error: 'A time has seconds and a zone, as in 2026-03-01T10:00:00Z or 2026-03-01T12:00:00+02:00.',
});

/** In UTC, the year 0 can fall back into one that takes a sign, which no pull could carry. */
const pushedStampSchema = stampSchema.refine(
  stamp => !stamp.startsWith('0000'),
  'A time is in the year 1 or later.',
);

const envelopeSchema = z.object({
  kind: z.enum(KINDS),
  id: idSchema,
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

/**
 * What in a record is the server's doing and no user's. A device keeps it and sends it back, so that
 * a server restored from a backup can tell a join that it has forgotten from a user's edits.
 */
const originSchema = z.object({
  /** The `updatedAt` that came with it. A record with any other has been edited since. */
  shownAt: stampSchema,
  /** As a device last wrote them. */
  updatedAt: pushedStampSchema,
  deleted: z.boolean(),
  mergedInto: idSchema.nullable(),
  base: DATA_SCHEMAS.collectionEntry.nullable(),
});
export type Origin = z.output<typeof originSchema>;

/** `origin` is null for a record that came with none, and left out by clients that keep none. */
const pushedSchema = envelopeSchema.extend({
  updatedAt: pushedStampSchema,
  origin: originSchema.nullish(),
});

/** `data` is empty only for a deletion of a record that the server never saw. */
const wireRecordSchema = envelopeSchema.extend({data: z.unknown(), origin: z.unknown().optional()});
export type WireRecord = z.output<typeof wireRecordSchema>;

/** Each record is checked on its own, by `readPushed`, so that a bad one blocks no other. */
export const pushSchema = z.object({
  records: z
    .array(z.unknown())
    .max(PUSH_RECORD_LIMIT, `A push holds at most ${PUSH_RECORD_LIMIT} records.`),
});

/** Gives `since` as a position. Without one, a pull starts from the beginning. */
export const pullQuerySchema = z.object({
  since: z
    .string()
    .refine(
      since => since === '' || stampSchema.safeParse(since).success,
      'Send the lastPulledAt of the last pull.',
    )
    .optional()
    .transform(since => (since ? Date.parse(since) : 0)),
  origins: z.stringbool().default(false),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

/**
 * On the reply to a push or a pull, the position that the account has reached. On a request, the
 * latest that the device was given. If this session was never given it, the answer is
 * `CURSOR_UNKNOWN`: the server may have been restored from a backup.
 */
export const CURSOR_HEADER = 'sync-cursor';
export const CURSOR_UNKNOWN = 409;
export const cursorHeadersSchema = z.object({[CURSOR_HEADER]: stampSchema.optional()});

export const pushReplySchema = z.object({
  rejected: z.array(z.object({id: z.string(), reason: z.string()})),
});
export type PushReply = z.output<typeof pushReplySchema>;
export type Rejection = PushReply['rejected'][number];

export const pullReplySchema = z.object({
  records: z.array(wireRecordSchema),
  lastPulledAt: stampSchema,
  more: z.boolean(),
});
export type PullReply = z.output<typeof pullReplySchema>;

/** One version of a record as a device wrote it. `updatedAt` is in milliseconds. */
export interface Version<K extends Kind = Kind> {
  kind: K;
  id: string;
  updatedAt: number;
  deleted: boolean;
  data: DataOf<K> | null;
}

export type Pushed = Version & Pick<z.output<typeof pushedSchema>, 'origin'>;

const reasonFor = ({issues: [issue]}: z.ZodError): string =>
  issue!.path.length > 0 ? `${issue!.path.join('.')}: ${issue!.message}` : issue!.message;

/** A pushed record, checked and in its one canonical form, or why it cannot be kept. */
export const readPushed = (raw: unknown): Pushed | Rejection => {
  const {id, data: rawData} = Object(raw) as {id?: unknown; data?: unknown};
  const envelope = pushedSchema.safeParse(raw);
  if (!envelope.success) {
    return {id: typeof id === 'string' ? id : '', reason: reasonFor(envelope.error)};
  }
  const head = {data: null, ...envelope.data, updatedAt: Date.parse(envelope.data.updatedAt)};
  const {data, error} = DATA_SCHEMAS[head.kind].safeParse(rawData);
  if (data && JSON.stringify(data).length <= RECORD_SIZE_LIMIT) {
    return {...head, data};
  }
  // A deletion needs no contents, and must work on a record whose contents were refused.
  if (head.deleted) {
    return {...head, origin: null};
  }
  return {
    id: head.id,
    reason: error ? reasonFor(error) : `A record holds at most ${RECORD_SIZE_LIMIT} characters.`,
  };
};

export const shareLinkSchema = z.object({shareId: z.string(), url: z.string()});
export type ShareLink = z.output<typeof shareLinkSchema>;
