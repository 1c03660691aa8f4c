import type {DrawingProps} from './drawingContract';

/** The browser's own elements: react-native-svg's cost as much as views, and a list has hundreds. */
const Drawing = ({shapes, label, ...frame}: DrawingProps) => (
  <svg
    {...frame}
    {...(label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true})}
    pointerEvents="none">
    {shapes.map((shape, index) => (
      <path key={index} {...shape} />
    ))}
  </svg>
);

export default Drawing;
