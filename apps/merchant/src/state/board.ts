import type { Channel } from '@roq/domain';
import { create } from 'zustand';
import { onLeavingStore } from './account';

export type Segment = Channel | 'all' | 'tables';

/** What the Orders tab shows. The alarm bar steers it from any screen. */
interface Board {
  /** Null until one is chosen. */
  segment: Segment | null;
  /** Null while the search field is closed. */
  query: string | null;
  /** Rises each time that the board is asked to start again from its top. */
  visit: number;
}

export const useBoard = create<Board>(() => ({ segment: null, query: null, visit: 0 }));

onLeavingStore(() => useBoard.setState(useBoard.getInitialState()));

/** Shows the top of a segment, where its oldest new order is. */
export function turnBoardTo(segment: Board['segment']): void {
  useBoard.setState(({ visit }) => ({ segment, query: null, visit: visit + 1 }));
}
