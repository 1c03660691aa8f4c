import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme';
import AppText from './AppText';

interface Props {
  title: string;
  /** On the right: usually a count. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

const SectionHeading = ({title, detail, style}: Props) => (
  <View style={[styles.row, style]}>
    <AppText variant="label" tone="secondaryText" role="heading" style={styles.title}>
      {title}
    </AppText>
    {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s},
  title: {flex: 1, textTransform: 'uppercase', letterSpacing: 0.5},
});

export default SectionHeading;
