// A WebSocket that stays up: it signs in, notices a dead line, and comes back by itself.
import { eventsUrl } from '@roq/client';
import { SOCKET_CLOSE, type LinkEvent } from '@roq/domain';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/device/network';
import { backoff } from '@/lib/backoff';

/** A ping that is unanswered by the next beat ends the socket: 10 s after its death at most. */
const BEAT = 5_000;

interface LinkOptions<Event> {
  serverUrl: string;
  token: string;
  /** Events may have been missed before this, so refetch. */
  onReady: () => void;
  onEvent: (event: Event) => void;
  /** `refused` when the server turned the token down. The link retries until it is closed. */
  onDown: (refused: boolean) => void;
}

interface Link {
  /** Skips the wait before the next attempt, or tests the open socket at once. */
  nudge: () => void;
  close: () => void;
}

export function openLink<Event extends { type: string }>(options: LinkOptions<Event>): Link {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let answered = false;
  let failures = 0;

  function after(delay: number, then: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(then, delay);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function drop(code?: number): void {
    hangUp();
    after(backoff(failures++), connect);
    options.onDown(Object.values(SOCKET_CLOSE).some((refusal) => refusal === code));
  }

  function beat(): void {
    if (!answered) return drop();
    answered = false;
    socket?.send(JSON.stringify({ type: 'ping' }));
    after(BEAT, beat);
  }

  function receive(message: Event | LinkEvent): void {
    answered = true;
    if (message.type === 'ready') {
      failures = 0;
      after(BEAT, beat);
      options.onReady();
    } else if (message.type !== 'pong') options.onEvent(message as Event);
  }

  function connect(): void {
    answered = false;
    after(2 * BEAT, beat);
    socket = new WebSocket(eventsUrl(options.serverUrl));
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = ({ code }) => drop(code);
  }

  function nudge(): void {
    if (!socket) connect();
    else if (answered) beat();
  }

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && nudge());
  const stopListening = onNetworkChange(nudge);
  connect();

  return {
    nudge,
    close() {
      foreground.remove();
      stopListening();
      hangUp();
    },
  };
}
