import type { Passkey } from '@roq/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '@/api/signIn';
import { useStoreTime } from '@/api/time';
import { Button, confirm, IconButton, ListRow, Loaded, RowGroup, Text } from '@/components/ui';
import { passkeys } from '@/device/passkeys';
import { toast } from '@/lib/toast';

function PasskeyRow({ id, name, createdAt, lastUsedAt }: Passkey): ReactElement {
  const { dateTime } = useStoreTime();
  const remove = useRemovePasskey();

  async function askAndRemove(): Promise<void> {
    const agreed = await confirm({
      title: 'Remove this passkey?',
      message: 'You can still sign in with a code by e-mail.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await remove.run(id);
  }

  return (
    <ListRow
      icon={KeyRound}
      title={name}
      detail={lastUsedAt ? `Last used ${dateTime(lastUsedAt)}` : `Added ${dateTime(createdAt)}`}
      trailing={
        <IconButton
          plain
          icon={Trash2}
          tone="late"
          label={`Remove passkey ${name}`}
          disabled={remove.disabled}
          onPress={askAndRemove}
        />
      }
    />
  );
}

export function PasskeyList(): ReactElement {
  const list = usePasskeys();
  const add = useAddPasskey();
  return (
    <>
      <Text tone="quiet">
        A passkey signs you in with this device's fingerprint, face or PIN. Add one only on a device
        of your own.
      </Text>
      <Loaded query={list}>
        {({ items }) =>
          items.length > 0 && (
            <RowGroup>
              {items.map((passkey) => (
                <PasskeyRow key={passkey.id} {...passkey} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <Button
        variant="outline"
        icon={KeyRound}
        label="Add a passkey"
        loading={add.pending}
        disabled={add.disabled || !passkeys.supported()}
        onPress={async () => (await add.run()) && toast.success('Passkey added')}
      />
    </>
  );
}
