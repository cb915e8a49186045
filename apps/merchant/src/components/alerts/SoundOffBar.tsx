import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useSteady } from '@/components/orders/steadiness';
import { Icon, Tappable, Text } from '@/components/ui';
import { useSoundBlocked } from '@/device/sound';
import { makeStyles, space } from '@/theme';

/** A browser plays nothing until its page has been tapped. Any tap will do, here or elsewhere. */
export function SoundOffBar(): ReactElement | null {
  const styles = useStyles();
  if (!useSteady(useSoundBlocked())) return null;
  return (
    <Tappable style={styles.bar}>
      <Icon glyph={VolumeX} tone="page" size={18} />
      <Text variant="label" tone="page" style={styles.words}>
        Sound is off. Tap to turn it on.
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.text,
  },
  words: { flexShrink: 1 },
}));
