import { useEffect, type ReactElement } from 'react';
import { useStoreStatus } from '@/api/store';
import { useScreenAwake } from '@/device/keepAwake';
import { AlarmBar } from './AlarmBar';
import { CancellationBar } from './CancellationBar';
import { startNotifications } from './notifications';
import { SoundOffBar } from './SoundOffBar';
import { useDeviceRegistration } from './useDeviceRegistration';

/** All that keeps an order from being missed. Mounted once, above every screen of a store. */
export function StoreAlerts(): ReactElement {
  useDeviceRegistration();
  useEffect(() => startNotifications(), []);
  useScreenAwake(useStoreStatus().data?.open ?? true);
  return (
    <>
      <SoundOffBar />
      <AlarmBar />
      <CancellationBar />
    </>
  );
}
