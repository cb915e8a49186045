import {
  createContext,
  use,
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
import { Layer, Reachable } from './Reachable';
import { Tappable } from './Tappable';

/** The open sheets and dialogs, lowest first. */
const useOverlays = create<string[]>(() => []);

const isCovered = (open: string[], id?: string): boolean => open.length > 0 && open.at(-1) !== id;

/** Takes its children out of reach of the keyboard and screen readers while they are covered. */
export function Coverable({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  const covered = useOverlays((open) => isCovered(open, id));
  // A phone would otherwise make this view only while it is covered, and move every screen into it.
  return (
    <Reachable
      concealed={covered}
      collapsable={false}
      aria-hidden={covered}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Reachable>
  );
}

/** False while an overlay that was built ahead waits out of sight. */
export const Raised = createContext(true);

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer above the screens. Back and Escape dismiss the topmost one. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const id = useId();
  const raised = use(Raised);
  const dismissIfOnTop = useEffectEvent(() => {
    if (useOverlays.getState().at(-1) !== id) return false;
    onDismiss();
    return true;
  });

  // Before the portal draws the children, one of which may take the focus.
  useLayoutEffect(() => (raised ? makeRoomForDialog() : undefined), [raised]);

  useEffect(() => {
    if (!raised) return;
    useOverlays.setState((open) => [...open, id], true);
    const stopListening = onDismissKey(() => dismissIfOnTop());
    return () => {
      stopListening();
      beforeScreenChange();
      useOverlays.setState((open) => open.filter((other) => other !== id), true);
    };
  }, [id, raised]);

  return (
    <Portal>
      <Layer concealed={!raised}>
        <Coverable id={id}>
          <View
            ref={raised ? focusDialog : undefined}
            role={raised ? 'dialog' : undefined}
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
            <Raised value={raised}>{children}</Raised>
          </View>
        </Coverable>
      </Layer>
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { flex: 1, justifyContent: 'center', outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
