import { useRef, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useOptionGroups } from '@/api/lists';
import { useMoney } from '@/api/store';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { PhotoField } from '@/components/photos/PhotoField';
import { PhotoRetry } from '@/components/photos/PhotoRetry';
import { Button, FormField, moneyInput, Row } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { CategoryChoice, ChannelChoice, OptionGroupChoice } from './DishChoices';
import { useDishEditor, type DishContext } from './useDishEditor';

interface DishEditorProps extends DishContext {
  /** Replaces this editor with a blank one, before it would leave the screen. */
  onAddAnother: (categoryId: string) => void;
}

export function DishEditor({ onAddAnother, ...context }: DishEditorProps): ReactElement {
  const { dish, categories } = context;
  const { currency } = useMoney();
  const groups = useOptionGroups().data;
  const [resizing, setResizing] = useState(false);
  const offline = useOffline();
  const addingAnother = useRef(false);
  const editor = useDishEditor(context, groups, ({ categoryId }) => {
    if (addingAnother.current) onAddAnother(categoryId);
  });
  const { form, control, values } = editor;
  const { errors } = useFormState({ control });
  const setPhoto = (photo: string | null): void => form.setValue('photoUrl', photo);

  async function saveAndAddAnother(): Promise<void> {
    addingAnother.current = true;
    await editor.save();
    addingAnother.current = false;
  }

  return (
    <EditorScreen
      editor={editor}
      title={editor.known ? 'Edit dish' : 'New dish'}
      back="/menu"
      action={{ loading: resizing }}
      otherAction={
        !editor.known && (
          <Button
            variant="outline"
            label="Save and add another"
            loading={editor.locked || resizing}
            disabled={offline}
            onPress={saveAndAddAnother}
          />
        )
      }
      // A wrong text field takes the focus and scrolls into view. These two cannot.
      error={(errors.channels ?? errors.optionGroupIds)?.message}
    >
      <FormField control={control} name="name" label="Name" autoFocus={!dish} />
      <Row wrap align="flex-start" gap="md">
        <FormField
          {...moneyInput(currency)}
          control={control}
          name="priceCents"
          label="Price"
          grow
        />
        <FormField
          control={control}
          name="stock"
          label="Portions left"
          placeholder="Not counted"
          inputMode="numeric"
          mono
          grow
        />
      </Row>
      <CategoryChoice control={control} categories={categories} />
      <PhotoField value={values.photoUrl} onChange={setPhoto} onBusy={setResizing} />
      {dish && <PhotoRetry owner="menuItem" record={dish} name={dish.name} flush />}
      <FormField control={control} name="description" label="Description" multiline />
      <ChannelChoice control={control} />
      <OptionGroupChoice control={control} groups={groups ?? []} />
      {dish && (
        <DeleteButton
          label="Delete dish"
          onPress={() =>
            editor.askToDelete(
              `Delete ${dish.name}?`,
              'Orders that already hold it stay as they are.',
            )
          }
        />
      )}
    </EditorScreen>
  );
}
