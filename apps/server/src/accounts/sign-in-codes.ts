import { randomInt } from 'node:crypto';
import { DAY, isoOf, MINUTE, Refusal } from '@roq/domain';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import type { Tables } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { digest } from '../secrets';
import type { Services } from '../services';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
// Kept in the database, so these hold across servers and whatever address the guesses come from.
const UNUSED_CODES_AT_ONCE = 5;
const WRONG_TRIES_PER_DAY = 30;

type SignInCode = Tables['sign_in_codes'];

/** The last day's codes for an address, newest first. Requests for one address take turns. */
function lockCodes(transaction: Transaction, email: string, now: number): Promise<SignInCode[]> {
  transaction.write(
    transaction.db.selectNoFrom(sql`pg_advisory_xact_lock(hashtext(${email}))`.as('locked')),
  );
  return transaction.db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', isoOf(now - DAY))
    .orderBy('id', 'desc')
    .execute();
}

function isFresh(code: SignInCode, now: number): boolean {
  return !code.used && now - Date.parse(code.createdAt) < CODE_MINUTES * MINUTE;
}

export async function mailSignInCode(services: Services, email: string): Promise<void> {
  const { database, clock, mailer, settings, log } = services;
  const [id, now] = [newId(), clock.now()];
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await database.transact([], async (transaction) => {
    const fresh = (await lockCodes(transaction, email, now)).filter((each) => isFresh(each, now));
    if (settings.rateLimit && fresh.length >= UNUSED_CODES_AT_ONCE) {
      throw new Refusal(
        'rate_limited',
        `Too many codes were asked for. Use the last one, or wait ${CODE_MINUTES} minutes.`,
      );
    }
    const codeHash = digest(id + code);
    transaction.insert('sign_in_codes', {
      id,
      email,
      codeHash,
      wrongTries: 0,
      used: false,
      createdAt: isoOf(now),
    });
  });

  // Not through the outbox, which would store the code, and hide a failure from the person waiting.
  try {
    await mailer.send({
      to: email,
      subject: `${code} is your sign-in code`,
      text: `Enter ${code} to sign in. It works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this mail.`,
    });
  } catch (error) {
    log.error(`Could not mail a sign-in code: ${(error as Error).message}`);
    await database.everyStore
      .deleteFrom('sign_in_codes')
      .where('id', '=', id)
      .where('wrongTries', '=', 0)
      .execute();
    throw new Refusal(
      'mail_unavailable',
      'The code could not be mailed. Check the address, or try again shortly.',
    );
  }
}

/** Only the newest code counts. */
export async function redeemSignInCode(
  { database, clock }: Services,
  email: string,
  typed: string,
): Promise<void> {
  const now = clock.now();
  // The refusal is returned rather than thrown, because a wrong try must be committed.
  const refusal = await database.transact([], async (transaction) => {
    const codes = await lockCodes(transaction, email, now);
    if (codes.reduce((tries, code) => tries + code.wrongTries, 0) >= WRONG_TRIES_PER_DAY) {
      return new Refusal(
        'rate_limited',
        'Too many wrong codes today. Use a passkey, or try tomorrow.',
      );
    }
    const [code] = codes;
    if (!code || !isFresh(code, now) || code.wrongTries >= TRIES_PER_CODE) {
      return new Refusal('wrong_code', 'That code is no longer valid. Ask for a new one.');
    }
    const used = code.codeHash === digest(code.id + typed);
    const wrongTries = code.wrongTries + (used ? 0 : 1);
    transaction.write(
      transaction.db
        .updateTable('sign_in_codes')
        .set({ used, wrongTries })
        .where('id', '=', code.id),
    );
    return used
      ? null
      : new Refusal('wrong_code', 'That code is not right. Check the newest mail.');
  });
  if (refusal) throw refusal;
}
