import type {AxiosInstance} from 'axios';
import {at, deletion, edited, record, signIn, type User} from '../apiClient';

export const RECORD_LIMIT = 5000;

const wishlists = (count: number) =>
  Array.from({length: count}, (_, index) => record('wishlist', {name: `List ${index}`}));

export const recordContract = (client: () => AxiosInstance) => {
  let user: User;
  beforeEach(async () => {
    user = await signIn(client());
  });
  const deck = record('deck', {name: 'Burn', format: 'modern'});
  const line = record('deckCard', {deckId: deck.id, cardId: 'bolt', quantity: 4, board: 'main'});

  it('gives back every kind as it was sent', async () => {
    const groups = [
      {tagIds: [], copies: 1},
      {tagIds: ['t'], copies: 2},
    ];
    const records = [
      record('tag', {name: "O'Brien's 100% \\ 🃏", color: '#ff0000'}),
      record('collectionEntry', {
        cardId: 'bolt',
        quantity: 3,
        condition: 'LP',
        foil: true,
        tagIds: ['t'],
        groups,
      }),
      deck,
      line,
      record('wishlist', {name: 'Wants'}),
      record('wishlistItem', {wishlistId: 'w', cardId: 'bolt', quantity: 99, foil: false}),
    ];
    expect((await user.call('post', '/sync/push', {records})).data).toEqual({rejected: []});
    expect((await user.call('get', '/sync/pull', undefined, {since: ''})).data).toEqual({
      records,
      lastPulledAt: expect.any(String),
      more: false,
    });
  });

  it('takes null for what an entry may leave out', async () => {
    const entry = {cardId: 'c', quantity: 2, condition: 'NM', foil: false};
    await user.push(record('collectionEntry', {...entry, tagIds: null, groups: null}));
    expect(await user.live('collectionEntry')).toMatchObject([
      {data: {...entry, tagIds: [], groups: [{tagIds: [], copies: 2}]}},
    ]);
  });

  it('pulls an old offline edit that is pushed late, and nothing after a repeat', async () => {
    await user.push(edited(deck, 500));
    const first = await user.pull();
    await user.push(line);
    const second = await user.pull(first.lastPulledAt);
    expect(second.records).toEqual([line]);
    await user.push(line);
    expect(await user.pull(second.lastPulledAt)).toEqual({...second, records: []});
  });

  it('keeps the newer version, and sends it again to the device that lost', async () => {
    const newer = edited(deck, 2, {name: 'Newer'});
    await user.push(newer);
    const {lastPulledAt} = await user.pull();
    expect(await user.push(edited(deck, 1, {name: 'Older'}))).toEqual([]);
    expect((await user.pull(lastPulledAt)).records).toEqual([newer]);
  });

  it('breaks a tie the same way in either order', async () => {
    const versions = [edited(deck, 1, {name: 'A'}), edited(deck, 1, {name: 'B'})];
    const other = await signIn(client());
    await user.push(...versions);
    await other.push(...[...versions].reverse());
    expect(await user.live('deck')).toEqual(await other.live('deck'));
    await user.push(deletion(deck, 1), ...versions);
    expect(await user.live('deck')).toEqual([]);
  });

  it('keeps a deck deleted when an older copy arrives', async () => {
    await user.push(deck);
    await user.push(deletion(deck, 5));
    await user.push(edited(deck, 4, {name: 'Stale'}));
    expect((await user.pull()).records).toEqual([deletion(deck, 5)]);
  });

  it('remembers the deletion of a record that it never saw, even without contents', async () => {
    expect(await user.push({...deletion(deck, 5), data: undefined})).toEqual([]);
    await user.push(deck);
    expect((await user.pull()).records).toEqual([{...deletion(deck, 5), data: {}}]);
  });

  it("sends a change to only a deck's cards, and keeps edits to different lines", async () => {
    const second = record('deckCard', {...line.data, board: 'side'});
    await user.push(deck, line, second);
    const {lastPulledAt} = await user.pull();
    const edits = [edited(line, 2, {quantity: 3}), edited(second, 1, {quantity: 1})];
    await Promise.all(edits.map(edit => user.push(edit)));
    const {records} = await user.pull(lastPulledAt);
    expect(records).toHaveLength(2);
    expect(records).toEqual(expect.arrayContaining(edits));
  });

  it("deletes a deck's lines with it, also late ones, and brings them back on Undo", async () => {
    await user.push(deck, line);
    await user.push(deletion(deck, 1));
    await user.push(record('deckCard', {...line.data, cardId: 'late'}, 2));
    expect(await user.live('deckCard')).toEqual([]);
    await user.push(edited(deck, 3));
    expect(await user.live('deckCard')).toHaveLength(2);
  });

  it('lets a record from a clock that is years ahead be edited, even after a repeat', async () => {
    const wild = {...deck, updatedAt: '9999-12-31T23:59:59.999Z'};
    await user.push(wild);
    const stamp = Date.parse((await user.live('deck'))[0]!.updatedAt);
    expect(stamp).toBeLessThanOrEqual(Date.now());
    const edit = {
      ...edited(deck, 0, {name: 'Edited'}),
      updatedAt: new Date(stamp + 1).toISOString(),
    };
    await user.push(edit);
    await user.push(wild);
    expect(await user.live('deck')).toEqual([edit]);

    await user.push({...edited(deck, 0, {name: 'Also ahead'}), updatedAt: '2999-01-01T00:00:00Z'});
    expect((await user.live('deck'))[0]!.data.name).toBe('Also ahead');
  });

  it('reports each bad record and keeps the others', async () => {
    const entry = {cardId: 'c', quantity: 2, condition: 'NM', foil: false};
    const manyTags = Array.from({length: 2000}, (_, index) => `${'t'.repeat(40)}${index}`);
    const bad = [
      record('collectionEntry', {...entry, quantity: 1000}),
      record('collectionEntry', {...entry, condition: 'Mint'}),
      record('collectionEntry', {...entry, groups: [{tagIds: [], copies: 1}]}),
      record('collectionEntry', {...entry, tagIds: ['t'], groups: [{tagIds: [], copies: 2}]}),
      record('collectionEntry', {...entry, tagIds: manyTags}),
      record('tag', {name: 'x'.repeat(31), color: 'red'}),
      record('wishlist', {name: 'nul\u0000'}),
      record('spaceship', {}),
      {...deck, id: 'a\u0000b'},
      {...line, updatedAt: 'yesterday'},
      {...line, updatedAt: '0000-01-01T00:00:00+02:00'},
    ];
    const rejected = await user.push(...bad, null, deck);
    expect(rejected.map(({id}) => id)).toEqual([...bad.map(({id}) => id), '']);
    expect(rejected[0]!.reason).toBe('quantity: A quantity is a whole number from 1 to 999.');
    expect((await user.pull()).records).toEqual([deck]);
  });

  it('refuses a push that is no list or too long, and a cursor that it never gave', async () => {
    const tooMany = await user.call('post', '/sync/push', {records: Array(10_001).fill(0)});
    expect([tooMany.status, tooMany.data.message]).toEqual([400, expect.stringMatching(/10000/)]);
    expect((await user.call('post', '/sync/push', {records: 'all'})).status).toBe(400);
    expect((await user.call('get', '/sync/pull', undefined, {since: 'soon'})).status).toBe(400);
  });

  it('takes a cursor header only from the session that was given the cursor', async () => {
    const {headers} = await user.call('post', '/sync/push', {records: [deck]});
    const statusesFor = async ({token}: User) => {
      const options = {
        headers: {Authorization: `Bearer ${token}`, 'sync-cursor': headers['sync-cursor']},
        validateStatus: () => true,
      };
      const pushed = await client().post('/sync/push', {records: [line]}, options);
      return [pushed.status, (await client().get('/sync/pull', options)).status];
    };
    expect(await statusesFor(await signIn(client(), user.email))).toEqual([409, 409]);
    expect(await user.live('deckCard')).toEqual([]);
    expect(await statusesFor(user)).toEqual([200, 200]);
  });

  it("takes a line's id however it was derived, and a stamp with an offset", async () => {
    const id = `[${deck.id},bolt;main]`;
    await user.push({...line, id, updatedAt: '2024-01-01T02:00:00.000000+02:00'});
    expect(await user.live('deckCard')).toEqual([{...line, id}]);
  });

  it('pages a full account, refuses new records, and still takes edits', async () => {
    const lists = wishlists(RECORD_LIMIT + 1);
    expect(await user.push(...lists)).toEqual([
      {id: lists.at(-1)!.id, reason: 'An account holds at most 5,000 records.'},
    ]);
    const {data, headers} = await user.call('get', '/sync/pull');
    // The header is the account's position, which lies past this page.
    expect([data.more, headers['sync-cursor']]).toEqual([true, (await user.pull()).lastPulledAt]);
    expect((await user.pull()).records).toEqual(lists.slice(0, -1));
    expect(await user.push({...lists[0]!, updatedAt: at(1), deleted: true})).toEqual([]);
  });

  it('counts a large record as several', async () => {
    const tagIds = Array.from({length: 300}, (_, index) => `${'t'.repeat(40)}${index}`);
    const entry = record('collectionEntry', {
      cardId: 'c',
      quantity: 1,
      condition: 'NM',
      foil: false,
    });
    expect(await user.push(entry, ...wishlists(RECORD_LIMIT - 10))).toEqual([]);
    expect(await user.push(edited(entry, 1, {tagIds}))).toMatchObject([
      {reason: expect.stringMatching(/at most 5,000/)},
    ]);
  });

  it('misses no record when pulls run among pushes', async () => {
    const lists = wishlists(60);
    let isPushing = true;
    const pushes = Promise.all(lists.map(list => user.push(list))).then(() => (isPushing = false));
    const seen = [];
    let since: string | undefined;
    for (let isLast = false; !isLast;) {
      isLast = !isPushing;
      const page = await user.pull(since);
      seen.push(...page.records.map(({id}) => id));
      since = page.lastPulledAt;
    }
    await pushes;
    expect(seen.sort()).toEqual(lists.map(({id}) => id).sort());
  });
};
