import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';

interface CardRowProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One slice of a `RowGroup`, for a recycling list, where no view can wrap the rows. */
export function CardRow({ first, last, children }: CardRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.hairline },
}));
