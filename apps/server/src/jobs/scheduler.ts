import { HOUR, MINUTE } from '@roq/domain';
import { sendStartedAnnouncements } from '../announcements/publishing';
import { letOthersIn, type Steps } from '../db/steps';
import { sweepPhotos } from '../media/photos';
import { putDishesBackOnSale } from '../menu/resting';
import { remindOfNewOrders } from '../orders/reminders';
import type { Dispatch } from '../push/dispatch';
import { expireOldTickets } from '../queue/expiry';
import { rebuildStaleDays } from '../reports/day-sums';
import type { Services } from '../services';
import type { Storage } from '../storage/open';
import { emptyDeletedStores } from '../store-setup/purge';
import { endIdleSittings } from '../tables/leaving';
import { prune } from './prune';
import { ownerWarner } from './warn-owners';

const TICK = 2_000;
const STEPS_WORTH_LOGGING = 50;

// Each finds what is due in the database and checks again under the store's lock, so a restart
// loses nothing, and several servers can run them at once.
const EVERY_TICK = [
  remindOfNewOrders,
  putDishesBackOnSale,
  expireOldTickets,
  endIdleSittings,
  sendStartedAnnouncements,
];

type LongJob = [job: (services: Services) => Steps, every: number];

export class Scheduler {
  private timer?: NodeJS.Timeout;
  private short?: Promise<void>;
  private long?: Promise<void>;
  private stopped = false;
  // These run beside the others, so that however long they take, no reminder is late.
  private readonly longJobs: LongJob[] = [
    [ownerWarner(), MINUTE],
    [emptyDeletedStores, 0],
    [prune, HOUR],
    [sweepPhotos, HOUR],
    [rebuildStaleDays, HOUR],
  ];
  private readonly lastRuns = new Map<object, number>();

  constructor(
    private readonly services: Services,
    private readonly dispatch: Dispatch,
    private readonly storage: Storage,
  ) {}

  start(): void {
    const tick = (): void => {
      // Not awaited: a slow mail server must not delay a reminder.
      void this.dispatch.deliverDue();
      this.short ??= this.runShortJobs().finally(() => (this.short = undefined));
      this.long ??= this.runLongJobs().finally(() => (this.long = undefined));
    };
    this.timer = setInterval(tick, TICK);
    tick();
  }

  async runDue(): Promise<void> {
    await this.runShortJobs();
    await this.runLongJobs();
    await this.dispatch.deliverDue();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await Promise.all([this.short, this.long]);
    await this.dispatch.stop();
  }

  private async runShortJobs(): Promise<void> {
    for (const job of EVERY_TICK) await this.logFailure(job.name, job(this.services));
  }

  private async runLongJobs(): Promise<void> {
    for (const [job, every] of this.longJobs) {
      const now = this.services.clock.now();
      if (Math.abs(now - (this.lastRuns.get(job) ?? -Infinity)) < every) continue;
      this.lastRuns.set(job, now);
      await this.logFailure(job.name, this.step(job.name, job(this.services)));
    }
  }

  private async step(name: string, steps: Steps): Promise<void> {
    let taken = 0;
    while (!this.stopped && !(await steps.next()).done) {
      taken++;
      // `runDue` has nobody to make way for.
      if (!this.timer) continue;
      await letOthersIn();
      await this.storage.settle();
      await letOthersIn();
    }
    if (taken >= STEPS_WORTH_LOGGING) this.services.log.info(`${name} ended after ${taken} steps.`);
  }

  private logFailure(name: string, work: Promise<void>): Promise<void> {
    return work.catch((error: Error) =>
      this.services.log.warn(`${name} failed, and will run again: ${error.message}`),
    );
  }
}
