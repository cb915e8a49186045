import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColorScheme } from '@/device/colorScheme';
import { palettes, type Colors } from './tokens';

export type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

/** Listens to the system once, so that each of a screen's hundreds of texts need not. */
export function SystemScheme({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet when a scheme first needs it, and returns the hook that picks it. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetOf = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return sheetOf(useScheme());
  };
}
