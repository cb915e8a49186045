import { CHANNEL_LABELS, CHANNELS, type Order } from '@roq/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useChannelsOn } from '@/api/store';
import { confirm, IconButton, Loaded, Screen, Segments } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { isBlank, type Draft } from './draft';
import { OrderComposer, type Purpose } from './OrderComposer';
import { dropDraft } from './savedDrafts';
import { useDestination } from './useDestination';
import { useDraft } from './useDraft';
import { useLiveMenu } from './useLiveMenu';

interface DraftScreenProps {
  purpose: Purpose;
  slot: string;
  /** What it starts from, when the slot is empty. */
  fresh: Draft;
  addTo?: Order;
  offMenu?: boolean;
}

export function DraftScreen({
  purpose,
  slot,
  fresh,
  addTo,
  offMenu = false,
}: DraftScreenProps): ReactElement {
  const menu = useLiveMenu();
  const { draft, edit } = useDraft(slot, fresh);
  const destination = useDestination(draft, addTo);
  const on = useChannelsOn();
  const channels = CHANNELS.filter((each) => on.includes(each) || each === draft.channel);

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
    if (!agreed) return;
    dropDraft(slot);
    if (purpose === 'copy' || destination.partyLeft) goBack('/orders');
  }

  return (
    <Screen
      title={addTo ? `Add to ${destination.heading}` : (destination.heading ?? 'New order')}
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
        (purpose === 'counter' || purpose === 'copy') &&
        channels.length > 1 && (
          <Segments
            label="Order type"
            options={channels.map((value) => ({ value, label: CHANNEL_LABELS[value] }))}
            value={draft.channel}
            onChange={(channel) => edit((now) => ({ ...now, channel }))}
          />
        )
      }
    >
      <Loaded query={menu}>
        {(liveMenu) => (
          <OrderComposer
            slot={slot}
            draft={draft}
            edit={edit}
            menu={liveMenu}
            destination={destination}
            purpose={purpose}
            offMenu={offMenu}
          />
        )}
      </Loaded>
    </Screen>
  );
}
