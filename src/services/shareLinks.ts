import {shareLinkSchema, type ShareLink} from '../domain/sync/wire';
import {http} from './http';

const pathOf = (wishlistId: string): string => `/wishlists/${encodeURIComponent(wishlistId)}/share`;

/** Null if the wishlist has no link. */
export const fetchShareLink = async (wishlistId: string): Promise<ShareLink | null> => {
  const reply = await http.get(pathOf(wishlistId), {
    validateStatus: status => status === 200 || status === 404,
  });
  return reply.status === 404 ? null : shareLinkSchema.parse(reply.data);
};

export const createShareLink = async (wishlistId: string): Promise<ShareLink> =>
  shareLinkSchema.parse((await http.post(pathOf(wishlistId), {})).data);

export const revokeShareLink = async (wishlistId: string): Promise<null> => {
  await http.delete(pathOf(wishlistId));
  return null;
};
