import {startIdentityProvider} from '../test/support/identityProvider';
import {startMailbox} from '../test/support/mailbox';
import {startServer} from '../test/support/server';
import {clientFor, freshEmail, signIn} from '../test/sync/apiClient';
import {expectSynced, field, submitSignIn} from './support/accounts';
import {button, expect, openApp, test} from './support/fixtures';

test.use({cards: 'sample'});

test('the form names each fault, and offers only what the server has', async ({page}) => {
  await openApp(page, '/app/account');
  await page.getByRole('radio', {name: 'I am new'}).tap();
  await field(page, 'Email').fill('nobody');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').tap();
  await expect(page.getByRole('alert')).toHaveText([/an email address/, /at least 8 characters/]);

  await page.getByRole('radio', {name: 'I have an account'}).tap();
  await submitSignIn(page, freshEmail());
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong.');
  await expect(button(page, /^Continue with|^Forgot/)).toHaveCount(0);
});

test('a forgotten password is replaced with a mailed code', async ({page}) => {
  const mailbox = await startMailbox();
  const server = await startServer({env: mailbox.env});
  try {
    const {email} = await signIn(clientFor(server.url));
    await openApp(page, `${server.url}/app/account`);
    await field(page, 'Email').fill(email);
    await button(page, 'Forgot your password?').tap();
    await button(page, 'Send code').tap();
    await field(page, 'New password').fill('a new password');
    await field(page, 'Code').fill(mailbox.codeFor(email)!);
    await button(page, 'Save password').tap();
    await expectSynced(page);
  } finally {
    await Promise.all([server.stop(), mailbox.stop()]);
  }
});

for (const name of ['Google', 'Apple']) {
  test(`signing in with ${name} goes through a browser window and back`, async ({page}) => {
    const provider = await startIdentityProvider();
    const server = await startServer({env: provider.env});
    try {
      await openApp(page, `${server.url}/app/account`);
      provider.claims = {nonce: 'not ours'};
      await button(page, `Continue with ${name}`).tap();
      await expect(page.getByRole('alert')).toContainText(`${name} did not confirm the sign-in.`);

      provider.claims = {email: 'player@example.com', email_verified: true};
      await button(page, `Continue with ${name}`).tap();
      await expectSynced(page);
      await expect(page.getByText('player@example.com')).toBeVisible();
    } finally {
      await Promise.all([server.stop(), provider.stop()]);
    }
  });
}
