import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useOptionGroups } from '@/api/lists';
import { useMoney } from '@/api/store';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { PhotoField } from '@/components/photos/PhotoField';
import { PhotoRetry } from '@/components/photos/PhotoRetry';
import { FormField, moneyInput, Row } from '@/components/ui';
import { CategoryChoice, ChannelChoice, OptionGroupChoice } from './DishChoices';
import { useDishEditor, type DishContext } from './useDishEditor';

export function DishEditor(context: DishContext): ReactElement {
  const { dish, categories } = context;
  const { currency } = useMoney();
  const groups = useOptionGroups().data;
  const [resizing, setResizing] = useState(false);
  const editor = useDishEditor(context, groups);
  const { form, control, values } = editor;
  const { errors } = useFormState({ control });
  const setPhoto = (photo: string | null): void => form.setValue('photoUrl', photo);

  return (
    <EditorScreen
      editor={editor}
      title={editor.known ? 'Edit dish' : 'New dish'}
      back="/menu"
      action={{ loading: resizing }}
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
