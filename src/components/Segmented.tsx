import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string; spokenLabel?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

const Segmented = <Value,>({label, options, value, onChange}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={isActive}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isActive && styles.active]}>
            <AppText variant="label" tone={isActive ? 'onFill' : 'secondaryText'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  // Segments wrap, so that large text on a narrow phone is never cut.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  active: {backgroundColor: colors.accentFill},
}));

export default Segmented;
