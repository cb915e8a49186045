import { bookingDueAt } from '@roq/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTickets } from '@/api/lists';
import { useHasTables, useStand } from '@/api/room';
import { IconButton, Loaded, ReadySheet, Screen, Segments } from '@/components/ui';
import { toast } from '@/lib/toast';
import { useOffline } from '@/state/connection';
import { useWidthClass } from '@/theme';
import { CallNextBar } from './CallNextBar';
import { PartySheet } from './PartySheet';
import { QueueBoard } from './QueueBoard';
import { NO_NEW_NUMBERS, useQueueClosure } from './QueueNotices';
import { RoomView } from './RoomView';
import { WaitsNow } from './WaitsNow';

function LineOrRoom({ inRoom }: { inRoom: boolean }): ReactElement {
  const { parties, room, now } = useStand();
  const free = room?.tables.filter((table) => !table.party && !bookingDueAt(table, room, now));
  return (
    <Segments
      label="Host stand"
      options={[
        { value: 'waiting', label: 'Line', count: parties.waiting.length },
        { value: 'room', label: free ? `Room · ${free.length} free` : 'Room' },
      ]}
      value={inRoom ? 'room' : 'waiting'}
      onChange={(view) => router.setParams({ view })}
    />
  );
}

export function QueueScreen(): ReactElement {
  const tickets = useTickets();
  const { parties } = useStand();
  const hasTables = useHasTables() ?? false;
  const closure = useQueueClosure();
  const offline = useOffline();
  const split = useWidthClass() === 'expanded';
  const oneTapApart = hasTables && !split;
  const inRoom = useLocalSearchParams<{ view?: string }>().view === 'room' && oneTapApart;
  const [adding, setAdding] = useState(false);

  function add(): void {
    if (closure) toast.info(closure.title, { detail: NO_NEW_NUMBERS });
    else setAdding(true);
  }

  const mainActions = <CallNextBar line={parties.waiting} onAdd={add} />;
  return (
    <Screen
      title="Queue"
      scroll={false}
      wide={split}
      actions={
        <>
          {split && <WaitsNow titled />}
          <IconButton
            icon={ChartColumn}
            label="Queue spend"
            onPress={() => router.push('/reports/queue-spend')}
          />
          <IconButton icon={Plus} label="Add a walk-in" disabled={offline} onPress={add} />
        </>
      }
      toolbar={
        oneTapApart && (
          <>
            <LineOrRoom inRoom={inRoom} />
            <WaitsNow />
          </>
        )
      }
      footer={!split && tickets.data && mainActions}
    >
      <Loaded query={tickets}>
        {(all) =>
          inRoom ? (
            <RoomView />
          ) : (
            <QueueBoard
              tickets={all}
              hasTables={hasTables}
              split={split}
              mainActions={mainActions}
            />
          )
        }
      </Loaded>
      <ReadySheet open={adding}>{() => <PartySheet onClose={() => setAdding(false)} />}</ReadySheet>
    </Screen>
  );
}
