import fs from 'node:fs';
import path from 'node:path';
import {factsOf, versionOf} from '../server/catalogue/facts';
import {CATALOGUE_SCHEMA} from '../src/database/catalogue/schema';
import {Refusal} from '../src/domain/errors';
import {countOf, groupDigits} from '../src/domain/wording';

const PRINTINGS_A_RELEASE_EXCEEDS = 80_000;

/** Refuses, with every reason, a catalogue or an API address that must not go to users. */
export const checkRelease = (catalogueFile: string, apiAddress: string): void => {
  const {printingCount} = factsOf(catalogueFile);
  const faults: string[] = [];
  if (printingCount <= PRINTINGS_A_RELEASE_EXCEEDS) {
    faults.push(
      `A release needs more than ${groupDigits(PRINTINGS_A_RELEASE_EXCEEDS)} printings, and this catalogue has ` +
        `${countOf(printingCount, 'printing')}. Put the real card files in card-data/ and run "npm run catalogue".`,
    );
  }
  if (!apiAddress.startsWith('https://') || !URL.canParse(apiAddress)) {
    faults.push(
      `A release needs an https:// address as "apiAddress" in app.json, which holds "${apiAddress}".`,
    );
  }
  if (faults.length > 0) {
    throw new Refusal(faults.join('\n'));
  }
};

/** Writes the two files that the app unpacks on its first run. */
export const packAssets = (catalogueFile: string, folder: string): void => {
  if (factsOf(catalogueFile).schema !== CATALOGUE_SCHEMA) {
    throw new Refusal('The catalogue is of another schema. Run "npm run catalogue".');
  }
  const packed = path.join(folder, 'catalogue.sqlite');
  fs.mkdirSync(folder, {recursive: true});
  fs.copyFileSync(catalogueFile, packed);
  fs.writeFileSync(path.join(folder, 'catalogue.json'), JSON.stringify(versionOf(packed)));
};
