import { CHANNEL_LABELS, type Category, type Channel } from '@roq/domain';
import type { FlashListRef } from '@shopify/flash-list';
import SquarePen from 'lucide-react-native/icons/square-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { menuRows, type MenuRow, type MenuSection } from '@/components/menu/menuRows';
import {
  CardRow,
  Choice,
  EmptyState,
  IconButton,
  List,
  listPadding,
  Row,
  SearchField,
  SectionHeading,
} from '@/components/ui';
import { space, useColumns } from '@/theme';
import { DishButton, type DishActions } from './DishButton';
import { Strip } from './Strip';
import type { LiveMenu } from './useLiveMenu';

const TILE = 160;
/** The rail and the draft. */
const BESIDE_GRID = 520;

interface DishPickerProps extends DishActions {
  menu: LiveMenu;
  channel: Channel;
  /** Portions in the draft, by dish. */
  counts: ReadonlyMap<string, number>;
  onOffMenu: () => void;
}

function offeredOn(channel: Channel, sections: MenuSection[]): MenuSection[] {
  const served = ({ dishes }: MenuSection): number => Number(dishes.some(({ onSale }) => onSale));
  return (
    sections
      .map(({ category, dishes }) => ({
        category,
        dishes: dishes.filter((dish) => dish.channels.includes(channel)),
      }))
      .filter(({ dishes }) => dishes.length > 0)
      // At dinner, nobody should have to scroll past breakfast.
      .sort((a, b) => served(b) - served(a))
  );
}

/** The dishes of one channel. The categories sit below them, where a thumb reaches. */
export function DishPicker({
  menu,
  channel,
  counts,
  onOffMenu,
  ...given
}: DishPickerProps): ReactElement {
  // The same functions for good, so that a row renders only when its own dish or count changes.
  const onAdd = useLatestCallback(given.onAdd);
  const onRemove = useLatestCallback(given.onRemove);
  const onOpen = useLatestCallback(given.onOpen);
  const actions = { onAdd, onRemove, onOpen };
  const expanded = Math.floor((useWindowDimensions().width - BESIDE_GRID) / TILE);
  const columns = useColumns({ compact: 1, medium: 2, expanded });
  const grid = columns > 1;
  const [typed, setTyped] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  // The field and the chips answer at once, and the list follows.
  const search = useDeferredValue(typed.trim());
  const listedId = useDeferredValue(categoryId);
  const list = useRef<FlashListRef<MenuRow>>(null);
  // Effects also run when the picker comes back from behind the draft, and then it keeps its place.
  const filter = `${listedId} ${search}`;
  const scrolledFor = useRef(filter);
  useEffect(() => {
    if (scrolledFor.current !== filter)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    scrolledFor.current = filter;
  }, [filter]);

  // Left to the compiler, these would be worked out again at each tap.
  const offered = useMemo(() => offeredOn(channel, menu.sections), [channel, menu.sections]);
  const rows = useMemo(() => {
    const chosen = search ? undefined : offered.find(({ category }) => category.id === listedId);
    return menuRows(chosen ? [chosen] : offered, search);
  }, [offered, listedId, search]);

  const offMenu = { label: 'Not on the menu', variant: 'outline', onPress: onOffMenu } as const;
  if (offered.length === 0) {
    return (
      <EmptyState
        icon={Soup}
        title={`No dishes for ${CHANNEL_LABELS[channel].toLowerCase()}`}
        message="The owner adds dishes, and chooses where they are offered, under Menu."
        action={offMenu}
      />
    );
  }

  function renderRow({ item: row }: { item: MenuRow }): ReactElement {
    if (row.kind === 'heading') {
      return (
        <View style={[styles.heading, grid && styles.gridHeading]}>
          <SectionHeading title={row.category.name} />
        </View>
      );
    }
    const count = counts.get(row.dish.id) ?? 0;
    const dish = <DishButton {...actions} dish={row.dish} menu={menu} count={count} tile={grid} />;
    return grid ? (
      dish
    ) : (
      <CardRow first={row.first} last={row.last}>
        {dish}
      </CardRow>
    );
  }

  return (
    <View style={styles.fill}>
      <Row style={styles.search}>
        <SearchField grow label="Search dishes" value={typed} onChangeText={setTyped} />
        <IconButton icon={SquarePen} label={offMenu.label} onPress={onOffMenu} />
      </Row>
      <List
        key={columns}
        ref={list}
        data={rows}
        numColumns={columns}
        overrideItemLayout={(layout, row) => {
          layout.span = row.kind === 'heading' ? columns : 1;
        }}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        contentContainerStyle={grid ? gridPadding : listPadding}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No dish matches"
            message="Try fewer letters."
            action={{ ...offMenu, label: 'Add it with a price' }}
          />
        }
        renderItem={renderRow}
      />
      {offered.length > 1 && !search && (
        <Strip role="radiogroup" aria-label="Category">
          <Choice
            role="radio"
            label="All"
            selected={!offered.some(({ category }) => category.id === categoryId)}
            onPress={() => setCategoryId(null)}
          />
          {offered.map(({ category }) => (
            <CategoryChoice
              key={category.id}
              category={category}
              selected={category.id === categoryId}
              onChoose={setCategoryId}
            />
          ))}
        </Strip>
      )}
    </View>
  );
}

interface CategoryChoiceProps {
  category: Category;
  selected: boolean;
  onChoose: (id: string) => void;
}

const CategoryChoice = memo(function CategoryChoice({
  category: { id, name },
  selected,
  onChoose,
}: CategoryChoiceProps): ReactElement {
  return (
    <Choice brief role="radio" label={name} selected={selected} onPress={() => onChoose(id)} />
  );
});

// A tile brings a margin of its own.
const gridPadding = { ...listPadding, paddingHorizontal: space.lg - space.xs };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { paddingVertical: space.sm },
  gridHeading: { paddingHorizontal: space.xs },
});
