import { alreadyUpdated, routes, type Order, type Page } from '@roq/domain';
import { changeOwnRecord, ownRecord } from '../db/own-record';
import { readPage, wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { RevisionCache } from '../http/revision-cache';
import type { Services } from '../services';
import { customerOrderOf } from './customer-view';
import { findByCode, findByNumber } from './find';
import { orderIntake } from './place';
import { cancelOrder, checkOut, moveOrder, orderInState, removeLine } from './progress';

export function orderRoutes(api: Endpoints, { database }: Services): void {
  const { orders, customer } = routes;
  const intake = orderIntake(database);
  const boards = new RevisionCache();

  api.read(orders.list, (reader, { query: { cursor }, reply }) => {
    const read = (): Promise<Page<Order>> =>
      readPage(reader.select('order').where('archivedAt', 'is', null), { cursor });
    return cursor ? read() : boards.send(reply, reader.store, read);
  });
  api.read(orders.get, (reader, { params }) => reader.find('order', params.id));
  api.read(orders.findByNumber, async (reader, { query }) =>
    wholeList(await findByNumber(reader, query.number)),
  );
  api.read(orders.scan, (reader, { body }) => findByCode(reader, body.code));
  api.on(orders.create, ({ caller, body, attempt }) =>
    intake.add(caller.store.id, { request: body, attempt, staff: caller }),
  );
  api.write(orders.transition, async (writer, { caller, params, body }) =>
    moveOrder(writer, await orderInState(writer, params.id, body.expectedState), body, caller),
  );
  api.write(orders.checkout, async (writer, { caller, params, body }) =>
    checkOut(
      writer,
      await orderInState(writer, params.id, body.expectedState),
      caller,
      body.writeOffReason,
    ),
  );
  api.write(orders.removeLine, async (writer, { caller, params, body }) =>
    removeLine(writer, await writer.find('order', params.id), body, caller),
  );

  api.on(customer.placeOrder, async ({ caller, params, body, attempt }) =>
    customerOrderOf(await intake.add(params.id, { request: body, attempt, customer: caller })),
  );
  api.on(customer.order, async (call) => customerOrderOf(await ownRecord(database, 'order', call)));
  api.on(customer.cancelOrder, (call) =>
    changeOwnRecord(database, 'order', call, async (writer, order) => {
      if (order.state !== 'new') throw alreadyUpdated(customerOrderOf(order));
      return customerOrderOf(await cancelOrder(writer, order, 'Cancelled by the customer'));
    }),
  );
}
