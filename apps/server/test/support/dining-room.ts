// A shop with tables, and shorthand for what a waiter does in it.
import type { BillCheckout, LineState, OrderRequest, Table } from '@roq/domain';
import type { Customer } from '@roq/stand-in';
import { line, openShop, type ShopOptions } from './shop';
import type { World } from './world';

type Named = { id: string };

export async function diningRoom(world: World, options?: ShopOptions) {
  const shop = await openShop(world, options);
  const { api, dishes } = shop;
  const [one, two, three] = (await api.tables.createRange({ body: { from: 1, to: 3 } })).items;
  const orderNow = ({ id }: Named) => api.orders.get({ params: { id } });
  const billOf = ({ id }: Named) => api.orders.bill({ params: { id } });

  async function payBill({ id }: Named, more: Partial<BillCheckout> = {}) {
    const { totalCents } = await api.bills.get({ params: { id } });
    const body = { expectedTotalCents: totalCents, markServed: true, ...more };
    return api.bills.checkout({ params: { id }, body });
  }

  return {
    ...shop,
    one,
    two,
    three,
    orderNow,
    billOf,
    payBill,
    /** Pays the bill that an order is on, and marks it served unless told otherwise. */
    pay: async (order: Named, more?: Partial<BillCheckout>) => payBill(await billOf(order), more),
    tableNow: async ({ id }: Named) =>
      (await api.tables.list()).items.find((each) => each.id === id)!,
    ticketNow: ({ id }: Named) => api.tickets.get({ params: { id } }),
    sittingOf: ({ sittingId }: { sittingId: string | null }) =>
      api.sittings.get({ params: { id: sittingId! } }),
    takings: async (date?: string) => (await api.reports.history({ query: { date } })).totalCents,

    /** Bowls of noodles, by the table's code. */
    orderAt: async ({ code }: Table, qty = 1, by?: Customer) =>
      orderNow(
        await shop.order(
          { channel: 'dine_in', tableCode: code, lines: [line(dishes.noodles, qty)] },
          by,
        ),
      ),

    /** A waiter's round: one line at this price, or these lines. */
    enter: (
      { id }: Table,
      lines: number | OrderRequest['lines'],
      more: Partial<OrderRequest> = {},
    ) =>
      api.orders.create({
        body: {
          channel: 'dine_in',
          tableId: id,
          lines:
            typeof lines === 'number'
              ? [{ name: 'Special', priceCents: lines, qty: 1, station: 'Kitchen' }]
              : lines,
          ...more,
        },
      }),

    async undo(order: Named) {
      const { id, state } = await orderNow(order);
      return api.orders.undo({ params: { id }, body: { expectedState: state } });
    },
  };
}

/** With a bar, and a drink that needs no preparing. */
export async function roomWithStations(world: World) {
  const room = await diningRoom(world);
  const dishAt = async (station: string | null, name: string, more = {}) => {
    const { id: categoryId } = await room.api.categories.create({ body: { name, station } });
    return room.addDish(name, 500, { categoryId, ...more });
  };
  return {
    ...room,
    beer: await dishAt('Bar', 'Beer', { stock: 5 }),
    cola: await dishAt(null, 'Cola'),
    mark: ({ id }: { id: string }, state: LineState, ...lineNos: number[]) =>
      room.api.orders.markLines({ params: { id }, body: { lineNos, state } }),
    dishNow: ({ id }: { id: string }) => room.api.menuItems.get({ params: { id } }),
  };
}
