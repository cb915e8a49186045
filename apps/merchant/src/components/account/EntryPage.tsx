import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row, Text } from '@/components/ui';
import { revealFocusedField } from '@/device/focusedField';
import { size, space } from '@/theme';

interface EntryPageProps {
  title: string;
  lead?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that come before a store's own. */
export function EntryPage({ title, lead, footer, children }: EntryPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingBottom: bottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        contentContainerStyle={styles.scroller}
      >
        <Column gap="lg" style={styles.column}>
          <Row gap="md">
            <View aria-hidden>
              <Image source={require('../../../assets/images/splash.png')} style={styles.mark} />
            </View>
            <Text variant="eyebrow" tone="accent" grow>
              Restaurant Ordering Queue
            </Text>
          </Row>
          <Column gap="xs">
            <Text role="heading" aria-level={1} variant="flourish" style={styles.title}>
              {title}
            </Text>
            {lead ? <Text tone="quiet">{lead}</Text> : null}
          </Column>
          {children}
        </Column>
      </ScrollView>
      {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scroller: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  column: { width: '100%', maxWidth: size.panel, alignSelf: 'center', paddingHorizontal: space.lg },
  mark: { width: size.control, height: size.control },
  title: { fontSize: 34, lineHeight: 44 },
  footer: { paddingTop: space.sm, paddingBottom: space.md },
});
