// The words of every push about an order.
import {
  countOf,
  formatMoney,
  orderHeading,
  portionsOf,
  type Order,
  type OrderLine,
  type OrderState,
  type PushKind,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { pushToCustomer, pushToStaff } from '../outbox/enqueue';

const STAGES: Partial<Record<OrderState, { title: string; news: (order: Order) => string }>> = {
  accepted: { title: 'Order received', news: () => 'has been accepted.' },
  preparing: { title: 'Being prepared', news: () => 'is being prepared.' },
  ready: {
    title: 'Ready for pickup',
    news: ({ channel }) => (channel === 'takeout' ? 'is ready to collect.' : 'is ready.'),
  },
  out_for_delivery: { title: 'Out for delivery', news: () => 'is on its way.' },
  completed: { title: 'Order completed', news: () => 'is complete. Thank you!' },
  cancelled: {
    title: 'Order cancelled',
    news: ({ cancelReason }) => `was cancelled: ${cancelReason}`,
  },
};

function tellCustomer(
  writer: StoreWriter,
  order: Order,
  state: OrderState,
  title: string,
  news: string,
): void {
  pushToCustomer(writer, order.customerId, {
    title,
    body: `Order #${order.number} at ${writer.store.name} ${news}`,
    data: { kind: 'order', orderId: order.id, state },
  });
}

export function pushStage(writer: StoreWriter, order: Order, state: OrderState): void {
  const stage = STAGES[state];
  if (stage) tellCustomer(writer, order, state, stage.title, stage.news(order));
}

export function pushRemovedLine(
  writer: StoreWriter,
  order: Order,
  line: OrderLine,
  reason: string,
): void {
  const total = formatMoney(order.totalCents, writer.store.currency);
  tellCustomer(
    writer,
    order,
    order.state,
    'Order changed',
    `now comes to ${total}. ${line.name} was removed: ${reason}`,
  );
}

const STAFF_TITLES = {
  new_order: (number: string) => `New order #${number}`,
  order_reminder: (number: string) => `Order #${number} is still waiting`,
  staff_order: (number: string) => `Order #${number} was entered`,
  order_cancelled: (number: string) => `Stop: order #${number} was cancelled`,
} satisfies Partial<Record<PushKind, (number: string) => string>>;

export function alertStaff(
  writer: StoreWriter,
  kind: keyof typeof STAFF_TITLES,
  order: Order,
  exceptSessionId?: string,
): void {
  const items = countOf(portionsOf(order.lines), 'item');
  const detail =
    order.cancelReason ?? `${items} · ${formatMoney(order.totalCents, writer.store.currency)}`;
  pushToStaff(writer, {
    title: STAFF_TITLES[kind](order.number),
    body: `${orderHeading(order)} · ${detail}`,
    data: { kind, orderId: order.id },
    exceptSessionId,
  });
}
