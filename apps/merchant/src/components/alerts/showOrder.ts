import type { Order } from '@roq/domain';
import { goToTab } from '@/lib/navigation';
import { turnBoardTo, useBoard } from '@/state/board';

/** Opens the board where the oldest new order is the first card. A board on All stays on All. */
export function showOrder(order: Order | undefined, wide = false): void {
  const { segment } = useBoard.getState();
  const showsAll = wide && (segment ?? 'all') === 'all';
  turnBoardTo(order && !showsAll ? order.channel : segment);
  goToTab('/orders');
}
