import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';

/** Browsers have no switch of their own. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.hairline },
  trackOn: { backgroundColor: colors.good },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.codePaper,
  },
  thumbOn: { alignSelf: 'flex-end', borderColor: colors.codePaper },
}));
