import { canCheckOut, formatDate, isCooking, type Order } from '@roq/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useOrder } from '@/api/lists';
import { useStoreTime } from '@/api/time';
import { OrderCard } from '@/components/orders/OrderCard';
import { Banner, Button, Choice, Row, Sheet } from '@/components/ui';
import { PickupActions } from './PickupActions';

/** Whether this order can be handed over. `found` is the order as it was scanned. */
function Standing({ order, found }: { order: Order; found: Order }): ReactElement {
  const { when } = useStoreTime();
  if (canCheckOut(order)) return <Banner icon={CircleCheck} title="Ready to hand over" />;
  if (isCooking(order)) return <Banner tone="accent" icon={Clock} title="Not ready yet" />;
  const lost = order.cancelReason ?? order.writeOffReason;
  if (lost) {
    const title = order.cancelReason ? 'This order was cancelled' : 'This order was written off';
    return <Banner tone="late" icon={CircleAlert} title={title} detail={lost} />;
  }
  if (!found.archivedAt) return <Banner icon={CircleCheck} title="Checked out and archived" />;
  const title = `Already checked out at ${when(found.archivedAt)}`;
  return <Banner tone="late" icon={CircleAlert} title={title} />;
}

interface PickupSheetProps {
  orders: [Order, ...Order[]];
  onClose: () => void;
}

export function PickupSheet({ orders, onClose }: PickupSheetProps): ReactElement {
  const [found, choose] = useState(orders[0]);
  const order = useOrder(found.id).data ?? found;
  return (
    <Sheet
      title="Pickup"
      onClose={onClose}
      footer={
        order.archivedAt ? (
          <Button large variant="outline" label="Scan the next" onPress={onClose} />
        ) : (
          <PickupActions key={order.id} order={order} onLeave={onClose} />
        )
      }
    >
      {orders.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Orders with this number">
          {orders.map((each) => (
            <Choice
              key={each.id}
              role="radio"
              label={formatDate(each.date)}
              selected={each === found}
              onPress={() => choose(each)}
            />
          ))}
        </Row>
      )}
      <Standing order={order} found={found} />
      <OrderCard order={order} />
    </Sheet>
  );
}
