import { billIdsOf, type Order } from '@roq/domain';
import { router } from 'expo-router';
import { shownList } from '@/api/lists';

export function openSitting(id: string): void {
  router.push({ pathname: '/sittings/[id]', params: { id } });
}

export function openBill(id: string): void {
  router.push({ pathname: '/bills/[id]', params: { id } });
}

/** Of a split order's bills, one that is still to pay. An order that is on none opens itself. */
export function openBillOf(order: Order): void {
  const ids = order.state === 'cancelled' ? [] : billIdsOf(order);
  const id = shownList('bill')?.find((bill) => ids.includes(bill.id))?.id ?? ids[0];
  if (id) openBill(id);
  else router.push({ pathname: '/orders/[id]', params: { id: order.id } });
}

type Destination = { tableId: string } | { sittingId: string } | { addTo: string };

export function openOrderEntry(params: Destination & { offMenu?: '1' }): void {
  router.push({ pathname: '/orders/new', params });
}
