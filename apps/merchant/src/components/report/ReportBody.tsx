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
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
  StateLabel,
  Text,
} from '@/components/ui';
import { dateBars, hourBars, partySizeBars } from './bars';
import { ChartSection } from './ChartSection';
import { lineFigures, mainFigures, moneyFigure, periodBeforeWords } from './figures';
import { TotalCard } from './TotalCard';

function LostSpend({ report }: { report: SpendReport }): ReactElement | null {
  const { currency } = useMoney();
  const { skipped, left, lostEstimateCents, previous } = report;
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
        {previous?.lostEstimateCents != null &&
          ` It was ~${moneyFigure(previous.lostEstimateCents, currency)} ${periodBeforeWords(report)}.`}
      </Text>
    </Card>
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
  const { currency } = useMoney();
  const charts = <Charts report={report} />;
  return (
    <Row gap="lg" align="flex-start">
      <Column grow gap="sm">
        <TotalCard report={report} />
        <Row wrap align="stretch">
          {mainFigures(report, currency).map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Row>
        {!split && charts}
        <SectionHeading title="The line" />
        <RowGroup>
          {lineFigures(report).map(({ label, value, detail }) => (
            <ListRow
              key={label}
              title={label}
              trailing={
                <Column gap="none" align="flex-end">
                  <Text variant="numberStrong">{value}</Text>
                  {detail && (
                    <Text variant="caption" tone="quiet">
                      {detail}
                    </Text>
                  )}
                </Column>
              }
            />
          ))}
        </RowGroup>
        <LostSpend report={report} />
      </Column>
      {split && <Column grow>{charts}</Column>}
    </Row>
  );
}
