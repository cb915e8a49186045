import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_STATION, fields, LIMITS } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/api/store';
import { typedPrice } from '@/components/forms/typedNumbers';
import { Button, Choice, Field, FormField, moneyInput, Row, Sheet, Stepper } from '@/components/ui';
import type { DraftLine } from './draft';
import type { LiveMenu } from './useLiveMenu';

interface OffMenuSheetProps {
  menu: LiveMenu;
  /** A charge, such as corkage, starts with no station. A dish must reach a cook. */
  prepared: boolean;
  onDone: (line: DraftLine) => void;
  onClose: () => void;
}

/** A line with a name and a price of its own. */
export function OffMenuSheet({ menu, prepared, onDone, onClose }: OffMenuSheetProps): ReactElement {
  const { currency } = useMoney();
  const named = [...new Set(menu.sections.flatMap(({ category }) => category.station ?? []))];
  const stations = named.length > 0 ? named : [DEFAULT_STATION];
  const [station, setStation] = useState(prepared ? stations[0] : null);
  const [qty, setQty] = useState(1);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: fields.name, price: typedPrice(currency) })),
    defaultValues: { name: '', price: '' },
  });
  const add = handleSubmit(({ name, price }) =>
    onDone({ itemId: null, name, quotedCents: price, qty, optionIds: [], note: '', station }),
  );

  return (
    <Sheet
      title="Not on the menu"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <Row wrap gap="md">
          <Stepper label="quantity" value={qty} min={1} max={LIMITS.qty} onChange={setQty} />
          <Button large grow label="Add" onPress={add} />
        </Row>
      }
    >
      <FormField control={control} name="name" label="Name" placeholder="Corkage" />
      <FormField
        {...moneyInput(currency)}
        control={control}
        name="price"
        label="Price"
        onSubmitEditing={() => add()}
      />
      <Field label="Made by">
        <Row wrap role="radiogroup" aria-label="Made by">
          {[...stations, null].map((each) => (
            <Choice
              key={each}
              role="radio"
              label={each ?? 'Needs no preparing'}
              selected={each === station}
              onPress={() => setStation(each)}
            />
          ))}
        </Row>
      </Field>
    </Sheet>
  );
}
