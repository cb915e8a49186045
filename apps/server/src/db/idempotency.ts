import { Refusal } from '@roq/domain';
import type { Db, Tables } from './schema';
import { anyOf } from './sql';
import type { Transaction } from './transaction';

/** A request that came with an `Idempotency-Key`. The key is hashed with its caller and route. */
export interface Attempt {
  keyHash: string;
  bodyHash: string;
  /** Not for a customer, whose view of a record is narrower than what may be kept. */
  maySeeKeptAnswer?: boolean;
}

export type KeptAnswer = Tables['idempotency_keys'];

/** Call it under the lock that orders the caller's requests, or two retries could both miss. */
export async function keptAnswers(db: Db, attempts: Attempt[]): Promise<Map<string, KeptAnswer>> {
  if (attempts.length === 0) return new Map();
  const kept = await db
    .selectFrom('idempotency_keys')
    .selectAll()
    .where('keyHash', '=', anyOf(attempts.map(({ keyHash }) => keyHash)))
    .execute();
  return new Map(kept.map((answer) => [answer.keyHash, answer]));
}

export function replay<Answer>(kept: KeptAnswer, attempt: Attempt): Answer {
  if (kept.bodyHash === attempt.bodyHash) return kept.response as Answer;
  const details = attempt.maySeeKeptAnswer ? { first: kept.response } : undefined;
  throw new Refusal(
    'idempotency_mismatch',
    'This Idempotency-Key was used with another request.',
    details,
  );
}

interface Keeper<Answer> {
  transaction: Transaction;
  /** The store that the kept answer is deleted with, or how to tell it from the answer. */
  storeId: string | null | ((answer: Answer) => string);
  at: string;
}

export function keep<Answer>(
  { transaction, storeId: owner, at }: Keeper<Answer>,
  { keyHash, bodyHash }: Attempt,
  response: Answer,
): KeptAnswer {
  const storeId = typeof owner === 'function' ? owner(response) : owner;
  const kept = { storeId, response, createdAt: at, keyHash, bodyHash };
  transaction.insert('idempotency_keys', kept);
  return kept;
}

/** Does `work` for the first success of an attempt, and gives each retry that same answer. */
export async function once<Answer>(
  keeper: Keeper<NoInfer<Answer>>,
  attempt: Attempt | undefined,
  work: () => Answer | Promise<Answer>,
): Promise<Answer> {
  if (!attempt) return work();
  const kept = (await keptAnswers(keeper.transaction.db, [attempt])).get(attempt.keyHash);
  if (kept) return replay(kept, attempt);
  const answer = await work();
  keep(keeper, attempt, answer);
  return answer;
}
