import assert from 'node:assert';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** The phone that the doubles share: a folder for its storage, and faults that tests switch on. */
export const device = {
  root: '',
  /** Bytes that one more file may take. */
  freeBytes: Infinity,
  /** Runs before each step that touches storage. It may throw, or never settle. */
  beforeStep: async (_step: string) => {},
  connections: new Set<{close(): unknown}>(),
};

export const onDevice = (...parts: string[]) => {
  // Else the path would be relative, and the test would write into the project.
  assert(device.root, 'Call newDevice first.');
  return path.join(device.root, ...parts);
};

/** Ends the app's process: connections drop and faults end, but the files stay. */
export const endProcess = () => {
  device.connections.forEach(connection => connection.close());
  device.connections.clear();
  Object.assign(device, {freeBytes: Infinity, beforeStep: async () => {}});
};

export const discardDevice = () => {
  endProcess();
  fs.rmSync(device.root, {recursive: true, force: true});
};

export const newDevice = () => {
  device.root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'));
  ['package', 'databases', 'files', 'library', 'caches', 'tmp'].forEach(folder =>
    fs.mkdirSync(onDevice(folder)),
  );
};
