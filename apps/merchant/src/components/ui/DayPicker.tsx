import { addDays } from '@roq/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { IconButton } from './Button';
import { DateField } from './DateField';
import { Row } from './Layout';

interface DayPickerProps {
  value: string;
  onChange: (date: string) => void;
  max?: string;
}

/** The day that a list shows: a date picker, with a step back and a step forward. */
export function DayPicker({ value, onChange, max }: DayPickerProps): ReactElement {
  return (
    <Row>
      <IconButton
        repeats
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(addDays(value, -1))}
      />
      <DateField grow hideLabel label="Date" value={value} max={max} onChange={onChange} />
      <IconButton
        repeats
        icon={ChevronRight}
        label="Next day"
        disabled={max !== undefined && value >= max}
        onPress={() => onChange(addDays(value, 1))}
      />
    </Row>
  );
}
