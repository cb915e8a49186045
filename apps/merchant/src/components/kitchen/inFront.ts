import { create } from 'zustand';

interface KitchenInFront {
  /** Scrolls to an order. False if the view does not hold it. */
  reveal: (orderId: string) => boolean;
}

/** Null unless the kitchen view is the screen that shows. */
export const useKitchenInFront = create<KitchenInFront | null>(() => null);
