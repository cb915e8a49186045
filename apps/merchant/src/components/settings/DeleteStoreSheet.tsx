import { nameKey } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useDeleteStore } from '@/api/settings';
import { useStore } from '@/api/store';
import { Button, Sheet, Text, TextField } from '@/components/ui';

export function DeleteStoreSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name } = useStore();
  const remove = useDeleteStore();
  const [typed, setTyped] = useState('');
  return (
    <Sheet
      title="Delete the store"
      onClose={onClose}
      footer={
        <Button
          large
          variant="danger"
          label="Delete everything"
          loading={remove.pending}
          disabled={remove.disabled || nameKey(typed) !== nameKey(name)}
          onPress={() => remove.run(typed)}
        />
      }
    >
      <Text>
        Every order, ticket, reservation, dish and photo is removed, and your staff lose their
        access. This cannot be undone.
      </Text>
      <TextField
        label="Type the store's name"
        hint={name}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
