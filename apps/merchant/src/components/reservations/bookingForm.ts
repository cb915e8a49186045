import {
  fields,
  HOUR,
  instantOf,
  isoOf,
  localTime,
  minutesOf,
  type BookingFields,
  type Reservation,
  type Zone,
} from '@roq/domain';
import { z } from 'zod';
import { orNothing } from '@/components/forms/typedNumbers';

const typedBooking = z.object({
  name: fields.name,
  partySize: fields.partySize,
  date: fields.date,
  time: z.string().regex(/^\d\d:\d\d$/, 'Choose a time.'),
  phone: orNothing(fields.phone),
  note: fields.note,
  tableId: z.string().nullable(),
});
export type BookingValues = z.input<typeof typedBooking>;

const USUAL_TIME = '19:00';

export function instantIn(
  { date, time }: Pick<BookingValues, 'date' | 'time'>,
  zone: Zone,
): number {
  return instantOf(date, minutesOf(time), zone);
}

/** A new booking starts on the day that is shown, at dinner time or the next full hour after it. */
export function firstGuess(date: string, zone: Zone, now: number): number {
  const nextHour = now + HOUR - (localTime(now, zone).valueOf() % HOUR);
  return Math.max(instantIn({ date, time: USUAL_TIME }, zone), nextHour);
}

export function bookingValues(
  booking: Reservation | undefined,
  at: number,
  zone: Zone,
): BookingValues {
  const when = localTime(booking?.at ?? at, zone);
  return {
    name: booking?.name ?? '',
    partySize: booking?.partySize ?? 2,
    date: when.format('YYYY-MM-DD'),
    time: when.format('HH:mm'),
    phone: booking?.phone ?? '',
    note: booking?.note ?? '',
    tableId: booking?.tableId ?? null,
  };
}

/** A time that was not touched stays exactly as it is, also once it has passed. */
export function bookingForm(
  booking: Reservation | undefined,
  zone: Zone,
  now: () => number,
): z.ZodType<BookingFields, BookingValues> {
  return typedBooking.transform(({ date, time, ...rest }, context) => {
    const kept = booking && localTime(booking.at, zone).format('YYYY-MM-DDHH:mm') === date + time;
    const at = instantIn({ date, time }, zone);
    if (!kept && at < now())
      context.addIssue({ code: 'custom', path: ['time'], message: 'That time has passed.' });
    return { ...rest, at: kept ? booking.at : isoOf(at) };
  });
}
