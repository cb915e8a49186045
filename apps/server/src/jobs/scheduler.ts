import { HOUR } from '@roq/domain';
import { sendStartedAnnouncements } from '../announcements/publishing';
import { sweepPhotos } from '../media/photos';
import { putDishesBackOnSale } from '../menu/dishes';
import { remindOfNewOrders } from '../orders/reminders';
import type { Dispatch } from '../push/dispatch';
import { expireOldTickets } from '../queue/calling';
import type { Services } from '../services';
import { prune } from './prune';

const TICK = 2_000;

// Each finds what is due in the database and checks again under the store's lock, so a restart
// loses nothing, and several servers can run them at once.
const EVERY_TICK = [
  remindOfNewOrders,
  putDishesBackOnSale,
  expireOldTickets,
  sendStartedAnnouncements,
];
const HOURLY = [prune, sweepPhotos];

export class Scheduler {
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;
  private lastHourly = -Infinity;

  constructor(
    private readonly services: Services,
    private readonly dispatch: Dispatch,
  ) {}

  start(): void {
    const tick = (): void => {
      // Not awaited: a slow mail server must not delay a reminder.
      void this.dispatch.deliverDue();
      this.running ??= this.runJobs().finally(() => (this.running = undefined));
    };
    this.timer = setInterval(tick, TICK);
    tick();
  }

  async runDue(): Promise<void> {
    await this.runJobs();
    await this.dispatch.deliverDue();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.running;
    await this.dispatch.stop();
  }

  private async runJobs(): Promise<void> {
    const { clock, log } = this.services;
    const hourly = Math.abs(clock.now() - this.lastHourly) >= HOUR;
    if (hourly) this.lastHourly = clock.now();
    for (const job of hourly ? [...EVERY_TICK, ...HOURLY] : EVERY_TICK) {
      await job(this.services).catch((error: Error) =>
        log.warn(`${job.name} failed, and will run again: ${error.message}`),
      );
    }
  }
}
