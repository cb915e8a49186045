import { PAUSE_MINUTES } from '@roq/domain';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';
import { useIsOwner, useStore } from '@/api/store';
import { useSetPause } from '@/api/storeActions';
import { useFromNow, useStoreTime } from '@/api/time';
import { Banner, Button, Icon, Row, Sheet, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/theme';

/** When the pause ends, or null while there is none. */
function usePausedUntil(): string | null {
  const { pausedUntil } = useStore();
  return useFromNow((now) => (pausedUntil && Date.parse(pausedUntil) > now ? pausedUntil : null));
}

export function PausedBanner(): ReactElement | null {
  const until = usePausedUntil();
  const isOwner = useIsOwner();
  const { time } = useStoreTime();
  const setPause = useSetPause();
  if (!until) return null;
  const resume = {
    label: 'Resume',
    disabled: setPause.disabled,
    onPress: () => setPause.run(null),
  };
  return (
    <Banner
      icon={Pause}
      tone="accent"
      title={`Orders paused until ${time(until)}`}
      detail="Staff can still enter orders."
      action={isOwner ? resume : undefined}
    />
  );
}

/** Lets the owner stop customers' orders while the kitchen catches up. */
export function PauseControl({ compact }: { compact?: boolean }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const until = usePausedUntil();
  const isOwner = useIsOwner();
  const setPause = useSetPause();
  const largeText = useLargeText();
  if (!isOwner) return null;
  const label = until ? 'Change the pause' : 'Pause orders';
  const opener = { disabled: setPause.disabled, onPress: () => setOpen(true) };
  return (
    <>
      {compact ? (
        <Tappable aria-label={label} {...opener}>
          <Row grow gap="xxs" justify="center">
            <Icon glyph={Pause} tone="quiet" size={largeText ? 20 : 16} />
            {!largeText && <Text tone="quiet">Pause</Text>}
          </Row>
        </Tappable>
      ) : (
        <Button variant="outline" icon={Pause} label={label} {...opener} />
      )}
      <Sheet open={open} title="Pause orders" onClose={() => setOpen(false)}>
        <Text tone="quiet">
          Customers cannot order for this long. Ordering then resumes by itself.
        </Text>
        {PAUSE_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            large
            variant="outline"
            label={`${minutes} minutes`}
            disabled={setPause.disabled}
            onPress={async () => (await setPause.run(minutes)) && setOpen(false)}
          />
        ))}
      </Sheet>
    </>
  );
}
