import fs from 'node:fs';
import path from 'node:path';
import {catalogueFileIn, liveDataFileIn, mediaFolderIn, packedCatalogueIn} from '../locations';

const DRAFT = /^draft-(\d+)-/;
const PACKED = /^catalogue-[0-9a-f]+\.gz$/;

const isRunning = (pid: number): boolean => {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
};

/** A scratch folder on the data folder's own disk. Those of killed builds are cleared away. */
export const startDraft = (dataDir: string): string => {
  fs.mkdirSync(dataDir, {recursive: true});
  for (const name of fs.readdirSync(dataDir)) {
    const pid = DRAFT.exec(name)?.[1];
    if (pid && !isRunning(Number(pid))) {
      fs.rmSync(path.join(dataDir, name), {recursive: true, force: true});
    }
  }
  return fs.mkdtempSync(path.join(dataDir, `draft-${process.pid}-`));
};

export const copyImages = (images: string, draft: string, dataDir: string): void => {
  fs.mkdirSync(mediaFolderIn(dataDir), {recursive: true});
  for (const name of fs.readdirSync(images).filter(file => file.endsWith('.jpg'))) {
    const source = path.join(images, name);
    const target = path.join(mediaFolderIn(dataDir), name);
    const kept = fs.statSync(target, {throwIfNoEntry: false});
    if (!kept || kept.ctimeMs < fs.statSync(source).ctimeMs) {
      fs.copyFileSync(source, path.join(draft, name));
      fs.chmodSync(path.join(draft, name), 0o644);
      fs.renameSync(path.join(draft, name), target);
    }
  }
};

const flush = (file: string): void => {
  const descriptor = fs.openSync(file, 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
};

/** Each file is replaced whole, and a server works with any mix of old and new ones. */
export const installDraft = (draft: string, dataDir: string, sha256: string): void => {
  const packedIn = (folder: string): string => packedCatalogueIn(folder, sha256);
  const files = [packedIn, liveDataFileIn, catalogueFileIn];
  files.forEach(fileIn => flush(fileIn(draft)));
  files.forEach(fileIn => fs.renameSync(fileIn(draft), fileIn(dataDir)));
  fs.readdirSync(dataDir)
    .filter(name => PACKED.test(name) && name !== path.basename(packedIn(dataDir)))
    .forEach(name => fs.rmSync(path.join(dataDir, name), {force: true}));
};
