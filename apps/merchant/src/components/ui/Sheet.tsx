import { useIsMutating } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { revealFocusedField } from '@/device/focusedField';
import { queryClient } from '@/sync/queryClient';
import { makeStyles, radius, size, space, useWidthClass } from '@/theme';
import { Banner } from './Banner';
import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { Column, Row } from './Layout';
import { NoticeSlot } from './Notices';
import { Overlay, Raised } from './Overlay';
import { SheetDrawer } from './SheetDrawer';
import { useStripHeight } from './stripEntries';
import { Locked, TapSubject } from './Tappable';
import { Text } from './Text';
import { useDelayedFlag } from './useDelayedFlag';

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
  /**
   * What the sheet was opened on, such as an order's state. Once that has changed, the sheet stays,
   * says "Already updated" and can only be closed.
   */
  basis?: string | number | boolean | null;
  children: ReactNode;
}

/**
 * A short task above the current screen: a bottom sheet on a phone, a centred panel on a tablet.
 * Its children are drawn outside the screen's tree, so hand them props, not that screen's contexts.
 */
export function Sheet({ open = true, ...sheet }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...sheet} /> : null;
}

/** It waits, because the sheet's own write also changes the basis, just before closing it. */
function AlreadyUpdated(): ReactElement | null {
  if (!useDelayedFlag(useIsMutating({}, queryClient) === 0)) return null;
  return (
    <Banner
      tone="accent"
      icon={CircleAlert}
      title="Already updated"
      detail="Close this to see how it stands now."
    />
  );
}

function SheetNotices(): ReactNode {
  return use(Raised) && <NoticeSlot />;
}

function OpenSheet({
  title,
  onClose,
  accessory,
  footer,
  dirty = false,
  mayClose = confirmDiscard,
  basis,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const compact = useWidthClass() === 'compact';
  const [openedOn] = useState(basis);
  const outdated = basis !== openedOn;
  const locked = use(Locked) || outdated;
  const top = useSafeAreaInsets().top + useStripHeight();
  const [noticeHeight, setNoticeHeight] = useState(0);
  const headroom = top + noticeHeight;

  async function dismiss(): Promise<void> {
    if (!dirty || outdated || (await mayClose())) onClose();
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
  const body = (
    <Column style={styles.body}>
      <Locked value={locked}>{children}</Locked>
    </Column>
  );
  const actions = (
    <Column gap="sm" style={footer || outdated ? styles.footer : styles.noFooter}>
      {outdated && <AlreadyUpdated />}
      <Locked value={locked}>{footer}</Locked>
    </Column>
  );

  return (
    <Overlay label={title} onDismiss={dismiss}>
      <TapSubject value={title}>
        {compact ? (
          <SheetDrawer
            header={header}
            footer={actions}
            headroom={headroom}
            draggable={!dirty}
            onDraggedAway={onClose}
          >
            {body}
          </SheetDrawer>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={styles.centre}>
            <View style={[styles.centre, { paddingVertical: headroom + space.lg }]}>
              <View style={styles.panel}>
                {header}
                <ScrollView keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
                  {body}
                </ScrollView>
                {actions}
              </View>
            </View>
          </KeyboardAvoidingView>
        )}
      </TapSubject>
      <View
        style={[styles.notices, { top }]}
        onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
      >
        <SheetNotices />
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  notices: { position: 'absolute', left: 0, right: 0 },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  body: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm },
  noFooter: { height: space.md },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  panel: {
    width: size.panel,
    flexShrink: 1,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
