import type { MenuItem } from '@roq/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/api/store';
import { AvailabilityLabel } from '@/components/menu/AvailabilityLabel';
import { Column, Icon, IconButton, Row, Tappable, Text } from '@/components/ui';
import { makeStyles, radius, size, space } from '@/theme';

interface DishRowProps {
  dish: MenuItem;
  /** Portions of it in the draft. */
  count: number;
  onAdd: (dish: MenuItem) => void;
  onRemove: (dish: MenuItem) => void;
}

/** A tap anywhere adds a portion. Room is kept for the minus, so that no text moves. */
export const DishRow = memo(function DishRow({
  dish,
  count,
  onAdd,
  onRemove,
}: DishRowProps): ReactElement {
  const styles = useStyles();
  const { money } = useMoney();
  const words = (
    <Column grow gap="none">
      <Text variant="strong" tone={dish.onSale ? 'text' : 'quiet'} style={styles.name}>
        {dish.name}
      </Text>
      <Row wrap tight>
        <Text variant="numberSmall" tone="quiet">
          {money(dish.priceCents)}
        </Text>
        {dish.optionGroupIds.length > 0 && (
          <Text variant="caption" tone="quiet">
            Options
          </Text>
        )}
        <AvailabilityLabel dish={dish} />
      </Row>
    </Column>
  );
  if (!dish.onSale) return <View style={styles.row}>{words}</View>;
  return (
    <View style={styles.slot}>
      <Tappable
        repeats
        accessibilityHint="Adds a portion"
        onPress={() => onAdd(dish)}
        style={styles.row}
      >
        {words}
        <View style={[styles.disc, count > 0 && styles.filled]}>
          {count > 0 ? (
            <Text variant="numberStrong" tone="onAccent" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          ) : (
            <Icon glyph={Plus} size={18} />
          )}
        </View>
      </Tappable>
      {count > 0 && (
        <View style={styles.minus}>
          <IconButton
            repeats
            icon={Minus}
            label={`One less ${dish.name}`}
            onPress={() => onRemove(dish)}
          />
        </View>
      )}
    </View>
  );
});

const DISC = size.target + 2;

const useStyles = makeStyles((colors) => ({
  slot: { justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: DISC + space.md,
    minHeight: DISC + 2 * space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  name: { textAlign: 'left' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  filled: { backgroundColor: colors.accentFill },
  minus: { position: 'absolute', right: space.md + DISC + space.sm },
}));
