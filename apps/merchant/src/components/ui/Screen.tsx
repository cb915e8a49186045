import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { revealFocusedField } from '@/device/focusedField';
import { whenIdle } from '@/device/idle';
import { size, space } from '@/theme';
import { Column } from './Layout';
import { NoticeSlot } from './Notices';
import { Reachable } from './Reachable';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header while the body scrolls: segments, a search field. */
  toolbar?: ReactNode;
  /** The main action, within a thumb's reach. */
  footer?: ReactNode;
  /** Turn it off for a body that scrolls itself, and give that list `listPadding`. */
  scroll?: boolean;
  /** Uses a tablet's whole width, for columns. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of every signed-in screen. Coming into view refreshes whatever data is stale. */
export function Screen({
  toolbar,
  footer,
  scroll = true,
  wide,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () =>
        whenIdle(
          () =>
            void queryClient.refetchQueries(
              { type: 'active', stale: true },
              { cancelRefetch: false },
            ),
        ),
      [queryClient],
    ),
  );

  const width = !wide && styles.column;
  return (
    <Reachable concealed={!focused} role="main" style={[styles.fill, { paddingBottom: bottom }]}>
      <View style={width}>
        <ScreenHeader {...header} />
        {toolbar ? (
          <Column gap="sm" style={styles.toolbar}>
            {toolbar}
          </Column>
        ) : null}
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
          contentContainerStyle={[listPadding, styles.content, width]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, width]}>{children}</View>
      )}
      {/* Here it takes its room from the end of the body, and moves nothing. */}
      {focused && <NoticeSlot />}
      {footer ? (
        <Column gap="sm" style={[styles.footer, width]}>
          {footer}
        </Column>
      ) : null}
    </Reachable>
  );
}

/** The `contentContainerStyle` that lines a list up with the header. */
export const listPadding = {
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.xl,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
