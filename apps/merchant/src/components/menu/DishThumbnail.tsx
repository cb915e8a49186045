import type { MenuItem } from '@roq/domain';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { dishGrounds, radius, useColors } from '@/theme';

interface DishThumbnailProps {
  dish: Pick<MenuItem, 'id' | 'photoUrl' | 'onSale'>;
  size?: number;
}

/** The dish's photo or, without one, a drawing on a ground that the dish always keeps. */
export function DishThumbnail({ dish, size = 52 }: DishThumbnailProps): ReactElement {
  const colors = useColors();
  const backgroundColor = dishGrounds[parseInt(dish.id.slice(-4), 16) % dishGrounds.length];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor },
        !dish.onSale && styles.off,
      ]}
    >
      <Soup color={colors.codePaper} size={size * 0.46} strokeWidth={1.8} />
      {dish.photoUrl && <Photo url={dish.photoUrl} thumbnail style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  off: { opacity: 0.35 },
});
