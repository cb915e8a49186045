import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { openPermissionSettings } from '@/device/systemSettings';
import { allowNotifications, useNotificationPermission } from '@/sync/pushGateway';

/** Also before a browser has been asked, which it allows only in answer to a tap. */
export function NotificationsBanner(): ReactElement | null {
  const permission = useNotificationPermission();
  const denied = permission === 'denied';
  if (!denied && permission !== 'undetermined') return null;
  return (
    <Banner
      tone={denied ? 'late' : 'accent'}
      icon={BellOff}
      title="Notifications are off"
      detail="The store may miss orders."
      action={{ label: 'Turn on', onPress: denied ? openPermissionSettings : allowNotifications }}
    />
  );
}
