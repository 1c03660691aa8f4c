import {useBottomSheetInternal, useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useImperativeHandle, useRef, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {usePagePadding} from './pagePadding';

/** These lists reorder as they are edited or filtered; following a row would scroll them away. */
const STAY_PUT = {disabled: true};

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Room under the last row, for a floating button. */
  clearance?: number;
  /** When this changes, the list returns to its top. */
  scrollKey?: string;
}

const Gap = () => <View style={styles.gap} />;

/** A virtualised page of cards, with the page's gutter and the gap between them. */
const CardStack = <Item,>({ref, clearance, scrollKey, ...rest}: Props<Item>) => {
  const list = useRef<FlashListRef<Item>>(null);
  // In a sheet, the sheet's own drag would take a plain list's scrolling on Android.
  const SheetScroller = useBottomSheetScrollableCreator();
  const isInSheet = useBottomSheetInternal(true) !== null;
  useImperativeHandle(ref, () => list.current!);
  useEffect(() => {
    if (scrollKey !== undefined) {
      list.current?.scrollToTop({animated: false});
    }
  }, [scrollKey]);
  return (
    <FlashList
      ref={list}
      renderScrollComponent={isInSheet ? SheetScroller : undefined}
      contentContainerStyle={usePagePadding(clearance)}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...rest}
    />
  );
};

const styles = StyleSheet.create({gap: {height: space.s}});

export default CardStack;
