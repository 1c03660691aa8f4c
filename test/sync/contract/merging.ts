import type {AxiosInstance} from 'axios';
import {deletion, edited, record, signIn, type Sent, type User} from '../apiClient';

const entryOf = (quantity: number, tagIds: string[] = []) =>
  record('collectionEntry', {cardId: 'bolt', quantity, condition: 'NM', foil: false, tagIds});

/** A pulled entry as a device would send it back with another quantity. */
const requantified = (entry: Sent, second: number, quantity: number) =>
  edited(entry, second, {quantity, groups: undefined});

export const mergingContract = (client: () => AxiosInstance) => {
  let user: User;
  beforeEach(async () => {
    user = await signIn(client());
  });
  const entries = () => user.live('collectionEntry');
  const quantities = async () =>
    (await entries()).map(entry => entry.data.quantity as number).sort((a, b) => a - b);

  describe('after two devices added 2 and 3 of one card', () => {
    const [first, second] = [entryOf(2), entryOf(3)];
    let sum: Sent;
    beforeEach(async () => {
      await Promise.all([user.push(first), user.push(second)]);
      sum = (await entries())[0]!;
    });

    /** Every push is sent twice, as after a lost reply. */
    const pushTwice = async (...records: Sent[]) => {
      for (const sent of records) {
        await user.push(sent);
        await user.push(sent);
      }
    };

    it('holds one entry of 5, however often they repeat', async () => {
      await pushTwice(first, second);
      expect(await quantities()).toEqual([5]);
    });

    it('holds the 5 when a client sends back all that it pulled', async () => {
      await pushTwice(...(await user.pull()).records);
      expect(await entries()).toEqual([sum]);
    });

    it("takes a part's deletion from a slow clock, stamped 1 ms after the part", async () => {
      const updatedAt = new Date(Date.parse(first.updatedAt) + 1).toISOString();
      await pushTwice({...first, updatedAt, deleted: true});
      expect(await quantities()).toEqual([3]);
    });

    it('gives origins only to a client that asks', async () => {
      expect((await user.pull()).records.filter(pulled => 'origin' in pulled)).toEqual([]);
      const {records} = (await user.call('get', '/sync/pull', undefined, {origins: true})).data;
      expect(records).toMatchObject([
        {deleted: true, origin: {deleted: false, mergedInto: sum.id, base: null}},
        {deleted: true, origin: {deleted: false, mergedInto: sum.id, base: null}},
        {...sum, origin: {base: sum.data}},
      ]);
    });

    it('sends its own origin to a device that made the same edit as another', async () => {
      const pull = async (since?: string) =>
        (await user.call('get', '/sync/pull', undefined, {origins: true, since})).data;
      const edit = requantified((await pull()).records.at(-1), 1, 4);
      await user.push(edit);
      const {lastPulledAt} = await pull();
      await user.push(edit);
      expect((await pull(lastPulledAt)).records).toMatchObject([
        {origin: {shownAt: edit.updatedAt}},
      ]);
    });

    it('counts an edit from each device that has not heard of the merge', async () => {
      await pushTwice(edited(first, 1, {quantity: 4}), edited(second, 1, {quantity: 2}), first);
      expect(await quantities()).toEqual([6]);
    });

    it('counts an edit of the sum and an edit of a part, in either order', async () => {
      await pushTwice(edited(second, 2, {quantity: 4}), requantified(sum, 1, 7));
      expect(await quantities()).toEqual([8]);
      await pushTwice(requantified((await entries())[0]!, 3, 9), edited(first, 1, {quantity: 3}));
      expect(await quantities()).toEqual([10]);
    });

    it('takes only its own copies when a part is deleted, and gives them back on Undo', async () => {
      await pushTwice(deletion(second, 1));
      expect(await quantities()).toEqual([2]);
      await pushTwice(edited(second, 2), deletion(second, 1));
      expect(await quantities()).toEqual([5]);
    });

    it('holds nothing when both parts are deleted', async () => {
      await pushTwice(deletion(first, 1), deletion(second, 1));
      expect(await quantities()).toEqual([]);
    });

    it('keeps only the further copies when the sum is deleted, and all after Undo', async () => {
      await pushTwice(deletion(sum, 1), edited(second, 2, {quantity: 4}));
      expect(await quantities()).toEqual([1]);
      await pushTwice(edited(sum, 3));
      expect(await quantities()).toEqual([6]);
    });

    describe.each([
      ['a part and then the sum', () => [first, sum]],
      ['the sum and then a part', () => [sum, first]],
    ])('and they change %s', (_, inOrder) => {
      const change = (time: number, data: Sent['data'] = {}) =>
        inOrder().map(entry => edited(entry, time, data));
      const deleteBoth = () => pushTwice(...inOrder().map(entry => deletion(entry, 1)));

      it('gives the copies back once when both undo a deletion', async () => {
        await deleteBoth();
        expect(await quantities()).toEqual([]);
        await pushTwice(...change(2).reverse());
        expect(await quantities()).toEqual([5]);
      });

      it("leaves the part deleted when only the sum's deletion is undone", async () => {
        await deleteBoth();
        await pushTwice(edited(sum, 2));
        expect(await quantities()).toEqual([3]);
        await pushTwice(deletion(sum, 3), edited(first, 3), edited(sum, 4));
        expect(await quantities()).toEqual([5]);
      });

      it('gives the copies back once when both lower the count and raise it again', async () => {
        await pushTwice(...change(1, {quantity: 1, groups: undefined}), deletion(second, 1));
        await pushTwice(...change(2), edited(second, 2));
        expect(await quantities()).toEqual([5]);
      });

      it('counts the copies once when both change the condition', async () => {
        await pushTwice(...change(1, {condition: 'LP'}));
        expect((await entries()).map(({data}) => data)).toMatchObject([
          {quantity: 5, condition: 'LP'},
        ]);
      });
    });

    it('moves a part out when its condition changes', async () => {
      await pushTwice(edited(second, 1, {condition: 'HP'}));
      const held = (await entries()).map(({data}) => `${data.quantity} ${data.condition}`);
      expect(held.sort()).toEqual(['2 NM', '3 HP']);
    });

    it('keeps the total when the sum and a part are tagged apart', async () => {
      await pushTwice(
        edited(sum, 1, {tagIds: ['binder'], groups: undefined}),
        edited(second, 2, {tagIds: ['trade']}),
      );
      expect((await entries()).map(entry => entry.data.groups)).toEqual([
        [
          {tagIds: ['binder'], copies: 2},
          {tagIds: ['trade'], copies: 3},
        ],
      ]);
    });

    it('splits again when a late edit would pass 999', async () => {
      await pushTwice(edited(second, 1, {quantity: 998}));
      expect(await quantities()).toEqual([2, 998]);
    });
  });

  it('leaves two entries past 999, and joins them once they fit', async () => {
    const large = entryOf(600);
    await user.push(large);
    await user.push(entryOf(400));
    expect(await quantities()).toEqual([400, 600]);
    await user.push(edited(large, 1, {quantity: 599}));
    expect(await quantities()).toEqual([999]);
  });

  it('keeps other conditions and finishes apart', async () => {
    await user.push(entryOf(1), edited(entryOf(2), 0, {foil: true}));
    await user.push(edited(entryOf(3), 0, {condition: 'LP'}));
    expect(await quantities()).toEqual([1, 2, 3]);
  });

  describe('after two devices made a tag of one name', () => {
    const [kept, twin] = ['Trade', 'TRADE'].map(name => record('tag', {name, color: 'red'})) as [
      Sent,
      Sent,
    ];
    const early = edited(entryOf(1, [twin.id]), 0, {cardId: 'early'});
    beforeEach(async () => {
      await user.push(kept, entryOf(2, [kept.id]), early);
      await user.push(twin, entryOf(3, [twin.id]));
    });

    it('holds one tag, on the cards of both', async () => {
      await user.push(edited(entryOf(4, [twin.id]), 0, {cardId: 'late'}), twin, early);
      expect(await user.live('tag')).toEqual([kept]);
      expect(await quantities()).toEqual([1, 4, 5]);
      for (const {data} of await entries()) {
        expect(data.groups).toEqual([{tagIds: [kept.id], copies: data.quantity}]);
      }
    });

    it('renames the one tag from either device', async () => {
      await user.push(edited(twin, 1, {name: 'Sell'}));
      expect(await user.live('tag')).toEqual([edited(kept, 1, {name: 'Sell'})]);
    });

    it("does not take the other device's tag away when the twin is deleted", async () => {
      await user.push(deletion(twin, 1));
      expect(await user.live('tag')).toEqual([kept]);
    });
  });

  it('keeps two tags that exchange names in one push', async () => {
    const [a, b] = [record('tag', {name: 'A', color: ''}), record('tag', {name: 'B', color: ''})];
    await user.push(a, b);
    await user.push(edited(a, 1, {name: 'B'}), edited(b, 1, {name: 'A'}));
    expect(await user.live('tag')).toHaveLength(2);
  });
};
