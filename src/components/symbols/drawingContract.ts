export interface Shape {
  d?: string;
  fill: string;
  transform?: string;
}

export interface DrawingProps {
  width: number;
  height: number;
  viewBox: string;
  shapes: readonly Shape[];
  /** What a screen reader says. Without it the drawing is decoration. */
  label?: string;
}
