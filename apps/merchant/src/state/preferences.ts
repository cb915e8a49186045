import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage, persistIn } from '@/device/storage';

export type Job = 'everything' | 'floor' | 'kitchen' | 'door';

/** How this device behaves, whoever is signed in. Change one with `usePreferences.setState`. */
interface Preferences {
  /** From 0 to 1. */
  alarmVolume: number;
  job: Job;
  /** Those that its kitchen view shows. With none, it shows them all. */
  stations: string[];
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ alarmVolume: 1, job: 'everything', stations: [] }), {
    name: 'preferences',
    storage: persistIn(deviceStorage),
  }),
);
