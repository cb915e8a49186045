import type { Order } from '@roq/domain';
import { useKitchenInFront } from '@/components/kitchen/inFront';
import { goToTab } from '@/lib/navigation';
import { turnBoardTo, useBoard } from '@/state/board';

/**
 * Opens the board where the oldest new order is the first card. A board on All stays on All, and
 * a cook stays in the kitchen view if the order is there.
 */
export function showOrder(order: Order | undefined, wide = false): void {
  if (order && useKitchenInFront.getState()?.reveal(order.id)) return;
  const { segment } = useBoard.getState();
  const showsAll = wide && (segment ?? 'all') === 'all';
  turnBoardTo(showsAll ? 'all' : (order?.channel ?? segment));
  goToTab('/orders');
}
