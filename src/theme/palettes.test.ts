import {contrast} from '../../test/support/contrast';
import {PALETTES} from './palettes';

const on = (inks, grounds) => inks.flatMap(ink => grounds.map(ground => [ink, ground]));

test.each(Object.entries(PALETTES))('%s text keeps a contrast of 4.5', (_, c) => {
  const pairs = [
    ...on(
      [c.text, c.secondaryText, c.accent, c.success, c.danger, c.warning, c.foil],
      [c.page, c.surface, c.input, c.accentTint],
    ),
    ...on(Object.values(c.rarity), [c.page, c.surface]),
    ...on([c.onFill], [c.accentFill, c.dangerFill, c.toast]),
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
