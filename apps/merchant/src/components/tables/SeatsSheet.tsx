import { countOf, tableLabel, type Table } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api/useAction';
import { PartySizePicker } from '@/components/queue/PartySizePicker';
import { Button, Choice, Sheet, Text } from '@/components/ui';
import { api } from '@/sync/client';
import { space } from '@/theme';

function TableSeats({ table, size }: { table: Table; size: number }): ReactElement {
  const { id, name } = table;
  const { run, pending, sending, disabled } = useAction({
    send: (seats: number | null) =>
      api.tables.update({ params: { id }, body: { seats, expected: { seats: table.seats } } }),
    saves: 'table',
  });
  const seats = pending ? sending : table.seats;
  return (
    <Choice
      label={tableLabel(name)}
      detail={seats ? countOf(seats, 'seat') : 'any size'}
      selected={seats === size}
      disabled={disabled}
      onPress={() => run(seats === size ? null : size)}
    />
  );
}

/** Pick a size, then tap every table of that size. Each tap is saved at once. */
export function SeatsSheet({
  tables,
  onClose,
}: {
  tables: Table[];
  onClose: () => void;
}): ReactElement {
  const [size, setSize] = useState(2);
  return (
    <Sheet
      title="Seats"
      onClose={onClose}
      footer={<Button large variant="outline" label="Done" onPress={onClose} />}
    >
      <PartySizePicker label="Seats" value={size} onChange={setSize} />
      <Text tone="quiet">{`Tap each table that has ${countOf(size, 'seat')}.`}</Text>
      <View role="group" aria-label="Tables" style={styles.tables}>
        {tables.map((table) => (
          <View key={table.id} style={styles.cell}>
            <TableSeats table={table} size={size} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

// Fixed columns, so that no table moves under the finger as its neighbour's words change.
const styles = StyleSheet.create({
  tables: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
});
