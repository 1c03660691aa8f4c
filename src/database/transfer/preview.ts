import type {CardSummary} from '../../domain/card';
import {Refusal} from '../../domain/errors';
import {nameKey} from '../../domain/folding';
import {chooseCard, laterNameForms, NO_MATCH, plainNumber} from '../../domain/lists/matching';
import type {Match, NameForm} from '../../domain/lists/matching';
import {readList} from '../../domain/lists/readList';
import {skipSecondFaces, type ImportLine} from '../../domain/lists/review';
import type {ImportTarget, ListRow} from '../../domain/lists/rows';
import {setFinderOver, type NamedSets, type SetFinder} from '../../domain/lists/setFinder';
import {defaultPrintingOf, readCardSummary} from '../catalogue/summaries';
import type {Sql} from '../connection';
import {readCandidates, readCardsById, readKnownSets, type NameQuestion} from './lookUps';

export interface ImportPreview {
  title: string | null;
  unusedColumns: string[];
  lines: ImportLine[];
}

interface Attempt {
  line: ImportLine;
  sets: NamedSets;
  form: NameForm;
  /** Worked out only once the name as written has failed, which is rare. */
  later?: NameForm[];
}

const questionOf = ({line, sets, form}: Attempt): NameQuestion => [
  nameKey(form.name),
  `,${sets.codes.concat(sets.tokenCodes).join()},`,
  plainNumber(line.row.collectorNumber),
];

const matchById = async (sql: Sql, lines: ImportLine[], keepsUnknown: boolean): Promise<void> => {
  const withId = lines.filter(line => line.row.cardId);
  const ids = withId.map(line => line.row.cardId);
  (ids.length > 0 ? await readCardsById(sql, ids) : []).forEach((card, place) => {
    if (card.setCode !== '' || keepsUnknown) {
      withId[place]!.match = {card, note: null};
    }
  });
};

/** Asks about all lines at once, then again about those that have another way to be read. */
const matchByName = async (sql: Sql, lines: ImportLine[], findSets: SetFinder): Promise<void> => {
  let attempts = lines.map((line): Attempt => {
    const sets = findSets(line.row.sets);
    return {line, sets, form: {name: line.row.names[0]!, kind: sets.kind, isPiece: false}};
  });
  while (attempts.length > 0) {
    const answers = await readCandidates(sql, attempts.map(questionOf));
    attempts = attempts.flatMap(({line, sets, form, later}, place) => {
      const match = chooseCard(answers[place]!, form, sets, line.row);
      if (match) {
        line.match = match;
        return [];
      }
      const [next, ...rest] = later ?? laterNameForms(line.row, sets.kind);
      return next ? [{line, sets, form: next, later: rest}] : [];
    });
  }
};

/**
 * Reads a list and finds its cards, writing nothing. It works in batches, so a screen can draw
 * while SQLite answers. `onProgress` gets the share done after each, and can throw to stop.
 */
export const previewImport = async (
  sql: Sql,
  text: string,
  target: ImportTarget,
  onProgress?: (share: number) => void,
): Promise<ImportPreview> => {
  const {title, unusedColumns, keepsUnknownIds, batches} = readList(text, target);
  const findSets = setFinderOver(await readKnownSets(sql));
  const lines: ImportLine[] = [];
  for (const {rows, share} of batches) {
    const batch = rows.map(row => ({row, match: NO_MATCH}));
    await matchById(sql, batch, keepsUnknownIds);
    const withoutCard = batch.filter(line => !line.match.card);
    await matchByName(sql, withoutCard, findSets);
    lines.push(...batch);
    onProgress?.(share);
  }
  if (lines.length === 0) {
    throw new Refusal('There are no cards in this list. Write one a line, such as "4 Opt".');
  }
  skipSecondFaces(lines);
  return {title, unusedColumns, lines};
};

/** The card that the user found for a line, in the line's printing if it has one. */
export const matchChosenCard = async (
  sql: Sql,
  row: ListRow,
  chosen: CardSummary,
): Promise<Match> => {
  const line = {row: {...row, names: [chosen.name]}, match: NO_MATCH};
  await matchByName(sql, [line], setFinderOver(await readKnownSets(sql)));
  if (line.match.card?.oracleId === chosen.oracleId) {
    return line.match;
  }
  const card = await readCardSummary(sql, await defaultPrintingOf(sql, chosen.id));
  return {card, note: "The card's usual printing."};
};
