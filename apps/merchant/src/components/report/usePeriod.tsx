import { addDays, type DateRange } from '@roq/domain';
import { useState, type ReactNode } from 'react';
import { useIsOwner } from '@/api/store';
import { useServiceDate } from '@/api/time';
import { Segments } from '@/components/ui';
import { RangeSheet } from './RangeSheet';

const OTHER = 0;

/** Each value is a number of days, ending today. */
const PERIODS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: OTHER, label: 'Other' },
];

/** The service days that a report covers, and the owner's control for them. Staff get today. */
export function usePeriod(): { range: DateRange; picker: ReactNode } {
  const today = useServiceDate();
  const isOwner = useIsOwner();
  const [chosen, choose] = useState<number | DateRange>(1);
  const [picking, setPicking] = useState(false);
  const period = isOwner ? chosen : 1;
  const range =
    typeof period === 'number' ? { from: addDays(today, 1 - period), to: today } : period;

  const picker = isOwner && (
    <>
      <Segments
        label="Period"
        options={PERIODS}
        value={typeof period === 'number' ? period : OTHER}
        onChange={(days) => (days === OTHER ? setPicking(true) : choose(days))}
      />
      {picking && (
        <RangeSheet
          initial={range}
          today={today}
          onChoose={(days) => {
            choose(days);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
  return { range, picker };
}
