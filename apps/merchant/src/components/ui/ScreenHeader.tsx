import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import House from 'lucide-react-native/icons/house';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack, goToTab } from '@/lib/navigation';
import { useMembership } from '@/stores/account';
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
        <Row wrap={largeText} justify="space-between" style={styles.titleRow}>
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            maxFontSizeMultiplier={back ? 1.3 : 1.1}
            style={[styles.title, back && styles.titleAfterArrow]}
          >
            {title}
          </Text>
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
              grow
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
  // The link is laid over the title, which makes the small line of text a full-sized target.
  home: { position: 'absolute', top: 0, left: 0, right: 0 },
  titleRow: { marginTop: space.lg + space.xxs, rowGap: 0 },
  title: { flexShrink: 1 },
  titleAfterArrow: { fontSize: 22, lineHeight: 28 },
});
