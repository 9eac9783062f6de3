import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette, type Scheme } from '@/theme/palette';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each palette once, and gives the hook that picks the current one. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (colors: Palette) => Sheet) {
  const sheets = { dark: StyleSheet.create(build(palettes.dark)), light: StyleSheet.create(build(palettes.light)) };
  return function useStyles(): Sheet {
    return sheets[useScheme()];
  };
}
