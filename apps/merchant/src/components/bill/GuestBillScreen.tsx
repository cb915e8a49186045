import type { ItemizedBill } from '@roq/domain';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBill } from '@/api/billing';
import { useNoteBillShown } from '@/api/sittingActions';
import { useMoney, useStore } from '@/api/store';
import { useStoreTime } from '@/api/time';
import {
  Button,
  Card,
  Column,
  FittedNumber,
  LeaderRow,
  Loaded,
  Row,
  Screen,
  TearLine,
  Text,
} from '@/components/ui';
import { printPage } from '@/device/print';
import { shareFile } from '@/device/shareFile';
import { toast } from '@/lib/toast';
import { space } from '@/theme';
import { chargeRows, guestRows, paymentRows, type AmountRow } from './billWords';
import { billText, printedBill } from './guestCopy';

function LargeRow({ label, cents, qty }: AmountRow & { qty?: number }): ReactElement {
  const { amount } = useMoney();
  const tone = qty ? 'text' : 'quiet';
  return (
    <Row align="baseline">
      {qty && <Text variant="numberLarge" tone="accent">{`${qty}×`}</Text>}
      <Column grow>
        <LeaderRow
          figure={
            <Text variant="numberLarge" tone={tone}>
              {amount(cents)}
            </Text>
          }
        >
          <Text variant="heading" tone={tone} style={styles.words}>
            {label}
          </Text>
        </LeaderRow>
      </Column>
    </Row>
  );
}

function LargeBill({ bill }: { bill: ItemizedBill }): ReactElement {
  const { money } = useMoney();
  const sums = [...chargeRows(bill), ...paymentRows(bill.payments, bill.tipCents)];
  const rows = (list: AmountRow[]): ReactElement[] =>
    list.map((row, index) => <LargeRow key={index} {...row} />);
  return (
    <Card role="group" aria-label="The guest's bill" style={styles.card}>
      <Column gap="none" align="center">
        <Text variant="eyebrow" tone="quiet">
          {bill.state === 'paid' ? 'Paid' : 'Total'}
        </Text>
        <FittedNumber variant="hero">{money(bill.totalCents)}</FittedNumber>
      </Column>
      <TearLine />
      {rows(guestRows(bill.lines))}
      {sums.length > 0 && <TearLine />}
      {rows(sums)}
    </Card>
  );
}

function TakeAway({ bill }: { bill: ItemizedBill }): ReactElement {
  const store = useStore();
  const { dateTime } = useStoreTime();
  const copy = { store, bill, dated: dateTime(bill.closedAt ?? bill.openedAt) };
  const print = (): unknown =>
    printPage(printedBill(copy)).catch(() => toast.error('The bill could not be printed'));
  const share = (): unknown =>
    shareFile({
      name: `bill-${bill.serviceDate}.txt`,
      mimeType: 'text/plain',
      content: billText(copy),
    }).catch(() => toast.error('The bill could not be shared'));
  return (
    <Row wrap>
      <Button large grow variant="outline" icon={Printer} label="Print" onPress={print} />
      <Button large grow variant="outline" icon={Share} label="Share" onPress={share} />
    </Row>
  );
}

/** The bill turned to the guest. Nothing on it changes the bill. */
export function GuestBillScreen({ id }: { id: string }): ReactElement {
  const query = useBill(id);
  const bill = query.data;
  const shown = useNoteBillShown();
  const sittingId = bill?.state === 'open' ? bill.sittingId : null;
  const noteShown = useEffectEvent((party: string) => shown.disabled || shown.run(party));
  useEffect(() => void (sittingId && noteShown(sittingId)), [sittingId]);
  return (
    <Screen
      title={bill?.heading ?? 'Bill'}
      back={`/bills/${id}`}
      footer={bill && <TakeAway bill={bill} />}
    >
      <Loaded query={query}>{(loaded) => <LargeBill bill={loaded} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md }, words: { textAlign: 'left' } });
