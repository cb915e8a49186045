import { server } from '@test/fakeServer';
import { openLink } from './link';

function open() {
  jest.useFakeTimers();
  const heard = { onReady: jest.fn(), onEvent: jest.fn(), onDown: jest.fn() };
  const link = openLink({ serverUrl: 'https://orders.example.com', token: 'secret', ...heard });
  server.sockets[0].accept();
  return { link, socket: server.sockets[0], ...heard };
}

test('it signs in by message, and stays up while pings are answered', () => {
  const { socket, onDown, onEvent } = open();
  expect(socket.url).toBe('wss://orders.example.com/events');
  expect(socket.sent).toEqual([{ token: 'secret' }]);
  for (let beats = 0; beats < 20; beats++) {
    jest.advanceTimersByTime(5_000);
    socket.receive({ type: 'pong' });
  }
  socket.receive({ type: 'order', data: 1 });
  expect(onDown).not.toHaveBeenCalled();
  expect(onEvent.mock.calls).toEqual([[{ type: 'order', data: 1 }]]);
});

test('a silent socket is given up within 10 s, and replaced', () => {
  const { socket, onDown, onReady } = open();
  jest.advanceTimersByTime(10_000);
  expect(onDown).toHaveBeenCalledWith(false);
  expect(socket.closed).toBe(true);
  jest.advanceTimersByTime(500);
  server.sockets[1].accept();
  expect(onReady).toHaveBeenCalledTimes(2);
});

test('retries slow down, a nudge skips the wait, and closing ends them', () => {
  const { link } = open();
  const fail = () => server.sockets.at(-1).onclose({ code: 1006 });
  for (let failures = 0; failures < 5; failures++) {
    fail();
    jest.advanceTimersByTime(8_000);
  }
  fail();
  jest.advanceTimersByTime(5_000);
  expect(server.sockets).toHaveLength(6);
  link.nudge();
  expect(server.sockets).toHaveLength(7);
  link.close();
  jest.advanceTimersByTime(60_000);
  expect(server.sockets).toHaveLength(7);
});
