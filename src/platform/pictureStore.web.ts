import type {PictureStore} from './pictureContract';

const open = (): Promise<Cache> => caches.open('pictures');

const keyOf = (name: string): string => `/pictures/${name}`;

/** One object URL for each picture, however often it is shown. */
const addresses = new Map<string, string>();

export const pictureStore: PictureStore = {
  locate: async name => {
    const kept = addresses.has(name) ? undefined : await (await open()).match(keyOf(name));
    if (kept) {
      addresses.set(name, URL.createObjectURL(await kept.blob()));
    }
    return addresses.get(name) ?? null;
  },
  save: async (name, picture) => {
    // The facts ride on the key, so that listing them opens no picture.
    const headers = {name, bytes: String(picture.size), 'saved-at': String(Date.now())};
    await (await open()).put(new Request(keyOf(name), {headers}), new Response(picture));
  },
  remove: async name => {
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
    await (await open()).delete(keyOf(name));
  },
  list: async () =>
    (await (await open()).keys()).map(({headers}) => ({
      name: headers.get('name') ?? '',
      bytes: Number(headers.get('bytes')),
      savedAt: Number(headers.get('saved-at')),
    })),
};
