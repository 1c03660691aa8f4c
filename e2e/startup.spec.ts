import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {chromium, type Page} from '@playwright/test';
import {buildServer} from '../server/app';
import {WEB_ROOT} from '../server/locations';
import {LAUNCH, PHONE} from '../test/support/browser';
import {copyDataDir} from '../test/support/server';
import {button, expect, openApp, openTab, test} from './support/fixtures';

test.use({cards: 'sample'});

const FAILED = 'Card Companion could not start';

const keptForOffline = (page: Page) =>
  page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

const startNamedDeck = async (page: Page, name: string) => {
  await openTab(page, 'Decks');
  await button(page, 'New deck').first().tap();
  await page.getByRole('textbox', {name: /name/i}).fill(name);
  await button(page, 'Create').tap();
  await expect(page).toHaveURL(/app\/decks\/./);
};

/** A server whose build the test may change, and which it may stop. */
const withOwnServer = async (
  work: (server: {url: string; webRoot: string; stop(): Promise<void>}) => Promise<void>,
) => {
  const dataDir = copyDataDir('sample');
  const webRoot = path.join(dataDir, 'web');
  fs.cpSync(WEB_ROOT, webRoot, {recursive: true});
  const app = await buildServer({dataDir, env: {}, webRoot});
  const stop = async () => {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
  };
  try {
    await work({url: await app.listen({host: '127.0.0.1', port: 0}), webRoot, stop});
  } finally {
    await stop();
    fs.rmSync(dataDir, {recursive: true});
  }
};

test('after one visit, a restarted browser opens the app and its decks with no server', () =>
  withOwnServer(async ({url, stop}) => {
    const profile = fs.mkdtempSync(path.join(os.tmpdir(), 'profile-'));
    const visit = async (work: (page: Page) => Promise<void>) => {
      const browser = await chromium.launchPersistentContext(profile, {...LAUNCH, ...PHONE});
      await work(await browser.newPage()).finally(() => browser.close());
    };
    try {
      await visit(async page => {
        await openApp(page, url);
        await startNamedDeck(page, 'Kitchen table');
        await keptForOffline(page);
      });
      await stop();
      await visit(async page => {
        await openApp(page, `${url}/app/decks`);
        await expect(page.getByText('Kitchen table')).toBeVisible();
        await openTab(page, 'More');
        await expect(page.getByText(/\d+ sample cards, /)).toBeVisible();
      });
    } finally {
      fs.rmSync(profile, {recursive: true});
    }
  }));

test('a new release arrives with the next visit, and is then the one kept for offline', ({page}) =>
  withOwnServer(async ({url, webRoot, stop}) => {
    const edit = (name: string, change: (text: string) => string) => {
      const file = path.join(webRoot, name);
      fs.writeFileSync(file, change(fs.readFileSync(file, 'utf8')));
    };
    const release = page.locator('html');
    await openApp(page, url);
    await keptForOffline(page);

    edit('index.html', text => text.replace('<html', '<html data-release="2"'));
    // The worker is still the old one. On a busy machine it may give up on the server once.
    await expect(async () => {
      await openApp(page, url);
      expect(await release.getAttribute('data-release')).toBe('2');
    }).toPass();

    edit('sw.js', text => text.replace(/(index\.html",revision:")/, '$1next'));
    const keptPages = () =>
      page.evaluate(async () => {
        await (await navigator.serviceWorker.ready).update();
        return (await caches.match('/index.html', {ignoreSearch: true}))?.text();
      });
    await expect.poll(keptPages).toContain('data-release="2"');
    await stop();
    await openApp(page, url);
    await expect(release).toHaveAttribute('data-release', '2');
  }));

test("the API's own pages and replies are never answered with the app", async ({page}) => {
  await openApp(page);
  await keptForOffline(page);
  const reply = await page.goto('/catalogue/version');
  expect(await reply!.json()).toMatchObject({sample: true});
});

test('reloading at any moment never trips over its own lock or loses a deck', async ({page}) => {
  await openApp(page);
  await startNamedDeck(page, 'Survivor');
  for (const wait of [0, 50, 150, 300, 600]) {
    await page.reload();
    await page.waitForTimeout(wait);
  }
  await openApp(page, '/app/decks');
  await expect(page.getByText('Survivor')).toBeVisible();
});

test('a second tab says why it waits, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/app/decks');
  await expect(second.getByText(/open in another tab/)).toBeVisible();

  await startNamedDeck(page, 'First tab');
  await page.close();
  await button(second, 'Retry').tap();
  await expect(second.getByText('First tab')).toBeVisible();
});

test('an insecure address is explained', async ({page, server}) => {
  // The name never reaches the network: each request is answered from the test's own server.
  await page.route('http://cards.test/**', async route => {
    const url = route.request().url().replace('http://cards.test', server.url);
    await route.fulfill({response: await route.fetch({url})});
  });
  await page.goto('http://cards.test/');
  await expect(page.getByText(/only at a secure address/)).toBeVisible();
});

for (const [fault, address, cause] of [
  ['the server is unreachable', '**/catalogue/version', /could not be reached/],
  ['the download breaks', '**/catalogue/download', /did not finish/],
  ['the database engine does not load', '**/sqliteWorker*', /engine did not load/],
] as const) {
  test(`a first start names the cause when ${fault}, and Retry works`, async ({page, context}) => {
    await context.route(address, route => route.abort());
    await page.goto('/');
    await expect(page.getByText(FAILED)).toBeVisible();
    await expect(page.getByText(cause)).toBeVisible();

    await context.unroute(address);
    await button(page, 'Retry').tap();
    await expect(page.getByTestId('app')).toBeVisible();
  });
}

test('hashed files are cached for good, and the page and its worker never', async ({request}) => {
  const cacheControl = async (address: string) =>
    (await request.get(address)).headers()['cache-control'];
  const script = /\/assets\/[^"]+\.js/.exec(await (await request.get('/')).text())![0];
  expect(await cacheControl(script)).toContain('immutable');
  for (const address of ['/', '/app/decks', '/sw.js', '/manifest.webmanifest']) {
    expect(await cacheControl(address)).toBe('no-cache');
  }
});
