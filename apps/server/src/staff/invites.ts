import { DAY, isoOf, LIMITS, notFound, Refusal, type Invite, type Member } from '@roq/domain';
import { sql } from 'kysely';
import { countTowardsCap, requireWithinCap } from '../accounts/daily-caps';
import type { AccountCaller } from '../http/callers';
import type { StoreWriter } from '../db/store-writer';
import type { Transaction } from '../db/transaction';
import { mailTo } from '../outbox/enqueue';
import { withdrawUnsent } from '../outbox/withdraw';
import type { Services } from '../services';
import { addMember, membersOf } from './members';

const INVITE_DAYS = 7;

function withdrawMail(writer: StoreWriter, { email, used }: Invite): void {
  // What goes to a member's address is no invite.
  if (!used) withdrawUnsent(writer, sql`medium = 'mail' AND address = ${email}`);
}

export async function withdrawInvite(writer: StoreWriter, id: string): Promise<Invite> {
  const invite = await writer.find('invite', id);
  withdrawMail(writer, invite);
  return writer.remove('invite', invite);
}

/** An address has one open invite: inviting it again renews that one, and mails it again. */
export async function sendInvite(
  services: Services,
  writer: StoreWriter,
  { user }: AccountCaller,
  email: string,
  replacing?: Invite,
): Promise<Invite> {
  if ((await membersOf(writer)).some((member) => member.email === email)) {
    throw new Refusal('already_member', `${email} is already on the staff.`);
  }
  const open = await writer
    .select('invite')
    .where('email', '=', email)
    .where('used', '=', false)
    .executeTakeFirst();
  if (open && replacing && open.id !== replacing.id) writer.remove('invite', open);
  const renewed = replacing ?? open;
  if (!renewed) await writer.requireRoom('invite', LIMITS.invites, 'invites');

  const { transaction } = writer;
  await requireWithinCap(services, transaction, 'invites to this address', `${user.id} ${email}`);
  await requireWithinCap(services, transaction, 'invites from this account', user.id);
  // Strangers can use this one up, so it holds back only the mail, and not the invite.
  const mailFailed =
    (await countTowardsCap(services, transaction, 'invite mails from this server')) > 0;

  for (const outdated of [open, replacing]) if (outdated) withdrawMail(writer, outdated);
  const { name } = writer.store;
  if (!mailFailed) {
    mailTo(
      writer,
      email,
      `Join ${name}`,
      `You are invited to the staff of ${name}.\n\nSign in with this e-mail address, in the app or at ${services.publicUrl()}/app/\nIf you already belong to a store, the invite is under More, Account.\nThe invite lasts ${INVITE_DAYS} days.`,
    );
  }
  const fields = {
    email,
    role: 'staff',
    expiresAt: isoOf(writer.now + INVITE_DAYS * DAY),
    used: false,
    mailFailed,
  } as const;
  return renewed ? writer.update('invite', renewed, fields) : writer.insert('invite', fields);
}

export async function acceptInvite(
  { database }: Services,
  transaction: Transaction,
  { user }: AccountCaller,
  inviteId: string,
): Promise<Member> {
  const { storeId } = await transaction.db
    .selectFrom('invites')
    .select('storeId')
    .where('id', '=', inviteId)
    .executeTakeFirstOrThrow(() => notFound('invite'));
  const writer = await database.lockStore(transaction, storeId);
  const invite = await writer.find('invite', inviteId);
  if (invite.email !== user.email) throw notFound('invite');
  if (invite.used || invite.expiresAt <= writer.at) {
    throw new Refusal('invite_expired', 'This invite has expired or was used. Ask for a new one.');
  }
  withdrawMail(writer, invite);
  writer.update('invite', invite, { used: true });
  return addMember(writer, user.id, invite.role);
}
