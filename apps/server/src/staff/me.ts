import { isoOf, narrow, storeSchema, type Me } from '@roq/domain';
import type { Services } from '../services';
import { selectMembers } from './members';
import type { AccountCaller } from '../http/callers';

export async function describeAccount(
  { database, clock }: Services,
  { user }: AccountCaller,
): Promise<Me> {
  const db = database.everyStore;
  const [member, invites] = await Promise.all([
    selectMembers(db).where('members.userId', '=', user.id).executeTakeFirst(),
    db
      .selectFrom('invites')
      .innerJoin('stores', 'stores.id', 'invites.storeId')
      .selectAll('invites')
      .select('stores.name as storeName')
      .where('email', '=', user.email)
      .where('used', '=', false)
      .where('expiresAt', '>', isoOf(clock.now()))
      .orderBy('invites.id', 'desc')
      .limit(20)
      .execute(),
  ]);
  if (!member) return { user, member: null, store: null, invites };
  const { store } = await database.readStore(member.storeId);
  return { user, member, store: narrow(storeSchema, store), invites };
}
