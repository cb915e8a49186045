import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors, type Tone } from '@/theme';

/** Import each one alone, from `lucide-react-native/icons/NAME`: the package root adds 2.4 MB. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({ glyph: Drawing, tone = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Drawing
      aria-hidden
      color={colors[tone]}
      size={size}
      strokeWidth={1.9}
      style={iconStyles.whole}
    />
  );
}

// A browser would squeeze a drawing beside long words.
export const iconStyles = StyleSheet.create({ whole: { flexShrink: 0 } });
