const FORGET_FACTS = `
  DELETE FROM entry_facts WHERE entry_row = new.rowid;
  INSERT INTO entry_facts (entry_row) SELECT new.rowid WHERE NOT new.deleted;`;

/** Most quotes only confirm the price that is there. */
const QUOTE_DIFFERS = `new.as_of <> '' AND (
  unit_cents IS NOT iif(e.foil, new.foil_price_cents, new.price_cents) OR price_date <> new.as_of)`;

const repriceAfter = (event: string, row: 'new' | 'old', when: string): string => `
  CREATE TRIGGER entry_facts_after_quote_${event} AFTER ${event} ON price_quotes BEGIN
    UPDATE entry_facts SET stale = 1
    FROM entries e WHERE e.card_id = ${row}.card_id AND entry_row = e.rowid AND ${when};
  END`;

// `entry_facts` is what the catalogue says of each live entry's card, in the entries' own order, so
// that totals, sorts and stats walk two small tables side by side. Triggers keep a row for each
// entry, whoever writes. They cannot read the catalogue, so they leave it `stale` for the next reader.
export default [
  `CREATE TABLE entry_facts (
     entry_row INTEGER PRIMARY KEY,
     stale INTEGER NOT NULL DEFAULT 1,
     unit_cents INTEGER,
     price_date TEXT,
     card_key INTEGER,
     printing_key INTEGER,
     mana_value REAL,
     colors INTEGER,
     rarity TEXT,
     front_types TEXT,
     legality TEXT,
     set_code TEXT,
     set_position INTEGER,
     oracle_id TEXT)`,
  'CREATE INDEX entry_facts_stale ON entry_facts (stale) WHERE stale = 1',
  'CREATE INDEX entry_facts_by_oracle ON entry_facts (oracle_id) WHERE oracle_id IS NOT NULL',
  `CREATE VIEW holdings AS
   SELECT f.*, e.id AS entry_id, e.card_id, e.quantity, e.condition, e.foil, e.tag_groups,
          e.updated_at
   FROM entry_facts f CROSS JOIN entries e ON e.rowid = f.entry_row`,
  // One row: the catalogue that `entry_facts` was filled from.
  'CREATE TABLE entry_facts_source (catalogue TEXT NOT NULL)',
  "INSERT INTO entry_facts_source VALUES ('')",
  `CREATE TRIGGER entry_facts_after_insert AFTER INSERT ON entries BEGIN ${FORGET_FACTS} END`,
  `CREATE TRIGGER entry_facts_after_update AFTER UPDATE OF card_id, foil, deleted ON entries
   WHEN (new.card_id, new.foil, new.deleted) <> (old.card_id, old.foil, old.deleted)
   BEGIN ${FORGET_FACTS} END`,
  `CREATE TRIGGER entry_facts_after_delete AFTER DELETE ON entries BEGIN
     DELETE FROM entry_facts WHERE entry_row = old.rowid;
   END`,
  repriceAfter('insert', 'new', QUOTE_DIFFERS),
  repriceAfter('update', 'new', QUOTE_DIFFERS),
  repriceAfter('delete', 'old', 'true'),
  // The order in which this device last put its tags on cards, for suggestions. It is not synced.
  'CREATE TABLE tag_uses (turn INTEGER PRIMARY KEY AUTOINCREMENT, tag_id TEXT NOT NULL UNIQUE)',
  `CREATE TRIGGER tag_uses_after_delete AFTER DELETE ON tags BEGIN
     DELETE FROM tag_uses WHERE tag_id = old.id;
   END`,
];
