const MIRROR_ENTRY = `
  DELETE FROM holdings WHERE entry_id = new.id;
  INSERT INTO holdings
    (entry_id, card_id, foil, condition, quantity, tag_groups, group_count, updated_at)
  SELECT new.id, new.card_id, new.foil, new.condition, new.quantity, new.tag_groups,
         json_array_length(new.tag_groups), new.updated_at
  WHERE NOT new.deleted;`;

const SAME_CARD = 'new.card_id = old.card_id AND new.foil = old.foil AND new.deleted = old.deleted';

/** Most quotes only confirm the price that is there. */
const QUOTE_DIFFERS = `new.as_of <> '' AND (
  unit_cents IS NOT iif(foil, new.foil_price_cents, new.price_cents) OR price_date <> new.as_of)`;

const repriceAfter = (event: string, row: 'new' | 'old', when: string): string => `
  CREATE TRIGGER holdings_after_quote_${event} AFTER ${event} ON price_quotes BEGIN
    UPDATE holdings SET stale = 1
    WHERE entry_id IN (SELECT id FROM entries WHERE card_id = ${row}.card_id) AND ${when};
  END`;

// `holdings` is each live entry beside what the catalogue says of its card, so that totals, sorts
// and stats scan one small table. Triggers keep the entry's columns, whoever writes. They cannot
// read the catalogue, so they mark the row `stale` and the next reader fills in the rest.
export default [
  `CREATE TABLE holdings (
     entry_id TEXT NOT NULL UNIQUE,
     foil INTEGER NOT NULL,
     quantity INTEGER NOT NULL,
     group_count INTEGER NOT NULL,
     stale INTEGER NOT NULL DEFAULT 1,
     unit_cents INTEGER,
     price_date TEXT,
     card_key INTEGER,
     printing_key INTEGER,
     tag_groups TEXT NOT NULL,
     condition TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     card_id TEXT NOT NULL,
     oracle_id TEXT,
     set_code TEXT,
     set_position INTEGER,
     rarity TEXT,
     mana_value REAL,
     colors INTEGER,
     front_types TEXT,
     legality TEXT)`,
  'CREATE INDEX holdings_stale ON holdings (stale) WHERE stale = 1',
  'CREATE INDEX holdings_by_oracle ON holdings (oracle_id) WHERE oracle_id IS NOT NULL',
  // One row: the catalogue that `holdings` was filled from.
  'CREATE TABLE holdings_source (catalogue TEXT NOT NULL)',
  "INSERT INTO holdings_source VALUES ('')",
  `CREATE TRIGGER holdings_after_insert AFTER INSERT ON entries BEGIN ${MIRROR_ENTRY} END`,
  `CREATE TRIGGER holdings_after_new_card AFTER UPDATE OF card_id, foil, deleted ON entries
   WHEN NOT (${SAME_CARD}) BEGIN ${MIRROR_ENTRY} END`,
  `CREATE TRIGGER holdings_after_edit
   AFTER UPDATE OF condition, quantity, tag_groups, updated_at ON entries WHEN ${SAME_CARD} BEGIN
     UPDATE holdings SET condition = new.condition, quantity = new.quantity,
       tag_groups = new.tag_groups, group_count = json_array_length(new.tag_groups),
       updated_at = new.updated_at
     WHERE entry_id = new.id;
   END`,
  `CREATE TRIGGER holdings_after_delete AFTER DELETE ON entries BEGIN
     DELETE FROM holdings WHERE entry_id = old.id;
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
