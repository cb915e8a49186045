import { signInCode } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useRequestCode, useVerifyCode } from '@/api/signIn';
import { Button, Row, TextField } from '@/components/ui';
import { toast } from '@/lib/toast';
import { EntryPage } from './EntryPage';

export interface SentCode {
  email: string;
  /** Unknown for a code that was asked for earlier. */
  delivery?: 'mail' | 'terminal';
}

// The long code comes in groups of four, and its first six digits are no code.
const LONG_CODE_BEGUN = /^\s*\d{4}[\s-]\d{2}\s*$/;

function leadFor({ email, delivery }: SentCode): string {
  if (!delivery) return `Use the newest mail to ${email}.`;
  return delivery === 'mail'
    ? `A code is on its way to ${email}.`
    : `This server sends no mail yet, so the code for ${email} is printed in its terminal.`;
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
    if (signInCode.safeParse(text).success && !LONG_CODE_BEGUN.test(text)) submit(text);
  }

  async function sendAgain(): Promise<void> {
    type('');
    if (await requestCode.run(email)) toast.success('A new code is on its way');
  }

  return (
    <EntryPage title="Enter your code" lead={leadFor({ email, delivery })}>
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
