import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import AppText, {type Tone} from '../AppText';

interface Props {
  at: number;
  label: string;
  value: string;
  tone?: Tone;
}

/** A line of the life log or the dice history. */
const HistoryLine = ({at, label, value, tone}: Props) => (
  <View role="listitem" style={styles.line}>
    <AppText variant="secondary" style={styles.time}>
      {format(at, 'HH:mm:ss')}
    </AppText>
    <AppText style={styles.label}>{label}</AppText>
    <AppText variant="heading" tone={tone} testID="history value">
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: 6},
  time: {fontVariant: ['tabular-nums']},
  label: {flex: 1},
});

export default HistoryLine;
