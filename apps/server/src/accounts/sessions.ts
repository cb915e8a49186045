import { isoOf, SOCKET_CLOSE } from '@roq/domain';
import { once, type Attempt } from '../db/idempotency';
import { idAfter, newId } from '../db/ids';
import type { Transaction } from '../db/transaction';
import { digest, newToken } from '../secrets';
import type { Services } from '../services';
import { unauthorized, type AccountCaller } from '../http/callers';

const TOKENS_PER_SESSION = 5;

/** Signs in an address that has been proved, making its account on first use. */
export function startSession(
  { database, clock }: Services,
  email: string,
): Promise<{ token: string }> {
  const at = isoOf(clock.now());
  return database.transact([], async (transaction) => {
    const user = await transaction.db
      .insertInto('users')
      .values({ id: newId(), email, createdAt: at })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const { token, tokenHash } = newToken('account');
    transaction.insert('sessions', { id: newId(), tokenHash, userId: user.id, lastUsedAt: at });
    return { token };
  });
}

/** Their push tokens and sockets go with them. */
export async function endSessions(
  transaction: Transaction,
  column: 'id' | 'userId',
  id: string,
): Promise<void> {
  const ended = await transaction.db
    .deleteFrom('sessions')
    .where(column, '=', id)
    .returning('id')
    .execute();
  for (const session of ended) {
    transaction.notices.push({
      kind: 'close',
      topic: `session:${session.id}`,
      code: SOCKET_CLOSE.unauthorized,
    });
  }
}

/** A token belongs to the session that registered it last, as when a phone changes hands. */
export async function registerDevice(
  { database, clock }: Services,
  { sessionId, user }: AccountCaller,
  pushToken: string,
): Promise<void> {
  await database.transact([], async (transaction) => {
    const { db } = transaction;
    await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(unauthorized);
    const latest = await db
      .selectFrom('devices')
      .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
      .select('devices.id')
      .where('userId', '=', user.id)
      .orderBy('devices.id', 'desc')
      .limit(1)
      .executeTakeFirst();
    const device = { id: idAfter(latest?.id, clock.now()), sessionId };
    transaction.write(
      db
        .insertInto('devices')
        .values({ ...device, pushToken, tokenHash: digest(pushToken) })
        .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet(device)),
    );
    const older = db
      .selectFrom('devices')
      .select('tokenHash')
      .where('sessionId', '=', sessionId)
      .orderBy('id', 'desc')
      .offset(TOKENS_PER_SESSION);
    transaction.write(db.deleteFrom('devices').where('tokenHash', 'in', older));
  });
}

/** A change to an account, or to which store it is in. One account's changes take turns. */
export function writeAccount<Result>(
  { database, clock }: Services,
  { caller, attempt }: { caller: AccountCaller; attempt: Attempt | undefined },
  work: (transaction: Transaction, at: string) => Promise<Result>,
  storeOf?: (result: Result) => string,
): Promise<Result> {
  return database.transact('all', async (transaction) => {
    transaction.write(
      transaction.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', caller.user.id)
        .forNoKeyUpdate(),
    );
    const at = isoOf(clock.now());
    return once({ transaction, storeId: storeOf ?? null, at }, attempt, () =>
      work(transaction, at),
    );
  });
}
