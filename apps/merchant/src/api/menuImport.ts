import {
  LIMITS,
  type ImportedDish,
  type ImportOutcome,
  type MenuPreview,
  type PreviewQuery,
} from '@roq/domain';
import type { MenuFile } from '@/device/menuFile';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { shareCsv } from './shareCsv';
import { useAction, type Action } from './useAction';

const IMPORT_TIMEOUT = 60_000;

interface Reading {
  file: MenuFile;
  query?: PreviewQuery;
}

/** Its error is for the screen to show. */
export function usePreviewMenu(): Action<Reading, MenuPreview> {
  return useAction({
    send: async ({ file, query }) => {
      if ((file.bytes ?? 0) > LIMITS.menuFileBytes)
        throw new Error('A menu file can be at most 5 MB. Save a copy that holds only the menu.');
      return api.menuImports.preview({ body: file.form(), query });
    },
    onError: () => true,
  });
}

export function useImportMenu(): Action<ImportedDish[], ImportOutcome> {
  return useAction({
    send: (dishes, once) =>
      api.menuImports.create({ body: { dishes }, timeout: IMPORT_TIMEOUT, ...once }),
    // The answer holds no records, and the socket may be down.
    onSuccess: () => {
      for (const type of ['category', 'optionGroup', 'menuItem'] as const)
        void queryClient.invalidateQueries({ queryKey: keys.list(type) });
    },
  });
}

export function useExportMenu(): Action<void, void> {
  return useAction({ send: async () => shareCsv('menu.csv', await api.menuItems.csv()) });
}
