import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText, {type Tone} from './AppText';

const TONES = {
  neutral: 'text',
  foil: 'onPale',
  warning: 'warning',
  danger: 'danger',
  success: 'success',
  accent: 'accent',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  kind?: keyof typeof TONES;
}

/** A small fact on a row: a condition, "Foil", "Banned". */
const Badge = ({label, kind = 'neutral'}: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[kind]]}>
      <AppText variant="caption" tone={TONES[kind]} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  label: {fontWeight: '600'},
  neutral: {backgroundColor: colors.input},
  foil: {backgroundColor: colors.foilFill},
  warning: {backgroundColor: colors.warningTint},
  danger: {backgroundColor: colors.dangerTint},
  success: {backgroundColor: colors.successTint},
  accent: {backgroundColor: colors.accentTint},
}));

export default Badge;
