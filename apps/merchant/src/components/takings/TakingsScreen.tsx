import { formatDate, type DateRange } from '@roq/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useExportCsv, useSalesReport } from '@/api/reports';
import { rangeWords } from '@/components/report/figures';
import { usePeriod } from '@/components/report/usePeriod';
import { Button, Loaded, Row, Screen, Sheet, Text } from '@/components/ui';
import { useWidthClass } from '@/theme';
import { TakingsBody } from './TakingsBody';

const FILES = [
  { file: 'sales', label: 'A row for each dish sold' },
  { file: 'bills', label: 'A row for each bill' },
] as const;

function ExportSheet({ range, onClose }: { range: DateRange; onClose: () => void }): ReactElement {
  const exportCsv = useExportCsv(range);
  return (
    <Sheet title="Export CSV" onClose={onClose}>
      <Text tone="quiet">{rangeWords(range)}</Text>
      {FILES.map(({ file, label }) => (
        <Button
          key={file}
          variant="outline"
          label={label}
          disabled={exportCsv.disabled}
          loading={exportCsv.sending === file}
          onPress={() => exportCsv.run(file)}
        />
      ))}
    </Sheet>
  );
}

export function TakingsScreen(): ReactElement {
  const split = useWidthClass() === 'expanded';
  const { range, picker } = usePeriod();
  const report = useSalesReport(range);
  const [exporting, setExporting] = useState(false);

  return (
    <Screen
      title={range.from === range.to ? formatDate(range.to, 'dddd D MMMM') : rangeWords(range)}
      back="/"
      wide={split}
      toolbar={picker}
      footer={
        <Row wrap>
          <Button
            grow
            variant="outline"
            label="Dishes sold"
            onPress={() => router.push({ pathname: '/reports/dishes', params: { ...range } })}
          />
          <Button grow variant="outline" label="Export CSV" onPress={() => setExporting(true)} />
        </Row>
      }
    >
      <Loaded query={report}>{(data) => <TakingsBody report={data} split={split} />}</Loaded>
      {exporting && <ExportSheet range={range} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
