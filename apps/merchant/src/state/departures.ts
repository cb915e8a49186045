import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { accountStorage, persistIn } from '@/device/storage';
import { onLeavingStore } from './account';

interface Departures {
  /** Orders that left the board while they were cooking, and may need a notice. */
  ids: string[];
}

export const useDepartures = create<Departures>()(
  persist((): Departures => ({ ids: [] }), {
    name: 'departures',
    storage: persistIn(accountStorage),
  }),
);

onLeavingStore(() => useDepartures.setState({ ids: [] }));

const cancelledHere = new Set<string>();

/** Whoever cancels an order needs no notice of it. The event can outrun the request's answer. */
export async function expectCancellation<T>(id: string, cancel: () => Promise<T>): Promise<T> {
  cancelledHere.add(id);
  try {
    return await cancel();
  } catch (error) {
    cancelledHere.delete(id);
    throw error;
  }
}

export function noteDepartures(departed: string[]): void {
  const news = departed.filter((id) => !cancelledHere.delete(id));
  if (news.length === 0) return;
  useDepartures.setState(({ ids }) => ({ ids: [...new Set([...ids, ...news])] }));
}

export function forgetDepartures(seen: string[]): void {
  useDepartures.setState(({ ids }) => ({ ids: ids.filter((id) => !seen.includes(id)) }));
}
