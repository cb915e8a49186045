import { z } from 'zod';
import { LIMITS } from '../limits';
import { date, instant, photoUrl, storeRecord, text } from './common';
import { ENDS_TOO_EARLY } from './store';

const announcementFields = z.object({
  title: text(LIMITS.name).min(1, 'Enter a title.'),
  body: text(LIMITS.announcement),
  photoUrl: photoUrl.nullable(),
  startsOn: date,
  endsOn: date.nullable(),
  published: z.boolean(),
});

export const announcementSchema = storeRecord
  .extend({ ...announcementFields.shape, sentAt: instant.nullable() })
  .meta({ id: 'Announcement' });
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementChangeSchema = announcementFields.partial();
export const newAnnouncementSchema = announcementFields
  .partial()
  .required({ title: true })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || startsOn <= endsOn, {
    path: ['endsOn'],
    error: ENDS_TOO_EARLY,
  });
