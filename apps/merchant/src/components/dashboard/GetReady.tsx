import { router, useIsFocused } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useMenuItems, useTables } from '@/api/lists';
import { useStore } from '@/api/store';
import { ListRow, RowGroup, SectionHeading } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

const hasAny = (records: unknown[]): boolean => records.length > 0;

/** The owner's first steps. It goes once a service is on and has what it needs. */
export function GetReady(): ReactElement | null {
  const { dineIn, takeout, delivery, reservations, queue } = useStore().services;
  const hasDishes = useMenuItems(hasAny).data;
  const hasTables = useTables(hasAny).data;
  const takesOrders = dineIn || takeout || delivery;
  const serving = takesOrders || reservations || queue;
  const unready = hasDishes !== undefined && !(serving && (hasDishes || !takesOrders));
  // Once shown it stays until the Dashboard is left, or the switches under it would jump.
  const focused = useIsFocused();
  const [shown, setShown] = useState(unready);
  if (shown !== unready && (unready || !focused)) setShown(unready);
  if (!shown) return null;

  const steps = [
    {
      title: 'Put dishes on the menu',
      detail: 'Each needs a name, price and category.',
      done: hasDishes,
      onPress: () => goToTab('/menu'),
    },
    {
      title: 'Set up tables',
      detail: 'Optional: each gets a code to scan.',
      done: hasTables,
      onPress: () => router.push('/tables'),
    },
    { title: 'Turn on a service', detail: 'Use the switches below.', done: serving },
  ];
  return (
    <>
      <SectionHeading title="Get ready to open" />
      <RowGroup>
        {steps.map(({ title, detail, done, onPress }) => (
          <ListRow
            key={title}
            title={title}
            detail={done ? 'Done' : detail}
            icon={done ? CircleCheck : Circle}
            tone={done ? 'good' : undefined}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
