import type Sqlite from 'better-sqlite3';
import {NAME_KINDS} from '../../src/database/catalogue/schema';
import {colorsOfMask, type Face} from '../../src/domain/card';
import {nameKey} from '../../src/domain/folding';
import {LEGALITY_LETTERS, LEGALITY_STATUSES} from '../../src/domain/legality';
import {symbolsOf} from '../../src/domain/mana';
import {costKey, countSymbols, symbolKey} from '../../src/domain/search/cost';
import {
  type Columns,
  costCountTerm,
  FIELDS,
  formatTerm,
  type IndexField,
  NO_VALUE,
  SEARCH_TABLES,
  sizeTerm,
  termOf,
  type ValueField,
} from '../../src/domain/search/indexLayout';
import {KeySet} from '../../src/domain/search/keySet';
import {INSIDE_NAME_LENGTH, spellingsOf, wordsOf} from '../../src/domain/search/words';
import {typeGroupOf, typeWords} from '../../src/domain/typeLine';
import {SetCollector} from './searchIndexSets';

interface CardEntry {
  key: number;
  name: string;
  isExtra: number;
  manaCost: string;
  manaValue: number;
  typeLine: string;
  colors: number;
  identity: number;
  legality: string;
  newestPrinting: number;
  keywords: string;
  power: string | null;
  toughness: string | null;
  oracleText: string | null;
  faces: string | null;
}

interface PrintingEntry {
  key: number;
  setCode: string;
  rarity: string;
  artist: string | null;
  releaseDay: number | null;
  cents: number | null;
}

const CARD = `
  SELECT card_key AS key, name, is_extra AS isExtra, mana_cost AS manaCost, mana_value AS manaValue,
         type_line AS typeLine, colors, identity, legality, newest_printing AS newestPrinting,
         keywords, power, toughness, oracle_text AS oracleText, faces
  FROM cards WHERE card_key = ?`;

const PRINTINGS_OF_CARD = `
  SELECT p.printing_key AS key, p.set_code AS setCode, p.rarity, a.name AS artist,
         unixepoch(coalesce(p.released_at, s.released_at)) / 86400 AS releaseDay,
         coalesce(p.price_cents, p.foil_price_cents) AS cents
  FROM cards c
  JOIN printings p ON p.printing_key BETWEEN c.newest_printing AND c.newest_printing + c.printing_count - 1
  LEFT JOIN sets s ON s.code = p.set_code
  LEFT JOIN artists a ON a.artist_key = p.artist_key
  WHERE c.card_key = ? ORDER BY p.printing_key`;

type IndexedFace = Pick<CardEntry, 'manaCost'> &
  Partial<Record<'oracleText' | 'power' | 'toughness', string | null>>;

const facesOf = (card: CardEntry): IndexedFace[] =>
  card.faces ? (JSON.parse(card.faces) as Face[]) : [card];

const statTerm = (stat: string | null | undefined): number | '*' | null =>
  stat?.includes('*') ? '*' : /^[+-]?(\d+\.?\d*|\.\d+)$/.test(stat ?? '') ? Number(stat) + 0 : null;

class IndexBuilder {
  readonly sets = new SetCollector();
  /** How each type, keyword and artist is spelt, by its term. */
  readonly labels = {
    type: new Map<string, string>(),
    keyword: new Map<string, string>(),
    artist: new Map<string, string>(),
  };
  readonly columns: Columns;
  mostCosts = 0;

  constructor(
    private readonly formats: string[],
    lastCard: number,
    lastPrinting: number,
  ) {
    const perCard = (): Int32Array => new Int32Array(lastCard + 1);
    const perPrinting = (): Int32Array => new Int32Array(lastPrinting + 1);
    this.columns = {
      newestPrinting: perCard(),
      manaValue: perCard(),
      nameLength: perCard(),
      cardOfPrinting: perPrinting(),
      releaseDay: perPrinting(),
      cents: perPrinting(),
    };
  }

  addWords(card: number, names: string[][], rules: string[][]): void {
    for (const word of names.flat().flatMap(spellingsOf)) {
      for (let length = 1; length < INSIDE_NAME_LENGTH; length++) {
        this.sets.add('nameInitials', word.slice(0, length), card);
      }
      for (let at = 0; at <= word.length - INSIDE_NAME_LENGTH; at++) {
        this.sets.add('nameInside', word.slice(at), card);
      }
    }
    for (const word of new Set(rules.flat())) {
      spellingsOf(word).forEach(spelling => this.sets.add('rulesWord', spelling, card));
    }
  }

  addCard(card: CardEntry, faces: IndexedFace[]): void {
    const {key} = card;
    this.columns.newestPrinting[key] = card.newestPrinting;
    this.columns.manaValue[key] = card.manaValue * 2;
    this.columns.nameLength[key] = nameKey(card.name).length;
    if (card.isExtra) {
      this.sets.add('extra', 1, key);
    }
    for (const [field, mask] of [
      ['color', card.colors],
      ['identity', card.identity],
    ] as const) {
      (mask === 0 ? ['C'] : colorsOfMask(mask)).forEach(color =>
        this.sets.add(field, termOf(color), key),
      );
    }
    const types = this.labelled('type', typeWords(card.typeLine));
    for (const group of new Set(types.map(typeGroupOf))) {
      this.addValueSet(
        'type',
        group,
        types.filter(type => typeGroupOf(type) === group),
        key,
      );
    }
    this.addValueSet(
      'keyword',
      'keyword',
      this.labelled('keyword', JSON.parse(card.keywords) as string[]),
      key,
    );
    for (const status of LEGALITY_STATUSES) {
      const formats = this.formats.filter(
        (_, at) => card.legality[at] === LEGALITY_LETTERS[status],
      );
      this.addValueSet(
        'format',
        status,
        formats.map(format => formatTerm(status, format)),
        key,
      );
    }
    this.sets.add('manaValue', card.manaValue, key);
    this.addFaces(key, faces);
  }

  addPrintings(card: number, printings: PrintingEntry[]): void {
    const artists: string[] = [];
    for (const {key, setCode, rarity, artist, releaseDay, cents} of printings) {
      this.columns.cardOfPrinting[key] = card;
      this.columns.releaseDay[key] = releaseDay ?? NO_VALUE;
      this.columns.cents[key] = cents ?? NO_VALUE;
      this.sets.add('printingSet', termOf(setCode), key);
      this.sets.add('printingRarity', rarity, key);
      this.sets.add('rarity', rarity, card);
      for (const term of this.labelled('artist', artist ? [artist] : [])) {
        this.sets.add('printingArtist', term, key);
        artists.push(term);
      }
    }
    this.addValueSet(
      'set',
      'set',
      printings.map(printing => termOf(printing.setCode)),
      card,
    );
    this.addValueSet('artist', 'artist', artists, card);
  }

  private addFaces(card: number, faces: IndexedFace[]): void {
    for (const field of ['power', 'toughness'] as const) {
      for (const term of faces.map(face => statTerm(face[field]))) {
        if (term !== null) {
          this.sets.add(field, term, card);
        }
      }
    }
    const costs = faces.map(face => symbolsOf(face.manaCost)).filter(symbols => symbols.length > 0);
    this.mostCosts = Math.max(this.mostCosts, costs.length);
    costs.forEach((symbols, face) => {
      this.sets.add('cost', costKey(symbols), card);
      symbols.forEach(symbol => this.sets.add('costSymbol', symbolKey(symbol), card));
      countSymbols(symbols).forEach((count, symbol) =>
        this.sets.add('costCount', costCountTerm(face, symbol, count), card),
      );
    });
  }

  private addValueSet(field: IndexField, valueSet: string, terms: string[], card: number): void {
    if (terms.length > 0) {
      terms.forEach(term => this.sets.add(field, term, card));
      this.sets.add('size', sizeTerm(valueSet, new Set(terms).size), card);
    }
  }

  private labelled(field: keyof IndexBuilder['labels'], values: string[]): string[] {
    return values.map(value => {
      const term = termOf(value);
      // Where the data has both "instant" and "Instant", the capital sorts first.
      const known = this.labels[field].get(term) ?? value;
      this.labels[field].set(term, value < known ? value : known);
      return term;
    });
  }
}

const writeValues = (sqlite: Sqlite.Database, {labels, sets}: IndexBuilder): void => {
  const insert = sqlite.prepare('INSERT INTO search_values VALUES (?, ?, ?, ?, ?)');
  const write = (field: ValueField, values: {value: string; label: string}[]): void =>
    values.forEach(({value, label}, position) =>
      insert.run(field, position, value, label, ` ${nameKey(label)}`),
    );
  for (const field of ['type', 'keyword', 'artist'] as const) {
    write(
      field,
      [...labels[field]]
        .sort(([a], [b]) => sets.countOf(field, b) - sets.countOf(field, a))
        .map(([, label]) => ({value: label, label})),
    );
  }
  write(
    'set',
    sqlite
      .prepare<[], {value: string; label: string}>(
        `SELECT code AS value, name AS label FROM sets
         ORDER BY parent_code IS NOT NULL, released_at DESC, printing_count DESC`,
      )
      .all(),
  );
};

/** Adds the search index to a catalogue whose cards, printings, sets and names are filled. */
export const buildSearchIndex = (sqlite: Sqlite.Database): void =>
  sqlite.transaction(() => {
    const pluck = <Value>(query: string): Value[] => sqlite.prepare<[], Value>(query).pluck().all();
    const [lastCard = 0, lastPrinting = 0] = pluck<number>(
      'SELECT count(*) FROM cards UNION ALL SELECT count(*) FROM printings',
    );
    const builder = new IndexBuilder(
      pluck('SELECT format FROM formats ORDER BY position'),
      lastCard,
      lastPrinting,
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

    sqlite.exec(SEARCH_TABLES);
    const readCard = sqlite.prepare<[number], CardEntry>(CARD);
    const readPrintings = sqlite.prepare<[number], PrintingEntry>(PRINTINGS_OF_CARD);
    const phraseWriter = (table: string) => {
      const insert = sqlite.prepare(`INSERT INTO ${table} (rowid, words) VALUES (?, ?)`);
      return (card: number, texts: string[][]) =>
        insert.run(card, texts.map(words => words.join(' ')).join(' | '));
    };
    const writeNames = phraseWriter('search_name_phrases');
    const writeRules = phraseWriter('search_rules_phrases');
    for (let key = 1; key <= lastCard; key++) {
      const card = readCard.get(key)!;
      const faces = facesOf(card);
      const names = [card.name, ...(JSON.parse(printedNames.get(key) ?? '[]') as string[])].map(
        wordsOf,
      );
      const rules = faces.map(face => wordsOf(face.oracleText ?? ''));
      builder.addWords(key, names, rules);
      builder.addCard(card, faces);
      builder.addPrintings(key, readPrintings.all(key));
      writeNames(key, names);
      writeRules(key, rules);
    }
    sqlite.exec(`
      INSERT INTO search_name_phrases (search_name_phrases) VALUES ('optimize');
      INSERT INTO search_rules_phrases (search_rules_phrases) VALUES ('optimize');`);

    const insertSet = sqlite.prepare('INSERT INTO search_sets VALUES (?, ?, ?)');
    builder.sets.writeAll((field, term, keys) =>
      insertSet.run(
        FIELDS[field],
        term,
        KeySet.encode(keys, field.startsWith('printing') ? lastPrinting : lastCard),
      ),
    );
    const insertColumn = sqlite.prepare('INSERT INTO search_columns VALUES (?, ?)');
    for (const [name, numbers] of Object.entries(builder.columns) as [string, Int32Array][]) {
      insertColumn.run(name, Buffer.from(numbers.buffer));
    }
    sqlite.prepare('INSERT INTO search_meta VALUES (?)').run(builder.mostCosts);
    writeValues(sqlite, builder);
  })();
