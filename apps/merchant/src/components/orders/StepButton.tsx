import { linesIn, linesUp, nextStep, ORDER_STATE_LABELS, type Order } from '@roq/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAdvanceOrder, useMarkLines, type Marks } from '@/api/orderActions';
import { Button, type ButtonProps } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useOffline } from '@/state/connection';
import { isNew } from './board';

interface StepButtonProps extends Pick<ButtonProps, 'large' | 'grow' | 'style'> {
  order: Order;
  /** A party's ready round is served, since checking it out would take it off the party's bill. */
  staysOnBill?: boolean;
}

/** What comes before the order's own next step, if anything does. */
function marksDue(order: Order, staysOnBill = false): Marks | null {
  const held = linesIn(order, 'held');
  if (held.length > 0 && !isNew(order) && linesIn(order, 'waiting').length === 0) {
    return { order, lines: held, state: 'waiting' };
  }
  const serves = staysOnBill && order.sittingId !== null && order.state === 'ready';
  return serves ? { order, lines: linesUp(order), state: 'served' } : null;
}

/** Moves an order one step on. */
export function StepButton({ order, staysOnBill, ...look }: StepButtonProps): ReactElement {
  const offline = useOffline();
  const advance = useAdvanceOrder();
  const mark = useMarkLines();
  const step = nextStep(order);
  // A list hands this button on to another order while the request is still out.
  const sending = [advance.sending?.id, mark.sending?.order.id].includes(order.id);

  if (!step) {
    const label = order.state === 'archived' ? 'Checked out' : ORDER_STATE_LABELS[order.state];
    const icon = order.state === 'cancelled' ? undefined : Check;
    return <Button {...look} disabled variant="outline" icon={icon} label={label} onPress={noop} />;
  }
  const marks = marksDue(order, staysOnBill);
  const handsOver = order.paid && order.state === 'ready';
  const stepLabel = handsOver ? 'Hand over' : step.label;
  return (
    <Button
      {...look}
      variant={isNew(order) || look.large ? 'primary' : 'outline'}
      label={marks ? (marks.state === 'served' ? 'Served' : 'Fire') : stepLabel}
      loading={sending}
      disabled={offline || marks?.lines.length === 0}
      onPress={() => {
        haptics.tap();
        void (marks ? mark.run(marks) : advance.run(order));
      }}
    />
  );
}

function noop(): void {}
