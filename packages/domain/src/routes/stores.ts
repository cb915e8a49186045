import { z } from 'zod';
import {
  announcementChangeSchema,
  announcementSchema,
  newAnnouncementSchema,
} from '../schemas/announcement';
import { byId, date, listOf, name, photoUrl } from '../schemas/common';
import { serverWarningSchema } from '../schemas/server';
import {
  holidayChangeSchema,
  holidaySchema,
  newHolidaySchema,
  newStoreSchema,
  pauseSchema,
  storeChangeSchema,
  storeSchema,
  storeStatusSchema,
  timeZone,
} from '../schemas/store';
import { resource } from './resource';
import { CREATES, type Route } from './route';

export const stores = {
  create: {
    ...CREATES,
    path: '/stores',
    access: 'account',
    summary: 'Create a store, with all services off',
    body: newStoreSchema,
    response: storeSchema,
  },
  get: {
    method: 'GET',
    path: '/stores/:id',
    access: 'staff',
    summary: 'The store',
    params: byId,
    response: storeSchema,
  },
  status: {
    method: 'GET',
    path: '/stores/:id/status',
    access: 'staff',
    summary: "Whether the store is open, its date and its zone's offsets",
    params: byId,
    response: storeStatusSchema,
  },
  update: {
    method: 'PATCH',
    path: '/stores/:id',
    access: 'owner',
    summary: 'Change settings or service switches',
    params: byId,
    body: storeChangeSchema,
    response: storeSchema,
  },
  timeZoneImpact: {
    method: 'GET',
    path: '/stores/:id/time-zone-impact',
    access: 'owner',
    summary: 'How many future bookings another zone would show at another hour',
    params: byId,
    query: z.object({ timeZone }),
    response: z.object({ bookings: z.int() }),
  },
  bookedDays: {
    method: 'GET',
    path: '/stores/:id/booked-days',
    access: 'owner',
    summary: 'How many future bookings and requests each day has, for planning a holiday',
    params: byId,
    response: z.object({ days: z.array(z.object({ date, bookings: z.int() })) }),
  },
  pause: {
    method: 'PUT',
    path: '/stores/:id/pause',
    access: 'staff',
    summary: "Pause customers' orders, queue numbers and reservations",
    params: byId,
    body: pauseSchema,
    response: storeSchema,
  },
  resume: {
    method: 'DELETE',
    path: '/stores/:id/pause',
    access: 'staff',
    summary: 'End a pause early',
    params: byId,
    response: storeSchema,
  },
  rotateQueueCode: {
    method: 'POST',
    path: '/stores/:id/rotate-queue-code',
    access: 'owner',
    summary: 'Replace the queue code, so that old printouts stop working',
    params: byId,
    response: storeSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/stores/:id',
    access: 'owner',
    summary: 'Delete the store with every record and photo',
    params: byId,
    body: z.object({ name }),
    response: storeSchema,
  },
} as const satisfies Record<string, Route>;

export const holidays = resource({
  path: '/holidays',
  noun: 'a holiday',
  item: holidaySchema,
  create: newHolidaySchema,
  change: holidayChangeSchema,
  readers: 'staff',
});

export const announcements = resource({
  path: '/announcements',
  noun: 'an announcement',
  item: announcementSchema,
  create: newAnnouncementSchema,
  change: announcementChangeSchema,
  readers: 'staff',
});

export const media = {
  upload: {
    ...CREATES,
    path: '/media',
    access: 'owner',
    summary: 'Upload a JPEG or PNG',
    upload: true,
    response: z.object({ url: photoUrl }),
  },
  get: {
    method: 'GET',
    path: '/media/:id',
    access: 'public',
    summary: 'A photo',
    params: byId,
    query: z.object({
      size: z.literal('thumbnail').optional(),
      cache: z.literal('no').optional().describe('Answers with `Cache-Control: no-store`.'),
    }),
    produces: 'image/jpeg',
    response: z.unknown(),
  },
} as const satisfies Record<string, Route>;

export const system = {
  warnings: {
    method: 'GET',
    path: '/health/warnings',
    access: 'owner',
    summary: 'What whoever runs the server must see to: a nearly full disk, or a failed backup',
    response: listOf(serverWarningSchema),
  },
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 when the server is ready',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Route>;
