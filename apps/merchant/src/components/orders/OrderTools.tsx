import { isCooking, linesIn, linesUp, undoableStep, type Order } from '@roq/domain';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useMarkLines, useUndoOrder } from '@/api/orderActions';
import { useCanStillUndo } from '@/api/time';
import { openBillOf } from '@/components/tables/links';
import { Button, Row, type ButtonProps } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { isNew } from './board';

export type OrderSheet = 'cancel' | 'writeOff' | 'dueTime' | 'move';

/** Its lines can still be changed. */
export function isEditable({ archivedAt, paid, state }: Order): boolean {
  return archivedAt === null && !paid && state !== 'out_for_delivery';
}

interface OrderToolsProps {
  order: Order;
  onOpen: (sheet: OrderSheet) => void;
}

/** All that can be done to an order besides its next step. */
export function OrderTools({ order, onOpen }: OrderToolsProps): ReactElement {
  const offline = useOffline();
  const mark = useMarkLines();
  const { id } = order;
  const underWay = order.archivedAt === null && !isNew(order);
  const [held, up] = [linesIn(order, 'held'), linesUp(order)];
  const enter = (params: { addTo: string } | { copyOf: string }): void =>
    router.push({ pathname: '/orders/new', params });

  const tools: (ButtonProps | false)[] = [
    underWay &&
      up.length > 0 && {
        label: 'Served',
        onPress: () => mark.run({ order, lines: up, state: 'served' }),
      },
    // With nothing else cooking, this is the order's next step.
    underWay &&
      held.length > 0 &&
      linesIn(order, 'waiting').length > 0 && {
        label: 'Fire',
        onPress: () => mark.run({ order, lines: held, state: 'waiting' }),
      },
    isEditable(order) && { label: 'Add a dish', onPress: () => enter({ addTo: id }) },
    underWay && isCooking(order) && { label: 'Due time', onPress: () => onOpen('dueTime') },
    isEditable(order) &&
      order.sittingId !== null && { label: 'Wrong table', onPress: () => onOpen('move') },
    order.state === 'cancelled'
      ? { label: 'Enter it again', onPress: () => enter({ copyOf: id }) }
      : order.lines.length > 0 && {
          label: order.paid || order.sittingId ? 'See the bill' : 'Take payment',
          disabled: false,
          onPress: () => openBillOf(order),
        },
  ];
  return (
    <Row wrap>
      {tools.map(
        (tool) =>
          tool && <Button key={tool.label} grow variant="outline" disabled={offline} {...tool} />,
      )}
    </Row>
  );
}

export function UndoButton({ order }: { order: Order }): ReactElement | null {
  const undo = useUndoOrder();
  const step = undoableStep(order.steps);
  const inTime = useCanStillUndo(step?.at ?? order.createdAt);
  if (!step || !inTime) return null;
  return (
    <Button
      variant="outline"
      icon={Undo2}
      label={`Undo: ${step.text}`}
      disabled={undo.disabled}
      onPress={() => undo.run(order)}
    />
  );
}
