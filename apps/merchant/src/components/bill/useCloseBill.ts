import { BILL_STATE_LABELS, sumOfTotals, type BillCheckout, type ItemizedBill } from '@roq/domain';
import { useCheckOutBill, useReopenBill } from '@/api/billActions';
import { useMoney } from '@/api/store';
import { joinFacts } from '@/components/queue/ticketWords';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import type { BillDesk } from './BillWorkspace';

interface CloseBill {
  /** Resolves to whether it went through. */
  close: (terms: Omit<BillCheckout, 'expectedTotalCents'>) => Promise<boolean>;
  pending: boolean;
  disabled: boolean;
}

/** Pays or writes off the bill as it is on screen, offers Undo, and goes on to the next part. */
export function useCloseBill(bill: ItemizedBill, { bills, choose, leave }: BillDesk): CloseBill {
  const { money } = useMoney();
  const { run, pending, disabled } = useCheckOutBill();
  const reopen = useReopenBill();
  const { id, totalCents } = bill;

  async function undo(): Promise<void> {
    const reopened = await reopen.run({ id, reason: 'Closed by mistake' });
    if (reopened) toast.success(`${reopened.heading} is open again`);
  }

  const close: CloseBill['close'] = async (terms) => {
    // If the answer is lost, the next part must not slip under a second try.
    choose(id);
    const closed = await run({ id, expectedTotalCents: totalCents, ...terms });
    if (!closed) return false;
    haptics.success();
    const unpaid = bills.filter((other) => other.id !== id && other.state === 'open');
    const what = unpaid.length > 0 ? `Part of ${closed.heading}` : closed.heading;
    toast.success(`${what} ${BILL_STATE_LABELS[closed.state].toLowerCase()}`, {
      detail: joinFacts(
        money(closed.totalCents),
        unpaid.length > 0 && `${money(sumOfTotals(unpaid))} still to pay`,
      ),
      action: { label: 'Undo', onPress: undo },
    });
    if (unpaid.length > 0) choose();
    else leave();
    return true;
  };
  return { close, pending, disabled };
}
