// Devices show the store's time, whatever their own clock and zone say.
import { zoneFromOffsets, type Zone, type ZoneOffset } from '@roq/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { accountStorage, persistIn } from '@/device/storage';

interface Clock {
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  skew: number;
  offsets: ZoneOffset[];
}

export const useClock = create<Clock>()(
  persist((): Clock => ({ skew: 0, offsets: [] }), {
    name: 'clock',
    storage: persistIn(accountStorage),
  }),
);

export function serverNow(): number {
  return Date.now() + useClock.getState().skew;
}

const zones = new WeakMap<ZoneOffset[], Zone>();

export function zoneOf({ offsets }: Clock): Zone {
  const zone = zones.get(offsets) ?? zoneFromOffsets(offsets);
  zones.set(offsets, zone);
  return zone;
}
