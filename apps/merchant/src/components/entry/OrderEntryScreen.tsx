// Finds the draft that an address asks for.
import { isForLater, type Channel } from '@roq/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useOrder, useSittings, useTables } from '@/api/lists';
import { useChannelsOn, useStore } from '@/api/store';
import { useFromNow } from '@/api/time';
import { Loaded, Screen } from '@/components/ui';
import { copyOf, emptyDraft, type Seat } from './draft';
import { DraftScreen } from './DraftScreen';
import { COUNTER, slotAt } from './savedDrafts';

export type EntryParams = Partial<
  Record<'sittingId' | 'tableId' | 'addTo' | 'copyOf' | 'channel' | 'offMenu', string>
>;

export function OrderEntryScreen(params: EntryParams): ReactElement {
  const channels = useChannelsOn();
  const tables = useTables();
  const sittings = useSittings((all) => all.length > 0);
  if (tables.data === undefined) return <Waiting query={tables} />;
  if (sittings.data === undefined) return <Waiting query={sittings} />;

  const offMenu = Boolean(params.offMenu);
  if (params.addTo) return <Addition orderId={params.addTo} offMenu={offMenu} />;
  if (params.copyOf) return <Copy orderId={params.copyOf} />;
  const { tableId = null } = params;
  const sittingId = params.sittingId ?? tables.data.find(({ id }) => id === tableId)?.sittingId;
  const channel = channels.find((each) => each === params.channel) ?? channels[0] ?? 'takeout';
  return (
    <NewOrder
      key={params.offMenu}
      place={params.sittingId ?? params.tableId}
      seat={{ sittingId: sittingId ?? null, tableId }}
      channel={channel}
      offMenu={offMenu}
    />
  );
}

function Waiting({ query }: Pick<ComponentProps<typeof Loaded>, 'query'>): ReactElement {
  return (
    <Screen title="New order" back="/orders">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

interface NewOrderProps {
  /** The party or the table that the address names. With neither, it is the counter's order. */
  place: string | undefined;
  seat: Seat;
  channel: Channel;
  offMenu: boolean;
}

/** One component for the counter and the tables, so that a screen built ahead serves either. */
function NewOrder({ place, seat, channel, offMenu }: NewOrderProps): ReactElement {
  const [round, setRound] = useState<{ place: string; slot: string }>();
  if (place && round?.place !== place) setRound({ place, slot: slotAt(seat) });
  if (!place || !round) {
    return <DraftScreen purpose="counter" slot={COUNTER} fresh={emptyDraft(channel)} />;
  }
  const fresh = emptyDraft('dine_in', seat);
  return <DraftScreen purpose="table" slot={round.slot} fresh={fresh} offMenu={offMenu} />;
}

function Addition({ orderId, offMenu }: { orderId: string; offMenu: boolean }): ReactElement {
  const query = useOrder(orderId);
  if (!query.data) return <Waiting query={query} />;
  const { channel, tableId, sittingId } = query.data;
  const fresh = emptyDraft(channel, { tableId, sittingId });
  return (
    <DraftScreen
      purpose="addition"
      slot={`add:${orderId}`}
      fresh={fresh}
      addTo={query.data}
      offMenu={offMenu}
    />
  );
}

function Copy({ orderId }: { orderId: string }): ReactElement {
  const query = useOrder(orderId);
  const order = query.data;
  const { prepMinutes } = useStore();
  const dueLater = useFromNow(
    (now) => order !== undefined && isForLater({ ...order, state: 'accepted' }, prepMinutes, now),
  );
  if (!order) return <Waiting query={query} />;
  return <DraftScreen purpose="copy" slot={`copy:${orderId}`} fresh={copyOf(order, dueLater)} />;
}
