import { countOf } from '@roq/domain';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useStore } from '@/api/store';
import { ReplaceCodeRow } from '@/components/queue/ReplaceCodeRow';
import { ServiceSwitches } from '@/components/store/ServiceSwitches';
import { ListRow, RowGroup, Screen, SectionHeading } from '@/components/ui';
import { DeleteStoreSheet } from './DeleteStoreSheet';
import { NotifyAheadSheet, notifyTitle, notifyWords } from './NotifyAheadSheet';

export function SettingsScreen(): ReactElement {
  const { capacity, currency, timeZone, queueNotifyAhead } = useStore();
  const [sheet, setSheet] = useState<'notify' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Screen title="Settings" back="/more">
      <SectionHeading title="Services" />
      <ServiceSwitches />
      <SectionHeading title="The store" />
      <RowGroup>
        <ListRow
          icon={Store}
          title="Store details"
          detail={`${countOf(capacity, 'seat')} · ${currency} · ${timeZone.replaceAll('_', ' ')}`}
          onPress={() => router.push('/settings/store')}
        />
        <ListRow
          icon={Clock}
          title="Opening hours"
          detail="Ordering stops outside them"
          onPress={() => router.push('/settings/hours')}
        />
        <ListRow
          icon={CalendarOff}
          title="Holidays"
          detail="Days when you are closed"
          onPress={() => router.push('/settings/holidays')}
        />
        <ListRow
          icon={Percent}
          title="Charges and timing"
          detail="Tax, service, delivery fee and preparation time"
          onPress={() => router.push('/settings/charges')}
        />
        <ListRow
          icon={UserPlus}
          title="Staff"
          detail="Invite and remove people"
          onPress={() => router.push('/settings/staff')}
        />
      </RowGroup>
      <SectionHeading title="The queue" />
      <RowGroup>
        <ListRow
          icon={BellRing}
          title={notifyTitle(queueNotifyAhead)}
          detail={notifyWords(queueNotifyAhead)}
          onPress={() => setSheet('notify')}
        />
        <ReplaceCodeRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={UserX}
          title="Erase a customer"
          detail="Their name, phone and address"
          onPress={() => router.push('/settings/erase')}
        />
        <ListRow
          icon={Trash}
          tone="late"
          title="Delete the store"
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      {sheet === 'notify' && <NotifyAheadSheet onClose={close} />}
      {sheet === 'delete' && <DeleteStoreSheet onClose={close} />}
    </Screen>
  );
}
