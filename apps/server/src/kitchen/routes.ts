import { routes, type Order } from '@roq/domain';
import { Billing } from '../bills/billing';
import type { StoreWriter } from '../db/store-writer';
import type { Endpoints } from '../http/endpoints';
import { cannot } from '../orders/steps';
import { addLines } from './adding';
import { changeLine, optionIdsOf } from './changing';
import { lineOf, markLines } from './marking';
import { removeLine } from './removing';

async function changeOpenOrder(
  writer: StoreWriter,
  id: string,
  change: (billing: Billing, order: Order) => Promise<void>,
): Promise<Order> {
  const order = await writer.find('order', id);
  if (order.archivedAt) throw cannot(order, 'be changed');
  const billing = await Billing.ofOrder(writer, order);
  await change(billing, order);
  await billing.settle();
  return writer.latest(order);
}

export function kitchenRoutes(api: Endpoints): void {
  const { orders } = routes;

  api.write(orders.markLines, async (writer, { params, body }) => {
    const order = markLines(writer, await writer.find('order', params.id), body);
    // Serving the last of a paid round can end its sitting.
    if (order.archivedAt) await (await Billing.ofOrder(writer, order)).settle();
    return order;
  });
  api.write(orders.acknowledge, async (writer, { params, body }) => {
    const order = await writer.find('order', params.id);
    const changes = order.changes.filter(({ id }) => !body.changeIds.includes(id));
    return writer.update('order', order, { changes });
  });
  api.write(orders.addLines, (writer, { params, body }) =>
    changeOpenOrder(writer, params.id, (billing, order) => addLines(billing, order, body)),
  );
  api.write(orders.removeLine, (writer, { params, body }) =>
    changeOpenOrder(writer, params.id, (billing, order) => removeLine(billing, order, body)),
  );
  api.write(
    orders.changeLine,
    (writer, { params, body }) =>
      changeOpenOrder(writer, params.id, (billing, order) =>
        changeLine(billing, order, lineOf(order, params.lineNo), body),
      ),
    async (reader, { id, lineNo }) => {
      const record = await reader.find('order', id);
      const line = lineOf(record, lineNo);
      return { record, fields: { ...line, optionIds: optionIdsOf(line) } };
    },
  );
}
