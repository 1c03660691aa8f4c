import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  /** What is counted: the buttons read "One fewer …" and "One more …". */
  label: string;
  value: number;
  /** A step, not a total, so that quick taps add up. */
  onStep: (step: 1 | -1) => void;
  min?: number;
  max?: number;
  /** In place of the count: a box to type it in. */
  children?: ReactNode;
}

const Stepper = ({label, value, onStep, min = 0, max = Infinity, children}: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        label={`One fewer ${label}`}
        disabled={value <= min}
        onPress={() => onStep(-1)}
        style={styles.target}>
        <View style={[styles.disc, styles.minus]}>
          <Icon name="minus" size={20} tone="danger" />
        </View>
      </Touchable>
      {children ?? (
        <AppText
          variant="heading"
          aria-live="polite"
          testID={`count of ${label}`}
          style={styles.count}>
          {value}
        </AppText>
      )}
      <Touchable
        label={`One more ${label}`}
        disabled={value >= max}
        onPress={() => onStep(1)}
        style={styles.target}>
        <View style={[styles.disc, styles.plus]}>
          <Icon name="plus" size={20} tone="success" />
        </View>
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  target: {alignItems: 'center', justifyContent: 'center'},
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  minus: {backgroundColor: colors.dangerTint},
  plus: {backgroundColor: colors.successTint},
  count: {minWidth: 24, textAlign: 'center', fontVariant: ['tabular-nums']},
}));

export default Stepper;
