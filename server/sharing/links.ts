import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {isShown, type Held} from '../../src/domain/sync/ledger';
import {idSchema, shareLinkSchema, type ShareLink} from '../../src/domain/sync/wire';
import {randomSecret} from '../accounts/secrets';
import {ApiError, publicAddress, type ApiRoutes} from '../api';
import type {Store} from '../store/tables';
import {recordsOf} from '../sync/records';

const SHARE_ID_BYTES = 16;

export const liveWishlist = async (
  store: Store,
  userId: string,
  wishlistId: string,
): Promise<Held<'wishlist'> | undefined> =>
  (await recordsOf(store, userId).withIds('wishlist', [wishlistId])).find(isShown) as
    Held<'wishlist'> | undefined;

export const shareLinkRoutes: ApiRoutes = async (app, {store, settings}) => {
  const path = '/wishlists/:id/share';
  const common = {tags: ['Sharing'], params: z.object({id: idSchema})};
  const response = {200: shareLinkSchema};

  const linkOf = async (request: FastifyRequest, wishlistId: string): Promise<ShareLink> => {
    const share = await store
      .selectFrom('shares')
      .select('share_id')
      .where('user_id', '=', request.userId)
      .where('wishlist_id', '=', wishlistId)
      .executeTakeFirst();
    if (!share) {
      throw new ApiError(404, 'This wishlist has no link.');
    }
    const shareId = share.share_id;
    return {shareId, url: `${publicAddress(request, settings)}/shared/${shareId}`};
  };

  app.get(
    path,
    {schema: {...common, summary: "A wishlist's link, if it has one", response}},
    request => linkOf(request, request.params.id),
  );

  app.post(
    path,
    {schema: {...common, summary: 'Give a wishlist a read-only link, or keep its link', response}},
    async request => {
      const {userId, params} = request;
      if (!(await liveWishlist(store, userId, params.id))) {
        throw new ApiError(404, 'This account has no such wishlist. Sync, then try again.');
      }
      await store
        .insertInto('shares')
        .values({share_id: randomSecret(SHARE_ID_BYTES), user_id: userId, wishlist_id: params.id})
        .onConflict(conflict => conflict.columns(['user_id', 'wishlist_id']).doNothing())
        .execute();
      return linkOf(request, params.id);
    },
  );

  app.delete(path, {schema: {...common, summary: 'Revoke the link'}}, async (request, reply) => {
    await store
      .deleteFrom('shares')
      .where('user_id', '=', request.userId)
      .where('wishlist_id', '=', request.params.id)
      .execute();
    return reply.code(204).send();
  });
};
