import { addDays, type DateRange } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useExportSpendCsv, useSpendReport } from '@/api/reports';
import { useIsOwner } from '@/api/store';
import { useToday } from '@/api/time';
import { Button, Loaded, Screen, Segments } from '@/components/ui';
import { toast } from '@/lib/toast';
import { useWidthClass } from '@/theme';
import { RangeSheet } from './RangeSheet';
import { ReportBody } from './ReportBody';

const OTHER = 0;

/** Each value is a number of days, ending today. */
const PERIODS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: OTHER, label: 'Other' },
];

export function SpendReportScreen(): ReactElement {
  const today = useToday();
  const isOwner = useIsOwner();
  const split = useWidthClass() === 'expanded';
  const [chosen, choose] = useState<number | DateRange>(1);
  const [picking, setPicking] = useState(false);
  const period = isOwner ? chosen : 1;
  const range =
    typeof period === 'number' ? { from: addDays(today, 1 - period), to: today } : period;
  const report = useSpendReport(range);
  const exportCsv = useExportSpendCsv(({ message }) => {
    toast.error('The CSV could not be exported', { detail: message });
    return true;
  });

  return (
    <Screen
      title="Queue spend"
      back="/queue"
      wide={split}
      toolbar={
        isOwner && (
          <Segments
            label="Period"
            options={PERIODS}
            value={typeof period === 'number' ? period : OTHER}
            onChange={(days) => (days === OTHER ? setPicking(true) : choose(days))}
          />
        )
      }
      footer={
        <Button
          variant="outline"
          label="Export CSV"
          disabled={exportCsv.disabled || !report.data?.taken}
          loading={exportCsv.pending}
          onPress={() => exportCsv.run(range)}
        />
      }
    >
      <Loaded query={report}>{(data) => <ReportBody report={data} split={split} />}</Loaded>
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
    </Screen>
  );
}
