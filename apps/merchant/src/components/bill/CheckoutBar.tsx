import type { ItemizedBill } from '@roq/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useMoney } from '@/api/store';
import { joinFacts } from '@/components/queue/ticketWords';
import { Button, Choice, Row, TapSubject, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import type { BillDesk } from './BillWorkspace';
import { paymentRows } from './billWords';
import { MethodChoices } from './MethodChoices';
import { PaymentsSheet } from './PaymentsSheet';
import { coversTotal, paymentsOf, type Tender } from './tender';
import { TipSheet } from './TipSheet';
import { heldOn, stillCooking, UnfinishedSheet } from './UnfinishedSheet';
import { useCloseBill } from './useCloseBill';

interface CheckoutBarProps {
  bill: ItemizedBill;
  desk: BillDesk;
  /** The other main action. */
  beside: ReactNode;
}

/** Checkout is one tap. How it was paid, and a tip, can be noted above it first. */
export function CheckoutBar({ bill, desk, beside }: CheckoutBarProps): ReactElement {
  const { money, amount } = useMoney();
  const { close, pending, disabled } = useCloseBill(bill, desk);
  const [tender, setTender] = useState<Tender>();
  const [tipCents, setTipCents] = useState(0);
  const [sheet, setSheet] = useState<'tip' | 'unfinished'>();
  const { orders, task, begin, stillSeated } = desk;
  const { totalCents } = bill;
  const several = Array.isArray(tender) ? tender : undefined;
  const noted = paymentRows(several ?? [], tipCents);

  function pay(markServed?: boolean): Promise<boolean> {
    return close({ payments: paymentsOf(tender, totalCents), tipCents, markServed, stillSeated });
  }

  function checkOut(): void {
    if (!coversTotal(tender, totalCents)) {
      toast.info('The total has changed', { detail: 'Check the payments again.' });
      begin('several');
    } else if (heldOn(bill, orders).length + stillCooking(bill, orders).length > 0) {
      setSheet('unfinished');
    } else void pay();
  }

  const closeSheet = (): void => setSheet(undefined);
  return (
    <TapSubject value={bill.id}>
      {noted.length > 0 && (
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {joinFacts(...noted.map(({ label, cents }) => `${label} ${amount(cents)}`))}
        </Text>
      )}
      <MethodChoices value={Array.isArray(tender) ? undefined : tender} onChange={setTender}>
        <Choice grow label="Several" selected={Boolean(several)} onPress={() => begin('several')} />
        <Choice grow label="Tip" selected={tipCents > 0} onPress={() => setSheet('tip')} />
      </MethodChoices>
      <Row wrap>
        {beside}
        <Button
          large
          grow
          label={`Check out · ${money(totalCents)}`}
          loading={pending}
          disabled={disabled}
          onPress={checkOut}
        />
      </Row>
      {task === 'several' && (
        <PaymentsSheet
          totalCents={totalCents}
          given={several}
          onDone={setTender}
          onClose={() => begin()}
        />
      )}
      {sheet === 'tip' && <TipSheet given={tipCents} onDone={setTipCents} onClose={closeSheet} />}
      {sheet === 'unfinished' && (
        <UnfinishedSheet
          bill={bill}
          orders={orders}
          disabled={disabled}
          onPay={pay}
          onClose={closeSheet}
        />
      )}
    </TapSubject>
  );
}
