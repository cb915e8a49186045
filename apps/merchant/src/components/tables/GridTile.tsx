import type { ReactElement } from 'react';
import { Card, FittedNumber, Row, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';

export interface Tile {
  id: string;
  name: string;
  /** Small, beside the name: "18m", "4 seats". */
  corner?: string;
  figure?: string;
  status: string;
  tone: 'free' | 'quiet' | 'progress' | 'good' | 'late' | 'accent';
  /** Its bill is open beside the grid. */
  selected?: boolean;
  /** For a tile whose tap changes its meaning. It is read aloud, and guards against a stray tap. */
  label?: string;
  onPress?: () => void;
}

/** The margins, borders and padding around a tile's words. */
const EDGES = 30;

export function GridTile({ tile, width }: { tile: Tile; width: number }): ReactElement {
  const styles = useStyles();
  const { name, corner, figure, status, tone, selected, label, onPress } = tile;
  const needsHand = tone === 'good' || tone === 'late' || tone === 'accent';
  return (
    <Card
      testID={`table-${name}`}
      aria-label={label}
      aria-current={selected || undefined}
      onPress={onPress}
      style={[styles.tile, styles[tone], selected && styles.selected]}
    >
      <Row wrap tight gap="xs" align="baseline" justify="space-between">
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="eyebrow" tone="quiet" style={styles.corner}>
          {corner}
        </Text>
      </Row>
      {figure ? (
        <FittedNumber variant="numberStrong" room={width - EDGES}>
          {figure}
        </FittedNumber>
      ) : null}
      <Text
        variant={needsHand ? 'label' : 'caption'}
        tone={tone === 'free' ? 'quiet' : tone}
        numberOfLines={2}
      >
        {status}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flex: 1,
    // Tall enough for all three lines, so that rows keep their height as tables fill.
    minHeight: 84,
    gap: 0,
    margin: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1, textAlign: 'left' },
  corner: { letterSpacing: 0, textTransform: 'none' },
  free: { backgroundColor: colors.page, borderColor: colors.outline, borderStyle: 'dashed' },
  quiet: {},
  progress: {},
  good: { borderColor: colors.good },
  late: { borderColor: colors.late },
  accent: { backgroundColor: colors.tint, borderColor: colors.accent },
  selected: { outlineColor: colors.text, outlineStyle: 'solid', outlineWidth: 2 },
}));
