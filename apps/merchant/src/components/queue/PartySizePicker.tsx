import { LIMITS } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice, Column, Row, Stepper, Text } from '@/components/ui';

const COMMON_SIZES = [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
];

interface PartySizePickerProps {
  label: string;
  value: number;
  onChange: (size: number) => void;
}

/** One tap for the usual sizes, and a stepper for the rest. */
export function PartySizePicker({ label, value, onChange }: PartySizePickerProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="strong" grow>
          {label}
        </Text>
        <Stepper
          label={label.toLowerCase()}
          value={value}
          onChange={onChange}
          min={1}
          max={LIMITS.guestsPerParty}
        />
      </Row>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {COMMON_SIZES.map((sizes) => (
          <Row key={sizes[0]}>
            {sizes.map((size) => (
              <View key={size} style={styles.cell}>
                <Choice
                  role="radio"
                  label={String(size)}
                  selected={size === value}
                  onPress={() => onChange(size)}
                />
              </View>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
