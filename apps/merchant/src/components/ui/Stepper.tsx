import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/device/haptics';
import { size } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease guests", "Increase guests". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  disabled,
}: StepperProps): ReactElement {
  function step(by: number): void {
    haptics.tap();
    onChange(value + by);
  }
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="numberLarge" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: size.target } });
