import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors } from './tokens';

export type Scheme = keyof typeof palettes;

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[useScheme()];
  };
}
