import { countOf, fields, type Category } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, Text } from '@/components/ui';
import { api } from '@/sync/client';

const schema = z.object({ name: fields.name });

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
    valuesOf: (saved) => ({ name: saved?.name ?? '' }),
    describe: () => ({ name: 'The name' }),
    refusals: { name_taken: 'name' },
  });

  return (
    <EditorSheet
      editor={editor}
      title={editor.known ? 'Edit category' : 'New category'}
      onClose={onClose}
    >
      <FormField
        control={editor.control}
        name="name"
        label="Category name"
        autoFocus={!category}
        enterKeyHint="done"
        onSubmitEditing={editor.save}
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
