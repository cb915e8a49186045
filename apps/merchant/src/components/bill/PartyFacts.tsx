import { countOf, formatDate, isSetAside, undoableStep, type Sitting } from '@roq/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTicket, useTickets } from '@/api/lists';
import { useUndoSitting } from '@/api/sittingActions';
import { useMoney } from '@/api/store';
import { useTicketLabel } from '@/api/tickets';
import { useCanStillUndo, useServiceDate, useStoreTime } from '@/api/time';
import { joinFacts } from '@/components/queue/ticketWords';
import { Banner, Button, ListRow, RowGroup, Text } from '@/components/ui';
import { isolated } from '@/lib/isolated';
import type { BillDesk } from './BillWorkspace';

/** Whose bill this is, and anything unusual about it. */
export function BillFacts({ desk }: { desk: BillDesk }): ReactElement {
  const { sitting, bill, orders } = desk;
  const { when } = useStoreTime();
  const today = useServiceDate();
  const labelOf = useTicketLabel();
  const numbers = useTickets((all) =>
    all.filter(({ id }) => sitting?.ticketIds.includes(id)).map(labelOf),
  ).data;
  const since = sitting?.seatedAt ?? bill?.openedAt;
  const day = bill?.serviceDate ?? sitting?.serviceDate ?? today;
  const open = bill ? bill.state === 'open' : sitting?.endedAt === null;
  return (
    <>
      <Text variant="caption" tone="quiet">
        {joinFacts(
          numbers?.length ? `No. ${numbers.join(' and ')} in the queue` : null,
          sitting?.guests ? countOf(sitting.guests, 'guest') : null,
          !sitting && orders[0]?.customerName && isolated(orders[0].customerName),
          since && (sitting?.endedAt === null ? `since ${when(since)}` : when(since)),
        )}
      </Text>
      {sitting && isSetAside(sitting) && (
        <Banner
          tone="accent"
          icon={CircleAlert}
          title="Set aside"
          detail="They have no table now. Check out, write off, or move them to one."
        />
      )}
      {open && day < today && (
        <Banner
          icon={CalendarClock}
          title={`Still open from ${formatDate(day)}`}
          detail="It counts in that day's takings."
        />
      )}
    </>
  );
}

export function QueueParty({ ticketId }: { ticketId: string }): ReactElement | null {
  const { money } = useMoney();
  const labelOf = useTicketLabel();
  const ticket = useTicket(ticketId).data;
  if (!ticket || ticket.spendCents === null) return null;
  return (
    <RowGroup>
      <ListRow
        title={`No. ${labelOf(ticket)}'s spend: ${money(ticket.spendCents)}`}
        detail={ticket.spendSource === 'bill' ? 'From the bill' : 'Typed by staff'}
        onPress={() => router.push(`/tickets/${ticketId}`)}
      />
    </RowGroup>
  );
}

export function UndoLastStep({ sitting }: { sitting: Sitting }): ReactElement | null {
  const undo = useUndoSitting();
  const step = undoableStep(sitting.steps);
  if (!useCanStillUndo(step?.at) || !step || sitting.joinedIntoId) return null;
  return (
    <Button
      variant="outline"
      icon={Undo}
      label={step.kind === 'ended' ? 'Still seated' : `Undo: ${step.text}`}
      loading={undo.pending}
      disabled={undo.disabled}
      onPress={() => undo.run({ id: sitting.id, stepNo: step.stepNo })}
    />
  );
}
