import {memo} from 'react';
import outlines from '../../assets/generated/gameOutlines';
import {GLYPH_GRID, lookOf, type SymbolLook} from '../../domain/symbolLooks';
import {useColors, type Palette} from '../../theme';
import AppText from '../AppText';
import Drawing from './Drawing';
import type {Shape} from './drawingContract';

/** The disc's radius, which leaves a margin round a glyph. */
const R = GLYPH_GRID * 0.68;
const CORNER = Math.round(R * Math.SQRT1_2);
const HYBRID_SHIFT = R * 0.38;

const LOWER_RIGHT = `M${CORNER} ${-CORNER}A${R} ${R} 0 0 1 ${-CORNER} ${CORNER}z`;
const LEFT_HALF = `M0 ${R}A${R} ${R} 0 0 1 0 ${-R}z`;

const pill = (aspect: number): string => {
  const side = R * (aspect - 1);
  return `M${side} ${-R}a${R} ${R} 0 0 1 0 ${2 * R}H${-side}a${R} ${R} 0 0 1 0 ${-2 * R}z`;
};

const shapesOf = ({parts, ground, aspect}: SymbolLook, colors: Palette): Shape[] => {
  const [first, second] = parts.map(part => ({
    d: outlines[part.glyph],
    tint: colors.mana[part.color],
  }));
  const {d, tint} = first!;
  const ink = colors.onPale;
  if (second) {
    const corner = (shift: number): string => `translate(${shift} ${shift}) scale(0.54)`;
    return [
      {d: pill(1), fill: tint},
      {d: LOWER_RIGHT, fill: second.tint},
      {d, fill: ink, transform: corner(-HYBRID_SHIFT)},
      {d: second.d, fill: ink, transform: corner(HYBRID_SHIFT)},
    ];
  }
  switch (ground) {
    case 'none':
      return [{d, fill: colors.text, transform: 'scale(1.3)'}];
    case 'dark':
      return [
        {d: pill(1), fill: colors.toast},
        {d, fill: colors.onFill},
      ];
    case 'halfDisc':
      return [
        {d: LEFT_HALF, fill: tint, transform: `translate(${R / 2} 0)`},
        {d, fill: ink, transform: `translate(${R * 0.05} 0) scale(0.56)`},
      ];
    case 'disc':
      return [
        {d: pill(aspect), fill: tint},
        {d, fill: ink},
      ];
  }
};

interface Props {
  /** Without braces: "G/U", "T". */
  symbol: string;
  size?: number;
}

const GameSymbol = ({symbol, size = 18}: Props) => {
  const colors = useColors();
  const look = lookOf(symbol);
  if (!look) {
    return <AppText variant="label">{`{${symbol}}`}</AppText>;
  }
  return (
    <Drawing
      label={look.words}
      width={size * look.aspect}
      height={size}
      viewBox={`${-R * look.aspect} ${-R} ${2 * R * look.aspect} ${2 * R}`}
      shapes={shapesOf(look, colors)}
    />
  );
};

export default memo(GameSymbol);
