import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@roq/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { usePasskeySignIn, useRequestCode } from '@/api/signIn';
import { Button, Column, FormField, Row, Text } from '@/components/ui';
import { host } from '@/device/host';
import { passkeys } from '@/device/passkeys';
import { useSession } from '@/state/session';
import type { SentCode } from './CodeForm';
import { EntryPage } from './EntryPage';
import { InsecureNotice } from './InsecureNotice';

interface EmailFormProps {
  lastEmail: string;
  onSent: (sent: SentCode) => void;
  onChangeServer: () => void;
}

export function EmailForm({ lastEmail, onSent, onChangeServer }: EmailFormProps): ReactElement {
  const serverUrl = useSession((session) => session.serverUrl);
  const requestCode = useRequestCode();
  const passkeySignIn = usePasskeySignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.auth.requestCode.body),
    defaultValues: { email: lastEmail },
  });
  const send = handleSubmit(async ({ email }) => {
    const answer = await requestCode.run(email);
    if (answer) onSent({ email, delivery: answer.delivery });
  });
  const enterCode = handleSubmit(({ email }) => onSent({ email }));

  return (
    <EntryPage title="Sign in" lead="New here? The same code creates your account.">
      <FormField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        error={requestCode.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      <Column gap="sm">
        <Button
          large
          label="Send code"
          loading={requestCode.pending}
          disabled={requestCode.disabled}
          onPress={send}
        />
        {passkeys.supported() && (
          <Button
            variant="outline"
            icon={KeyRound}
            label="Use a passkey"
            disabled={passkeySignIn.disabled}
            onPress={passkeySignIn.run}
          />
        )}
        <Button variant="text" label="I have a code" onPress={enterCode} />
      </Column>
      <InsecureNotice />
      {host.ownServer === null && (
        <Row>
          <Text variant="numberSmall" tone="quiet" grow>
            {serverUrl}
          </Text>
          <Button variant="text" label="Change server" onPress={onChangeServer} />
        </Row>
      )}
    </EntryPage>
  );
}
