import { waitingLine } from '@roq/domain';
import { pick, playVisit, type Visit } from '@roq/stand-in';
import { startDemo } from './demo';

const ARRIVAL_EVERY = 15_000;
const VISITS: Visit[] = ['dine_in', 'dine_in', 'dine_in', 'takeout', 'delivery', 'queue', 'queue'];
// Customers hold back past these, so that a demo left alone does not pile up.
const MOST_NEW_ORDERS = 4;
const MOST_WAITING = 10;

const port = process.env.PORT ?? '4001';
console.log('Setting up an invented restaurant...');
const { api, venue, appUrl, token, close } = await startDemo({
  port,
  host: process.env.HOST,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
}).catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error.message,
  );
  process.exit(1);
});

async function nextArrival(): Promise<void> {
  const visit = pick(VISITS);
  const hasRoom =
    visit === 'queue'
      ? waitingLine((await api.tickets.list()).items).length < MOST_WAITING
      : (await api.orders.list()).items.filter(({ state }) => state === 'new').length <
        MOST_NEW_ORDERS;
  if (hasRoom) await playVisit(venue, visit);
}

const rush = setInterval(() => {
  nextArrival().catch((error: Error) =>
    console.log(`A customer was turned away: ${error.message}`),
  );
}, ARRIVAL_EVERY);

let closing: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    clearInterval(rush);
    closing ??= close();
  });
}

console.log(`
The demo is open, and customers keep arriving. This link signs you in:

  ${appUrl}/#token=${token}

To play a customer yourself:

  npm run stand-in -- --url ${venue.serverUrl} order ${venue.tableCodes[0]} "2x dumplings" --follow
  npm run stand-in -- --url ${venue.serverUrl} queue ${venue.queueCode} 4 --follow

Ctrl+C ends the demo and deletes its data.`);
