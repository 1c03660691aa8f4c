import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {usePagePadding} from './pagePadding';

/** These lists reorder as they are edited or filtered; following a row would scroll them away. */
const STAY_PUT = {disabled: true};

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Room under the last row, for a floating button. */
  clearance?: number;
}

const Gap = () => <View style={styles.gap} />;

/** A virtualised page of cards, with the page's gutter and the gap between them. */
const CardStack = <Item,>({clearance, ...list}: Props<Item>) => (
  <FlashList
    contentContainerStyle={usePagePadding(clearance)}
    ItemSeparatorComponent={Gap}
    maintainVisibleContentPosition={STAY_PUT}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    {...list}
  />
);

const styles = StyleSheet.create({gap: {height: space.s}});

export default CardStack;
