import type { ApiError } from '@roq/client';
import { CHANNEL_LABELS, CHANNEL_SERVICES } from '@roq/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import { Banner } from '@/components/ui';
import { space } from '@/theme';
import type { Draft } from './draft';

interface EntryNoticeProps {
  draft: Draft;
  sending: boolean;
  refusal: ApiError | null;
}

/** The one thing that a waiter must know before sending, if there is any. */
export function EntryNotice({ draft, sending, refusal }: EntryNoticeProps): ReactElement | null {
  const { services } = useStore();
  const closed = useStoreStatus().data?.open === false;
  if (draft.attempt && !sending) {
    return (
      <Notice
        tone="accent"
        icon={CircleHelp}
        title="This order may have reached the kitchen"
        detail="No answer came. Send it again to find out: it is never doubled. Until then it cannot be changed."
      />
    );
  }
  if (refusal) {
    return <Notice tone="late" icon={CircleAlert} title="Not sent" detail={refusal.message} />;
  }
  if (!closed && services[CHANNEL_SERVICES[draft.channel]]) return null;
  return (
    <Notice
      tone="late"
      icon={DoorClosed}
      title={closed ? 'The store is closed' : `${CHANNEL_LABELS[draft.channel]} is switched off`}
      detail={`The order is kept here, and can be sent once ${closed ? 'it opens' : 'the owner switches it on'}.`}
    />
  );
}

function Notice(banner: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.notice}>
      <Banner {...banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
