import { router, type Href } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Tablet from 'lucide-react-native/icons/tablet';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useHasTables } from '@/api/room';
import { useIsOwner, useStore } from '@/api/store';
import { ListRow, RowGroup, Screen, SectionHeading, type Glyph } from '@/components/ui';
import { useAccount } from '@/state/account';
import { usePreferences } from '@/state/preferences';
import { JOBS } from './jobs';

interface Place {
  href: Href;
  icon: Glyph;
  title: string;
  detail: string;
  ownerOnly?: true;
}

const STORE: Place[] = [
  {
    href: '/reports/sales',
    icon: Wallet,
    title: 'Takings',
    detail: 'Close the day, and see what sold',
  },
  { href: '/history', icon: History, title: 'History', detail: 'Past orders, tickets and totals' },
  {
    href: '/reports/queue-spend',
    icon: ChartColumn,
    title: 'Queue spend',
    detail: 'What walk-in parties spent',
  },
  {
    href: '/tables',
    icon: LayoutGrid,
    title: 'Tables',
    detail: 'Table names and their codes',
    ownerOnly: true,
  },
  {
    href: '/announcements',
    icon: Megaphone,
    title: 'Announcements',
    detail: 'News for your customers',
  },
  {
    href: '/junk',
    icon: ShieldX,
    title: 'Dismiss junk',
    detail: 'Clear many false orders or bookings at once',
  },
  {
    href: '/settings',
    icon: Settings,
    title: 'Settings',
    detail: 'Services, hours, holidays and staff',
    ownerOnly: true,
  },
];

const ALERTS: Place = {
  href: '/alerts',
  icon: BellRing,
  title: 'Alerts',
  detail: 'Sound, notifications and connection',
};

function Places({ places }: { places: Place[] }): ReactElement {
  const isOwner = useIsOwner();
  return (
    <RowGroup>
      {places
        .filter(({ ownerOnly }) => isOwner || !ownerOnly)
        .map(({ href, icon, title, detail }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            detail={detail}
            onPress={() => router.push(href)}
          />
        ))}
    </RowGroup>
  );
}

/** A shop that only hands food over has no use for tables. */
function useIsCounter(): boolean {
  const { dineIn, queue, reservations, takeout, delivery } = useStore().services;
  const hasTables = useHasTables();
  return (takeout || delivery) && !(dineIn || queue || reservations || hasTables);
}

export function MoreScreen(): ReactElement {
  const isCounter = useIsCounter();
  const invitedBy = useAccount(({ me }) => me?.invites[0]?.storeName);
  const job = usePreferences((preferences) => preferences.job);
  const detail = invitedBy ? `An invite from ${invitedBy}` : 'Passkeys and signing out';
  return (
    <Screen title="More">
      <SectionHeading title="The store" />
      <Places places={STORE.filter(({ href }) => !isCounter || href !== '/tables')} />
      <SectionHeading title="This device" />
      <Places
        places={[
          { href: '/job', icon: Tablet, title: "This device's job", detail: JOBS[job].label },
          ALERTS,
          { href: '/account', icon: CircleUser, title: 'Account', detail },
        ]}
      />
    </Screen>
  );
}
