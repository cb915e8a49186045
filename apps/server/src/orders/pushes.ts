// The words of every push about an order.
import {
  countOf,
  formatMoney,
  localTime,
  orderHeading,
  portionsOf,
  type Order,
  type OrderState,
  type PushKind,
  type Zone,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { pushToCustomer, pushToStaff } from '../outbox/enqueue';

const STAGES: Partial<
  Record<OrderState, { title: string; news: (order: Order, zone: Zone) => string }>
> = {
  accepted: {
    title: 'Order received',
    news: ({ dueAt }, zone) =>
      `has been accepted${dueAt ? `, and should be ready at ${localTime(dueAt, zone).format('HH:mm')}` : ''}.`,
  },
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
  if (stage) tellCustomer(writer, order, state, stage.title, stage.news(order, writer.zone));
}

export function pushChange(writer: StoreWriter, order: Order, change: string): void {
  const total = formatMoney(order.totalCents, writer.store.currency);
  tellCustomer(writer, order, order.state, 'Order changed', `now comes to ${total}. ${change}`);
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
  const dishes = countOf(portionsOf(order.lines), 'dish', 'dishes');
  const detail =
    order.cancelReason ?? `${dishes} · ${formatMoney(order.totalCents, writer.store.currency)}`;
  pushToStaff(writer, {
    title: STAFF_TITLES[kind](order.number),
    body: `${orderHeading(order)} · ${detail}`,
    data: { kind, orderId: order.id },
    exceptSessionId,
  });
}
