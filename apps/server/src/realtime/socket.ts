import type { Socket } from 'node:net';
import { normalizeIP } from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { Refusal, SOCKET_CLOSE, socketHelloSchema } from '@roq/domain';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Callers } from '../http/callers';
import { isTokenOf } from '../secrets';
import { TRY_AGAIN, type Hub } from './hub';
import type { SocketCaps } from './socket-caps';
import type { Topic } from '../db/notices';

const HELLO_WITHIN = 10_000;
const PING_EVERY = 30_000;

export async function serveSocket(
  app: FastifyInstance,
  hub: Hub,
  callers: Callers,
  caps: SocketCaps,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    // A malformed frame is the caller's fault, and must not be a way to fill the log.
    errorHandler: (_error, socket) => socket.terminate(),
  });

  const unanswered = new WeakSet<WebSocket>();
  const pings = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, PING_EVERY).unref();
  app.addHook('onClose', async () => clearInterval(pings));

  app.get('/events', { websocket: true, schema: { hide: true } }, (socket, request) => {
    const wire = request.socket;
    const address = normalizeIP(request.ip ?? '');
    const named = caps.count(socket, 'unnamed', address);
    const impatience = setTimeout(() => socket.close(SOCKET_CLOSE.badHello), HELLO_WITHIN);
    socket.on('close', () => clearTimeout(impatience));
    socket.on('pong', () => unanswered.delete(socket));
    socket.once('message', (hello) => {
      clearTimeout(impatience);
      admit(socket, wire, address, String(hello)).then(named, (error: unknown) =>
        socket.close(closeCodeOf(error)),
      );
    });
  });

  async function admit(
    socket: WebSocket,
    wire: Socket,
    address: string,
    message: string,
  ): Promise<void> {
    const hello = socketHelloSchema.parse(JSON.parse(message));
    const topics = await topicsOf(callers, hello);
    if (socket.readyState !== socket.OPEN) return;
    const isCustomer = isTokenOf('customer', hello.token);
    caps.count(socket, isCustomer ? 'customer' : 'device', hello.token);
    if (isCustomer) caps.count(socket, 'room', address);
    hub.join(socket, wire, topics);
    socket.send('{"type":"ready"}');
    socket.on('message', () => {
      if (socket.bufferedAmount === 0) socket.send('{"type":"pong"}');
    });
    // A change of rights between the look-up and the join found no socket to close, so look again.
    if (String(await topicsOf(callers, hello)) !== String(topics)) socket.close(TRY_AGAIN);
  }
}

async function topicsOf(
  callers: Callers,
  { token, storeId }: { token: string; storeId?: string },
): Promise<Topic[]> {
  if (isTokenOf('customer', token)) {
    const { id } = await callers.customer(token);
    return storeId ? [`customer:${id}`, `customers:${storeId}`] : [`customer:${id}`];
  }
  if (isTokenOf('display', token)) {
    const display = await callers.display(token);
    return [`display:${display.id}`, `displays:${display.storeId}`];
  }
  const { sessionId, member, store } = await callers.member(token);
  const topics: Topic[] = [`session:${sessionId}`, `member:${member.id}`, `staff:${store.id}`];
  return member.role === 'owner' ? [...topics, `owners:${store.id}`] : topics;
}

function closeCodeOf(error: unknown): number {
  if (error instanceof Refusal) {
    return error.code === 'no_store' ? SOCKET_CLOSE.noStore : SOCKET_CLOSE.unauthorized;
  }
  const malformed = error instanceof SyntaxError || (error as Error).name === 'ZodError';
  return malformed ? SOCKET_CLOSE.badHello : TRY_AGAIN;
}
