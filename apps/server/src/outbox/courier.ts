import { isoOf, MINUTE } from '@roq/domain';
import type { OutboxRow } from '../db/schema';
import { anyOf } from '../db/sql';
import type { Services } from '../services';

const LONGEST_PAUSE = 30_000;
const REJECTED_RETRY = 5 * MINUTE;

/** The receiver works but turned these messages down, so others need not wait behind them. */
export class Rejected extends Error {}

export interface Carrier {
  medium: OutboxRow['medium'];
  batchSize: number;
  /** Longer than `deliver` can take. A dead server's messages are taken over after this. */
  lease: number;
  deliver(messages: OutboxRow[]): Promise<void>;
}

/** Delivers what the outbox owes, at least once: the urgent first, and otherwise in order. */
export class Courier {
  private running?: Promise<void>;
  private wokenAgain = false;
  private failures = 0;
  private pausedUntil = 0;
  private stopped = false;

  constructor(
    private readonly services: Services,
    readonly carrier: Carrier,
  ) {}

  /** Resolves when nothing more is due. It never rejects. */
  wake(): Promise<void> {
    this.wokenAgain = true;
    return (this.running ??= this.drain().finally(() => (this.running = undefined)));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
  }

  private async drain(): Promise<void> {
    const { clock, log } = this.services;
    // A pause that ends further off than the longest one means that the clock was set back.
    const paused = (): boolean =>
      clock.now() < this.pausedUntil && this.pausedUntil - clock.now() <= LONGEST_PAUSE;
    while (this.wokenAgain && !this.stopped && !paused()) {
      this.wokenAgain = false;
      try {
        if (await this.deliverBatch()) this.wokenAgain = true;
        this.failures = 0;
      } catch (error) {
        // The whole medium pauses, so that "Ready" never overtakes a delayed "Order received".
        this.pausedUntil = clock.now() + Math.min(1_000 * 2 ** this.failures++, LONGEST_PAUSE);
        log.warn(
          `Could not send ${this.carrier.medium}, and will retry: ${(error as Error).message}`,
        );
      }
    }
  }

  /** Answers whether more may be due. */
  private async deliverBatch(): Promise<boolean> {
    const now = this.services.clock.now();
    const claimed = await this.claim(now);
    if (claimed.length === 0) return false;
    claimed.sort((a, b) => Number(b.urgent) - Number(a.urgent) || (a.id < b.id ? -1 : 1));
    const parts = [claimed];
    for (let part; (part = parts.shift());) {
      const current = part.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
      try {
        if (current.length > 0) await this.carrier.deliver(current);
        await this.reschedule(part, null);
      } catch (error) {
        if (!(error instanceof Rejected)) {
          await this.reschedule([...part, ...parts.flat()], isoOf(now));
          throw error;
        }
        if (part.length > 1) {
          // Halved until the culprit is alone: one customer's bad token must not hold up an alert.
          parts.unshift(part.slice(0, part.length / 2), part.slice(part.length / 2));
        } else {
          await this.reschedule(part, isoOf(now + REJECTED_RETRY));
          this.services.log.warn(`A ${this.carrier.medium} was turned down: ${error.message}`);
        }
      }
    }
    return claimed.length === this.carrier.batchSize;
  }

  private claim(now: number): Promise<OutboxRow[]> {
    return this.services.database.everyStore
      .with(
        (cte) => cte('due').materialized(),
        (db) =>
          db
            .selectFrom('outbox')
            .select('id')
            .where('medium', '=', this.carrier.medium)
            .where('dueAt', 'is not', null)
            // Nothing is put off for longer than this, unless the clock has been set back since.
            .where((eb) =>
              eb('dueAt', '<=', isoOf(now)).or('dueAt', '>', isoOf(now + 2 * REJECTED_RETRY)),
            )
            .orderBy('urgent', 'desc')
            .orderBy('id')
            .limit(this.carrier.batchSize)
            .forUpdate()
            .skipLocked(),
      )
      .updateTable('outbox')
      .set({ dueAt: isoOf(now + this.carrier.lease) })
      .where('id', 'in', (eb) => eb.selectFrom('due').select('id'))
      .returningAll()
      .execute();
  }

  private async reschedule(messages: OutboxRow[], dueAt: string | null): Promise<void> {
    await this.services.database.everyStore
      .updateTable('outbox')
      .set({ dueAt })
      .where('id', '=', anyOf(messages.map(({ id }) => id)))
      .execute();
  }
}
