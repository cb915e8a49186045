import { CHANNEL_SERVICES, orderHeading, tableLabel, type Order } from '@roq/domain';
import { useOpenOrders, useSittings, useTables } from '@/api/lists';
import { useStore } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import type { Draft } from './draft';

/** Where a draft would go if it were sent now. */
export interface Destination {
  /** "Table 4". Missing until there is a table or an order. */
  heading?: string;
  needsTable: boolean;
  /** The party that the draft was begun for is gone. */
  partyLeft: boolean;
  /** Why the store takes no new order on this channel. */
  shut: 'closed' | 'switchedOff' | null;
  /** The party's open rounds, the oldest first. */
  rounds: Order[];
  /** The order that gets the lines, in place of a new one. */
  addTo?: Order;
}

const NO_ROUNDS: Order[] = [];

export function useDestination(draft: Draft, addTo: Order | undefined): Destination {
  const { channel, tableId } = draft;
  const dineIn = channel === 'dine_in';
  const sittingId = dineIn ? draft.sittingId : null;
  const { services } = useStore();
  const closed = useStoreStatus().data?.open === false;
  const tables = useTables().data ?? [];
  const { data: party } = useSittings((all) => all.find(({ id }) => id === sittingId) ?? null);
  const { data: rounds = NO_ROUNDS } = useOpenOrders((orders) =>
    sittingId ? orders.filter((order) => order.sittingId === sittingId) : NO_ROUNDS,
  );

  const table = sittingId ? party?.table : tables.find(({ id }) => dineIn && id === tableId)?.name;
  const switchedOff = services[CHANNEL_SERVICES[channel]] ? null : 'switchedOff';
  const shut = closed ? 'closed' : switchedOff;
  if (addTo) {
    const heading = orderHeading(addTo);
    return { heading, needsTable: false, partyLeft: false, shut: null, rounds, addTo };
  }
  return {
    heading: table && tableLabel(table),
    needsTable: dineIn && !table && Boolean(sittingId ?? tableId ?? tables.length),
    partyLeft: sittingId !== null && party === null,
    shut,
    rounds,
    // Guests who are still seated can have their coffee.
    addTo: shut ? (rounds.findLast(({ paid }) => !paid) ?? rounds.at(-1)) : undefined,
  };
}
