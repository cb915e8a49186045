// Finds who a token belongs to.
import { DAY, isoOf, MINUTE, Refusal, type Role } from '@roq/domain';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Customer, StoreRow } from '../db/schema';
import { anyOf } from '../db/sql';
import { digest } from '../secrets';
import type { Services } from '../services';

/** Both count from the last use. */
export const SESSION_LASTS = 60 * DAY;
export const CUSTOMER_LASTS = 400 * DAY;

export interface AccountCaller {
  sessionId: string;
  user: { id: string; email: string };
}

export interface MemberCaller extends AccountCaller {
  member: { id: string; role: Role };
  store: StoreRow;
}

export interface DisplayCaller {
  id: string;
  storeId: string;
}

interface Session {
  caller: AccountCaller | MemberCaller;
  lastUsedAt: string;
}

export function unauthorized(): Refusal {
  return new Refusal('unauthorized', 'Sign in to continue.');
}

export class Callers {
  // Nothing revokes a customer. Another server can hold a replaced push token for a while, but only
  // copies it into new records: the relay reads the current one. Members are never cached.
  private readonly customers = new LRUCache<string, Customer>({ max: 10_000, ttl: 10 * MINUTE });
  // Requests that arrive together share one look-up.
  private readonly sessions = new DataLoader(
    (tokenHashes: readonly string[]) => this.findSessions(tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(private readonly services: Services) {}

  async account(token: string): Promise<AccountCaller> {
    const { sessionId, user } = await this.signedIn(token);
    return { sessionId, user };
  }

  async member(token: string): Promise<MemberCaller> {
    const caller = await this.signedIn(token);
    if ('store' in caller) return caller;
    throw new Refusal('no_store', 'Create a store, or accept an invite, first.');
  }

  async customer(token: string): Promise<Customer> {
    const tokenHash = digest(token);
    const known = this.customers.get(tokenHash);
    if (known) return known;
    const { lastUsedAt, ...customer } = await this.services.database.everyStore
      .selectFrom('customers')
      .select(['id', 'name', 'pushToken', 'lastUsedAt'])
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirstOrThrow(unauthorized);
    await this.keepAlive('customers', customer.id, lastUsedAt, CUSTOMER_LASTS);
    this.customers.set(tokenHash, customer);
    return customer;
  }

  forgetCustomer(token: string): void {
    this.customers.delete(digest(token));
  }

  display(token: string): Promise<DisplayCaller> {
    return this.services.database.everyStore
      .selectFrom('display_tokens')
      .select(['displayId as id', 'storeId'])
      .where('tokenHash', '=', digest(token))
      .executeTakeFirstOrThrow(unauthorized);
  }

  private async signedIn(token: string): Promise<AccountCaller | MemberCaller> {
    const session = await this.sessions.load(digest(token));
    if (!session) throw unauthorized();
    await this.keepAlive('sessions', session.caller.sessionId, session.lastUsedAt, SESSION_LASTS);
    return session.caller;
  }

  private async findSessions(tokenHashes: readonly string[]): Promise<(Session | undefined)[]> {
    const rows = await this.services.database.everyStore
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('members', (join) =>
        join.onRef('members.userId', '=', 'users.id').on((eb) => eb.ref('active')),
      )
      .leftJoin('stores', 'stores.id', 'members.storeId')
      .selectAll('stores')
      .select([
        'sessions.id as sessionId',
        'tokenHash',
        'lastUsedAt',
        'users.id as userId',
        'email',
        'members.id as memberId',
        'role',
      ])
      .where('tokenHash', '=', anyOf([...new Set(tokenHashes)]))
      .execute();
    const found = new Map<string, Session>();
    for (const {
      sessionId,
      tokenHash,
      lastUsedAt,
      userId,
      email,
      memberId,
      role,
      ...store
    } of rows) {
      const membership =
        memberId && role ? { member: { id: memberId, role }, store: store as StoreRow } : {};
      found.set(tokenHash, {
        lastUsedAt,
        caller: { sessionId, user: { id: userId, email }, ...membership },
      });
    }
    return tokenHashes.map((tokenHash) => found.get(tokenHash));
  }

  private async keepAlive(
    table: 'sessions' | 'customers',
    id: string,
    lastUsedAt: string,
    lasts: number,
  ): Promise<void> {
    const now = this.services.clock.now();
    const idle = now - Date.parse(lastUsedAt);
    if (idle > lasts) throw unauthorized();
    if (idle < DAY) return;
    await this.services.database.everyStore
      .updateTable(table)
      .set({ lastUsedAt: isoOf(now) })
      .where('id', '=', id)
      .execute();
  }
}
