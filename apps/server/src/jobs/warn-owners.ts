import { DAY, MINUTE } from '@roq/domain';
import type { Steps } from '../db/steps';
import type { Services } from '../services';

// A backup's passing use of the disk earns no mail, nor does each start of a server that keeps dying.
const MUST_LAST = 2 * MINUTE;
const RETRY_AFTER = 10 * MINUTE;

/**
 * Mails each warning to each owner once a day. Neither the mail nor the memory of it goes through
 * the database, whose disk may be full.
 */
export function ownerWarner(): (services: Services) => Steps {
  const firstSeen = new Map<string, number>();
  const quietUntil = new Map<string, number>();

  return async function* warnOwners({ health, database, mailer, clock, log, publicUrl }) {
    const [warnings, now] = [await health.warnings(), clock.now()];
    for (const kind of firstSeen.keys()) {
      if (!warnings.some((warning) => warning.kind === kind)) firstSeen.delete(kind);
    }
    for (const { kind, title, detail } of warnings) {
      const since = Math.min(firstSeen.get(kind) ?? now, now);
      firstSeen.set(kind, since);
      if (kind === 'disk_low' && now - since < MUST_LAST) continue;
      const owners = await database.everyStore
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select('email')
        .where('role', '=', 'owner')
        .where('active', '=', true)
        .execute();
      const text = `${detail}\n\nThis is about the server at ${publicUrl()}. If somebody else runs it, tell them.`;
      for (const { email } of owners) {
        const key = `${kind} ${email}`;
        if (now < (quietUntil.get(key) ?? 0)) continue;
        quietUntil.set(key, now + DAY);
        await mailer.send({ to: email, subject: title, text }).catch((error: Error) => {
          quietUntil.set(key, now + RETRY_AFTER);
          log.warn(`Could not mail a warning to an owner: ${error.message}`);
        });
        yield;
      }
    }
  };
}
