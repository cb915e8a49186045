import { create } from 'zustand';
import { deviceStorage } from '@/device/storage';
import { tokenVault } from '@/device/tokenVault';

// The iOS keychain outlives an uninstall, so the token counts only beside this mark.
const MARK = 'isDisplay';

/** Set while this device is a door display. */
export const useDisplayToken = create<string | null>(() =>
  deviceStorage.contains(MARK) ? tokenVault.read('display') : null,
);

export function becomeDisplay(token: string): void {
  tokenVault.write('display', token);
  deviceStorage.set(MARK, true);
  useDisplayToken.setState(token, true);
}

export function stopBeingDisplay(): void {
  tokenVault.erase('display');
  deviceStorage.remove(MARK);
  useDisplayToken.setState(null, true);
}
