import { routes } from '@roq/domain';
import { readBill } from '../bills/records';
import type { Endpoints } from '../http/endpoints';
import { advanceOrder, cancelOrder, orderInState, requireMove } from '../orders/progress';
import { checkOutBill, checkOutOrder, checkOutTable } from './paying';
import { reopenBill } from './reopening';
import { undoOrder } from './undo';

export function checkoutRoutes(api: Endpoints): void {
  const { orders, bills, tables } = routes;

  api.write(
    orders.transition,
    async (writer, { params, body: { expectedState, next, reason } }) => {
      const order = await orderInState(writer, params.id, expectedState);
      requireMove(order, next);
      if (next === 'cancelled') return cancelOrder(writer, order, reason ?? '');
      return next === 'archived'
        ? checkOutOrder(writer, order, {})
        : advanceOrder(writer, order, next);
    },
  );
  api.write(orders.checkout, async (writer, { params, body }) =>
    checkOutOrder(writer, await orderInState(writer, params.id, body.expectedState), body),
  );
  api.write(orders.undo, async (writer, { params, body }) => {
    const order = await orderInState(writer, params.id, body.expectedState);
    await undoOrder(writer, order, body.stepNo);
    return writer.latest(order);
  });
  api.write(bills.checkout, async (writer, { params, body }) => {
    await checkOutBill(writer, params.id, body);
    return readBill(writer, params.id);
  });
  api.write(bills.reopen, async (writer, { params, body }) => {
    await reopenBill(writer, params.id, body.reason);
    return readBill(writer, params.id);
  });
  api.write(tables.checkout, (writer, { params, body }) => checkOutTable(writer, params.id, body));
}
