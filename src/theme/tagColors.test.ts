import {contrast} from '../../test/support/contrast';
import {PALETTES} from './palettes';
import {TAG_HUES, TAG_SHADES} from './tagColors';

describe.each(['light', 'dark'] as const)('in the %s scheme', scheme => {
  it("a tag's name keeps a contrast of 4.5 on its badge", () => {
    const pairs = Object.values(TAG_SHADES).map(shades => [
      shades[scheme].ink,
      shades[scheme].fill,
    ]);
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  });

  it('the tick keeps a contrast of 3 on every swatch', () => {
    const hues = Object.values(TAG_HUES);
    expect(hues.filter(hue => contrast([PALETTES[scheme].onPale, hue]) < 3)).toEqual([]);
  });
});
