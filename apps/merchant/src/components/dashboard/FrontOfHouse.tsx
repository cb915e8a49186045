import { countOf, waitingLine } from '@roq/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTicketsMissingSpend } from '@/api/floor';
import { useTickets } from '@/api/lists';
import { useReservationDay } from '@/api/reservations';
import { useCurrentTicket } from '@/api/tickets';
import { useServiceDate } from '@/api/time';
import { Banner, Figure, Row } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

const UNKNOWN = '–';

export function FrontOfHouse(): ReactElement {
  const tickets = useTickets().data;
  const current = useCurrentTicket();
  const bookings = useReservationDay(useServiceDate()).data;
  const toQueue = (): void => goToTab('/queue');
  return (
    <Row wrap align="stretch">
      <Figure
        label="Queue no."
        value={current?.number ?? UNKNOWN}
        detail="current"
        onPress={toQueue}
      />
      <Figure
        label="Waiting"
        value={tickets ? waitingLine(tickets).length : UNKNOWN}
        detail="in line"
        onPress={toQueue}
      />
      <Figure
        label="Reserved"
        value={bookings?.bookedGuests ?? UNKNOWN}
        detail="guests"
        onPress={() => goToTab('/reservations')}
      />
    </Row>
  );
}

export function MissingSpendBanner(): ReactElement | null {
  const today = useServiceDate();
  const missing = useTicketsMissingSpend().filter(
    ({ serviceDate }) => serviceDate === today,
  ).length;
  if (!missing) return null;
  return (
    <Banner
      icon={Banknote}
      tone="accent"
      title={`${countOf(missing, 'served party has', 'served parties have')} no spend`}
      action={{ label: 'Record', onPress: () => goToTab('/queue?view=served') }}
    />
  );
}
