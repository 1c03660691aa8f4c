import fs from 'node:fs';
import {CATALOGUE_SCHEMA} from '../../src/database/catalogue/schema';
import {Refusal} from '../../src/domain/errors';
import {
  cardDataFolder,
  catalogueFileIn,
  dataFolder,
  liveDataFileIn,
  packedCatalogueIn,
} from '../locations';
import {buildRecordIfAny, factsIfAny, sha256Of} from './facts';
import {fingerprintOf} from './fingerprint';
import {findInputs, type NamedFiles} from './inputFiles';
import {reportTo, type Reporter} from './progress';

export interface RefreshOptions extends NamedFiles {
  sample?: boolean;
  dataDir?: string;
  /** The card data folder; null for none. */
  folder?: string | null;
  now?: Date;
  report?: Reporter;
}

const isCurrent = (dataDir: string, fingerprint: string, now: Date): boolean => {
  const record = buildRecordIfAny(liveDataFileIn(dataDir));
  const file = catalogueFileIn(dataDir);
  return (
    record?.fingerprint === fingerprint &&
    (record.nextRelease === null || now.toISOString() < record.nextRelease) &&
    [file, packedCatalogueIn(dataDir, record.catalogueSha256)].every(fs.existsSync) &&
    sha256Of(fs.readFileSync(file)) === record.catalogueSha256
  );
};

/** Brings the data folder's catalogue up to date with the card files, or with the sample cards. */
export const refreshCatalogue = async ({
  sample = false,
  dataDir = dataFolder(),
  folder = cardDataFolder(),
  now = new Date(),
  report = reportTo(process.stderr),
  ...named
}: RefreshOptions = {}): Promise<void> => {
  const file = catalogueFileIn(dataDir);
  const hasFiles = Boolean(folder) || Object.keys(named).length > 0;
  const inputs = hasFiles && !sample ? findInputs(folder ?? undefined, named) : undefined;
  const present = factsIfAny(file);

  if (!inputs && present && !present.sample) {
    if (sample) {
      throw new Refusal(
        `${file} holds real cards, which the sample cards never replace. ` +
          'Set DATA_DIR to another folder.',
      );
    }
    if (present.schema !== CATALOGUE_SCHEMA) {
      throw new Refusal(
        `${file} was built for another version of the app. ` +
          'Put the card files in card-data/, or set CARD_DATA_DIR, to build it again.',
      );
    }
    report.say(`There is no card data folder, so ${file} stays as it is.`);
    return;
  }

  const fingerprint = fingerprintOf(inputs);
  if (isCurrent(dataDir, fingerprint, now)) {
    report.say(`${file} is up to date.`);
  } else {
    // Loaded late, so that finding nothing to do is quick.
    const {build} = await import('./build');
    await build({dataDir, inputs, fingerprint, now, report});
  }
  if (!inputs && !sample) {
    report.say('For the real cards, put their files in card-data/: see docs/card-data.md.');
  }
};
