import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { makeStyles, space } from '@/theme';

/** Less than a line's padding hides nothing. */
const SLACK = space.sm;

/** The lines of an order that is taller than the screen. It says so while some are out of sight. */
export function ScrollingLines({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const view = useRef<ScrollView>(null);
  const sizes = useRef({ shown: 0, whole: 0, scrolled: 0 });
  const [hidesLines, setHidesLines] = useState(false);

  function measure(changes: Partial<typeof sizes.current>): void {
    const { shown, whole, scrolled } = Object.assign(sizes.current, changes);
    setHidesLines(shown > 0 && whole - scrolled - shown > SLACK);
  }

  return (
    <>
      <ScrollView
        ref={view}
        nestedScrollEnabled
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => measure({ shown: nativeEvent.layout.height })}
        onContentSizeChange={(_, whole) => measure({ whole })}
        onScroll={({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.y })}
        contentContainerStyle={styles.lines}
      >
        {children}
      </ScrollView>
      {hidesLines && (
        <Tappable
          repeats
          onPress={() =>
            view.current?.scrollTo({ y: sizes.current.scrolled + sizes.current.shown * 0.8 })
          }
          style={styles.more}
        >
          <Text variant="strong" tone="accent" align="center">
            More lines below
          </Text>
        </Tappable>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  lines: { paddingHorizontal: space.sm + space.xxs },
  more: { justifyContent: 'center', backgroundColor: colors.tint },
}));
