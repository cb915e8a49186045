import { amountText, storeSchema, type Store } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from '@/api/store';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { typedCount, typedPercent, typedPrice } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, moneyInput, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';

const PERCENT_INPUT = { mono: true, inputMode: 'decimal', selectTextOnFocus: true } as const;

export function ChargesScreen(): ReactElement {
  const store = useStore();
  const { currency } = store;
  const editor = useEditor({
    update: api.stores.update,
    saves: 'store',
    record: store,
    schema: z
      .object({
        taxPercent: typedPercent,
        servicePercent: typedPercent,
        deliveryFeeCents: typedPrice(currency, 0),
        prepMinutes: typedCount(storeSchema.shape.prepMinutes),
      })
      .transform(({ prepMinutes, ...charges }) => ({ charges, prepMinutes })),
    valuesOf: ({ charges, prepMinutes }: Store = store) => ({
      taxPercent: String(charges.taxPercent),
      servicePercent: String(charges.servicePercent),
      deliveryFeeCents: amountText(charges.deliveryFeeCents, currency),
      prepMinutes: String(prepMinutes),
    }),
    describe: () => ({
      taxPercent: 'The tax',
      servicePercent: 'The service charge',
      deliveryFeeCents: 'The delivery fee',
      prepMinutes: 'The preparation time',
    }),
    onSaved: () => toast.success('Charges saved'),
  });
  const { control } = editor;

  return (
    <EditorScreen editor={editor} title="Charges and timing" back="/settings">
      <Text tone="quiet">A bill that is already open keeps the rates that it began with.</Text>
      <FormField
        {...PERCENT_INPUT}
        control={control}
        name="taxPercent"
        label="Tax, in percent"
        hint="Added to everything else. Leave it at 0 if your prices include tax."
      />
      <FormField
        {...PERCENT_INPUT}
        control={control}
        name="servicePercent"
        label="Service charge, in percent"
        hint="Added to dine-in bills, after any discount."
      />
      <FormField
        {...moneyInput(currency)}
        control={control}
        name="deliveryFeeCents"
        label="Delivery fee"
        hint="Added once to each delivery."
      />
      <FormField
        mono
        selectTextOnFocus
        inputMode="numeric"
        control={control}
        name="prepMinutes"
        label="Preparation time, in minutes"
        hint="An order is due this long after it is accepted, and the customer is told so."
      />
    </EditorScreen>
  );
}
