import type {Page} from '@playwright/test';
import {PHONE} from '../../test/support/browser';
import {PASSWORD} from '../../test/sync/apiClient';
import {button, expect, test as base} from './fixtures';
import {pace} from './pacing';

/** `otherPage` is a second device: a browser profile of its own. */
export const test = base.extend<{otherPage: Page}>({
  otherPage: async ({browser, baseURL}, provide) => {
    const context = await browser.newContext({...PHONE, baseURL});
    const page = await context.newPage();
    await pace(page);
    await provide(page);
    await context.close();
  },
});

export const field = (page: Page, name: string) => page.getByLabel(name, {exact: true});

/** On the Account screen. */
export const submitSignIn = async (page: Page, email: string, {create = false} = {}) => {
  if (create) {
    await page.getByRole('radio', {name: 'I am new'}).tap();
  }
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, create ? 'Create account' : 'Sign in').tap();
};

export const syncRow = (page: Page) => button(page, /^Sync now/);

export const expectSynced = (page: Page) =>
  expect(syncRow(page)).toContainText('0 changes pending Last synced today');

/** Answers the question with this title, and waits for it to go. */
export const answer = async (page: Page, title: string, choice: string) => {
  const heading = page.getByRole('heading', {name: title});
  await button(page.getByRole('dialog').filter({has: heading}), choice).tap();
  await expect(heading).toBeHidden();
};

/** On the Wishlists screen. */
export const createWishlist = async (page: Page, name: string) => {
  await button(page, 'New wishlist').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await button(page, 'Create').tap();
  await expect(page.getByRole('textbox', {name: 'Name'})).toBeHidden();
};
