// A tap acts only on what the user saw. Just before the screen may change, this notes where each
// control stands and what it means. For a moment afterwards, a tap must agree with that note.
import { create } from 'zustand';

/** How long a hand takes to notice a change. It also outlasts the gap in a double tap. */
export const GLANCE = 500;
/** A control that moves by less is still under the finger. */
const NUDGE = 12;
/** The halves of a double tap land at most this far apart. */
const FINGER = 44;

export interface Point {
  x: number;
  y: number;
}

/** A control's centre, and what a tap on it would do. */
export interface Sighting extends Point {
  meaning: string;
}

export interface Control {
  /** Undefined while the control is covered, or on a screen that is not shown. */
  look: () => Sighting | undefined;
}

interface Tap extends Point {
  control: Control;
}

interface Snapshot {
  shown: Map<Control, Sighting | undefined>;
  /** Set when a tap made the change. The user expects that one, so only that spot is guarded. */
  cause?: Tap;
}

export const controls = new Set<Control>();
const recent = new Set<Snapshot>();
let drawing = false;

function takeSnapshot(cause?: Tap): void {
  const snapshot: Snapshot = { shown: new Map(), cause };
  for (const control of controls) snapshot.shown.set(control, control.look());
  recent.add(snapshot);
  drawing = true;
  // The glance starts once the change is drawn, which takes a while on a slow phone.
  setTimeout(() => {
    drawing = false;
    setTimeout(() => recent.delete(snapshot), GLANCE);
  });
}

/** Call it before anything but a tap changes the screen. Server data already does. */
export function beforeScreenChange(): void {
  if (!drawing) takeSnapshot();
}

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function agrees({ shown, cause }: Snapshot, tap: Tap, repeats: boolean): boolean {
  if (cause?.control === tap.control && !repeats) return false;
  if (cause && distance(cause, tap) > FINGER) return true;
  // What lay under a control that its own tap took away was not aimed at.
  if (cause && !controls.has(cause.control)) return false;
  const [before, now] = [shown.get(tap.control), tap.control.look()];
  return !!before && !!now && before.meaning === now.meaning && distance(before, now) <= NUDGE;
}

/** True from a tap until the finger has been away for two glances. */
export const useTapping = create<boolean>(() => false);
let pause: ReturnType<typeof setTimeout> | undefined;

/** Whether this tap may act. */
export function admitTap(tap: Tap, repeats: boolean): boolean {
  if (![...recent].every((snapshot) => agrees(snapshot, tap, repeats))) return false;
  takeSnapshot(tap);
  useTapping.setState(true, true);
  clearTimeout(pause);
  pause = setTimeout(() => {
    beforeScreenChange();
    useTapping.setState(false, true);
  }, 2 * GLANCE);
  return true;
}

/** Forgets what was on screen, as when the app starts. */
export function resetTapGuard(): void {
  recent.clear();
  drawing = false;
  useTapping.setState(false, true);
}
