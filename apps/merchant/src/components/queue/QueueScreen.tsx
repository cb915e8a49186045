import { calledTickets, waitingLine, type QueueTicket } from '@roq/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTickets } from '@/api/lists';
import { useStore } from '@/api/store';
import { SpendSheet } from '@/components/spend/SpendSheet';
import { Column, IconButton, listPadding, Loaded, Screen } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { space, useWidthClass } from '@/theme';
import { CallingCard } from './CallingCard';
import { CallNextBar } from './CallNextBar';
import { WalkInSheet } from './PartySheets';
import { MissingSpend, QueueClosedBanner } from './QueueNotices';
import { SeatSheet } from './SeatSheet';
import { TicketList } from './TicketList';
import { WaitingSheet } from './WaitingSheet';

/** The ticket of a sheet, which closes when it leaves `among` and does not reopen if it returns. */
function useChosen(among: QueueTicket[]): [QueueTicket | undefined, (id: string | null) => void] {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = among.find(({ id }) => id === chosenId);
  if (chosenId && !chosen) setChosenId(null);
  return [chosen, setChosenId];
}

function QueueBoard({ tickets, split }: { tickets: QueueTicket[]; split: boolean }): ReactElement {
  const [spendId, setSpendId] = useState<string | null>(null);
  const line = waitingLine(tickets);
  const [chosen, choose] = useChosen(line);
  const [seating, seat] = useChosen(calledTickets(tickets));

  function open({ id, state, spendCents }: QueueTicket): void {
    if (state === 'waiting') choose(id);
    else if (state === 'served' && spendCents === null) setSpendId(id);
    else router.push(`/tickets/${id}`);
  }

  const calling = (
    <Column>
      <QueueClosedBanner />
      <CallingCard tickets={tickets} onSeat={({ id }) => seat(id)} />
    </Column>
  );
  const callNext = (
    <View style={styles.callNext}>
      <CallNextBar line={line} />
    </View>
  );

  return (
    <>
      <View style={styles.columns}>
        {split && (
          <View style={styles.fill}>
            <ScrollView contentContainerStyle={listPadding}>{calling}</ScrollView>
            {callNext}
          </View>
        )}
        <View style={[styles.fill, split && styles.second]}>
          <TicketList
            tickets={tickets}
            above={!split && calling}
            notice={<MissingSpend tickets={tickets} onRecord={open} />}
            onPress={open}
          />
        </View>
      </View>
      {!split && callNext}
      {chosen && <WaitingSheet ticket={chosen} onClose={() => choose(null)} />}
      {seating && <SeatSheet ticket={seating} onClose={() => seat(null)} />}
      {spendId && <SpendSheet walk ticketId={spendId} onClose={() => setSpendId(null)} />}
    </>
  );
}

export function QueueScreen(): ReactElement {
  const tickets = useTickets();
  const { services } = useStore();
  const offline = useOffline();
  const split = useWidthClass() === 'expanded';
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Queue"
      scroll={false}
      wide={split}
      actions={
        <>
          <IconButton
            icon={ChartColumn}
            label="Queue spend"
            onPress={() => router.push('/reports/queue-spend')}
          />
          <IconButton
            icon={Plus}
            label="Add a walk-in"
            disabled={offline || !services.queue}
            onPress={() => setAdding(true)}
          />
        </>
      }
    >
      <Loaded query={tickets}>{(all) => <QueueBoard tickets={all} split={split} />}</Loaded>
      {adding && <WalkInSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  second: { marginLeft: -space.lg },
  callNext: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
