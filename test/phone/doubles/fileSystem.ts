import {createHash} from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {device, onDevice} from './device';

/** Writes in two halves, so that a kill or a full disk leaves part of a file, as on a phone. */
const write = async (file: string, bytes: Buffer) => {
  await device.beforeStep('start writing');
  fs.writeFileSync(file, bytes.subarray(0, Math.min(bytes.length >> 1, device.freeBytes)));
  await device.beforeStep('finish writing');
  if (bytes.length > device.freeBytes) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  fs.writeFileSync(file, bytes);
};

/** iOS refuses to copy or move onto a file. Android would replace it, so this is the stricter. */
const refuseExisting = (file: string) => {
  if (fs.existsSync(file)) {
    throw new Error(`An item named ${path.basename(file)} already exists.`);
  }
};

const get = (url: string) =>
  new Promise<{statusCode: number; body: Buffer}>((resolve, reject) =>
    http
      .get(url, {agent: false}, response =>
        response
          .toArray()
          .then(parts => resolve({statusCode: response.statusCode!, body: Buffer.concat(parts)}))
          .catch(reject),
      )
      .on('error', reject),
  );

/** Folders that iOS was told to leave out of backups. */
export const excludedFromBackup = new Set<string>();

/** The parts of react-native-fs that the app uses, after its Java and Objective-C, on real files. */
export const fileSystemFor = (os: 'android' | 'ios') => ({
  DocumentDirectoryPath: onDevice('files'),
  CachesDirectoryPath: onDevice('caches'),
  TemporaryDirectoryPath: onDevice('tmp'),
  ...(os === 'ios'
    ? {LibraryDirectoryPath: onDevice('library'), MainBundlePath: onDevice('package')}
    : {
        readFileAssets: async name => fs.readFileSync(onDevice('package', name), 'utf8'),
        copyFileAssets: (name, to) => write(to, fs.readFileSync(onDevice('package', name))),
      }),

  exists: async file => fs.existsSync(file),
  readdir: async folder => fs.readdirSync(folder),
  readDir: async folder =>
    fs.readdirSync(folder).map(name => {
      const facts = fs.statSync(path.join(folder, name));
      const {size, mtime} = facts;
      return {name, path: path.join(folder, name), size, mtime, isFile: () => facts.isFile()};
    }),
  readFile: async (file, encoding = 'utf8') => fs.readFileSync(file, encoding),
  writeFile: (file, text) => write(file, Buffer.from(text)),
  hash: async (file, algorithm) => {
    await device.beforeStep('hash');
    return createHash(algorithm).update(fs.readFileSync(file)).digest('hex');
  },
  mkdir: async (folder, {NSURLIsExcludedFromBackupKey = false} = {}) => {
    fs.mkdirSync(folder, {recursive: true});
    if (NSURLIsExcludedFromBackupKey) {
      excludedFromBackup.add(folder);
    }
  },
  unlink: async file => {
    await device.beforeStep('unlink');
    fs.rmSync(file, {recursive: true});
  },
  copyFile: async (from, to) => {
    refuseExisting(to);
    await write(to, fs.readFileSync(from));
  },
  moveFile: async (from, to) => {
    await device.beforeStep('move');
    refuseExisting(to);
    fs.renameSync(from, to);
  },
  downloadFile: ({fromUrl, toFile, begin, progress, resumable}) => ({
    jobId: 1,
    promise: get(fromUrl).then(
      async ({statusCode, body}) => {
        if (statusCode >= 300) {
          return {statusCode, bytesWritten: 0};
        }
        if (begin || os === 'android') {
          progress?.({bytesWritten: body.length >> 1, contentLength: -1});
        }
        await write(toFile, body);
        return {statusCode, bytesWritten: body.length};
      },
      error => {
        // On iOS a broken download that could be resumed never settles.
        if (os === 'ios' && error.message === 'aborted') {
          resumable?.({jobId: 1});
          return new Promise(() => {});
        }
        throw error;
      },
    ),
  }),
});
