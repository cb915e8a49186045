// Changing a line that has been sent: its quantity, its note or its options.
import {
  chosenOptions,
  isCooked,
  Refusal,
  sumOf,
  type lineChangeSchema,
  type Order,
  type OrderLine,
} from '@roq/domain';
import type { z } from 'zod';
import type { Billing } from '../bills/billing';
import { linesFor, momentOf, onBill, readMenuPart, type MenuPart } from '../intake/menu-lines';
import { pushChange } from '../orders/pushes';
import { marked, newsAbout, takeStep } from '../orders/steps';
import { countPortions, isReturnable } from '../orders/stock';
import { appendLines, requireRoomFor } from './adding';
import { billForMore, removalOf, replacing, resized } from './removing';

const FEWER = 'Quantity changed';

export function optionIdsOf({ options }: OrderLine): string[] {
  return options.map(({ id }) => id);
}

/** The dish, and each option that stays, keep the prices at which they were ordered. */
function withOptions(line: OrderLine, optionIds: string[], menu: MenuPart): OrderLine {
  const item = menu.items.get(line.itemId ?? '');
  if (!item) throw new Refusal('invalid_options', `${line.name} is not on the menu.`);
  const options = chosenOptions(item, optionIds, menu, optionIdsOf(line)).map(
    (option) => line.options.find(({ id }) => id === option.id) ?? option,
  );
  const priceOf = (all: OrderLine['options']): number => sumOf(all, ({ priceCents }) => priceCents);
  return {
    ...line,
    options,
    priceCents: line.priceCents - priceOf(line.options) + priceOf(options),
  };
}

/** What `line` had where `changed` differs, for the station. Empty if nothing does. */
export function formerly(line: OrderLine, changed: OrderLine): string {
  const names = ({ options }: OrderLine): string => options.map(({ name }) => name).join(', ');
  return [
    line.qty !== changed.qty && String(line.qty),
    String(optionIdsOf(line)) !== String(optionIdsOf(changed)) && (names(line) || 'no options'),
    line.note !== changed.note && (line.note || 'no note'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The line itself stays as it was, so `expected` cannot stop the same change from coming twice. */
function requireNoMoreComing(order: Order, { lineNo, name }: OrderLine): void {
  const further = order.steps.flatMap(({ before }) =>
    before?.moreOfLineNo === lineNo ? (before.addedLineNos ?? []) : [],
  );
  if (order.lines.some((line) => further.includes(line.lineNo) && line.state !== 'served')) {
    const message = `More ${name} is on its way already, on a line of its own. Change that one.`;
    throw new Refusal('already_updated', message, { current: order });
  }
}

export async function changeLine(
  billing: Billing,
  order: Order,
  line: OrderLine,
  { qty = line.qty, note = line.note, optionIds }: z.infer<typeof lineChangeSchema>,
): Promise<void> {
  const { writer } = billing;
  const menu = await readMenuPart(writer.db, writer.store.id, [line]);
  const chosen =
    optionIds && (line.itemId || optionIds.length > 0) ? withOptions(line, optionIds, menu) : line;
  if (chosen.priceCents !== line.priceCents) billing.requireUnpaid([line]);
  const more = qty - line.qty;
  if (more > 0) billing.requirePresent();
  if (more > 0 && line.itemId) {
    const lines = [{ itemId: line.itemId, qty: more, optionIds: optionIdsOf(chosen) }];
    linesFor(await momentOf(writer), menu, { channel: order.channel, lines });
  }
  const isCounted = (menu.items.get(line.itemId ?? '')?.stock ?? null) !== null;
  const isRemade = isCooked(line) && formerly(line, chosen) !== '';
  const isMade = line.station === null ? line.state === 'served' : isCooked(line);
  if (more > 0 && isMade && !isRemade) {
    // A line has one state, so further portions of what is made already go on a line of their own.
    requireNoMoreComing(order, line);
    const further = { ...marked(line, 'waiting', writer.at), qty: more, note, counted: isCounted };
    return appendLines(
      billing,
      order,
      menu,
      onBill(billForMore(billing, order, line), [further]),
      line.lineNo,
    );
  }
  const changed = { ...resized(billing, order, chosen, qty), note };
  const was = formerly(line, changed);
  if (!was) return;

  const lines = replacing(order, isRemade ? marked(changed, 'waiting', writer.at) : changed);
  requireRoomFor(order, lines);
  const taken = (more > 0 ? isCounted : isReturnable(line)) ? more : 0;
  await countPortions(writer, [{ itemId: line.itemId, qty: taken }]);

  const text = `Changed to ${qty}× ${line.name}, was ${was}`;
  const cents = changed.priceCents * qty - line.priceCents * line.qty;
  const step = writer.step('changed', text, { cents, reason: more < 0 ? FEWER : undefined });
  const saved = takeStep(writer, order, step, {
    lines,
    paid: billing.arePaid(lines),
    ...(more < 0 && {
      removedLines: [...order.removedLines, removalOf(writer, line, -more, FEWER)],
    }),
    changes: newsAbout(
      writer,
      order,
      [isRemade ? { ...line, state: 'waiting' } : line],
      'changed',
      was,
    ),
    before: { line, returnedPortions: -taken },
  });
  pushChange(writer, saved, `${text}.`);
}
