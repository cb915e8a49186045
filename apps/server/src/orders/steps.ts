// The one way in which an order's state and lines change: each follows the other, the history is
// kept with what an undo needs, and the customer is told.
import {
  isCooked,
  isoOf,
  isServed,
  lineStateAfter,
  linesIn,
  MINUTE,
  ORDER_STATE_LABELS,
  Refusal,
  statesAfterLines,
  totalOf,
  type KitchenChange,
  type LineState,
  type Order,
  type OrderHistoryStep,
  type OrderLine,
  type OrderState,
  type Step,
} from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';
import { pushStage } from './pushes';
import { noteAnswered } from './reminders';

export type Before = NonNullable<OrderHistoryStep['before']>;

export interface OrderChange extends Partial<Fields<'order'>> {
  /** Those that a button asks for. Any that the lines call for come after them. */
  states?: OrderState[];
  /** More for an undo to restore, or null for a step that cannot be taken back. */
  before?: Partial<Before> | null;
}

export function cannot(order: Order, action: string): Refusal {
  const state = ORDER_STATE_LABELS[order.state].toLowerCase();
  return new Refusal(
    'invalid_transition',
    `Order #${order.number} is ${state}, so it cannot ${action}.`,
  );
}

export function promisedTime({ now, store }: Pick<StoreReader, 'now' | 'store'>): string {
  return isoOf(now + store.prepMinutes * MINUTE);
}

export function marked(line: OrderLine, state: LineState, at: string): OrderLine {
  return line.state === state ? line : { ...line, state, since: at };
}

/** Takes an order through the states that are asked for, and then those that its lines call for. */
export function runStates(
  order: Pick<Order, 'channel' | 'state' | 'lines' | 'paid'>,
  asked: OrderState[],
  at: string,
): { states: OrderState[]; lines: OrderLine[] } {
  const begun: OrderState[] = order.state === 'new' ? [] : ['accepted'];
  const lines = [...begun, ...asked].reduce(
    (each, state) => each.map((line) => marked(line, lineStateAfter(line, state), at)),
    order.lines,
  );
  const states = [
    ...asked,
    ...statesAfterLines({ ...order, lines, state: asked.at(-1) ?? order.state }),
  ];
  const state = states.at(-1) ?? order.state;
  const handedOver = order.channel === 'dine_in' && state === 'ready' && isServed({ lines });
  if (order.paid && handedOver) states.push('completed', 'archived');
  return { states, lines };
}

/** Lines that start when nothing else is cooking get a promise of their own. */
function dueAfter(writer: StoreWriter, order: Order, lines: OrderLine[]): string | null {
  if (order.dueAt === null) return null;
  const begun = new Set(order.lines.filter(isCooked).map(({ lineNo }) => lineNo));
  const starts = linesIn({ lines }, 'waiting').some(({ lineNo }) => !begun.has(lineNo));
  if (!starts || linesIn(order, 'waiting').length > 0) return order.dueAt;
  const promised = promisedTime(writer);
  return promised > order.dueAt ? promised : order.dueAt;
}

export function historyWith(
  writer: StoreWriter,
  order: Order,
  states: OrderState[],
): Order['history'] {
  const byMemberId = writer.actor?.member.id ?? null;
  return [...order.history, ...states.map((state) => ({ state, at: writer.at, byMemberId }))];
}

export function takeStep(
  writer: StoreWriter,
  given: Order,
  step: Step,
  { states: asked = [], before = {}, ...changes }: OrderChange,
): Order {
  const order = writer.latest(given);
  const { states, lines } = runStates({ ...order, ...changes }, asked, writer.at);
  const state = states.at(-1) ?? order.state;
  const stateNow = new Map(lines.map((line) => [line.lineNo, line.state]));
  const marks = order.lines
    .filter((line) => line.state !== (stateNow.get(line.lineNo) ?? line.state))
    .map(({ lineNo, state, since }) => ({ lineNo, state, since }));
  const restores = before && {
    before: { state: order.state, dueAt: order.dueAt, marks, ...before },
  };

  const changed = writer.update('order', order, {
    dueAt: dueAfter(writer, order, lines),
    ...changes,
    lines,
    totalCents: totalOf(lines),
    state,
    history: historyWith(writer, order, states),
    steps: [...order.steps, { ...step, ...restores }],
    archivedAt: state === 'archived' || state === 'cancelled' ? writer.at : null,
  });
  for (const each of states) pushStage(writer, changed, each);
  if (order.state === 'new' && state !== 'new') noteAnswered(writer);
  return changed;
}

/** The order's unseen changes, with one more for each station that makes one of these lines. */
export function newsAbout(
  writer: StoreWriter,
  order: Order,
  lines: OrderLine[],
  kind: KitchenChange['kind'],
  was = '',
): KitchenChange[] {
  // Nobody has begun on a new order, so its ticket is simply read as it stands.
  if (order.state === 'new') return order.changes;
  const news = new Map<string, KitchenChange>();
  for (const { station, state, lineNo: ofLine } of lines) {
    if (station === null || state === 'served') continue;
    const lineNo = kind === 'moved' ? null : ofLine;
    news.set(`${lineNo} ${station}`, {
      id: writer.nextId(),
      station,
      kind,
      at: writer.at,
      lineNo,
      was,
    });
  }
  return [...order.changes, ...news.values()];
}
