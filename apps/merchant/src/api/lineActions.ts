// Changes to a line that the kitchen already has. Each names the line as it was shown.
import type { LineRemoval, Order, OrderLine } from '@roq/domain';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { useOrderStep } from './orderActions';
import type { Action } from './useAction';

export interface LineFields {
  qty: number;
  note: string;
  optionIds: string[];
}

export function fieldsOf({ qty, note, options }: OrderLine): LineFields {
  return { qty, note, optionIds: options.map(({ id }) => id) };
}

interface LineChange {
  line: OrderLine;
  change: Partial<LineFields>;
}

export function useChangeLine(id: string): Action<LineChange, Order> {
  return useOrderStep(({ line, change }: LineChange) => {
    const shown = Object.entries(fieldsOf(line)).filter(([field]) => field in change);
    return api.orders.changeLine({
      params: { id, lineNo: line.lineNo },
      body: { ...change, expected: Object.fromEntries(shown) },
    });
  });
}

export function useRemovePortions(id: string): Action<LineRemoval, Order> {
  return useOrderStep(
    (body: LineRemoval, once) => api.orders.removeLine({ params: { id }, body, ...once }),
    ({ code }) => {
      // Another device removed the rest. With the order as it is now, Cancel is offered.
      if (code === 'last_line') void queryClient.invalidateQueries();
    },
  );
}
