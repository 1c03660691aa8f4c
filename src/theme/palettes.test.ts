import {PALETTES} from './palettes';

const luminance = hex => {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = pair => {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
};

const on = (inks, grounds) => inks.flatMap(ink => grounds.map(ground => [ink, ground]));

test.each(Object.entries(PALETTES))('%s text keeps a contrast of 4.5', (_, c) => {
  const pairs = [
    ...on(
      [c.text, c.secondaryText, c.accent, c.success, c.danger, c.warning, c.foil],
      [c.page, c.surface, c.input, c.accentTint],
    ),
    ...on(Object.values(c.rarity), [c.page, c.surface]),
    ...on([c.onFill], [c.accentFill, c.successFill, c.dangerFill, c.toast]),
    ...on(
      [c.onPale],
      [c.foilFill, c.highlight, ...Object.values(c.mana), ...Object.values(c.legality)],
    ),
    [c.toastAction, c.toast],
    [c.success, c.successTint],
    [c.danger, c.dangerTint],
    [c.warning, c.warningTint],
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
