import {
  addDays,
  announcementStatus,
  ENDS_TOO_EARLY,
  isoOf,
  LIMITS,
  localDate,
  Refusal,
  scheduledPushAt,
  type Announcement,
  type announcementChangeSchema,
  type newAnnouncementSchema,
} from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import type { StoreWriter } from '../db/store-writer';
import { claimPhoto } from '../media/photos';
import { pushToCustomer } from '../outbox/enqueue';
import { fitPush } from '../outbox/fit-push';
import { withdrawUnsent } from '../outbox/withdraw';
import type { Services } from '../services';
import { zoneNamed } from '../zones';

function isOwed(announcement: Announcement, today: string): boolean {
  return announcement.sentAt === null && announcementStatus(announcement, today) === 'visible';
}

/** Once, the first time that it is visible. Hiding it and publishing it again sends nothing. */
async function sendIfOwed(writer: StoreWriter, announcement: Announcement): Promise<Announcement> {
  if (!isOwed(announcement, writer.today)) return announcement;
  const { id, title, body } = announcement;
  // Shortened here, so that it is not done again for each subscriber.
  const push = {
    title,
    body: fitPush(title, body),
    data: { kind: 'announcement', announcementId: id },
  } as const;
  const subscribers = await writer.db
    .selectFrom('subscriptions')
    .select('customerId')
    .where('storeId', '=', writer.store.id)
    .execute();
  for (const { customerId } of subscribers) pushToCustomer(writer, customerId, push);
  return writer.update('announcement', announcement, { sentAt: writer.at });
}

function withdrawPushes(writer: StoreWriter, { id }: Announcement): void {
  withdrawUnsent(writer, sql`data->>'announcementId' = ${id}`);
}

async function check(
  writer: StoreWriter,
  { startsOn, endsOn, photoUrl }: Pick<Announcement, 'startsOn' | 'endsOn' | 'photoUrl'>,
): Promise<void> {
  if (endsOn && endsOn < startsOn) throw new Refusal('invalid_request', ENDS_TOO_EARLY);
  await claimPhoto(writer, photoUrl);
}

export async function addAnnouncement(
  writer: StoreWriter,
  draft: z.infer<typeof newAnnouncementSchema>,
): Promise<Announcement> {
  await writer.requireRoom('announcement', LIMITS.announcements, 'announcements');
  const fields = {
    body: '',
    photoUrl: null,
    startsOn: writer.today,
    endsOn: null,
    published: false,
    ...draft,
    sentAt: null,
  };
  await check(writer, fields);
  return sendIfOwed(writer, writer.insert('announcement', fields));
}

export async function changeAnnouncement(
  writer: StoreWriter,
  id: string,
  change: z.infer<typeof announcementChangeSchema>,
): Promise<Announcement> {
  const announcement = await writer.find('announcement', id);
  await check(writer, { ...announcement, ...change });
  const changed = writer.update('announcement', announcement, change);
  if (announcementStatus(changed, writer.today) !== 'visible') withdrawPushes(writer, changed);
  // One that was owed already is waiting for today's opening, and an edit does not hurry it.
  return isOwed(announcement, writer.today) ? changed : sendIfOwed(writer, changed);
}

export async function removeAnnouncement(writer: StoreWriter, id: string): Promise<Announcement> {
  const announcement = await writer.find('announcement', id);
  withdrawPushes(writer, announcement);
  return writer.remove('announcement', announcement);
}

export async function sendStartedAnnouncements({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  const unsent = await database.everyStore
    .selectFrom('announcements')
    .innerJoin('stores', 'stores.id', 'announcements.storeId')
    .selectAll('announcements')
    .select(['timeZone', 'hours'])
    .where(sql<SqlBool>`published AND "sentAt" IS NULL`)
    // No zone is more than a day ahead of UTC.
    .where('startsOn', '<=', addDays(isoOf(now).slice(0, 10), 1))
    .execute();
  const due = unsent.filter(({ timeZone, hours, ...announcement }) => {
    const zone = zoneNamed(timeZone);
    const pushAt = scheduledPushAt(announcement.startsOn, { hours, zone });
    return now >= pushAt && isOwed(announcement, localDate(now, zone));
  });
  await database.writeEach(due, async (writer) => {
    for (const { id, storeId } of due) {
      if (storeId === writer.store.id)
        await sendIfOwed(writer, await writer.find('announcement', id));
    }
  });
}
