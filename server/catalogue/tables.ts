import {createHash} from 'node:crypto';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';
import {CATALOGUE_SCHEMA, NAME_KINDS} from '../../src/database/catalogue/schema';
import {FACE_SEPARATOR} from '../../src/domain/card';
import {nameKey} from '../../src/domain/folding';
import {
  LEGALITY_LETTERS,
  LEGALITY_STATUSES,
  UNKNOWN_LEGALITY_LETTER,
} from '../../src/domain/legality';
import type {BulkSet} from './bulkFormat';
import type {CardPool, PooledCard, Printing} from './cardPool';
import type {RuleSection} from './rulesText';

type Row = Record<string, string | number | null>;

/** Columns that move with the market or the calendar, and so are no part of the version. */
const UNVERSIONED = new Set(['price_cents', 'foil_price_cents', 'default_printing']);

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Sorts 2 before 10, 10 before 10a, and plain numbers before prefixed ones. */
const numberOrder = (printing: Printing): string =>
  printing.collectorNumber.replace(/\d+/g, digits => digits.padStart(8, '0'));

const iconOf = (set: BulkSet): string =>
  path.posix.parse(set.icon_svg_uri?.split('?')[0] ?? '').name || set.code;

/** Where each printing stands within its set, and how many each set holds. */
const placeInSets = (
  printings: Printing[],
): {positions: Map<Printing, number>; counts: Map<string, number>} => {
  const positions = new Map<Printing, number>();
  const counts = new Map<string, number>();
  const ordered = printings
    .map(printing => ({printing, order: `${numberOrder(printing)} ${printing.id}`}))
    .sort((a, b) => compare(a.order, b.order));
  for (const {printing} of ordered) {
    const position = (counts.get(printing.setCode) ?? 0) + 1;
    counts.set(printing.setCode, position);
    positions.set(printing, position);
  }
  return {positions, counts};
};

const namesOf = ({oracle, printings}: PooledCard): Map<string, number> => {
  const kinds = new Map<string, number>([[oracle.nameKey, NAME_KINDS.whole]]);
  const note = (name: string, kind: number): void => {
    const key = nameKey(name);
    kinds.set(key, kinds.get(key) ?? kind);
  };
  if (oracle.faces.length > 1) {
    oracle.faces.forEach(({name}, at) =>
      note(name, at === 0 ? NAME_KINDS.frontFace : NAME_KINDS.otherFace),
    );
  }
  for (const {printedName} of printings) {
    if (printedName) {
      [printedName, ...printedName.split(FACE_SEPARATOR)].forEach(name =>
        note(name, NAME_KINDS.printed),
      );
    }
  }
  return kinds;
};

const oracleColumns = ({oracleId, oracle}: PooledCard): Row => {
  const only = oracle.faces.length === 1 ? oracle.faces[0] : undefined;
  return {
    oracle_id: oracleId,
    name: oracle.name,
    layout: oracle.layout,
    is_extra: Number(oracle.isExtra),
    mana_cost: oracle.faces.flatMap(face => face.manaCost || []).join(FACE_SEPARATOR),
    mana_value: oracle.manaValue,
    type_line: oracle.typeLine,
    colors: oracle.colors,
    identity: oracle.identity,
    keywords: JSON.stringify(oracle.keywords),
    power: only?.power ?? null,
    toughness: only?.toughness ?? null,
    loyalty: only?.loyalty ?? null,
    defense: only?.defense ?? null,
    oracle_text: only?.oracleText ?? null,
    faces: only ? null : JSON.stringify(oracle.faces),
  };
};

export interface TableContents {
  pool: CardPool;
  sets: BulkSet[];
  rules: RuleSection[];
  /** YYYY-MM-DD: a printing dated later is not released yet. */
  today: string;
}

/** Fills every table but `meta`, and returns the version: a hash of the cards, sets and rules. */
export const fillTables = (
  sqlite: Sqlite.Database,
  {pool, sets: listedSets, rules, today}: TableContents,
): string => {
  const hash = createHash('sha256').update(`schema ${CATALOGUE_SCHEMA}`);
  const tables = new Map<string, {statement: Sqlite.Statement; versioned: boolean[]}>();
  const insert = (table: string, row: Row): void => {
    if (!tables.has(table)) {
      const columns = Object.keys(row);
      tables.set(table, {
        statement: sqlite.prepare(
          `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
        ),
        versioned: columns.map(column => !UNVERSIONED.has(column)),
      });
    }
    const {statement, versioned} = tables.get(table)!;
    const values = Object.values(row);
    statement.run(values);
    hash.update(JSON.stringify(values.filter((_, at) => versioned[at])));
  };

  const cards = [...pool.cards.values()].sort(
    (a, b) =>
      compare(a.oracle.nameKey, b.oracle.nameKey) ||
      Number(a.oracle.isExtra) - Number(b.oracle.isExtra) ||
      compare(a.oracleId, b.oracleId),
  );
  const allPrintings = cards.flatMap(card => card.printings);
  const {positions, counts} = placeInSets(allPrintings);

  const sets = new Map([...pool.sets, ...listedSets.map(s => [s.code.toLowerCase(), s] as const)]);
  for (const code of [...counts.keys()].sort()) {
    const set = sets.get(code)!;
    insert('sets', {
      code,
      name: set.name,
      set_type: set.set_type,
      released_at: set.released_at || null,
      printing_count: counts.get(code)!,
      icon: iconOf(set),
      parent_code: set.parent_set_code?.toLowerCase() || null,
      arena_code: set.arena_code?.toLowerCase() || null,
      mtgo_code: set.mtgo_code?.toLowerCase() || null,
    });
  }

  const formats = [...pool.formats].sort(([a], [b]) => compare(a, b));
  formats.forEach(([format], at) => insert('formats', {position: at + 1, format}));

  const artists = [...new Set(allPrintings.flatMap(printing => printing.artist ?? []))].sort();
  const artistKeys = new Map<string | null, number>(artists.map((name, at) => [name, at + 1]));
  artistKeys.forEach((key, name) => insert('artists', {artist_key: key, name}));

  const setDate = (printing: Printing): string => sets.get(printing.setCode)!.released_at ?? '';
  const dateOf = (printing: Printing): string => printing.releasedAt ?? setDate(printing);
  const newestFirst = (a: Printing, b: Printing): number =>
    compare(dateOf(b), dateOf(a)) ||
    Number(a.digital) - Number(b.digital) ||
    compare(numberOrder(a), numberOrder(b)) ||
    compare(a.setCode, b.setCode) ||
    compare(a.id, b.id);
  const isUsual = (printing: Printing): boolean =>
    !printing.digital &&
    dateOf(printing) <= today &&
    sets.get(printing.setCode)!.set_type !== 'memorabilia';

  let printingKey = 1;
  cards.forEach((card, at) => {
    const cardKey = at + 1;
    const printings = card.printings.sort(newestFirst);
    insert('cards', {
      card_key: cardKey,
      ...oracleColumns(card),
      legality: formats
        .map(([, place]) => LEGALITY_STATUSES[card.statuses[place] ?? -1])
        .map(status => (status ? LEGALITY_LETTERS[status] : UNKNOWN_LEGALITY_LETTER))
        .join(''),
      newest_printing: printingKey,
      printing_count: printings.length,
      default_printing: printingKey + Math.max(printings.findIndex(isUsual), 0),
    });
    for (const printing of printings) {
      insert('printings', {
        printing_key: printingKey++,
        id: printing.id,
        card_key: cardKey,
        set_code: printing.setCode,
        collector_number: printing.collectorNumber,
        set_position: positions.get(printing)!,
        rarity: printing.rarity,
        artist_key: artistKeys.get(printing.artist) ?? null,
        released_at: printing.releasedAt === setDate(printing) ? null : printing.releasedAt,
        digital: Number(printing.digital),
        finishes: printing.finishes,
        has_back: Number(printing.hasBack),
        price_cents: printing.priceCents,
        foil_price_cents: printing.foilPriceCents,
        printed_name: printing.printedName,
        flavor_text: printing.flavorText,
      });
    }
    namesOf(card).forEach((kind, key) =>
      insert('card_names', {name_key: key, kind, card_key: cardKey}),
    );
  });

  rules.forEach((rule, at) => insert('rules', {rule_key: at + 1, ...rule}));
  return hash.digest('hex').slice(0, 12);
};
