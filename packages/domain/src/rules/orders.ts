import type { Channel } from '../schemas/menu';
import type { PricedLine } from '../schemas/line';
import type { Order, OrderState } from '../schemas/order';
import type { Service } from '../schemas/store';
import { tableLabel } from './text';

export const CHANNELS = ['dine_in', 'takeout', 'delivery'] as const;

export const CHANNEL_LABELS: Record<Channel, string> = {
  dine_in: 'Dine-in',
  takeout: 'Takeout',
  delivery: 'Delivery',
};

export const CHANNEL_SERVICES: Record<Channel, Service> = {
  dine_in: 'dineIn',
  takeout: 'takeout',
  delivery: 'delivery',
};

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  new: 'New',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  out_for_delivery: 'Out for delivery',
  completed: 'Completed',
  archived: 'Archived',
  cancelled: 'Cancelled',
};

/** The way forward from a state: the server's check, and the card's button. */
export interface OrderStep {
  next: OrderState;
  label: string;
  /** The button completes and archives in one action, instead of moving to `next`. */
  checksOut: boolean;
}

type Steps = Partial<Record<OrderState, OrderStep>>;

const COLLECTED_STEPS: Steps = {
  new: { next: 'accepted', label: 'Accept', checksOut: false },
  accepted: { next: 'preparing', label: 'Start preparing', checksOut: false },
  preparing: { next: 'ready', label: 'Ready', checksOut: false },
  ready: { next: 'completed', label: 'Check out', checksOut: true },
  completed: { next: 'archived', label: 'Archive', checksOut: true },
};

const DELIVERY_STEPS: Steps = {
  ...COLLECTED_STEPS,
  preparing: { next: 'out_for_delivery', label: 'Out for delivery', checksOut: false },
  ready: undefined,
  out_for_delivery: { next: 'completed', label: 'Delivered', checksOut: true },
};

type Progress = Pick<Order, 'channel' | 'state'>;

export function nextStep({ channel, state }: Progress): OrderStep | undefined {
  return (channel === 'delivery' ? DELIVERY_STEPS : COLLECTED_STEPS)[state];
}

/** Not yet ready. Until then an order can be cancelled. */
export function isCooking({ state }: Pick<Order, 'state'>): boolean {
  return state === 'new' || state === 'accepted' || state === 'preparing';
}

export function canMoveOrder(order: Progress, next: OrderState): boolean {
  return next === 'cancelled' ? isCooking(order) : nextStep(order)?.next === next;
}

export function canCheckOut(order: Progress): boolean {
  return nextStep(order)?.checksOut ?? false;
}

export function canWriteOff(order: Progress): boolean {
  return nextStep(order)?.next === 'completed';
}

export function totalOf(lines: Pick<PricedLine, 'priceCents' | 'qty'>[]): number {
  return lines.reduce((sum, line) => sum + line.priceCents * line.qty, 0);
}

/** By id, which keeps rising when the clock is set back. */
export function oldestFirst(a: Order, b: Order): number {
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** Who an order is for: "Table 7 · round 2", "Takeout · Mina". */
export function orderHeading(order: Order): string {
  if (order.table === null) {
    return [CHANNEL_LABELS[order.channel], order.customerName].filter(Boolean).join(' · ');
  }
  const table = tableLabel(order.table);
  return order.round !== null && order.round > 1 ? `${table} · round ${order.round}` : table;
}
