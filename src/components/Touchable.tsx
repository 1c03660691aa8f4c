import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and it shows the press. */
const Touchable = ({label, style, disabled, role = 'button', ...rest}: TouchableProps) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed, disabled && styles.off]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
  pressed: {opacity: 0.7, transform: [{scale: 0.98}]},
  off: {opacity: 0.4},
});

export default Touchable;
