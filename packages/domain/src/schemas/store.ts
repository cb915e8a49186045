import { z } from 'zod';
import { LIMITS } from '../limits';
import { PAUSABLE, PAUSE_MINUTES } from '../rules/pause';
import { CURRENCIES } from '../rules/currency';
import { overlappingWeekday, WEEKDAYS } from '../rules/hours';
import {
  arrayUpTo,
  date,
  id,
  instant,
  name,
  note,
  percent,
  priceCents,
  storeRecord,
  text,
  wholeNumber,
} from './common';

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 09:30.');

const weekdayHours = z
  .object({
    weekday: wholeNumber(0, 6).describe('0 is Sunday.'),
    open: timeOfDay.nullable(),
    close: timeOfDay.nullable().describe('At or before `open`, it falls on the next day.'),
  })
  .refine(
    ({ open, close }) => (open === null) === (close === null),
    'Give both an opening and a closing time, or neither.',
  );
export type WeekdayHours = z.infer<typeof weekdayHours>;

export const hoursSchema = arrayUpTo(weekdayHours, 28, 'spans').superRefine((hours, context) => {
  const weekday = overlappingWeekday(hours);
  if (weekday !== null) context.addIssue(`${WEEKDAYS[weekday]}'s hours overlap other hours.`);
});

const servicesSchema = z.object({
  dineIn: z.boolean(),
  takeout: z.boolean(),
  delivery: z.boolean(),
  reservations: z.boolean(),
  queue: z.boolean(),
});
export type Services = z.infer<typeof servicesSchema>;
export type Service = keyof Services;

export const timeZone = text(64).min(1, 'Choose a time zone.').describe('An IANA name.');
const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCIES.includes(code), 'Use an ISO 4217 code, such as USD.')
  .meta({ pattern: '^[A-Z]{3}$' });

export const chargesSchema = z.object({
  taxPercent: percent.describe('Added to all the rest. 0 suits prices that include tax.'),
  servicePercent: percent.describe('For dine-in.'),
  deliveryFeeCents: priceCents,
});
export type Charges = z.infer<typeof chargesSchema>;

const prepMinutes = wholeNumber(1, 600).describe('From accepting an order to its `dueAt`.');

const storeSettings = z.object({
  name,
  timeZone,
  currency,
  capacity: wholeNumber(1, LIMITS.capacity),
  hours: hoursSchema,
  queueNotifyAhead: wholeNumber(0, 50),
});

const pauseCovers = z.array(z.enum(PAUSABLE)).min(1).max(PAUSABLE.length);
export const pauseSchema = z.object({
  minutes: z.literal(PAUSE_MINUTES),
  covers: pauseCovers.optional().describe('All three when it is left out.'),
});

export const storeSchema = storeSettings
  .extend({
    id,
    services: servicesSchema,
    charges: chargesSchema,
    prepMinutes,
    queueCode: z.string(),
    pausedUntil: instant.nullable().describe('A pause lasts while this is ahead.'),
    pauseCovers: pauseCovers.describe('What customers cannot ask for during the pause.'),
    createdAt: instant,
    version: z.int(),
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;

export const newStoreSchema = storeSettings.partial({ currency: true, queueNotifyAhead: true });
export const storeChangeSchema = storeSettings
  .extend({ services: servicesSchema.partial(), charges: chargesSchema.partial(), prepMinutes })
  .partial();

export const storeStatusSchema = z
  .object({
    now: instant,
    today: date,
    serviceDate: date.describe('Stays on the date of an evening that runs past midnight.'),
    open: z.boolean().describe('By hours and holidays alone; see also services and pausedUntil.'),
    closedReason: z.enum(['holiday', 'outside_hours']).nullable(),
    closesAt: instant.nullable().describe('Null while closed, or with no closing within a week.'),
    nextOpenAt: instant.nullable().describe('Null while open, or with no opening in sight.'),
    offsets: z
      .array(z.object({ from: instant, minutes: z.int() }))
      .describe("The zone's UTC offsets, in time order, from the store's start to two years on."),
  })
  .meta({ id: 'StoreStatus' });
export type StoreStatus = z.infer<typeof storeStatusSchema>;

const holidayFields = z.object({ startDate: date, endDate: date, note });
export const holidaySchema = storeRecord.extend(holidayFields.shape).meta({ id: 'Holiday' });
export type Holiday = z.infer<typeof holidaySchema>;

export const ENDS_TOO_EARLY = 'The end date is before the start date.';
export const newHolidaySchema = holidayFields
  .partial({ note: true })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: ENDS_TOO_EARLY,
  });
export const holidayChangeSchema = holidayFields.partial();
