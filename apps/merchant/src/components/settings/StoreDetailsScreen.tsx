import { countOf, storeSchema, type Store } from '@roq/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTimeZoneImpact } from '@/api/settings';
import { useStore } from '@/api/store';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { typedCount } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { NameAndSeats } from '@/components/store/NameAndSeats';
import { CurrencyField, TimeZoneField } from '@/components/store/RegionFields';
import { confirm } from '@/components/ui';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { CustomerAppCodes } from './CustomerAppCodes';

const schema = storeSchema
  .pick({ name: true, timeZone: true, currency: true })
  .extend({ capacity: typedCount(storeSchema.shape.capacity) });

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
  const impact = useTimeZoneImpact();
  const editor = useEditor({
    update: api.stores.update,
    saves: 'store',
    record: store,
    schema,
    valuesOf: ({ name, timeZone, currency, capacity }: Store = store) => ({
      name,
      timeZone,
      currency,
      capacity: String(capacity),
    }),
    describe: () => ({
      name: 'The name',
      timeZone: 'The time zone',
      currency: 'The currency',
      capacity: 'The number of seats',
    }),
    prepare: async (edited) => {
      if (edited.timeZone !== store.timeZone) {
        const shift = await impact.run(edited.timeZone);
        if (!shift || !(await confirmZone(shift.bookings))) return undefined;
      }
      const agreed = edited.currency === store.currency || (await confirmCurrency(edited.currency));
      return agreed ? edited : undefined;
    },
    refusals: { currency_fixed: 'currency', prices_do_not_fit: 'currency' },
    onSaved: () => toast.success('Store details saved'),
  });
  const { control } = editor;

  return (
    <EditorScreen editor={editor} title="Store details" back="/settings">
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
        render={({ field: { value, onChange }, fieldState }) => (
          <CurrencyField
            value={value}
            onChange={onChange}
            hint="It cannot be changed after the first order or spend."
            error={fieldState.error?.message}
          />
        )}
      />
      <CustomerAppCodes />
    </EditorScreen>
  );
}
