// The server of the phone app's Jest flows, which cannot load it themselves, with a relay, a mail
// server and a passkey. It is forked, and answers `[id, name, ...arguments]` with `[id, answer]`.
import { authenticator } from './authenticator';
import { picture } from './photos';
import { startMailServer, startRelay } from './receivers';
import { startWorld } from './world';

const FINGERPRINT = Buffer.alloc(32, 7);
const ORIGINS = {
  ios: 'https://localhost',
  android: `android:apk-key-hash:${FINGERPRINT.toString('base64url')}`,
};

const [relay, mail] = [await startRelay(), await startMailServer()];
const env = {
  ...relay.env,
  ...mail.env,
  ANDROID_PACKAGE: 'org.example.orderingqueue',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toString('hex').replace(/..\B/g, '$&:'),
};
const world = await startWorld({ env, clock: Date, schedule: true });
const passkey = authenticator();

const calls = {
  url: () => world.url,
  async signIn(address?: string) {
    const { email, token } = await world.signIn(address);
    return { email, token };
  },
  mails: () => mail.received,
  pushes: () => relay.delivered,
  jpeg: () => picture(64, 48).jpeg().toBuffer(),
  passkey: (kind: 'create' | 'get', options: Record<string, unknown>, os: keyof typeof ORIGINS) =>
    passkey[kind]({ challengeId: '', options }, ORIGINS[os]).credential,
};

process.on('message', async ([id, name, ...args]) =>
  process.send([id, await calls[name](...args)]),
);
process.on('disconnect', () => void world.close().finally(() => process.exit()));
process.send(['ready']);
