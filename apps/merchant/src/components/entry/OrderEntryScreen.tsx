import { CHANNEL_LABELS, CHANNEL_SERVICES, CHANNELS, tableLabel, type Channel } from '@roq/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { useStore } from '@/api/store';
import { confirm, IconButton, Loaded, Screen, Segments } from '@/components/ui';
import { isBlank } from './draft';
import { dropDraft } from './savedDrafts';
import { OrderComposer } from './OrderComposer';
import { useDraft } from './useDraft';
import { useLiveMenu } from './useLiveMenu';

const CHANNEL_OPTIONS = CHANNELS.map((value) => ({ value, label: CHANNEL_LABELS[value] }));

interface OrderEntryScreenProps {
  tableId?: string;
  /** The channel to begin with, when there is no table. */
  channel?: string;
}

export function OrderEntryScreen({ tableId, channel }: OrderEntryScreenProps): ReactElement {
  const { services } = useStore();
  const tables = useTables();
  const menu = useLiveMenu();
  const counterChannel: Channel =
    CHANNELS.find((each) => each === channel) ??
    CHANNELS.find((each) => services[CHANNEL_SERVICES[each]]) ??
    'takeout';
  const { slot, draft, edit } = useDraft(tableId ? 'dine_in' : counterChannel, tableId);
  const table = tables.data?.find(({ id }) => draft.channel === 'dine_in' && id === draft.tableId);

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: 'Discard this order?',
      message: draft.attempt
        ? 'The kitchen may have it already. Look under Orders before you enter it again.'
        : 'It has not been sent to the kitchen.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) dropDraft(slot);
  }

  return (
    <Screen
      title={table ? tableLabel(table.name) : 'New order'}
      back="/orders"
      scroll={false}
      wide
      actions={
        <IconButton
          icon={Trash}
          label="Discard order"
          disabled={isBlank(draft)}
          onPress={discard}
        />
      }
      toolbar={
        !tableId && (
          <Segments
            label="Order type"
            options={CHANNEL_OPTIONS}
            value={draft.channel}
            onChange={(value) => edit((now) => ({ ...now, channel: value }))}
          />
        )
      }
    >
      <Loaded query={tables}>
        {(allTables) => (
          <Loaded query={menu}>
            {(liveMenu) => (
              <OrderComposer
                slot={slot}
                draft={draft}
                edit={edit}
                menu={liveMenu}
                tableIds={allTables.map(({ id }) => id)}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
