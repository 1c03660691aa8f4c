import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from 'react-native-fs';
import type {PictureStore} from './pictureContract';

/** Not backed up, and the system may empty it when the phone is full. */
const FOLDER = `${CachesDirectoryPath}/pictures`;

const pathOf = (name: string): string => `${FOLDER}/${name}`;

// The bytes come from the HTTP client, not from `downloadFile`: on iOS a broken download that could
// be resumed never settles.
const base64Of = (picture: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split('base64,')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });

const remove = async (name: string): Promise<void> => {
  if (await exists(pathOf(name))) {
    await unlink(pathOf(name));
  }
};

export const pictureStore: PictureStore = {
  locate: async name => ((await exists(pathOf(name))) ? `file://${pathOf(name)}` : null),
  save: async (name, picture) => {
    const draft = pathOf(`${name}.part`);
    await mkdir(FOLDER);
    await writeFile(draft, await base64Of(picture), 'base64');
    // On iOS a move does not replace.
    await remove(name);
    await moveFile(draft, pathOf(name));
  },
  remove,
  list: async () =>
    (await readDir(FOLDER)).map(({name, size, mtime}) => ({
      name,
      bytes: Number(size),
      savedAt: mtime?.getTime() ?? 0,
    })),
};
