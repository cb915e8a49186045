// Caps on what anyone with a mailbox can make the server do. They are kept in the database, so
// they hold across servers and restarts.
import { DAY, isoOf, rateLimited } from '@roq/domain';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import type { Transaction } from '../db/transaction';
import { digest } from '../secrets';
import type { Services } from '../services';

/** In any 24 hours. Each name completes "Too many ... today". */
const DAILY_CAPS = {
  'new stores from this account': 3,
  'new stores from this network': 20,
  'new stores on this server': 100,
  'invites to this address': 5,
  'invites from this account': 50,
  'invite mails from this server': 500,
};
type Cap = keyof typeof DAILY_CAPS;

/** Counts one act and answers 0 or, at the cap, answers the milliseconds until there is room. */
export async function countTowardsCap(
  { settings, clock }: Services,
  transaction: Transaction,
  cap: Cap,
  whose = '',
): Promise<number> {
  if (!settings.rateLimit) return 0;
  const { db } = transaction;
  const [now, counterHash] = [clock.now(), digest(`${cap} ${whose}`)];
  transaction.write(
    db.selectNoFrom(sql`pg_advisory_xact_lock(hashtext(${counterHash}))`.as('locked')),
  );
  const blocking = await db
    .selectFrom('capped_acts')
    .select('createdAt')
    .where('counterHash', '=', counterHash)
    .where('createdAt', '>', isoOf(now - DAY))
    .orderBy('createdAt', 'desc')
    .offset(DAILY_CAPS[cap] - 1)
    .limit(1)
    .executeTakeFirst();
  if (blocking) return Date.parse(blocking.createdAt) + DAY - now;
  transaction.insert('capped_acts', { id: newId(), counterHash, createdAt: isoOf(now) });
  return 0;
}

export async function requireWithinCap(...act: Parameters<typeof countTowardsCap>): Promise<void> {
  const wait = await countTowardsCap(...act);
  if (wait > 0) throw rateLimited(`Too many ${act[2]} today. Try again tomorrow.`, wait);
}
