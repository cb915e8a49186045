import { countOf, type QueueTicket } from '@roq/domain';
import { router } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTicketsMissingSpend } from '@/api/floor';
import { useIsOwner, useStore } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import { PausedBanner } from '@/components/store/PauseControl';
import { Banner, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';

const CLOSURES = {
  off: { label: 'Queue off', title: 'The queue is off', icon: CircleOff },
  holiday: { label: 'Closed', title: 'Closed now (holiday)', icon: Moon },
  outside_hours: { label: 'Closed', title: 'Closed now (outside hours)', icon: Moon },
};

export const NO_NEW_NUMBERS = 'No new numbers. Those in line can still be called.';

/** Why no new numbers can be taken, if so. */
export function useQueueClosure(): (typeof CLOSURES)['off'] | null {
  const { services } = useStore();
  const closedReason = useStoreStatus().data?.closedReason;
  const cause = services.queue ? closedReason : 'off';
  return cause ? CLOSURES[cause] : null;
}

export function QueueClosedBanner(): ReactElement | null {
  const closure = useQueueClosure();
  const isOwner = useIsOwner();
  if (!closure) return <PausedBanner of="queue" />;
  const off = closure === CLOSURES.off;
  const toSettings = { label: 'Settings', onPress: () => router.push('/settings') };
  return (
    <Banner
      icon={closure.icon}
      title={closure.title}
      detail={off && !isOwner ? `${NO_NEW_NUMBERS} The owner can turn it on.` : NO_NEW_NUMBERS}
      action={off && isOwner ? toSettings : undefined}
    />
  );
}

export function MissingSpend({
  onRecord,
}: {
  onRecord: (first: QueueTicket) => void;
}): ReactElement | null {
  const missing = useTicketsMissingSpend();
  const [first] = missing;
  if (!first) return null;
  return (
    <Tappable onPress={() => onRecord(first)} style={styles.missing}>
      <Text variant="caption" tone="quiet" grow style={styles.count}>
        {countOf(missing.length, 'served party has', 'served parties have')} no spend
      </Text>
      <Text variant="label" tone="accent">
        Record spend
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  missing: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginVertical: -space.md,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  count: { minWidth: '60%' },
});
