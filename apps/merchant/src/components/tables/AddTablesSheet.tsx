import { zodResolver } from '@hookform/resolvers/zod';
import { countOf, fields, tableLabel, tableNames, tableRangeSchema } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { isNameTaken, useAddTable, useAddTableRange } from '@/api/tables';
import { typedCount } from '@/components/forms/typedNumbers';
import { Button, FormField, Row, Segments, Sheet } from '@/components/ui';
import { toast } from '@/lib/toast';

const WAYS = [
  { value: 'range', label: 'Numbered range' },
  { value: 'one', label: 'One table' },
] as const;

export const tableNameForm = z.object({ name: fields.name });

const rangeForm = z
  .object({
    prefix: z.string().optional(),
    from: typedCount(tableRangeSchema.shape.from),
    to: typedCount(tableRangeSchema.shape.to),
  })
  .pipe(tableRangeSchema);

export function AddTablesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('range');
  const addOne = useAddTable();
  const addRange = useAddTableRange();
  const one = useForm({ resolver: zodResolver(tableNameForm), defaultValues: { name: '' } });
  const range = useForm({
    resolver: zodResolver(rangeForm),
    defaultValues: { prefix: '', from: '1', to: '' },
  });
  const typedRange = rangeForm.safeParse(useWatch({ control: range.control })).data;
  const names = typedRange ? tableNames(typedRange).map(tableLabel) : [];

  const saveOne = one.handleSubmit(async ({ name }) => {
    if (await addOne.run(name)) onClose();
  });
  const saveRange = range.handleSubmit(async (body) => {
    const added = (await addRange.run(body))?.items.length;
    if (added === undefined) return;
    const skipped = tableNames(body).length - added;
    toast.success(`${countOf(added, 'table')} added`, {
      detail: skipped > 0 ? `${skipped} existed already.` : undefined,
    });
    onClose();
  });

  const action = way === 'one' ? addOne : addRange;
  return (
    <Sheet
      title="Add tables"
      onClose={onClose}
      dirty={(way === 'one' ? one : range).formState.isDirty}
      footer={
        <Button
          large
          label={way === 'range' && typedRange ? `Add ${countOf(names.length, 'table')}` : 'Add'}
          loading={action.pending}
          disabled={action.disabled}
          onPress={way === 'one' ? saveOne : saveRange}
        />
      }
    >
      <Segments label="How many" options={WAYS} value={way} onChange={setWay} />
      {way === 'one' ? (
        <FormField
          key="name"
          control={one.control}
          name="name"
          label="Name or number"
          error={isNameTaken(addOne.error) ? addOne.error?.message : undefined}
          onSubmitEditing={saveOne}
        />
      ) : (
        <>
          <Row wrap align="flex-start">
            <FormField
              grow
              mono
              control={range.control}
              name="from"
              label="First number"
              inputMode="numeric"
            />
            <FormField
              grow
              mono
              control={range.control}
              name="to"
              label="Last number"
              inputMode="numeric"
              onSubmitEditing={saveRange}
            />
          </Row>
          <FormField
            control={range.control}
            name="prefix"
            label="Area (optional)"
            placeholder="Patio"
            hint={names.length > 1 ? `${names[0]} to ${names.at(-1)}` : names[0]}
          />
        </>
      )}
    </Sheet>
  );
}
