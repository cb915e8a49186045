import { zodResolver } from '@hookform/resolvers/zod';
import { newStoreSchema } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useCreateStore } from '@/api/storeActions';
import { typedCount } from '@/components/forms/typedNumbers';
import { HoursEditor } from '@/components/store/HoursEditor';
import { NameAndSeats } from '@/components/store/NameAndSeats';
import { CurrencyField, TimeZoneField } from '@/components/store/RegionFields';
import { MONDAY_FIRST, USUAL_SPAN, withSpans } from '@/components/store/weeklyHours';
import { Button } from '@/components/ui';
import { guessCurrency, guessTimeZone } from '@/device/region';
import { toast } from '@/lib/toast';
import { EntryPage } from './EntryPage';
import { NoStoreNotices } from './NoStoreNotices';
import { SignedInAs } from './SignedInAs';

const schema = newStoreSchema.required({ currency: true }).extend({
  capacity: typedCount(newStoreSchema.shape.capacity),
});

/** `onBack` leads to the invites that were passed over. */
export function CreateStoreForm({ onBack }: { onBack?: () => void }): ReactElement {
  const createStore = useCreateStore();
  const [timeZone] = useState(guessTimeZone);
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: '',
      capacity: '',
      hours: withSpans([], MONDAY_FIRST, [USUAL_SPAN]),
      timeZone,
      currency: guessCurrency(timeZone),
    },
  });
  const create = handleSubmit(
    (store) => createStore.run(store),
    // The hours may be scrolled out of view, and have no one field to focus.
    ({ hours }) => hours?.message && toast.error(hours.message),
  );

  /** The currency follows the zone until it has been picked by hand. */
  function moveTo(zone: string): void {
    const guessed = getValues('currency') === guessCurrency(getValues('timeZone'));
    if (guessed) setValue('currency', guessCurrency(zone));
    setValue('timeZone', zone);
  }

  return (
    <EntryPage
      title="Create your store"
      lead={
        onBack
          ? undefined
          : 'Joining a team instead? Ask its owner to invite you, and the invite will show here.'
      }
      footer={
        <Button
          large
          label="Create store"
          loading={createStore.pending}
          disabled={createStore.disabled}
          onPress={create}
        />
      }
    >
      <NoStoreNotices />
      {onBack && <Button variant="outline" label="Back to my invite" onPress={onBack} />}
      <NameAndSeats
        control={control}
        seatsHint="How many guests you can book for a day. With no seating, enter 1."
      />
      <Controller
        control={control}
        name="hours"
        render={({ field, fieldState }) => (
          <HoursEditor
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={moveTo} />}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField
            value={field.value}
            onChange={field.onChange}
            hint="This is fixed once you take your first order."
          />
        )}
      />
      <SignedInAs />
    </EntryPage>
  );
}
