import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup, StateLabel } from '@/components/ui';
import { CONNECTION_LOOKS } from '@/components/ui/ConnectionLabel';
import { useSoundBlocked } from '@/device/sound';
import { openPermissionSettings } from '@/device/systemSettings';
import { useConnectionStatus } from '@/state/connection';
import { allowNotifications, registerDevice, useNotificationPermission } from '@/sync/pushGateway';
import { useWaking } from './useWaking';

const SOUND = {
  on: { label: 'On', tone: 'good', detail: 'It rings until every new order is accepted.' },
  off: { label: 'Off', tone: 'late', detail: 'The browser plays sound after one tap on the page.' },
} as const;

const PERMISSION = {
  granted: { label: 'Allowed', tone: 'good', detail: 'Shown while the app is in the background.' },
  denied: { label: 'Denied', tone: 'late', detail: 'The store may miss orders.' },
  undetermined: {
    label: 'Not set',
    tone: 'accent',
    detail: 'They show orders that come while you are in another window.',
  },
  unavailable: {
    label: 'None',
    tone: 'quiet',
    detail: 'This browser offers none here. Most need HTTPS. Keep this page in front.',
  },
} as const;

const CONNECTION = {
  live: { ...CONNECTION_LOOKS.live, detail: 'Orders arrive as they are placed.' },
  polling: { ...CONNECTION_LOOKS.polling, detail: 'Orders arrive within 10 seconds.' },
  offline: { ...CONNECTION_LOOKS.offline, detail: 'No order can arrive. Check the network.' },
} as const;

/** What an alert depends on, as they are on this device now. */
export function Readiness(): ReactElement {
  const permission = useNotificationPermission() ?? 'undetermined';
  const waking = useWaking();
  const checks = [
    { title: 'Sound', icon: Volume2, ...SOUND[useSoundBlocked() ? 'off' : 'on'] },
    { title: 'Notifications', icon: Bell, ...PERMISSION[permission] },
    { title: 'Connection', icon: Wifi, ...CONNECTION[useConnectionStatus()] },
    { title: 'When locked', icon: Lock, ...waking.row },
  ];
  return (
    <>
      <RowGroup>
        {checks.map(({ label, tone, ...words }) => (
          <ListRow
            key={words.title}
            {...words}
            testID={`check-${words.title.toLowerCase().replace(' ', '-')}`}
            trailing={<StateLabel label={label} tone={tone} />}
          />
        ))}
      </RowGroup>
      {permission === 'undetermined' && (
        <Button variant="outline" label="Allow notifications" onPress={allowNotifications} />
      )}
      {permission === 'denied' && (
        <Button variant="outline" label="Open settings" onPress={openPermissionSettings} />
      )}
      {waking.mayChange && (
        <Button variant="outline" label="Check again" onPress={registerDevice} />
      )}
    </>
  );
}
