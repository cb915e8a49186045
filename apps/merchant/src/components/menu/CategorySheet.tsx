import { countOf } from '@roq/domain';
import { router, type Href } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useSetCategoryOnSale } from '@/api/menu';
import { CategoryEditor } from '@/components/categories/CategoryEditor';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { haptics } from '@/device/haptics';
import type { MenuSection } from './menuRows';

interface CategorySheetProps {
  section: MenuSection;
  onClose: () => void;
}

export function CategorySheet({
  section: { category, dishes },
  onClose,
}: CategorySheetProps): ReactElement {
  const setOnSale = useSetCategoryOnSale(category.id);
  const [editing, setEditing] = useState(false);
  const onSale = dishes.filter((dish) => dish.onSale).length;
  const heldWithIt = dishes.filter((dish) => dish.offSaleReason === 'category_off').length;

  function open(href: Href): void {
    onClose();
    router.push(href);
  }

  async function switchAll(on: boolean): Promise<void> {
    if (!(await setOnSale.run(on))) return;
    haptics.success();
    onClose();
  }

  if (editing)
    return <CategoryEditor category={category} dishCount={dishes.length} onClose={onClose} />;
  return (
    <Sheet title={category.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={Plus}
          title="Add a dish here"
          onPress={() => open({ pathname: '/dishes/new', params: { categoryId: category.id } })}
        />
        <ListRow
          icon={Pencil}
          title="Edit category"
          detail="Its name, and when it is served."
          onPress={() => setEditing(true)}
        />
        {dishes.length > 1 && (
          <ListRow
            icon={ArrowUpDown}
            title="Reorder dishes"
            onPress={() => open(`/categories/${category.id}`)}
          />
        )}
        {onSale > 0 && (
          <ListRow
            icon={CircleOff}
            title="Take all off sale"
            detail={`${countOf(onSale, 'dish is', 'dishes are')} on sale.`}
            disabled={setOnSale.disabled}
            trailing={false}
            onPress={() => switchAll(false)}
          />
        )}
        {heldWithIt > 0 && (
          <ListRow
            icon={CircleCheck}
            title="Put all back on sale"
            detail="Dishes that were off before stay off."
            disabled={setOnSale.disabled}
            trailing={false}
            onPress={() => switchAll(true)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
