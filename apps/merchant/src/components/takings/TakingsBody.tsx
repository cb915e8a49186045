import type { SalesReport } from '@roq/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { AmountCard } from '@/components/report/AmountCard';
import { BarChart } from '@/components/report/BarChart';
import { dateBars, hourBars } from '@/components/report/bars';
import { ChartSection } from '@/components/report/ChartSection';
import { Column, ListRow, Row, RowGroup, SectionHeading, Text } from '@/components/ui';
import { StillOpen } from './StillOpen';
import { TakingsCard } from './TakingsCard';
import {
  otherDayWords,
  SOURCE_LABELS,
  TAKEN_OFF_LABELS,
  takingsTitle,
  TILL_LABELS,
} from './takingsWords';

function OtherDayBills({ report }: { report: SalesReport }): ReactElement | null {
  const { amount } = useMoney();
  const bills = report.closedOnOtherDays;
  if (bills.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label="Closed on another day">
      <SectionHeading title="Closed on another day" count={bills.length} />
      <RowGroup>
        {bills.map((bill) => (
          <ListRow
            key={bill.id}
            title={bill.heading}
            detail={otherDayWords(bill)}
            trailing={<Text variant="number">{amount(bill.totalCents)}</Text>}
            onPress={() => router.push(`/bills/${bill.id}`)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

export function TakingsBody({
  report,
  split,
}: {
  report: SalesReport;
  split: boolean;
}): ReactElement {
  const { from, to, byHour, tipCents } = report;
  const hours = hourBars(byHour);
  const days = dateBars(report.byDay);
  const charges = [
    { label: 'Tax', cents: report.taxCents },
    { label: 'Service', cents: report.serviceCents },
    { label: 'Delivery fees', cents: report.deliveryFeeCents },
    { label: 'Tips', cents: tipCents },
  ];

  const details = (
    <>
      <AmountCard
        title="Taken off bills"
        amounts={report.takenOffByKind.map(({ kind, count, totalCents }) => ({
          label: `${TAKEN_OFF_LABELS[kind]} · ${count}`,
          cents: totalCents,
          onPress: () =>
            router.push({ pathname: '/reports/taken-off', params: { from, to, takenOff: kind } }),
        }))}
      />
      <AmountCard
        title={
          report.taxCents + report.serviceCents + report.deliveryFeeCents > 0
            ? 'Charges and tips'
            : 'Tips'
        }
        amounts={charges.filter(({ cents }) => cents > 0)}
        note={tipCents > 0 && 'Tips are on top of the takings and the till’s figures.'}
      />
      <AmountCard
        title="By channel"
        amounts={report.byChannel.map(({ channel, totalCents, bills }) => ({
          label: bills > 0 ? `${SOURCE_LABELS[channel]} · ${bills}` : SOURCE_LABELS[channel],
          cents: totalCents,
        }))}
      />
      {from === to ? (
        <AmountCard
          title="By hour"
          amounts={hours.map(({ name, totalCents }) => ({ label: name, cents: totalCents }))}
        />
      ) : (
        hours.length > 0 && <ChartSection title="Takings by hour" bars={hours} />
      )}
    </>
  );

  return (
    <Row gap="lg" align="flex-start">
      <Column grow>
        <TakingsCard report={report} title={takingsTitle(report)}>
          {hours.length > 0 && from === to && <BarChart bars={hours} height={64} />}
        </TakingsCard>
        {hours.length > 0 && from !== to && (
          <ChartSection title={`Takings by ${days.unit}`} bars={days.bars} />
        )}
        <StillOpen lastDay={to} />
        <AmountCard
          title="Against the till"
          amounts={report.byMethod.map(({ method, totalCents }) => ({
            label: TILL_LABELS[method],
            cents: totalCents,
          }))}
        />
        <OtherDayBills report={report} />
        {!split && details}
      </Column>
      {split && <Column grow>{details}</Column>}
    </Row>
  );
}
