import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useSteady } from '@/components/ui';
import { switchToNewBuild, useNewBuildReady } from '@/device/builds';
import { NoticeBar } from './NoticeBar';

export function NewBuildBar(): ReactElement | null {
  if (!useSteady(useNewBuildReady())) return null;
  return (
    <NoticeBar icon={RefreshCw} onPress={switchToNewBuild}>
      A new version is ready. Tap to reload.
    </NoticeBar>
  );
}
