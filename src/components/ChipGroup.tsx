import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme';

interface Props {
  children: ReactNode;
  /** One line that scrolls sideways from edge to edge, in place of wrapping. */
  scrolls?: boolean;
}

const ChipGroup = ({children, scrolls}: Props) =>
  scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  ) : (
    <View style={styles.wrapped}>{children}</View>
  );

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s},
  strip: {flexGrow: 0, flexShrink: 0},
  line: {alignItems: 'center', gap: space.s, paddingHorizontal: space.l},
});

export default ChipGroup;
