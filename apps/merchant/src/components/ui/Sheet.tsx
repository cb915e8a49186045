import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { revealFocusedField } from '@/device/focusedField';
import { makeStyles, radius, size, space, useWidthClass } from '@/theme';
import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { SheetDrawer } from './SheetDrawer';
import { Text } from './Text';

interface SheetProps {
  /** Leave it out to show the sheet for as long as it is rendered. */
  open?: boolean;
  title: string;
  onClose: () => void;
  /** Beside the title, such as a state label. */
  accessory?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Holds unsaved input, so closing asks first. */
  dirty?: boolean;
  /** Asks in place of the usual question. */
  mayClose?: () => Promise<boolean>;
  children: ReactNode;
}

/**
 * A short task above the current screen: a bottom sheet on a phone, a centred panel on a tablet.
 * Its children are drawn outside the screen's tree, so hand them props, not that screen's contexts.
 */
export function Sheet({
  open = true,
  title,
  onClose,
  accessory,
  footer,
  dirty = false,
  mayClose = confirmDiscard,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const compact = useWidthClass() === 'compact';
  if (!open) return null;

  async function dismiss(): Promise<void> {
    if (!dirty || (await mayClose())) onClose();
  }

  const header = (
    <Row style={styles.header}>
      <Text
        role="heading"
        aria-level={2}
        variant="flourish"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        grow
      >
        {title}
      </Text>
      {accessory}
      <IconButton plain icon={X} tone="quiet" label="Close" onPress={dismiss} />
    </Row>
  );
  const body = <Column style={styles.body}>{children}</Column>;
  const actions = (
    <Column gap="sm" style={footer ? styles.footer : styles.noFooter}>
      {footer}
    </Column>
  );

  return (
    <Overlay label={title} onDismiss={dismiss}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.scrim} />
      {compact ? (
        <SheetDrawer header={header} footer={actions} draggable={!dirty} onDraggedAway={onClose}>
          {body}
        </SheetDrawer>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <View style={styles.panel}>
            {header}
            <ScrollView keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
              {body}
            </ScrollView>
            {actions}
          </View>
        </KeyboardAvoidingView>
      )}
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  body: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm },
  noFooter: { height: space.md },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  panel: {
    width: size.panel,
    maxHeight: '92%',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
