import { countOf, type SpendReport } from '@roq/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Card, Column, EmptyState, Figure, Row, StateLabel, Text } from '@/components/ui';
import { dateBars, hourBars, partySizeBars } from './bars';
import { ChartSection } from './ChartSection';
import { comparisons, minutesFigure, moneyFigure, periodBeforeWords } from './figures';
import { TotalCard } from './TotalCard';

function Figures({ report }: { report: SpendReport }): ReactElement {
  const { currency } = useMoney();
  return (
    <Row wrap align="stretch">
      {comparisons(report, report.previous, currency).map(({ label, value, before }) => (
        <Figure key={label} label={label} value={value} detail={`was ${before}`} />
      ))}
    </Row>
  );
}

function LostSpend({ report }: { report: SpendReport }): ReactElement | null {
  const { currency } = useMoney();
  const { skipped, left, lostEstimateCents, previous } = report;
  if (skipped + left === 0) return null;
  const parties = `${countOf(left, 'party', 'parties')} left and ${skipped} ${skipped === 1 ? 'was' : 'were'} skipped.`;
  return (
    <Card role="group" aria-label="Lost spend">
      <Row wrap justify="space-between">
        <Text variant="eyebrow" tone="quiet">
          Lost spend
        </Text>
        <StateLabel label="Estimate" />
      </Row>
      {lostEstimateCents !== null && (
        <Text variant="numberLarge">~{moneyFigure(lostEstimateCents, currency)}</Text>
      )}
      <Text variant="caption" tone="quiet">
        {parties}{' '}
        {lostEstimateCents === null
          ? 'Record some spend to see what they might have spent.'
          : 'This is their guests at the spend a guest of those who stayed.'}
        {previous.lostEstimateCents !== null &&
          ` It was ~${moneyFigure(previous.lostEstimateCents, currency)} ${periodBeforeWords(report)}.`}
      </Text>
    </Card>
  );
}

function Quotes({ report }: { report: SpendReport }): ReactElement | null {
  const { medianQuotedMinutes, medianQuoteErrorMinutes, previous } = report;
  if (medianQuotedMinutes === null) return null;
  return (
    <Row wrap align="stretch">
      <Figure
        label="Quoted wait"
        value={minutesFigure(medianQuotedMinutes)}
        detail={`was ${minutesFigure(previous.medianQuotedMinutes)}`}
      />
      <Figure
        label="Quotes off by"
        value={minutesFigure(medianQuoteErrorMinutes)}
        detail={`was ${minutesFigure(previous.medianQuoteErrorMinutes)}`}
      />
    </Row>
  );
}

function Charts({ report }: { report: SpendReport }): ReactElement {
  const { currency } = useMoney();
  if (report.parties === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No spend recorded"
        message="Record what served parties spent, on the Queue tab, and the charts appear here."
      />
    );
  }
  const { unit, bars } = dateBars(report.byDay);
  return (
    <Column gap="xs">
      {bars.length > 1 && (
        <ChartSection title={`Spend by ${unit}`} bars={bars} currency={currency} />
      )}
      <ChartSection title="Spend by hour" bars={hourBars(report.byHour)} currency={currency} />
      <ChartSection
        title="Spend by party size"
        bars={partySizeBars(report.byPartySize)}
        currency={currency}
      />
    </Column>
  );
}

export function ReportBody({
  report,
  split,
}: {
  report: SpendReport;
  split: boolean;
}): ReactElement {
  const charts = <Charts report={report} />;
  return (
    <Row gap="lg" align="flex-start">
      <Column grow gap="sm">
        <TotalCard report={report} />
        <Figures report={report} />
        {!split && charts}
        <LostSpend report={report} />
        <Quotes report={report} />
      </Column>
      {split && <Column grow>{charts}</Column>}
    </Row>
  );
}
