import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {countOf, groupDigits} from '../../domain/wording';
import {radius, space, useColors} from '../../theme';
import AppText from '../AppText';

const HEIGHT = 120;

interface Props {
  /** Cards at mana value 0 to 6, then 7 and more. */
  counts: readonly number[];
}

const CurveChart = ({counts}: Props) => {
  const colors = useColors();
  const most = Math.max(1, ...counts);
  return (
    <View style={styles.chart}>
      {counts.map((count, bucket) => {
        const name = bucket === counts.length - 1 ? `${bucket}+` : String(bucket);
        const height = Math.max(2, (count / most) * HEIGHT);
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`Mana value ${name}: ${countOf(count, 'card')}`}
            style={styles.column}>
            <AppText
              variant={most < 1000 ? 'caption' : 'chart'}
              tone="text"
              allowFontScaling={false}
              style={styles.count}>
              {groupDigits(count)}
            </AppText>
            <Svg width="100%" height={height}>
              <Rect
                width="100%"
                height={height + radius.tag}
                rx={radius.tag}
                fill={count > 0 ? colors.curve[bucket] : colors.border}
              />
            </Svg>
            <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={1.4}>
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end', gap: space.xs},
  // A count in the thousands is wider than its column on a narrow phone.
  count: {width: 64, textAlign: 'center'},
  column: {flex: 1, minWidth: 0, alignItems: 'center', gap: space.xs},
});

export default CurveChart;
