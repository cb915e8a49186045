import type { InputOf, Routes } from '@roq/domain';
import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

type Options = Record<string, unknown>;
type Credential = InputOf<Routes['passkeys']['signIn']>['body']['credential'];

const DEVICE_NAMES: Partial<Record<typeof Platform.OS, string>> = {
  ios: 'iPhone or iPad',
  android: 'Android device',
};

/** Null when the user backs out, which each platform reports as an error of its own. */
async function unlessCancelled(ceremony: Promise<Credential | null>): Promise<Credential | null> {
  try {
    return await ceremony;
  } catch (cause) {
    const { name, message, code } = cause as Error & { code?: string };
    if (/NotAllowedError|AbortError|cancel/i.test(`${name} ${code} ${message}`)) return null;
    if (/InvalidState/i.test(`${name} ${message}`)) {
      throw new Error('This device already has a passkey for your account.', { cause });
    }
    throw new Error('Passkeys do not work at this address. Use a code by e-mail.', { cause });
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
