// Browsers refuse to vibrate before the first tap, and only the alarm is worth a buzz there.
function warning(): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.([120, 80, 120]);
}

function still(): void {}

export const haptics = { tap: still, success: still, warning, error: still };
