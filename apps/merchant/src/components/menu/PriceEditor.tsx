import { amountText, type MenuItem } from '@roq/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useChangeDish } from '@/api/menu';
import { useMoney } from '@/api/store';
import { ClashNotice } from '@/components/forms/ClashNotice';
import { typedPrice } from '@/components/forms/typedNumbers';
import { useSharedForm } from '@/components/forms/useSharedForm';
import { Column, FormField, IconButton, moneyInput, Row } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { space, useLargeText } from '@/theme';

/** Opens inside a dish's row. */
export function PriceEditor({
  dish,
  onDone,
}: {
  dish: MenuItem;
  onDone: () => void;
}): ReactElement {
  const { currency } = useMoney();
  const change = useChangeDish(dish.id);
  const { form, clashes } = useSharedForm(
    { price: amountText(dish.priceCents, currency) },
    z.object({ price: typedPrice(currency) }),
  );
  const blocked = change.disabled || clashes.fields.length > 0;

  const save = form.handleSubmit(async ({ price }) => {
    if (price === dish.priceCents) return onDone();
    if (!(await change.run({ priceCents: price, expected: { priceCents: dish.priceCents } })))
      return;
    haptics.success();
    onDone();
  });
  const stacked = useLargeText();

  return (
    <Column gap="sm" style={styles.editor}>
      <Row wrap align="flex-start" justify="flex-end">
        <Column grow alone={stacked}>
          <FormField
            {...moneyInput(currency)}
            control={form.control}
            name="price"
            label={`New price of ${dish.name}`}
            hideLabel
            autoFocus
            enterKeyHint="done"
            submitBehavior="submit"
            onSubmitEditing={() => blocked || save()}
          />
        </Column>
        <IconButton icon={Check} tone="good" label="Save price" disabled={blocked} onPress={save} />
        <IconButton icon={X} tone="quiet" label="Keep the old price" onPress={onDone} />
      </Row>
      <ClashNotice clashes={clashes} describe={(_, { price }) => ['The price', price]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
