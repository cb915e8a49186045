import type { Service } from '@roq/domain';
import Bike from 'lucide-react-native/icons/bike';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useIsOwner, useStore } from '@/api/store';
import { useUpdateStore } from '@/api/storeActions';
import { RowGroup, SwitchRow, type Glyph } from '@/components/ui';
import { useOffline } from '@/state/connection';

interface ServiceRow {
  service: Service;
  title: string;
  icon: Glyph;
}

const SERVICES: ServiceRow[] = [
  { service: 'dineIn', title: 'Dine-in', icon: Utensils },
  { service: 'takeout', title: 'Takeout', icon: ShoppingBag },
  { service: 'delivery', title: 'Delivery', icon: Bike },
  { service: 'reservations', title: 'Reservations', icon: CalendarDays },
  { service: 'queue', title: 'Queue', icon: Users },
];

function ServiceSwitch({ service, title, icon }: ServiceRow): ReactElement {
  const { services } = useStore();
  const isOwner = useIsOwner();
  const offline = useOffline();
  const update = useUpdateStore();
  const on = update.sending?.services?.[service] ?? services[service];
  return (
    <SwitchRow
      title={title}
      icon={icon}
      value={on}
      disabled={!isOwner || offline}
      onChange={(next) =>
        update.run({ services: { [service]: next }, expected: { services: { [service]: on } } })
      }
    />
  );
}

/** The five services. Staff see them, and only the owner can flip one. */
export function ServiceSwitches(): ReactElement {
  return (
    <RowGroup>
      {SERVICES.map((row) => (
        <ServiceSwitch key={row.service} {...row} />
      ))}
    </RowGroup>
  );
}
