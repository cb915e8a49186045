// Which bill each portion is on. A line's shares say so, and a bill's lines are read from them.
import type { BillLine } from '../schemas/bill';
import type { Share } from '../schemas/line';
import type { Order } from '../schemas/order';

/** The oldest first. */
export function billIdsOf({ lines }: Pick<Order, 'lines'>): string[] {
  return [...new Set(lines.flatMap(({ shares }) => shares.map(({ billId }) => billId)))].sort();
}

/** Every order of an open bill is an open order, so a device can show it from its own lists. */
export function billLinesOf(billId: string, orders: Order[]): BillLine[] {
  return orders.flatMap(({ id: orderId, lines }) =>
    lines.flatMap(({ lineNo, itemId, name, options, priceCents, shares }) =>
      shares
        .filter((share) => share.billId === billId)
        .map(({ qty, compReason }) => ({
          orderId,
          lineNo,
          itemId,
          name,
          options: options.map((option) => option.name),
          priceCents,
          qty,
          compReason,
          totalCents: compReason === null ? priceCents * qty : 0,
        })),
    ),
  );
}

/** Joins the shares that are alike, and drops the empty ones. */
export function tidyShares(shares: Share[]): Share[] {
  const tidy = new Map<string, Share>();
  for (const share of shares) {
    const key = JSON.stringify([share.billId, share.compReason]);
    tidy.set(key, { ...share, qty: share.qty + (tidy.get(key)?.qty ?? 0) });
  }
  return [...tidy.values()].filter(({ qty }) => qty > 0);
}

/** Takes `qty` portions from the shares in `from`, in that order. Null if they hold too few. */
export function takeShares(
  shares: Share[],
  from: Share[],
  qty: number,
): { taken: Share[]; left: Share[] } | null {
  let wanted = qty;
  const taken = from.map((share) => {
    const some = Math.min(share.qty, wanted);
    wanted -= some;
    return { ...share, qty: some };
  });
  if (wanted > 0) return null;
  const given = taken.map((share) => ({ ...share, qty: -share.qty }));
  return { taken: tidyShares(taken), left: tidyShares([...shares, ...given]) };
}
