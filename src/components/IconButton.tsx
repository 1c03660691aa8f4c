import {StyleSheet} from 'react-native';
import type {Tone} from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  size?: number;
}

const IconButton = ({icon, tone = 'accent', size, style, onPress, ...rest}: Props) => (
  <Touchable style={[styles.button, style]} onPress={() => onPress()} {...rest}>
    <Icon name={icon} tone={tone} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({button: {alignItems: 'center', justifyContent: 'center'}});

export default IconButton;
