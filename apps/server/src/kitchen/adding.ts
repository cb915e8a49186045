// Adding to an order that has been sent.
import {
  LIMITS,
  notesFit,
  Refusal,
  TOO_MANY_NOTES,
  totalOf,
  type addLinesSchema,
  type Order,
  type OrderLine,
} from '@roq/domain';
import type { z } from 'zod';
import type { Billing } from '../bills/billing';
import {
  linesFor,
  momentOf,
  onBill,
  readMenuPart,
  takeFromCounts,
  type MenuPart,
} from '../intake/menu-lines';
import { pushChange } from '../orders/pushes';
import { cannot, newsAbout, takeStep } from '../orders/steps';
import { describeLines } from './marking';

export function requireRoomFor(order: Order, lines: OrderLine[]): void {
  if (order.state === 'out_for_delivery') throw cannot(order, 'be changed');
  if (lines.length > LIMITS.linesPerOrder) {
    throw new Refusal('limit_reached', `An order can have at most ${LIMITS.linesPerOrder} lines.`);
  }
  if (!notesFit({ note: order.note, lines })) throw new Refusal('invalid_request', TOO_MANY_NOTES);
}

function lastLineNo({ lines, removedLines, steps }: Order): number {
  const used = [...lines, ...removedLines].map(({ lineNo }) => lineNo);
  return Math.max(...used, ...steps.flatMap(({ before }) => before?.addedLineNos ?? []));
}

/** It needs no open store: the party is there, and its order is still open. */
export async function addLines(
  billing: Billing,
  order: Order,
  request: z.infer<typeof addLinesSchema>,
): Promise<void> {
  const { writer } = billing;
  billing.requirePresent();
  const menu = await readMenuPart(writer.db, writer.store.id, request.lines);
  const priced = linesFor(await momentOf(writer), menu, { ...request, channel: order.channel });
  appendLines(billing, order, menu, onBill(billing.receivingBill(order).id, priced));
}

/** The lines must be on their bills, and get their numbers here. */
export function appendLines(
  { writer, sitting }: Billing,
  order: Order,
  menu: MenuPart,
  billed: OrderLine[],
  moreOfLineNo?: number,
): void {
  const last = lastLineNo(order);
  const added = billed.map((line, index) => ({ ...line, lineNo: last + index + 1 }));
  const lines = [...order.lines, ...added];
  requireRoomFor(order, lines);

  takeFromCounts(writer, menu, added);
  if (sitting) writer.update('sitting', sitting, { lastActiveAt: writer.at, billShown: false });
  const text = `Added ${describeLines(added)}`;
  const changed = takeStep(writer, order, writer.step('added', text, { cents: totalOf(added) }), {
    lines,
    paid: false,
    changes: newsAbout(writer, order, added, 'added'),
    before: { addedLineNos: added.map(({ lineNo }) => lineNo), moreOfLineNo },
  });
  pushChange(writer, changed, `${text}.`);
}
