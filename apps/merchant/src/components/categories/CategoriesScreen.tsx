import { countOf, DEFAULT_STATION } from '@roq/domain';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useReorderCategories } from '@/api/menu';
import { useMenuSections } from '@/components/menu/useMenuSections';
import { weekWords } from '@/components/store/weeklyHours';
import { Button, EmptyState, Icon, ListRow, Loaded, Screen } from '@/components/ui';
import { CategoryEditor } from './CategoryEditor';
import { ReorderList } from './ReorderList';

export function CategoriesScreen(): ReactElement {
  const menu = useMenuSections();
  const reorder = useReorderCategories();
  const [editing, setEditing] = useState<{ id?: string }>();
  const categories = menu.data?.map(({ category, dishes }) => ({
    ...category,
    dishCount: dishes.length,
  }));
  const edited = menu.data?.find(({ category }) => category.id === editing?.id);
  return (
    <Screen
      title="Categories"
      back="/menu"
      scroll={false}
      footer={<Button large icon={Plus} label="Add category" onPress={() => setEditing({})} />}
    >
      <Loaded query={{ ...menu, data: categories }}>
        {(records) =>
          records.length === 0 ? (
            <EmptyState
              icon={LayoutList}
              title="No categories yet"
              message="They divide the menu, such as Starters, Mains and Drinks."
            />
          ) : (
            <ReorderList records={records} reorder={reorder}>
              {({ id, name, dishCount, station, hours }) => (
                <ListRow
                  title={name}
                  detail={[
                    countOf(dishCount, 'dish', 'dishes'),
                    station !== DEFAULT_STATION && (station ?? 'No preparing'),
                    hours && weekWords(hours),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  trailing={<Icon glyph={Pencil} tone="quiet" size={16} />}
                  onPress={() => setEditing({ id })}
                />
              )}
            </ReorderList>
          )
        }
      </Loaded>
      {editing && categories && (
        <CategoryEditor
          category={edited?.category}
          dishCount={edited?.dishes.length ?? 0}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
