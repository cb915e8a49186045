import { router } from 'expo-router';
import { signOut } from '@/api/account';
import { confirm } from '@/components/ui';
import { becomeDisplay, stopBeingDisplay } from '@/state/display';

/** A device at the door is in anyone's reach, so it gives up its session first. */
export async function handOverToDisplay(token: string): Promise<void> {
  signOut();
  becomeDisplay(token);
  router.replace('/display');
}

export const HAND_OVER_WARNING =
  'This device is signed out and stops ringing for orders, so that nobody at the door can reach the console. To take it back, hold a finger on the display for three seconds.';

export const HOLD_TO_LEAVE = 3_000;

/** Leads only to Sign in. */
export function leaveDisplay(): void {
  stopBeingDisplay();
  // The router ignores a guarded route, and this one's guard lifts with the next render.
  setTimeout(() => router.replace('/sign-in'));
}

export async function askToLeaveDisplay(): Promise<void> {
  const agreed = await confirm({
    title: 'Stop showing the queue?',
    message: 'To show it again, this device will need a link from the owner.',
    confirmLabel: 'Stop',
    destructive: true,
  });
  if (agreed) leaveDisplay();
}
