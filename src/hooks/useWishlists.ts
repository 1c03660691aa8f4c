import type {UseQueryResult} from '@tanstack/react-query';
import {
  changeWishlistLines,
  discardWishlist,
  insertWishlist,
  readWantedCardIds,
  readWishlist,
  readWishlistOverviews,
  renameWishlist,
  switchFinish,
  type WantedCopies,
  type Wishlist,
  type WishlistOverview,
} from '../database/wishlists';
import {appDatabase} from '../services/startup';
import {useUserQuery} from './queries';

export const useWishlists = (): UseQueryResult<WishlistOverview[]> =>
  useUserQuery(['wishlists'], readWishlistOverviews);

export const useWishlist = (wishlistId: string): UseQueryResult<Wishlist | null> =>
  useUserQuery(['wishlist', wishlistId], db => db.read(sql => readWishlist(sql, wishlistId)));

export const useWantedCardIds = (): string[] | undefined =>
  useUserQuery(['wanted'], readWantedCardIds).data;

export const wishlistEdits = {
  create: (name: string, lines?: WantedCopies[]): Promise<string> =>
    appDatabase().write(tx => insertWishlist(tx, name, lines)),
  rename: (wishlistId: string, name: string): Promise<void> =>
    appDatabase().write(tx => renameWishlist(tx, wishlistId, name)),
  discard: (wishlistId: string): Promise<void> =>
    appDatabase().write(tx => discardWishlist(tx, wishlistId)),
  change: (wishlistId: string, copies: WantedCopies): Promise<void> =>
    appDatabase().write(tx => changeWishlistLines(tx, wishlistId, [copies])),
  switchFinish: (wishlistId: string, cardId: string, wasFoil: boolean): Promise<void> =>
    appDatabase().write(tx => switchFinish(tx, wishlistId, cardId, wasFoil)),
};
