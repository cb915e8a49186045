import { countOf, fields, tableLabel, tableNames, tableRangeSchema, type Table } from '@roq/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useTables } from '@/api/lists';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { orNothing, typedCount } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, Row, Segments } from '@/components/ui';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';

const WAYS = [
  { value: 'range', label: 'Numbered range' },
  { value: 'one', label: 'One table' },
] as const;

const seats = orNothing(typedCount(fields.partySize));

export const tableForm = z.object({ name: fields.name, seats });

export function tableValues(table?: Table): z.input<typeof tableForm> {
  return { name: table?.name ?? '', seats: String(table?.seats ?? '') };
}

export const SEATS_FIELD = {
  name: 'seats',
  label: 'Seats (optional)',
  hint: 'With seats, the queue offers each table to the party that it suits.',
  mono: true,
  inputMode: 'numeric',
} as const;

const rangeForm = z
  .object({
    prefix: z.string().optional(),
    from: typedCount(tableRangeSchema.shape.from),
    to: typedCount(tableRangeSchema.shape.to),
    seats: seats.optional(),
  })
  .pipe(tableRangeSchema);

function nextNumber(tables: Table[]): number {
  return Math.max(0, ...tables.map(({ name }) => (/^\d{1,3}$/.test(name) ? Number(name) : 0))) + 1;
}

export function AddTablesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('range');
  const [firstNumber] = useState(useTables(nextNumber).data ?? 1);
  const one = useEditor({
    saves: 'table',
    schema: tableForm,
    valuesOf: tableValues,
    create: api.tables.create,
    update: api.tables.update,
    refusals: { name_taken: 'name' },
  });
  const range = useEditor({
    create: api.tables.createRange,
    saves: 'table',
    schema: rangeForm,
    valuesOf: () => ({ prefix: '', from: String(firstNumber), to: '', seats: '' }),
    onSaved: ({ items }, asked) => {
      const skipped = tableNames(asked).length - items.length;
      toast.success(`${countOf(items.length, 'table')} added`, {
        detail: skipped > 0 ? `${skipped} existed already.` : undefined,
      });
    },
  });
  const typedRange = rangeForm.safeParse(range.values).data;
  const names = typedRange ? tableNames(typedRange).map(tableLabel) : [];
  const label = way === 'range' && typedRange ? `Add ${countOf(names.length, 'table')}` : 'Add';

  return (
    <EditorSheet
      editor={way === 'one' ? one : range}
      title="Add tables"
      action={{ label }}
      onClose={onClose}
    >
      <Segments label="How many" options={WAYS} value={way} onChange={setWay} />
      {way === 'one' ? (
        <Fragment key="one">
          <FormField
            control={one.control}
            name="name"
            label="Name or number"
            onSubmitEditing={one.save}
          />
          <FormField control={one.control} {...SEATS_FIELD} />
        </Fragment>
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
              onSubmitEditing={range.save}
            />
          </Row>
          <FormField
            control={range.control}
            name="prefix"
            label="Area (optional)"
            placeholder="Patio"
            hint={names.length > 1 ? `${names[0]} to ${names.at(-1)}` : names[0]}
          />
          <FormField control={range.control} {...SEATS_FIELD} />
        </>
      )}
    </EditorSheet>
  );
}
