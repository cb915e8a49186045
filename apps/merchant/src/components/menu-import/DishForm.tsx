import { zodResolver } from '@hookform/resolvers/zod';
import {
  fields,
  LIMITS,
  nameKey,
  withSizes,
  type ImportedDish,
  type ImportedSize,
} from '@roq/domain';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/api/store';
import { typedPrice } from '@/components/forms/typedNumbers';
import {
  Button,
  FormField,
  moneyInput,
  Row,
  RowGroup,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/ui';

/** A dish with no sizes has one here, which has no name. */
export interface TypedDish extends Omit<ImportedDish, 'priceCents' | 'sizes'> {
  sizes: (Omit<ImportedSize, 'priceCents'> & { priceCents: string })[];
}

function dishSchema(currency: string): z.ZodType<ImportedDish, TypedDish> {
  const size = z.object({
    name: fields.text(LIMITS.name),
    priceCents: typedPrice(currency),
    onSale: z.literal(false).optional(),
  });
  const sizes = z.array(size).superRefine((typed, context) => {
    const keys = typed.map(({ name }) => nameKey(name));
    keys.forEach((key, at) => {
      if (keys.length === 1 || (key !== '' && keys.indexOf(key) === at)) return;
      context.addIssue({
        code: 'custom',
        path: [at, 'name'],
        message: 'Give it a name of its own.',
      });
    });
  });
  return z
    .object({
      name: fields.name,
      category: fields.name,
      description: fields.note,
      onSale: z.boolean(),
      sizes,
    })
    .transform((dish) =>
      withSizes(
        { ...dish, priceCents: dish.sizes[0]?.priceCents ?? 0 },
        dish.sizes.filter(({ name }) => name),
      ),
    );
}

interface DishFormProps {
  title: string;
  /** What is unclear. */
  question?: string;
  typed: TypedDish;
  /** Answers with why it could not be done. */
  onSave: (dish: ImportedDish) => string | undefined;
  onLeaveOut: () => void;
  onClose: () => void;
}

export function DishForm({
  title,
  question,
  typed,
  onSave,
  onLeaveOut,
  onClose,
}: DishFormProps): ReactElement {
  const { currency } = useMoney();
  const form = useForm({ defaultValues: typed, resolver: zodResolver(dishSchema(currency)) });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const onSale = useController({ control, name: 'onSale' }).field;

  function save(dish: ImportedDish): void {
    const message = onSave(dish);
    if (message) form.setError('name', { message }, { shouldFocus: true });
  }

  return (
    <Sheet
      title={title}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button grow large variant="outline" label="Leave out" onPress={onLeaveOut} />
          <Button grow large label="Include" onPress={() => form.handleSubmit(save)()} />
        </Row>
      }
    >
      {question && <Text tone="quiet">{question}</Text>}
      <FormField control={control} name="name" label="Name" />
      {typed.sizes.map((_, at, { length }) => (
        <Row key={at} wrap align="flex-start" gap="md">
          <FormField
            {...moneyInput(currency)}
            control={control}
            name={`sizes.${at}.priceCents`}
            label={length > 1 ? `Price ${at + 1}` : 'Price'}
            grow
          />
          <FormField
            control={control}
            name={`sizes.${at}.name`}
            label={length > 1 ? `Size ${at + 1}` : 'Size'}
            placeholder="One size"
            grow
          />
        </Row>
      ))}
      <FormField control={control} name="category" label="Category" />
      <FormField control={control} name="description" label="Description" multiline />
      <RowGroup>
        <SwitchRow title="On sale" value={onSale.value} onChange={onSale.onChange} />
      </RowGroup>
    </Sheet>
  );
}
