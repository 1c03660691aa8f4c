import axios from 'axios';
import {addCopies} from '../../src/database/collection/add';
import type {Database} from '../../src/database/connection';
import {
  changeDeckLines,
  discardDeck,
  insertDeck,
  readDeck,
  switchBoard,
} from '../../src/database/decks';
import {changeOwner, readLocalTally, readSyncState} from '../../src/database/sync/state';
import {insertWishlist, readWishlistOverviews, renameWishlist} from '../../src/database/wishlists';
import type {Grant} from '../../src/domain/accounts';
import {EDIT_DELAY_MS, startSyncEngine, type SyncEngine} from '../../src/services/sync/engine';
import {transportOver, type SyncTransport} from '../../src/services/sync/transport';
import {deletion, record, signIn, type User} from './apiClient';
import {databaseOwnedBy, deviceOn, everyRow, manualClock, settle} from './device';
import {createStandIn} from './standIn';

let api: ReturnType<typeof createStandIn>;
let clock: ReturnType<typeof manualClock>;
let user: User;
let session: Grant | null;
let db: Database;
let transport: SyncTransport;
let engine: SyncEngine;

beforeEach(async () => {
  api = createStandIn({recordLimit: 5000});
  clock = manualClock(0);
  session = user = await signIn(api.client);
  db = await databaseOwnedBy(user.userId);
  transport = transportOver(api.client);
  engine = startSyncEngine({db, transport, clock, session: () => session, onStatus() {}});
});
afterEach(() => db.close());

const addList = (name = 'Wants') => db.write(tx => insertWishlist(tx, name));
const pending = async () => (await readSyncState(db)).pendingCount;
const cloudNames = async (owner = user) =>
  (await owner.live('wishlist')).map(list => list.data.name);
const localNames = async () => (await readWishlistOverviews(db)).map(list => list.name);

/** Runs `action` once, after the server has answered and before the device hears. */
const duringNext = (call: keyof SyncTransport, action: () => Promise<unknown>) => {
  const real = transport[call] as (...args: unknown[]) => Promise<never>;
  jest.spyOn(transport, call).mockImplementationOnce(async (...args: unknown[]) => {
    const reply = await real(...args);
    await action();
    return reply;
  });
};

it('sends a run of edits together, soon after the first, and then rests', async () => {
  const push = jest.spyOn(transport, 'push');
  await addList('One');
  await addList('Two');
  await clock.advance(0);
  await clock.advance(EDIT_DELAY_MS);
  expect(await cloudNames()).toEqual(['One', 'Two']);
  expect(push).toHaveBeenCalledTimes(1);
  expect(clock.waits()).toEqual([]);
});

it.each(['network', 500, 429] as const)(
  'keeps edits queued through failure %s, and waits ever longer',
  async failure => {
    api.failWith = failure;
    await addList();
    expect((await engine.syncNow()).failure).toMatch(/could not be reached|told to fail/);
    const waits = [];
    for (let retry = 0; retry < 10; retry++) {
      waits.push(clock.waits()[0]! / 1000);
      await clock.advance(clock.waits()[0]!);
    }
    expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect(await pending()).toBe(1);

    api.failWith = null;
    expect((await engine.syncNow()).failure).toBeNull();
    expect([await pending(), clock.waits()]).toEqual([0, []]);
  },
);

it('runs one sync at a time against a slow server', async () => {
  api.delayMs = 20;
  const pull = jest.spyOn(transport, 'pull');
  const first = engine.syncNow();
  await settle();
  await addList();
  await Promise.all([first, engine.syncNow(), engine.syncNow()]);
  expect([pull.mock.calls.length, await pending()]).toEqual([2, 0]);
});

it("does not take a network's login page for an acknowledgement", async () => {
  const portal = axios.create({
    adapter: async config => ({status: 200, statusText: '', headers: {}, config, data: '<html>'}),
  });
  Object.assign(transport, transportOver(portal));
  await addList();
  expect((await engine.syncNow()).failure).toBe('The reply did not come from the server.');
  expect(await pending()).toBe(1);
});

it('keeps a record pending that is edited during its push', async () => {
  const id = await addList('Before');
  duringNext('push', () => db.write(tx => renameWishlist(tx, id, 'After')));
  await engine.syncNow();
  expect([await pending(), await localNames()]).toEqual([1, ['After']]);
  await clock.advance(EDIT_DELAY_MS);
  expect([await pending(), await cloudNames()]).toEqual([0, ['After']]);
});

it('reports refused records, keeps them, and sends the others in pages', async () => {
  const bad = await addList('Bad');
  await db.run("UPDATE wishlists SET name = '' WHERE id = ?", [bad]);
  const lines = Array.from({length: 4500}, (_, n) => ({cardId: `c${n}`, quantity: 1, foil: false}));
  await db.write(tx => insertWishlist(tx, 'Good', lines));
  expect((await engine.syncNow()).rejected).toEqual([
    {id: bad, reason: 'name: Give the wishlist a name.'},
  ]);
  expect(await pending()).toBe(1);
  expect(await user.live('wishlistItem')).toHaveLength(4500);
});

it('wakes the screens only when a pull changes something', async () => {
  await addList();
  const listener = jest.fn();
  db.subscribe(listener);
  await engine.syncNow();
  expect(listener).not.toHaveBeenCalled();
  await user.push(record('wishlist', {name: 'From afar'}));
  await engine.syncNow();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('deletes a record whose deletion comes without contents', async () => {
  const list = record('wishlist', {name: 'Wants'});
  await user.push(list, {...deletion(record('deck', {}), 1), data: {}});
  await engine.syncNow();
  await user.push({...deletion(list, 1), data: {}});
  await engine.syncNow();
  expect(await readLocalTally(db)).toEqual({copies: 0, tags: 0, decks: 0, wishlists: 0});
});

it("gives the other device a change to only a deck's cards, and keeps a deleted deck deleted", async () => {
  const other = await deviceOn(api.client, user);
  const line = {cardId: 'c', quantity: 4, board: 'main' as const};
  const deckId = await db.write(tx => insertDeck(tx, {name: 'Burn', format: 'modern'}));
  await engine.syncNow();
  await other.sync();
  await db.write(tx => changeDeckLines(tx, deckId, [line]));
  await engine.syncNow();
  await other.sync();
  expect((await readDeck(other.db, deckId))!.lines).toMatchObject([{id: 'c', quantity: 4}]);

  await other.db.write(tx => changeDeckLines(tx, deckId, [{...line, cardId: 'd'}]));
  await db.write(tx => discardDeck(tx, deckId));
  await engine.syncNow();
  await other.sync();
  await engine.syncNow();
  expect(await readDeck(other.db, deckId)).toBeNull();
  expect(await everyRow(other.db)).toEqual(await everyRow(db));
});

it('edits and moves a line whose id another client derived in its own way', async () => {
  const deck = record('deck', {name: 'Burn', format: 'modern'});
  const line = {cardId: 'c', quantity: 4, board: 'main' as const};
  const foreign = record('deckCard', {...line, deckId: deck.id});
  await user.push(deck, foreign);
  await engine.syncNow();
  await db.write(tx => changeDeckLines(tx, deck.id, [{...line, quantity: -1}]));
  await engine.syncNow();
  expect(await user.live('deckCard')).toMatchObject([{id: foreign.id, data: {quantity: 3}}]);
  await db.write(tx => switchBoard(tx, deck.id, 'c', 'main'));
  expect((await readDeck(db, deck.id))!.lines).toMatchObject([{quantity: 3, board: 'side'}]);
});

it('sends everything again after a new sign-in, even if that is cut short', async () => {
  await addList('Known');
  await engine.syncNow();
  await addList('Lost');
  await db.run('UPDATE wishlists SET pending = 0');
  session = await signIn(api.client, user.email);
  jest.spyOn(transport, 'push').mockRejectedValueOnce(new Error('Cut'));
  expect((await engine.syncNow()).failure).toBe('Cut');

  await engine.syncNow();
  expect([await cloudNames(), await pending()]).toEqual([['Known', 'Lost'], 0]);
});

describe('switching accounts', () => {
  let next: User;
  beforeEach(async () => {
    next = await signIn(api.client);
  });
  const switchTo = async (records: 'merge' | 'discard') => {
    await db.write(tx => changeOwner(tx, next.userId, records));
    session = next;
  };

  it('pushes nothing to an account that the records do not belong to', async () => {
    await addList();
    session = next;
    await engine.syncNow();
    expect([await cloudNames(next), await pending()]).toEqual([[], 1]);
  });

  it('drops a pull that was meant for the previous account', async () => {
    await next.push(record('wishlist', {name: 'Theirs'}));
    await user.push(record('wishlist', {name: 'Private'}));
    duringNext('pull', () => switchTo('discard'));
    await engine.syncNow();
    await engine.syncNow();
    expect(await localNames()).toEqual(['Theirs']);
  });

  it('does not let the previous account acknowledge what is queued for the next', async () => {
    await addList();
    duringNext('push', () => switchTo('merge'));
    await engine.syncNow();
    await engine.syncNow();
    expect(await cloudNames(next)).toEqual(['Wants']);
  });

  it('merges synced records too, adding up equal entries', async () => {
    const copies = {cardId: 'c', quantity: 2, condition: 'NM' as const, foil: false};
    await next.push(record('collectionEntry', copies));
    await db.write(tx => addCopies(tx, [{...copies, tagNames: ['Trade']}]));
    await engine.syncNow();
    await switchTo('merge');
    await engine.syncNow();
    expect(await readLocalTally(db)).toMatchObject({copies: 4, tags: 1});
    expect(await next.live('collectionEntry')).toHaveLength(1);
  });

  it("counts the previous account's sum in full, though its parts stay behind", async () => {
    const copies = {cardId: 'c', quantity: 2, condition: 'NM', foil: false};
    await user.push(record('collectionEntry', copies), record('collectionEntry', copies));
    await engine.syncNow();
    await switchTo('merge');
    await engine.syncNow();
    expect(await next.live('collectionEntry')).toMatchObject([{data: {quantity: 4}}]);
  });
});
