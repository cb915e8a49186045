import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import House from 'lucide-react-native/icons/house';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack, goToTab } from '@/lib/navigation';
import { useMembership } from '@/state/account';
import { space, useLargeText } from '@/theme';
import { IconButton } from './Button';
import { ConnectionLabel } from './ConnectionLabel';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Shows the back arrow. The address is where it leads when there is no earlier screen. */
  back?: Href;
  /** Icon buttons, two at most. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, back, actions }: ScreenHeaderProps): ReactElement {
  const storeName = useMembership(({ store }) => store.name);
  const largeText = useLargeText();
  return (
    <Row style={styles.header}>
      {back && <IconButton icon={ArrowLeft} label="Back" onPress={() => goBack(back)} />}
      <Column grow gap="none">
        <Row wrap={largeText} tight justify="space-between" style={styles.titleRow}>
          <View style={styles.title}>
            <Text
              role="heading"
              numberOfLines={2}
              aria-level={1}
              variant="title"
              maxFontSizeMultiplier={back ? 1.3 : 1.1}
              style={back && styles.titleAfterArrow}
            >
              {title}
            </Text>
          </View>
          <ConnectionLabel />
        </Row>
        <Tappable
          role="link"
          aria-label={`${storeName}, Dashboard`}
          onPress={() => goToTab('/')}
          style={styles.home}
        >
          <Row gap="xs">
            <Icon glyph={House} tone="accent" size={13} />
            <Text
              variant="eyebrow"
              tone="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.storeName}
            >
              {storeName}
            </Text>
          </Row>
        </Tappable>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  // The link reaches under the title, which makes the small line of text a full-sized target.
  home: { position: 'absolute', top: 0, left: 0, maxWidth: '100%' },
  storeName: { flexShrink: 1 },
  // The connection's label keeps its taps, which were meant for the button beside it.
  titleRow: { marginTop: space.lg + space.xxs, zIndex: 1, pointerEvents: 'box-none' },
  title: { flexShrink: 1, pointerEvents: 'none' },
  titleAfterArrow: { fontSize: 22, lineHeight: 28 },
});
