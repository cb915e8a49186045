import { waitingLine, type QueueTicket, type Table } from '@roq/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, EmptyState, List, listPadding, Segments } from '@/components/ui';
import { space } from '@/theme';
import { TicketRow } from './TicketRow';

const VIEWS = [
  {
    value: 'waiting',
    label: 'Waiting',
    title: 'Nobody is waiting',
    message: 'Parties appear here when they scan the code, or when you add a walk-in with +.',
  },
  {
    value: 'served',
    label: 'Served',
    title: 'Nobody served yet',
    message: 'Tap Served on a called number, then record its spend here.',
  },
  {
    value: 'skipped',
    label: 'Skipped',
    title: 'Nobody skipped',
    message: 'A skipped party that comes back can be restored to its place from here.',
  },
] as const;

type ListView = (typeof VIEWS)[number]['value'];

function ticketsIn(view: ListView, tickets: QueueTicket[]): QueueTicket[] {
  if (view === 'waiting') return waitingLine(tickets);
  return tickets
    .filter(({ state }) => state === view)
    .sort((a, b) => Date.parse(b.closedAt ?? '') - Date.parse(a.closedAt ?? ''));
}

interface TicketListProps {
  tickets: QueueTicket[];
  /** Scrolls with the list, above its segments. */
  above?: ReactNode;
  /** Between the segments and the rows. */
  notice: ReactNode;
  /** The free table that suits a party, by the ticket's id. Left out in a store with no tables. */
  offers?: Map<string, Table>;
  onPress: (ticket: QueueTicket) => void;
}

export function TicketList(props: TicketListProps): ReactElement {
  const { tickets, above, notice, offers, onPress } = props;
  const asked = useLocalSearchParams<{ view?: string }>().view;
  const { value: view, title, message } = VIEWS.find(({ value }) => value === asked) ?? VIEWS[0];
  const shown = ticketsIn(view, tickets);
  const options = VIEWS.map(({ value, label }) => ({
    value,
    label,
    count: tickets.filter(({ state }) => state === value).length,
  }));

  return (
    <List
      data={shown}
      keyExtractor={({ id }) => id}
      contentContainerStyle={listPadding}
      ListHeaderComponent={
        <Column gap={offers ? 'xs' : 'md'} style={offers ? styles.plainHeader : styles.header}>
          {above}
          <Segments
            plain={offers !== undefined}
            label="Tickets"
            options={options}
            value={view}
            onChange={(next) => router.setParams({ view: next })}
          />
          {notice}
        </Column>
      }
      ListEmptyComponent={<EmptyState icon={Users} title={title} message={message} />}
      renderItem={({ item, index }) => (
        <TicketRow
          ticket={item}
          offer={offers?.get(item.id)}
          first={index === 0}
          last={index === shown.length - 1}
          onPress={onPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  plainHeader: { paddingBottom: space.xs },
});
