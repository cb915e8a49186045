import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Column, LeaderRow, Text } from '@/components/ui';
import type { AmountRow } from './billWords';

/** The quiet rows around a total: its charges, and how it was paid. */
export function AmountRows({ rows }: { rows: AmountRow[] }): ReactElement | null {
  const { amount } = useMoney();
  if (rows.length === 0) return null;
  return (
    <Column gap="xs">
      {rows.map(({ label, cents }, index) => (
        <LeaderRow
          key={index}
          figure={
            <Text variant="number" tone="quiet">
              {amount(cents)}
            </Text>
          }
        >
          <Text tone="quiet">{label}</Text>
        </LeaderRow>
      ))}
    </Column>
  );
}
