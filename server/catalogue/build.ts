import fs from 'node:fs';
import path from 'node:path';
import {
  cardDataFolder,
  catalogueFileIn,
  dataFolder,
  liveDataFileIn,
  mediaFolderIn,
} from '../locations';
import {writeCatalogue, writeLiveData} from './files';
import {findInputs, readCardData, type NamedFiles} from './inputs';
import {writeSampleFiles} from './sample';

export const buildCatalogue = async ({
  sample = false,
  ...named
}: NamedFiles & {sample?: boolean}): Promise<void> => {
  const dataDir = dataFolder();
  fs.mkdirSync(dataDir, {recursive: true});
  const draft = fs.mkdtempSync(path.join(dataDir, 'draft-'));
  try {
    const folder = cardDataFolder();
    sample ||= !folder && !named.cards;
    const inputs = findInputs(
      sample ? writeSampleFiles(path.join(draft, 'sample')) : folder,
      named,
    );
    const data = await readCardData(inputs);
    writeCatalogue(catalogueFileIn(draft), data, {sample, now: new Date(), previous: undefined});
    writeLiveData(liveDataFileIn(draft), data);
    if (inputs.images) {
      fs.mkdirSync(mediaFolderIn(dataDir), {recursive: true});
      for (const name of fs.readdirSync(inputs.images)) {
        fs.writeFileSync(
          path.join(mediaFolderIn(dataDir), name),
          fs.readFileSync(path.join(inputs.images, name)),
        );
      }
    }
    fs.renameSync(liveDataFileIn(draft), liveDataFileIn(dataDir));
    fs.renameSync(catalogueFileIn(draft), catalogueFileIn(dataDir));
    console.error(`Built ${catalogueFileIn(dataDir)}: ${data.pool.cards.size} cards.`);
  } finally {
    fs.rmSync(draft, {recursive: true, force: true});
  }
};
