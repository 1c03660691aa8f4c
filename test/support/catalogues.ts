import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {fingerprintOf} from '../../server/catalogue/fingerprint';
import {catalogueFileIn, PROJECT_ROOT} from '../../server/locations';
import {openNodeDatabase} from '../../server/nodeDriver';

export type Cards = 'sample' | 'real';

/** A path in the folder of real cards, expected results and exports that lies beside the project. */
export const sharedPath = (...parts: string[]) => path.join(PROJECT_ROOT, '..', 'shared', ...parts);

export const hasRealData = fs.existsSync(sharedPath('card-data'));
if (!hasRealData && process.env.CI) {
  throw new Error(`CI needs the real card data in ${sharedPath('card-data')}`);
}

/** Node's arguments for running the command line from source. */
export const CLI = ['--import', 'tsx', path.join(PROJECT_ROOT, 'server/cli/main.ts')];

const builderHash = fingerprintOf().slice(0, 12);

/** A data folder with a built catalogue, kept until the builder changes. Do not write to it. */
export const builtDataDir = (cards: Cards) => {
  const cache = path.join(PROJECT_ROOT, '.cache', 'catalogues');
  const folder = path.join(cache, `${cards}-${builderHash}`);
  if (!fs.existsSync(folder)) {
    fs.mkdirSync(cache, {recursive: true});
    const draft = fs.mkdtempSync(path.join(cache, 'draft-'));
    try {
      execFileSync(
        process.execPath,
        [...CLI, 'catalogue', ...(cards === 'sample' ? ['--sample'] : [])],
        {
          cwd: PROJECT_ROOT,
          env: {...process.env, DATA_DIR: draft, CARD_DATA_DIR: sharedPath('card-data')},
          stdio: 'pipe',
        },
      );
      // Another test process may have finished the same build meanwhile.
      if (!fs.existsSync(folder)) {
        fs.readdirSync(cache)
          .filter(name => name.startsWith(`${cards}-`))
          .forEach(stale => fs.rmSync(path.join(cache, stale), {recursive: true}));
        fs.renameSync(draft, folder);
      }
    } finally {
      fs.rmSync(draft, {recursive: true, force: true});
    }
  }
  return folder;
};

export const catalogueOf = (cards: Cards) => catalogueFileIn(builtDataDir(cards));

/** The app's database on real SQLite: empty user tables over the chosen cards. */
export const openTestDatabase = (cards: Cards, options?: Parameters<typeof openNodeDatabase>[1]) =>
  openNodeDatabase(catalogueOf(cards), options);
