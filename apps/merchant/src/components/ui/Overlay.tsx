import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { focusDialog, makeRoomForDialog, onDismissKey } from '@/device/dialogKeys';
import { beforeScreenChange } from '@/lib/tapGuard';
import { makeStyles } from '@/theme';
import { InReach, Tappable } from './Tappable';

/** The open sheets and dialogs, lowest first. */
const useOverlays = create<string[]>(() => []);

const isCovered = (open: string[], id?: string): boolean => open.length > 0 && open.at(-1) !== id;

/** Takes its children out of reach of the keyboard and screen readers while they are covered. */
export function Coverable({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  const covered = useOverlays((open) => isCovered(open, id));
  const inert = { inert: covered };
  // A phone would otherwise make this view only while it is covered, and move every screen into it.
  return (
    <View {...inert} collapsable={false} aria-hidden={covered} style={StyleSheet.absoluteFill}>
      <InReach value={() => !isCovered(useOverlays.getState(), id)}>{children}</InReach>
    </View>
  );
}

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer above the screens. Back and Escape dismiss the topmost one. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const id = useId();
  const dismissIfOnTop = useEffectEvent(() => {
    if (useOverlays.getState().at(-1) !== id) return false;
    onDismiss();
    return true;
  });

  // Before the portal draws the children, one of which may take the focus.
  useLayoutEffect(() => makeRoomForDialog(), []);

  useEffect(() => {
    useOverlays.setState((open) => [...open, id], true);
    const stopListening = onDismissKey(() => dismissIfOnTop());
    return () => {
      stopListening();
      beforeScreenChange();
      useOverlays.setState((open) => open.filter((other) => other !== id), true);
    };
  }, [id]);

  return (
    <Portal>
      <Coverable id={id}>
        <View
          ref={focusDialog}
          role="dialog"
          aria-label={label}
          tabIndex={-1}
          onAccessibilityEscape={onDismiss}
          style={styles.layer}
        >
          <Tappable
            aria-hidden
            role="none"
            tabIndex={-1}
            onPress={onDismiss}
            style={styles.scrim}
            pressedStyle={styles.scrim}
          />
          {children}
        </View>
      </Coverable>
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { flex: 1, justifyContent: 'center', outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
