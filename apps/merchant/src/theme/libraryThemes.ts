import { DefaultTheme, type Theme } from 'expo-router';
import { configureFonts, DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import { palettes } from './tokens';
import { fonts } from './typography';
import type { Scheme } from './useTheme';

// Importing Paper's MD3 themes by name would bundle every one of its components.
export function paperTheme(scheme: Scheme): MD3Theme {
  const colors = palettes[scheme];
  return {
    ...base,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: fonts.words, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.page,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.hairline,
      onSurfaceVariant: colors.quiet,
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.late,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const { accent, page, card, text, hairline, accentFill } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: accent,
      background: page,
      card,
      text,
      border: hairline,
      notification: accentFill,
    },
  };
}
