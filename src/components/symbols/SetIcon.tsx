import {memo} from 'react';
import outlines from '../../assets/generated/setOutlines';
import type {Rarity} from '../../domain/card';
import {GLYPH_GRID} from '../../domain/symbolLooks';
import {useColors} from '../../theme';
import Drawing from './Drawing';

const VIEW_BOX = `${-GLYPH_GRID / 2} ${-GLYPH_GRID / 2} ${GLYPH_GRID} ${GLYPH_GRID}`;

/** Icons that the card data and the font name differently. */
const GLYPH_NAMES = new Map([
  ['ced', 'xcle'],
  ['cei', 'xice'],
  ['dci', 'parl'],
  ['dd1', 'evg'],
  ['default', 'pmtg1'],
  ['mps', 'mp1'],
  ['mtga', 'parl3'],
  ['mtgo', 'pmodo'],
  ['p02', 'po2'],
  ['pdrc', 'pdgc'],
  ['phuk', 'psalvat05'],
  ['psal', 'psalvat05'],
  ['psdg', 'psega'],
  ['ren', 'xren'],
  ['rin', 'xrin'],
  ['star', 'pmei'],
  ['td0', 'xmods'],
  ['tle', 'tla'],
  ['y26', 'y26-alchemy-2026'],
]);

/** For a set that is newer than the font: a hollow gem. */
const PLAIN_GEM = 'M0-76L66-38V38L0 76L-66 38V-38zM0-40L-35-20V20L0 40L35 20V-20z';

interface Props {
  /** A set's `icon` key. */
  icon: string;
  rarity?: Rarity;
  /** In place of the rarity's colour. */
  color?: string;
  size?: number;
}

/** Decoration: the set's name stands beside it. */
const SetIcon = ({icon, rarity = 'common', color, size = 18}: Props) => {
  const colors = useColors();
  const outline = outlines[GLYPH_NAMES.get(icon) ?? icon];
  const shape = {d: outline ?? PLAIN_GEM, fill: color ?? colors.rarity[rarity]};
  return <Drawing width={size} height={size} viewBox={VIEW_BOX} shapes={[shape]} />;
};

export default memo(SetIcon);
