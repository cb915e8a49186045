import { CHANNEL_LABELS, type Channel, type MenuItem } from '@roq/domain';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { menuRows, type MenuRow, type MenuSection } from '@/components/menu/menuRows';
import {
  CardRow,
  Choice,
  EmptyState,
  List,
  listPadding,
  SearchField,
  SectionHeading,
} from '@/components/ui';
import { space } from '@/theme';
import { DishRow } from './DishRow';

interface DishPickerProps {
  sections: MenuSection[];
  channel: Channel;
  /** Portions in the draft, by dish. */
  counts: ReadonlyMap<string, number>;
  onAdd: (dish: MenuItem) => void;
  onRemove: (dish: MenuItem) => void;
}

function offeredOn(channel: Channel, sections: MenuSection[]): MenuSection[] {
  return sections
    .map(({ category, dishes }) => ({
      category,
      dishes: dishes.filter((dish) => dish.channels.includes(channel)),
    }))
    .filter(({ dishes }) => dishes.length > 0);
}

/** The dishes of one channel. The categories sit below them, where a thumb reaches. */
export function DishPicker({
  sections,
  channel,
  counts,
  onAdd,
  onRemove,
}: DishPickerProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  // The field and the chips answer at once, and the list follows.
  const search = useDeferredValue(typed.trim());
  const listedId = useDeferredValue(categoryId);
  const list = useRef<FlashListRef<MenuRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search, listedId]);

  // Left to the compiler, these would be worked out again at each tap.
  const offered = useMemo(() => offeredOn(channel, sections), [channel, sections]);
  const rows = useMemo(() => {
    const chosen = search ? undefined : offered.find(({ category }) => category.id === listedId);
    return menuRows(chosen ? [chosen] : offered, search);
  }, [offered, listedId, search]);

  if (offered.length === 0) {
    return (
      <EmptyState
        icon={Soup}
        title={`No dishes for ${CHANNEL_LABELS[channel].toLowerCase()}`}
        message="The owner adds dishes, and chooses where they are offered, under Menu."
      />
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchField label="Search dishes" value={typed} onChangeText={setTyped} />
      </View>
      <List
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        contentContainerStyle={listPadding}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No dish matches" message="Try fewer letters." />
        }
        renderItem={({ item: row }) =>
          row.kind === 'heading' ? (
            <View style={styles.heading}>
              <SectionHeading title={row.category.name} />
            </View>
          ) : (
            <CardRow first={row.first} last={row.last}>
              <DishRow
                dish={row.dish}
                count={counts.get(row.dish.id) ?? 0}
                onAdd={onAdd}
                onRemove={onRemove}
              />
            </CardRow>
          )
        }
      />
      {offered.length > 1 && !search && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Category"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.categories}
        >
          <Choice
            role="radio"
            label="All"
            selected={!offered.some(({ category }) => category.id === categoryId)}
            onPress={() => setCategoryId(null)}
          />
          {offered.map(({ category }) => (
            <Choice
              key={category.id}
              brief
              role="radio"
              label={category.name}
              selected={category.id === categoryId}
              onPress={() => setCategoryId(category.id)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { paddingVertical: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  categories: { gap: 6, paddingHorizontal: space.lg, paddingTop: space.sm },
});
