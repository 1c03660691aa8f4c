import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type {Inputs} from './inputFiles';

/** The folders of the code that shapes a catalogue. Compiled code keeps the same layout. */
const BUILDER_FOLDERS = ['.', '../../src/database/catalogue', '../../src/domain'];

const filesIn = (folder: string): string[] =>
  fs
    .readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();

/** Changes whenever a build could give another result. Without `inputs`, of the sample cards. */
export const fingerprintOf = (inputs: Inputs | undefined): string => {
  const hash = createHash('sha256');
  for (const file of BUILDER_FOLDERS.flatMap(folder => filesIn(path.join(__dirname, folder)))) {
    hash.update(fs.readFileSync(file));
  }
  for (const file of Object.values(inputs ?? {}).filter(Boolean)) {
    const stats = fs.statSync(file, {throwIfNoEntry: false});
    hash.update(JSON.stringify([file, stats?.size, stats?.mtimeMs, stats?.ctimeMs]));
  }
  return hash.digest('hex');
};
