import { isInLine, isOutdated, type QueueTicket, type Table } from '@roq/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTicketsMissingSpend } from '@/api/floor';
import { useTables } from '@/api/lists';
import { useStand } from '@/api/room';
import { useServiceDate } from '@/api/time';
import { SpendSheet } from '@/components/spend/SpendSheet';
import { Column, listPadding, ReadySheet } from '@/components/ui';
import { space } from '@/theme';
import { CallingCard } from './CallingCard';
import { InLineSheet } from './InLineSheet';
import { PartySheet } from './PartySheet';
import { MissingSpend, QueueClosedBanner } from './QueueNotices';
import { offersIn } from './roomTiles';
import { RoomView } from './RoomView';
import { SeatSheet } from './SeatSheet';
import { TicketList } from './TicketList';

/** The ticket of a sheet, which closes when its state changes and does not reopen if that returns. */
function useChosen(
  among: QueueTicket[],
): [QueueTicket | undefined, (ticket?: QueueTicket) => void] {
  const [opened, setOpened] = useState<QueueTicket>();
  const chosen = among.find(({ id, state }) => id === opened?.id && state === opened.state);
  if (opened && !chosen) setOpened(undefined);
  return [chosen, setOpened];
}

function useOffersByTicket(): Map<string, Table> {
  const { room, parties, now } = useStand();
  const tables = useTables().data ?? [];
  const offers = room && offersIn({ room, parties, now });
  return new Map(
    tables.flatMap((table) => {
      const ticket = offers?.get(table.id);
      return ticket ? [[ticket.id, table] as const] : [];
    }),
  );
}

interface QueueBoardProps {
  tickets: QueueTicket[];
  hasTables: boolean;
  /** Two columns: the line beside the room or, with no tables, the code beside the line. */
  split: boolean;
  /** Under the first of two columns. */
  mainActions: ReactElement;
}

export function QueueBoard({
  tickets,
  hasTables,
  split,
  mainActions,
}: QueueBoardProps): ReactElement {
  const { parties, now } = useStand();
  const serviceDate = useServiceDate();
  const offers = useOffersByTicket();
  const missing = useTicketsMissingSpend();
  const [spending, setSpending] = useState<QueueTicket>();
  const nextSpend = spending ?? missing[0];
  const [correctingId, setCorrectingId] = useState<string | null>(null);
  const correcting = tickets.find(({ id }) => id === correctingId);
  const [chosen, choose] = useChosen(tickets);
  const [seating, seat] = useChosen(tickets);
  // Of an earlier service, only a spend that is missing still needs a hand.
  const current = tickets.filter(
    (ticket) => !isOutdated(ticket, { serviceDate, now }) || missing.includes(ticket),
  );

  function open(ticket: QueueTicket): void {
    if (isInLine(ticket)) choose(ticket);
    else if (missing.includes(ticket)) setSpending(ticket);
    else router.push(`/tickets/${ticket.id}`);
  }

  function correctChosen(): void {
    setCorrectingId(chosen?.id ?? null);
    choose(undefined);
  }

  const calling = (
    <Column>
      <QueueClosedBanner />
      <CallingCard called={parties.called} brief={hasTables} onSeat={seat} onOpen={open} />
    </Column>
  );
  const list = (
    <TicketList
      tickets={current}
      above={(hasTables || !split) && calling}
      notice={<MissingSpend onRecord={open} />}
      offers={hasTables ? offers : undefined}
      onPress={open}
    />
  );

  return (
    <>
      {split ? (
        <View style={styles.columns}>
          <View style={styles.fill}>
            {hasTables ? (
              list
            ) : (
              <ScrollView contentContainerStyle={listPadding}>{calling}</ScrollView>
            )}
            <View style={styles.mainActions}>{mainActions}</View>
          </View>
          <View style={[styles.fill, hasTables ? styles.room : styles.second]}>
            {hasTables ? <RoomView /> : list}
          </View>
        </View>
      ) : (
        list
      )}
      {correcting && <PartySheet ticket={correcting} onClose={() => setCorrectingId(null)} />}
      {chosen && (
        <InLineSheet ticket={chosen} onCorrect={correctChosen} onClose={() => choose(undefined)} />
      )}
      {seating && <SeatSheet ticket={seating} onClose={() => seat(undefined)} />}
      {nextSpend && (
        <ReadySheet open={spending !== undefined}>
          {() => (
            <SpendSheet
              key={`${nextSpend.id} ${nextSpend.version}`}
              walk
              ticketId={nextSpend.id}
              onClose={() => setSpending(undefined)}
            />
          )}
        </ReadySheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  second: { marginLeft: -space.lg },
  room: { flex: 1.15, marginLeft: -space.md },
  mainActions: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
