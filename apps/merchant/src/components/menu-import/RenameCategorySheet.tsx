import { fields } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '@/components/ui';

interface RenameCategorySheetProps {
  name: string;
  /** Each answers with why it could not be done. */
  onSave: (name: string) => string | undefined;
  /** The row of the file that was read as this category. */
  heading?: { row: number; asDish: () => string | undefined };
  onClose: () => void;
}

export function RenameCategorySheet({
  name,
  onSave,
  heading,
  onClose,
}: RenameCategorySheetProps): ReactElement {
  const [typed, setTyped] = useState(name);
  const [error, setError] = useState<string>();

  function save(): void {
    const parsed = fields.name.safeParse(typed);
    setError(parsed.success ? onSave(parsed.data) : parsed.error.issues[0]?.message);
  }

  return (
    <Sheet
      title="Rename category"
      dirty={typed !== name}
      onClose={onClose}
      footer={<Button large label="Rename" onPress={save} />}
    >
      <TextField
        label="Category name"
        value={typed}
        error={error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {heading && (
        <Button
          variant="text"
          label={`Row ${heading.row} is a dish, not a category`}
          onPress={() => setError(heading.asDish())}
        />
      )}
    </Sheet>
  );
}
