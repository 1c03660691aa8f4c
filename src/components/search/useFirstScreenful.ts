import {useCallback, useEffect, useMemo, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import type {SearchHit} from '../../database/search';

/** A row without a matching line, and the gap below it. */
const SHORTEST_ROW = 88;

/** Longer than the gap between two keys of a word, shorter than a thumb's way to the list. */
const PAUSE_MS = 350;

interface Screenful {
  rows: SearchHit[];
  onLayout: (event: LayoutChangeEvent) => void;
  showAll: () => void;
}

/**
 * Gives a new search only the rows that fill the list, and the rest when typing pauses. The list
 * would else redraw, for each key, every row that it holds out of sight.
 */
export const useFirstScreenful = (
  searchKey: string,
  rows: SearchHit[],
  isBehind: boolean,
): Screenful => {
  const screen = useWindowDimensions();
  const [height, setHeight] = useState(screen.height);
  const [shownInFull, setShownInFull] = useState('');
  const fitting = Math.ceil(height / (SHORTEST_ROW * Math.min(1, screen.fontScale)));
  const isCut = shownInFull !== searchKey && rows.length > fitting;

  const showAll = useCallback(() => setShownInFull(searchKey), [searchKey]);
  useEffect(() => {
    const timer = isCut && !isBehind ? setTimeout(showAll, PAUSE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isCut, isBehind, showAll]);

  return {
    rows: useMemo(() => (isCut ? rows.slice(0, fitting) : rows), [isCut, rows, fitting]),
    onLayout: useCallback(event => setHeight(event.nativeEvent.layout.height), []),
    showAll,
  };
};
