import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';
// Not from expo-constants, whose web build keeps the version that Metro first cached.
import manifest from '../../package.json';

/** Kept beside each copy of the server's records, since another release's may lack fields. */
export const release = manifest.version;

/** What belongs to the device, and outlives a sign-out: the server's address, the volume. */
export const deviceStorage = createMMKV({ id: 'device' });

/** What belongs to the signed-in account, and is wiped at sign-out: the last data, drafts. */
export const accountStorage = createMMKV({ id: 'account' });

/** The `storage` option of zustand's `persist`. */
export function persistIn<State>(storage: typeof deviceStorage): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => ({
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  }));
}
