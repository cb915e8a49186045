import { useState, type ReactElement } from 'react';
import { useBackStep } from '@/lib/useBackStep';
import { useSession } from '@/state/session';
import { CodeForm, type SentCode } from './CodeForm';
import { EmailForm } from './EmailForm';
import { ServerForm } from './ServerForm';

export function SignInScreen(): ReactElement {
  const hasServer = useSession(({ serverUrl }) => serverUrl !== '');
  const [step, setStep] = useState<'server' | 'email' | 'code'>(hasServer ? 'email' : 'server');
  const [sent, setSent] = useState<SentCode>();
  useBackStep(hasServer && step !== 'email', () => setStep('email'));

  if (step === 'server') return <ServerForm onDone={() => setStep('email')} />;
  if (step === 'code' && sent) return <CodeForm {...sent} onBack={() => setStep('email')} />;
  return (
    <EmailForm
      lastEmail={sent?.email ?? ''}
      onChangeServer={() => setStep('server')}
      onSent={(code) => {
        setSent(code);
        setStep('code');
      }}
    />
  );
}
