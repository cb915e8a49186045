import type { Order } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFindOrders } from '@/api/orderActions';
import { typedOrderNumber } from '@/components/orders/board';
import { Button, TextField } from '@/components/ui';
import { size } from '@/theme';

export function NumberSearch({ onFound }: { onFound: (orders: Order[]) => void }): ReactElement {
  const find = useFindOrders();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function search(): Promise<void> {
    const number = typedOrderNumber(typed);
    if (number === null) return setError("Enter the order's number, such as 42.");
    const orders = await find.run(number);
    if (orders?.length === 0) return setError(`No recent order has the number ${number}.`);
    if (!orders) return;
    setTyped('');
    // Numbers start again each day, so two open orders can share one.
    const open = orders.filter(({ archivedAt }) => archivedAt === null);
    onFound(open.length > 0 ? open : orders.slice(0, 1));
  }

  return (
    <TextField
      mono
      label="Order number"
      inputMode="numeric"
      enterKeyHint="search"
      value={typed}
      error={error}
      onChangeText={(text) => {
        setTyped(text);
        setError(undefined);
      }}
      onSubmitEditing={search}
      trailing={
        <Button
          variant="text"
          label="Find"
          disabled={find.disabled}
          onPress={search}
          style={styles.find}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ find: { minWidth: 2 * size.target } });
