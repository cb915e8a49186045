import { nextStep, ORDER_STATE_LABELS, type Order } from '@roq/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAdvanceOrder } from '@/api/orderActions';
import { openBill } from '@/components/tables/links';
import { Button, type ButtonProps } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useOffline } from '@/state/connection';
import { isNew } from './board';

interface StepButtonProps extends Pick<ButtonProps, 'large' | 'grow' | 'style'> {
  order: Order;
  /** In place of the step's own word, when that step archives the order. */
  checkoutLabel?: string;
  /** A table's ready round leads to the bill, since checking it out would take it off that bill. */
  staysOnBill?: boolean;
  /** Gets the order as the server saved it. */
  onStepped?: (order: Order) => unknown;
}

/** Moves an order one step on. */
export function StepButton({
  order,
  checkoutLabel,
  staysOnBill,
  onStepped,
  ...look
}: StepButtonProps): ReactElement {
  const offline = useOffline();
  const advance = useAdvanceOrder();
  const step = nextStep(order);
  // A list hands this button on to another order while the request is still out.
  const sending = advance.sending?.id === order.id;

  if (!step) {
    const label = order.state === 'archived' ? 'Checked out' : ORDER_STATE_LABELS[order.state];
    const icon = order.state === 'cancelled' ? undefined : Check;
    return <Button {...look} disabled variant="outline" icon={icon} label={label} onPress={noop} />;
  }
  const { tableId } = order;
  if (staysOnBill && tableId && step.checksOut) {
    return (
      <Button {...look} variant="outline" label="Table's bill" onPress={() => openBill(tableId)} />
    );
  }
  return (
    <Button
      {...look}
      variant={isNew(order) || look.large ? 'primary' : 'outline'}
      label={(step.checksOut && checkoutLabel) || step.label}
      loading={sending}
      disabled={offline}
      onPress={() => {
        haptics.tap();
        void advance.run(order).then((saved) => saved && onStepped?.(saved));
      }}
    />
  );
}

function noop(): void {}
