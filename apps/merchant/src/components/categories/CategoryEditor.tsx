import { zodResolver } from '@hookform/resolvers/zod';
import { countOf, fields, whyNameIsTaken, type Category } from '@roq/domain';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { useDeleteCategory, useSaveCategory } from '@/api/menu';
import { Button, confirm, FormField, Row, Sheet, Text } from '@/components/ui';

interface CategoryEditorProps {
  /** Left out for a new one. */
  category?: Category & { dishCount: number };
  others: Category[];
  onClose: () => void;
}

export function CategoryEditor({ category, others, onClose }: CategoryEditorProps): ReactElement {
  const save = useSaveCategory(category?.id);
  const remove = useDeleteCategory();
  const unused = fields.name.superRefine((name, context) => {
    const why = whyNameIsTaken(name, others);
    if (why) context.addIssue(why);
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { name: category?.name ?? '' },
    resolver: zodResolver(z.object({ name: unused })),
  });
  const { isDirty } = useFormState({ control });

  const submit = handleSubmit(async ({ name }) => {
    if (name === category?.name || (await save.run(name))) onClose();
  });

  async function askToDelete({ id, name }: Category): Promise<void> {
    const question = { title: `Delete ${name}?`, confirmLabel: 'Delete', destructive: true };
    if ((await confirm(question)) && (await remove.run(id))) onClose();
  }

  return (
    <Sheet
      title={category ? 'Edit category' : 'New category'}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Row wrap>
          {category && (
            <Button
              large
              variant="danger"
              label="Delete category"
              disabled={category.dishCount > 0 || remove.disabled}
              onPress={() => askToDelete(category)}
            />
          )}
          <Button
            large
            grow
            label="Save"
            loading={save.pending}
            disabled={save.disabled}
            onPress={submit}
          />
        </Row>
      }
    >
      <FormField
        control={control}
        name="name"
        label="Category name"
        autoFocus={!category}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {category && category.dishCount > 0 && (
        <Text variant="caption" tone="quiet">
          To delete this category, first move or delete its{' '}
          {countOf(category.dishCount, 'dish', 'dishes')}.
        </Text>
      )}
    </Sheet>
  );
}
