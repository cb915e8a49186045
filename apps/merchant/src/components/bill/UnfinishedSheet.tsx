import { isCooking, linesIn, sumOf, type ItemizedBill, type Order } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useRemoveHeld, type HeldPortions } from '@/api/billActions';
import { useMarkLines } from '@/api/orderActions';
import { useMoney } from '@/api/store';
import { Button, Sheet, Text } from '@/components/ui';
import { isolated } from '@/lib/isolated';
import { roundName } from './BillRound';

/** The held portions that this bill would charge for. */
export function heldOn({ id }: ItemizedBill, orders: Order[]): HeldPortions[] {
  return orders.flatMap((order) => {
    const lines = linesIn(order, 'held')
      .map((line) => ({
        ...line,
        qty: sumOf(line.shares, ({ billId, qty }) => (billId === id ? qty : 0)),
      }))
      .filter(({ qty }) => qty > 0);
    return lines.length > 0 ? [{ order, lines }] : [];
  });
}

/** A party's rounds that nobody has ticked. At a counter, paying first is the usual thing. */
export function stillCooking({ lines }: ItemizedBill, orders: Order[]): Order[] {
  return orders.filter(
    (order) =>
      order.sittingId !== null &&
      isCooking(order) &&
      linesIn(order, 'waiting').length > 0 &&
      lines.some(({ orderId }) => orderId === order.id),
  );
}

interface UnfinishedSheetProps {
  bill: ItemizedBill;
  orders: Order[];
  disabled: boolean;
  onPay: (markServed?: boolean) => Promise<boolean>;
  onClose: () => void;
}

/** What checkout asks when some of the bill has not reached the table. */
export function UnfinishedSheet(props: UnfinishedSheetProps): ReactElement {
  const { bill, orders, onPay, onClose } = props;
  const { money } = useMoney();
  const mark = useMarkLines();
  const remove = useRemoveHeld(bill.id);
  const held = heldOn(bill, orders);
  const cooking = stillCooking(bill, orders);
  const [asksOfHeld] = useState(held.length > 0);
  const button = { large: true, disabled: props.disabled || mark.disabled || remove.disabled };

  async function pay(markServed?: boolean): Promise<void> {
    await onPay(markServed);
    onClose();
  }

  async function fire(): Promise<void> {
    for (const { order, lines } of held) {
      if (!(await mark.run({ order, lines, state: 'waiting' }))) return;
    }
    await pay();
  }

  // The total falls, and the guests are to see that before they pay.
  const removeHeld = async (): Promise<unknown> => (await remove.run(held)) && onClose();

  const dishes = held.flatMap(({ lines }) =>
    lines.map(({ qty, name }) => `${qty}× ${isolated(name)}`),
  );
  return (
    <Sheet
      title={asksOfHeld ? 'Fire or remove?' : 'Has it been served?'}
      basis={bill.totalCents}
      onClose={onClose}
      footer={
        asksOfHeld ? (
          <>
            <Button {...button} variant="outline" label="Remove them" onPress={removeHeld} />
            <Button {...button} label="Fire and check out" onPress={fire} />
          </>
        ) : (
          <>
            <Button {...button} variant="outline" label="Leave it cooking" onPress={() => pay()} />
            <Button {...button} label="Mark it served" onPress={() => pay(true)} />
          </>
        )
      }
    >
      <Text>
        {asksOfHeld
          ? `Still held: ${dishes.join(', ')}.`
          : `Not ticked by the kitchen: ${cooking.map(roundName).join(', ')}.`}
      </Text>
      <Text tone="quiet">
        {asksOfHeld
          ? `With them, the bill is ${money(bill.totalCents)}.`
          : `Either way, ${money(bill.totalCents)} is checked out now.`}
      </Text>
    </Sheet>
  );
}
