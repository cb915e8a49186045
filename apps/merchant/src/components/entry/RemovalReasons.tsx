import { fields, type Order, type OrderLine } from '@roq/domain';
import { use, useState, type ReactElement } from 'react';
import { setAvailability } from '@/api/availability';
import { useRemovePortions } from '@/api/lineActions';
import { shownList } from '@/api/lists';
import { useCancelOrder } from '@/api/orderActions';
import { Button, Column, Locked, Row, TapSubject, Text, TextField } from '@/components/ui';

const SOLD_OUT = 'Sold out';
const USUAL = ['Customer asked', 'Entered by mistake', SOLD_OUT];

interface RemovalReasonsProps {
  order: Order;
  line: OrderLine;
  billId?: string;
  qty: number;
  /** Nothing would be left to cook, so the order is cancelled instead. */
  cancels: boolean;
  onRemoved: () => void;
}

/** A tap on a reason removes the portions. */
export function RemovalReasons({
  order,
  line,
  billId,
  qty,
  cancels,
  onRemoved,
}: RemovalReasonsProps): ReactElement {
  const remove = useRemovePortions(order.id);
  const cancel = useCancelOrder();
  const locked = use(Locked) || remove.disabled || cancel.disabled;
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function cancelOrder(reason: string): Promise<boolean> {
    const dish = shownList('menuItem')?.find(({ id }) => id === line.itemId);
    if (!(await cancel.run({ order, reason }))) return false;
    if (dish && reason === SOLD_OUT) await setAvailability(dish, { onSale: false });
    return true;
  }

  async function give(why: string): Promise<void> {
    const { data: reason, error: refused } = fields.reason.safeParse(why);
    if (reason === undefined) return setError(refused?.issues[0]?.message);
    const soldOut = reason === SOLD_OUT && line.itemId !== null;
    const removal = { lineNo: line.lineNo, expectedQty: line.qty, qty, billId, reason, soldOut };
    if (await (cancels ? cancelOrder(reason) : remove.run(removal))) onRemoved();
  }

  const question = cancels
    ? `That is all of order ${order.number}. Cancel the order? Say why.`
    : `Remove ${qty}× ${line.name}? Say why.`;
  return (
    <TapSubject value={question}>
      <Locked value={locked}>
        <Column gap="sm">
          <Text role="alert" variant="strong" tone="late">
            {question}
          </Text>
          {typed === null ? (
            <Row wrap>
              {USUAL.map((reason) => (
                <Button
                  key={reason}
                  grow
                  variant="danger"
                  label={reason}
                  onPress={() => give(reason)}
                />
              ))}
              <Button grow variant="outline" label="Another reason" onPress={() => setTyped('')} />
            </Row>
          ) : (
            <>
              <TextField
                autoFocus
                label="Reason"
                value={typed}
                error={error}
                onChangeText={setTyped}
                onSubmitEditing={() => give(typed)}
              />
              <Button
                variant="danger"
                label={cancels ? 'Cancel the order' : `Remove ${qty}`}
                onPress={() => give(typed)}
              />
            </>
          )}
        </Column>
      </Locked>
    </TapSubject>
  );
}
