// A browser has no keychain. The console's content policy keeps other scripts away from these.
export const tokenVault = {
  read: (slot: string): string | null => localStorage.getItem(`token.${slot}`),
  write: (slot: string, token: string): void => localStorage.setItem(`token.${slot}`, token),
  erase: (slot: string): void => localStorage.removeItem(`token.${slot}`),
};
