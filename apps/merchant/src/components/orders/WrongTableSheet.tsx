import type { Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoveRound } from '@/api/orderActions';
import { TablePicker } from '@/components/tables/TablePicker';
import { Sheet, Text } from '@/components/ui';

export function WrongTableSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const move = useMoveRound(order.id);
  return (
    <Sheet title={`Move order ${order.number}`} basis={order.sittingId} onClose={onClose}>
      <Text tone="quiet">This round alone goes to the table that you pick, and onto its bill.</Text>
      <TablePicker
        selectedIds={order.tableId ? [order.tableId] : []}
        disabled={move.disabled}
        onPick={async ({ table }) => (await move.run(table.id)) && onClose()}
      />
    </Sheet>
  );
}
