/** `updated_at` is in milliseconds. `pending` is the row's place in the sync queue. */
const SYNC_COLUMNS = `
  updated_at INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  pending INTEGER NOT NULL DEFAULT 1`;

// No foreign keys and no unique names: sync may deliver a line before its deck, or two devices'
// equal tags before the server has merged them. `card_id` is a printing's id.
export default [
  `CREATE TABLE tags (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     name_key TEXT NOT NULL,
     color TEXT NOT NULL, ${SYNC_COLUMNS})`,
  // Derived tables join on `row_key`: only a declared integer key survives a VACUUM.
  `CREATE TABLE entries (
     row_key INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     card_id TEXT NOT NULL,
     quantity INTEGER NOT NULL,
     condition TEXT NOT NULL,
     foil INTEGER NOT NULL,
     tag_groups TEXT NOT NULL, ${SYNC_COLUMNS})`,
  'CREATE INDEX entries_by_card ON entries (card_id, condition, foil)',
  `CREATE TABLE decks (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     format TEXT NOT NULL, ${SYNC_COLUMNS})`,
  `CREATE TABLE deck_lines (
     id TEXT PRIMARY KEY NOT NULL,
     deck_id TEXT NOT NULL,
     card_id TEXT NOT NULL,
     quantity INTEGER NOT NULL,
     board TEXT NOT NULL, ${SYNC_COLUMNS})`,
  'CREATE INDEX deck_lines_by_deck ON deck_lines (deck_id)',
  `CREATE TABLE wishlists (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL, ${SYNC_COLUMNS})`,
  `CREATE TABLE wishlist_lines (
     id TEXT PRIMARY KEY NOT NULL,
     wishlist_id TEXT NOT NULL,
     card_id TEXT NOT NULL,
     quantity INTEGER NOT NULL,
     foil INTEGER NOT NULL, ${SYNC_COLUMNS})`,
  'CREATE INDEX wishlist_lines_by_list ON wishlist_lines (wishlist_id)',
  `CREATE TABLE price_quotes (
     card_id TEXT PRIMARY KEY NOT NULL,
     price_cents INTEGER,
     foil_price_cents INTEGER,
     as_of TEXT NOT NULL,
     fetched_at INTEGER NOT NULL) WITHOUT ROWID`,
];
