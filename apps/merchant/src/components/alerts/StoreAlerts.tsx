import { useEffect, type ReactElement } from 'react';
import { usePolledTestAlerts } from '@/api/devices';
import { useStore } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import { useScreenAwake } from '@/device/keepAwake';
import { Chimes } from './Chimes';
import { FailedListEntry } from './FailedListEntry';
import { startNotifications } from './notifications';
import { Pass } from './Pass';
import { AlarmEntry, CancellationEntry, DeviceEntries } from './StripEntries';
import { useDeviceRegistration } from './useDeviceRegistration';

/** All that keeps an order from being missed. Mounted once, above every screen of a store. */
export function StoreAlerts(): ReactElement {
  useDeviceRegistration();
  usePolledTestAlerts();
  useEffect(() => startNotifications(), []);
  const open = useStoreStatus().data?.open ?? true;
  const serving = Object.values(useStore().services).includes(true);
  // Between hours too: a device that locked at closing time would sleep through the next opening.
  useScreenAwake('service', open || serving);
  return (
    <>
      <DeviceEntries />
      <AlarmEntry />
      <Pass />
      <Chimes />
      <CancellationEntry />
      <FailedListEntry />
    </>
  );
}
