import { CHANNEL_LABELS, type Channel, type MenuItem } from '@roq/domain';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { menuRows, type MenuSection } from '@/components/menu/menuRows';
import {
  CardRow,
  Choice,
  EmptyState,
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
  const search = useDeferredValue(typed.trim());

  const offered = sections
    .map(({ category, dishes }) => ({
      category,
      dishes: dishes.filter((dish) => dish.channels.includes(channel)),
    }))
    .filter(({ dishes }) => dishes.length > 0);
  const chosen = search ? undefined : offered.find(({ category }) => category.id === categoryId);
  const rows = menuRows(chosen ? [chosen] : offered, search);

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
      <FlashList
        // Another category or search starts from the top.
        key={chosen?.category.id ?? Boolean(search).toString()}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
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
          <Choice role="radio" label="All" selected={!chosen} onPress={() => setCategoryId(null)} />
          {offered.map(({ category }) => (
            <Choice
              key={category.id}
              role="radio"
              label={category.name}
              selected={category === chosen?.category}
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
