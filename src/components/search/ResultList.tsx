import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {memo, useCallback, type ReactNode, type RefObject} from 'react';
import {Platform} from 'react-native';
import type {SearchHit} from '../../database/search';
import type {FoundCards} from '../../hooks/useCardSearch';
import CardStack from '../CardStack';
import ResultRow from './ResultRow';
import {useFirstScreenful} from './useFirstScreenful';

// The browser would take the jump to the top for a drag, and end the typing.
const DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

/** The phone's default. The browser's is twice this. */
const DRAW_DISTANCE = 250;

// By position, so that each keystroke refills the rows on screen in place.
const keyOf = (_: SearchHit, index: number): string => String(index);

export type ResultListRef = FlashListRef<SearchHit>;

export interface ResultListOptions {
  onPress: (card: SearchHit) => void;
  /** As the finger lands, to get ready for the press. */
  onPressIn?: (card: SearchHit) => void;
  onLongPress?: (card: SearchHit) => void;
  /** A control at the end of each row. */
  renderAction?: (card: SearchHit) => ReactNode;
  listRef?: RefObject<ResultListRef | null>;
}

interface Props extends ResultListOptions {
  found: FoundCards;
  /** A newer search is on its way. */
  isBehind: boolean;
  onEndNear: () => void;
}

const ResultList = ({
  found,
  isBehind,
  onEndNear,
  onPress,
  onPressIn,
  onLongPress,
  renderAction,
  listRef,
}: Props) => {
  const text = found.query.text ?? '';
  const {rows, searchKey, onLayout, showAll} = useFirstScreenful(found, isBehind);

  const renderItem: ListRenderItem<SearchHit> = useCallback(
    ({item}) => (
      <ResultRow
        card={item}
        text={text}
        onPress={onPress}
        onPressIn={onPressIn}
        onLongPress={onLongPress}
        action={renderAction?.(item)}
      />
    ),
    [text, onPress, onPressIn, onLongPress, renderAction],
  );

  return (
    <CardStack
      ref={listRef}
      scrollKey={searchKey}
      testID="results"
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      drawDistance={DRAW_DISTANCE}
      onLayout={onLayout}
      onScrollBeginDrag={showAll}
      onEndReached={rows === found.rows ? onEndNear : undefined}
      onEndReachedThreshold={4}
      keyboardDismissMode={DISMISS}
    />
  );
};

export default memo(ResultList);
