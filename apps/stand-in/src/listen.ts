import { eventsUrl } from '@roq/client';
import { WebSocket } from 'ws';

type OfType<Event, Type> = Extract<Event, { type: Type }>;
type DataOf<Event> = Event extends { data: infer Data } ? Data : never;

export interface Listener<Event extends { type: string }> {
  /** Everything since `ready`, in order. */
  events: Event[];
  /** The first event of a type that matches, whether it has come already or is still to come. */
  waitFor<Type extends Event['type']>(
    type: Type,
    matches?: (data: DataOf<OfType<Event, Type>>) => boolean,
  ): Promise<DataOf<OfType<Event, Type>>>;
  /** Resolves once all that the server had sent before this call has arrived. */
  caughtUp(): Promise<void>;
  /** Resolves with the close code. */
  closed: Promise<number>;
  close(): void;
}

/** Opens the event socket, and resolves once the server is ready. */
export function listen<Event extends { type: string; data: unknown }>(
  serverUrl: string,
  hello: { token: string; storeId?: string },
  onEvent?: (event: Event) => void,
): Promise<Listener<Event>> {
  const socket = new WebSocket(eventsUrl(serverUrl));
  const events: Event[] = [];
  const waiting = new Set<() => void>();
  const pongs: (() => void)[] = [];
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  const failOnClose = (reject: (error: Error) => void): void =>
    void closed.then((code) => reject(new Error(`The socket closed with code ${code}.`)));

  const listener: Listener<Event> = {
    events,
    closed,
    close: () => socket.close(),
    waitFor: (type, matches = () => true) =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const found = events.find((event) => event.type === type && matches(event.data as never));
          if (!found) return;
          waiting.delete(look);
          resolve(found.data as never);
        };
        waiting.add(look);
        look();
        failOnClose(reject);
      }),
    caughtUp: () =>
      new Promise((resolve, reject) => {
        pongs.push(resolve);
        socket.send('{"type":"ping"}');
        failOnClose(reject);
      }),
  };

  return new Promise((resolve, reject) => {
    failOnClose(reject);
    socket.on('error', reject);
    socket.on('open', () => socket.send(JSON.stringify(hello)));
    socket.on('message', (message) => {
      const event = JSON.parse(String(message)) as Event;
      if (event.type === 'ready') return resolve(listener);
      if (event.type === 'pong') return pongs.shift()?.();
      events.push(event);
      onEvent?.(event);
      for (const look of waiting) look();
    });
  });
}
