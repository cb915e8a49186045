import type { ApiError } from '@roq/client';
import { CHANNEL_LABELS } from '@roq/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { space } from '@/theme';
import type { Draft } from './draft';
import type { Destination } from './useDestination';

interface EntryNoticeProps {
  draft: Draft;
  destination: Destination;
  sending: boolean;
  refusal: ApiError | null;
}

function noticeOf({
  draft,
  destination: { partyLeft, shut, addTo },
  sending,
  refusal,
}: EntryNoticeProps): ComponentProps<typeof Banner> | null {
  if (draft.attempt && !sending) {
    return {
      tone: 'accent',
      icon: CircleHelp,
      title: 'This order may have reached the kitchen',
      detail:
        'No answer came. Send it again to find out: it is never doubled. Until then it cannot be changed.',
    };
  }
  if (partyLeft) {
    const detail = 'Discard the order, or choose the table that it is for.';
    return { tone: 'late', icon: CircleAlert, title: 'That party has left', detail };
  }
  if (refusal && !(shut && refusal.code === 'store_closed')) {
    return { tone: 'late', icon: CircleAlert, title: 'Not sent', detail: refusal.message };
  }
  if (!shut) return null;
  const closed = shut === 'closed';
  return {
    tone: addTo ? 'accent' : 'late',
    icon: DoorClosed,
    title: closed ? 'The store is closed' : `${CHANNEL_LABELS[draft.channel]} is switched off`,
    detail: addTo
      ? `This goes on the party's last order, #${addTo.number}.`
      : `The order is kept here, and can be sent once ${closed ? 'it opens' : 'the owner switches it on'}.`,
  };
}

/** The one thing that a waiter must know before sending, if there is any. */
export function EntryNotice(props: EntryNoticeProps): ReactElement | null {
  const notice = noticeOf(props);
  return (
    notice && (
      <View style={styles.notice}>
        <Banner {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
