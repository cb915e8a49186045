// What a tile says of the party at its table.
import {
  formatDate,
  linesIn,
  linesUp,
  MINUTE,
  portionsOf,
  timelinessOf,
  type Order,
  type OrderLine,
  type Sitting,
} from '@roq/domain';
import type { SeatedParty } from '@/api/floor';
import { idsToCome } from '@/components/orders/OrderLines';
import type { Tile } from './GridTile';

/** "18m", "2h05". A party from an earlier service day shows that day. */
export function stayWords(sitting: Sitting, serviceDate: string, now: number): string {
  if (sitting.serviceDate < serviceDate) return formatDate(sitting.serviceDate, 'D MMM');
  const minutes = Math.max(0, Math.floor((now - Date.parse(sitting.seatedAt)) / MINUTE));
  if (minutes < 100) return `${minutes}m`;
  return `${Math.floor(minutes / 60)}h${String(minutes % 60).padStart(2, '0')}`;
}

type Status = Pick<Tile, 'status' | 'tone'>;

/** Of all that the party is waiting for, what needs a hand soonest. */
export function statusOf(
  { sitting, orders, bills }: SeatedParty,
  now: number,
  offSale: string[],
): Status {
  const count = (linesOf: (order: Order) => OrderLine[]): number =>
    portionsOf(orders.flatMap(linesOf));
  const late = orders.some((order) => timelinessOf(order, now) === 'late');
  const [up, cooking, held] = [
    count(linesUp),
    count((order) => linesIn(order, 'waiting')),
    count((order) => linesIn(order, 'held')),
  ];
  if (orders.some(({ state }) => state === 'new')) {
    return { status: 'New order', tone: late ? 'late' : 'accent' };
  }
  if (up > 0) return { status: `${up} ready`, tone: late ? 'late' : 'good' };
  if (orders.flatMap(idsToCome).some((id) => offSale.includes(id))) {
    return { status: 'Sold out', tone: 'late' };
  }
  if (late) return { status: 'Late', tone: 'late' };
  if (cooking > 0) return { status: `${cooking} cooking`, tone: 'progress' };
  if (held > 0) return { status: `${held} held`, tone: 'progress' };
  if (bills.length > 0) {
    return { status: sitting.billShown ? 'Bill shown' : 'Served', tone: 'quiet' };
  }
  return { status: sitting.stillSeated ? 'Paid' : 'No order yet', tone: 'quiet' };
}
