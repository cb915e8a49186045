import { countOf, formatMoney } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { Button, Card, Column, ListRow, RowGroup, SectionHeading, Text } from '@/components/ui';
import { BarChart } from './BarChart';
import type { Bar } from './bars';

interface ChartSectionProps {
  title: string;
  bars: Bar[];
  currency: string;
}

/** A chart, and the same figures in full as a table. */
export function ChartSection({ title, bars, currency }: ChartSectionProps): ReactElement {
  const [asTable, setAsTable] = useState(false);
  const otherView = asTable ? 'Chart' : 'Table';
  return (
    <Column gap="none" role="group" aria-label={title}>
      <SectionHeading
        title={title}
        action={
          <Button
            variant="text"
            label={otherView}
            accessibilityLabel={`${otherView} of ${title.toLowerCase()}`}
            onPress={() => setAsTable(!asTable)}
          />
        }
      />
      {asTable ? (
        <RowGroup>
          {bars.map(({ name, parties, totalCents }) => (
            <ListRow
              key={name}
              title={name}
              detail={countOf(parties, 'party', 'parties')}
              trailing={<Text variant="numberStrong">{formatMoney(totalCents, currency)}</Text>}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <BarChart bars={bars} currency={currency} />
        </Card>
      )}
    </Column>
  );
}
