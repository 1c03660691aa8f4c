import {isAxiosError} from 'axios';
import {apiAddress} from '../platform/apiAddress';
import {pictureStore} from '../platform/pictureStore';
import {http} from './http';

/** About 1,200 large pictures. */
export const PICTURE_CACHE_BYTES = 150 * 1024 * 1024;

/** A picture is many times the size of any other read. */
const PICTURE_TIMEOUT_MS = 20_000;

const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

const evictOldest = async (): Promise<void> => {
  const newestFirst = (await pictureStore.list()).sort((a, b) => b.savedAt - a.savedAt);
  let bytes = 0;
  for (const picture of newestFirst) {
    bytes += picture.bytes;
    if (bytes > PICTURE_CACHE_BYTES) {
      await pictureStore.remove(picture.name);
    }
  }
};

const download = async (path: string): Promise<Blob | null> => {
  try {
    const {data, headers} = await http.get<Blob>(path, {
      responseType: 'blob',
      timeout: PICTURE_TIMEOUT_MS,
    });
    // A hotel's or shop's sign-in page answers every request with 200. The header tells,
    // because on Android a blob has no type.
    if (!String(headers['content-type']).startsWith('image/')) {
      throw new Error('The answer was not a picture.');
    }
    return data;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 404) {
      return null;
    }
    throw error;
  }
};

/**
 * An address for the picture at an API path, from the cache or else fetched into it. Null when
 * the API has no such picture; any other failure throws.
 */
export const findPicture = async (path: string): Promise<string | null> => {
  const name = nameOf(path);
  const kept = await pictureStore.locate(name).catch(() => null);
  if (kept) {
    return kept;
  }
  const picture = await download(path);
  if (!picture) {
    return null;
  }
  const saved = await pictureStore
    .save(name, picture)
    .then(() => pictureStore.locate(name))
    .catch(() => null);
  evictOldest().catch(() => undefined);
  // With a full disk the picture still shows, straight from the API.
  return saved ?? `${apiAddress()}${path}`;
};

/** Drops a picture that could not be drawn, so that the next look fetches it anew. */
export const forgetPicture = (path: string): Promise<void> =>
  pictureStore.remove(nameOf(path)).catch(() => undefined);
