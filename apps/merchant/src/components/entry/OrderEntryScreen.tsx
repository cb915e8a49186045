// Finds the draft that an address asks for.
import { isForLater } from '@roq/domain';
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
  if (params.sittingId ?? params.tableId) {
    const table = tables.data.find(({ id }) => id === params.tableId);
    const sittingId = params.sittingId ?? table?.sittingId ?? null;
    return <Round seat={{ sittingId, tableId: params.tableId ?? null }} offMenu={offMenu} />;
  }
  const channel = channels.find((each) => each === params.channel) ?? channels[0] ?? 'takeout';
  return <DraftScreen purpose="counter" slot={COUNTER} fresh={emptyDraft(channel)} />;
}

function Waiting({ query }: Pick<ComponentProps<typeof Loaded>, 'query'>): ReactElement {
  return (
    <Screen title="New order" back="/orders">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function Round({ seat, offMenu }: { seat: Seat; offMenu: boolean }): ReactElement {
  const [slot] = useState(() => slotAt(seat));
  const fresh = emptyDraft('dine_in', seat);
  return <DraftScreen purpose="table" slot={slot} fresh={fresh} offMenu={offMenu} />;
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
