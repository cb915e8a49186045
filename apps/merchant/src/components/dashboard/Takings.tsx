import { formatDate } from '@roq/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useSalesReport } from '@/api/reports';
import { useServiceDate } from '@/api/time';
import { TakingsCard } from '@/components/takings/TakingsCard';
import { Icon, Row, Text } from '@/components/ui';

export function Takings(): ReactElement {
  const today = useServiceDate();
  const report = useSalesReport({ from: today, to: today }).data;
  return (
    <TakingsCard
      report={report}
      title={`Takings · ${formatDate(today)}`}
      onPress={() => router.push('/reports/sales')}
    >
      <Row gap="xxs">
        <Text variant="strong" tone="accent">
          Close the day
        </Text>
        <Icon glyph={ChevronRight} tone="accent" size={18} />
      </Row>
    </TakingsCard>
  );
}
