import fs from 'node:fs';
import path from 'node:path';
import {readDeck, readDeckOverviews} from '../../src/database/decks';
import {changeOwner, readSyncState} from '../../src/database/sync/state';
import {readWishlistOverviews} from '../../src/database/wishlists';
import {openTestDatabase} from '../support/catalogues';
import {linesOf} from '../support/collection';
import {copyDataDir, startServer} from '../support/server';
import {callerOn, clientFor} from '../sync/apiClient';
import {CREDENTIALS, syncOnce} from './account';

const VERSIONS = fs.readdirSync(__dirname).filter(name => /^\d/.test(name));

const expectEverything = async db => {
  expect((await linesOf(db)).sort()).toEqual(['3 NM: Binder 2, Trade 1, 交換 1', '4 LP', '5 HP']);
  const decks = await readDeckOverviews(db);
  expect(decks).toMatchObject([{name: 'Storm', format: 'modern'}]);
  const {lines} = await readDeck(db, decks[0].id);
  expect(lines.map(({quantity, name, board}) => `${quantity} ${name} ${board}`).sort()).toEqual([
    '2 Lightning Tithe side',
    '4 Lightning Kite main',
  ]);
  expect(await readWishlistOverviews(db)).toMatchObject([{name: 'Birthday', copies: 3}]);
};

describe.each(VERSIONS)('what version %s stored', version => {
  let folder, server, device;
  beforeEach(async () => {
    folder = copyDataDir('sample');
    fs.cpSync(path.join(__dirname, version), folder, {recursive: true});
    device = await openTestDatabase('sample', {userFile: path.join(folder, 'user.sqlite')});
    server = await startServer({command: 'api', env: {DATA_DIR: folder}});
  });
  afterEach(async () => {
    await device.close();
    await server.stop();
    fs.rmSync(folder, {recursive: true});
  });

  test('opens whole on the device, with its queue', async () => {
    await expectEverything(device);
    expect((await readSyncState(device)).pendingCount).toBe(1);
  });

  test('opens whole on the server: the password, the records and the share link', async () => {
    const client = clientFor(server.url);
    const grant = (await client.post('/auth/email', CREDENTIALS)).data;
    const newPhone = await openTestDatabase('sample');
    await newPhone.write(tx => changeOwner(tx, grant.userId, 'discard'));
    await syncOnce(newPhone, client, grant);
    expect(await linesOf(newPhone)).toHaveLength(3);

    expect(await syncOnce(device, client, grant)).toEqual([]);
    await syncOnce(newPhone, client, grant);
    await expectEverything(newPhone);

    const [{id}] = await readWishlistOverviews(newPhone);
    const {shareId} = (await callerOn(client, grant.token)('get', `/wishlists/${id}/share`)).data;
    expect((await client.get(`/shared/${shareId}`)).data).toMatchObject({
      name: 'Birthday',
      copies: 3,
    });
    await newPhone.close();
  });
});
