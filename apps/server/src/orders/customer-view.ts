import {
  customerLineSchema,
  customerOrderSchema,
  customerRemovalSchema,
  narrow,
  type CustomerOrder,
  type Order,
} from '@roq/domain';

export function customerOrderOf(order: Order): CustomerOrder {
  return {
    ...narrow(customerOrderSchema, order),
    history: order.history.map(({ state, at }) => ({ state, at })),
    lines: order.lines.map((line) => narrow(customerLineSchema, line)),
    removedLines: order.removedLines.map((line) => narrow(customerRemovalSchema, line)),
  };
}
