import {StyleSheet, type ViewStyle} from 'react-native';
import {radius} from './metrics';
import {PALETTES, type Palette} from './palettes';
import {useScheme, type Scheme} from './scheme';

export * from './metrics';
export {useScheme, type Palette, type Scheme};

export const useColors = (): Palette => PALETTES[useScheme()];

/** Gives a hook for a stylesheet that follows the theme. Each theme's sheet is made once. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): (() => Styles) => {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  };
};

/** A white, shadowed card on the grey page. */
export const raised = (colors: Palette): ViewStyle => ({
  backgroundColor: colors.surface,
  borderRadius: radius.card,
  boxShadow: `0 1px 3px ${colors.shadow}`,
});
