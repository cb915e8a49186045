import { routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { phone } from '@test/native/phone';
import { anOrder, aTable, aTicket } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { COUNTER, saveDraft } from '@/components/entry/savedDrafts';
import { emptyDraft } from '@/components/entry/draft';

const HIDDEN_TOO = { includeHiddenElements: true };

async function rest() {
  for (let step = 0; step < 20; step++) await pass(250);
}

async function receive(type, data) {
  await act(async () => server.sockets[0].receive({ type, data }));
  await pass(200);
}

test('an idle app builds the screens of a service, out of reach of a screen reader', async () => {
  server.on(routes.tables.list, () => page([aTable()]));
  await renderApp('/orders');
  expect(screen.queryByRole('heading', { name: 'Queue', ...HIDDEN_TOO })).toBeNull();
  await rest();
  for (const name of ['Queue', 'Menu', 'New order', 'Kitchen', 'Add a walk-in', /seated/]) {
    expect(screen.getByRole('heading', { name, ...HIDDEN_TOO })).toBeTruthy();
    expect(screen.queryByRole('heading', { name })).toBeNull();
  }
  expect(phone.heard).toEqual([]);

  await tap(/^Queue/, 'tab');
  expect(screen.getByRole('heading', { name: 'Queue' })).toBeTruthy();
});

test('nothing is warmed under a screen that is in use', async () => {
  await renderApp('/account');
  await rest();
  expect(screen.queryByRole('heading', { name: 'Queue', ...HIDDEN_TOO })).toBeNull();
});

test('the kitchen opens on an order that came after it was built', async () => {
  await renderApp('/orders');
  await rest();
  await receive('order', anOrder({ number: 12, state: 'accepted' }));
  await tap('Kitchen view');
  expect(screen.getByTestId('kitchen-12')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Kitchen', ...HIDDEN_TOO })).toHaveLength(1);
});

test("order entry opens on the tapped table's draft, and not on the one it was built with", async () => {
  server.on(routes.tables.list, () => page([aTable()]));
  await renderApp('/orders');
  await act(async () => saveDraft(COUNTER, { ...emptyDraft('takeout'), note: 'No onions' }));
  await rest();
  expect(screen.getByDisplayValue('No onions', HIDDEN_TOO)).toBeTruthy();
  await tap('Tables', 'tab');
  await fireEvent.press(screen.getByTestId('table-7'));
  await pass(50);
  expect(screen.getByRole('heading', { name: 'Table 7' })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('No onions', HIDDEN_TOO)).toBeNull();
});

test('a keypad that waits asks for nothing, and opens on the party that is next by then', async () => {
  const served = (number) =>
    aTicket({ number, state: 'served', closedAt: new Date().toISOString() });
  server.on(routes.tickets.list, () => page([served(1), served(2)]));
  await renderApp('/queue');
  await rest();
  expect(screen.getByText('No. 1', HIDDEN_TOO)).toBeTruthy();
  expect(server.sentTo(routes.reports.usualSpend)).toEqual([]);

  await receive('ticket', { ...served(1), spendCents: 900, version: 2 });
  await tap(/Record spend/);
  expect(screen.getByText('No. 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount in USD')).toHaveDisplayValue('');
  expect(server.sentTo(routes.reports.usualSpend)).toHaveLength(1);
});
