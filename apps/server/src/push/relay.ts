// Hands pushes to the operator's own relay, which is what can wake a locked phone.
import { createHmac } from 'node:crypto';
import type { Db, OutboxRow } from '../db/schema';
import { anyOf } from '../db/sql';
import { Rejected, type Carrier } from '../outbox/courier';
import { digest } from '../secrets';
import type { Services } from '../services';

const ANSWER_WITHIN = 5_000;
const REJECTS_THE_BATCH = [400, 413, 422];

interface Recipient {
  addresses: string[];
  pushToken: string | null;
  sessionId?: string;
}

/** Tokens are looked up as the push leaves, so a device that has signed out gets nothing. */
async function recipientsOf(db: Db, messages: OutboxRow[]): Promise<Recipient[]> {
  const storeIds = messages.flatMap((row) =>
    row.address.startsWith('customer:') ? [] : row.storeId,
  );
  const customerIds = messages.flatMap((row) => /^customer:(.+)/.exec(row.address)?.[1] ?? []);
  const [devices, customers] = await Promise.all([
    db
      .selectFrom('members')
      .innerJoin('sessions', 'sessions.userId', 'members.userId')
      .innerJoin('devices', 'devices.sessionId', 'sessions.id')
      .select(['members.id', 'storeId', 'sessionId', 'pushToken'])
      .where('storeId', '=', anyOf(storeIds))
      .where('active', '=', true)
      .execute(),
    db
      .selectFrom('customers')
      .select(['id', 'pushToken'])
      .where('id', '=', anyOf(customerIds))
      .execute(),
  ]);
  return [
    ...devices.map((each) => ({
      ...each,
      addresses: [`staff:${each.storeId}`, `member:${each.id}`],
    })),
    ...customers.map((each) => ({ ...each, addresses: [`customer:${each.id}`] })),
  ];
}

export function pushRelay(
  { database }: Services,
  { url, secret }: { url: string; secret: string },
): Carrier {
  async function deliver(rows: OutboxRow[]): Promise<void> {
    const recipients = await recipientsOf(database.everyStore, rows);
    const messages = rows.flatMap(
      ({ id, address, exceptSessionId, title, body, data, urgent, expiresAt }) =>
        recipients.flatMap(({ addresses, pushToken: token, sessionId }) => {
          if (!token || !addresses.includes(address) || sessionId === exceptSessionId) return [];
          const priority = urgent ? 'high' : 'normal';
          // The id is the same on a retry, so that the relay can drop a repeat.
          return [
            {
              id: `${id}.${digest(token).slice(0, 12)}`,
              token,
              title,
              body,
              data,
              priority,
              expiresAt,
            },
          ];
        }),
    );
    if (messages.length === 0) return;

    const body = JSON.stringify({ messages });
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {
        'Content-Type': 'application/json',
        'X-Roq-Signature': `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`,
      },
      redirect: 'error',
      signal: AbortSignal.timeout(ANSWER_WITHIN),
    }).catch((error: Error) => Promise.reject(error.cause ?? error));
    await response.body?.cancel();
    if (response.ok) return;
    const Failure = REJECTS_THE_BATCH.includes(response.status) ? Rejected : Error;
    throw new Failure(`the relay answered ${response.status}`);
  }

  return { medium: 'push', batchSize: 100, lease: 3 * ANSWER_WITHIN, deliver };
}
