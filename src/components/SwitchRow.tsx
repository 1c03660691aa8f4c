import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large and screen readers meet one control. */
const SwitchRow = ({label, hint, value, onChange}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.words}>
        <AppText>{label}</AppText>
        {!!hint && <AppText variant="secondary">{hint}</AppText>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
  track: {width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.faint},
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.switchTrack},
  thumb: {width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.onFill},
  thumbOn: {backgroundColor: colors.switchThumb},
}));

export default SwitchRow;
