import { localDate, type SalesReport } from '@roq/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import { useServiceDate, useStoreTime } from '@/api/time';
import { Card, FittedNumber, Text } from '@/components/ui';
import { space } from '@/theme';
import { takingsCaption } from './takingsWords';

interface TakingsCardProps {
  /** The card keeps its size until this comes, so that nothing below it moves. */
  report: SalesReport | undefined;
  title: string;
  onPress?: () => void;
  children: ReactNode;
}

export function TakingsCard({ report, title, onPress, children }: TakingsCardProps): ReactElement {
  const { money, currency } = useMoney();
  const today = useServiceDate();
  const status = useStoreStatus().data;
  const { zone } = useStoreTime();
  // Between lunch and dinner it is closed, and the day is not over.
  const opensNextOn = status?.nextOpenAt && localDate(Date.parse(status.nextOpenAt), zone);
  const isOver = report && (report.to < today || (status?.open === false && opensNextOn !== today));
  return (
    <Card
      {...(!onPress && { role: 'group', 'aria-label': 'Takings' })}
      onPress={onPress}
      style={styles.card}
    >
      <Text variant="eyebrow" tone="quiet">
        {title}
      </Text>
      <FittedNumber variant="figure">{report ? money(report.totalCents) : '–'}</FittedNumber>
      <Text variant="caption" tone="quiet">
        {report ? takingsCaption(report, !isOver, currency) : 'Waiting for the server'}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
