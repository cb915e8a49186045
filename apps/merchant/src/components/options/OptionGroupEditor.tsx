import { LIMITS, type OptionGroup } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useMenuItems } from '@/api/lists';
import { useDeleteOptionGroup, useSaveOptionGroup } from '@/api/menu';
import { useMoney } from '@/api/store';
import { DeletedElsewhere } from '@/components/forms/DeletedElsewhere';
import { SaveOrSettle } from '@/components/forms/SaveOrSettle';
import { useLastKnown } from '@/components/forms/useLastKnown';
import { useSharedForm } from '@/components/forms/useSharedForm';
import { Button, confirm, Field, FormField, Row, Sheet, Stepper } from '@/components/ui';
import { ChoiceRows } from './ChoiceRows';
import { BLANK_GROUP, describeGroupField, groupFormSchema, groupValues, usage } from './groupForm';

interface OptionGroupEditorProps {
  /** Left out for a new one. */
  group?: OptionGroup;
  onSaved?: (group: OptionGroup) => void;
  onClose: () => void;
}

export function OptionGroupEditor({
  group,
  onSaved,
  onClose,
}: OptionGroupEditorProps): ReactElement {
  const { currency } = useMoney();
  const known = useLastKnown(group);
  const dishes = useMenuItems().data ?? [];
  const saveGroup = useSaveOptionGroup();
  const remove = useDeleteOptionGroup();
  const { form, values, dirty, saving, clashes } = useSharedForm(
    known ? groupValues(known, currency) : BLANK_GROUP,
    groupFormSchema(currency),
  );
  const { control } = form;
  const { errors } = useFormState({ control });

  const save = form.handleSubmit(async (entry) => {
    const saved = await saveGroup.run({ group, body: entry });
    if (!saved) return;
    onSaved?.(saved);
    onClose();
  });

  function setBounds(minChoices: number, maxChoices: number): void {
    form.setValue('minChoices', minChoices);
    form.setValue('maxChoices', maxChoices);
    form.clearErrors('minChoices');
  }

  async function askToDelete({ id, name }: OptionGroup): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: `${usage(id, dishes)}. Orders that already hold its choices stay as they are.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed && (await remove.run(id))) onClose();
  }

  return (
    <Sheet
      title={known ? 'Edit option group' : 'New option group'}
      dirty={dirty}
      onClose={onClose}
      footer={
        <SaveOrSettle
          label="Save group"
          clashes={clashes}
          describe={describeGroupField}
          busy={saving}
          onSave={save}
        />
      }
    >
      {known && !group && !remove.pending && <DeletedElsewhere what="group" />}
      <FormField
        control={control}
        name="name"
        label="Group name"
        placeholder="Such as Size or Extras"
      />
      <ChoiceRows control={control} currency={currency} />
      <Field label="How many a customer chooses" hideLabel error={errors.minChoices?.message}>
        <Row wrap gap="lg" justify="space-between">
          <Field label="Choose at least">
            <Stepper
              label="the least"
              value={values.minChoices}
              max={values.choices.length}
              onChange={(least) => setBounds(least, Math.max(least, values.maxChoices))}
            />
          </Field>
          <Field label="Choose at most">
            <Stepper
              label="the most"
              value={values.maxChoices}
              min={1}
              max={LIMITS.choicesPerGroup}
              onChange={(most) => setBounds(Math.min(most, values.minChoices), most)}
            />
          </Field>
        </Row>
      </Field>
      {group && (
        <Button
          variant="danger"
          label="Delete group"
          disabled={remove.disabled}
          onPress={() => askToDelete(group)}
        />
      )}
    </Sheet>
  );
}
