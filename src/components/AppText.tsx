import {Text, type TextProps} from 'react-native';
import {typeScale, useColors} from '../theme';

export type Tone =
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'success'
  | 'danger'
  | 'warning'
  | 'foil'
  | 'onFill'
  | 'onPale';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  /** Secondary and caption text is grey unless this says otherwise. */
  tone?: Tone;
}

const AppText = ({variant = 'body', tone, style, ...rest}: Props) => {
  const isMinor = variant === 'secondary' || variant === 'caption';
  const color = useColors()[tone ?? (isMinor ? 'secondaryText' : 'text')];
  return <Text maxFontSizeMultiplier={2} style={[typeScale[variant], {color}, style]} {...rest} />;
};

export default AppText;
