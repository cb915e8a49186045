import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Sheet, Tappable, Text } from '@/components/ui';
import { isolated } from '@/lib/isolated';
import { space } from '@/theme';
import type { DishToCook, Variant } from './toCook';

/** More than fit on the widest screen's one line. */
const MOST_IN_BAR = 12;

/** Each dish, summed over the orders. A tap lists them all, with their options and notes. */
export function ToCookBar({ dishes }: { dishes: DishToCook[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        testID="to-cook"
        disabled={dishes.length === 0}
        disabledStyle={styles.readable}
        onPress={() => setOpen(true)}
        style={styles.bar}
      >
        <Text variant="eyebrow" tone="quiet" maxFontSizeMultiplier={1.3}>
          To cook
        </Text>
        <Text grow numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.words}>
          {dishes.length === 0 && 'Nothing'}
          {dishes.slice(0, MOST_IN_BAR).map(({ key, qty, name }) => (
            <Text key={key}>
              <Text variant="numberStrong" tone="accent" style={styles.count}>
                {qty}
              </Text>
              {` ${isolated(name)}\u2003\u2002`}
            </Text>
          ))}
        </Text>
      </Tappable>
      {open && (
        <Sheet title="To cook" onClose={() => setOpen(false)}>
          {dishes.map(({ key, qty, name, variants }) => (
            <Row key={key} align="flex-start">
              <Text variant="numberLarge" tone="accent">{`${qty}×`}</Text>
              <Column grow gap="xs">
                <Text variant="heading" style={styles.name}>
                  {name}
                </Text>
                {variants.map((variant) => (
                  <VariantRow key={variant.key} variant={variant} alone={variants.length === 1} />
                ))}
              </Column>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}

function VariantRow({ variant, alone }: { variant: Variant; alone: boolean }): ReactElement {
  const { qty, options, note, orderNumbers } = variant;
  const plain = !options && !note;
  return (
    <Row align="flex-start">
      {!alone && <Text variant="numberStrong">{`${qty}×`}</Text>}
      <Column grow gap="none" align="flex-start">
        {options || (plain && !alone) ? <Text>{options || 'As on the menu'}</Text> : null}
        {note ? (
          <Text variant="strong" tone="late">
            {note}
          </Text>
        ) : null}
        <Text variant="numberSmall" tone="quiet">
          {orderNumbers.map((number) => `#${number}`).join(' ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  readable: { opacity: 1 },
  words: { textAlign: 'left' },
  count: { fontSize: 18 },
  name: { textAlign: 'left', paddingTop: space.xxs },
});
