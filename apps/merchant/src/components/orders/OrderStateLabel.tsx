import { isPacked, isServed, ORDER_STATE_LABELS, type Order, type OrderState } from '@roq/domain';
import type { ReactElement } from 'react';
import { StateLabel } from '@/components/ui';
import type { Tone } from '@/theme';

const tones: Record<OrderState, Tone> = {
  new: 'accent',
  accepted: 'quiet',
  preparing: 'progress',
  ready: 'good',
  out_for_delivery: 'good',
  completed: 'good',
  archived: 'quiet',
  cancelled: 'late',
};

export function OrderStateLabel({ order }: { order: Order }): ReactElement {
  if (order.writeOffReason) return <StateLabel label="Written off" tone="late" />;
  if (isPacked(order)) return <StateLabel label="Packed" tone="good" />;
  if (order.state === 'ready' && isServed(order)) return <StateLabel label="Served" />;
  return <StateLabel label={ORDER_STATE_LABELS[order.state]} tone={tones[order.state]} />;
}
