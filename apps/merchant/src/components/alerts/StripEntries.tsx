// What the strip says. Each is a component, so that a change to one renders no other.
import { countOf, orderHeading } from '@roq/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useRef } from 'react';
import { useCancellations } from '@/api/orderWatch';
import { useStripEntry, type StripEntry } from '@/components/ui';
import { switchToNewBuild, useNewBuildReady } from '@/device/builds';
import { useSoundBlocked } from '@/device/sound';
import { forgetDepartures } from '@/state/departures';
import { useWidthClass } from '@/theme';
import { useDuties } from './duties';
import { sound } from './notifications';
import { showOrder } from './showOrder';
import { useAlarm } from './useAlarm';

/** Rings for as long as an order is new. */
export function AlarmEntry(): null {
  const wide = useWidthClass() !== 'compact';
  const { waiting, ringing, quiet } = useAlarm();
  const oldest = waiting[0] ?? null;
  useStripEntry(
    'alarm',
    oldest && {
      tone: 'accent',
      icon: ringing ? BellRing : BellOff,
      title: countOf(waiting.length, 'new order'),
      detail: waiting.length > 1 ? 'View the oldest' : 'View it',
      since: oldest.createdAt,
      onPress: () => showOrder(oldest, wide),
      action: {
        label: 'Quiet',
        accessibilityLabel: 'Quiet for a minute',
        disabled: !ringing,
        onPress: quiet,
      },
    },
  );
  return null;
}

/** Tells the kitchen to stop, and stays until someone here has seen it. */
export function CancellationEntry(): null {
  const { cooks, serves } = useDuties();
  const all = useCancellations();
  const cancelled = cooks || serves ? all : [];
  const heard = useRef(0);
  useEffect(() => {
    if (cancelled.length > heard.current) sound('cancelled');
    heard.current = cancelled.length;
  }, [cancelled.length]);

  const first = cancelled[0] ?? null;
  const one = cancelled.length === 1;
  const numbers = cancelled.map(({ number }) => `#${number}`).join(', ');
  useStripEntry(
    'cancellations',
    first && {
      tone: 'late',
      icon: OctagonX,
      title: `${numbers} cancelled. Stop cooking ${one ? 'it' : 'them'}.`,
      detail: [...cancelled.map(orderHeading), one && first.cancelReason]
        .filter(Boolean)
        .join(' · '),
      action: { label: 'Got it', onPress: () => forgetDepartures(cancelled.map(({ id }) => id)) },
    },
  );
  return null;
}

const SOUND_OFF: StripEntry = {
  tone: 'plain',
  icon: VolumeX,
  title: 'Sound is off. Tap to turn it on.',
  // A browser plays nothing until its page has been tapped. Any tap will do, here or elsewhere.
  onPress: () => undefined,
};
const NEW_BUILD: StripEntry = {
  tone: 'plain',
  icon: RefreshCw,
  title: 'A new version is ready. Tap to reload.',
  onPress: switchToNewBuild,
};

export function DeviceEntries(): null {
  useStripEntry('sound', useSoundBlocked() ? SOUND_OFF : null);
  useStripEntry('build', useNewBuildReady() ? NEW_BUILD : null);
  return null;
}
