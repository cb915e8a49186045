import { zodResolver } from '@hookform/resolvers/zod';
import { newHolidaySchema } from '@roq/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useAddHoliday } from '@/api/settings';
import { useToday } from '@/api/time';
import { Button, DateField, FormField, Row, Sheet, Text } from '@/components/ui';

export function HolidaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const add = useAddHoliday();
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(newHolidaySchema),
    defaultValues: { startDate: today, endDate: today, note: '' },
  });
  const save = handleSubmit(async (holiday) => {
    if (await add.run(holiday)) onClose();
  });

  // The last day follows the first until it has been given a later date of its own.
  function moveStart(date: string): void {
    const { startDate, endDate } = getValues();
    if (endDate === startDate || endDate < date) setValue('endDate', date);
    setValue('startDate', date, { shouldDirty: true });
  }

  return (
    <Sheet
      title="Add a holiday"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <Button large label="Add" loading={add.pending} disabled={add.disabled} onPress={save} />
      }
    >
      <Row wrap align="flex-start">
        <Controller
          control={control}
          name="startDate"
          render={({ field, fieldState }) => (
            <DateField
              grow
              label="First day"
              value={field.value}
              error={fieldState.error?.message}
              onChange={moveStart}
            />
          )}
        />
        <Controller
          control={control}
          name="endDate"
          render={({ field, fieldState }) => (
            <DateField
              grow
              label="Last day"
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Row>
      <FormField control={control} name="note" label="Note (optional)" onSubmitEditing={save} />
      <Text variant="caption" tone="quiet">
        You are closed on both days and all between. Reservations already made for them stay.
      </Text>
    </Sheet>
  );
}
