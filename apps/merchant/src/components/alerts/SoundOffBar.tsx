import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { NoticeBar } from '@/components/shell/NoticeBar';
import { useSteady } from '@/components/ui';
import { useSoundBlocked } from '@/device/sound';

/** A browser plays nothing until its page has been tapped. Any tap will do, here or elsewhere. */
export function SoundOffBar(): ReactElement | null {
  if (!useSteady(useSoundBlocked())) return null;
  return <NoticeBar icon={VolumeX}>Sound is off. Tap to turn it on.</NoticeBar>;
}
