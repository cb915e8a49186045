import type { ApiError, RequestOf } from '@roq/client';
import type { Category, MenuItem, MenuItemChange, OptionGroup, Page, Routes } from '@roq/domain';
import { api } from '@/sync/client';
import { inTurn } from '@/sync/inTurn';
import { useAction, type Action } from './useAction';

type NewDish = RequestOf<Routes['menuItems']['create']>['body'];
type NewGroup = RequestOf<Routes['optionGroups']['create']>['body'];

/** An editor shows what the other device changed, which says more than a toast. */
function shownByEditor({ code }: ApiError): boolean {
  return code === 'already_updated';
}

export function useAddDish(): Action<NewDish, MenuItem> {
  return useAction({
    send: (body, once) => api.menuItems.create({ body, ...once }),
    saves: 'menuItem',
  });
}

export function useChangeDish(id: string): Action<MenuItemChange, MenuItem> {
  return useAction({
    send: (body) => api.menuItems.update({ params: { id }, body }),
    saves: 'menuItem',
    onError: shownByEditor,
  });
}

export function useDuplicateDish(): Action<string, MenuItem> {
  return useAction({
    send: (id, once) => api.menuItems.duplicate({ params: { id }, ...once }),
    saves: 'menuItem',
  });
}

export function useDeleteDish(): Action<string, MenuItem> {
  return useAction({ send: (id) => api.menuItems.remove({ params: { id } }), removes: 'menuItem' });
}

export function useReorderDishes(id: string): Action<string[], Page<MenuItem>> {
  return useAction({
    send: (ids) => inTurn(id, () => api.categories.reorderItems({ params: { id }, body: { ids } })),
    saves: 'menuItem',
  });
}

/** Renames the category with that id, or adds one. */
export function useSaveCategory(id?: string): Action<string, Category> {
  return useAction({
    send: (name, once) =>
      id
        ? api.categories.update({ params: { id }, body: { name } })
        : api.categories.create({ body: { name }, ...once }),
    saves: 'category',
  });
}

export function useDeleteCategory(): Action<string, Category> {
  return useAction({
    send: (id) => api.categories.remove({ params: { id } }),
    removes: 'category',
  });
}

export function useReorderCategories(): Action<string[], Page<Category>> {
  return useAction({
    send: (ids) => inTurn('categories', () => api.categories.reorder({ body: { ids } })),
    saves: 'category',
  });
}

export function useSetCategoryOnSale(id: string): Action<boolean, Page<MenuItem>> {
  return useAction({
    send: (onSale) => api.categories.setOnSale({ params: { id }, body: { onSale } }),
    saves: 'menuItem',
  });
}

/** Changes `group` if it still is as given, or adds a new one. */
export function useSaveOptionGroup(): Action<{ group?: OptionGroup; body: NewGroup }, OptionGroup> {
  return useAction({
    send: ({ group, body }, once) =>
      group
        ? api.optionGroups.update({
            params: { id: group.id },
            body: { ...body, expectedVersion: group.version },
          })
        : api.optionGroups.create({ body, ...once }),
    saves: 'optionGroup',
  });
}

export function useDeleteOptionGroup(): Action<string, OptionGroup> {
  return useAction({
    send: (id) => api.optionGroups.remove({ params: { id } }),
    removes: 'optionGroup',
  });
}

export function useSetChoiceOnSale(id: string, choiceId: string): Action<boolean, OptionGroup> {
  return useAction({
    send: (onSale) =>
      inTurn(choiceId, () =>
        api.optionGroups.setChoiceOnSale({ params: { id, choiceId }, body: { onSale } }),
      ),
    saves: 'optionGroup',
  });
}
