import { zodResolver } from '@hookform/resolvers/zod';
import { countOf, storeSchema, type ErrorCode } from '@roq/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTimeZoneImpact } from '@/api/settings';
import { useStore } from '@/api/store';
import { useUpdateStore } from '@/api/storeActions';
import { changesTo } from '@/components/forms/changes';
import { typedCount } from '@/components/forms/typedNumbers';
import { useLeaveEditor } from '@/components/forms/useLeaveEditor';
import { NameAndSeats } from '@/components/store/NameAndSeats';
import { CurrencyField, TimeZoneField } from '@/components/store/RegionFields';
import { Button, confirm, Screen } from '@/components/ui';
import { toast } from '@/lib/toast';
import { CustomerAppCodes } from './CustomerAppCodes';

const schema = storeSchema
  .pick({ name: true, timeZone: true, currency: true })
  .extend({ capacity: typedCount(storeSchema.shape.capacity) });

const CURRENCY_REFUSALS: unknown[] = ['currency_fixed', 'prices_do_not_fit'] satisfies ErrorCode[];

function confirmZone(bookings: number): Promise<boolean> {
  const shifted =
    bookings === 0
      ? 'No future booking is affected.'
      : `${countOf(bookings, 'future booking')} would show at another hour.`;
  return confirm({
    title: 'Change the time zone?',
    message: `${shifted} Opening hours and holidays follow the new zone.`,
    confirmLabel: 'Change',
  });
}

function confirmCurrency(currency: string): Promise<boolean> {
  return confirm({
    title: `Change the currency to ${currency}?`,
    message: 'Every price keeps its number, with no exchange rate. Check the menu afterwards.',
    confirmLabel: 'Change',
  });
}

export function StoreDetailsScreen(): ReactElement {
  const store = useStore();
  const update = useUpdateStore();
  const impact = useTimeZoneImpact();
  const { name, timeZone, currency } = store;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    values: { name, timeZone, currency, capacity: String(store.capacity) },
    resetOptions: { keepDirtyValues: true },
  });
  const { leave } = useLeaveEditor(formState.isDirty, '/settings');

  const save = handleSubmit(async (edited) => {
    const { changes } = changesTo(store, edited);
    if (changes.timeZone) {
      const shift = await impact.run(changes.timeZone);
      if (!shift || !(await confirmZone(shift.bookings))) return;
    }
    if (changes.currency && !(await confirmCurrency(changes.currency))) return;
    if (!(await update.run(changes))) return;
    toast.success('Store details saved');
    leave();
  });

  return (
    <Screen
      title="Store details"
      back="/settings"
      footer={
        <Button
          large
          label="Save"
          loading={update.pending || impact.pending}
          disabled={update.disabled}
          onPress={save}
        />
      }
    >
      <NameAndSeats
        control={control}
        seatsHint="Accepting more guests than this for a day brings a warning."
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field: { value, onChange } }) => (
          <CurrencyField
            value={value}
            onChange={onChange}
            hint="It cannot be changed after the first order or spend."
            error={
              CURRENCY_REFUSALS.includes(update.error?.code) && value !== currency
                ? update.error?.message
                : undefined
            }
          />
        )}
      />
      <CustomerAppCodes />
    </Screen>
  );
}
