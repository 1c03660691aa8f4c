import Svg, {Path} from 'react-native-svg';
import type {DrawingProps} from './drawingContract';

const Drawing = ({shapes, label, ...frame}: DrawingProps) => (
  <Svg
    {...frame}
    {...(label ? {role: 'img', accessibilityLabel: label} : {'aria-hidden': true})}
    pointerEvents="none">
    {shapes.map((shape, index) => (
      <Path key={index} {...shape} />
    ))}
  </Svg>
);

export default Drawing;
