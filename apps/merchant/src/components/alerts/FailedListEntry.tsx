import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useStripEntry, type StripEntry } from '@/components/ui';
import { useDelayedFlag } from '@/components/ui/useDelayedFlag';
import { useOffline } from '@/state/connection';
import { useFailedLists } from '@/sync/failedLists';
import { refetchEverything } from '@/sync/queryClient';

// Long enough for a health check to tell this from being offline.
const MUST_LAST = 5_000;

const ENTRY: StripEntry = {
  tone: 'late',
  icon: CircleAlert,
  title: 'Orders could not be loaded',
  detail: 'Some may be missing here.',
  action: { label: 'Try again', onPress: () => void refetchEverything() },
};

/** On every screen, since a board that has stopped updating looks like a quiet night. */
export function FailedListEntry(): null {
  const offline = useOffline();
  const failed = useFailedLists((types) => types.includes('order'));
  useStripEntry('failedList', useDelayedFlag(failed && !offline, MUST_LAST) ? ENTRY : null);
  return null;
}
