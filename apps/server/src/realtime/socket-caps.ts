// Bounds the sockets that one caller or one address holds. The oldest gives way to the newest, so
// neither a stranger's sockets nor a phone's own dead ones can keep anybody out.
import type { WebSocket } from 'ws';

/** The close code after which a device waits before it reconnects. */
const TOO_MANY = 4429;

const MOST = {
  /** Of one address, that have not said who they are. */
  unnamed: 200,
  /** Of all the customers on one address, which can be a full dining room. */
  room: 400,
  customer: 5,
  /** Of one member's session or one display: a browser's tabs share a token. */
  device: 20,
};

export class SocketCaps {
  private readonly held = new Map<string, Set<WebSocket>>();

  constructor(private readonly enabled: boolean) {}

  /** Counts a socket until it closes, or the answer is called. */
  count(socket: WebSocket, kind: keyof typeof MOST, whose: string): () => void {
    const key = `${kind} ${whose}`;
    const sockets = this.held.get(key) ?? new Set();
    const release = (): void => {
      if (sockets.delete(socket) && sockets.size === 0) this.held.delete(key);
    };
    this.held.set(key, sockets.add(socket));
    socket.once('close', release);
    const [oldest = socket] = sockets;
    if (this.enabled && sockets.size > MOST[kind]) {
      sockets.delete(oldest);
      oldest.close(TOO_MANY);
      // It may never answer the closing handshake.
      oldest.terminate();
    }
    return release;
  }
}
