import {
  CHANNEL_LABELS,
  CHANNELS,
  choiceRule,
  OWN_SIZES,
  type Category,
  type OptionGroup,
} from '@roq/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { OptionGroupEditor } from '@/components/options/OptionGroupEditor';
import { Button, Choice, Field, FormField, Row } from '@/components/ui';
import { NEW_CATEGORY, type DishEntry, type DishValues } from './dishForm';

interface Bound {
  control: Control<DishValues, unknown, DishEntry>;
}

/** With no categories yet, it is just the field that names the first. */
export function CategoryChoice({
  control,
  categories,
}: Bound & { categories: Category[] }): ReactElement {
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const choices = [...categories, { id: NEW_CATEGORY, name: 'New category' }];
  const anyExist = categories.length > 0;
  return (
    <>
      {(anyExist || value !== NEW_CATEGORY) && (
        <Field label="Category">
          <Row wrap role="radiogroup" aria-label="Category">
            {choices.map(({ id, name }) => (
              <Choice
                key={id}
                role="radio"
                label={name}
                selected={id === value}
                onPress={() => onChange(id)}
              />
            ))}
          </Row>
        </Field>
      )}
      {value === NEW_CATEGORY && (
        <FormField
          control={control}
          name="newCategory"
          label={anyExist ? 'Category name' : 'Category'}
          placeholder="Such as Mains or Drinks"
        />
      )}
    </>
  );
}

export function ChannelChoice({ control }: Bound): ReactElement {
  const { field, fieldState } = useController({ control, name: 'channels' });
  const { value, onChange } = field;
  return (
    <Field label="Offered for" error={fieldState.error?.message}>
      <Row wrap role="group" aria-label="Offered for">
        {CHANNELS.map((channel) => (
          <Choice
            key={channel}
            grow
            label={CHANNEL_LABELS[channel]}
            selected={value.includes(channel)}
            onPress={() =>
              onChange(CHANNELS.filter((each) => value.includes(each) !== (each === channel)))
            }
          />
        ))}
      </Row>
    </Field>
  );
}

export function OptionGroupChoice({
  control,
  groups,
}: Bound & { groups: OptionGroup[] }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'optionGroupIds' });
  const { value, onChange } = field;
  const [adding, setAdding] = useState(false);
  // An import gives each sized dish a group, and those of other dishes would bury the shared ones.
  const [atFirst] = useState(value);
  const ownName = OWN_SIZES + useWatch({ control, name: 'name' });
  const offered = groups.filter(
    ({ id, name }) =>
      !name.startsWith(OWN_SIZES) || name === ownName || atFirst.includes(id) || value.includes(id),
  );

  function toggle(id: string): void {
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  }

  return (
    <Field
      label="Options"
      hint="Sizes, extras and the like. Several dishes can share a group."
      error={fieldState.error?.message}
    >
      <Row wrap role="group" aria-label="Options">
        {offered.map((group) => (
          <Choice
            key={group.id}
            label={group.name}
            detail={choiceRule(group)}
            selected={value.includes(group.id)}
            onPress={() => toggle(group.id)}
          />
        ))}
        <Button
          variant="text"
          icon={Plus}
          label="New option group"
          onPress={() => setAdding(true)}
        />
      </Row>
      {adding && (
        <OptionGroupEditor onSaved={({ id }) => toggle(id)} onClose={() => setAdding(false)} />
      )}
    </Field>
  );
}
