import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useNotificationPermission } from '@/api/pushGateway';
import { Banner } from '@/components/ui';
import { openPermissionSettings } from '@/device/systemSettings';

export function NotificationsBanner(): ReactElement | null {
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Banner
      tone="late"
      icon={BellOff}
      title="Notifications are off"
      detail="The store may miss orders."
      action={{ label: 'Turn on', onPress: openPermissionSettings }}
    />
  );
}
