import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@roq/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useInvite } from '@/api/settings';
import { Button, FormField, Sheet, Text } from '@/components/ui';
import { toast } from '@/lib/toast';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const invite = useInvite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routes.invites.create.body),
    defaultValues: { email: '' },
  });
  const send = handleSubmit(async ({ email }) => {
    if (!(await invite.run(email))) return;
    // Not "sent": a server without mail only prints the invite.
    toast.success(`Invited ${email}`, { detail: 'They can sign in now.' });
    onClose();
  });
  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <Button
          large
          label="Send invite"
          loading={invite.pending}
          disabled={invite.disabled}
          onPress={send}
        />
      }
    >
      <Text tone="quiet">
        They sign in with this address to join. Staff run orders, the queue and reservations, and
        cannot change settings.
      </Text>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
      />
    </Sheet>
  );
}
