import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {memo, useCallback, type ReactNode, type RefObject} from 'react';
import {Platform} from 'react-native';
import type {SearchHit} from '../../database/search';
import type {FoundCards} from '../../hooks/useCardSearch';
import CardStack from '../CardStack';
import ResultRow from './ResultRow';

// The browser would take the jump to the top for a drag, and end the typing.
const DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

/** The phone's default. The browser's is twice this, and each keystroke redraws all of it. */
const DRAW_DISTANCE = 250;

// By position, so that each keystroke refills the rows on screen in place.
const keyOf = (_: SearchHit, index: number): string => String(index);

export type ResultListRef = FlashListRef<SearchHit>;

export interface ResultListOptions {
  onPress: (card: SearchHit) => void;
  onLongPress?: (card: SearchHit) => void;
  /** A control at the end of each row. */
  renderAction?: (card: SearchHit) => ReactNode;
  listRef?: RefObject<ResultListRef | null>;
}

interface Props extends ResultListOptions {
  found: FoundCards;
  onEndNear: () => void;
}

const ResultList = ({found, onEndNear, onPress, onLongPress, renderAction, listRef}: Props) => {
  const text = found.query.text ?? '';

  const renderItem: ListRenderItem<SearchHit> = useCallback(
    ({item}) => (
      <ResultRow
        card={item}
        text={text}
        onPress={onPress}
        onLongPress={onLongPress}
        action={renderAction?.(item)}
      />
    ),
    [text, onPress, onLongPress, renderAction],
  );

  return (
    <CardStack
      ref={listRef}
      scrollKey={JSON.stringify(found.query)}
      testID="results"
      data={found.rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      drawDistance={DRAW_DISTANCE}
      onEndReached={onEndNear}
      onEndReachedThreshold={4}
      keyboardDismissMode={DISMISS}
    />
  );
};

export default memo(ResultList);
