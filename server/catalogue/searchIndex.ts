import type Sqlite from 'better-sqlite3';
import {NAME_KINDS} from '../../src/database/catalogue/schema';
import {nameKey} from '../../src/domain/folding';
import {
  FIELDS,
  type IndexField,
  SEARCH_TABLES,
  type Term,
  type ValueField,
} from '../../src/domain/search/indexLayout';
import {KeySet} from '../../src/domain/search/keySet';
import {wordsOf} from '../../src/domain/search/words';
import {
  append,
  entryOf,
  FactCollector,
  type IndexedCard,
  type IndexedFace,
  type IndexedPrinting,
} from './searchIndexFacts';
import {nameInitialSets, nameInsideSets, rulesWordSets, type Vocabulary} from './searchIndexWords';

/** Cards are read in batches, so that a large catalogue is never in memory twice. */
const BATCH = 1000;

type CardRecord = IndexedCard & IndexedFace & {faces: string | null; printingCount: number};

const CARDS = `
  SELECT card_key AS key, name, is_extra AS isExtra, mana_cost AS manaCost, mana_value AS manaValue,
         type_line AS typeLine, colors, identity, legality, newest_printing AS newestPrinting,
         printing_count AS printingCount, keywords, power, toughness, oracle_text AS oracleText, faces
  FROM cards WHERE card_key >= ? ORDER BY card_key LIMIT ${BATCH}`;

// As one JSON text, which crosses into JavaScript several times faster than its rows would.
const PRINTINGS = `
  SELECT json_group_array(json_array(
           p.printing_key, p.set_code, p.rarity, a.name,
           unixepoch(coalesce(p.released_at, s.released_at)) / 86400,
           coalesce(p.price_cents, p.foil_price_cents)))
  FROM printings p
  LEFT JOIN sets s ON s.code = p.set_code
  LEFT JOIN artists a ON a.artist_key = p.artist_key
  WHERE p.printing_key >= ? AND p.printing_key < ?`;

function* eachCard(
  sqlite: Sqlite.Database,
  lastCard: number,
): Generator<[CardRecord, IndexedPrinting[]]> {
  const readCards = sqlite.prepare<[number], CardRecord>(CARDS);
  const readPrintings = sqlite.prepare<[number, number], string>(PRINTINGS).pluck();
  for (let from = 1; from <= lastCard; from += BATCH) {
    const cards = readCards.all(from);
    const first = cards[0]!.newestPrinting;
    const end = cards.at(-1)!.newestPrinting + cards.at(-1)!.printingCount;
    const printings = JSON.parse(readPrintings.get(first, end)!) as IndexedPrinting[];
    for (const card of cards) {
      const at = card.newestPrinting - first;
      yield [card, printings.slice(at, at + card.printingCount)];
    }
  }
}

interface WordCollector {
  add(card: number, texts: string[]): void;
  finish(): Vocabulary;
}

/** Fills a phrase table, and notes each word's cards on the way. */
const collectWords = (sqlite: Sqlite.Database, table: string): WordCollector => {
  const insert = sqlite.prepare(`INSERT INTO ${table} (rowid, words) VALUES (?, ?)`);
  const vocabulary: Vocabulary = new Map();
  return {
    add: (card, texts) => {
      const parts = texts.map(wordsOf);
      for (const words of parts) {
        words.forEach(word =>
          append(
            entryOf(vocabulary, word, () => []),
            card,
          ),
        );
      }
      insert.run(card, parts.map(words => words.join(' ')).join(' | '));
    },
    finish: () => {
      sqlite.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
      return vocabulary;
    },
  };
};

const writeValues = (sqlite: Sqlite.Database, facts: FactCollector): void => {
  const insert = sqlite.prepare('INSERT INTO search_values VALUES (?, ?, ?, ?, ?)');
  const write = (field: ValueField, values: [value: string, label: string][]): void =>
    values.forEach(([value, label], position) =>
      insert.run(field, position, value, label, ` ${nameKey(label)}`),
    );
  for (const field of ['type', 'keyword', 'artist'] as const) {
    const cardsWith = (term: string): number => facts.keysUnder([field, term]).length;
    write(
      field,
      [...facts.labels[field]]
        .sort(([a], [b]) => cardsWith(b) - cardsWith(a))
        .map(([, label]) => [label, label]),
    );
  }
  write(
    'set',
    sqlite
      .prepare<[], [string, string]>(
        `SELECT code, name FROM sets
         ORDER BY parent_code IS NOT NULL OR set_type IN ('token', 'memorabilia', 'promo'),
                  released_at DESC, printing_count DESC`,
      )
      .raw()
      .all(),
  );
};

const fillIndex = (sqlite: Sqlite.Database): void => {
  const pluck = <Value>(query: string): Value[] => sqlite.prepare<[], Value>(query).pluck().all();
  const [lastCard = 0, lastPrinting = 0] = pluck<number>(
    'SELECT count(*) FROM cards UNION ALL SELECT count(*) FROM printings',
  );
  const printedNames = new Map(
    sqlite
      .prepare<[], [number, string]>(
        `SELECT card_key, json_group_array(name_key) FROM card_names
         WHERE kind = ${NAME_KINDS.printed} GROUP BY card_key`,
      )
      .raw()
      .all(),
  );

  const facts = new FactCollector(
    pluck('SELECT format FROM formats ORDER BY position'),
    lastCard,
    lastPrinting,
  );
  const names = collectWords(sqlite, 'search_name_phrases');
  const rules = collectWords(sqlite, 'search_rules_phrases');
  for (const [card, printings] of eachCard(sqlite, lastCard)) {
    const faces = card.faces ? (JSON.parse(card.faces) as IndexedFace[]) : [card];
    names.add(card.key, [
      card.name,
      ...(JSON.parse(printedNames.get(card.key) ?? '[]') as string[]),
    ]);
    rules.add(
      card.key,
      faces.map(face => face.oracleText ?? ''),
    );
    facts.addCard(card, faces);
    facts.addPrintings(card.key, printings);
  }

  const insertSet = sqlite.prepare('INSERT INTO search_sets VALUES (?, ?, ?, ?)');
  const writeSet = (field: IndexField, term: Term, keys: number[], isBranch = false): unknown =>
    insertSet.run(
      FIELDS[field],
      term,
      Number(isBranch),
      KeySet.encode(keys, field.startsWith('printing') ? lastPrinting : lastCard),
    );
  const nameWords = names.finish();
  for (const [field, sets] of [
    ['rulesWord', rulesWordSets(rules.finish())],
    ['nameInside', nameInsideSets(nameWords)],
    ['nameInitials', nameInitialSets(nameWords)],
  ] as const) {
    sets.forEach(({term, keys, isBranch}) => writeSet(field, term, keys, isBranch));
  }
  facts.sets.forEach((sets, field) => sets.forEach((keys, term) => writeSet(field, term, keys)));

  const insertColumn = sqlite.prepare('INSERT INTO search_columns VALUES (?, ?)');
  for (const [name, numbers] of Object.entries(facts.columns) as [string, Int32Array][]) {
    insertColumn.run(name, Buffer.from(numbers.buffer));
  }
  sqlite.prepare('INSERT INTO search_meta VALUES (?)').run(facts.mostCosts);
  writeValues(sqlite, facts);
};

/** Adds the search index to a catalogue whose cards, printings, sets and names are filled. */
export const buildSearchIndex = (sqlite: Sqlite.Database): void => {
  sqlite.exec(SEARCH_TABLES);
  sqlite.transaction(fillIndex)(sqlite);
};
