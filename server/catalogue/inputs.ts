import fs from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {Refusal} from '../../src/domain/errors';
import {countOf} from '../../src/domain/wording';
import {
  bulkCardSchema,
  bulkRulingSchema,
  bulkSetSchema,
  causeOf,
  type BulkRuling,
  type BulkSet,
} from './bulkFormat';
import {CardPool} from './cardPool';
import {naming, readRecords, wholeTextOf, type Progress} from './records';
import {parseRules, type Rules} from './rulesText';

/** The files that one build reads. Only the cards are required. */
export interface Inputs {
  cards: string;
  sets?: string;
  rulings?: string;
  rules?: string;
  /** Holds `asOf`, the date of the prices. */
  meta?: string;
  /** A folder of `<id>_front.jpg` and `<id>_back.jpg`. */
  images?: string;
}

export type NamedFiles = Partial<Pick<Inputs, 'cards' | 'sets' | 'rulings' | 'rules'>>;

/** Our own names and the published ones, which carry a date: default-cards-20260911090507.jsonl.gz */
const FILE_NAMES = {
  cards: /^((default|all|oracle)[-_])?cards\b.*\.jsonl?(\.gz)?$/i,
  sets: /^sets\b.*\.json(\.gz)?$/i,
  rulings: /^rulings\b.*\.jsonl?(\.gz)?$/i,
  rules: /^(rules\b|MagicCompRules).*\.txt$/i,
};

const dateInName = (file: string): string | undefined =>
  /(20\d\d)-?(0[1-9]|1[0-2])-?([0-2]\d|3[01])/.exec(path.basename(file))?.slice(1).join('-');

const savedAt = (file: string): string => fs.statSync(file).mtime.toISOString();

const newestIn = (folder: string, pattern: RegExp): string | undefined =>
  fs
    .readdirSync(folder)
    .filter(name => pattern.test(name))
    .map(name => path.join(folder, name))
    .map(file => ({
      file,
      age: `${dateInName(file) ?? savedAt(file).slice(0, 10)} ${savedAt(file)}`,
    }))
    .sort((a, b) => b.age.localeCompare(a.age))[0]?.file;

const existing = (file: string): string | undefined => (fs.existsSync(file) ? file : undefined);

/** The named files, and for the rest the newest of each kind in `folder`. */
export const findInputs = (folder: string | undefined, named: NamedFiles = {}): Inputs => {
  if (folder && !fs.statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Refusal(`Cannot read ${folder}: there is no such folder.`);
  }
  const find = (kind: keyof NamedFiles): string | undefined =>
    named[kind] ? path.resolve(named[kind]) : folder && newestIn(folder, FILE_NAMES[kind]);
  const cards = find('cards');
  if (!cards) {
    throw new Refusal(
      `There is no card file in ${folder ?? 'card-data/'}. ` +
        'Add cards.jsonl.gz or default-cards-<date>.jsonl.gz, or name one with --cards.',
    );
  }
  return {
    cards,
    sets: find('sets'),
    rulings: find('rulings'),
    rules: find('rules'),
    meta: dateInName(cards) ? undefined : existing(path.join(path.dirname(cards), 'meta.json')),
    images: folder && existing(path.join(folder, 'images')),
  };
};

/** How many rows of a file were left out, by cause. */
export type Skipped = Map<string, number>;

export interface CardData {
  pool: CardPool;
  sets: BulkSet[];
  rulings: BulkRuling[];
  rules: Rules;
  pricesAsOf: string;
  /** By file. */
  skipped: Map<string, Skipped>;
}

export const describeSkipped = (skipped: Skipped): string[] =>
  [...skipped]
    .sort((a, b) => b[1] - a[1])
    .map(([cause, count]) => `${countOf(count, 'row')}: ${cause}`);

type Feed = (file: string, onRecord: (record: unknown) => void) => Promise<void>;

const feedSets: Feed = async (file, onRecord) => {
  const text = await wholeTextOf(file);
  let list;
  try {
    list = JSON.parse(text);
  } catch {
    throw new Error('it is cut short or is not JSON; expected the list of sets');
  }
  [list?.data ?? list].flat().forEach(onRecord);
};

const readPriceDate = async ({cards, meta}: Inputs): Promise<string> =>
  meta
    ? naming(meta, async () => {
        const parsed = z
          .object({asOf: z.iso.date()})
          .safeParse(JSON.parse(await wholeTextOf(meta)));
        if (!parsed.success) {
          throw new Error('expected {"asOf": "YYYY-MM-DD"}');
        }
        return parsed.data.asOf;
      })
    : (dateInName(cards) ?? savedAt(cards).slice(0, 10));

/** Reads every input. A file that is unreadable or has nothing usable is refused by name. */
export const readCardData = async (inputs: Inputs, onProgress?: Progress): Promise<CardData> => {
  const skipped = new Map<string, Skipped>();
  const read = async <T>(
    file: string | undefined,
    kind: string,
    schema: z.ZodType<T>,
    feed: Feed,
    /** Returns the cause if it leaves the row out. */
    take: (row: T) => string | void,
  ): Promise<void> => {
    if (!file) {
      return;
    }
    const causes: Skipped = new Map();
    let used = 0;
    await naming(file, async () => {
      await feed(file, record => {
        const parsed = schema.safeParse(record);
        const cause = parsed.success ? take(parsed.data) : causeOf(parsed.error);
        if (cause) {
          causes.set(cause, (causes.get(cause) ?? 0) + 1);
        } else {
          used += 1;
        }
      });
      if (used === 0) {
        const why = describeSkipped(causes).join('; ') || 'it is empty';
        throw new Error(`it has no usable ${kind} (${why})`);
      }
    });
    skipped.set(file, causes);
  };

  // The small files come first, so that a mistake in one shows at once.
  const rulesFile = inputs.rules;
  const rules = rulesFile
    ? await naming(rulesFile, async () => parseRules(await wholeTextOf(rulesFile)))
    : {date: null, sections: []};
  const sets: BulkSet[] = [];
  await read(inputs.sets, 'sets', bulkSetSchema, feedSets, set => {
    sets.push(set);
  });
  const rulings: BulkRuling[] = [];
  await read(inputs.rulings, 'rulings', bulkRulingSchema, readRecords, ruling => {
    rulings.push(ruling);
  });
  const pool = new CardPool();
  const feedCards: Feed = (file, onRecord) => readRecords(file, onRecord, onProgress);
  await read(inputs.cards, 'cards', bulkCardSchema, feedCards, card => pool.add(card));
  return {pool, sets, rulings, rules, pricesAsOf: await readPriceDate(inputs), skipped};
};
