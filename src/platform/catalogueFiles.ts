import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import type {CatalogueDraft, CatalogueFiles} from './contracts';

const IS_ANDROID = Platform.OS === 'android';
const FOLDER = `${IS_ANDROID ? RNFS.DocumentDirectoryPath : RNFS.LibraryDirectoryPath}/catalogues`;
const DRAFT_NAME = 'draft';
const STALLED_AFTER_MS = 30_000;

const locationOf = (name: string): string => `${FOLDER}/${name}`;
const DRAFT = locationOf(DRAFT_NAME);

/** Android's backup rules leave this folder out; iOS is told here. */
const makeFolder = (): Promise<void> => RNFS.mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});

/** `unlink` rejects a missing file, and on iOS neither a copy nor a move replaces one. */
const removeFile = async (file: string): Promise<void> => {
  if (await RNFS.exists(file)) {
    await RNFS.unlink(file);
  }
};

const draftFrom = async (write: () => Promise<unknown>): Promise<CatalogueDraft> => {
  await makeFolder();
  await removeFile(DRAFT);
  await write();
  return {
    location: DRAFT,
    sha256: await RNFS.hash(DRAFT, 'sha256'),
    keepAs: async name => {
      await removeFile(locationOf(name));
      await RNFS.moveFile(DRAFT, locationOf(name));
    },
  };
};

const download = (url: string, onBytes: (received: number) => void): Promise<void> =>
  new Promise((resolve, reject) => {
    RNFS.downloadFile({
      fromUrl: url,
      toFile: DRAFT,
      readTimeout: STALLED_AFTER_MS,
      progressInterval: 100,
      progress: ({bytesWritten}) => onBytes(bytesWritten),
      // iOS reports progress only to a caller that also listens for the start.
      begin: () => undefined,
      // When iOS could resume a broken download, it calls this and never settles the promise.
      resumable: () => reject(new Error('the connection was lost')),
    }).promise.then(
      ({statusCode}) =>
        statusCode === 200 ? resolve() : reject(new Error(`the server answered ${statusCode}`)),
      reject,
    );
  });

// op-sqlite's `moveAssetsDatabase` is not used: it hides the cause of a failure, and writes
// straight to the final name, so that an interrupted copy passes for a whole one.
const bundled: CatalogueFiles['bundled'] = {
  describe: async () =>
    JSON.parse(
      await (IS_ANDROID
        ? RNFS.readFileAssets('catalogue.json')
        : RNFS.readFile(`${RNFS.MainBundlePath}/catalogue.json`)),
    ),
  unpack: () =>
    draftFrom(() =>
      IS_ANDROID
        ? RNFS.copyFileAssets('catalogue.sqlite', DRAFT)
        : RNFS.copyFile(`${RNFS.MainBundlePath}/catalogue.sqlite`, DRAFT),
    ),
};

export const catalogueFiles: CatalogueFiles = {
  list: async () => {
    await makeFolder();
    return (await RNFS.readdir(FOLDER)).filter(name => name !== DRAFT_NAME);
  },
  locationOf,
  remove: name => removeFile(locationOf(name)),
  download: (url, onBytes) => draftFrom(() => download(url, onBytes)),
  discardDraft: () => removeFile(DRAFT),
  bundled,
};
