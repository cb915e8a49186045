import Soup from 'lucide-react-native/icons/soup';
import { useState, type ReactElement } from 'react';
import { useCategories, useMenuItems } from '@/api/lists';
import { useLastKnown } from '@/components/forms/useLastKnown';
import { useMenuSections } from '@/components/menu/useMenuSections';
import { EmptyState, Loaded, Screen } from '@/components/ui';
import { DishEditor } from './DishEditor';

interface DishScreenProps {
  /** Left out for a new dish, which starts in `categoryId` if that is given. */
  id?: string;
  categoryId?: string;
}

export function DishScreen({ id, categoryId }: DishScreenProps): ReactElement {
  const menu = useMenuSections();
  const categories = useCategories().data;
  const current = useMenuItems((dishes) => dishes.find((each) => each.id === id)).data;
  const dish = useLastKnown(current);
  const [blank, setBlank] = useState({ nth: 1, categoryId });

  if (categories && (dish || !id)) {
    return (
      <DishEditor
        key={blank.nth}
        dish={current}
        categories={categories}
        startIn={blank.categoryId}
        onAddAnother={(next) => setBlank({ nth: blank.nth + 1, categoryId: next })}
      />
    );
  }
  return (
    <Screen title={id ? 'Edit dish' : 'New dish'} back="/menu">
      <Loaded query={menu}>
        {() => <EmptyState icon={Soup} title="This dish is no longer on the menu" />}
      </Loaded>
    </Screen>
  );
}
