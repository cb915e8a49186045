import type { Order } from '@roq/domain';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, EmptyState, List, listPadding, Row, Text } from '@/components/ui';
import { space, useColumns } from '@/theme';
import { Age } from './OrderAge';
import { dishesToCook, type DishToCook, type Variant } from './toCook';

const COLUMNS = { compact: 1, medium: 2, expanded: 3 };
const GUTTER = space.xs + space.xxs;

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

function renderDish({ item: dish }: { item: DishToCook }): ReactElement {
  return (
    <Card testID="to-cook" style={styles.dish}>
      <Row wrap tight justify="flex-end">
        <Text variant="numberLarge" tone="accent">{`${dish.qty}×`}</Text>
        <Text grow variant="heading" style={styles.name}>
          {dish.name}
        </Text>
        <Age since={dish.since} />
      </Row>
      {dish.variants.map((variant) => (
        <VariantRow key={variant.key} variant={variant} alone={dish.variants.length === 1} />
      ))}
    </Card>
  );
}

/** Each dish, summed over the orders that are not ready. */
export function ToCookView({ orders }: { orders: Order[] }): ReactElement {
  const columns = useColumns(COLUMNS);
  const dishes = dishesToCook(orders);
  if (dishes.length === 0) {
    return (
      <EmptyState
        icon={CookingPot}
        title="Nothing to cook"
        message="Dishes are counted here, from every channel, until their order is ready."
      />
    );
  }
  return (
    <List
      masonry
      key={columns}
      numColumns={columns}
      data={dishes}
      keyExtractor={({ itemId }) => itemId}
      renderItem={renderDish}
      contentContainerStyle={styles.list}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...listPadding, paddingHorizontal: space.lg - GUTTER },
  dish: { marginHorizontal: GUTTER, marginBottom: space.md },
  name: { minWidth: '55%', textAlign: 'left' },
});
