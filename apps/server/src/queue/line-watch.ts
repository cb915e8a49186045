import type { QueueTicket } from '@roq/domain';
import type { Hub } from '../realtime/hub';
import type { Services } from '../services';
import { customerTicketOf, placesIn, readBoard, readLine } from './line';

/** Keeps door displays and waiting customers up to date. A burst of changes costs one read. */
export class LineWatch {
  private readonly pending = new Map<string, Map<string, QueueTicket>>();
  private readonly reading = new Set<string>();

  constructor(
    private readonly services: Services,
    private readonly hub: Hub,
  ) {}

  changed(storeId: string, ticket?: QueueTicket): void {
    const topics = [
      `displays:${storeId}`,
      `customers:${storeId}`,
      `customer:${ticket?.customerId}`,
    ] as const;
    if (!topics.some((topic) => this.hub.has(topic))) return;
    const tickets = this.pending.get(storeId) ?? new Map<string, QueueTicket>();
    if (ticket) tickets.set(ticket.id, ticket);
    this.pending.set(storeId, tickets);
    if (!this.reading.has(storeId)) void this.drain(storeId);
  }

  private async drain(storeId: string): Promise<void> {
    this.reading.add(storeId);
    for (let changed; (changed = this.pending.get(storeId));) {
      this.pending.delete(storeId);
      await this.broadcast(storeId, changed).catch((error: Error) =>
        this.services.log.warn(
          `Could not send the line to displays and customers: ${error.message}`,
        ),
      );
    }
    this.reading.delete(storeId);
  }

  private async broadcast(storeId: string, changed: Map<string, QueueTicket>): Promise<void> {
    const reader = await this.services.database.readStore(storeId);
    const line = await readLine(reader);
    const displays = `displays:${storeId}` as const;
    if (this.hub.has(displays))
      this.hub.send(displays, { type: 'board', data: await readBoard(reader, line) });
    for (const ticket of line.waiting) changed.set(ticket.id, ticket);
    const followed = [...changed.values()].filter(({ customerId }) =>
      this.hub.has(`customer:${customerId}`),
    );
    if (followed.length === 0) return;
    const places = await placesIn(reader, line);
    for (const ticket of followed) {
      const data = customerTicketOf(ticket, places.get(ticket.id));
      this.hub.send(`customer:${ticket.customerId}`, { type: 'ticket', data });
    }
  }
}
