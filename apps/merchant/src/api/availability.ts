// A change of availability shows at once, laid over the cached dish until the server has answered.
// The cache itself holds only what the server said, so rolling back is lifting the overlay.
import type { ApiError } from '@roq/client';
import {
  changeAvailability,
  type Availability,
  type MenuItem,
  type MenuItemChange,
} from '@roq/domain';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { inTurn } from '@/sync/inTurn';
import { dropRecord, putRecords } from '@/sync/records';

type AvailabilityChange = Pick<MenuItemChange, 'onSale' | 'untilNextOpeningDay'>;

const useUnconfirmed = create<Record<string, Availability | undefined>>(() => ({}));

/** The dish as it should be shown. Only the callers for this dish render when it is toggled. */
export function useShownDish(dish: MenuItem): MenuItem {
  const unconfirmed = useUnconfirmed((byDish) => byDish[dish.id]);
  return unconfirmed ? { ...dish, ...unconfirmed } : dish;
}

/** Resolves to whether the server took the change. */
export async function setAvailability(shown: MenuItem, body: AvailabilityChange): Promise<boolean> {
  const { id, name } = shown;
  const hoped = changeAvailability(shown, body.untilNextOpeningDay ? { onSale: false } : body);
  useUnconfirmed.setState({ [id]: hoped });
  try {
    putRecords('menuItem', [
      await inTurn(id, () => api.menuItems.update({ params: { id }, body })),
    ]);
    return true;
  } catch (error) {
    const { code, message } = error as ApiError;
    if (code === 'not_found') dropRecord('menuItem', id);
    haptics.error();
    const outcome = code === 'unreachable' ? 'may not have changed' : 'was not changed';
    toast.error(`${name} ${outcome}`, { detail: message });
    return false;
  } finally {
    // In the batch that delivers the cache's update, or the old state would show for a frame.
    notifyManager.schedule(() => {
      if (useUnconfirmed.getState()[id] === hoped) useUnconfirmed.setState({ [id]: undefined });
    });
  }
}
