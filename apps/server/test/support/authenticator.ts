// A passkey in software: an Ed25519 key that answers WebAuthn's two ceremonies for localhost.
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

interface Ceremony {
  challengeId: string;
  options: Record<string, unknown>;
}

const PRESENT_AND_VERIFIED = 0x05;
const HAS_KEY = 0x40;

const cbor = (...entries: [string | number, unknown][]) =>
  isoCBOR.encode(new Map(entries) as never);
const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer');
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

export function authenticator(id = encoded(randomBytes(16))) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  // The counter stays at 0, as with synced passkeys, so only the challenge can stop a replay.
  const header = (flags: number) => Buffer.from([...sha256('localhost'), flags, 0, 0, 0, 0]);

  function answer(
    type: string,
    { challengeId, options }: Ceremony,
    origin: string,
    parts: (clientData: Buffer) => object,
  ) {
    const clientData = Buffer.from(JSON.stringify({ type, challenge: options.challenge, origin }));
    const response = { clientDataJSON: encoded(clientData), ...parts(clientData) };
    return { challengeId, credential: { id, rawId: id, type: 'public-key', response } };
  }

  return {
    create: (ceremony: Ceremony, origin: string) =>
      answer('webauthn.create', ceremony, origin, () => {
        const rawId = Buffer.from(id, 'base64url');
        const point = Buffer.from(publicKey.export({ format: 'jwk' }).x!, 'base64url');
        const authData = Buffer.concat([
          header(PRESENT_AND_VERIFIED | HAS_KEY),
          Buffer.alloc(16),
          Buffer.from([0, rawId.length, ...rawId]),
          cbor([1, 1], [3, -8], [-1, 6], [-2, point]),
        ]);
        return {
          attestationObject: encoded(
            cbor(['fmt', 'none'], ['attStmt', new Map()], ['authData', authData]),
          ),
        };
      }),

    get: (ceremony: Ceremony, origin: string) =>
      answer('webauthn.get', ceremony, origin, (clientData) => {
        const data = header(PRESENT_AND_VERIFIED);
        const signature = sign(null, Buffer.concat([data, sha256(clientData)]), privateKey);
        return { authenticatorData: encoded(data), signature: encoded(signature) };
      }),
  };
}
