import {execFileSync, execSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import manifest from '../package.json';
import {PROJECT_ROOT} from '../server/locations';
import {startServer} from '../test/support/server';
import {button, expect, openApp, test} from './support/fixtures';

test.use({cards: 'sample'});

/** Unpacks `npm pack`'s file as npm would, with only the package's declared dependencies in reach. */
const installInto = folder => {
  const run = command => execSync(command, {cwd: PROJECT_ROOT, encoding: 'utf8', stdio: 'pipe'});
  run('npm run -s build:node');
  const packed = run(
    `npm pack --ignore-scripts --pack-destination ${JSON.stringify(folder)}`,
  ).trim();
  const home = path.join(folder, 'node_modules', manifest.name);
  fs.mkdirSync(home, {recursive: true});
  execFileSync('tar', ['-xzf', path.join(folder, packed), '-C', home, '--strip-components=1']);
  for (const name of Object.keys(manifest.dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    fs.mkdirSync(path.dirname(link), {recursive: true});
    fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules', name), link);
  }
  return home;
};

test('the installed package searches and serves, with its data outside itself', async ({page}) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'card-companion-'));
  const home = installInto(folder);
  const program = [path.join(home, manifest.bin['card-companion'])];
  const env = {HOME: folder, XDG_DATA_HOME: '', DATA_DIR: '', CARD_DATA_DIR: ''};
  const contents = () => fs.readdirSync(home, {recursive: true});
  const asInstalled = contents();

  const answer = execFileSync(process.execPath, [...program, 'search'], {
    cwd: folder,
    env: {...process.env, ...env},
    input: '{"text": "lightning kite"}\n',
    stdio: 'pipe',
  });
  expect(JSON.parse(String(answer)).cards[0].name).toBe('Lightning Kite');

  const server = await startServer({program, cwd: folder, env});
  try {
    await openApp(page, server.url);
    await page.getByRole('textbox').fill('lightning');
    await expect(button(page, /^Lightning Kite,/)).toBeVisible();
    expect(contents()).toEqual(asInstalled);
  } finally {
    await server.stop();
    fs.rmSync(folder, {recursive: true});
  }
});
