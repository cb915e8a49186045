import { categoryReturnsAt, type Category } from '@roq/domain';
import type { FlashListRef } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDaysOff } from '@/api/daysOff';
import { useIsOwner } from '@/api/store';
import { useFromNow, useStoreTime } from '@/api/time';
import { weekWords } from '@/components/store/weeklyHours';
import {
  IconButton,
  List,
  listPadding,
  Row,
  SectionHeading,
  StateLabel,
  Text,
} from '@/components/ui';
import { space, useLargeText, useWidthClass } from '@/theme';
import { DishRow } from './DishRow';
import type { MenuRow } from './menuRows';

export interface MenuListProps {
  rows: MenuRow[];
  /** What the rows were filtered by. A new search starts from the top. */
  search: string;
  header?: ReactElement;
  onOpenDish: (id: string) => void;
  onOpenPrice: (id: string) => void;
  onOpenCategory: (id: string) => void;
}

export function MenuList({
  rows,
  search,
  header,
  onOpenDish,
  onOpenPrice,
  onOpenCategory,
}: MenuListProps): ReactElement {
  const list = useRef<FlashListRef<MenuRow>>(null);
  const compact = useWidthClass() === 'compact';
  const pictured = !useLargeText() || !compact;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      contentContainerStyle={listPadding}
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <CategoryHeading category={row.category} count={row.count} onOpen={onOpenCategory} />
        ) : (
          <DishRow
            dish={row.dish}
            first={row.first}
            last={row.last}
            pictured={pictured}
            onOpen={onOpenDish}
            onOpenPrice={onOpenPrice}
          />
        )
      }
    />
  );
}

interface CategoryHeadingProps {
  category: Category;
  count: number;
  onOpen: (id: string) => void;
}

const CategoryHeading = memo(function CategoryHeading({
  category: { id, name, hours },
  count,
  onOpen,
}: CategoryHeadingProps): ReactElement {
  const action = useIsOwner() && (
    <IconButton
      plain
      icon={Ellipsis}
      tone="quiet"
      label={`Actions for ${name}`}
      onPress={() => onOpen(id)}
    />
  );
  return (
    <View style={!action && styles.alone}>
      <SectionHeading title={name} count={count} action={action} />
      {hours && <ServedHours hours={hours} />}
    </View>
  );
});

function ServedHours({ hours }: { hours: NonNullable<Category['hours']> }): ReactElement {
  const { when } = useStoreTime();
  const daysOff = useDaysOff();
  const returnsAt = useFromNow((now) => categoryReturnsAt({ hours }, daysOff, now));
  return (
    <Row wrap style={styles.hours}>
      {returnsAt !== null && <StateLabel label={`Back ${when(returnsAt)}`} tone="late" />}
      <Text variant="caption" tone="quiet" style={styles.week}>
        {weekWords(hours)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { paddingVertical: space.sm },
  hours: { paddingBottom: space.sm },
  week: { flexShrink: 1 },
});
