import {z} from 'zod';
import {countOf} from '../../src/domain/wording';
import {bulkCardSchema, bulkRulingSchema, bulkSetSchema, causeOf, type BulkSet} from './bulkFormat';
import {CardPool} from './cardPool';
import {dateInName, savedAt, type Inputs} from './inputFiles';
import type {LiveDataWriter} from './liveDataFile';
import {naming, readRecords, wholeTextOf, type Progress} from './records';
import {parseRules, type Rules} from './rulesText';

/** How many rows of a file were left out, by cause. */
export type Skipped = Map<string, number>;

export interface CardData {
  pool: CardPool;
  sets: BulkSet[];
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

export interface ReadOptions {
  live: LiveDataWriter;
  /** Stands in for a sets or rules file that is not among the inputs. */
  earlier: Pick<CardData, 'sets' | 'rules'> | undefined;
  onProgress: Progress;
}

/** Reads every input. A file that is unreadable or has nothing usable is refused by name. */
export const readCardData = async (
  inputs: Inputs,
  {live, earlier, onProgress}: ReadOptions,
): Promise<CardData> => {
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
    const compiled = z.compile(schema);
    let used = 0;
    await naming(file, async () => {
      await feed(file, record => {
        const parsed = compiled.safeParse(record);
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
    : (earlier?.rules ?? {date: null, sections: []});
  const sets = inputs.sets ? [] : (earlier?.sets ?? []);
  await read(inputs.sets, 'sets', bulkSetSchema, feedSets, set => {
    sets.push(set);
  });
  await read(inputs.rulings, 'rulings', bulkRulingSchema, readRecords, ruling => {
    live.addRuling(ruling);
  });
  const pool = new CardPool();
  const feedCards: Feed = (file, onRecord) => readRecords(file, onRecord, onProgress);
  await read(inputs.cards, 'cards', bulkCardSchema, feedCards, card => {
    if (!pool.add(card)) {
      return 'the id of an earlier row';
    }
    live.addPrinting(card);
  });
  return {pool, sets, rules, pricesAsOf: await readPriceDate(inputs), skipped};
};
