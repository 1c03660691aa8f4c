import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius, space, useColors} from '../theme';
import AppText, {type Tone} from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

const TONES = {
  solid: 'onFill',
  destructive: 'onFill',
  outline: 'accent',
  dangerOutline: 'danger',
  neutral: 'text',
  plain: 'accent',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  /** For screen readers, where the label alone is unclear. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  spokenLabel,
  onPress,
  kind = 'solid',
  icon,
  disabled,
  busy,
  style,
}: Props) => {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}>
      {busy && <ActivityIndicator color={colors[tone]} aria-label="Working" />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="heading" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1, minWidth: 0, textAlign: 'center'},
  solid: {backgroundColor: colors.accentFill},
  destructive: {backgroundColor: colors.dangerFill},
  outline: {borderWidth: 1, borderColor: colors.accent},
  dangerOutline: {borderWidth: 1, borderColor: colors.danger},
  neutral: {backgroundColor: colors.input},
  plain: {paddingHorizontal: space.s},
}));

export default Button;
