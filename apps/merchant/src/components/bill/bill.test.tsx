import { billLinesOf, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { aBill, aLine, anOrder, aMe, aSitting, aStore, aTable, aTicket } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const sitting = aSitting();
const served = aLine({ state: 'served', name: '<i>Soup</i>' });
const round = anOrder({ state: 'ready', sittingId: sitting.id, round: 1, lines: [served] });
const bill = aBill({ sittingId: sitting.id });
const closed = { state: 'paid', version: 2, closedAt: new Date().toISOString() } as const;

/** What the server holds from now on. It sends no event. */
function hold({ party = sitting, orders = [round], bills = [bill] } = {}) {
  const itemized = bills.map((each) => ({ ...each, lines: billLinesOf(each.id, orders) }));
  server.on(routes.tables.list, () => page([aTable()]));
  server.on(routes.sittings.list, () => page(party.endedAt ? [] : [party]));
  server.on(routes.sittings.get, () => ({ ...party, bills: itemized }));
  server.on(routes.orders.list, () => page(orders));
  server.on(routes.bills.list, () => page(bills));
  server.on(routes.bills.get, ({ url }) => itemized.find(({ id }) => url.endsWith(id)));
}

async function openTables() {
  await renderApp('/orders');
  await tap('Tables', 'tab');
}

beforeEach(() => hold());
// A refresh that is still being gathered would block the next test's.
afterEach(() => jest.advanceTimersByTime(1000));

test('with no socket, a checkout frees the tile at once', async () => {
  server.on(routes.bills.checkout, () => {
    hold({ party: { ...sitting, endedAt: closed.closedAt }, orders: [], bills: [] });
    return { ...bill, ...closed, lines: [] };
  });
  await openTables();
  await tap(/^7.*12\.50.*Served/);
  await tap('Cash', 'checkbox');
  await tap('Check out · $12.50');
  expect(server.sentTo(routes.bills.checkout)[0].body).toMatchObject({
    expectedTotalCents: 1250,
    payments: [{ method: 'cash', cents: 1250 }],
  });
  expect(screen.getByTestId('table-7')).toHaveTextContent(/Free/);
});

test('a sitting from an earlier day shows its date, on the tile and on the bill', async () => {
  const serviceDate = '2021-01-08';
  hold({ party: { ...sitting, serviceDate }, bills: [{ ...bill, serviceDate }] });
  await openTables();
  await tap(/^7.*8 Jan/);
  expect(screen.getByText('Still open from Fri 8 Jan')).toBeOnTheScreen();
});

test('payments that were shared before a new round are asked for again', async () => {
  await renderApp(`/sittings/${sitting.id}`);
  await tap('Several', 'checkbox');
  await tap('Done');
  server.sockets[0].receive({ type: 'bill', data: { ...bill, version: 2, totalCents: 2001 } });
  await pass(1000);
  await tap('Check out · $20.01');
  expect(server.sentTo(routes.bills.checkout)).toEqual([]);
  expect(screen.getByLabelText('Payment 1')).toHaveDisplayValue('10.01');
});

test("a sheet never passes to the party's other bill when its own is paid elsewhere", async () => {
  hold({ bills: [bill, { ...bill, id: 'bill-2' }] });
  await renderApp(`/sittings/${sitting.id}`);
  await tap('Discount');
  hold({
    bills: [
      { ...bill, ...closed },
      { ...bill, id: 'bill-2' },
    ],
  });
  server.sockets[0].receive({ type: 'bill', data: { ...bill, ...closed } });
  await pass(1000);
  await pass(1000);
  expect(screen.getByText('Already updated')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Give the discount' })).toBeDisabled();
});

test.each([
  ['staff', closed.closedAt, true],
  ['staff', '2021-01-08T12:00:00Z', false],
  ['owner', '2021-01-08T12:00:00Z', true],
])('%s and a bill closed at %s: Reopen is offered: %s', async (role, closedAt, offered) => {
  server.on(routes.auth.me, () => aMe(role));
  hold({ bills: [{ ...bill, ...closed, closedAt }] });
  await renderApp(`/bills/${bill.id}`);
  expect(screen.getByText('Paid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reopen' }) !== null).toBe(offered);
});

test.each([
  ['with an open bill', {}],
  ['that has not ordered yet', { party: aSitting({ rounds: 0 }), orders: [], bills: [] }],
])('neither the queue nor its tab asks for the spend of a party %s', async (_, held) => {
  hold(held);
  const parties = [sitting.id, null].map((sittingId, index) =>
    aTicket({ number: index + 1, state: 'served', sittingId }),
  );
  server.on(routes.tickets.list, () => page(parties));
  await renderApp('/queue');
  expect(screen.getByText('1 served party has no spend')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^Queue.*1 with no spend/ })).toBeOnTheScreen();
});

test('a bill says which lines are ready, and which have run out', async () => {
  const lines = [
    aLine({ lineNo: 1, name: 'Beer', state: 'done' }),
    aLine({ lineNo: 2, name: 'Duck', itemId: 'duck', state: 'held' }),
    aLine({ lineNo: 3, name: 'Rice', itemId: 'rice', state: 'waiting' }),
  ];
  hold({ orders: [{ ...round, state: 'preparing', channel: 'dine_in', lines }] });
  const duck = { id: 'duck', name: 'Duck', onSale: false, offSaleReason: 'taken_off', version: 1 };
  server.on(routes.menuItems.list, () => page([duck]));
  await renderApp(`/sittings/${sitting.id}`);
  const line = (name) => screen.getByRole('button', { name: new RegExp(`^1×.?${name}.*12\\.50`) });
  expect(line('Beer')).toHaveTextContent(/Ready/);
  expect(line('Duck')).toHaveTextContent(/Now sold out/);
  expect(line('Rice')).not.toHaveTextContent(/Ready|sold out/);
});

test('a party that was set aside is not titled with a table that it no longer has', async () => {
  hold({ party: { ...sitting, tableIds: [] } });
  await renderApp(`/sittings/${sitting.id}`);
  expect(screen.getByRole('heading', { name: 'Was Table 7' })).toBeOnTheScreen();
});

test('paying one of two bills does not call the table paid', async () => {
  hold({ bills: [bill, aBill({ id: 'bill-2', sittingId: sitting.id, totalCents: 700 })] });
  server.on(routes.bills.checkout, () => ({ ...bill, ...closed, lines: [] }));
  await renderApp(`/sittings/${sitting.id}`);
  await tap('Check out · $12.50');
  expect(screen.getByText(`Part of ${bill.heading} paid`)).toBeOnTheScreen();
  expect(screen.getByText('$12.50 · $7.00 still to pay')).toBeOnTheScreen();
});

test("moving a wrong table's only round leads back to the room", async () => {
  hold({ party: { ...sitting, openedByOrder: true } });
  server.on(routes.tables.list, () => page([aTable(), aTable({ id: 'table-8', name: '8' })]));
  server.on(routes.orders.move, () => ({ ...round, version: 2, table: '8' }));
  await openTables();
  await tap(/^7.*12\.50/);
  await tap('Move');
  await tap('One round', 'tab');
  await tap('8', 'radio');
  expect(screen.queryByRole('button', { name: 'Move' })).toBeNull();
  expect(screen.getByTestId('table-8')).toBeVisible();
});

test('past midnight, a party of the same service has a time, and its number a weekday', async () => {
  jest.setSystemTime(Date.parse('2027-01-16T00:10:00Z'));
  const hours = [{ weekday: 5, open: '18:00', close: '02:00' }];
  server.on(routes.auth.me, () => ({ ...aMe(), store: aStore({ hours }) }));
  const friday = { date: '2027-01-15', serviceDate: '2027-01-15' };
  const ticket = aTicket({ ...friday, state: 'served' });
  server.on(routes.tickets.list, () => page([ticket]));
  server.on(routes.tickets.get, () => ticket);
  hold({ party: { ...sitting, ticketIds: [ticket.id], seatedAt: '2027-01-15T23:20:00Z' } });
  await renderApp(`/sittings/${sitting.id}`);
  expect(screen.getByText('No. Fri 1 in the queue · since 23:20')).toBeOnTheScreen();
});
