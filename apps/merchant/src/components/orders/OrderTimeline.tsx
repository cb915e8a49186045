import { ORDER_STATE_LABELS, type Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { useStoreTime } from '@/api/time';
import { Card, Column, LeaderRow, SectionHeading, Text } from '@/components/ui';

interface Happening {
  at: string;
  what: string;
  why?: string | null;
}

function happeningsOf(order: Order): Happening[] {
  return order.history.map(({ state, at }, index): Happening => {
    if (state === 'cancelled') return { at, what: 'Cancelled', why: order.cancelReason };
    if (state === 'archived' && order.writeOffReason) {
      return { at, what: 'Written off', why: order.writeOffReason };
    }
    const source = order.customerId ? 'Placed by the customer' : 'Entered by staff';
    return { at, what: ORDER_STATE_LABELS[state], why: index === 0 ? source : null };
  });
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { when } = useStoreTime();
  return (
    <>
      <SectionHeading title="History" />
      <Card role="list" aria-label="History">
        {happeningsOf(order).map(({ at, what, why }, index) => (
          <Column key={index} role="listitem" gap="none">
            <LeaderRow figure={<Text variant="number">{when(at)}</Text>}>
              <Text variant="strong">{what}</Text>
            </LeaderRow>
            {why ? (
              <Text variant="caption" tone="quiet">
                {why}
              </Text>
            ) : null}
          </Column>
        ))}
      </Card>
    </>
  );
}
