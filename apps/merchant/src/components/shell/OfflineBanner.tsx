import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { makeStyles, space } from '@/theme';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (!useOffline()) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon glyph={WifiOff} tone="page" size={16} />
      <Text variant="label" tone="page" style={styles.words}>
        Offline – changes paused
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { padding: space.sm, backgroundColor: colors.late },
  words: { flexShrink: 1 },
}));
