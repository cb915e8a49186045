import type { ReactElement } from 'react';
import { Column, ListRow, RowGroup, SectionHeading, Text } from '@/components/ui';
import type { LabelledFigure } from './figures';

interface FigureRowsProps {
  title: string;
  rows: LabelledFigure[];
}

export function FigureRows({ title, rows }: FigureRowsProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <SectionHeading title={title} />
      <RowGroup>
        {rows.map(({ label, basis, value, detail }) => (
          <ListRow
            key={label}
            title={label}
            detail={basis}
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
    </Column>
  );
}
