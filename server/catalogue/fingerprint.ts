import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type {Inputs} from './inputFiles';

/** In source and in compiled code. */
const RELATIVE_IMPORT = /(?:from |require\()['"](\.[^'"]*)['"]/g;
const EXTENSION = path.extname(__filename);

/** The code that shapes a catalogue: the builder and all that it imports of this project. */
export const builderFiles = (): string[] => {
  const files = new Set([path.join(__dirname, `build${EXTENSION}`)]);
  for (const file of files) {
    for (const [, name] of fs.readFileSync(file, 'utf8').matchAll(RELATIVE_IMPORT)) {
      const base = path.resolve(path.dirname(file), name!);
      [base, path.join(base, 'index')]
        .map(module => module + EXTENSION)
        .filter(fs.existsSync)
        .forEach(module => files.add(module));
    }
  }
  return [...files];
};

/** Changes whenever a build could give another result. Without `inputs`, with the code alone. */
export const fingerprintOf = (inputs?: Inputs): string => {
  const hash = createHash('sha256');
  builderFiles().forEach(file => hash.update(fs.readFileSync(file)));
  for (const file of Object.values(inputs ?? {}).filter(Boolean)) {
    const stats = fs.statSync(file, {throwIfNoEntry: false});
    hash.update(JSON.stringify([file, stats?.size, stats?.mtimeMs, stats?.ctimeMs]));
  }
  return hash.digest('hex');
};
