import { notAPickupCode, parseCode } from '@roq/domain';

/** Why a scanned text cannot be a pickup code, or null when only the server can tell. */
export function whyNotPickupCode(scanned: string): string | null {
  const code = parseCode(scanned);
  return code?.kind === 'order' ? null : notAPickupCode(code);
}

/** A camera loses a code for a few frames when the hand that holds it shakes. */
const OUT_OF_VIEW = 3000;

/**
 * Tells a code that has just come into view from one that the camera keeps reporting. One that
 * comes while the screen is `busy` waits its turn.
 */
export function createSightings(): (code: string, now: number, busy: boolean) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now, busy) => {
    const fresh = now - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW;
    if (fresh && busy) return false;
    lastSeen.set(code, now);
    return fresh;
  };
}
