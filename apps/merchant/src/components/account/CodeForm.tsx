import { signInCode } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useRequestCode, useVerifyCode } from '@/api/signIn';
import { Button, Row, TextField } from '@/components/ui';
import { toast } from '@/lib/toast';
import { EntryPage } from './EntryPage';

export interface SentCode {
  email: string;
  delivery: 'mail' | 'terminal';
}

export function CodeForm({
  email,
  delivery,
  onBack,
}: SentCode & { onBack: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const verify = useVerifyCode();
  const requestCode = useRequestCode();

  function submit(text: string): void {
    const code = signInCode.safeParse(text);
    if (code.success) void verify.run({ email, code: code.data });
    else setProblem(code.error.issues[0]?.message);
  }

  function type(text: string): void {
    setTyped(text);
    setProblem(undefined);
    verify.reset();
    requestCode.reset();
    if (signInCode.safeParse(text).success) submit(text);
  }

  async function sendAgain(): Promise<void> {
    type('');
    if (await requestCode.run(email)) toast.success('A new code is on its way');
  }

  return (
    <EntryPage
      title="Enter your code"
      lead={
        delivery === 'mail'
          ? `Six digits are on their way to ${email}.`
          : `This server sends no mail yet, so the code for ${email} is printed in its terminal.`
      }
    >
      <TextField
        mono
        autoFocus
        label="Code"
        value={typed}
        onChangeText={type}
        error={problem ?? (verify.error ?? requestCode.error)?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit(typed)}
      />
      <Button
        large
        label="Sign in"
        loading={verify.pending}
        disabled={verify.disabled}
        onPress={() => submit(typed)}
      />
      <Row wrap justify="space-between">
        <Button variant="text" label="Change e-mail" onPress={onBack} />
        <Button
          variant="text"
          label="Send a new code"
          disabled={requestCode.disabled}
          onPress={sendAgain}
        />
      </Row>
    </EntryPage>
  );
}
