import {z} from 'zod';
import {putPulled} from '../../src/database/sync/records';
import {readWishlist} from '../../src/database/wishlists';
import {dollars} from '../../src/domain/money';
import {asPulled} from '../../src/domain/sync/ledger';
import {idSchema} from '../../src/domain/sync/wire';
import {countOf, dayInWords} from '../../src/domain/wording';
import {ApiError, type ApiContext, type ApiRoutes} from '../api';
import {catalogueFileIn} from '../locations';
import {openNodeDatabase} from '../nodeDriver';
import {html, noticePage, page, sendPage, type Markup} from '../pages';
import {recordsOf} from '../sync/records';
import {liveWishlist} from './links';

/** All that a link reveals: nothing of the owner, and no record's id. */
const sharedSchema = z.object({
  name: z.string(),
  copies: z.number(),
  totalCents: z.number(),
  pricesAsOf: z.string().nullable(),
  items: z.array(
    z.object({
      cardId: z.string(),
      name: z.string(),
      setCode: z.string(),
      setName: z.string(),
      collectorNumber: z.string(),
      quantity: z.number(),
      foil: z.boolean(),
      unitCents: z.number().nullable(),
    }),
  ),
});
type Shared = z.output<typeof sharedSchema>;

const GONE = [
  'This link does not work',
  'The wishlist was deleted, or is no longer shared.',
] as const;

const readShared = async (
  {store, dataDir}: ApiContext,
  shareId: string,
): Promise<Shared | null> => {
  const share = await store
    .selectFrom('shares')
    .selectAll()
    .where('share_id', '=', idSchema.safeParse(shareId).data ?? '')
    .executeTakeFirst();
  const wishlist = share && (await liveWishlist(store, share.user_id, share.wishlist_id));
  if (!wishlist) {
    return null;
  }
  const items = await recordsOf(store, share.user_id).withKeys('wishlistItem', [wishlist.id]);
  // Through the app's own tables and query, so that the page and the app agree on every figure.
  const db = await openNodeDatabase(catalogueFileIn(dataDir));
  try {
    await db.transaction(tx => putPulled(tx, [wishlist, ...items].map(asPulled)));
    const {lines, ...totals} = (await readWishlist(db, wishlist.id))!;
    return sharedSchema.parse({...totals, items: lines.map(line => ({...line, cardId: line.id}))});
  } finally {
    await db.close();
  }
};

const rowOf = (item: Shared['items'][number]): Markup => {
  const printing = [
    item.setCode.toUpperCase(),
    item.collectorNumber && `#${item.collectorNumber}`,
    item.foil && 'Foil',
  ];
  return html`<tr>
    <td class="figure">${item.quantity}</td>
    <td>${item.name}<small>${printing.filter(Boolean).join(' · ')}</small></td>
    <td class="figure">
      ${dollars(item.unitCents === null ? null : item.unitCents * item.quantity)}
    </td>
  </tr>`;
};

const unpricedIn = (items: Shared['items']): string => {
  const count = items.filter(item => item.unitCents === null).length;
  return count > 0 ? ` · ${count} unpriced` : '';
};

const pageFor = ({name, copies, totalCents, pricesAsOf, items}: Shared): Markup =>
  page(
    name,
    html`<p>Wishlist · ${countOf(copies, 'card')} · ${dollars(totalCents)}${unpricedIn(items)}</p>
      <table>
        <thead>
          <tr>
            <th class="figure" style="width: 0">Qty</th>
            <th>Card</th>
            <th class="figure">Value</th>
          </tr>
        </thead>
        <tbody>
          ${items.map(rowOf)}
        </tbody>
        <tfoot>
          <tr>
            <th colspan="2">Total</th>
            <th class="figure">${dollars(totalCents)}</th>
          </tr>
        </tfoot>
      </table>
      <p>
        ${pricesAsOf ? `Prices as of ${dayInWords(pricesAsOf)}. ` : ''}Shared from Card Companion.
      </p>`,
  );

export const sharedWishlistRoutes: ApiRoutes = async (app, context) => {
  app.get(
    '/shared/:shareId',
    {
      schema: {
        tags: ['Sharing'],
        summary: 'A shared wishlist: a page for a client that accepts HTML, JSON for any other',
        params: z.object({shareId: z.string()}),
        response: {200: sharedSchema},
      },
    },
    async (request, reply) => {
      // Not cached, so that revoking takes effect at once.
      reply.headers({vary: 'accept', 'cache-control': 'no-store', 'x-robots-tag': 'noindex'});
      const shared = await readShared(context, request.params.shareId);
      if (request.headers.accept?.includes('text/html')) {
        reply.statusCode = shared ? 200 : 404;
        return sendPage(reply, shared ? pageFor(shared) : noticePage(...GONE));
      }
      if (!shared) {
        throw new ApiError(404, GONE[1]);
      }
      return shared;
    },
  );
};
