// Moving a party, or one of its rounds.
import {
  alreadyUpdated,
  isLeftOver,
  jointName,
  Refusal,
  tableLabel,
  type Order,
  type Sitting,
  type Step,
  type Table,
} from '@roq/domain';
import { Billing, type SittingBilling } from '../bills/billing';
import { sharesOn } from '../bills/portions';
import { carryReasons } from '../bills/reasons';
import type { Fields, StoreWriter } from '../db/store-writer';
import { cannot, newsAbout, takeStep } from '../orders/steps';
import { nextRound, openSitting, withStep } from '../sittings/place';
import { vacate } from '../tables/leaving';
import { findTables, relocate, requireFree } from '../tables/relocate';

export async function openParty(writer: StoreWriter, sittingId: string): Promise<SittingBilling> {
  const billing = await Billing.ofSitting(writer, sittingId);
  if (billing.sitting.endedAt) throw alreadyUpdated(billing.sitting);
  return billing;
}

export async function moveParty(billing: SittingBilling, tableIds: string[]): Promise<Sitting> {
  const { writer, sitting } = billing;
  const tables = await findTables(writer, tableIds);
  await requireFree(writer, tables, sitting.id);
  if (String(tableIds) === String(sitting.tableIds)) return sitting;
  const text = `Moved from ${sitting.table} to ${jointName(tables)}`;
  return relocate(billing, tables, { steps: withStep(sitting, writer.step('moved', text)) });
}

/** Puts a round on another party's bill. `save` writes the order, with whatever step this is. */
export async function handRoundTo(
  writer: StoreWriter,
  order: Order,
  sittingId: string,
  save: (changes: Partial<Fields<'order'>>) => unknown,
): Promise<void> {
  const [from, to] = await Promise.all([
    Billing.ofOrder(writer, order),
    Billing.ofSitting(writer, sittingId),
  ]);
  from.requireUnpaid(order.lines);
  const bill = to.receivingBill(order);
  const was = tableLabel(order.table ?? 'the counter');
  save({
    ...nextRound(writer, to.sitting),
    newcomer: false,
    lines: order.lines.map((line) => ({ ...line, shares: sharesOn(bill.id, line.shares) })),
    changes: newsAbout(
      writer,
      order,
      order.table === to.sitting.table ? [] : order.lines,
      'moved',
      was,
    ),
  });
  carryReasons(from, bill, [order]);
  await from.settle();
  await to.settle();
}

function moveRoundAs(
  writer: StoreWriter,
  order: Order,
  sittingId: string,
  step: Step,
): Promise<void> {
  const before = order.sittingId ? { sittingId: order.sittingId } : null;
  return handRoundTo(writer, order, sittingId, (changes) =>
    takeStep(writer, order, step, { ...changes, before }),
  );
}

/** As for a new order, a party that is left over from before the round's day makes way. */
async function partyAt(writer: StoreWriter, table: Table, { serviceDate }: Order): Promise<string> {
  if (table.sittingId) {
    const present = await Billing.ofSitting(writer, table.sittingId);
    const moment = { now: writer.now, serviceDate };
    if (!isLeftOver(present.sitting, present.owedCents > 0, moment)) return table.sittingId;
    await vacate(present);
  }
  return openSitting(writer, [table], { openedByOrder: true }).id;
}

export async function moveRound(
  writer: StoreWriter,
  order: Order,
  toTableId: string,
): Promise<void> {
  if (order.channel !== 'dine_in') {
    throw new Refusal('invalid_transition', 'Only a dine-in order is at a table.');
  }
  if (order.archivedAt) throw cannot(order, 'be moved');
  const table = await writer.find('table', toTableId);
  if (table.sittingId && table.sittingId === order.sittingId) return;
  const sittingId = await partyAt(writer, table, order);
  await moveRoundAs(
    writer,
    order,
    sittingId,
    writer.step('moved', `Moved to ${tableLabel(table.name)}`),
  );
}

/** The newcomer's round starts a sitting, with any that strangers to the old party sent after it. */
export async function startNewParty(writer: StoreWriter, order: Order): Promise<void> {
  if (!order.newcomer || !order.sittingId || !order.tableId || order.archivedAt) {
    throw alreadyUpdated(order);
  }
  const old = await openParty(writer, order.sittingId);
  const oldGuests = old.orders
    .filter(({ id }) => id < order.id)
    .map(({ customerId }) => customerId);
  const rounds = old.openOrders.filter(
    ({ id, customerId, paid }) =>
      id === order.id || (id > order.id && customerId && !oldGuests.includes(customerId) && !paid),
  );
  const table = await writer.find('table', order.tableId);
  const aside = writer.step('set_aside', 'Set aside for a new party');
  await relocate(old, [], { steps: withStep(old.sitting, aside) });
  const { id } = openSitting(writer, [table], { openedByOrder: true });
  for (const round of rounds) {
    await moveRoundAs(
      writer,
      writer.latest(round),
      id,
      writer.step('moved', 'Moved to a new party'),
    );
  }
}
