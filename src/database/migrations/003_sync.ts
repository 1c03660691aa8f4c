const SYNCED = ['tags', 'entries', 'decks', 'deck_lines', 'wishlists', 'wishlist_lines'];

export default [
  // One row, beside the records so that a page and its cursor are saved together. `owner_id` is the
  // account that the rows, the queue and the cursor belong to; it outlasts signing out.
  `CREATE TABLE sync_state (
     owner_id TEXT, last_pulled_at TEXT, synced_at INTEGER, rechecking INTEGER NOT NULL DEFAULT 0)`,
  'INSERT INTO sync_state DEFAULT VALUES',
  ...SYNCED.map(table => `CREATE INDEX ${table}_pending ON ${table} (pending) WHERE pending = 1`),
];
