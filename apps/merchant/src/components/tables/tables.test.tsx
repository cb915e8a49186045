import { Refusal, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { anOrder, aTable, aTicket } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const table = aTable();
const round = anOrder({ state: 'ready', tableId: table.id, round: 1, totalCents: 3000 });

beforeEach(() => {
  server.on(routes.tables.list, () => page([table]));
  server.on(routes.orders.list, () => page([round]));
});

describe("a table's checkout", () => {
  async function checkOut(spendCents, ticketBillCents) {
    const ticket = aTicket({ state: 'served', table: '7', spendCents });
    const orders = [{ ...round, version: 2, state: 'archived', archivedAt: round.createdAt }];
    server.on(routes.tickets.get, () => ticket);
    server.on(routes.tickets.bill, () => ({ totalCents: ticketBillCents, orders: 2 }));
    server.on(routes.tables.checkout, () => ({
      table,
      orders,
      totalCents: 3000,
      ticket,
      ticketBillCents,
    }));
    await renderApp(`/tables/${table.id}`);
    await tap('Check out · $30.00');
    await pass(50);
    return screen.queryByLabelText('Amount in USD');
  }

  test("offers the party's bill, not the table's", async () => {
    expect(await checkOut(null, 8000)).toHaveDisplayValue('80.00');
  });

  test('offers it over a smaller spend from before, and says what that was', async () => {
    expect(await checkOut(2000, 8000)).toHaveDisplayValue('80.00');
    expect(screen.getByText(/replaces \$20.00/)).toBeOnTheScreen();
  });

  test('leaves a spend that covers the bill', async () => {
    expect(await checkOut(8500, 8000)).toBeNull();
  });

  test('that another device did first says so', async () => {
    await renderApp(`/tables/${table.id}`);
    server.on(routes.orders.list, () => page([]));
    server.on(routes.tables.checkout, () => {
      throw new Refusal('already_updated', 'The bill has changed.', { orders: [] });
    });
    await tap('Check out · $30.00');
    expect(screen.getByText('Already updated')).toBeOnTheScreen();
  });
});

describe("a seated party's round, checked out by itself", () => {
  const ticket = aTicket({ state: 'served', table: '7' });
  const theirs = { ...round, ticketId: ticket.id };
  const amount = () => screen.queryByLabelText('Amount in USD');

  async function open(url, rounds = [theirs]) {
    server.on(routes.orders.list, () => page(rounds));
    server.on(routes.orders.get, () => theirs);
    server.on(routes.orders.findByNumber, () => page([theirs]));
    server.on(routes.orders.checkout, () => ({
      ...theirs,
      version: 2,
      state: 'archived',
      archivedAt: round.createdAt,
    }));
    server.on(routes.tickets.get, () => ticket);
    server.on(routes.tickets.bill, () => ({ totalCents: 8000, orders: 2 }));
    await renderApp(url);
  }

  test("offers the party's bill from Order Detail", async () => {
    await open(`/orders/${round.id}`);
    await tap('Check out');
    expect(amount()).toHaveDisplayValue('80.00');
  });

  test('offers it from Scan', async () => {
    await open('/scan');
    await fireEvent.changeText(screen.getByLabelText('Order number'), round.number);
    await tap('Find');
    await tap('Check out and archive');
    expect(amount()).toHaveDisplayValue('80.00');
  });

  test('offers nothing while the table has another round', async () => {
    await open(`/orders/${round.id}`, [theirs, { ...theirs, id: 'next', round: 2 }]);
    await tap('Check out');
    expect(server.sentTo(routes.orders.checkout)).toHaveLength(1);
    expect(amount()).toBeNull();
  });
});

test("a ready round's card gives its time, and leads to the bill instead of leaving it", async () => {
  await renderApp('/orders');
  expect(screen.getByText(/12:00/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
  await tap("Table's bill");
  expect(screen.getByRole('button', { name: 'Check out · $30.00' })).toBeOnTheScreen();
});

describe('the seat picker', () => {
  const called = (number) =>
    aTicket({ number, state: 'called', calls: 1, calledAt: new Date().toISOString(), version: 2 });

  beforeEach(async () => {
    server.on(routes.tickets.list, () => page([called(1), aTicket({ number: 2 })]));
    server.on(routes.tickets.transition, () => ({ ...called(1), state: 'served', version: 3 }));
    await renderApp('/queue');
    await tap('Served, No. 1');
  });

  test('asks before it gives an open bill to the party', async () => {
    await tap(/^7/, 'radio');
    expect(screen.getByText('Table 7 has an open bill of $30.00')).toBeOnTheScreen();
    await tap('Pick another');
    expect(server.sentTo(routes.tickets.transition)).toEqual([]);
    await tap(/^7/, 'radio');
    await tap('It is theirs');
    expect(server.sentTo(routes.tickets.transition)).toMatchObject([
      { body: { tableId: table.id } },
    ]);
    expect(screen.queryByText('Seat No. 1')).toBeNull();
  });

  test('stays open when a colleague calls the next number', async () => {
    server.sockets[0].receive({ type: 'ticket', data: called(2) });
    await pass(100);
    expect(screen.getByText(/^Also called/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText('Seat No. 1')).toBeOnTheScreen();
  });
});
