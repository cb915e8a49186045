import { amountText, LIMITS } from '@roq/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Field, FormField, IconButton, moneyInput, Row } from '@/components/ui';
import { useLargeText } from '@/theme';
import { BLANK_CHOICE, type GroupEntry, type GroupValues } from './groupForm';

interface ChoiceRowsProps {
  control: Control<GroupValues, unknown, GroupEntry>;
  currency: string;
}

export function ChoiceRows({ control, currency }: ChoiceRowsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  const stacked = useLargeText();
  return (
    <Field label="Choices, and what each adds to the price">
      <Column gap="sm">
        {fields.map(({ id }, index) => (
          <Row key={id} wrap align="flex-start" gap="xs">
            <View style={stacked ? styles.whole : styles.rest}>
              <FormField
                control={control}
                name={`choices.${index}.name`}
                label={`Choice ${index + 1}`}
                placeholder={`Choice ${index + 1}`}
                hideLabel
              />
            </View>
            <View style={stacked ? styles.rest : styles.price}>
              <FormField
                {...moneyInput(currency)}
                control={control}
                name={`choices.${index}.price`}
                label={`Price of choice ${index + 1}`}
                placeholder={amountText(0, currency)}
                hideLabel
              />
            </View>
            <IconButton
              plain
              icon={X}
              tone="quiet"
              label={`Remove choice ${index + 1}`}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
        ))}
      </Column>
      <Button
        variant="text"
        icon={Plus}
        label="Add choice"
        disabled={fields.length >= LIMITS.choicesPerGroup}
        onPress={() => append(BLANK_CHOICE)}
        style={styles.add}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  rest: { flex: 1 },
  price: { width: '40%' },
  add: { alignSelf: 'flex-start' },
});
