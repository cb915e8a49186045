import type { InputOf, Routes } from '@roq/domain';
import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

type Options = Record<string, unknown>;
type Credential = InputOf<Routes['passkeys']['signIn']>['body']['credential'];

const DEVICE_NAMES: Partial<Record<typeof Platform.OS, string>> = {
  ios: 'iPhone or iPad',
  android: 'Android device',
};

/** By what the browser, Swift or Kotlin says. 1006 is iOS's number for an excluded credential. */
const FAILURES: [RegExp, string][] = [
  [/InvalidState|\b1006\b/, 'This device already has a passkey for your account.'],
  [/NoCredentials/, 'This device has no passkey yet. Use a code by e-mail, then add one.'],
  [/ERR_BIOMETRIC/, 'Passkeys need Face ID or Touch ID. Set that up, or use a code by e-mail.'],
];
const NOT_HERE = 'Passkeys do not work at this address. Use a code by e-mail.';

/** Null when the user backs out, which each platform reports as an error of its own. */
async function unlessCancelled(ceremony: Promise<Credential | null>): Promise<Credential | null> {
  try {
    return await ceremony;
  } catch (cause) {
    const { name, message, code } = cause as Error & { code?: string };
    const said = `${name} ${code} ${message}`;
    const known = FAILURES.find(([pattern]) => pattern.test(said))?.[1];
    if (!known && /NotAllowedError|AbortError|cancel/i.test(said)) return null;
    throw new Error(known ?? NOT_HERE, { cause });
  }
}

export const passkeys = {
  supported: (): boolean => Passkeys.isSupported(),
  deviceName: DEVICE_NAMES[Platform.OS] ?? 'Browser',
  create: (options: Options): Promise<Credential | null> =>
    unlessCancelled(Passkeys.create(options as never)),
  get: (options: Options): Promise<Credential | null> =>
    unlessCancelled(Passkeys.get(options as never)),
};
