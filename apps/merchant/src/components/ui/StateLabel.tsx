import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { fonts, radius, space, useColors, type Tone } from '@/theme';
import { Text } from './Text';

interface StateLabelProps {
  label: string;
  tone?: Tone;
  dot?: boolean;
}

/** A state in a box, in capitals: NEW, PREPARING, 4 LEFT. */
export function StateLabel({ label, tone = 'quiet', dot }: StateLabelProps): ReactElement {
  const colors = useColors();
  const wash = tone === 'accent' && { backgroundColor: colors.tint };
  return (
    <View style={[styles.box, { borderColor: colors[tone] }, wash]}>
      {dot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      <Text variant="eyebrow" tone={tone} maxFontSizeMultiplier={1.5} style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

/** An amber count of things that wait. Draws nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <Badge
      allowFontScaling={false}
      style={[styles.badge, { backgroundColor: colors.accentFill, color: colors.onAccent }]}
    >
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 1,
    borderWidth: 1,
    borderRadius: radius.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  words: { fontFamily: fonts.monoBold, letterSpacing: 0.7 },
  // Paper divides this line height by the font scale, which would lift the count out of its disc.
  badge: { fontFamily: fonts.monoBold, fontSize: 12, lineHeight: 20, alignSelf: 'center' },
});
