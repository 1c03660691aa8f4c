import {useCallback, useEffect, useMemo, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import type {SearchHit} from '../../database/search';
import {excerptOf} from '../../domain/excerpt';
import type {FoundCards} from '../../hooks/useCardSearch';
import {MATCH_LINES} from './ResultRow';

/** All on the low side, so that the rows never fall short of the list's end. */
const PLAIN_ROW = 88;
const MATCH_LINE = 17;
const LETTER_WIDTH = 6;

/** Longer than the gap between two keys of a word, shorter than a thumb's way to the list. */
const PAUSE_MS = 350;

interface Room {
  width: number;
  height: number;
}

const rowsFilling = (room: Room, fontScale: number, {rows, query}: FoundCards): SearchHit[] => {
  let left = room.height / Math.min(1, fontScale);
  let count = 0;
  for (; count < rows.length && left > 0; count++) {
    const letters = excerptOf(rows[count]!, query.text ?? '')?.line.length ?? 0;
    const lines = Math.ceil((letters * LETTER_WIDTH * fontScale) / room.width);
    left -= PLAIN_ROW + MATCH_LINE * Math.min(lines, MATCH_LINES);
  }
  return count < rows.length ? rows.slice(0, count) : rows;
};

interface Screenful {
  rows: SearchHit[];
  /** Changes with the search, but not as it gains pages or is read again. */
  searchKey: string;
  onLayout: (event: LayoutChangeEvent) => void;
  showAll: () => void;
}

/**
 * Gives a new search only the rows that fill the list, and the rest when typing pauses. The list
 * would else redraw, for each key, every row that it holds out of sight.
 */
export const useFirstScreenful = (found: FoundCards, isBehind: boolean): Screenful => {
  const screen = useWindowDimensions();
  const [room, setRoom] = useState<Room>(screen);
  const [shownInFull, setShownInFull] = useState('');
  const searchKey = JSON.stringify(found.query);
  const isNew = shownInFull !== searchKey;
  const rows = useMemo(
    () => (isNew ? rowsFilling(room, screen.fontScale, found) : found.rows),
    [isNew, room, screen.fontScale, found],
  );

  const showAll = useCallback(() => setShownInFull(searchKey), [searchKey]);
  useEffect(() => {
    const timer = isNew && !isBehind ? setTimeout(showAll, PAUSE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isNew, isBehind, showAll]);

  const onLayout = useCallback((event: LayoutChangeEvent) => setRoom(event.nativeEvent.layout), []);
  return {rows, searchKey, onLayout, showAll};
};
