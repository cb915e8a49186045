import { HOUR, isoOf, MINUTE, Refusal, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { touch } from '@test/finger';
import { aStatus, aTicket } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { speaker } from '@/device/sound';
import { becomeDisplay, stopBeingDisplay } from '@/state/display';
import { chooseServer } from '@/state/session';

function called(number) {
  const calledAt = new Date().toISOString();
  return aTicket({ number, state: 'called', calls: 1, calledAt, version: 2 });
}

test('a double tap calls one party, even when the server answers in between', async () => {
  server.on(routes.tickets.list, () => page([aTicket({ number: 1 }), aTicket({ number: 2 })]));
  server.on(routes.tickets.callNext, () => called(1));
  await renderApp('/queue');
  await pass(1000);
  await touch(screen.getByRole('button', { name: 'Call next · 1' }));
  await touch(screen.getByRole('button', { name: 'Call next · 2' }));
  expect(server.sentTo(routes.tickets.callNext)).toHaveLength(1);
});

test('a call with no answer is retried under its key, until the line has moved', async () => {
  server.on(routes.tickets.list, () => page([aTicket({ number: 1 }), aTicket({ number: 2 })]));
  await renderApp('/queue');
  await tap('Call next · 1');
  await pass(1000);
  await tap('Call next · 1');
  server.sockets[0].receive({ type: 'ticket', data: called(1) });
  await pass(100);
  await pass(1000);
  await tap('Call next · 2');

  const [first, retry, next] = server
    .sentTo(routes.tickets.callNext)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
  expect(next).not.toBe(first);
});

test('a party that was called, skipped and restored is called under a new key', async () => {
  server.on(routes.tickets.list, () => page([aTicket({ number: 1 })]));
  await renderApp('/queue');
  await tap('Call next · 1');
  server.sockets[0].receive({
    type: 'ticket',
    data: { ...called(1), state: 'waiting', steps: [{}, {}, {}], version: 4 },
  });
  await pass(100);
  await pass(1000);
  await tap('Call next · 1');

  const keys = server
    .sentTo(routes.tickets.callNext)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(2);
});

test('the keypad needs no screen keyboard, and a save with no answer can be tried again', async () => {
  const ticket = aTicket({ state: 'served' });
  server.on(routes.tickets.get, () => ticket);
  await renderApp('/tickets/ticket-1');
  await tap('Record spend');
  for (const key of ['4', '2', 'Decimal point', '5']) await tap(key);
  expect(screen.getByLabelText('Amount in USD')).toHaveProp('showSoftInputOnFocus', false);
  expect(screen.getByText('$21.25 a guest')).toBeOnTheScreen();

  await tap('Save');
  expect(screen.getByLabelText('Amount in USD')).toHaveDisplayValue('42.5');

  server.on(routes.tickets.setSpend, ({ body }) => ({ ...ticket, ...body, version: 2 }));
  await tap('Try again');
  expect(screen.queryByLabelText('Amount in USD')).toBeNull();
  expect(screen.getByText('$42.50')).toBeOnTheScreen();
});

test('a display starts on its numbers, chimes for new calls only, and goes dark when revoked', async () => {
  const play = jest.spyOn(speaker, 'play');
  const call = (number) => ({ number, label: `${number}`, calledAt: new Date().toISOString() });
  const board = {
    storeName: 'Juniper',
    code: 'q:a:B',
    called: [call(7)],
    nextLabels: [],
    waiting: 0,
  };
  server.on(routes.displays.board, () => ({ ...board, version: 1 }));
  chooseServer('http://10.0.0.2:4000');
  becomeDisplay('display-token');
  await renderApp('/', { signedIn: false });
  expect(server.sentTo(routes.displays.board)[0].headers.Authorization).toBe(
    'Bearer display-token',
  );
  expect(play).not.toHaveBeenCalled();

  const [socket] = server.sockets;
  const eight = call(8);
  socket.receive({ type: 'board', data: { ...board, called: [eight], version: 2 } });
  await pass(50);
  socket.receive({ type: 'board', data: { ...board, called: [eight], waiting: 1, version: 3 } });
  await pass(50);
  expect(play.mock.calls).toEqual([['chime']]);

  server.on(routes.displays.board, () => {
    throw new Refusal('unauthorized', 'Sign in.');
  });
  socket.onclose({ code: 4401 });
  await pass(50);
  expect(screen.getByText('This display was revoked')).toBeOnTheScreen();
  await tap('Go to sign in');
  expect(screen.queryByText('This display was revoked')).toBeNull();
  stopBeingDisplay();
});

test("a row turns red past its quote, and last night's number carries its weekday", async () => {
  const waited = (number, minutes, more) =>
    aTicket({ number, takenAt: isoOf(Date.now() - minutes * MINUTE), ...more });
  server.on(routes.tickets.list, () =>
    page([
      waited(1, 41.5, { quotedWaitMinutes: 35, date: '2021-01-01' }),
      waited(2, 22.5, { quotedWaitMinutes: 25 }),
    ]),
  );
  await renderApp('/queue');
  expect(screen.getByTestId('past-quote')).toHaveTextContent('41 min');
  expect(screen.getByText('22 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call next · Fri 1' })).toBeEnabled();
});

test('the next morning has no current number, its code is greyed, and + says why', async () => {
  const lastNight = isoOf(Date.now() - 10 * HOUR);
  const served = { state: 'served', takenAt: lastNight, calledAt: lastNight, closedAt: lastNight };
  server.on(routes.tickets.list, () =>
    page([aTicket({ ...served, number: 57, serviceDate: '2021-01-01', spendCents: 0 })]),
  );
  server.on(routes.stores.status, () => aStatus({ open: false, closedReason: 'outside_hours' }));
  await renderApp('/queue');
  expect(screen.getByText('Nobody called yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Queue code, greyed out')).toBeOnTheScreen();
  await tap('Add a walk-in');
  expect(screen.getAllByText('Closed now (outside hours)')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Add a party of 2' })).toBeNull();

  await tap(/Dashboard$/, 'link');
  expect(screen.getByRole('button', { name: /^Queue no/ })).toHaveTextContent(/–/);
});
