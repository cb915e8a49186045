import { countOf, fields, tableLabel, tableNames, tableRangeSchema, type Table } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { typedCount } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, Row, Segments } from '@/components/ui';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';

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
  const one = useEditor({
    saves: 'table',
    schema: tableNameForm,
    valuesOf: (table?: Table) => ({ name: table?.name ?? '' }),
    create: api.tables.create,
    update: ({ params, body }) => api.tables.update({ params, body: { name: '', ...body } }),
    refusals: { name_taken: 'name' },
  });
  const range = useEditor({
    create: api.tables.createRange,
    saves: 'table',
    schema: rangeForm,
    valuesOf: () => ({ prefix: '', from: '1', to: '' }),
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
        <FormField
          key="name"
          control={one.control}
          name="name"
          label="Name or number"
          onSubmitEditing={one.save}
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
        </>
      )}
    </EditorSheet>
  );
}
