import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {readCardSummary} from '../database/catalogue/summaries';
import {readHeldCopies} from '../database/transfer/lookUps';
import {matchChosenCard, previewImport, type ImportPreview} from '../database/transfer/preview';
import {saveAsDeck, saveToCollection} from '../database/transfer/saveImport';
import type {CardSummary} from '../domain/card';
import {messageOf} from '../domain/errors';
import type {Match} from '../domain/lists/matching';
import type {HeldCopies, ImportLine} from '../domain/lists/review';
import type {ImportTarget, ListRow} from '../domain/lists/rows';
import {appDatabase} from '../services/startup';
import {useUserQuery} from './queries';

/** A list's text, and the name of the file that it comes from. */
export interface ListSource {
  read: () => Promise<string> | string;
  fileName?: string;
}

export type Reading =
  | {stage: 'idle'; failure?: string}
  | {stage: 'reading'; percent: number}
  | {stage: 'ready'; preview: ImportPreview};

interface ListReader {
  reading: Reading;
  start: (source: ListSource) => Promise<void>;
  /** Stops the reading, or drops its preview. */
  reset: () => void;
}

export const useListReader = (target: ImportTarget): ListReader => {
  const [reading, setReading] = useState<Reading>({stage: 'idle'});
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const start = async ({read, fileName}: ListSource): Promise<void> => {
    running.current?.abort();
    running.current = new AbortController();
    const {signal} = running.current;
    const advance = (next: Reading): void => {
      if (signal.aborted) {
        throw new Error('Cancelled');
      }
      setReading(next);
    };
    try {
      advance({stage: 'reading', percent: 0});
      const preview = await previewImport(appDatabase(), await read(), target, share =>
        advance({stage: 'reading', percent: Math.floor(share * 100)}),
      );
      const title = preview.title ?? fileName?.replace(/\.\w+$/, '') ?? null;
      advance({stage: 'ready', preview: {...preview, title}});
    } catch (error) {
      if (!signal.aborted) {
        setReading({stage: 'idle', failure: messageOf(error)});
      }
    }
  };

  const reset = (): void => {
    running.current?.abort();
    setReading({stage: 'idle'});
  };
  return {reading, start, reset};
};

/** What the collection holds already, which counts towards an entry's limit. */
export const useHeldCopies = (enabled: boolean): UseQueryResult<HeldCopies> =>
  useUserQuery(['heldCopies'], readHeldCopies, {enabled});

export const matchOfCard = (row: ListRow, card: CardSummary): Promise<Match> =>
  matchChosenCard(appDatabase(), row, card);

export const matchOfPrinting = async (cardId: string): Promise<Match> => ({
  card: await readCardSummary(appDatabase(), cardId),
  note: null,
});

export const importDeck = (
  deck: {name: string; format: string},
  matched: readonly ImportLine[],
): Promise<string> => saveAsDeck(appDatabase(), deck, matched);

export const importCopies = (matched: readonly ImportLine[]): Promise<void> =>
  saveToCollection(appDatabase(), matched);
