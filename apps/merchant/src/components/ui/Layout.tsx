import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof alignments;
  justify?: keyof typeof spreads;
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

/** `alone` gives it a whole line of a wrapping `Row`, as large text needs. */
export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  alone,
  style,
  ...rest
}: ColumnProps & { alone?: boolean }): ReactElement {
  return <View {...rest} style={[flow(gap, align, justify, grow), alone && styles.alone, style]} />;
}

/** `tight` leaves no gap between its wrapped lines, as between lines of text. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  grow,
  wrap,
  tight,
  style,
  ...rest
}: ColumnProps & { wrap?: boolean; tight?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[
        flow(gap, align, justify, grow),
        styles.row,
        wrap && styles.wrap,
        tight && styles.tight,
        style,
      ]}
    />
  );
}

// A browser draws a sheet's styles as classes, much faster than styles made on the spot.
function flow(
  gap: keyof typeof gaps,
  align: ColumnProps['align'],
  justify: ColumnProps['justify'],
  grow: boolean | undefined,
): ViewProps['style'] {
  return [gaps[gap], align && alignments[align], justify && spreads[justify], grow && styles.grow];
}

const gaps = StyleSheet.create({
  none: { gap: 0 },
  xxs: { gap: space.xxs },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const spreads = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  alone: { minWidth: '100%' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  tight: { rowGap: 0 },
});
