import { categorySchema, countOf, DEFAULT_STATION, type Category } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { HoursEditor } from '@/components/store/HoursEditor';
import { MONDAY_FIRST, weekWords, withSpans } from '@/components/store/weeklyHours';
import { FormField, RowGroup, SwitchRow, Text } from '@/components/ui';
import { api } from '@/sync/client';
import { StationChoice } from './StationChoice';

const schema = categorySchema.pick({ name: true, station: true, hours: true });
const LUNCH = withSpans([], MONDAY_FIRST, [{ open: '11:00', close: '15:00' }]);

interface CategoryEditorProps {
  /** Left out for a new one. */
  category?: Category;
  dishCount: number;
  onClose: () => void;
}

export function CategoryEditor({
  category,
  dishCount,
  onClose,
}: CategoryEditorProps): ReactElement {
  const editor = useEditor({
    ...api.categories,
    saves: 'category',
    record: category,
    schema,
    valuesOf: (saved) => ({
      name: saved?.name ?? '',
      station: saved ? saved.station : DEFAULT_STATION,
      hours: saved?.hours ?? null,
    }),
    describe: ({ station, hours }) => ({
      name: 'The name',
      station: ['The station', station ?? 'needs no preparing'],
      hours: ['When it is served', hours ? weekWords(hours) : 'whenever the store is open'],
    }),
    refusals: { name_taken: 'name' },
  });
  const { form, control, values } = editor;
  const { errors } = useFormState({ control });
  // So that switching the hours off and on again loses none of them.
  const [lastHours, setLastHours] = useState(LUNCH);
  const hoursError = schema.shape.hours.safeParse(values.hours).error?.issues[0]?.message;

  function limitHours(limited: boolean): void {
    if (values.hours) setLastHours(values.hours);
    form.setValue('hours', limited ? lastHours : null);
  }

  return (
    <EditorSheet
      editor={editor}
      title={editor.known ? 'Edit category' : 'New category'}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Category name"
        autoFocus={!category}
        enterKeyHint="done"
        onSubmitEditing={editor.save}
      />
      <RowGroup>
        <SwitchRow
          title="Only at certain hours"
          detail="Such as a lunch menu."
          value={values.hours !== null}
          onChange={limitHours}
        />
      </RowGroup>
      {values.hours && (
        <HoursEditor
          label="Served"
          value={values.hours}
          error={hoursError}
          onChange={(hours) => form.setValue('hours', hours)}
        />
      )}
      <StationChoice
        value={values.station}
        error={errors.station?.message}
        onChange={(station) =>
          form.setValue('station', station, { shouldValidate: !!errors.station })
        }
      />
      {category && (
        <DeleteButton
          label="Delete category"
          disabled={dishCount > 0}
          onPress={() => editor.askToDelete(`Delete ${category.name}?`)}
        />
      )}
      {dishCount > 0 && (
        <Text variant="caption" tone="quiet">
          To delete this category, first move or delete its {countOf(dishCount, 'dish', 'dishes')}.
        </Text>
      )}
    </EditorSheet>
  );
}
