import { countOf, formatDate, newHolidaySchema, type Holiday } from '@roq/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useBookingsDuring } from '@/api/settings';
import { useToday } from '@/api/time';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { Banner, DateField, FormField, Row, Text } from '@/components/ui';
import { api } from '@/sync/client';
import { whatDeletingDoes } from './holidayWords';

interface HolidaySheetProps {
  /** Null adds one. */
  id: string | null;
  holidays: Holiday[];
  onClose: () => void;
}

export function HolidaySheet({ id, holidays, onClose }: HolidaySheetProps): ReactElement {
  const today = useToday();
  const holiday = holidays.find((each) => each.id === id);
  const editor = useEditor({
    create: api.holidays.create,
    update: api.holidays.update,
    remove: api.holidays.remove,
    saves: 'holiday',
    record: holiday,
    schema: newHolidaySchema,
    valuesOf: (seen?: Holiday) => ({
      startDate: seen?.startDate ?? today,
      endDate: seen?.endDate ?? today,
      note: seen?.note ?? '',
    }),
    describe: ({ startDate, endDate }) => ({
      startDate: ['The first day', formatDate(startDate)],
      endDate: ['The last day', formatDate(endDate)],
      note: 'The note',
    }),
  });
  const { control, form, values } = editor;
  const bookings = useBookingsDuring(values);

  // The last day follows the first until it has been given a later date of its own.
  function moveStart(date: string): void {
    const { startDate, endDate } = values;
    if (endDate === startDate || endDate < date) form.setValue('endDate', date);
    form.setValue('startDate', date);
  }

  function askToDelete(doomed: Holiday): Promise<void> {
    const others = holidays.filter((each) => each !== doomed);
    return editor.askToDelete('Delete this holiday?', whatDeletingDoes(doomed, others));
  }

  return (
    <EditorSheet
      editor={editor}
      title={id ? 'Edit the holiday' : 'Add a holiday'}
      action={{ label: id ? 'Save' : 'Add' }}
      onClose={onClose}
    >
      <Row wrap align="flex-start">
        {(['startDate', 'endDate'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateField
                grow
                label={name === 'startDate' ? 'First day' : 'Last day'}
                value={field.value}
                error={fieldState.error?.message}
                onChange={name === 'startDate' ? moveStart : field.onChange}
              />
            )}
          />
        ))}
      </Row>
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        onSubmitEditing={editor.save}
      />
      <Text variant="caption" tone="quiet">
        You are closed on both days and all between.
      </Text>
      {bookings ? (
        <Banner
          icon={CalendarDays}
          tone="accent"
          title={`${countOf(bookings, 'booking falls', 'bookings fall')} on these days`}
          detail="A holiday cancels none. Cancel them under Reservations, so that the guests are told."
        />
      ) : null}
      {holiday && <DeleteButton label="Delete this holiday" onPress={() => askToDelete(holiday)} />}
    </EditorSheet>
  );
}
