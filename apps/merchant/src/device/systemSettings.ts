import { openSettings } from 'expo-linking';

/** Leads to where a refused permission can be given. */
export function openPermissionSettings(): void {
  void openSettings();
}
