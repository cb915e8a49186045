import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { FittedNumber } from './FittedNumber';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string | number;
  detail?: string;
  onPress?: () => void;
}

/** One number on a tile. Tiles share a wrapping `Row` with `align="stretch"`. */
export function Figure({ label, value, detail, onPress }: FigureProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="eyebrow" tone="quiet">
        {label}
      </Text>
      <FittedNumber>{String(value)}</FittedNumber>
      {detail ? (
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 96, padding: space.md, gap: space.xxs },
});
