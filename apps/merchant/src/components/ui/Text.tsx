import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { makeStyles, typeScale, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the spare width of a row, and wraps instead of pushing its neighbours out. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        layout.base,
        variants[variant],
        tones[tone],
        align && layout[align],
        grow && layout.grow,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const layout = StyleSheet.create({
  // As on a phone: text shrinks only when told to, and then a word too long for its line is broken.
  base: Platform.select({ web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' }, default: {} }),
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});

const useTones = makeStyles((colors) => ({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  accent: { color: colors.accent },
  good: { color: colors.good },
  late: { color: colors.late },
  progress: { color: colors.progress },
  onAccent: { color: colors.onAccent },
  page: { color: colors.page },
}));
