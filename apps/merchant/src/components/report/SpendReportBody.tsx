import { countOf, type SpendReport } from '@roq/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import {
  Card,
  Column,
  EmptyState,
  Figure,
  FittedNumber,
  Row,
  StateLabel,
  Text,
} from '@/components/ui';
import { dateBars, hourBars, partySizeBars } from './bars';
import { ChartSection } from './ChartSection';
import { FigureRows } from './FigureRows';
import {
  lineFigures,
  mainFigures,
  moneyFigure,
  periodBeforeWords,
  seatFigures,
  waitFigures,
} from './figures';
import { SpendTotalCard } from './SpendTotalCard';

function LostSpend({ report }: { report: SpendReport }): ReactElement | null {
  const { currency } = useMoney();
  const { skipped, left, lostEstimateCents, lostTooLarge, previous } = report;
  if (skipped + left === 0) return null;
  const parties = [
    left > 0 && `${countOf(left, 'party', 'parties')} left the line.`,
    skipped > 0 && `${countOf(skipped, 'party was', 'parties were')} skipped.`,
  ];
  return (
    <Card role="group" aria-label="Lost spend">
      <Row wrap justify="space-between">
        <Text variant="eyebrow" tone="quiet">
          Lost spend
        </Text>
        <StateLabel label="Estimate" />
      </Row>
      {lostEstimateCents !== null && (
        <FittedNumber>{`~${moneyFigure(lostEstimateCents, currency)}`}</FittedNumber>
      )}
      <Text variant="caption" tone="quiet">
        {parties.filter(Boolean).join(' ')}{' '}
        {lostEstimateCents === null
          ? 'Record some spend to see what they might have spent.'
          : 'Each of their guests is counted at the average spend per guest.'}
        {lostTooLarge > 0 &&
          ` That leaves out ${countOf(lostTooLarge, 'party', 'parties')} far larger than those who came.`}
        {previous?.lostEstimateCents != null &&
          ` It was ~${moneyFigure(previous.lostEstimateCents, currency)} ${periodBeforeWords(report)}.`}
      </Text>
    </Card>
  );
}

function Charts({ report }: { report: SpendReport }): ReactElement {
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
      {bars.length > 1 && <ChartSection title={`Spend by ${unit}`} bars={bars} />}
      <ChartSection title="Spend by hour" bars={hourBars(report.byHour)} />
      <ChartSection title="Spend by party size" bars={partySizeBars(report.byPartySize)} />
    </Column>
  );
}

export function SpendReportBody({
  report,
  split,
}: {
  report: SpendReport;
  split: boolean;
}): ReactElement {
  const { currency } = useMoney();
  const charts = <Charts report={report} />;
  return (
    <Row gap="lg" align="flex-start">
      <Column grow gap="sm">
        <SpendTotalCard report={report} />
        <Row wrap align="stretch">
          {mainFigures(report, currency).map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Row>
        {!split && charts}
        <FigureRows title="By the wait" rows={waitFigures(report, currency)} />
        <FigureRows title="What a seat earns an hour" rows={seatFigures(report, currency)} />
        <FigureRows title="The line" rows={lineFigures(report)} />
        <LostSpend report={report} />
      </Column>
      {split && <Column grow>{charts}</Column>}
    </Row>
  );
}
