import type { Page, Passkey } from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { passkeys } from '@/device/passkeys';
import { beginSession } from '@/state/session';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { useAction, type Action } from './useAction';

const shownBesideTheField = (): boolean => true;

export function useRequestCode(): Action<string, { delivery: 'mail' | 'terminal' }> {
  return useAction({
    send: (email) => api.auth.requestCode({ body: { email } }),
    onError: shownBesideTheField,
  });
}

export function useVerifyCode(): Action<{ email: string; code: string }, { token: string }> {
  return useAction({
    send: (body) => api.auth.verifyCode({ body }),
    onSuccess: ({ token }) => beginSession(token),
    onError: shownBesideTheField,
  });
}

export function usePasskeySignIn(): Action<void, { token: string } | null> {
  return useAction({
    async send() {
      const { challengeId, options } = await api.passkeys.signInOptions();
      const credential = await passkeys.get(options);
      return credential && api.passkeys.signIn({ body: { challengeId, credential } });
    },
    onSuccess: (session) => session && beginSession(session.token),
  });
}

export function usePasskeys(): UseQueryResult<Page<Passkey>> {
  return useQuery({
    queryKey: keys.passkeys,
    queryFn: ({ signal }) => api.passkeys.list({ signal }),
  });
}

function refreshPasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.passkeys });
}

export function useAddPasskey(): Action<void, Passkey | null> {
  return useAction({
    async send() {
      const { challengeId, options } = await api.passkeys.registerOptions();
      const credential = await passkeys.create(options);
      const name = passkeys.deviceName;
      return credential && api.passkeys.register({ body: { challengeId, credential, name } });
    },
    onSuccess: refreshPasskeys,
  });
}

export function useRemovePasskey(): Action<string, Passkey> {
  return useAction({
    send: (id) => api.passkeys.remove({ params: { id } }),
    onSuccess: refreshPasskeys,
  });
}
