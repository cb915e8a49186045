import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { openPermissionSettings } from '@/device/systemSettings';

/** `detail` says what still works without the camera. */
export function CameraDenied({ detail }: { detail: string }): ReactElement {
  return (
    <Banner
      icon={CameraOff}
      tone="late"
      title="Camera access is off"
      detail={detail}
      action={{ label: 'Open settings', onPress: openPermissionSettings }}
    />
  );
}
