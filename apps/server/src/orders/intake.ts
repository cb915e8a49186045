// Orders that arrive together share one transaction, and so one set of round trips and one sync.
// An order never waits for company: a batch is whatever came in while the last one was committing.
import { Refusal, type Order } from '@roq/domain';
import type { Database } from '../db/database';
import { placeOrders, type Placement } from './place';

const LARGEST_BATCH = 64;
// Two keep both the server and the database busy, and more would only make the batches smaller.
// Another starts beside one that has stalled, so that a store whose lock is held does not hold up
// all the others.
const BATCHES_UNDER_WAY = 2;
const STALLED_AFTER = 50;
const MOST_BATCHES = 6;

interface Waiting {
  placement: Placement;
  resolve(order: Order): void;
  reject(error: unknown): void;
}

export class OrderIntake {
  private waiting: Waiting[] = [];
  private readonly busyStores = new Set<string>();
  private running = 0;
  private stalled = 0;
  private scheduled = false;

  constructor(private readonly database: Database) {}

  /** Resolves once the order is committed. */
  place(placement: Placement): Promise<Order> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ placement, resolve, reject });
      this.schedule();
    });
  }

  private schedule(): void {
    const hasRoom = this.running - this.stalled < BATCHES_UNDER_WAY && this.running < MOST_BATCHES;
    if (this.scheduled || !hasRoom || this.waiting.length === 0) return;
    this.scheduled = true;
    setImmediate(() => {
      this.scheduled = false;
      const batch = this.waiting
        .filter(({ placement }) => !this.busyStores.has(placement.storeId))
        .slice(0, LARGEST_BATCH);
      if (batch.length === 0) return;
      this.waiting = this.waiting.filter((each) => !batch.includes(each));
      void this.run(batch);
    });
  }

  private async run(batch: Waiting[]): Promise<void> {
    const placements = batch.map(({ placement }) => placement);
    this.running++;
    for (const { storeId } of placements) this.busyStores.add(storeId);
    let hasStalled = false;
    const watch = setTimeout(() => {
      hasStalled = true;
      this.stalled++;
      this.schedule();
    }, STALLED_AFTER);
    try {
      const outcomes = await placeOrders(this.database, placements);
      outcomes.forEach((outcome, index) =>
        outcome instanceof Refusal ? batch[index]?.reject(outcome) : batch[index]?.resolve(outcome),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    clearTimeout(watch);
    if (hasStalled) this.stalled--;
    this.running--;
    for (const { storeId } of placements) this.busyStores.delete(storeId);
    this.schedule();
  }
}
