// Each mail holds two codes. Six digits are quick to type, and so allow few tries, which a stranger
// can use up. The long code cannot be guessed, so it needs no limit and nobody can spoil it.
import { randomInt } from 'node:crypto';
import { DAY, isoOf, MINUTE, rateLimited, Refusal } from '@roq/domain';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import type { Tables } from '../db/schema';
import type { Transaction } from '../db/transaction';
import type { Mail } from '../mail/mailer';
import { digest } from '../secrets';
import type { Services } from '../services';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
// Kept in the database, so these hold across servers and whatever address the guesses come from.
const UNUSED_CODES_AT_ONCE = 5;
const WRONG_TRIES_PER_DAY = 30;

type SignInCode = Tables['sign_in_codes'];

/** The last day's codes for an address. Requests for one address take turns. */
function lockCodes(transaction: Transaction, email: string, now: number): Promise<SignInCode[]> {
  transaction.write(
    transaction.db.selectNoFrom(sql`pg_advisory_xact_lock(hashtext(${email}))`.as('locked')),
  );
  return transaction.db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', isoOf(now - DAY))
    .execute();
}

function isFresh(code: SignInCode, now: number): boolean {
  return !code.used && Math.abs(now - Date.parse(code.createdAt)) < CODE_MINUTES * MINUTE;
}

function isOutOfTries(codes: SignInCode[]): boolean {
  return codes.reduce((tries, code) => tries + code.wrongTries, 0) >= WRONG_TRIES_PER_DAY;
}

function earliestOf(codes: SignInCode[]): number {
  return Math.min(...codes.map(({ createdAt }) => Date.parse(createdAt)));
}

function randomDigits(count: number): string {
  return Array.from({ length: count }, () => randomInt(10)).join('');
}

/** Without `short`, as when it would be refused. */
function codeMail(to: string, long: string, short?: string): Mail {
  const grouped = long.replace(/\d{4}(?!$)/g, '$&-');
  const code = short ?? grouped;
  const lines = [
    `Enter ${code} to sign in. It works once, for ${CODE_MINUTES} minutes.`,
    short
      ? `If it is not accepted, enter the long code instead: ${grouped}`
      : 'It is longer than usual, because many wrong codes were tried for your address.',
    'If you did not ask for it, you can ignore this mail.',
  ];
  return { to, subject: `${code} is your sign-in code`, text: lines.join('\n') };
}

export async function mailSignInCode(services: Services, email: string): Promise<void> {
  const { database, clock, mailer, settings, log } = services;
  const [id, now] = [newId(), clock.now()];
  const [short, long] = [randomDigits(6), randomDigits(16)];
  const shortWorks = await database.transact([], async (transaction) => {
    const codes = await lockCodes(transaction, email, now);
    const fresh = codes.filter((each) => isFresh(each, now));
    if (settings.rateLimit && fresh.length >= UNUSED_CODES_AT_ONCE) {
      throw rateLimited(
        'Too many codes were asked for. The one in your newest mail still works.',
        earliestOf(fresh) + CODE_MINUTES * MINUTE - now,
      );
    }
    transaction.write(
      transaction.db
        .updateTable('sign_in_codes')
        .set({ replaced: true })
        .where('email', '=', email)
        .where('replaced', '=', false),
    );
    transaction.insert('sign_in_codes', {
      id,
      email,
      codeHash: digest(id + short),
      longCodeHash: digest(id + long),
      wrongTries: 0,
      used: false,
      replaced: false,
      createdAt: isoOf(now),
    });
    return !isOutOfTries(codes);
  });

  // Not through the outbox, which would store the code, and hide a failure from the person waiting.
  try {
    await mailer.send(codeMail(email, long, shortWorks ? short : undefined));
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

/** Of the short codes, only the newest counts. Signing in uses up every code that was mailed. */
export async function redeemSignInCode(
  { database, clock }: Services,
  email: string,
  typed: string,
): Promise<void> {
  const now = clock.now();
  // The refusal is returned rather than thrown, because a wrong try must be committed.
  const refusal = await database.transact([], async (transaction) => {
    const codes = await lockCodes(transaction, email, now);
    const update = transaction.db.updateTable('sign_in_codes').where('email', '=', email);
    const fresh = codes.filter((each) => isFresh(each, now));
    if (typed.length > 6) {
      if (!fresh.some(({ id, longCodeHash }) => longCodeHash === digest(id + typed))) {
        return new Refusal(
          'wrong_code',
          'That code is not right, or is too old. Check the newest mail.',
        );
      }
    } else if (isOutOfTries(codes)) {
      return rateLimited(
        'Too many wrong codes were tried today. Enter the long code from the mail instead.',
        earliestOf(codes.filter(({ wrongTries }) => wrongTries > 0)) + DAY - now,
      );
    } else {
      const code = fresh.find(
        ({ replaced, wrongTries }) => !replaced && wrongTries < TRIES_PER_CODE,
      );
      if (!code) {
        const next = fresh.length > 0 ? 'Enter the long code from the mail, or ask' : 'Ask';
        return new Refusal('wrong_code', `That code is no longer valid. ${next} for a new one.`);
      }
      if (code.codeHash !== digest(code.id + typed)) {
        transaction.write(
          update.set({ wrongTries: code.wrongTries + 1 }).where('id', '=', code.id),
        );
        return new Refusal('wrong_code', 'That code is not right. Check the newest mail.');
      }
    }
    transaction.write(update.set({ used: true }).where('used', '=', false));
    return null;
  });
  if (refusal) throw refusal;
}
