import {
  exceedsCapacity,
  guestsAround,
  localDate,
  tableLabel,
  type BookingFields,
  type Reservation,
} from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTables } from '@/api/lists';
import { useReservationDay, useWhyClosedAt } from '@/api/reservations';
import { useStoreTime } from '@/api/time';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { GUEST_NAME, GUEST_PHONE } from '@/components/queue/partyFields';
import { PartySizePicker } from '@/components/queue/PartySizePicker';
import {
  Choice,
  confirm,
  DateField,
  Field,
  FormField,
  Row,
  Text,
  TimeField,
} from '@/components/ui';
import { serverNow } from '@/state/clock';
import { api } from '@/sync/client';
import { bookingForm, bookingValues, firstGuess, instantIn } from './bookingForm';
import { confirmOverCapacity } from './useReservationActions';

interface BookingSheetProps {
  /** Left out, it enters a booking that was made by phone. */
  reservation?: Reservation;
  shownDate: string;
  /** With the day that it is on. */
  onSaved: (date: string) => void;
  onClose: () => void;
}

export function BookingSheet(props: BookingSheetProps): ReactElement {
  const { reservation, shownDate, onSaved, onClose } = props;
  const { zone } = useStoreTime();
  const whyClosedAt = useWhyClosedAt();
  const tables = useTables().data ?? [];
  const [suggested] = useState(() => firstGuess(shownDate, zone, serverNow()));
  const editor = useEditor({
    saves: 'reservation',
    record: reservation,
    schema: bookingForm(reservation, zone, serverNow),
    valuesOf: (booking?: Reservation) => bookingValues(booking, suggested, zone),
    describe: ({ tableId }) => ({
      name: 'The name',
      partySize: 'The number of guests',
      date: 'The day',
      time: 'The time',
      phone: 'The phone number',
      note: 'The note',
      tableId: ['The table', tables.find(({ id }) => id === tableId)?.name ?? 'None'],
    }),
    prepare: (booking) => askFirst(booking),
    create: reservation ? undefined : api.reservations.create,
    update: api.reservations.update,
    refusals: { store_closed: 'date' },
    onSaved: ({ at }) => onSaved(localDate(Date.parse(at), zone)),
  });
  const { control, form, values } = editor;
  const day = useReservationDay(values.date).data;
  const others = day?.items.filter(({ id }) => id !== reservation?.id) ?? [];
  const own = day?.items.find(({ id, state }) => id === reservation?.id && state === 'accepted');
  const table = tables.find(({ id }) => id === values.tableId);

  async function askFirst(booking: BookingFields): Promise<BookingFields | undefined> {
    const closed = booking.at !== reservation?.at && whyClosedAt(booking.at);
    const question = { title: 'Book while closed?', confirmLabel: 'Book anyway' };
    if (closed && !(await confirm({ ...question, message: closed }))) return undefined;

    const partySize = booking.partySize - (own?.partySize ?? 0);
    const counts = reservation?.state !== 'pending' && partySize > 0;
    if (!day || !counts || !exceedsCapacity({ partySize }, day)) return booking;
    const warning = `That takes this day to ${day.bookedGuests + partySize} / ${day.capacity}.`;
    const agreed = await confirmOverCapacity(warning, 'Book anyway');
    return agreed ? { ...booking, overCapacity: true } : undefined;
  }

  return (
    <EditorSheet
      editor={editor}
      title={reservation ? 'Edit the booking' : 'New booking'}
      action={reservation ? undefined : { label: 'Book' }}
      onClose={onClose}
    >
      <FormField control={control} {...GUEST_NAME} label="Name" />
      <Row wrap align="flex-start">
        {(['date', 'time'] as const).map((name) => {
          const Picker = name === 'date' ? DateField : TimeField;
          return (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <Picker
                  grow
                  label={name === 'date' ? 'Day' : 'Time'}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          );
        })}
      </Row>
      <Text variant="label" tone="quiet" aria-live="polite">
        {day
          ? `${day.bookedGuests} / ${day.capacity} booked that day, ${guestsAround(others, instantIn(values, zone))} within an hour of it.`
          : ' '}
      </Text>
      <PartySizePicker
        label="Guests"
        value={values.partySize}
        onChange={(size) => form.setValue('partySize', size, { shouldDirty: true })}
      />
      <FormField control={control} {...GUEST_PHONE} />
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        hint={reservation?.customerId ? 'The customer can read this.' : undefined}
      />
      {tables.length > 0 && (
        <Field
          label="Table (optional)"
          hint={
            table?.seats && table.seats < values.partySize
              ? `${tableLabel(table.name)} has only ${table.seats} seats.`
              : undefined
          }
        >
          <Row wrap role="group" aria-label="Table">
            {tables.map(({ id, name, seats }) => (
              <Choice
                key={id}
                label={name}
                detail={seats ? `${seats} seats` : undefined}
                selected={id === values.tableId}
                onPress={() =>
                  form.setValue('tableId', id === values.tableId ? null : id, { shouldDirty: true })
                }
              />
            ))}
          </Row>
        </Field>
      )}
    </EditorSheet>
  );
}
