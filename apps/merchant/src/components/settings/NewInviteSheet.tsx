import { routes, type Invite } from '@roq/domain';
import type { ReactElement } from 'react';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';

export function NewInviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor({
    create: api.invites.create,
    update: api.invites.update,
    saves: 'invite',
    schema: routes.invites.create.body,
    valuesOf: (invite?: Invite) => ({ email: invite?.email ?? '' }),
    refusals: { already_member: 'email' },
    // Not "sent": the mail leaves later, and the invite's row says if it could not.
    onSaved: ({ email }) => toast.success(`${email} can sign in now`),
  });
  return (
    <EditorSheet
      editor={editor}
      title="Invite someone"
      action={{ label: 'Send invite' }}
      onClose={onClose}
    >
      <Text tone="quiet">
        They sign in with this address to join. Staff run orders, the queue and reservations, and
        cannot change settings.
      </Text>
      <FormField
        control={editor.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={editor.save}
      />
    </EditorSheet>
  );
}
