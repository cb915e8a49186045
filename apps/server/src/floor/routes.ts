import { alreadyUpdated, Refusal, routes, tableLabel, type Table } from '@roq/domain';
import { Billing, type SittingBilling } from '../bills/billing';
import { readSitting, withBills } from '../bills/records';
import { followBills } from '../bills/spend';
import { afterCursor, pageOf } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { stillOwes, vacate } from '../tables/leaving';
import { requireFree } from '../tables/relocate';
import { seatParty } from '../tables/seating';
import { joinParties } from './joining';
import { moveParty, moveRound, openParty, startNewParty } from './moving';
import { undoSitting } from './undo';

function leave(billing: SittingBilling, setAside = false): Promise<void> | void {
  if (billing.owedCents > 0 && !setAside) throw stillOwes(billing, 'Check it out first.');
  if (billing.sitting.tableIds.length > 0) return vacate(billing);
}

function sittingAt(table: Table): string {
  if (table.sittingId) return table.sittingId;
  throw new Refusal('already_updated', `Nobody is at ${tableLabel(table.name)} any more.`, {
    current: table,
  });
}

export function floorRoutes(api: Endpoints): void {
  const { sittings, tables, orders } = routes;

  api.read(sittings.list, async (reader, { query: { cursor, bills } }) => {
    const open = reader.select('sitting').where('endedAt', 'is', null);
    const rows = await afterCursor(open, { cursor }).execute();
    const items =
      bills === 'none'
        ? rows.map((sitting) => ({ ...sitting, bills: [] }))
        : await withBills(reader, rows);
    return pageOf(items, ({ id }) => [id]);
  });
  api.read(sittings.get, (reader, { params }) => readSitting(reader, params.id));
  api.write(sittings.create, async (writer, { body }) =>
    readSitting(writer, (await seatParty(writer, body)).id),
  );
  api.write(sittings.update, async (writer, { params, body }) => {
    const { sitting, bills } = await Billing.ofSitting(writer, params.id);
    if (sitting.joinedIntoId) throw alreadyUpdated(sitting);
    const changed = writer.update('sitting', sitting, body);
    if (changed.guests !== sitting.guests) await followBills(writer, changed, bills, false);
    return readSitting(writer, params.id);
  });
  api.write(sittings.move, async (writer, { params, body }) => {
    await moveParty(await openParty(writer, params.id), body.tableIds);
    return readSitting(writer, params.id);
  });
  api.write(sittings.merge, async (writer, { params, body: { intoSittingId } }) => {
    await joinParties(await openParty(writer, params.id), await openParty(writer, intoSittingId));
    return readSitting(writer, intoSittingId);
  });
  api.write(sittings.leave, async (writer, { params, body }) => {
    await leave(await openParty(writer, params.id), body.setAside);
    return readSitting(writer, params.id);
  });
  api.write(sittings.undo, async (writer, { params, body }) => {
    await undoSitting(writer, params.id, body.stepNo);
    return readSitting(writer, params.id);
  });

  api.write(tables.move, async (writer, { params, body }) => {
    const from = await writer.find('table', params.id);
    const to = await writer.find('table', body.toTableId);
    await requireFree(writer, [to]);
    const billing = await Billing.ofSitting(writer, sittingAt(from));
    await moveParty(billing, [to.id]);
    return { from: writer.latest(from), to: writer.latest(to), orders: billing.openOrders };
  });
  api.write(tables.free, async (writer, { params }) => {
    const table = await writer.find('table', params.id);
    if (table.sittingId) await leave(await Billing.ofSitting(writer, table.sittingId));
    return writer.latest(table);
  });

  api.write(orders.move, async (writer, { params, body }) => {
    const order = await writer.find('order', params.id);
    await moveRound(writer, order, body.toTableId);
    return writer.latest(order);
  });
  api.write(orders.newParty, async (writer, { params }) => {
    const order = await writer.find('order', params.id);
    await startNewParty(writer, order);
    return writer.latest(order);
  });
}
