import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { host } from '@/device/host';

export function InsecureNotice(): ReactElement | null {
  if (!host.insecure) return null;
  return (
    <Banner
      icon={LockOpen}
      title="This address has no HTTPS"
      detail="Orders, the queue and the alarm work. The browser withholds passkeys, scanning, notifications and keeping the screen awake."
    />
  );
}
