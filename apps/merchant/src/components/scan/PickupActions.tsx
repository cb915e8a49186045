import { canCheckOut, type Order, type PaymentMethod } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useOrderStep } from '@/api/orderActions';
import { MethodChoices } from '@/components/bill/MethodChoices';
import { StepButton } from '@/components/orders/StepButton';
import { openBillOf } from '@/components/tables/links';
import { Button, Row } from '@/components/ui';
import { api } from '@/sync/client';

interface PickupActionsProps {
  order: Order;
  /** Called before the bill opens. */
  onLeave: () => void;
}

/** Checks a ready order out in one tap. One that is not ready can be advanced, or paid for first. */
export function PickupActions({ order, onLeave }: PickupActionsProps): ReactElement {
  const [method, setMethod] = useState<PaymentMethod>();
  const checkOut = useOrderStep(({ id, state, totalCents }: Order, once) =>
    api.orders.checkout({
      params: { id },
      body: { expectedState: state, expectedTotalCents: totalCents, method },
      ...once,
    }),
  );
  const ready = canCheckOut(order);

  function showBill(): void {
    onLeave();
    openBillOf(order);
  }

  return (
    <>
      {ready && !order.paid && <MethodChoices value={method} onChange={setMethod} />}
      <Row wrap>
        {!order.paid && (
          <Button large variant="outline" label={ready ? 'Bill' : 'Pay first'} onPress={showBill} />
        )}
        {ready ? (
          <Button
            large
            grow
            label="Check out and archive"
            loading={checkOut.pending}
            disabled={checkOut.disabled}
            onPress={() => checkOut.run(order)}
          />
        ) : (
          <StepButton large grow order={order} />
        )}
      </Row>
    </>
  );
}
