// Who gave a discount or put a dish on the house is in the steps of the bill on which they did.
import { billLinesOf, type Bill, type Order, type Step, type StepKind } from '@roq/domain';
import type { Billing } from './billing';

type Sought = [kind: StepKind, reason: string, dish?: string];

/** A joint discount's reason is made of those of its parts. */
export function stepBehind(steps: Step[], ...[kind, reason, dish = '']: Sought): Step | undefined {
  return steps.findLast(
    (step) => step.kind === kind && reason.includes(step.reason ?? '') && step.text.includes(dish),
  );
}

/** Copies those steps from the party that `orders` have left to the bill that they are on now. */
export function carryReasons({ writer, bills }: Billing, to: Bill, orders: Order[]): void {
  const { id, discount, steps } = writer.latest(to);
  const lines = billLinesOf(
    id,
    orders.map((order) => writer.latest(order)),
  );
  const sought = lines.flatMap(({ compReason, name }): Sought[] =>
    compReason === null ? [] : [['comped', compReason, name]],
  );
  if (discount) sought.push(['discounted', discount.reason]);
  const left = bills.flatMap((bill) => bill.steps);
  const carried = sought
    .filter((each) => !stepBehind(steps, ...each))
    .flatMap((each) => stepBehind(left, ...each) ?? []);
  if (carried.length > 0) writer.update('bill', to, { steps: [...new Set(carried), ...steps] });
}
