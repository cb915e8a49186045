import { countOf, ticketsMissingSpend, type QueueTicket } from '@roq/domain';
import { router } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOwner, useStore } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import { Banner, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';

/** Why no new numbers can be taken, if so. */
export function QueueClosedBanner(): ReactElement | null {
  const { services } = useStore();
  const isOwner = useIsOwner();
  const closed = useStoreStatus().data?.open === false;
  const detail = 'No new numbers. Those in line can still be called.';
  if (services.queue)
    return closed ? <Banner icon={Moon} title="Closed now" detail={detail} /> : null;
  return (
    <Banner
      icon={CircleOff}
      title="The queue is off"
      detail={isOwner ? detail : `${detail} The owner can turn it on.`}
      action={isOwner ? { label: 'Settings', onPress: () => router.push('/settings') } : undefined}
    />
  );
}

interface MissingSpendProps {
  tickets: QueueTicket[];
  onRecord: (first: QueueTicket) => void;
}

export function MissingSpend({ tickets, onRecord }: MissingSpendProps): ReactElement | null {
  const missing = ticketsMissingSpend(tickets);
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
