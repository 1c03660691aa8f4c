import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {priceNote, sizeInWords, type Totals} from '../../domain/collection';
import {dollars} from '../../domain/money';
import {space, TOUCH_TARGET} from '../../theme';
import AppText from '../AppText';

interface Props {
  totals: Totals;
  isFiltered: boolean;
  /** Icon buttons, on the right. */
  children: ReactNode;
}

/** The value and count of what is shown. */
const ValueStrip = ({totals, isFiltered, children}: Props) => (
  <View testID="collection-summary" style={styles.strip}>
    <View style={styles.line}>
      <View style={styles.value}>
        <AppText
          variant="pageTitle"
          testID="collection-value"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {dollars(totals.cents)}
        </AppText>
        <AppText variant="secondary">{isFiltered ? 'shown' : 'total value'}</AppText>
      </View>
      {children}
    </View>
    <AppText variant="secondary" tone="text" aria-live="polite" testID="collection-count">
      {sizeInWords(totals)}
    </AppText>
    <AppText variant="caption">{priceNote(totals)}</AppText>
  </View>
);

const styles = StyleSheet.create({
  strip: {marginTop: -space.s, paddingBottom: space.m},
  line: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET},
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
  },
});

export default ValueStrip;
