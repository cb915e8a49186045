import { sumOfTotals, type Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useOpenBills } from '@/api/lists';
import { useStartNewParty } from '@/api/orderActions';
import { useMoney } from '@/api/store';
import { Button, Row, Text } from '@/components/ui';
import { amountOwed } from './useAmountOwed';

interface NewcomerChoiceProps {
  order: Order;
  style?: StyleProp<ViewStyle>;
}

/** Somebody new has ordered at a party's table, and may not belong on its bill. */
export function NewcomerChoice({ order, style }: NewcomerChoiceProps): ReactElement {
  const { money, currency } = useMoney();
  const newParty = useStartNewParty();
  const running = useOpenBills((all) => {
    const bills = all.filter(({ sittingId }) => sittingId === order.sittingId);
    return Math.max(0, sumOfTotals(bills) - amountOwed(order, bills, currency));
  }).data;
  return (
    <Row wrap justify="flex-end" style={style}>
      <Text grow variant="caption" style={styles.words}>
        {running
          ? `A new guest, at a table that already owes ${money(running)}.`
          : 'A new guest, at a table that was taken.'}
      </Text>
      <Button
        variant="outline"
        label="New party"
        disabled={newParty.disabled}
        style={styles.button}
        onPress={() => newParty.run(order.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { minWidth: '50%' }, button: { minWidth: 116 } });
