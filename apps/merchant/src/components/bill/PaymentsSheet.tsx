import { amountText, sumOf, type Payment } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/api/store';
import { Button, Column, moneyInput, Row, Sheet, Stepper, Text, TextField } from '@/components/ui';
import { MethodChoices } from './MethodChoices';
import { workOut, type PaymentPart } from './paymentParts';
import { coversTotal } from './tender';

const MOST_PAYMENTS = 50;

interface PaymentsSheetProps {
  totalCents: number;
  given: Payment[] | undefined;
  onDone: (payments: Payment[] | undefined) => void;
  onClose: () => void;
}

/** Splits one bill evenly, or by any amounts that sum to it. */
export function PaymentsSheet(props: PaymentsSheetProps): ReactElement {
  const { totalCents, given, onDone, onClose } = props;
  const { currency, money } = useMoney();
  const [first] = useState<PaymentPart[]>(
    given?.map(({ method, cents }) => ({
      method,
      typed: coversTotal(given, totalCents) ? amountText(cents, currency) : undefined,
    })) ?? [{ method: 'card' }, { method: 'card' }],
  );
  const [parts, setParts] = useState(first);
  const worked = workOut(parts, totalCents, currency);
  const missing = totalCents - sumOf(worked, ({ cents }) => cents);

  function change(index: number, changes: Partial<PaymentPart>): void {
    setParts(parts.map((part, at) => (at === index ? { ...part, ...changes } : part)));
  }

  function shareAmong(ways: number): void {
    setParts(Array.from({ length: ways }, (_, at) => ({ method: parts[at]?.method ?? 'card' })));
  }

  function finish(payments?: Payment[]): void {
    onDone(payments?.flatMap(({ method, cents }) => (cents > 0 ? { method, cents } : [])));
    onClose();
  }

  return (
    <Sheet
      title="Several payments"
      dirty={parts !== first && parts.some(({ typed }) => typed !== undefined)}
      onClose={onClose}
      footer={
        <>
          {missing !== 0 && (
            <Text role="alert" variant="label" tone="late">
              {`That is ${money(Math.abs(missing))} ${missing > 0 ? 'less' : 'more'} than the bill.`}
            </Text>
          )}
          <Row wrap>
            {given && <Button large variant="outline" label="Clear" onPress={() => finish()} />}
            <Button
              large
              grow
              label="Done"
              disabled={missing !== 0 || worked.some(({ error }) => error)}
              onPress={() => finish(worked)}
            />
          </Row>
        </>
      }
    >
      <Row wrap justify="space-between">
        <Column gap="none">
          <Text variant="strong">{`${money(totalCents)} shared by`}</Text>
          <Text variant="caption" tone="quiet">
            Evenly, or type an amount
          </Text>
        </Column>
        <Stepper
          label="payments"
          value={parts.length}
          min={2}
          max={MOST_PAYMENTS}
          onChange={shareAmong}
        />
      </Row>
      {worked.map(({ method, text, error }, index) => (
        <Row key={index} wrap align="flex-start">
          <View style={styles.amount}>
            <TextField
              {...moneyInput(currency)}
              hideLabel
              label={`Payment ${index + 1}`}
              value={text}
              error={error}
              onChangeText={(typed) => change(index, { typed })}
            />
          </View>
          <MethodChoices
            label={`How payment ${index + 1} is made`}
            value={method}
            onChange={(chosen = method) => change(index, { method: chosen })}
          />
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { flex: 1, minWidth: 120 } });
