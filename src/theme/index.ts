import {StyleSheet, useColorScheme} from 'react-native';
import {usePreferences} from '../stores/preferences';
import {PALETTES, type Palette} from './palettes';

export * from './metrics';
export type {Palette};

export type Scheme = keyof typeof PALETTES;

export const useScheme = (): Scheme => {
  const chosen = usePreferences(state => state.appearance);
  const system = useColorScheme();
  if (chosen !== 'system') {
    return chosen;
  }
  return system === 'dark' ? 'dark' : 'light';
};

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
export const raised = (colors: Palette) =>
  ({
    backgroundColor: colors.surface,
    borderRadius: 12,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  }) as const;
