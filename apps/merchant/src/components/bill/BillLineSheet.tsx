import { sumOf, type BillLine, type ItemizedBill, type Order } from '@roq/domain';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { useCompLine } from '@/api/billActions';
import { useMoney } from '@/api/store';
import { SentLineSheet } from '@/components/entry/SentLineSheet';
import { ReasonSheet } from '@/components/orders/ReasonSheet';
import { Button, Row, Stepper, Text } from '@/components/ui';
import { isolated } from '@/lib/isolated';

interface BillLineSheetProps {
  bill: ItemizedBill;
  order: Order;
  /** As it was tapped. */
  line: BillLine;
  onClose: () => void;
}

/** A sent line's own sheet, with what only a bill can do: put it on the house. */
export function BillLineSheet({ bill, order, line, onClose }: BillLineSheetProps): ReactElement {
  const { money } = useMoney();
  const comp = useCompLine();
  const [qty, setQty] = useState<number>();
  const { orderId, lineNo, name, priceCents } = line;
  const portions = bill.lines.filter((each) => each.orderId === orderId && each.lineNo === lineNo);
  const charged = sumOf(portions, (each) => (each.compReason === null ? each.qty : 0));
  const target = { id: bill.id, orderId, lineNo };

  if (qty !== undefined) {
    return (
      <ReasonSheet
        title="On the house"
        basis={`${bill.state} ${charged}`}
        consequence={`${qty}× ${isolated(name)} stays on the bill at ${money(0)}, in place of ${money(qty * priceCents)}.`}
        suggestions={['Came cold', 'Long wait', 'Regular', 'Birthday']}
        harmless
        confirmLabel="Put it on the house"
        onConfirm={(reason) => comp.run({ ...target, qty, reason })}
        onClose={onClose}
      >
        {charged > 1 && (
          <Row wrap justify="space-between">
            <Text variant="strong">{`How many of the ${charged}`}</Text>
            <Stepper label="portions" value={qty} min={1} max={charged} onChange={setQty} />
          </Row>
        )}
      </ReasonSheet>
    );
  }

  async function chargeAgain(): Promise<void> {
    if (await comp.run({ ...target, qty: 0, reason: 'Charged again' })) onClose();
  }

  const button = { variant: 'outline', grow: true, disabled: comp.disabled } as const;
  return (
    <SentLineSheet
      order={order}
      lineNo={lineNo}
      billId={bill.id}
      onClose={onClose}
      extraActions={
        <>
          {charged > 0 && (
            <Button {...button} icon={Gift} label="On the house" onPress={() => setQty(1)} />
          )}
          {portions.some(({ compReason }) => compReason !== null) && (
            <Button {...button} label="Charge for it again" onPress={chargeAgain} />
          )}
        </>
      }
    />
  );
}
