import { notFound, Refusal, SOCKET_CLOSE, type Me, type Member, type Role } from '@roq/domain';
import type { SelectQueryBuilder } from 'kysely';
import { endSessions } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import { anyOf, asColumns } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { TRY_AGAIN } from '../realtime/hub';

interface MemberChange {
  role?: Role;
  active?: false;
}

/** The active members. A removed one's row stays, since histories point to it. */
export function selectMembers(db: Db): SelectQueryBuilder<Tables, 'members' | 'users', Member> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('members')
    .select((eb) => [
      'email',
      eb
        .selectFrom('devices')
        .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
        .select('pushToken')
        .whereRef('sessions.userId', '=', 'members.userId')
        .orderBy('devices.id', 'desc')
        .limit(1)
        .as('pushToken'),
    ])
    .where((eb) => eb.ref('active'));
}

export function membersOf({ db, store }: StoreReader): Promise<Member[]> {
  return selectMembers(db).where('storeId', '=', store.id).orderBy('members.id').execute();
}

export function memberIn(members: Member[], id: string): Member {
  const member = members.find((each) => each.id === id);
  if (!member) throw notFound('member');
  return member;
}

/** What these accounts are told in place of their store. Null clears it. */
export function noteFormerStore(
  { transaction, db }: StoreWriter,
  userIds: string[],
  formerStore: Me['formerStore'],
): void {
  transaction.write(
    db.updateTable('users').set(asColumns({ formerStore })).where('id', '=', anyOf(userIds)),
  );
}

/** Call it under the account's lock, in a transaction that sees every store. */
export async function addMember(writer: StoreWriter, userId: string, role: Role): Promise<Member> {
  const membership = selectMembers(writer.db).where('members.userId', '=', userId);
  if (await membership.executeTakeFirst()) {
    throw new Refusal('already_member', 'This account already belongs to a store.');
  }
  writer.transaction.insert('members', {
    id: writer.nextId(),
    storeId: writer.store.id,
    userId,
    role,
    active: true,
    version: 1,
  });
  noteFormerStore(writer, [userId], null);
  const member = await membership.executeTakeFirstOrThrow();
  writer.emit({ type: 'member', data: member });
  return member;
}

async function saveMember(
  writer: StoreWriter,
  id: string,
  change: MemberChange,
): Promise<{ member: Member; changed: Member }> {
  const members = await membersOf(writer);
  const member = memberIn(members, id);
  const changes = {
    role: change.role ?? member.role,
    active: change.active ?? true,
    version: member.version + 1,
  };
  const changed = { ...member, ...changes, pushToken: changes.active ? member.pushToken : null };
  const after = members.map((each) => (each === member ? changed : each));
  if (!after.some(({ role, active }) => active && role === 'owner')) {
    throw new Refusal('last_owner', 'A store needs an owner.');
  }

  writer.transaction.write(writer.db.updateTable('members').set(changes).where('id', '=', id));
  writer.emit(
    changed.active
      ? { type: 'member', data: changed }
      : { type: 'removed', data: { type: 'member', id } },
  );
  return { member, changed };
}

/** Removal ends the member's sessions, and with them the sockets and pushes. */
export async function changeMember(
  writer: StoreWriter,
  id: string,
  change: MemberChange,
): Promise<Member> {
  const { member, changed } = await saveMember(writer, id, change);
  if (!changed.active) {
    noteFormerStore(writer, [member.userId], { name: writer.store.name, reason: 'removed' });
    await endSessions(writer.transaction, 'userId', member.userId);
  } else if (changed.role !== member.role) {
    writer.transaction.notices.push({ kind: 'close', topic: `member:${id}`, code: TRY_AGAIN });
  }
  return changed;
}

/** The sessions stay, with no store, so that an invite from another can be accepted at once. */
export async function leaveStore(writer: StoreWriter, id: string): Promise<Member> {
  const { changed } = await saveMember(writer, id, { active: false });
  writer.transaction.notices.push({
    kind: 'close',
    topic: `member:${id}`,
    code: SOCKET_CLOSE.noStore,
  });
  return changed;
}
