import type { MenuIndex, MenuItem } from '@roq/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/api/store';
import { AvailabilityLabel } from '@/components/menu/AvailabilityLabel';
import { Column, Icon, IconButton, Row, Tappable, Text } from '@/components/ui';
import { makeStyles, radius, size, space } from '@/theme';
import { choicesOf, groupsOf, lineOf } from './choices';

export interface DishActions {
  onAdd: (dish: MenuItem) => void;
  onRemove: (dish: MenuItem) => void;
  /** Shows its description and its options. */
  onOpen: (dish: MenuItem) => void;
}

interface DishButtonProps extends DishActions {
  dish: MenuItem;
  menu: MenuIndex;
  /** Portions of it in the draft. */
  count: number;
  /** A square of a grid, and not a row of a list. */
  tile: boolean;
}

/** A tap adds a portion, made the usual way. Room is kept for the minus, so that no text moves. */
export const DishButton = memo(function DishButton({
  dish,
  menu,
  count,
  tile,
  onAdd,
  onRemove,
  onOpen,
}: DishButtonProps): ReactElement {
  const styles = useStyles();
  const { money } = useMoney();
  const { quotedCents, optionIds } = lineOf(dish, menu);
  const usual = choicesOf(optionIds, groupsOf(dish.id, menu)).map(({ name }) => name);
  const words = (
    <Column grow gap="none">
      <Text variant="strong" tone={dish.onSale ? 'text' : 'quiet'} style={styles.words}>
        {dish.name}
      </Text>
      <Row wrap tight>
        <Text variant="numberSmall" tone="quiet">
          {money(quotedCents)}
        </Text>
        {usual.length > 0 && <Text variant="caption">{usual.join(' · ')}</Text>}
        <AvailabilityLabel inService dish={dish} />
      </Row>
      {dish.description !== '' && (
        <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.words}>
          {dish.description}
        </Text>
      )}
    </Column>
  );
  const fill = count > 0 ? styles.filled : dish.onSale && styles.empty;
  const disc = (
    <View style={[styles.disc, tile && styles.corner, fill]}>
      {count > 0 ? (
        <Text variant="numberStrong" tone="onAccent" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
      ) : (
        dish.onSale && <Icon glyph={Plus} size={16} />
      )}
    </View>
  );
  const body = tile ? styles.tile : styles.row;
  return (
    <View style={tile ? [styles.card, count > 0 && styles.chosen] : styles.slot}>
      {dish.onSale ? (
        <Tappable
          repeats
          accessibilityHint="Adds a portion"
          onPress={() => onAdd(dish)}
          style={body}
        >
          {words}
          {disc}
        </Tappable>
      ) : (
        <View style={body}>
          {words}
          {disc}
        </View>
      )}
      <Row gap="none" style={[styles.buttons, tile && styles.foot]}>
        {count > 0 && (
          <IconButton
            repeats
            icon={Minus}
            label={`One less ${dish.name}`}
            onPress={() => onRemove(dish)}
          />
        )}
        <IconButton
          plain
          icon={Sliders}
          tone="quiet"
          label={`Options and note: ${dish.name}`}
          onPress={() => onOpen(dish)}
        />
      </Row>
    </View>
  );
});

const BUTTON = size.target + 2;
const DISC = 32;

const useStyles = makeStyles((colors) => ({
  slot: { justifyContent: 'center' },
  // Reversed, so that the dish's name is read aloud before its count.
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.sm,
    minHeight: BUTTON + 2 * space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: 2 * BUTTON + space.sm,
  },
  card: {
    flex: 1,
    margin: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentFill },
  tile: { flexGrow: 1, padding: space.md, paddingBottom: BUTTON + space.xs },
  words: { textAlign: 'left' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  empty: { backgroundColor: colors.page },
  corner: { position: 'absolute', left: space.md, bottom: space.md },
  filled: { backgroundColor: colors.accentFill },
  buttons: { position: 'absolute', right: space.xs },
  foot: { bottom: space.xs },
}));
