import type {AxiosInstance} from 'axios';
import {callerOn, deletion, edited, freshEmail, PASSWORD, record, signIn} from '../apiClient';

export const accountContract = (client: () => AxiosInstance) => {
  const auth = (body: object) => callerOn(client())('post', '/auth/email', body);

  it('makes an account, and signs in to it however the address is typed', async () => {
    const email = freshEmail();
    const made = await auth({email, password: PASSWORD, create: true});
    expect(made.data).toEqual({token: expect.any(String), userId: expect.any(String)});
    const again = await auth({email: ` ${email.toUpperCase()} `, password: PASSWORD});
    expect(again.data.userId).toBe(made.data.userId);
    expect(again.data.token).not.toBe(made.data.token);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const {email} = await signIn(client());
    const wrong = await auth({email, password: 'not the password'});
    const unknown = await auth({email: freshEmail(), password: PASSWORD});
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(wrong.data).toEqual(unknown.data);
  });

  it('makes one account when an address is claimed twice at once', async () => {
    const body = {email: freshEmail(), password: PASSWORD, create: true};
    const replies = await Promise.all([auth(body), auth(body)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  });

  it.each([
    [{email: 'nobody'}, /email address/],
    [{email: 'a@example.com,b@example.com'}, /email address/],
    [{email: 'a\u0000@example.com'}, /email address/],
    [{password: 'short'}, /at least 8/],
    [{password: 'x'.repeat(257)}, /at most 256/],
  ])('refuses an account with %j', async (change, reason) => {
    const reply = await auth({email: freshEmail(), password: PASSWORD, create: true, ...change});
    expect(reply.status).toBe(400);
    expect(reply.data.message).toMatch(reason);
  });

  it.each([
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['post', '/auth/signout'],
    ['delete', '/account'],
    ['get', '/wishlists/w/share'],
    ['post', '/wishlists/w/share'],
    ['delete', '/wishlists/w/share'],
  ])('answers %s %s with 401 without a valid token', async (method, path) => {
    for (const token of [undefined, 'made-up']) {
      expect((await callerOn(client(), token)(method, path)).status).toBe(401);
    }
  });

  it('signs out one device and no other', async () => {
    const [phone, stranger] = [await signIn(client()), await signIn(client())];
    const tablet = await signIn(client(), phone.email);
    expect((await phone.call('post', '/auth/signout')).status).toBe(204);
    const pulls = [phone, tablet, stranger].map(user => user.call('get', '/sync/pull'));
    expect((await Promise.all(pulls)).map(reply => reply.status)).toEqual([401, 200, 200]);
  });

  it('deletes an account with its sessions, records and links, and no other', async () => {
    const [leaver, stayer] = [await signIn(client()), await signIn(client())];
    const tablet = await signIn(client(), leaver.email);
    const list = record('wishlist', {name: 'Wants'});
    const links = [];
    for (const user of [leaver, stayer]) {
      await user.push(list);
      links.push((await user.call('post', `/wishlists/${list.id}/share`)).data.shareId);
    }

    expect((await leaver.call('delete', '/account')).status).toBe(204);
    expect((await tablet.call('get', '/sync/pull')).status).toBe(401);
    expect((await auth({email: leaver.email, password: PASSWORD})).status).toBe(401);
    const pages = await Promise.all(links.map(id => callerOn(client())('get', `/shared/${id}`)));
    expect(pages.map(page => page.status)).toEqual([404, 200]);
    expect(await stayer.live('wishlist')).toEqual([list]);

    await auth({email: leaver.email, password: PASSWORD, create: true});
    expect((await (await signIn(client(), leaver.email)).pull()).records).toEqual([]);
  });

  it("never pulls, changes, deletes or merges with another account's records", async () => {
    const [owner, other] = [await signIn(client()), await signIn(client())];
    const deck = record('deck', {name: 'Mine', format: 'modern'});
    const line = record('deckCard', {deckId: deck.id, cardId: 'c', quantity: 4, board: 'main'});
    const tag = record('tag', {name: 'Trade', color: 'red'});
    const copies = {cardId: 'c', quantity: 2, condition: 'NM', foil: false, tagIds: [tag.id]};
    await owner.push(deck, line, tag, record('collectionEntry', copies));
    const before = await owner.pull();
    expect((await other.pull()).records).toEqual([]);

    await other.push(record('tag', tag.data), record('collectionEntry', copies));
    await other.push(deletion(deck, 9), edited(tag, 9, {userId: owner.userId}));
    expect(await owner.pull()).toEqual(before);
    expect((await other.live('collectionEntry')).map(entry => entry.data.quantity)).toEqual([2]);
    expect(await other.live('deckCard')).toEqual([]);
  });
};
