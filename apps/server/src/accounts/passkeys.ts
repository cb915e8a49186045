import {
  isoOf,
  MINUTE,
  narrow,
  passkeySchema,
  Refusal,
  type Passkey,
  type passkeyAnswerSchema,
} from '@roq/domain';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { z } from 'zod';
import { newId } from '../db/ids';
import type { Db } from '../db/schema';
import type { Transaction } from '../db/transaction';
import type { Services } from '../services';
import type { AccountCaller } from '../http/callers';

const CHALLENGE_LASTS = 5 * MINUTE;
const PASSKEYS_PER_ACCOUNT = 20;

type Answer = z.infer<typeof passkeyAnswerSchema>;
interface Ceremony {
  challengeId: string;
  options: Record<string, unknown>;
}

// Loaded on first use: with its certificate parsers, it is a large part of a start.
const webAuthn = (): Promise<typeof import('@simplewebauthn/server')> =>
  import('@simplewebauthn/server');

function refused(): Refusal {
  return new Refusal('passkey_refused', 'That passkey was not accepted. Try again, or use a code.');
}

function relyingParty({ publicUrl, settings }: Services): {
  expectedRPID: string;
  expectedOrigin: string[];
} {
  // An Android app's origin is its signing certificate.
  const androidOrigins = settings.androidCertFingerprints.map(
    (print) =>
      `android:apk-key-hash:${Buffer.from(print.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  const { hostname } = new URL(publicUrl());
  return {
    expectedRPID: hostname,
    expectedOrigin: [publicUrl(), `https://${hostname}`, ...androidOrigins],
  };
}

async function begin(
  { database, clock }: Services,
  options: { challenge: string },
  userId: string | null,
): Promise<Ceremony> {
  const row = { id: newId(), challenge: options.challenge, userId, createdAt: isoOf(clock.now()) };
  await database.everyStore.insertInto('passkey_challenges').values(row).execute();
  return { challengeId: row.id, options: { ...options } };
}

async function takeChallenge(
  db: Db,
  now: number,
  id: string,
  userId: string | null,
): Promise<string> {
  const taken = await db
    .deleteFrom('passkey_challenges')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(refused);
  if (taken.userId !== userId || now - Date.parse(taken.createdAt) > CHALLENGE_LASTS)
    throw refused();
  return taken.challenge;
}

export async function beginRegistration(
  services: Services,
  { user }: AccountCaller,
): Promise<Ceremony> {
  const existing = await services.database.everyStore
    .selectFrom('passkeys')
    .select('credentialId as id')
    .where('userId', '=', user.id)
    .execute();
  if (existing.length >= PASSKEYS_PER_ACCOUNT) {
    throw new Refusal(
      'limit_reached',
      `An account can have at most ${PASSKEYS_PER_ACCOUNT} passkeys.`,
    );
  }
  const options = await (
    await webAuthn()
  ).generateRegistrationOptions({
    rpName: 'Restaurant Ordering Queue',
    rpID: relyingParty(services).expectedRPID,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    excludeCredentials: existing,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return begin(services, options, user.id);
}

export async function addPasskey(
  services: Services,
  transaction: Transaction,
  { user }: AccountCaller,
  { challengeId, credential, name = 'Passkey' }: Answer & { name?: string },
): Promise<Passkey> {
  const now = services.clock.now();
  const expectedChallenge = await takeChallenge(transaction.db, now, challengeId, user.id);
  const response = credential as RegistrationResponseJSON;
  const verification = await (
    await webAuthn()
  )
    .verifyRegistrationResponse({ response, expectedChallenge, ...relyingParty(services) })
    .catch(() => null);
  if (!verification?.verified) throw refused();

  const { id: credentialId, publicKey, counter } = verification.registrationInfo.credential;
  const row = await transaction.db
    .insertInto('passkeys')
    .values({
      id: newId(),
      userId: user.id,
      name,
      credentialId,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      createdAt: isoOf(now),
      lastUsedAt: null,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(refused);
  return narrow(passkeySchema, row);
}

export async function beginSignIn(services: Services): Promise<Ceremony> {
  const rpID = relyingParty(services).expectedRPID;
  const options = await (
    await webAuthn()
  ).generateAuthenticationOptions({ rpID, userVerification: 'required' });
  return begin(services, options, null);
}

/** Answers with the address of the account that the passkey proves. */
export async function verifyPasskey(
  services: Services,
  { challengeId, credential }: Answer,
): Promise<string> {
  const [db, now] = [services.database.everyStore, services.clock.now()];
  const expectedChallenge = await takeChallenge(db, now, challengeId, null);
  const { id, email, counter, publicKey } = await db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.userId')
    .select(['passkeys.id', 'email', 'counter', 'publicKey'])
    .where('credentialId', '=', credential.id)
    .executeTakeFirstOrThrow(refused);
  const verification = await (
    await webAuthn()
  )
    .verifyAuthenticationResponse({
      response: credential as AuthenticationResponseJSON,
      expectedChallenge,
      credential: {
        id: credential.id,
        counter,
        publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')),
      },
      ...relyingParty(services),
    })
    .catch(() => null);
  if (!verification?.verified) throw refused();

  const used = { counter: verification.authenticationInfo.newCounter, lastUsedAt: isoOf(now) };
  await db.updateTable('passkeys').set(used).where('id', '=', id).execute();
  return email;
}
