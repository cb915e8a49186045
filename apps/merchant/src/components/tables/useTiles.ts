import { countOf, MINUTE } from '@roq/domain';
import type { FloorTable } from '@/api/floor';
import { keepingOf, useStand } from '@/api/room';
import { useMoney } from '@/api/store';
import { useTicketLabel } from '@/api/tickets';
import { useFromNow, useServiceDate, useStoreTime } from '@/api/time';
import { useOffSale } from '@/components/orders/OrderLines';
import { openOrderEntry } from './links';
import { statusOf, stayWords } from './partyStatus';
import type { Tile } from './GridTile';

export type FloorTile = Tile & { sittingId: string | null };

const REDRAWN_EVERY = MINUTE / 4;

/**
 * A tile for each table, which keeps its place whatever happens there. A free one leads straight to
 * the menu, and a taken one to its bill.
 */
export function useTiles(
  floor: FloorTable[],
  selectedSittingId: string | undefined,
  onOpen: (sittingId: string) => void,
): FloorTile[] {
  const { amount } = useMoney();
  const stand = useStand();
  const labelOf = useTicketLabel();
  const { time } = useStoreTime();
  const serviceDate = useServiceDate();
  const offSale = useOffSale(...floor.flatMap(({ party }) => party?.orders ?? []));
  const now = useFromNow((instant) => instant - (instant % REDRAWN_EVERY));

  return floor.map(({ table, party }): FloorTile => {
    const { id, name, seats } = table;
    if (!party) {
      const corner = seats ? countOf(seats, 'seat') : undefined;
      const onPress = (): void => openOrderEntry({ tableId: id });
      const kept = keepingOf(table, stand);
      const words = !kept
        ? { status: 'Free' }
        : kept.kind === 'held'
          ? { figure: `No. ${labelOf(kept.ticket)}`, status: 'Called' }
          : { figure: time(kept.booking.at), status: 'Booked' };
      return { id, sittingId: null, name, corner, ...words, tone: 'free', onPress };
    }
    const { sitting, bills, owedCents } = party;
    const shared = {
      id,
      sittingId: sitting.id,
      selected: sitting.id === selectedSittingId,
      onPress: () => onOpen(sitting.id),
    };
    if (sitting.tableIds[0] !== id) {
      return { ...shared, name, status: `With ${sitting.table}`, tone: 'quiet' };
    }
    return {
      ...shared,
      ...statusOf(party, now, offSale),
      name: sitting.table,
      corner: stayWords(sitting, serviceDate, now),
      figure: bills.length > 0 ? amount(owedCents) : undefined,
    };
  });
}
