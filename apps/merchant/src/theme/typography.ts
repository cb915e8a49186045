import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Platform, type TextStyle } from 'react-native';

export const fontFiles = {
  Inter_400Regular,
  Inter_600SemiBold,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
  Fraunces_600SemiBold_Italic,
};

function family(name: keyof typeof fontFiles, webFallback: string): string {
  return Platform.OS === 'web' ? `${name}, ${webFallback}` : name;
}

export const fonts = {
  words: family('Inter_400Regular', 'system-ui, sans-serif'),
  wordsBold: family('Inter_600SemiBold', 'system-ui, sans-serif'),
  mono: family('JetBrainsMono_500Medium', 'ui-monospace, monospace'),
  monoBold: family('JetBrainsMono_700Bold', 'ui-monospace, monospace'),
  flourish: family('Fraunces_600SemiBold_Italic', 'serif'),
};

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle & { fontSize: number } {
  return { fontFamily, fontSize, lineHeight };
}

export const typeScale = {
  title: { ...face(fonts.wordsBold, 28, 34), letterSpacing: -0.5 },
  flourish: face(fonts.flourish, 26, 34),
  heading: face(fonts.wordsBold, 18, 24),
  strong: face(fonts.wordsBold, 15, 21),
  body: face(fonts.words, 15, 21),
  label: face(fonts.wordsBold, 13, 18),
  caption: face(fonts.words, 13, 18),
  eyebrow: { ...face(fonts.mono, 11, 16), letterSpacing: 1.3, textTransform: 'uppercase' },
  numberSmall: face(fonts.mono, 13, 18),
  number: face(fonts.mono, 15, 21),
  numberStrong: face(fonts.monoBold, 15, 21),
  numberLarge: face(fonts.monoBold, 21, 28),
  total: face(fonts.monoBold, 30, 38),
  figure: face(fonts.monoBold, 40, 50),
  hero: face(fonts.monoBold, 68, 78),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** How wide each character of the number face is, as a share of its size. */
export const MONO_ADVANCE = 0.6;

/** The size at which so many characters of the number face fit a width. */
export function monoSizeToFit(characters: number, width: number, largest: number): number {
  return Math.min(largest, Math.floor(width / (characters * MONO_ADVANCE)));
}
