import { LIMITS, type OptionGroup } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useMenuItems } from '@/api/lists';
import { useMoney } from '@/api/store';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { Choice, Field, FormField, Row, Stepper } from '@/components/ui';
import { api } from '@/sync/client';
import { ChoiceRows } from './ChoiceRows';
import { BLANK_GROUP, describeGroup, groupFormSchema, groupValues, usage } from './groupForm';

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
  const dishes = useMenuItems().data ?? [];
  const editor = useEditor({
    ...api.optionGroups,
    saves: 'optionGroup',
    record: group,
    schema: groupFormSchema(currency),
    valuesOf: (saved) => (saved ? groupValues(saved, currency) : BLANK_GROUP),
    describe: describeGroup,
    refusals: { name_taken: 'name' },
    onSaved,
  });
  const { form, control, values } = editor;
  const { errors } = useFormState({ control });

  function setBounds(minChoices: number, maxChoices: number): void {
    form.setValue('minChoices', minChoices);
    form.setValue('maxChoices', maxChoices);
    form.clearErrors(['minChoices', 'maxChoices']);
  }

  /** Where only one can be chosen, a new default takes the other's place. */
  function toggleDefault(index: number): void {
    values.choices.forEach(({ isDefault }, at) => {
      const kept = isDefault && values.maxChoices > 1;
      form.setValue(`choices.${at}.isDefault`, at === index ? !isDefault : kept);
    });
    form.clearErrors('maxChoices');
  }

  function askToDelete({ id, name }: OptionGroup): Promise<void> {
    return editor.askToDelete(
      `Delete ${name}?`,
      `${usage(id, dishes)}. Orders that already hold its choices stay as they are.`,
    );
  }

  return (
    <EditorSheet
      editor={editor}
      title={editor.known ? 'Edit option group' : 'New option group'}
      action={{ label: 'Save group' }}
      onClose={onClose}
    >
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
      {values.choices.some(({ name }) => name.trim()) && (
        <Field
          label="Default"
          hint="Chosen in advance, so that the usual order takes one tap."
          error={errors.maxChoices?.message}
        >
          <Row wrap role="group" aria-label="Default">
            {values.choices.map(({ name, isDefault }, index) =>
              name.trim() ? (
                <Choice
                  key={index}
                  label={name}
                  selected={isDefault}
                  onPress={() => toggleDefault(index)}
                />
              ) : null,
            )}
          </Row>
        </Field>
      )}
      {group && <DeleteButton label="Delete group" onPress={() => askToDelete(group)} />}
    </EditorSheet>
  );
}
