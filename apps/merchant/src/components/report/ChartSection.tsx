import { useState, type ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Button, Card, Column, ListRow, RowGroup, SectionHeading, Text } from '@/components/ui';
import { BarChart } from './BarChart';
import type { Bar } from './bars';

interface ChartSectionProps {
  title: string;
  bars: Bar[];
}

/** A chart, and the same figures in full as a table. */
export function ChartSection({ title, bars }: ChartSectionProps): ReactElement {
  const { money } = useMoney();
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
          {bars.map(({ name, detail, totalCents }) => (
            <ListRow
              key={name}
              title={name}
              detail={detail}
              trailing={<Text variant="numberStrong">{money(totalCents)}</Text>}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <BarChart bars={bars} />
        </Card>
      )}
    </Column>
  );
}
