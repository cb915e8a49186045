// A session that was signed out of stays in the keychain until its server has ended it too.
import { createApi, hasCode } from '@roq/client';
import { tokenVault } from '@/device/tokenVault';
import { backoff } from '@/lib/backoff';

interface Session {
  serverUrl: string;
  token: string;
}

// Sessions on servers that are gone for good must not outgrow a keychain entry.
const MOST_KEPT = 12;

let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function unrevoked(): Session[] {
  return JSON.parse(tokenVault.read('signedOut') ?? '[]');
}

function keep(sessions: Session[]): void {
  if (sessions.length === 0) tokenVault.erase('signedOut');
  else tokenVault.write('signedOut', JSON.stringify(sessions.slice(-MOST_KEPT)));
}

async function revoke({ serverUrl, token }: Session): Promise<void> {
  const over = await createApi({ baseUrl: () => serverUrl, token: () => token })
    .auth.signOut()
    .then(
      // A Wi-Fi sign-in page answers 200 too, with text.
      (answer) => typeof answer === 'object',
      (error: unknown) => hasCode(error, 'unauthorized'),
    );
  if (over) keep(unrevoked().filter((session) => session.token !== token));
}

export function stopRevoking(): void {
  clearTimeout(retry);
}

/** Tries now, and then with backoff for as long as one is left. */
export async function revokeSignedOutSessions(): Promise<void> {
  await Promise.all(unrevoked().map(revoke));
  stopRevoking();
  if (unrevoked().length === 0) failures = 0;
  else retry = setTimeout(revokeSignedOutSessions, backoff(failures++));
}

export function revokeWhenOnline(session: Session): void {
  keep([...unrevoked(), session]);
  void revokeSignedOutSessions();
}
