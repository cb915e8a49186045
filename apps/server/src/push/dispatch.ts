import { setTimeout as sleep } from 'node:timers/promises';
import type { OutboxRow } from '../db/schema';
import { Courier, type Carrier } from '../outbox/courier';
import { mailCarrier } from '../outbox/mail-carrier';
import type { Services } from '../services';
import { LocalPushGateway } from './local-gateway';
import { pushCarrier } from './push-carrier';
import { RelayPushGateway } from './relay';

// Nobody waits on the local gateway, so a rush shares its look-ups of tokens.
const LOCAL_GATHER_MS = 100;

/** Sends the pushes and mail of committed transactions on their way. */
export class Dispatch {
  readonly localGateway = new LocalPushGateway();
  private readonly pushes: Carrier;
  private readonly couriers: Courier[];
  private readonly unsentLocally: OutboxRow[] = [];
  private sendingLocally: Promise<void> = Promise.resolve();

  constructor(private readonly services: Services) {
    const { database, settings } = services;
    const relay = settings.pushRelay && new RelayPushGateway(settings.pushRelay);
    this.pushes = pushCarrier(database.everyStore, relay ?? this.localGateway);
    // The local gateway cannot be down, so its pushes need no courier to retry them.
    const carriers = [mailCarrier(services), ...(relay ? [this.pushes] : [])];
    this.couriers = carriers.map((carrier) => new Courier(services, carrier));
  }

  committed(messages: OutboxRow[]): void {
    for (const message of messages) {
      const courier = this.couriers.find(({ carrier }) => carrier.medium === message.medium);
      if (courier) void courier.wake();
      else if (this.unsentLocally.push(message) === 1) {
        this.sendingLocally = this.sendingLocally.then(() => this.sendLocally());
      }
    }
  }

  /** Resolves when nothing more is due. It never rejects. */
  async deliverDue(): Promise<void> {
    await Promise.all([this.sendingLocally, ...this.couriers.map((courier) => courier.wake())]);
  }

  async stop(): Promise<void> {
    await Promise.all([this.sendingLocally, ...this.couriers.map((courier) => courier.stop())]);
  }

  private async sendLocally(): Promise<void> {
    await sleep(LOCAL_GATHER_MS);
    await this.pushes
      .deliver(this.unsentLocally.splice(0))
      .catch((error: Error) => this.services.log.warn(`Could not note pushes: ${error.message}`));
  }
}
