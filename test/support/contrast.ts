const luminance = (hex: string) => {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
};

/** WCAG's ratio of two `#RRGGBB` colours. */
export const contrast = (pair: string[]) => {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light! + 0.05) / (dark! + 0.05);
};
