// Holding, firing, ticking and serving lines.
import {
  alreadyUpdated,
  countOf,
  portionsOf,
  Refusal,
  type LineState,
  type Order,
  type OrderLine,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { cannot, marked, newsAbout, takeStep, type Before } from '../orders/steps';

export function lineOf(order: Order, lineNo: number): OrderLine {
  const line = order.lines.find((each) => each.lineNo === lineNo);
  if (line) return line;
  if (order.removedLines.some((each) => each.lineNo === lineNo)) throw alreadyUpdated(order);
  throw new Refusal('not_found', 'The order has no such line.');
}

export function describeLines(lines: OrderLine[]): string {
  const [only] = lines;
  return only && lines.length === 1
    ? `${only.qty}× ${only.name}`
    : countOf(portionsOf(lines), 'dish', 'dishes');
}

function verbFor(lines: OrderLine[], state: LineState): string {
  if (state !== 'waiting') return { held: 'Held', done: 'Done', served: 'Served' }[state];
  return lines.some((line) => line.state === 'held') ? 'Fired' : 'Back in the kitchen';
}

interface Marking {
  lineNos: number[];
  state: LineState;
  expectedStates?: LineState[];
}

export function markLines(
  writer: StoreWriter,
  order: Order,
  { lineNos, state, expectedStates }: Marking,
  before?: Pick<Before, 'paidBillId'>,
): Order {
  const changing = [...new Set(lineNos)]
    .map((lineNo) => lineOf(order, lineNo))
    .filter((line) => line.state !== state);
  if (changing.some((line) => expectedStates?.includes(line.state) === false)) {
    throw alreadyUpdated(order);
  }
  const isAway = order.archivedAt !== null || order.state === 'out_for_delivery';
  const isUnanswered = order.state === 'new' && (state === 'done' || state === 'served');
  if (isAway || isUnanswered) throw cannot(order, 'have its lines marked');
  if (changing.length === 0) return order;

  // A cook may have begun on a line that is now to wait.
  const stopped = state === 'held' ? changing.filter((line) => line.state === 'waiting') : [];
  const step = writer.step('marked', `${verbFor(changing, state)}: ${describeLines(changing)}`);
  return takeStep(writer, order, step, {
    lines: order.lines.map((line) =>
      changing.includes(line) ? marked(line, state, writer.at) : line,
    ),
    changes: newsAbout(writer, order, stopped, 'changed', 'not held'),
    before,
  });
}
