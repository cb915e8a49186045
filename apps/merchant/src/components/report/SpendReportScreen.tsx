import type { ReactElement } from 'react';
import { useExportCsv, useSpendReport } from '@/api/reports';
import { Button, Loaded, Screen } from '@/components/ui';
import { useWidthClass } from '@/theme';
import { SpendReportBody } from './SpendReportBody';
import { usePeriod } from './usePeriod';

export function SpendReportScreen(): ReactElement {
  const split = useWidthClass() === 'expanded';
  const { range, picker } = usePeriod();
  const report = useSpendReport(range);
  const exportCsv = useExportCsv(range);

  return (
    <Screen
      title="Queue spend"
      back="/queue"
      wide={split}
      toolbar={picker}
      footer={
        <Button
          variant="outline"
          label="Export CSV"
          disabled={exportCsv.disabled || !report.data?.taken}
          loading={exportCsv.pending}
          onPress={() => exportCsv.run('queue-spend')}
        />
      }
    >
      <Loaded query={report}>{(data) => <SpendReportBody report={data} split={split} />}</Loaded>
    </Screen>
  );
}
