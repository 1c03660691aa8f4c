import {bytesToHex} from '@noble/hashes/utils.js';
import type {CatalogueFiles} from './contracts';

const FOLDER = '/catalogues/';
const DRAFT = 'draft';
const STALLED_AFTER_MS = 30_000;

/** Held in memory, so a closed tab leaves nothing behind. */
let draft: Uint8Array<ArrayBuffer> | null = null;

const openCache = (): Promise<Cache> => caches.open('catalogues');
const locationOf = (name: string): string => FOLDER + name;

/** The bytes at a location, which the caller may give away. */
export const readCatalogueBytes = async (location: string): Promise<ArrayBuffer> => {
  if (location === DRAFT && draft) {
    return draft.slice().buffer;
  }
  const stored = await (await openCache()).match(location);
  if (!stored) {
    throw new Error(`There is no catalogue at ${location}.`);
  }
  return stored.arrayBuffer();
};

const fetchBytes = async (
  url: string,
  onBytes: (received: number) => void,
): Promise<Uint8Array<ArrayBuffer>> => {
  const stall = new AbortController();
  let timer = 0;
  const expectMore = (): void => {
    clearTimeout(timer);
    timer = window.setTimeout(() => stall.abort(new Error('it stalled')), STALLED_AFTER_MS);
  };
  try {
    expectMore();
    const response = await fetch(url, {cache: 'no-store', signal: stall.signal});
    if (!response.ok) {
      throw new Error(`the server answered ${response.status}`);
    }
    const reader = response.body!.getReader();
    const chunks: Uint8Array[] = [];
    let received = 0;
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      expectMore();
      chunks.push(part.value);
      onBytes((received += part.value.length));
    }
    const bytes = new Uint8Array(received);
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  } finally {
    clearTimeout(timer);
  }
};

export const catalogueFiles: CatalogueFiles = {
  list: async () =>
    (await (await openCache()).keys()).map(({url}) => new URL(url).pathname.slice(FOLDER.length)),
  locationOf,
  remove: async name => {
    await (await openCache()).delete(locationOf(name));
  },
  download: async (url, onBytes) => {
    const bytes = (draft = await fetchBytes(url, onBytes));
    return {
      location: DRAFT,
      sha256: bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
      keepAs: async name => (await openCache()).put(locationOf(name), new Response(bytes)),
    };
  },
  discardDraft: async () => {
    draft = null;
  },
  bundled: null,
};
