/** Raised whenever an app could misread a file built for another number. */
export const CATALOGUE_SCHEMA = 1;

export const FINISH_BITS = {nonfoil: 1, foil: 2, etched: 4} as const;

/** What a row of `card_names` is to its card. Lower kinds win a look-up. */
export const NAME_KINDS = {whole: 0, frontFace: 1, otherFace: 2, printed: 3} as const;

/**
 * The catalogue's tables. `_key` columns are row numbers, which differ between builds: only `id`
 * and `oracle_id` may be stored or put in a route.
 */
export const CATALOGUE_TABLES = `
  CREATE TABLE meta (
    version TEXT NOT NULL,
    schema INTEGER NOT NULL,
    updated_at TEXT NOT NULL,      -- ISO 8601
    sample INTEGER NOT NULL,
    prices_as_of TEXT NOT NULL,    -- YYYY-MM-DD
    rules_date TEXT,               -- YYYY-MM-DD
    card_count INTEGER NOT NULL,
    printing_count INTEGER NOT NULL
  );

  CREATE TABLE formats (
    position INTEGER PRIMARY KEY,  -- from 1: the format's letter in cards.legality
    format TEXT NOT NULL
  );

  CREATE TABLE sets (
    code TEXT PRIMARY KEY,         -- lower case
    name TEXT NOT NULL,
    set_type TEXT NOT NULL,
    released_at TEXT,
    printing_count INTEGER NOT NULL, -- of the printings held; sets with none are left out
    icon TEXT NOT NULL,
    parent_code TEXT,
    arena_code TEXT,
    mtgo_code TEXT
  ) WITHOUT ROWID;

  CREATE TABLE artists (artist_key INTEGER PRIMARY KEY, name TEXT NOT NULL);

  CREATE TABLE cards (
    card_key INTEGER PRIMARY KEY,  -- from 1 with no gaps, A to Z by nameKey
    oracle_id TEXT NOT NULL,
    name TEXT NOT NULL,
    layout TEXT NOT NULL,
    is_extra INTEGER NOT NULL,     -- a token, emblem, art card or insert
    mana_cost TEXT NOT NULL,       -- the faces' costs that are not empty, joined by ' // '
    mana_value REAL NOT NULL,
    type_line TEXT NOT NULL,       -- the faces' joined by ' // '
    colors INTEGER NOT NULL,       -- colorMask of the card and all of its faces
    identity INTEGER NOT NULL,     -- colorMask
    legality TEXT NOT NULL,        -- one of LEGALITY_LETTERS per format, the best of its printings
    newest_printing INTEGER NOT NULL,  -- the card's printings are the printing_count keys from here
    printing_count INTEGER NOT NULL,
    default_printing INTEGER NOT NULL, -- the newest released paper one outside memorabilia sets
    keywords TEXT NOT NULL,        -- JSON array
    power TEXT,                    -- this and the next four are null when there are faces
    toughness TEXT,
    loyalty TEXT,
    defense TEXT,
    oracle_text TEXT,
    faces TEXT                     -- JSON array of Face, for a card with several
  );

  CREATE TABLE printings (
    printing_key INTEGER PRIMARY KEY, -- by card, then newest, paper before digital, lowest number
    id TEXT NOT NULL,
    card_key INTEGER NOT NULL,
    set_code TEXT NOT NULL,
    collector_number TEXT NOT NULL,
    set_position INTEGER NOT NULL, -- natural order of collector numbers within the set
    rarity TEXT NOT NULL,
    artist_key INTEGER,
    released_at TEXT,              -- null when it is the set's date
    digital INTEGER NOT NULL,
    finishes INTEGER NOT NULL,     -- FINISH_BITS; 0 when unknown
    has_back INTEGER NOT NULL,     -- it has a second picture
    price_cents INTEGER,
    foil_price_cents INTEGER,      -- the foil price, else the etched one
    printed_name TEXT,
    flavor_text TEXT               -- JSON array, one string per face
  );

  CREATE TABLE card_names (
    name_key TEXT NOT NULL,
    kind INTEGER NOT NULL,         -- NAME_KINDS
    card_key INTEGER NOT NULL,
    PRIMARY KEY (name_key, kind, card_key)
  ) WITHOUT ROWID;

  CREATE TABLE rules (
    rule_key INTEGER PRIMARY KEY,  -- reading order
    number TEXT NOT NULL UNIQUE,   -- '7', '702', '702.9', '702.9a', 'glossary', 'glossary:Flying'
    parent TEXT,
    title TEXT NOT NULL,           -- of a chapter, section, named rule or glossary term; else ''
    body TEXT NOT NULL             -- with its examples, one paragraph a line
  );
`;

// Ids are random, so their first six characters find a row at a third of a full index's size.
export const CATALOGUE_INDEXES = `
  CREATE INDEX printings_by_id ON printings (substr(id, 1, 6));
  CREATE INDEX printings_by_set ON printings (set_code, set_position);
  CREATE INDEX rules_by_parent ON rules (parent);

  CREATE VIRTUAL TABLE rules_search USING fts5 (
    title, body, content = rules, content_rowid = rule_key,
    prefix = 2);                   -- two letters begin too many words to merge at each keystroke
  INSERT INTO rules_search (rules_search) VALUES ('rebuild');
  INSERT INTO rules_search (rules_search) VALUES ('optimize');
`;
