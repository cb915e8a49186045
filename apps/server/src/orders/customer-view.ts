import { customerOrderSchema, narrow, type CustomerOrder, type Order } from '@roq/domain';

export function customerOrderOf(order: Order): CustomerOrder {
  return {
    ...narrow(customerOrderSchema, order),
    history: order.history.map(({ state, at }) => ({ state, at })),
    removedLines: order.removedLines.map(({ byMemberId, ...line }) => line),
  };
}
