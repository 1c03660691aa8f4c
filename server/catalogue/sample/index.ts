import fs from 'node:fs';
import path from 'node:path';
import {TWO_SIDED_LAYOUTS} from '../cardPool';
import {SAMPLE_RULINGS} from './cards';
import {drawCard} from './pictures';
import {SAMPLE_SETS, samplePrintings} from './printings';
import {SAMPLE_RULES} from './rules';

const PRICE_DATE = '2026-01-15';

const jsonLines = (records: object[]): string =>
  records.map(record => `${JSON.stringify(record)}\n`).join('');

/** Writes the sample cards as a card data folder, in the published formats. */
export const writeSampleFiles = (folder: string): void => {
  const write = (name: string, contents: string | Buffer): void =>
    fs.writeFileSync(path.join(folder, name), contents);
  const cards = samplePrintings();
  const rulings = Object.entries(SAMPLE_RULINGS).flatMap(([name, comments]) =>
    comments.map((comment, at) => ({
      oracle_id: cards.find(card => card.name === name)!.oracle_id,
      published_at: `2025-0${at + 2}-07`,
      comment,
    })),
  );
  fs.mkdirSync(path.join(folder, 'images'), {recursive: true});
  write('cards.jsonl', jsonLines(cards));
  write('rulings.jsonl', jsonLines(rulings));
  write('sets.json', JSON.stringify({data: SAMPLE_SETS}));
  write('rules.txt', SAMPLE_RULES);
  write('meta.json', JSON.stringify({asOf: PRICE_DATE}));
  for (const card of cards) {
    const [front = card, back] = card.card_faces ?? [];
    write(`images/${card.id}_front.jpg`, drawCard(card, front));
    if (back && TWO_SIDED_LAYOUTS.includes(card.layout)) {
      write(`images/${card.id}_back.jpg`, drawCard(card, back));
    }
  }
};
