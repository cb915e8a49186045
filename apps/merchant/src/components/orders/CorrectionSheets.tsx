import type { Order, OrderLine } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useCancelOrder, useRemoveLine, useWriteOffOrder } from '@/api/orderActions';
import { useMoney } from '@/api/store';
import { ReasonSheet } from './ReasonSheet';

interface CorrectionProps {
  order: Order;
  onClose: () => void;
}

export function CancelSheet({ order, onClose }: CorrectionProps): ReactElement {
  const cancel = useCancelOrder();
  const told = order.customerId ? 'The kitchen and the customer are told' : 'The kitchen is told';
  return (
    <ReasonSheet
      title={`Cancel order ${order.number}`}
      basis={order.state}
      consequence={`${told}, and the order counts in no total.`}
      suggestions={['Customer asked', 'Sold out', 'Kitchen too busy', 'Entered by mistake']}
      confirmLabel="Cancel the order"
      onConfirm={(reason) => cancel.run({ order, reason })}
      onClose={onClose}
    />
  );
}

export function WriteOffSheet({ order, onClose }: CorrectionProps): ReactElement {
  const writeOff = useWriteOffOrder();
  const { money } = useMoney();
  return (
    <ReasonSheet
      title={`Write off order ${order.number}`}
      basis={order.state}
      consequence={`It moves to History, and its ${money(order.totalCents)} counts in no total.`}
      suggestions={['Never collected', 'Could not be delivered', 'Left without paying']}
      confirmLabel="Write it off"
      onConfirm={(reason) => writeOff.run({ order, reason })}
      onClose={onClose}
    />
  );
}

export function RemoveLineSheet({
  order,
  line: { lineNo, name, qty, priceCents },
  onClose,
}: CorrectionProps & { line: OrderLine }): ReactElement {
  const removeLine = useRemoveLine();
  const { money } = useMoney();
  const [total] = useState(money(order.totalCents - priceCents * qty));
  return (
    <ReasonSheet
      title="Remove a line"
      basis={`${order.state} ${order.lines.length}`}
      consequence={`${qty}× ${name} comes off the order, and the total becomes ${total}.`}
      suggestions={['Sold out', 'Customer asked', 'Entered by mistake']}
      confirmLabel="Remove the line"
      onConfirm={(reason) => removeLine.run({ order, lineNo, reason })}
      onClose={onClose}
    />
  );
}
