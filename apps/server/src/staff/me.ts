import { isoOf, narrow, storeSchema, type Me } from '@roq/domain';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { selectMembers } from './members';
import type { AccountCaller } from '../http/callers';

export function mayCreateStore({ storeCreators }: Settings, email: string): boolean {
  const names = (entry: string): boolean =>
    entry.startsWith('@') ? email.endsWith(entry) : email === entry;
  return storeCreators?.some(names) ?? true;
}

export async function describeAccount(
  { database, clock, settings }: Services,
  { user }: AccountCaller,
): Promise<Me> {
  const db = database.everyStore;
  const [member, { formerStore }, unused] = await Promise.all([
    selectMembers(db).where('members.userId', '=', user.id).executeTakeFirst(),
    db
      .selectFrom('users')
      .select('formerStore')
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('invites')
      .innerJoin('stores', 'stores.id', 'invites.storeId')
      .selectAll('invites')
      .select('stores.name as storeName')
      .where('email', '=', user.email)
      .where('used', '=', false)
      .orderBy('expiresAt', 'desc')
      .limit(20)
      .execute(),
  ]);
  const at = isoOf(clock.now());
  const account = {
    user,
    formerStore,
    invites: unused.filter(({ expiresAt }) => expiresAt > at),
    expiredInvites: unused
      .filter(({ expiresAt }) => expiresAt <= at)
      .map(({ id, storeName }) => ({ id, storeName })),
    mayCreateStore: mayCreateStore(settings, user.email),
  };
  if (!member) return { ...account, member: null, store: null };
  const { store } = await database.readStore(member.storeId);
  return { ...account, member, store: narrow(storeSchema, store) };
}
