import {CATALOGUE_SCHEMA} from '../../database/catalogue/schema';
import type {Database} from '../../database/connection';
import {bestFirst, fileNameOf} from '../../domain/catalogueRelease';
import {Refusal} from '../../domain/errors';
import {catalogueFiles} from '../../platform/catalogueFiles';
import {bundledOffer, install, removeAllBut, serverOffer, type OnProgress} from './install';
import {noteCheck} from './updates';

const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  );

/**
 * Attaches the best catalogue on the device. On a first run, or when none of them opens, it
 * installs the one in the app's package, or in a browser the server's. With no working catalogue to
 * protect, the hash is check enough and nobody waits for a second reading of the file.
 */
export const openCatalogue = async (db: Database, onProgress: OnProgress): Promise<void> => {
  const names = await catalogueFiles.list();
  const kept = bestFirst(names, CATALOGUE_SCHEMA);
  const bundled = await bundledOffer();

  // An app upgrade may bring newer cards. If there is no room for them, the old ones still serve.
  const isUpgrade = bundled && kept[0] && fileNameOf(bundled.release) > kept[0];
  if (isUpgrade && (await succeeds(install(db, bundled, {onProgress})))) {
    return;
  }
  for (const name of kept) {
    if (await succeeds(db.attachCatalogue(catalogueFiles.locationOf(name)))) {
      return removeAllBut(name);
    }
  }

  const offer = bundled ?? (await serverOffer());
  if (offer.release.schema !== CATALOGUE_SCHEMA) {
    throw new Refusal('The card database was built for another version of the app.');
  }
  // Files of another schema are of no use to this app, and may hold the room that it needs.
  await Promise.all(names.filter(name => !kept.includes(name)).map(catalogueFiles.remove));
  await install(db, offer, {onProgress});
  if (!bundled) {
    noteCheck();
  }
};
