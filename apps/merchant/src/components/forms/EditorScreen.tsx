import { router, useNavigation, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Screen, Text } from '@/components/ui';
import { useLeave } from '@/lib/useLeave';
import { EditorAction, EditorFields, type EditorFrameProps } from './EditorParts';

interface EditorScreenProps extends EditorFrameProps {
  /** Also where a save or a delete leads. */
  back: Href;
  /** An error whose field may be out of view. It is shown by the main action. */
  error?: string;
  /** Shown above the main action. */
  otherAction?: ReactNode;
}

export function EditorScreen({
  editor,
  title,
  back,
  action,
  error,
  otherAction,
  children,
}: EditorScreenProps): ReactElement {
  const { dirty, locked, done, mayLeave } = editor;
  const navigation = useNavigation();
  usePreventRemove((dirty || locked) && !done, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  const leave = useEffectEvent(useLeave(() => router.dismissTo(back)));
  useEffect(() => {
    if (done) leave();
  }, [done]);

  return (
    <Screen
      title={title}
      back={back}
      footer={
        <>
          {error && (
            <Text role="alert" variant="label" tone="late">
              {error}
            </Text>
          )}
          {otherAction}
          <EditorAction editor={editor} action={action} />
        </>
      }
    >
      <EditorFields editor={editor}>{children}</EditorFields>
    </Screen>
  );
}
