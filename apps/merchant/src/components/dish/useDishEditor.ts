import { nameKey, type Category, type MenuItem, type OptionGroup } from '@roq/domain';
import { useState } from 'react';
import { useMoney } from '@/api/store';
import { useSave } from '@/api/useSave';
import { useEditor, type Editor } from '@/components/forms/useEditor';
import { useLastKnown } from '@/components/forms/useLastKnown';
import { usePhotoUpload } from '@/components/photos/usePhotoUpload';
import { api } from '@/sync/client';
import {
  blankDish,
  describeDish,
  dishFormSchema,
  dishValues,
  NEW_CATEGORY,
  type DishEntry,
  type DishValues,
} from './dishForm';

export interface DishContext {
  dish: MenuItem | undefined;
  categories: Category[];
  /** The category of a new dish. */
  startIn: string | undefined;
}

/** Item Edit's form. Saving it makes a new category first, then uploads a new photo. */
export function useDishEditor(
  { dish, categories, startIn }: DishContext,
  groups: OptionGroup[] | undefined,
  onSaved: (dish: MenuItem) => void,
): Editor<MenuItem, DishValues, DishEntry> {
  const { currency } = useMoney();
  const [blank] = useState(() => blankDish(startIn ?? categories[0]?.id));
  // A dish that was deleted elsewhere comes back on or off sale, as it was.
  const onSale = useLastKnown(dish)?.onSale;
  const photo = usePhotoUpload();
  const addCategory = useSave<Category, { name: string }, Category>(undefined, {
    ...api.categories,
    saves: 'category',
  });

  async function categoryNamed(name: string): Promise<string | undefined> {
    const existing = categories.find((category) => nameKey(category.name) === nameKey(name));
    return (existing ?? (await addCategory.run({ name })))?.id;
  }

  return useEditor({
    ...api.menuItems,
    saves: 'menuItem',
    record: dish,
    schema: dishFormSchema(currency),
    valuesOf: (saved) => (saved ? dishValues(saved, currency) : blank),
    describe: (theirs) => describeDish(theirs, [...categories, ...(groups ?? [])]),
    prepare: async ({ newCategory = '', ...entry }, saved) => {
      const categoryId =
        entry.categoryId === NEW_CATEGORY ? await categoryNamed(newCategory) : entry.categoryId;
      if (!categoryId) return undefined;
      const optionGroupIds = entry.optionGroupIds.filter(
        (id) => groups?.some((group) => group.id === id) ?? true,
      );
      return photo.prepare({ ...entry, categoryId, optionGroupIds }, saved);
    },
    create: ({ body, ...once }) => api.menuItems.create({ body: { ...body, onSale }, ...once }),
    onSaved: (saved) => {
      photo.onSaved(saved);
      onSaved(saved);
    },
  });
}
