import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useIsOwner } from '@/api/store';
import { ListRow, RowGroup, Screen, SectionHeading } from '@/components/ui';

export function MoreScreen(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <Screen title="More">
      <SectionHeading title="The store" />
      <RowGroup>
        <ListRow
          icon={History}
          title="History"
          detail="Past orders, tickets and totals"
          onPress={() => router.push('/history')}
        />
        <ListRow
          icon={ChartColumn}
          title="Queue spend"
          detail="What walk-in parties spent"
          onPress={() => router.push('/reports/queue-spend')}
        />
        {isOwner && (
          <ListRow
            icon={LayoutGrid}
            title="Tables"
            detail="Table names and their codes"
            onPress={() => router.push('/tables')}
          />
        )}
        <ListRow
          icon={Megaphone}
          title="Announcements"
          detail="News for your customers"
          onPress={() => router.push('/announcements')}
        />
        {isOwner && (
          <ListRow
            icon={Settings}
            title="Settings"
            detail="Services, hours, holidays and staff"
            onPress={() => router.push('/settings')}
          />
        )}
      </RowGroup>
      <SectionHeading title="This device" />
      <RowGroup>
        <ListRow
          icon={BellRing}
          title="Alerts"
          detail="Sound, notifications and connection"
          onPress={() => router.push('/alerts')}
        />
        <ListRow
          icon={CircleUser}
          title="Account"
          detail="Passkeys and signing out"
          onPress={() => router.push('/account')}
        />
      </RowGroup>
    </Screen>
  );
}
