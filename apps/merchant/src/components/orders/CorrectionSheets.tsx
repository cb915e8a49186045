import type { Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { useCancelOrder, useWriteOffOrder } from '@/api/orderActions';
import { useMoney } from '@/api/store';
import { ReasonSheet } from './ReasonSheet';
import { useAmountOwed } from './useAmountOwed';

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
  const owed = useAmountOwed(order);
  return (
    <ReasonSheet
      title={`Write off order ${order.number}`}
      basis={order.state}
      consequence={`It moves to History, and its ${money(owed)} counts in no total.`}
      suggestions={['Never collected', 'Could not be delivered', 'Left without paying']}
      confirmLabel="Write it off"
      onConfirm={(reason) => writeOff.run({ order, reason })}
      onClose={onClose}
    />
  );
}
