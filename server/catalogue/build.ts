import fs from 'node:fs';
import path from 'node:path';
import {countOf} from '../../src/domain/wording';
import {catalogueFileIn, liveDataFileIn, packedCatalogueIn} from '../locations';
import {describeSkipped, readCardData, type CardData} from './cardData';
import {factsIfAny, sha256Of} from './facts';
import {packed, writeCatalogue, writeLiveData} from './files';
import {findInputs, type Inputs} from './inputFiles';
import {copyImages, installDraft, startDraft} from './install';
import type {Reporter} from './progress';
import {writeSampleFiles} from './sample';

export interface BuildPlan {
  dataDir: string;
  /** Undefined for the sample cards. */
  inputs: Inputs | undefined;
  fingerprint: string;
  now: Date;
  report: Reporter;
}

const sampleInputs = (draft: string): Inputs => {
  const folder = path.join(draft, 'sample');
  writeSampleFiles(folder);
  return findInputs(folder);
};

const nextReleaseAfter = (today: string, {pool, sets}: CardData): string | null =>
  [
    ...sets.map(set => set.released_at),
    ...[...pool.cards.values()].flatMap(card => card.printings.map(p => p.releasedAt)),
  ]
    .filter(date => date && date > today)
    .sort()[0] ?? null;

const reportGaps = (inputs: Inputs, {skipped}: CardData, report: Reporter): void => {
  for (const [file, causes] of skipped) {
    if (causes.size > 0) {
      report.say([`Left out of ${file}:`, ...describeSkipped(causes)].join('\n  '));
    }
  }
  for (const kind of ['rulings', 'rules'] as const) {
    if (!inputs[kind]) {
      report.say(`There is no ${kind} file, so the app will show no ${kind}. See --${kind}.`);
    }
  }
};

/** Builds in a scratch folder, so that any failure leaves the data folder as it was. */
export const build = async (plan: BuildPlan): Promise<void> => {
  const {dataDir, fingerprint, now, report} = plan;
  const draft = startDraft(dataDir);
  try {
    const sample = !plan.inputs;
    const inputs = plan.inputs ?? sampleInputs(draft);
    const reading = `Reading ${sample ? 'the sample cards' : inputs.cards}`;
    const data = await readCardData(inputs, share => report.step(reading, share));

    report.step('Writing the catalogue and its search index');
    const file = catalogueFileIn(draft);
    writeCatalogue(file, data, {sample, now, previous: factsIfAny(catalogueFileIn(dataDir))});

    report.step('Writing rulings, prices and the download');
    const bytes = fs.readFileSync(file);
    const sha256 = sha256Of(bytes);
    const packing = packed(bytes);
    writeLiveData(liveDataFileIn(draft), data, {
      fingerprint,
      catalogueSha256: sha256,
      nextRelease: nextReleaseAfter(now.toISOString().slice(0, 10), data),
    });
    if (inputs.images) {
      copyImages(inputs.images, draft, dataDir);
    }
    fs.writeFileSync(packedCatalogueIn(draft, sha256), await packing);
    installDraft(draft, dataDir, sha256);

    reportGaps(inputs, data, report);
    report.say(
      `Built ${catalogueFileIn(dataDir)}: ${countOf(data.pool.printingCount, 'printing')} of ` +
        `${countOf(data.pool.cards.size, sample ? 'invented sample card' : 'card')}, ` +
        `with prices of ${data.pricesAsOf}.`,
    );
  } finally {
    fs.rmSync(draft, {recursive: true, force: true});
  }
};
