import { billIdsOf, Refusal, routes, type Bill, type ItemizedBill, type Order } from '@roq/domain';
import { ownRecord } from '../db/own-record';
import { readPage } from '../db/paging';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { sql, type SqlBool } from 'kysely';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { discount, putOnTheHouse } from './adjusting';
import { billClosed, Billing } from './billing';
import { billForGuest } from './guest-view';
import { readBill } from './records';
import { mergeBills, split } from './splitting';

function firstBillOf(reader: StoreReader, order: Order): Promise<ItemizedBill> {
  const [id] = billIdsOf(order);
  if (!id) throw new Refusal('not_found', `Nothing of order #${order.number} is on a bill.`);
  return readBill(reader, id);
}

/** Answers with the bill that `change` gives, or else with the same one. */
async function changeOpenBill(
  writer: StoreWriter,
  id: string,
  change: (billing: Billing, bill: Bill) => Bill | void,
): Promise<ItemizedBill> {
  const bill = await writer.find('bill', id);
  if (bill.state !== 'open') throw billClosed();
  const billing = await Billing.ofBill(writer, bill);
  const answered = change(billing, bill) ?? bill;
  await billing.settle();
  return readBill(writer, answered.id);
}

export function billRoutes(api: Endpoints, { database }: Services): void {
  const { bills, orders, customer } = routes;

  api.read(bills.list, (reader, { query: { cursor } }) =>
    // A literal, so that the planner can use the index of open bills.
    readPage(reader.select('bill').where(sql<SqlBool>`state = 'open'`), { cursor }),
  );
  api.read(bills.get, (reader, { params }) => readBill(reader, params.id));
  api.read(orders.bill, async (reader, { params }) =>
    firstBillOf(reader, await reader.find('order', params.id)),
  );
  api.on(customer.bill, async (call) => {
    const order = await ownRecord(database, 'order', call);
    const reader = await database.readStore(order.storeId);
    return billForGuest(reader, await firstBillOf(reader, order), order);
  });

  api.write(bills.discount, (writer, { params, body }) =>
    changeOpenBill(writer, params.id, (billing, bill) => discount(billing, bill, body)),
  );
  api.write(bills.comp, (writer, { params, body }) =>
    changeOpenBill(writer, params.id, (billing, bill) => putOnTheHouse(billing, bill, body)),
  );
  api.write(bills.split, (writer, { params, body }) =>
    changeOpenBill(writer, params.id, (billing, bill) => split(billing, bill, body.lines)),
  );
  api.write(bills.merge, (writer, { params, body }) =>
    changeOpenBill(writer, params.id, (billing, bill) => {
      const into = billing.bills.find(({ id }) => id === body.intoBillId);
      if (!into) throw new Refusal('not_found', 'The party has no such bill.');
      if (into.id === bill.id) throw new Refusal('invalid_transition', 'Choose another bill.');
      if (into.state !== 'open') throw billClosed();
      mergeBills(billing, bill, into);
      return into;
    }),
  );
}
