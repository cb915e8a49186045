import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for alerts, and never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

type Slot = 'session' | 'display' | 'signedOut';

export const tokenVault = {
  read(slot: Slot): string | null {
    try {
      return SecureStore.getItem(slot, options);
    } catch {
      // A keystore that cannot decrypt would otherwise crash every start. Signing in replaces it.
      return null;
    }
  },
  write: (slot: Slot, token: string): void => SecureStore.setItem(slot, token, options),
  erase: (slot: Slot): void => void SecureStore.deleteItemAsync(slot, options),
};
