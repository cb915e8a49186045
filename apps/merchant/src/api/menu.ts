import type { Category, MenuItem, OptionGroup, Page } from '@roq/domain';
import { api } from '@/sync/client';
import { inTurn } from '@/sync/inTurn';
import { useAction, type Action } from './useAction';

export function useDuplicateDish(): Action<string, MenuItem> {
  return useAction({
    send: (id, once) => api.menuItems.duplicate({ params: { id }, ...once }),
    saves: 'menuItem',
  });
}

export function useReorderDishes(id: string): Action<string[], Page<MenuItem>> {
  return useAction({
    send: (ids) => inTurn(id, () => api.categories.reorderItems({ params: { id }, body: { ids } })),
    saves: 'menuItem',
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

export function useSetChoiceOnSale(id: string, choiceId: string): Action<boolean, OptionGroup> {
  return useAction({
    send: (onSale) =>
      inTurn(choiceId, () =>
        api.optionGroups.setChoiceOnSale({
          params: { id, choiceId },
          body: { onSale, expected: { onSale: !onSale } },
        }),
      ),
    saves: 'optionGroup',
  });
}
