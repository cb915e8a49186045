import { CHANNEL_LABELS, CHANNELS, type MenuItem } from '@roq/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setAvailability, useShownDish } from '@/api/availability';
import { useIsOwner, useMoney } from '@/api/store';
import { PhotoRetry } from '@/components/photos/PhotoRetry';
import { CardRow, Leader, Row, Tappable, Text, Toggle } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { size, space, useColors } from '@/theme';
import { AvailabilityLabel } from './AvailabilityLabel';
import { DishThumbnail } from './DishThumbnail';
import { OrdersHoldingLine } from './OrdersHolding';

interface DishRowProps {
  dish: MenuItem;
  first: boolean;
  last: boolean;
  /** On a phone, large text needs the picture's room. */
  pictured: boolean;
  onOpen: (dishId: string) => void;
  onOpenPrice: (dishId: string) => void;
}

export const DishRow = memo(function DishRow({
  dish: saved,
  first,
  last,
  pictured,
  onOpen,
  onOpenPrice,
}: DishRowProps): ReactElement {
  const dish = useShownDish(saved);
  const isOwner = useIsOwner();
  const offline = useOffline();
  const wash = useColors().pressed;
  const { id, name, channels, onSale } = dish;
  const tone = onSale ? 'text' : 'quiet';
  const price = useMoney().money(dish.priceCents);
  const figure = (
    <Text variant="numberStrong" tone={tone}>
      {price}
    </Text>
  );

  return (
    <CardRow first={first} last={last}>
      <Row gap="md" role="group" aria-label={name} style={styles.row}>
        {/* Under the rest, since a button cannot hold the price's button and the switch. */}
        <Tappable
          aria-label={name}
          onPress={() => onOpen(id)}
          style={StyleSheet.absoluteFill}
          pressedStyle={{ backgroundColor: wash }}
        />
        {pictured && (
          <View style={styles.passive}>
            <DishThumbnail dish={dish} />
          </View>
        )}
        <View style={styles.words}>
          <View style={[styles.passive, styles.name]}>
            <Text variant="strong" tone={tone} style={styles.fromLeft}>
              {name}
            </Text>
          </View>
          <Row wrap style={styles.facts}>
            {isOwner && !offline ? (
              <Tappable
                aria-label={`${price}, change the price of ${name}`}
                onPress={() => onOpenPrice(id)}
                style={styles.price}
              >
                {figure}
                <View style={styles.underline}>
                  <Leader />
                </View>
              </Tappable>
            ) : (
              <View style={styles.passive}>{figure}</View>
            )}
            <View style={styles.passive}>
              <AvailabilityLabel dish={dish} />
            </View>
            {channels.length < CHANNELS.length && (
              <View style={styles.passive}>
                <Text variant="caption" tone="quiet">
                  {channels.map((channel) => CHANNEL_LABELS[channel]).join(', ')} only
                </Text>
              </View>
            )}
          </Row>
        </View>
        <Toggle
          label={`${name} on sale`}
          value={onSale}
          disabled={offline}
          onChange={(next) => setAvailability(dish, { onSale: next })}
        />
      </Row>
      {!onSale && <OrdersHoldingLine dishId={id} onPress={() => onOpen(id)} />}
      <PhotoRetry owner="menuItem" record={saved} name={name} />
    </CardRow>
  );
});

const PRICE_HEIGHT = 22;
const BELOW_PRICE = size.target - PRICE_HEIGHT - space.xs;

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xxs, pointerEvents: 'box-none' },
  name: { maxWidth: '100%' },
  fromLeft: { textAlign: 'left' },
  facts: { alignSelf: 'stretch', rowGap: space.xxs, pointerEvents: 'box-none' },
  // For views only: on Android, text takes a tap whatever its style says.
  passive: { pointerEvents: 'none' },
  // The target reaches past the figure into the row's padding, and takes no room for it.
  price: {
    marginTop: -space.xs,
    paddingTop: space.xs,
    marginBottom: -BELOW_PRICE,
    paddingBottom: BELOW_PRICE,
  },
  underline: { flexDirection: 'row', marginTop: -space.sm },
});
