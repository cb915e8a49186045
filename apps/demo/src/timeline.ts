// Plays many guests' visits side by side, by moving the server's clock from one step to the next.
import { MINUTE } from '@roq/domain';

/** The server's clock, which can be held in the past. */
export class DemoClock {
  constructor(private heldAt: number | null) {}

  now(): number {
    return this.heldAt ?? Date.now();
  }

  hold(instant: number | null): void {
    this.heldAt = instant;
  }
}

/** It yields the minutes until its next step. */
export type Story<Result = void> = AsyncGenerator<number, Result>;

export interface Cue {
  at: number;
  story: Story;
}

/** A story that is not over by `end` stays as far as it got, for the user to carry on. */
export async function play(clock: DemoClock, cues: Cue[], end = Infinity): Promise<void> {
  const waiting = [...cues];
  for (;;) {
    const next = waiting.sort((a, b) => a.at - b.at).shift();
    if (!next || next.at > end) return;
    clock.hold(next.at);
    const { done, value } = await next.story.next();
    if (!done) waiting.push({ ...next, at: next.at + value * MINUTE });
  }
}
