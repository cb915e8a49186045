import { announcementSchema, ENDS_TOO_EARLY, formatDate, type Announcement } from '@roq/domain';
import { z } from 'zod';
import type { FieldWords } from '@/components/forms/useEditor';

export const announcementFormSchema = announcementSchema
  .pick({ title: true, body: true, startsOn: true, endsOn: true, published: true })
  // Until it is uploaded, a photo is the address of a file on this device.
  .extend({ photoUrl: z.string().nullable() })
  .refine(({ startsOn, endsOn }) => endsOn === null || startsOn <= endsOn, {
    path: ['endsOn'],
    error: ENDS_TOO_EARLY,
  });

export type AnnouncementValues = z.infer<typeof announcementFormSchema>;

export function announcementValues(announcement: Announcement): AnnouncementValues {
  const { title, body, startsOn, endsOn, published, photoUrl } = announcement;
  return { title, body, startsOn, endsOn, published, photoUrl };
}

export function blankAnnouncement(today: string): AnnouncementValues {
  return { title: '', body: '', startsOn: today, endsOn: null, published: false, photoUrl: null };
}

export function describeAnnouncement({
  startsOn,
  endsOn,
  published,
  photoUrl,
}: AnnouncementValues): FieldWords<AnnouncementValues> {
  return {
    title: 'The title',
    body: 'The text',
    startsOn: ['The start date', formatDate(startsOn)],
    endsOn: ['The end date', endsOn ? formatDate(endsOn) : 'no end'],
    published: ['Its status', published ? 'published' : 'hidden'],
    photoUrl: ['The photo', photoUrl ? 'a new photo' : 'no photo'],
  };
}

/** What saving will do, in the words under the Publish switch. */
export function publishingEffect(
  { published, startsOn, endsOn }: AnnouncementValues,
  today: string,
  pushed: boolean,
): string {
  if (!published) return 'Hidden from customers.';
  if (endsOn !== null && endsOn < today)
    return 'Its dates have passed, so customers do not see it.';
  if (pushed) return 'Subscribers have had their push, and get no second one.';
  const when = startsOn > today ? `on ${formatDate(startsOn)}` : 'when you save';
  return `Customers see it, and subscribers get one push, ${when}.`;
}
