import fs from 'node:fs';
import path from 'node:path';
import {Refusal} from '../../src/domain/errors';

/** The files that one build reads. Only the cards are required. */
export interface Inputs {
  cards: string;
  sets?: string;
  rulings?: string;
  rules?: string;
  /** Holds `asOf`, the date of the prices. */
  meta?: string;
  /** A folder of `<id>_front.jpg` and `<id>_back.jpg`. */
  images?: string;
}

export type NamedFiles = Partial<Pick<Inputs, 'cards' | 'sets' | 'rulings' | 'rules'>>;

/**
 * Plain names and the published ones, which carry a date: default-cards-20260911090507.jsonl.gz.
 * The first pattern that finds a file wins.
 */
const FILE_NAMES = {
  cards: [
    /^(default[-_])?cards\b.*\.jsonl?(\.gz)?$/i,
    /^(all|oracle)[-_]cards\b.*\.jsonl?(\.gz)?$/i,
  ],
  sets: [/^sets\b.*\.json(\.gz)?$/i],
  rulings: [/^rulings\b.*\.jsonl?(\.gz)?$/i],
  rules: [/^(rules\b|MagicCompRules).*\.txt$/i],
};

export const dateInName = (file: string): string | undefined =>
  /(20\d\d)-?(0[1-9]|1[0-2])-?([0-2]\d|3[01])/.exec(path.basename(file))?.slice(1).join('-');

export const savedAt = (file: string): string => fs.statSync(file).mtime.toISOString();

const newestIn = (folder: string, pattern: RegExp): string | undefined =>
  fs
    .readdirSync(folder)
    .filter(name => pattern.test(name))
    .map(name => path.join(folder, name))
    .map(file => ({
      file,
      age: `${dateInName(file) ?? savedAt(file).slice(0, 10)} ${savedAt(file)}`,
    }))
    .sort((a, b) => b.age.localeCompare(a.age))[0]?.file;

const existing = (file: string): string | undefined => (fs.existsSync(file) ? file : undefined);

/** The named files, and for the rest the newest of each kind in `folder`. */
export const findInputs = (folder: string | undefined, named: NamedFiles = {}): Inputs => {
  if (folder && !fs.statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Refusal(`Cannot read ${folder}: there is no such folder.`);
  }
  const find = (kind: keyof NamedFiles): string | undefined =>
    named[kind]
      ? path.resolve(named[kind])
      : FILE_NAMES[kind].map(pattern => folder && newestIn(folder, pattern)).find(Boolean);
  const cards = find('cards');
  if (!cards) {
    throw new Refusal(
      `There is no card file in ${folder ?? 'card-data/'}. ` +
        'Add cards.jsonl.gz or default-cards-<date>.jsonl.gz, or name one with --cards.',
    );
  }
  return {
    cards,
    sets: find('sets'),
    rulings: find('rulings'),
    rules: find('rules'),
    meta: dateInName(cards) ? undefined : existing(path.join(path.dirname(cards), 'meta.json')),
    images: folder && existing(path.join(folder, 'images')),
  };
};
