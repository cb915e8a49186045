import { router } from 'expo-router';
import LayoutList from 'lucide-react-native/icons/layout-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useIsOwner } from '@/api/store';
import { Button, EmptyState, IconButton, Loaded, Row, Screen, SearchField } from '@/components/ui';
import { CategorySheet } from './CategorySheet';
import { DishSheet } from './DishSheet';
import { MenuList } from './MenuList';
import { menuRows, type MenuSection } from './menuRows';
import { useMenuSections } from './useMenuSections';

function addDish(): void {
  router.push('/dishes/new');
}

export function MenuScreen(): ReactElement {
  const isOwner = useIsOwner();
  const menu = useMenuSections();
  const [search, setSearch] = useState('');
  const settledSearch = useDeferredValue(search);
  const hasDishes = menu.data?.some(({ dishes }) => dishes.length > 0);
  return (
    <Screen
      title="Menu"
      scroll={!hasDishes}
      actions={isOwner && <IconButton icon={Plus} label="Add a dish" onPress={addDish} />}
      toolbar={
        hasDishes && <SearchField label="Search dishes" value={search} onChangeText={setSearch} />
      }
    >
      <Loaded query={menu}>
        {(sections) =>
          hasDishes ? <Dishes sections={sections} search={settledSearch} /> : <NoDishes />
        }
      </Loaded>
    </Screen>
  );
}

function Dishes({ sections, search }: { sections: MenuSection[]; search: string }): ReactElement {
  const isOwner = useIsOwner();
  const [dishId, setDishId] = useState<string>();
  const [categoryId, setCategoryId] = useState<string>();
  const rows = menuRows(sections, search);
  const dish = dishId && sections.flatMap(({ dishes }) => dishes).find(({ id }) => id === dishId);
  const section = sections.find(({ category }) => category.id === categoryId);
  if (rows.length === 0) {
    return <EmptyState icon={SearchX} title="No dish matches" message="Try fewer letters." />;
  }
  return (
    <>
      <MenuList
        rows={rows}
        search={search}
        header={isOwner && search === '' ? <OwnerLinks /> : undefined}
        onOpenDish={setDishId}
        onOpenCategory={setCategoryId}
      />
      {dish ? <DishSheet dish={dish} onClose={() => setDishId(undefined)} /> : null}
      {section && <CategorySheet section={section} onClose={() => setCategoryId(undefined)} />}
    </>
  );
}

function NoDishes(): ReactElement {
  const isOwner = useIsOwner();
  if (!isOwner) {
    return <EmptyState icon={Soup} title="No dishes yet" message="The owner adds them here." />;
  }
  return (
    <>
      <OwnerLinks />
      <EmptyState
        icon={Soup}
        title="Add your first dish"
        message="Customers can order it as soon as you save."
        action={{ label: 'Add dish', icon: Plus, large: true, onPress: addDish }}
      />
    </>
  );
}

function OwnerLinks(): ReactElement {
  return (
    <Row wrap gap="none">
      <Button
        variant="text"
        icon={LayoutList}
        label="Categories"
        onPress={() => router.push('/categories')}
      />
      <Button
        variant="text"
        icon={ListChecks}
        label="Option groups"
        onPress={() => router.push('/option-groups')}
      />
    </Row>
  );
}
