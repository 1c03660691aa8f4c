import {readCatalogueFacts} from '../../database/catalogue/about';
import {isCatalogueSound} from '../../database/catalogue/soundness';
import {connect, type Database} from '../../database/connection';
import {catalogueVersionSchema, type CatalogueVersion} from '../../domain/cardApi';
import {fileNameOf} from '../../domain/catalogueRelease';
import {messageOf} from '../../domain/errors';
import {apiAddress} from '../../platform/apiAddress';
import {catalogueFiles} from '../../platform/catalogueFiles';
import type {CatalogueDraft} from '../../platform/contracts';
import {openScratchDriver} from '../../platform/sqlite';
import {http} from '../http';

/** Hears how much has arrived, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface Offer {
  release: CatalogueVersion;
  fetch(onProgress: OnProgress): Promise<CatalogueDraft>;
}

/** Longer than other reads: a browser's first start has nothing to show without the answer. */
const VERSION_TIMEOUT_MS = 20_000;

const DAMAGED = 'The new card database arrived damaged. Try again later.';

const explained = async <Result>(advice: string, work: () => Promise<Result>): Promise<Result> => {
  try {
    return await work();
  } catch (error) {
    throw new Error(`${advice} (${messageOf(error)})`);
  }
};

export const serverOffer = async (): Promise<Offer> => {
  const {data} = await explained('The server could not be reached. Check your connection.', () =>
    http.get<unknown>('/catalogue/version', {timeout: VERSION_TIMEOUT_MS}),
  );
  const {data: release} = catalogueVersionSchema.safeParse(data);
  if (!release) {
    throw new Error("The server's answer made no sense. This network may need you to sign in.");
  }
  return {
    release,
    fetch: onProgress =>
      explained('The download did not finish. Check your connection and free storage.', () =>
        catalogueFiles.download(`${apiAddress()}/catalogue/download`, received =>
          onProgress(Math.min(1, received / release.bytes)),
        ),
      ),
  };
};

export const bundledOffer = async (): Promise<Offer | null> => {
  const {bundled} = catalogueFiles;
  return (
    bundled && {
      release: catalogueVersionSchema.parse(await bundled.describe()),
      fetch: () => explained('The cards could not be unpacked. Free some storage.', bundled.unpack),
    }
  );
};

/** Reads every page of the file, on a connection of its own so that searches go on meanwhile. */
export const inspect = async (draft: CatalogueDraft, release: CatalogueVersion): Promise<void> => {
  const scratch = connect(await openScratchDriver());
  try {
    // A connection that cannot start says nothing about the file.
    await scratch.run('SELECT 1');
    await explained(DAMAGED, async () => {
      await scratch.attachCatalogue(draft.location);
      if (!(await isCatalogueSound(scratch))) {
        throw new Error('it failed the integrity check');
      }
      if (fileNameOf(await readCatalogueFacts(scratch)) !== fileNameOf(release)) {
        throw new Error('it is not the one that was announced');
      }
    });
  } finally {
    await scratch.close();
  }
};

/** A file that cannot be removed now only takes space until the next start. */
export const removeAllBut = async (keep: string): Promise<void> => {
  const names = await catalogueFiles.list().catch(() => []);
  await Promise.allSettled([
    catalogueFiles.discardDraft(),
    ...names.filter(name => name !== keep).map(catalogueFiles.remove),
  ]);
};

/**
 * Fetches, checks and switches to a catalogue. It gets its name only once it is whole and checked,
 * and the old one goes only after the switch, so a stop at any step leaves one that works.
 */
export const install = async (
  db: Database,
  {release, fetch}: Offer,
  {onProgress, check}: {onProgress: OnProgress; check?: typeof inspect},
): Promise<void> => {
  const name = fileNameOf(release);
  try {
    const draft = await fetch(onProgress);
    if (draft.sha256 !== release.sha256) {
      throw new Error(DAMAGED);
    }
    onProgress(1);
    await check?.(draft, release);
    await explained('The cards could not be saved. Free some storage.', () => draft.keepAs(name));
  } finally {
    await catalogueFiles.discardDraft();
  }
  try {
    await explained(DAMAGED, () => db.attachCatalogue(catalogueFiles.locationOf(name)));
  } catch (error) {
    await catalogueFiles.remove(name);
    throw error;
  }
  await removeAllBut(name);
};
