import type { Category, MenuItem } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useOptionGroups } from '@/api/lists';
import { useDeleteDish } from '@/api/menu';
import { useMoney } from '@/api/store';
import { DeletedElsewhere } from '@/components/forms/DeletedElsewhere';
import { SaveOrSettle } from '@/components/forms/SaveOrSettle';
import { useLeaveEditor } from '@/components/forms/useLeaveEditor';
import { useSharedForm } from '@/components/forms/useSharedForm';
import { PhotoField } from '@/components/photos/PhotoField';
import { PhotoRetry } from '@/components/photos/PhotoRetry';
import { Button, confirm, FormField, moneyInput, Row, Screen } from '@/components/ui';
import { toast } from '@/lib/toast';
import { CategoryChoice, ChannelChoice, OptionGroupChoice } from './DishChoices';
import { blankDish, describeDishField, dishFormSchema, dishValues } from './dishForm';
import { useSaveDish } from './useSaveDish';

interface DishEditorProps {
  dish: MenuItem | undefined;
  deleted: boolean;
  categories: Category[];
  startIn: string | undefined;
}

export function DishEditor({ dish, deleted, categories, startIn }: DishEditorProps): ReactElement {
  const { currency } = useMoney();
  const groups = useOptionGroups().data ?? [];
  const [blank] = useState(() => blankDish(startIn ?? categories[0]?.id));
  const [resizing, setResizing] = useState(false);
  const { form, values, dirty, saving, clashes } = useSharedForm(
    dish ? dishValues(dish, currency) : blank,
    dishFormSchema(currency),
  );
  const { control } = form;
  const setPhoto = (photo: string | null): void => form.setValue('photoUrl', photo);
  const { left, leave } = useLeaveEditor(dirty, '/menu');
  const saveDish = useSaveDish(deleted ? undefined : dish, categories, setPhoto);
  const remove = useDeleteDish();

  const save = form.handleSubmit(
    async (entry) => {
      if (await saveDish(entry)) leave();
    },
    ({ channels, optionGroupIds }) => {
      // A wrong text field takes the focus and scrolls into view. These two cannot.
      const message = (channels ?? optionGroupIds)?.message;
      if (message) toast.error(message);
    },
  );

  async function askToDelete({ id, name }: MenuItem): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: 'Orders that already hold it stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed || !(await remove.run(id))) return;
    toast.success(`${name} was deleted`);
    leave();
  }

  return (
    <Screen
      title={dish ? 'Edit dish' : 'New dish'}
      back="/menu"
      toolbar={deleted && !left && !remove.pending && <DeletedElsewhere what="dish" />}
      footer={
        <SaveOrSettle
          clashes={clashes}
          describe={(field, theirs) => describeDishField(field, theirs, [...categories, ...groups])}
          busy={saving || resizing || left}
          onSave={save}
        />
      }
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
      {dish && <PhotoRetry owner="menuItem" id={dish.id} name={dish.name} flush />}
      <FormField control={control} name="description" label="Description" multiline />
      <ChannelChoice control={control} />
      <OptionGroupChoice control={control} groups={groups} />
      {dish && !deleted && (
        <Button
          variant="danger"
          label="Delete dish"
          disabled={remove.disabled || saving}
          onPress={() => askToDelete(dish)}
        />
      )}
    </Screen>
  );
}
