import {StyleSheet, Text, type TextProps} from 'react-native';
import {LARGEST_TEXT_SCALE, makeStyles, typeScale} from '../theme';

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  /** Secondary and caption text is grey unless this says otherwise. */
  tone?: Tone;
}

const AppText = ({variant = 'body', tone, style, ...rest}: Props) => {
  const isMinor = variant === 'secondary' || variant === 'caption';
  const color = useTones()[tone ?? (isMinor ? 'secondaryText' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[variants[variant], color, style]}
      {...rest}
    />
  );
};

// In a browser a sheet's styles are compiled once, and any others on every render.
const variants = StyleSheet.create(typeScale);

const useTones = makeStyles(colors => ({
  text: {color: colors.text},
  secondaryText: {color: colors.secondaryText},
  accent: {color: colors.accent},
  success: {color: colors.success},
  danger: {color: colors.danger},
  warning: {color: colors.warning},
  foil: {color: colors.foil},
  onFill: {color: colors.onFill},
  onPale: {color: colors.onPale},
}));

export default AppText;
