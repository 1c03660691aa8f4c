import type {Page} from '@playwright/test';
import {openTestDatabase} from '../test/support/catalogues';
import {clientFor, freshEmail, record, signIn} from '../test/sync/apiClient';
import {
  answer,
  createWishlist,
  expectSynced,
  submitSignIn,
  syncRow,
  test,
} from './support/accounts';
import {button, expect, goBack, openApp, openTab} from './support/fixtures';

test.use({cards: 'sample'});

const enter = async (page: Page, email: string, options?: {create: boolean}) => {
  await openApp(page, '/app/account');
  await submitSignIn(page, email, options);
  await expectSynced(page);
};

const pricedCard = async () => {
  const db = await openTestDatabase('sample');
  const card = await db.first<{id: string; name: string; cents: number}>(
    `SELECT p.id, c.name, p.price_cents AS cents FROM cat.printings p JOIN cat.cards c USING (card_key)
     WHERE p.price_cents > 0 ORDER BY p.id`,
  );
  await db.close();
  return card!;
};

test('acceptance 8: a wishlist made on one device shows on another after a refresh', async ({
  page,
  otherPage,
  server,
}) => {
  const email = freshEmail();
  await enter(page, email, {create: true});
  await enter(otherPage, email);

  await openApp(page, '/app/wishlists');
  await createWishlist(page, 'Birthday');
  const cloud = await signIn(clientFor(server.url), email);
  await expect.poll(() => cloud.live('wishlist')).toHaveLength(1);

  await syncRow(otherPage).tap();
  await goBack(otherPage);
  await openTab(otherPage, 'More');
  await button(otherPage, /^Wishlists/).tap();
  await expect(button(otherPage, /^Birthday,/)).toBeVisible();
});

test('acceptance 9: a deck edited offline reaches the cloud on reconnect', async ({
  page,
  otherPage,
  context,
  server,
}) => {
  const cloud = await signIn(clientFor(server.url));
  const card = await pricedCard();
  const deck = record('deck', {name: 'Burn', format: 'modern'});
  const line = {deckId: deck.id, cardId: card.id, quantity: 1, board: 'main'};
  await cloud.push(deck, {...record('deckCard', line), id: `${deck.id}:${card.id}:main`});
  await enter(page, cloud.email);
  await enter(otherPage, cloud.email);
  await goBack(page);

  await context.setOffline(true);
  await openTab(page, 'Decks');
  await button(page, /^Burn,/).tap();
  await button(page, `One more ${card.name}`).tap();
  await goBack(page);
  await openTab(page, 'More');
  await expect(syncRow(page)).toContainText('1 change pending');
  await expect(syncRow(page)).toContainText('The server could not be reached.');
  expect(await cloud.live('deckCard')).toMatchObject([{data: {quantity: 1}}]);

  await context.setOffline(false);
  await expectSynced(page);
  expect(await cloud.live('deckCard')).toMatchObject([{data: {quantity: 2}}]);
  await openApp(otherPage, '/app/decks');
  await expect(button(otherPage, 'Burn, Modern · 2 cards')).toBeVisible();
});

test('local data is merged or discarded by choice, also when the account changes', async ({
  page,
  server,
}) => {
  const [first, second] = [
    await signIn(clientFor(server.url)),
    await signIn(clientFor(server.url)),
  ];
  await second.push(record('wishlist', {name: 'Theirs'}));
  await openApp(page, '/app/wishlists');
  await createWishlist(page, 'Mine');

  await openApp(page, '/app/account');
  await submitSignIn(page, first.email);
  await answer(page, 'Merge or discard?', 'Cancel');
  expect(await first.live('wishlist')).toEqual([]);
  await submitSignIn(page, first.email);
  await answer(page, 'Merge or discard?', 'Merge');
  await expectSynced(page);
  expect(await first.live('wishlist')).toMatchObject([{data: {name: 'Mine'}}]);

  await button(page, 'Sign out').tap();
  const revoked = page.waitForResponse('**/auth/signout');
  await answer(page, 'Sign out?', 'Sign out');
  expect((await revoked).status()).toBe(204);
  await submitSignIn(page, second.email);
  await expect(page.getByText('This device holds 1 wishlist from another account.')).toBeVisible();
  await answer(page, 'Merge or discard?', 'Discard');
  await expect(page.getByText('This removes 1 wishlist. It cannot be undone.')).toBeVisible();
  await answer(page, 'Discard what is on this device?', 'Discard for good');
  await expectSynced(page);

  await openApp(page, '/app/wishlists');
  await expect(button(page, /^Theirs,/)).toBeVisible();
  await expect(button(page, /^Mine,/)).toBeHidden();
  expect(await second.live('wishlist')).toHaveLength(1);
  expect(await first.live('wishlist')).toHaveLength(1);
});

test('a 401 signs out and keeps the queue, which is sent on signing in again', async ({
  page,
  server,
}) => {
  const cloud = await signIn(clientFor(server.url));
  const pulled = page.waitForRequest('**/sync/pull*');
  await enter(page, cloud.email);
  const {authorization} = (await pulled).headers();
  await clientFor(server.url).post('/auth/signout', {}, {headers: {authorization}});

  await openApp(page, '/app/wishlists');
  await createWishlist(page, 'Kept');
  await openApp(page, '/app/account');
  await expect(page.getByText('You were signed out. Everything is still')).toBeVisible();
  await submitSignIn(page, cloud.email);
  await expectSynced(page);
  expect(await cloud.live('wishlist')).toMatchObject([{data: {name: 'Kept'}}]);
});

for (const [choice, isKept] of [
  ['Keep', true],
  ['Wipe', false],
] as const) {
  test(`deleting the account asks about the device: ${choice}`, async ({page, server}) => {
    const cloud = await signIn(clientFor(server.url));
    await cloud.push(record('wishlist', {name: 'Wants'}));
    await enter(page, cloud.email);
    await button(page, 'Delete account').tap();
    await answer(page, 'Delete your account?', 'Delete account');
    await answer(page, 'Wipe this device too?', choice);
    await expect(page.getByText('Your account was deleted.')).toBeVisible();
    expect((await cloud.call('get', '/sync/pull')).status).toBe(401);
    await openApp(page, '/app/wishlists');
    await expect(page.getByText(isKept ? 'Wants' : 'No wishlists yet')).toBeVisible();
  });
}

test('a wishlist is shared as text with a link, which opens read-only until it is revoked', async ({
  page,
  otherPage,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const cloud = await signIn(clientFor(server.url));
  const card = await pricedCard();
  const list = record('wishlist', {name: '<b>Wants</b>'});
  const item = {wishlistId: list.id, cardId: card.id, quantity: 2, foil: false};
  await cloud.push(list, record('wishlistItem', item));
  await enter(page, cloud.email);

  await openApp(page, `/app/wishlists/${list.id}`);
  await button(page, 'Share').tap();
  await button(page, 'Create link').tap();
  await button(page, 'Share list and link').tap();
  await expect(page.getByText('Wishlist copied.')).toBeVisible();
  const [title, lines, url] = (await page.evaluate(() => navigator.clipboard.readText())).split(
    '\n\n',
  );
  expect([title, lines]).toEqual(['<b>Wants</b>', expect.stringContaining(`2 ${card.name} (`)]);

  await otherPage.goto(url!);
  await expect(otherPage.getByRole('heading')).toHaveText('<b>Wants</b>');
  await expect(otherPage.getByRole('cell', {name: card.name})).toBeVisible();
  await expect(otherPage.locator('tfoot')).toContainText(`$${(card.cents / 50).toFixed(2)}`);

  await button(page, 'Revoke link').tap();
  await answer(page, 'Revoke this link?', 'Revoke');
  await expect(button(page, 'Create link')).toBeVisible();
  await otherPage.reload();
  await expect(otherPage.getByRole('heading')).toHaveText('This link does not work');
});

test('the OpenAPI page lists the calls', async ({page}) => {
  await page.goto('/docs');
  await expect(page.getByText('Send queued records; safe to repeat')).toBeVisible();
});
