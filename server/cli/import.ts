import fs from 'node:fs';
import {previewImport} from '../../src/database/transfer/preview';
import {Refusal} from '../../src/domain/errors';
import {refuseOversize} from '../../src/domain/lists/readList';
import {reviewLines, type ReviewedLine} from '../../src/domain/lists/review';
import type {ImportTarget} from '../../src/domain/lists/rows';
import {ensureCatalogue} from '../catalogue/ensure';
import {openNodeDatabase} from '../nodeDriver';

const readText = (file: string): string => {
  const stats = fs.statSync(file, {throwIfNoEntry: false});
  if (!stats || stats.isDirectory()) {
    throw new Refusal(`There is no file "${file}".`);
  }
  refuseOversize(stats.size);
  return fs.readFileSync(file, 'utf8');
};

const leftOut = ({row, problem}: ReviewedLine): object => ({
  text: row.text,
  quantity: row.quantity,
  reason: row.skipReason ?? problem?.reason,
});

/** Prints the preview that the app would show for an empty collection, as JSON. */
export const runImport = async (file: string, target: ImportTarget): Promise<void> => {
  const text = readText(file);
  const db = await openNodeDatabase(await ensureCatalogue());
  const {lines, unusedColumns} = await previewImport(db, text, target).finally(() => db.close());
  const {matched, unmatched, skipped} = reviewLines(lines, target);
  const report = {
    matched: matched.map(({row: {quantity, board, foil, condition, tags}, match: {card}}) => ({
      cardId: card!.id,
      name: card!.name,
      quantity,
      board,
      foil,
      condition,
      tags,
    })),
    unmatched: unmatched.map(leftOut),
    skipped: skipped.map(leftOut),
    unusedColumns,
  };
  console.log(JSON.stringify(report));
};
