import { addDays, reportRangeProblem, reportRangeSchema, type DateRange } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { Button, Choice, DateField, Row, Sheet } from '@/components/ui';

function shortcuts(today: string): (DateRange & { label: string })[] {
  const yesterday = addDays(today, -1);
  const monthStart = (day: string): string => `${day.slice(0, 8)}01`;
  const lastMonthEnd = addDays(monthStart(today), -1);
  return [
    { label: 'Yesterday', from: yesterday, to: yesterday },
    { label: 'This month', from: monthStart(today), to: today },
    { label: 'Last month', from: monthStart(lastMonthEnd), to: lastMonthEnd },
    { label: 'A year', from: addDays(today, -364), to: today },
  ];
}

interface RangeSheetProps {
  initial: DateRange;
  today: string;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initial, today, onChoose, onClose }: RangeSheetProps): ReactElement {
  const [range, setRange] = useState(initial);
  const problem =
    reportRangeSchema.safeParse(range).error?.issues[0]?.message ?? reportRangeProblem(range);
  return (
    <Sheet
      title="Choose the days"
      onClose={onClose}
      footer={
        <Button
          large
          label="Show the report"
          disabled={problem !== undefined}
          onPress={() => onChoose(range)}
        />
      }
    >
      <Row wrap role="radiogroup" aria-label="Shortcuts">
        {shortcuts(today).map(({ label, from, to }) => (
          <Choice
            key={label}
            grow
            role="radio"
            label={label}
            selected={from === range.from && to === range.to}
            onPress={() => setRange({ from, to })}
          />
        ))}
      </Row>
      <DateField
        label="From"
        value={range.from}
        max={today}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DateField
        label="To"
        value={range.to}
        max={today}
        error={problem}
        onChange={(to) => setRange({ ...range, to })}
      />
    </Sheet>
  );
}
