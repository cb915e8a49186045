import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { InReach } from './Tappable';

interface ConcealableProps extends ViewProps {
  concealed: boolean;
}

/** While something else is in front, its controls are out of reach of fingers and keys. */
export function Reachable({ concealed, children, ...view }: ConcealableProps): ReactElement {
  const uncovered = use(InReach);
  // One function for good, since a new one would render every control inside.
  const inReach = useLatestCallback(() => !concealed && uncovered());
  const inert = { inert: concealed };
  return (
    <View {...inert} {...view}>
      <InReach value={inReach}>{children}</InReach>
    </View>
  );
}

/** One of several views that fill the same room. Concealed, it keeps its layout and its rows. */
export function Layer({ concealed, children }: ConcealableProps): ReactElement {
  return (
    <Reachable
      concealed={concealed}
      aria-hidden={concealed}
      collapsable={false}
      style={[StyleSheet.absoluteFill, concealed && styles.concealed]}
    >
      {children}
    </Reachable>
  );
}

const styles = StyleSheet.create({
  concealed: Platform.select({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
