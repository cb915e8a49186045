import { parseCount } from '@roq/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { makeStyles, size, typeScale } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Input } from './Input';

interface StepperProps {
  /** Names the buttons: "Decrease guests", "Increase guests". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
  /** Zero removes the row that holds this field, so a typed one waits until the typing is over. */
  zeroRemoves?: boolean;
}

interface Typing {
  text: string;
  refused: boolean;
  /** The count from before the first key. It stands while the text is empty or refused. */
  before: number;
  /** The count that was passed on. Once the value is another, the text is out of date. */
  passed: number;
}

const LARGEST_TEXT = 1.6;

/** A count to step, or to type over when it is far off. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  disabled,
  zeroRemoves,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const [lastTyped, setTyped] = useState<Typing | null>(null);
  const typed = lastTyped?.passed === value ? lastTyped : null;

  function step(by: number): void {
    haptics.tap();
    setTyped(null);
    onChange(value + by);
  }

  function type(text: string): void {
    const count = parseCount(text);
    const refused = text.trim() !== '' && (count === null || count < min || count > max);
    if (refused) toast.info(`Enter a whole number from ${min} to ${max}.`);
    const before = typed?.before ?? value;
    const passed = refused || count === null || (count === 0 && zeroRemoves) ? before : count;
    setTyped({ text, refused, before, passed });
    if (passed !== value) onChange(passed);
  }

  function finish(): void {
    if (zeroRemoves && typed && parseCount(typed.text) === 0) onChange(0);
    setTyped(null);
  }

  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        repeats
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Input
        selectTextOnFocus
        aria-label={`Number of ${label}`}
        inputMode="numeric"
        readOnly={disabled}
        maxFontSizeMultiplier={LARGEST_TEXT}
        aria-invalid={typed?.refused}
        value={typed?.text ?? String(value)}
        onChangeText={type}
        onBlur={finish}
        style={[
          styles.value,
          typed?.refused && styles.refused,
          { width: size.control * Math.max(scale, 1) },
        ]}
      />
      <IconButton
        repeats
        icon={Plus}
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  value: {
    ...typeScale.numberLarge,
    lineHeight: undefined,
    minHeight: size.target,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  refused: { color: colors.late, borderColor: colors.late },
}));
