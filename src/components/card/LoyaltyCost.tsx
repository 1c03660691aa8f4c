import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme';
import AppText from '../AppText';

/** As on the card, the shield points the way that loyalty goes. */
const UP = 'M20 0L40 8L37 26H3L0 8z';
const DOWN = 'M20 28L40 20L37 2H3L0 20z';
const LEVEL = 'M1 3H39L36 25H4z';

interface Props {
  /** "+1", "−X" or "0". */
  cost: string;
}

const LoyaltyCost = ({cost}: Props) => {
  const shape = cost === '0' ? LEVEL : cost.startsWith('+') ? UP : DOWN;
  const spoken = `${cost.replace('+', 'plus ').replace(/[−-]/, 'minus ')} loyalty`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.shield}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 40 28" preserveAspectRatio="none">
          <Path d={shape} fill={useColors().toast} />
        </Svg>
      </View>
      <AppText variant="label" tone="onFill">
        {cost}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  shield: {minWidth: 40, minHeight: 28, alignItems: 'center', justifyContent: 'center', padding: 4},
});

export default LoyaltyCost;
