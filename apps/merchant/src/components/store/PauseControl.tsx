import { PAUSE_MINUTES, type Pausable } from '@roq/domain';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';
import { useStore } from '@/api/store';
import { useSetPause } from '@/api/storeActions';
import { useStoreTime } from '@/api/time';
import { Banner, Button, Choice, Icon, Row, Sheet, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { PAUSABLE_LABELS, pausableWords, usePause } from './pause';

/** With `of`, it speaks of that alone. */
export function PausedBanner({ of }: { of?: Pausable }): ReactElement | null {
  const { pausedUntil } = useStore();
  const { paused } = usePause();
  const { time } = useStoreTime();
  const setPause = useSetPause();
  if (!pausedUntil || !(of ? paused.includes(of) : paused.length > 0)) return null;
  return (
    <Banner
      icon={Pause}
      tone="accent"
      title={`${pausableWords(of ? [of] : paused)} paused until ${time(pausedUntil)}`}
      detail="Staff can still enter them."
      action={{ label: 'Resume', disabled: setPause.disabled, onPress: () => setPause.run(null) }}
    />
  );
}

function PauseSheet({ first, onClose }: { first: Pausable[]; onClose: () => void }): ReactElement {
  const { offered } = usePause();
  const [chosen, setChosen] = useState(first);
  const covers = offered.filter((what) => chosen.includes(what));
  const setPause = useSetPause();
  const flip = (what: Pausable): void =>
    setChosen(covers.includes(what) ? covers.filter((each) => each !== what) : [...covers, what]);
  return (
    <Sheet title="Pause" onClose={onClose}>
      <Text tone="quiet">
        {covers.length === 0
          ? 'Choose what to pause.'
          : `${pausableWords(covers)} from customers stop for this long, and then resume by themselves.`}
      </Text>
      {offered.length > 1 && (
        <Row wrap>
          {offered.map((what) => (
            <Choice
              key={what}
              label={PAUSABLE_LABELS[what]}
              selected={covers.includes(what)}
              onPress={() => flip(what)}
            />
          ))}
        </Row>
      )}
      {PAUSE_MINUTES.map((minutes) => (
        <Button
          key={minutes}
          large
          variant="outline"
          label={`${minutes} minutes`}
          disabled={setPause.disabled || covers.length === 0}
          onPress={async () => (await setPause.run({ minutes, covers })) && onClose()}
        />
      ))}
    </Sheet>
  );
}

/** Lets any member hold customers off for a while. The `compact` one starts with orders alone. */
export function PauseControl({ compact }: { compact?: boolean }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { offered, paused } = usePause();
  const { disabled } = useSetPause();
  const largeText = useLargeText();
  if (offered.length === 0) return null;
  const suggested = compact ? offered.slice(0, 1) : offered;
  const what = suggested.length > 1 ? 'services' : pausableWords(suggested).toLowerCase();
  const label = paused.length > 0 ? 'Change the pause' : `Pause ${what}`;
  const opener = { disabled, onPress: () => setOpen(true) };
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
      {open && (
        <PauseSheet first={paused.length > 0 ? paused : suggested} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
