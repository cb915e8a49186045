import type { Socket } from 'node:net';
import type { CustomerEvent, DisplayEvent, LinkEvent, MerchantEvent } from '@roq/domain';
import type { WebSocket } from 'ws';
import { corkUntilNextTick } from '../cork';
import type { Topic } from '../db/notices';

// A device this far behind is cut off. It reconnects and refetches, so it loses nothing.
const MOST_BUFFERED_BYTES = 8 * 1024 * 1024;

/** The close code on which a device reconnects at once, and refetches. */
export const TRY_AGAIN = 1013;

export type SocketEvent = MerchantEvent | CustomerEvent | DisplayEvent | LinkEvent;

/** This server's sockets, by topic. */
export class Hub {
  private readonly byTopic = new Map<Topic, Map<WebSocket, Socket>>();

  join(socket: WebSocket, wire: Socket, topics: Topic[]): void {
    for (const topic of topics) {
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Map()).set(socket, wire));
    }
    socket.once('close', () => {
      for (const topic of topics) {
        const sockets = this.byTopic.get(topic);
        sockets?.delete(socket);
        if (sockets?.size === 0) this.byTopic.delete(topic);
      }
    });
  }

  has(topic: Topic): boolean {
    return this.byTopic.has(topic);
  }

  send(topic: Topic, event: SocketEvent, except?: Topic): void {
    const sockets = this.byTopic.get(topic);
    if (!sockets) return;
    const skipped = except && this.byTopic.get(except);
    const message = Buffer.from(JSON.stringify(event));
    for (const [socket, wire] of sockets) {
      if (socket.bufferedAmount > MOST_BUFFERED_BYTES) socket.terminate();
      else if (!skipped?.has(socket)) {
        corkUntilNextTick(wire);
        socket.send(message, { binary: false });
      }
    }
  }

  close(topic: Topic, code?: number): void {
    for (const socket of this.byTopic.get(topic)?.keys() ?? []) socket.close(code);
  }

  /** Each device then signs in afresh and refetches, which also applies any missed revocation. */
  closeAll(code: number): void {
    for (const topic of this.byTopic.keys()) this.close(topic, code);
  }
}
