import { router, useIsFocused } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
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

/** Goes under the switches, so that turning dine-in on moves none of them. */
export function TablesStep(): ReactElement | null {
  const { dineIn } = useStore().services;
  const hasTables = useTables(hasAny).data;
  if (!dineIn || hasTables !== false) return null;
  return (
    <RowGroup>
      <ListRow
        title="Set up tables"
        detail="Optional: each gets a code to scan."
        icon={LayoutGrid}
        onPress={() => router.push('/tables')}
      />
    </RowGroup>
  );
}
