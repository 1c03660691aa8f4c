import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PACKAGE_NAME = 'card-companion';

const CODE_ROOT = path.resolve(__dirname, '..');

/** Compiled code runs from dist/node. */
export const PROJECT_ROOT = CODE_ROOT.endsWith(path.join(path.sep, 'dist', 'node'))
  ? path.resolve(CODE_ROOT, '..', '..')
  : CODE_ROOT;

export const WEB_ROOT = path.join(PROJECT_ROOT, 'dist', 'web');

const isInstalled = (root: string): boolean => root.split(path.sep).includes('node_modules');

const userDataFolder = (env: NodeJS.ProcessEnv): string => {
  switch (process.platform) {
    case 'win32':
      return env.LOCALAPPDATA || path.join(os.homedir(), 'AppData', 'Local');
    case 'darwin':
      return path.join(os.homedir(), 'Library', 'Application Support');
    default:
      return env.XDG_DATA_HOME || path.join(os.homedir(), '.local', 'share');
  }
};

/**
 * Holds the catalogue, rulings, media and the API's own database. An installed package keeps it
 * outside itself, where an upgrade cannot delete it.
 */
export const dataFolder = (
  env: NodeJS.ProcessEnv = process.env,
  root: string = PROJECT_ROOT,
): string =>
  path.resolve(
    env.DATA_DIR ||
      (isInstalled(root) ? path.join(userDataFolder(env), PACKAGE_NAME) : path.join(root, 'data')),
  );

/** The folder of bulk card files. `CARD_DATA_DIR` is returned even when it is missing. */
export const cardDataFolder = (
  env: NodeJS.ProcessEnv = process.env,
  root: string = PROJECT_ROOT,
): string | undefined => {
  if (env.CARD_DATA_DIR) {
    return path.resolve(env.CARD_DATA_DIR);
  }
  const places = isInstalled(root)
    ? [path.resolve('card-data')]
    : [path.join(root, 'card-data'), path.join(root, '..', 'shared', 'card-data')];
  return places.find(place => fs.existsSync(place));
};

export const catalogueFileIn = (folder: string): string => path.join(folder, 'catalogue.sqlite');

/** Named after the hash of its contents, so that it is never sent for another catalogue. */
export const packedCatalogueIn = (folder: string, sha256: string): string =>
  path.join(folder, `catalogue-${sha256.slice(0, 16)}.gz`);

/** What the API serves about cards and the catalogue leaves out: rulings, prices, image sources. */
export const liveDataFileIn = (folder: string): string => path.join(folder, 'live-data.sqlite');

export const mediaFolderIn = (folder: string): string => path.join(folder, 'media');
