import { canCheckOut, tableLabel, type Order } from '@roq/domain';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { useFloor, type Checkout } from '@/api/tables';
import { OpenOrderCard } from '@/components/orders/OpenOrderCard';
import { OrderCard } from '@/components/orders/OrderCard';
import { useSpendOffer } from '@/components/spend/useSpendOffer';
import { EmptyState, IconButton, Loaded, Screen, SectionHeading } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { goToTab } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { useLeave } from '@/lib/useLeave';
import { useOffline } from '@/state/connection';
import { BillActions } from './BillActions';
import { BillSummary } from './BillSummary';
import { MoveSheet } from './MoveSheet';

/** A ready round has no button of its own here, which could be taken for the table's checkout. */
function Round({ order }: { order: Order }): ReactElement {
  if (!canCheckOut(order)) return <OpenOrderCard order={order} />;
  return <OrderCard order={order} onOpen={() => router.navigate(`/orders/${order.id}`)} />;
}

/** One table: its rounds and what they come to. */
export function BillScreen({ tableId }: { tableId: string }): ReactElement {
  const { money } = useMoney();
  const offline = useOffline();
  const floor = useFloor();
  const leave = useLeave(() => goToTab('/orders'));
  const [moving, setMoving] = useState(false);
  const spend = useSpendOffer(leave);
  const bill = floor.data?.find(({ table }) => table.id === tableId);

  function finish(checkout: Checkout): void {
    haptics.success();
    toast.success(`${tableLabel(checkout.table.name)} checked out`, {
      detail: money(checkout.totalCents),
    });
    if (!spend.offer(checkout)) leave();
  }

  return (
    <Screen
      title={bill ? tableLabel(bill.table.name) : 'Table'}
      back="/orders"
      actions={
        bill?.occupiedSince && (
          <IconButton
            icon={ArrowRightLeft}
            label="Move to another table"
            disabled={offline}
            onPress={() => setMoving(true)}
          />
        )
      }
      footer={bill && <BillActions bill={bill} onCheckedOut={finish} />}
    >
      <Loaded query={floor}>
        {() =>
          bill?.occupiedSince ? (
            <>
              <BillSummary bill={bill} since={bill.occupiedSince} onFreed={leave} />
              {bill.rounds.length > 0 && (
                <SectionHeading title="Rounds" count={bill.rounds.length} />
              )}
              {bill.rounds.map((order) => (
                <Round key={order.id} order={order} />
              ))}
            </>
          ) : (
            <EmptyState
              icon={LayoutGrid}
              title={bill ? 'This table is free' : 'This table no longer exists'}
              message={bill ? 'Add a round when guests sit down.' : 'Go back to pick another.'}
            />
          )
        }
      </Loaded>
      {moving && bill && <MoveSheet table={bill.table} onClose={() => setMoving(false)} />}
      {spend.sheet}
    </Screen>
  );
}
