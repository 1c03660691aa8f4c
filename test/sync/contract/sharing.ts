import type {AxiosInstance} from 'axios';
import {callerOn, deletion, edited, record, signIn, type User} from '../apiClient';

export const sharingContract = (client: () => AxiosInstance) => {
  const list = record('wishlist', {name: 'Birthday'});
  const item = record('wishlistItem', {wishlistId: list.id, cardId: 'c', quantity: 2, foil: true});
  const path = `/wishlists/${list.id}/share`;
  const visit = (id: string) => callerOn(client())('get', `/shared/${id}`);
  let owner: User;
  let link: {shareId: string; url: string};

  beforeEach(async () => {
    owner = await signIn(client());
    await owner.push(list, item);
    link = (await owner.call('post', path)).data;
  });

  it('gives one unguessable link', async () => {
    expect(link.shareId.length).toBeGreaterThanOrEqual(22);
    expect(link.url).toMatch(new RegExp(`^http://.+/shared/${link.shareId}$`));
    expect((await owner.call('post', path)).data).toEqual(link);
    expect((await owner.call('get', path)).data).toEqual(link);
    expect((await visit(list.id)).status).toBe(404);
    expect((await visit('%00')).status).toBe(404);
  });

  it('shows anyone the list as it is now, and nothing of its owner', async () => {
    const gone = record('wishlistItem', {...item.data, cardId: 'gone'});
    await owner.push(edited(item, 1, {quantity: 3}), deletion(gone, 1));
    const {data} = await visit(link.shareId);
    expect(data).toMatchObject({
      name: 'Birthday',
      copies: 3,
      totalCents: 0,
      items: [{cardId: 'c', name: 'Unknown card', quantity: 3, foil: true, unitCents: null}],
    });
    expect(JSON.stringify(data)).not.toMatch(
      new RegExp([owner.email, owner.userId, list.id].join('|')),
    );
  });

  it('revokes a link for good', async () => {
    expect((await owner.call('delete', path)).status).toBe(204);
    expect((await owner.call('get', path)).status).toBe(404);
    expect((await owner.call('post', path)).data.shareId).not.toBe(link.shareId);
    expect((await visit(link.shareId)).status).toBe(404);
  });

  it('shows and shares no deleted wishlist', async () => {
    await owner.push(deletion(list, 1));
    expect((await visit(link.shareId)).status).toBe(404);
    expect((await owner.call('post', path)).status).toBe(404);
  });

  it('lets no other account read, make or revoke the link, or add to the list', async () => {
    const other = await signIn(client());
    expect((await other.call('get', path)).status).toBe(404);
    expect((await other.call('post', path)).status).toBe(404);
    await other.call('delete', path);
    await other.push(
      edited(list, 9, {name: 'Defaced', shareId: link.shareId}),
      record('wishlistItem', {...item.data, cardId: 'smuggled'}),
    );
    expect((await other.call('post', path)).data.shareId).not.toBe(link.shareId);
    expect((await visit(link.shareId)).data).toMatchObject({name: 'Birthday', copies: 2});
  });
};
