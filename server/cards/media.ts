import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {fetchImage} from './imageSource';

/** The only names that are served, so no request can leave the media folder. */
const IMAGE_NAME = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_(front|back)\.jpg$/;

export interface MediaOptions {
  folder: string;
  origins: Set<string>;
  sourceOf(cardId: string, side: string): string | undefined;
}

const readIfPresent = (file: string): Promise<Buffer | undefined> =>
  fs.readFile(file).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return undefined;
  });

/** Returns a reader of pictures by name. One that the folder lacks is fetched once and kept. */
export const openMedia = ({
  folder,
  origins,
  sourceOf,
}: MediaOptions): ((name: string) => Promise<Buffer | undefined>) => {
  const underway = new Map<string, Promise<Buffer | undefined>>();

  const fetchAndKeep = async (name: string): Promise<Buffer | undefined> => {
    const [, cardId, side] = IMAGE_NAME.exec(name)!;
    const source = sourceOf(cardId!, side!);
    const bytes = source ? await fetchImage(source, origins) : undefined;
    if (bytes) {
      const draft = path.join(folder, `${randomUUID()}.part`);
      await fs.mkdir(folder, {recursive: true});
      try {
        await fs.writeFile(draft, bytes);
        await fs.rename(draft, path.join(folder, name));
      } finally {
        await fs.rm(draft, {force: true});
      }
    }
    return bytes;
  };

  return async name => {
    if (!IMAGE_NAME.test(name)) {
      return undefined;
    }
    if (!underway.has(name)) {
      underway.set(
        name,
        readIfPresent(path.join(folder, name))
          .then(bytes => bytes ?? fetchAndKeep(name))
          .finally(() => underway.delete(name)),
      );
    }
    return underway.get(name);
  };
};
