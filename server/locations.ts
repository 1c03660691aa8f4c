import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const WEB_ROOT = path.join(PROJECT_ROOT, 'dist', 'web');

/** Holds the catalogue, rulings, media and the API's own database. */
export const dataFolder = (): string =>
  path.resolve(process.env.DATA_DIR ?? path.join(PROJECT_ROOT, 'data'));

export const catalogueFileIn = (folder: string): string => path.join(folder, 'catalogue.sqlite');
