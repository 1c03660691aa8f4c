import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import Fastify from 'fastify';
import {webApp} from '../server/webApp';
import {DRIVER_CONTRACT, type DriverRig} from '../test/support/driverContract';

// One worker builds the page once for all of them.
test.describe.configure({mode: 'default'});

let root: string;
let server: ReturnType<typeof Fastify>;
let url: string;

test.beforeAll(async () => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'driver-page-'));
  const {build} = await import('vite');
  await build({
    root: path.join(__dirname, 'driverPage'),
    logLevel: 'error',
    worker: {format: 'es'},
    build: {outDir: root},
  });
  server = Fastify({forceCloseConnections: true}).register(webApp, {root});
  url = await server.listen({host: '127.0.0.1', port: 0});
});

test.afterAll(async () => {
  await server.close();
  fs.rmSync(root, {recursive: true});
});

/** The contract runs in Node, and each call crosses into the page. */
const rigOver = (page: Page): DriverRig => ({
  open: async () => {
    const driver = await page.evaluateHandle(() => window.openDriver());
    const call = (method: string, ...args: unknown[]) =>
      driver.evaluate((real, [name, values]) => real[name](...values), [method, args]);
    return {
      execute: (statement, params) => call('execute', statement, params),
      attachCatalogue: file => call('attachCatalogue', file),
      close: () => call('close'),
    };
  },
  place: file => {
    fs.copyFileSync(file, path.join(root, path.basename(file)));
    return page.evaluate(async name => {
      const draft = await window.catalogueFiles.download(`/${name}`, () => {});
      await draft.keepAs(name);
      return window.catalogueFiles.locationOf(name);
    }, path.basename(file));
  },
});

for (const {title, run} of DRIVER_CONTRACT) {
  test(`the sqlite-wasm driver ${title}`, async ({page}) => {
    await page.goto(url);
    await run(rigOver(page), expect);
  });
}
