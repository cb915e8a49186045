// What the sheet and the screen of a form have in common.
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Column, type ButtonProps } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { ClashNotice } from './ClashNotice';
import type { EditorStatus } from './useEditor';

export interface EditorFrameProps {
  editor: EditorStatus;
  title: string;
  /** How the main action differs from a plain Save. */
  action?: Partial<Pick<ButtonProps, 'label' | 'variant' | 'disabled' | 'loading'>>;
  children: ReactNode;
}

/** Out of reach while the form saves, so that what is on screen is what was sent. */
export function EditorFields({
  editor: { locked },
  children,
}: Pick<EditorFrameProps, 'editor' | 'children'>): ReactElement {
  const inert = { inert: locked };
  return (
    <Column {...inert} collapsable={false} style={locked && styles.locked}>
      {children}
    </Column>
  );
}

/** A clash takes the main action's place, so that none is saved over unseen. */
export function EditorAction({
  editor,
  action,
}: Pick<EditorFrameProps, 'editor' | 'action'>): ReactElement {
  const { clash, deleted, locked, save } = editor;
  const offline = useOffline();
  if (clash) return <ClashNotice key={clash.name} {...clash} />;
  return (
    <>
      {deleted && (
        <Banner
          icon={Trash}
          tone="late"
          title="This was deleted on another device"
          detail={deleted === 'restorable' ? 'Saving adds it again.' : undefined}
        />
      )}
      <Button
        large
        label="Save"
        {...action}
        loading={locked || action?.loading}
        disabled={offline || deleted === 'gone' || action?.disabled}
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
