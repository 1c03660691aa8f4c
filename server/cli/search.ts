import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {z} from 'zod';
import type {Database} from '../../src/database/connection';
import {findCards, termHints} from '../../src/database/search';
import {messageOf, Refusal} from '../../src/domain/errors';
import {searchQuerySchema} from '../../src/domain/search/query';
import {ensureCatalogue} from '../catalogue/ensure';
import {openNodeDatabase} from '../nodeDriver';

const TIMED_ROWS = 50;

const lineSchema = searchQuerySchema.extend({limit: z.int().nonnegative().optional()});

const readLine = (line: string): z.infer<typeof lineSchema> => {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (cause) {
    throw new Refusal(`Expected a JSON query such as {"text": "goblin"}. ${messageOf(cause)}`);
  }
  const {data, error} = lineSchema.safeParse(value);
  if (error) {
    throw new Refusal(
      error.issues
        .map(({path, message}) => `${z.core.toDotPath(path) || 'query'}: ${message}`)
        .join('; '),
    );
  }
  return data;
};

const answer = async (db: Database, line: string, lineNumber: number): Promise<object> => {
  const {limit = Infinity, ...query} = readLine(line);
  const start = performance.now();
  const {count, rows} = await findCards(db, query, {offset: 0, limit: TIMED_ROWS});
  const ms = Number((performance.now() - start).toFixed(3));
  for (const hint of await db.read(sql => termHints(sql, query.text ?? ''))) {
    console.error(`Line ${lineNumber}: ${hint}`);
  }
  const wanted = Math.min(count, limit);
  const hits =
    wanted > rows.length
      ? (await findCards(db, query, {offset: 0, limit: wanted})).rows
      : rows.slice(0, wanted);
  return {count, ms, cards: hits.map(({id, oracleId, name}) => ({id, oracleId, name}))};
};

/** Answers each line of standard input with one line. A bad line is answered with its error. */
export const runSearch = async (): Promise<void> => {
  const db = await openNodeDatabase(await ensureCatalogue());
  // A reader such as `head` has all that it wants.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
    process.exit();
  });
  let lineNumber = 0;
  for await (const line of createInterface({input: process.stdin, crlfDelay: Infinity})) {
    lineNumber++;
    if (line.trim() === '') {
      continue;
    }
    const reply = await answer(db, line.trim(), lineNumber).catch((error: unknown) => {
      process.exitCode = 1;
      return {error: `Line ${lineNumber}: ${messageOf(error)}`};
    });
    if (!process.stdout.write(`${JSON.stringify(reply)}\n`)) {
      await once(process.stdout, 'drain');
    }
  }
  await db.close();
};
