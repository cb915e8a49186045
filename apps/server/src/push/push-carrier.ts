import type { PushGateway } from '@roq/domain';
import type { Db, OutboxRow } from '../db/schema';
import { anyOf } from '../db/sql';
import type { Carrier } from '../outbox/courier';
import { asPush } from '../outbox/enqueue';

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

/** Calls the gateway once for each device that a push is for. */
export function pushCarrier(db: Db, gateway: Pick<PushGateway, 'send'>): Carrier {
  async function deliver(rows: OutboxRow[]): Promise<void> {
    const recipients = await recipientsOf(db, rows);
    const sends = rows.flatMap((row) =>
      recipients.flatMap(({ addresses, pushToken, sessionId }) =>
        pushToken && addresses.includes(row.address) && sessionId !== row.exceptSessionId
          ? gateway.send(pushToken, row.title, row.body, asPush(row))
          : [],
      ),
    );
    await Promise.all(sends);
  }

  return { medium: 'push', batchSize: 100, lease: 15_000, deliver };
}
