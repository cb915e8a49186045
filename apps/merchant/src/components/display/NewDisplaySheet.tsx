import { fields } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useAddDisplay, type NewDisplay } from '@/api/displays';
import { Button, Column, confirm, QrCode, Sheet, Text, TextField } from '@/components/ui';
import { useSession } from '@/state/session';
import { HAND_OVER_WARNING, handOverToDisplay } from './handOver';

const LOCAL_ONLY = /^https?:\/\/(localhost|127\.|\[::1\])/;

function LinkSheet({
  display,
  onClose,
}: {
  display: NewDisplay;
  onClose: () => void;
}): ReactElement {
  const serverUrl = useSession((session) => session.serverUrl);
  const link = `${serverUrl}/app/display#display=${display.token}`;

  async function showHere(): Promise<void> {
    const agreed = await confirm({
      title: 'Use this device as the display?',
      message: HAND_OVER_WARNING,
      confirmLabel: 'Sign out and show',
    });
    if (agreed) await handOverToDisplay(display.token);
  }

  return (
    <Sheet
      title={display.name}
      onClose={onClose}
      footer={
        <Button variant="outline" label="Use this device as the display" onPress={showHere} />
      }
    >
      <Text tone="quiet">Open this link on the screen at the door. It is shown only now.</Text>
      <Column align="center">
        <QrCode value={link} size={220} label="Code of the display link" />
      </Column>
      <TextField
        mono
        readOnly
        selectTextOnFocus
        label="Display link"
        value={link}
        hint={
          LOCAL_ONLY.test(serverUrl)
            ? "This address works only on this computer. On another device, put the server's network address in its place."
            : undefined
        }
      />
    </Sheet>
  );
}

export function NewDisplaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const add = useAddDisplay();
  const [typed, setTyped] = useState('Front door');
  const [added, setAdded] = useState<NewDisplay>();
  const name = fields.name.safeParse(typed);
  if (added) return <LinkSheet display={added} onClose={onClose} />;

  async function submit(): Promise<void> {
    if (name.success) setAdded(await add.run(name.data));
  }

  return (
    <Sheet
      title="Add a display"
      onClose={onClose}
      footer={
        <Button
          large
          label="Make its link"
          disabled={!name.success || add.disabled}
          loading={add.pending}
          onPress={submit}
        />
      }
    >
      <TextField
        label="Name"
        hint="Only you see it, to tell displays apart."
        value={typed}
        error={name.error?.issues[0]?.message}
        selectTextOnFocus
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
