// Saves a user database and a server database in today's formats, for a release that changes one:
//   npx tsx test/released/record.ts
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {version} from '../../package.json';
import {changeDeckLines, discardDeck, insertDeck} from '../../src/database/decks';
import {changeOwner} from '../../src/database/sync/state';
import {insertWishlist} from '../../src/database/wishlists';
import {openTestDatabase} from '../support/catalogues';
import {own, printingsWhere} from '../support/collection';
import {startServer} from '../support/server';
import {callerOn, clientFor} from '../sync/apiClient';
import {CREDENTIALS, syncOnce} from './account';

const fill = async (server, userFile) => {
  const client = clientFor(server.url);
  const grant = (await client.post('/auth/email', {...CREDENTIALS, create: true})).data;
  const db = await openTestDatabase('sample', {userFile});
  const [kite, tithe] = await printingsWhere(
    db,
    "c.name IN ('Lightning Kite', 'Lightning Tithe')",
    2,
  );
  await own(
    db,
    {cardId: kite.id, quantity: 2, foil: true, tagNames: ['Binder']},
    {cardId: kite.id, quantity: 1, foil: true, tagNames: ['Trade', '交換']},
    {cardId: tithe.id, quantity: 4, condition: 'LP'},
    {cardId: '00000000-0000-4000-8000-000000000000', quantity: 5, condition: 'HP'},
  );
  const {deckId, wishlistId} = await db.write(async tx => {
    await changeOwner(tx, grant.userId, 'merge');
    await discardDeck(tx, await insertDeck(tx, {name: 'Deleted', format: 'casual'}));
    return {
      deckId: await insertDeck(tx, {name: 'Storm', format: 'modern'}, [
        {cardId: kite.id, board: 'main', quantity: 4},
      ]),
      wishlistId: await insertWishlist(tx, 'Birthday', [
        {cardId: tithe.id, foil: true, quantity: 3},
      ]),
    };
  });
  await syncOnce(db, client, grant);
  await callerOn(client, grant.token)('post', `/wishlists/${wishlistId}/share`, {});
  // Made offline, and still in the queue.
  await db.write(tx =>
    changeDeckLines(tx, deckId, [{cardId: tithe.id, board: 'side', quantity: 2}]),
  );
  await db.close();
};

const main = async () => {
  const folder = path.join(__dirname, version);
  // Fails if the folder exists: a released version's files never change.
  fs.mkdirSync(folder);
  const server = await startServer({command: 'api'});
  try {
    await fill(server, path.join(server.dataDir, 'user.sqlite'));
    for (const name of ['user.sqlite', 'accounts.sqlite']) {
      const source = new Sqlite(path.join(server.dataDir, name));
      source.prepare('VACUUM INTO ?').run(path.join(folder, name));
      source.close();
    }
  } finally {
    await server.stop();
  }
};

void main();
