import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { makeStyles, radius, space, useColors, type Colors } from '@/theme';
import { Tappable } from './Tappable';

interface CardProps extends ViewProps {
  /** No padding or gap, for content that runs to the edges. */
  flush?: boolean;
  /** A coloured left edge. It never carries a meaning alone. */
  edge?: keyof Colors;
  /** Amber wash: the card asks for a hand. */
  tinted?: boolean;
  onPress?: () => void;
}

/** No shadow: a blurred one on each row of a list is very slow to draw on Android. */
export function Card({ flush, edge, tinted, onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const look = [
    styles.card,
    !flush && styles.padded,
    tinted && styles.tinted,
    edge && { borderLeftWidth: 4, borderLeftColor: colors[edge] },
    style,
  ];
  if (onPress) return <Tappable {...rest} onPress={() => onPress()} style={look} />;
  return <View {...rest} style={look} />;
}

/** A card of rows with a hairline between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  padded: { padding: space.lg, gap: space.sm },
  tinted: { backgroundColor: colors.tint, borderColor: colors.accentFill },
  divider: { height: 1, marginHorizontal: space.lg },
}));
