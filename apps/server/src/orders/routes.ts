import { alreadyUpdated, routes, type Order, type Page } from '@roq/domain';
import { changeOwnRecord, ownRecord } from '../db/own-record';
import { readPage, wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { RevisionCache } from '../http/revision-cache';
import type { Services } from '../services';
import { customerOrderOf } from './customer-view';
import { findByCode, findByNumber } from './find';
import { cancelOrder, reschedule } from './progress';

export function orderRoutes(api: Endpoints, { database }: Services): void {
  const { orders, customer } = routes;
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
  api.write(orders.update, async (writer, { params, body: { dueAt, phone } }) => {
    const order = await writer.find('order', params.id);
    if (phone !== undefined) writer.update('order', order, { phone: phone || null });
    return dueAt ? reschedule(writer, order, dueAt) : writer.latest(order);
  });

  api.on(customer.order, async (call) => customerOrderOf(await ownRecord(database, 'order', call)));
  api.on(customer.cancelOrder, (call) =>
    changeOwnRecord(database, 'order', call, async (writer, order) => {
      if (order.state !== 'new' || order.paid) throw alreadyUpdated(customerOrderOf(order));
      return customerOrderOf(await cancelOrder(writer, order, 'Cancelled by the customer'));
    }),
  );
}
