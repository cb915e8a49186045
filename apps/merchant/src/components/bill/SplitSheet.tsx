import { portionsOf, splitTotals, sumOf, type ItemizedBill } from '@roq/domain';
import Divide from 'lucide-react-native/icons/divide';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMergeBill, useSplitBill } from '@/api/billActions';
import { useMoney } from '@/api/store';
import { joinFacts } from '@/components/queue/ticketWords';
import {
  Button,
  Column,
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
  Sheet,
  Stepper,
  Text,
} from '@/components/ui';
import { isolated } from '@/lib/isolated';
import { toast } from '@/lib/toast';
import type { BillDesk } from './BillWorkspace';
import { keyOfLine } from './billWords';

export function SplitSheet({ bill, desk }: { bill: ItemizedBill; desk: BillDesk }): ReactElement {
  const { currency, money, amount } = useMoney();
  const split = useSplitBill();
  const merge = useMergeBill();
  const [picked, setPicked] = useState<Partial<Record<string, number>>>({});
  const taken = bill.lines
    .map((line) => ({ ...line, qty: Math.min(line.qty, picked[keyOfLine(line)] ?? 0) }))
    .filter(({ qty }) => qty > 0);
  const subtotal = sumOf(taken, (line) =>
    line.compReason === null ? line.qty * line.priceCents : 0,
  );
  const [, part] = splitTotals(bill, subtotal, currency);
  const everything = portionsOf(taken) === portionsOf(bill.lines);

  async function send(): Promise<void> {
    const lines = taken.map(({ orderId, lineNo, qty, compReason }) => ({
      orderId,
      lineNo,
      qty,
      onTheHouse: compReason !== null,
    }));
    const made = await split.run({ id: bill.id, lines });
    if (!made) return;
    const onPress = (): void => void merge.run({ id: made.id, intoBillId: bill.id });
    toast.success(`${money(made.totalCents)} split off`, { action: { label: 'Undo', onPress } });
    desk.choose(made.id);
    desk.begin();
  }

  function label(): string {
    if (taken.length === 0) return 'Pick the dishes';
    return everything ? 'Leave something on this bill' : `Split off ${money(part.totalCents)}`;
  }

  return (
    <Sheet
      title="Split the bill"
      basis={`${bill.state} ${bill.totalCents}`}
      dirty={taken.length > 0}
      onClose={() => desk.begin()}
      footer={
        <Button
          large
          label={label()}
          loading={split.pending}
          disabled={split.disabled || taken.length === 0 || everything}
          onPress={send}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon={Divide}
          title="Evenly"
          detail="One bill, paid in shares"
          onPress={() => desk.begin('several')}
        />
      </RowGroup>
      <SectionHeading title="Or by dishes, to a new bill" />
      {bill.lines.map((line) => (
        <Row key={keyOfLine(line)} wrap justify="flex-end">
          <Column grow gap="none" style={styles.words}>
            <Text variant="strong">{`${line.qty}× ${isolated(line.name)}`}</Text>
            <Text variant="caption" tone="quiet">
              {joinFacts(
                line.options.join(', '),
                line.compReason === null ? `${amount(line.priceCents)} each` : 'On the house',
              )}
            </Text>
          </Column>
          <Stepper
            label={line.name}
            value={picked[keyOfLine(line)] ?? 0}
            max={line.qty}
            onChange={(qty) => setPicked({ ...picked, [keyOfLine(line)]: qty })}
          />
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ words: { minWidth: '45%' } });
