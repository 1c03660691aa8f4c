import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {groupDigits} from '../../domain/wording';
import {space, useColors} from '../../theme';
import AppText from '../AppText';

const HEIGHT = 14;

export interface Bar {
  label: string;
  count: number;
  color?: string;
}

interface Props {
  bars: readonly Bar[];
  /** The count of a full track; the largest bar's when left out. */
  total?: number;
}

const BarList = ({bars, total}: Props) => {
  const colors = useColors();
  const full = Math.max(1, total ?? 0, ...bars.map(bar => bar.count));
  return (
    <View style={styles.list}>
      {bars.length === 0 && <AppText variant="secondary">None</AppText>}
      {bars.map(({label, count, color = colors.accent}) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${groupDigits(count)}`}
          style={styles.row}>
          <AppText variant="secondary" tone="text" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.track}>
            <Svg width="100%" height={HEIGHT}>
              <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.input} />
              {/* The outline sets the pale mana colours off from the track. */}
              <Rect
                x={0.5}
                y={0.5}
                width={`${(count / full) * 99}%`}
                height={HEIGHT - 1}
                rx={HEIGHT / 2}
                fill={color}
                stroke={colors.deepShadow}
              />
            </Svg>
          </View>
          <AppText variant="label" style={styles.count}>
            {groupDigits(count)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.s},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  label: {minWidth: '38%', maxWidth: '60%'},
  track: {flex: 1},
  count: {minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums']},
});

export default BarList;
