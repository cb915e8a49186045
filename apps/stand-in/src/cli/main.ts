import { CHANNELS, formatCode, formatMoney, parseCode, parseCount, type Push } from '@roq/domain';
import { Command, InvalidArgumentError, Option } from 'commander';
import { randomCart } from '../appetite';
import { Customer } from '../customer';
import { billText } from './bill';
import { cartLineFrom } from './cart';

const program = new Command('npm run stand-in --')
  .description('Plays a customer, through the customer API alone.')
  .option('--url <url>', "the server's address", `http://127.0.0.1:${process.env.PORT ?? 4000}`)
  .option('--name <name>', "a new customer's name")
  .option('--as <token>', 'carry on as an earlier customer')
  .option('--follow', 'stay, and print each push as it arrives');

const STORE = "the store's id, or the text of one of its queue or table codes";

function idOf(typed: string): string {
  return parseCode(typed)?.id ?? typed.trim();
}

function count(typed: string): number {
  const parsed = parseCount(typed);
  if (parsed === null) throw new InvalidArgumentError('Give a whole number.');
  return parsed;
}

function printPush({ title, body }: Push): void {
  console.log(`Push: ${title} - ${body}`);
}

/** Runs a command as the customer that the options describe. */
async function asCustomer(
  store: string | null,
  act: (customer: Customer) => Promise<void>,
): Promise<void> {
  const { url, name, as: token, follow } = program.opts();
  const serverUrl = url.replace(/\/+$/, '');
  const customer = token
    ? new Customer(serverUrl, { token, customerId: '' })
    : await Customer.arrive(serverUrl, { name });
  await act(customer);
  if (!token)
    console.log(
      `To see this customer's pushes: npm run stand-in -- pushes --url ${serverUrl} --as ${customer.session.token}`,
    );
  if (follow)
    await customer.listen(
      store ? idOf(store) : undefined,
      (event) => event.type === 'push' && printPush(event.data),
    );
}

program
  .command('menu')
  .description('show the menu')
  .argument('<store>', STORE)
  .action((store: string) =>
    asCustomer(store, async (customer) => {
      const { items, currency } = await customer.menu(idOf(store));
      for (const { name, priceCents, onSale } of items) {
        console.log(`${name}  ${formatMoney(priceCents, currency)}${onSale ? '' : '  (off sale)'}`);
      }
    }),
  );

program
  .command('order')
  .description("place an order; given a table's code, at that table")
  .argument('<store>', STORE)
  .argument('[dishes...]', 'such as "2x dumplings" tea; random ones when left out')
  .addOption(
    new Option('--channel <channel>', 'takeout, unless there is a table or an address').choices(
      CHANNELS,
    ),
  )
  .option('--table <name>', 'for a store with no table codes')
  .option('--address <address>', 'for a delivery')
  .option('--note <note>')
  .action((store: string, dishes: string[], { table, address, note, ...options }) =>
    asCustomer(store, async (customer) => {
      const tableCode = parseCode(store)?.kind === 'table' ? store : undefined;
      const channel =
        options.channel ?? (tableCode || table ? 'dine_in' : address ? 'delivery' : 'takeout');
      const menu = await customer.menu(idOf(store));
      const lines =
        dishes.length > 0
          ? dishes.map((dish) => cartLineFrom(dish, menu))
          : randomCart(menu, channel);
      const order = await customer.order(idOf(store), {
        channel,
        table,
        tableCode,
        deliveryAddress: address,
        note,
        lines,
      });
      console.log(`Order #${order.number}, ${formatMoney(order.totalCents, menu.currency)}`);
      console.log(
        `Pickup code: ${formatCode({ kind: 'order', id: order.id, secret: order.pickupCode })}`,
      );
    }),
  );

program
  .command('bill')
  .description("show the bill that a customer's order is on; use it with --as")
  .argument('<order>', "the order's id, or its pickup code")
  .action((order: string) =>
    asCustomer(null, async ({ api }) => {
      const params = { id: idOf(order) };
      const { storeId } = await api.customer.order({ params });
      const { currency } = await api.customer.store({ params: { id: storeId } });
      console.log(billText(await api.customer.bill({ params }), currency));
    }),
  );

program
  .command('queue')
  .description('take a queue number')
  .argument('<code>', 'the text of the queue code')
  .argument('[guests]', "the party's size", count, 2)
  .action((code: string, guests: number) =>
    asCustomer(code, async (customer) => {
      const { number, position } = await customer.takeNumber(code, guests);
      console.log(`Number ${number}${position ? `, place ${position} in line` : ', being called'}`);
    }),
  );

program
  .command('reserve')
  .description('ask for a reservation')
  .argument('<store>', STORE)
  .argument('<time>', 'such as 2027-03-14T19:00:00+01:00')
  .argument('[guests]', "the party's size", count, 2)
  .action((store: string, at: string, partySize: number) =>
    asCustomer(store, async (customer) => {
      const { state } = await customer.reserve(idOf(store), {
        name: program.opts().name ?? 'Guest',
        partySize,
        at,
      });
      console.log(`The reservation is ${state}.`);
    }),
  );

program
  .command('subscribe')
  .description("get the store's announcements")
  .argument('<store>', STORE)
  .action((store: string) =>
    asCustomer(store, async ({ api }) => {
      await api.customer.subscribe({ params: { id: idOf(store) } });
      console.log('Subscribed.');
    }),
  );

program
  .command('pushes')
  .description('show the pushes that a customer got; use it with --as')
  .action(() =>
    asCustomer(null, async (customer) => {
      const pushes = await customer.pushes();
      if (pushes.length === 0) console.log('No pushes yet.');
      pushes.forEach(printPush);
    }),
  );

await program.parseAsync().catch((error: Error & { code?: string }) => {
  console.error(error.code ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
});
