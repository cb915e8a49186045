import {
  billIdsOf,
  billLinesOf,
  splitTotals,
  sumOf,
  sumOfTotals,
  type Bill,
  type Order,
} from '@roq/domain';
import { useOpenBills } from '@/api/lists';
import { useMoney } from '@/api/store';

/** The order's part of its open bills, with their charges. With none, the sum of its lines. */
export function amountOwed(order: Order, openBills: Bill[], currency: string): number {
  const ids = billIdsOf(order);
  const bills = openBills.filter(({ id }) => ids.includes(id));
  if (bills.length === 0) return order.totalCents;
  return sumOf(bills, (bill) => {
    const part = sumOfTotals(billLinesOf(bill.id, [order]));
    return part >= bill.subtotalCents
      ? bill.totalCents
      : splitTotals(bill, part, currency)[1].totalCents;
  });
}

export function useAmountOwed(order: Order): number {
  const { currency } = useMoney();
  return useOpenBills((bills) => amountOwed(order, bills, currency)).data ?? order.totalCents;
}
