import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { useReorderDishes } from '@/api/menu';
import { useMenuSections } from '@/components/menu/useMenuSections';
import { EmptyState, ListRow, Loaded, Screen, Text } from '@/components/ui';
import { ReorderList } from './ReorderList';

export function ReorderDishesScreen({ categoryId }: { categoryId: string }): ReactElement {
  const menu = useMenuSections();
  const reorder = useReorderDishes(categoryId);
  const section = menu.data?.find(({ category }) => category.id === categoryId);
  return (
    <Screen
      title="Reorder dishes"
      back="/menu"
      scroll={false}
      toolbar={
        section && <Text tone="quiet">Customers see {section.category.name} in this order.</Text>
      }
    >
      <Loaded query={menu}>
        {() =>
          section?.dishes.length ? (
            <ReorderList records={section.dishes} reorder={reorder}>
              {({ name }) => <ListRow title={name} />}
            </ReorderList>
          ) : (
            <EmptyState icon={Soup} title="No dishes here" message="Go back to the menu." />
          )
        }
      </Loaded>
    </Screen>
  );
}
