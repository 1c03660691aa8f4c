import type {WishlistOverview} from '../../database/wishlists';
import {dollars} from '../../domain/money';
import {countOf} from '../../domain/wording';

export const wishlistSummary = ({copies, totalCents}: WishlistOverview): string =>
  `${countOf(copies, 'card')} · ${dollars(totalCents)}`;
