import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage, persistIn } from '@/device/storage';

/** How this device behaves, whoever is signed in. Change one with `usePreferences.setState`. */
interface Preferences {
  /** From 0 to 1. */
  alarmVolume: number;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ alarmVolume: 1 }), {
    name: 'preferences',
    storage: persistIn(deviceStorage),
  }),
);
