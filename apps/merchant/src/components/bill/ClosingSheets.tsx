import { formatDate, type Bill, type ItemizedBill } from '@roq/domain';
import type { ReactElement } from 'react';
import { useReopenBill } from '@/api/billActions';
import { useMoney } from '@/api/store';
import { ReasonSheet } from '@/components/orders/ReasonSheet';
import type { BillDesk } from './BillWorkspace';
import { useCloseBill } from './useCloseBill';

export function WriteOffSheet({
  bill,
  desk,
}: {
  bill: ItemizedBill;
  desk: BillDesk;
}): ReactElement {
  const { money } = useMoney();
  const { close } = useCloseBill(bill, desk);
  return (
    <ReasonSheet
      title="Write off the bill"
      basis={`${bill.state} ${bill.totalCents}`}
      consequence={`It closes unpaid, and its ${money(bill.totalCents)} counts in no takings.`}
      suggestions={['Left without paying', 'Never collected', 'Staff meal', 'Complaint']}
      confirmLabel="Write it off"
      onConfirm={(writeOffReason) => close({ writeOffReason })}
      onClose={() => desk.begin()}
    />
  );
}

export function ReopenSheet({ bill, onClose }: { bill: Bill; onClose: () => void }): ReactElement {
  const { money } = useMoney();
  const reopen = useReopenBill();
  const takings = ` The takings of ${formatDate(bill.serviceDate)} fall by ${money(bill.totalCents)} until it is paid again.`;
  return (
    <ReasonSheet
      title="Reopen the bill"
      basis={bill.state}
      consequence={`Its orders are open again, as they were.${bill.state === 'paid' ? takings : ''}`}
      suggestions={['Wrong table', 'Wrong amount', 'Wrong way of paying', 'They ordered more']}
      confirmLabel="Reopen it"
      onConfirm={(reason) => reopen.run({ id: bill.id, reason })}
      onClose={onClose}
    />
  );
}
