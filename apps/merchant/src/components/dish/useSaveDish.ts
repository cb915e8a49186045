import { nameKey, type Category, type MenuItem } from '@roq/domain';
import { useOptionGroups } from '@/api/lists';
import { useAddDish, useChangeDish, useSaveCategory } from '@/api/menu';
import { changesTo } from '@/components/forms/changes';
import { saveWithPhoto } from '@/components/photos/saveWithPhoto';
import { NEW_CATEGORY, type DishEntry } from './dishForm';

/**
 * Saves what Item Edit holds: first a new category and a new photo, then the dish. Of an existing
 * dish, only the changed fields are sent, each with the value that it is meant to replace.
 */
export function useSaveDish(
  dish: MenuItem | undefined,
  categories: Category[],
  onUploaded: (url: string) => void,
): (entry: DishEntry) => Promise<MenuItem | undefined> {
  const addCategory = useSaveCategory();
  const add = useAddDish();
  const change = useChangeDish(dish?.id ?? '');
  const groups = useOptionGroups().data;

  async function categoryNamed(name: string): Promise<string | undefined> {
    const existing = categories.find((category) => nameKey(category.name) === nameKey(name));
    return (existing ?? (await addCategory.run(name)))?.id;
  }

  return async ({ newCategory, ...entry }) => {
    const isNew = entry.categoryId === NEW_CATEGORY;
    const categoryId = isNew ? await categoryNamed(newCategory) : entry.categoryId;
    if (!categoryId) return undefined;
    const optionGroupIds = entry.optionGroupIds.filter(
      (id) => groups?.some((group) => group.id === id) ?? true,
    );
    return saveWithPhoto({
      photo: entry.photoUrl,
      current: dish?.photoUrl ?? null,
      onUploaded,
      save: async (photoUrl) => {
        const fields = { ...entry, categoryId, optionGroupIds, photoUrl };
        if (!dish) return add.run(fields);
        const { changes, expected } = changesTo(dish, fields);
        return Object.keys(changes).length > 0 ? change.run({ ...changes, expected }) : dish;
      },
    });
  };
}
