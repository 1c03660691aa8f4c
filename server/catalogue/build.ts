import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import type Sqlite from 'better-sqlite3';
import {CATALOGUE_SCHEMA} from '../../src/database/catalogue/schema';
import {countOf} from '../../src/domain/wording';
import {catalogueFileIn, liveDataFileIn, packedCatalogueIn} from '../locations';
import {describeSkipped, readCardData, type CardData} from './cardData';
import {finishCatalogue, openDraft, readSetsAndRules, writeTables} from './catalogueFile';
import {buildRecordIfAny, factsIfAny, sha256Of} from './facts';
import {findInputs, type Inputs} from './inputFiles';
import {copyImages, installDraft, startDraft} from './install';
import {startLiveData, type LiveDataWriter} from './liveDataFile';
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

interface Loaded {
  live: LiveDataWriter;
  pricesAsOf: string;
  nextRelease: string | null;
  /** What to tell the user once the build has succeeded. */
  summary: string[];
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

/** Returns little, so that the cards leave memory before the search index is made. */
const load = async (
  {dataDir, now, report, inputs: realInputs}: BuildPlan,
  inputs: Inputs,
  catalogue: Sqlite.Database,
  liveData: Sqlite.Database,
): Promise<Loaded> => {
  const sample = !realInputs;
  const file = catalogueFileIn(dataDir);
  const previous = factsIfAny(file);
  // Loading only a newer card file must not take the sets, rules and rulings away.
  const keeps = previous?.schema === CATALOGUE_SCHEMA && !previous.sample;
  const keepsRulings = keeps && !inputs.rulings && buildRecordIfAny(liveDataFileIn(dataDir));
  const live = startLiveData(liveData, keepsRulings ? liveDataFileIn(dataDir) : undefined);

  const source = sample ? 'the sample cards' : inputs.cards;
  const data = await readCardData(inputs, {
    live,
    earlier: keeps ? readSetsAndRules(file) : undefined,
    onProgress: share => report.step(`Reading ${source}`, share),
  });
  report.step('Writing the catalogue');
  writeTables(catalogue, data, {sample, now, previous});

  const {pool, pricesAsOf, skipped} = data;
  const summary = [
    ...[...skipped]
      .filter(([, causes]) => causes.size > 0)
      .map(([name, causes]) => [`Left out of ${name}:`, ...describeSkipped(causes)].join('\n  ')),
    ...(['rulings', 'rules'] as const)
      .filter(kind => !inputs[kind])
      .map(
        kind =>
          `There is no ${kind} file, so ${keeps ? `any earlier ${kind} stay` : `the app shows no ${kind}`}.`,
      ),
    `Built ${file}: ${countOf(pool.printingCount, 'printing')} of ` +
      `${countOf(pool.cards.size, sample ? 'invented sample card' : 'card')}, ` +
      `with prices of ${pricesAsOf}.`,
  ];
  if (keeps && pool.printingCount < previous.printingCount) {
    summary.push(
      `The catalogue that it replaces had ${countOf(previous.printingCount, 'printing')}. ` +
        'Apps that update will show the missing ones as unknown cards.',
    );
  }
  return {
    live,
    pricesAsOf,
    summary,
    nextRelease: nextReleaseAfter(now.toISOString().slice(0, 10), data),
  };
};

/** In one piece, so that zlib's thread finishes it even while the main thread is busy. */
const pack = (bytes: Buffer): Promise<Buffer> =>
  promisify(zlib.gzip)(bytes, {chunkSize: bytes.length});

/** Builds in a scratch folder, so that any failure leaves the data folder as it was. */
export const build = async (plan: BuildPlan): Promise<void> => {
  const {dataDir, fingerprint, report} = plan;
  const draft = startDraft(dataDir);
  const catalogue = openDraft(path.join(draft, 'unfinished.sqlite'));
  const liveData = openDraft(liveDataFileIn(draft));
  const close = (): void => [catalogue, liveData].forEach(sqlite => sqlite.close());
  try {
    const inputs = plan.inputs ?? sampleInputs(draft);
    const {live, pricesAsOf, nextRelease, summary} = await load(plan, inputs, catalogue, liveData);

    report.step('Making the search index');
    finishCatalogue(catalogue, catalogueFileIn(draft));

    report.step('Packing the download');
    const bytes = fs.readFileSync(catalogueFileIn(draft));
    const packing = pack(bytes);
    const catalogueSha256 = sha256Of(bytes);
    live.finish(pricesAsOf, {fingerprint, catalogueSha256, nextRelease});
    close();
    if (inputs.images) {
      copyImages(inputs.images, draft, dataDir);
    }
    fs.writeFileSync(packedCatalogueIn(draft, catalogueSha256), await packing);
    installDraft(draft, dataDir, catalogueSha256);
    summary.forEach(line => report.say(line));
  } finally {
    close();
    fs.rmSync(draft, {recursive: true, force: true});
  }
};
