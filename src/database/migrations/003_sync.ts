const SYNCED = ['tags', 'entries', 'decks', 'deck_lines', 'wishlists', 'wishlist_lines'];

export default [
  // One row, beside the records so that a page and its cursor are saved together. `owner_id` is the
  // account that the rows, the queue and the cursor belong to; it outlasts signing out.
  `CREATE TABLE sync_state (owner_id TEXT, last_pulled_at TEXT, reached TEXT, synced_at INTEGER)`,
  'INSERT INTO sync_state DEFAULT VALUES',
  ...SYNCED.flatMap(table => [
    // The JSON of the record's `origin`, which is the server's to read.
    `ALTER TABLE ${table} ADD COLUMN origin TEXT`,
    `CREATE INDEX ${table}_pending ON ${table} (pending) WHERE pending = 1`,
  ]),
];
