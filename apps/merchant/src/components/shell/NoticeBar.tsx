import type { ReactElement } from 'react';
import { Icon, Tappable, Text, type Glyph } from '@/components/ui';
import { makeStyles, space } from '@/theme';

interface NoticeBarProps {
  icon: Glyph;
  onPress?: () => void;
  children: string;
}

/** Asks for one tap, above every screen. */
export function NoticeBar({ icon, onPress, children }: NoticeBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.bar}>
      <Icon glyph={icon} tone="page" size={18} />
      <Text variant="label" tone="page" style={styles.words}>
        {children}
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
