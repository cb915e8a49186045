// A tick is laid over the cached order until the server has answered. The cache holds only what
// the server said, so rolling back is lifting the overlay.
import type { LineState, Order, OrderLine } from '@roq/domain';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

interface Mark {
  lineNos: number[];
  state: LineState;
}

/** By order, the oldest first. */
const useUnconfirmed = create<Record<string, Mark[] | undefined>>(() => ({}));

export async function showMarksUntil(
  answered: Promise<unknown>,
  orderId: string,
  lines: OrderLine[],
  state: LineState,
): Promise<unknown> {
  const mark = { lineNos: lines.map(({ lineNo }) => lineNo), state };
  useUnconfirmed.setState((all) => ({ [orderId]: [...(all[orderId] ?? []), mark] }));
  const answer = await answered;
  // Behind the cache's own update, or the old state would show for a frame.
  notifyManager.schedule(() =>
    useUnconfirmed.setState(({ [orderId]: marks = [], ...others }) => {
      const left = marks.filter((other) => other !== mark);
      return left.length > 0 ? { ...others, [orderId]: left } : others;
    }, true),
  );
  return answer;
}

/** The order as it should be shown. Only the callers for this order render at a tick. */
export function useShownOrder(order: Order): Order {
  const marks = useUnconfirmed((all) => all[order.id]);
  if (!marks) return order;
  const lines = order.lines.map((line) => {
    const mark = marks.findLast(({ lineNos }) => lineNos.includes(line.lineNo));
    return mark ? { ...line, state: mark.state } : line;
  });
  return { ...order, lines };
}
