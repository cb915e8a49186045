import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import LayoutList from 'lucide-react-native/icons/layout-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useMenuItems, useOptionGroups } from '@/api/lists';
import { useExportMenu } from '@/api/menuImport';
import { useIsOwner } from '@/api/store';
import { Button, EmptyState, IconButton, Loaded, Row, Screen, SearchField } from '@/components/ui';
import { CategorySheet } from './CategorySheet';
import { DishSheet } from './DishSheet';
import { MenuList, type MenuListProps } from './MenuList';
import { menuRows, type MenuSection } from './menuRows';
import { PriceSheet } from './PriceSheet';
import { useMenuSections } from './useMenuSections';

function addDish(): void {
  router.push('/dishes/new');
}

function importMenu(): void {
  router.push('/import-menu');
}

export function MenuScreen(): ReactElement {
  const isOwner = useIsOwner();
  const hasDishes = useMenuItems((dishes) => dishes.length > 0).data;
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Menu"
      scroll={!hasDishes}
      actions={isOwner && <IconButton icon={Plus} label="Add a dish" onPress={addDish} />}
      toolbar={
        hasDishes && <SearchField label="Search dishes" value={search} onChangeText={setSearch} />
      }
    >
      <MenuBody search={search} />
    </Screen>
  );
}

function MenuBody({ search }: { search: string }): ReactElement {
  const menu = useMenuSections();
  const settledSearch = useDeferredValue(search);
  const [dishId, setDishId] = useState<string>();
  const [pricedId, setPricedId] = useState<string>();
  const [categoryId, setCategoryId] = useState<string>();
  const dish = useMenuItems((dishes) => dishes.find(({ id }) => id === dishId)).data;
  const priced = useMenuItems((dishes) => dishes.find(({ id }) => id === pricedId)).data;
  const section = menu.data?.find(({ category }) => category.id === categoryId);
  return (
    <>
      <Loaded query={menu}>
        {(sections) => (
          <Dishes
            sections={sections}
            search={settledSearch}
            onOpenDish={setDishId}
            onOpenPrice={setPricedId}
            onOpenCategory={setCategoryId}
          />
        )}
      </Loaded>
      {dish && <DishSheet dish={dish} onClose={() => setDishId(undefined)} />}
      {pricedId && <PriceSheet dish={priced} onClose={() => setPricedId(undefined)} />}
      {section && <CategorySheet section={section} onClose={() => setCategoryId(undefined)} />}
    </>
  );
}

interface DishesProps extends Omit<MenuListProps, 'rows' | 'header'> {
  sections: MenuSection[];
}

const Dishes = memo(function Dishes({ sections, search, ...openers }: DishesProps): ReactElement {
  const isOwner = useIsOwner();
  if (sections.every(({ dishes }) => dishes.length === 0)) return <NoDishes />;
  const rows = menuRows(sections, search);
  if (rows.length === 0) {
    return <EmptyState icon={SearchX} title="No dish matches" message="Try fewer letters." />;
  }
  return (
    <MenuList
      rows={rows}
      search={search}
      header={search !== '' ? undefined : isOwner ? <OwnerLinks hasDishes /> : <StaffLinks />}
      {...openers}
    />
  );
});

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
      <Button large variant="outline" icon={FileUp} label="Import a menu" onPress={importMenu} />
    </>
  );
}

function OptionGroupsLink(): ReactElement {
  return (
    <Button
      variant="text"
      icon={ListChecks}
      label="Option groups"
      onPress={() => router.push('/option-groups')}
    />
  );
}

function StaffLinks(): ReactElement | null {
  const hasGroups = useOptionGroups((groups) => groups.length > 0).data;
  return hasGroups ? (
    <Row>
      <OptionGroupsLink />
    </Row>
  ) : null;
}

function OwnerLinks({ hasDishes }: { hasDishes?: boolean }): ReactElement {
  const exporting = useExportMenu();
  return (
    <Row wrap gap="none">
      <Button
        variant="text"
        icon={LayoutList}
        label="Categories"
        onPress={() => router.push('/categories')}
      />
      <OptionGroupsLink />
      {hasDishes && (
        <Row wrap gap="none">
          <Button variant="text" icon={FileUp} label="Import" onPress={importMenu} />
          <Button
            variant="text"
            icon={FileDown}
            label="Export"
            loading={exporting.pending}
            disabled={exporting.disabled}
            onPress={() => exporting.run()}
          />
        </Row>
      )}
    </Row>
  );
}
