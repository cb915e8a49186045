import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/components/ui';
import { EditorAction, EditorFields, type EditorFrameProps } from './EditorParts';

interface EditorSheetProps extends EditorFrameProps {
  /** Also called once the form has been saved, or its record deleted from it. */
  onClose: () => void;
  accessory?: ReactNode;
  /** Stands in for the main action until something is typed. Null shows nothing. */
  untouchedFooter?: ReactNode;
}

export function EditorSheet({
  editor,
  action,
  untouchedFooter,
  children,
  ...sheet
}: EditorSheetProps): ReactElement {
  const { dirty, locked, done, mayLeave } = editor;
  const close = useEffectEvent(sheet.onClose);
  useEffect(() => {
    if (done) close();
  }, [done]);

  const touched = dirty || locked;
  const saveable = touched || untouchedFooter === undefined;
  return (
    <Sheet
      {...sheet}
      dirty={touched}
      mayClose={mayLeave}
      footer={saveable ? <EditorAction editor={editor} action={action} /> : untouchedFooter}
    >
      <EditorFields editor={editor}>{children}</EditorFields>
    </Sheet>
  );
}
