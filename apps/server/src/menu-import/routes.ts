import { LIMITS, routes } from '@roq/domain';
import { sendCsv } from '../http/csv';
import type { Endpoints } from '../http/endpoints';
import { openInTurn, uploadedBytes } from '../media/uploads';
import { wholeMenu } from '../menu/whole-menu';
import { importMenu } from './apply';
import { menuCsv } from './export';
import { previewMenu } from './preview';

export function menuImportRoutes(api: Endpoints): void {
  const { menuImports, menuItems } = routes;

  api.read(menuImports.preview, async (reader, { request, query }) => {
    const upload = await uploadedBytes(request, 'menu file', LIMITS.menuFileBytes);
    return openInTurn(upload, async () =>
      previewMenu(upload, query, await wholeMenu(reader), reader.store.currency),
    );
  });
  api.write(menuImports.create, (writer, { body }) => importMenu(writer, body.dishes));
  api.read(menuItems.csv, async (reader, { reply }) => {
    const csv = menuCsv(await wholeMenu(reader), reader.store.currency);
    return sendCsv(reply, 'menu.csv', [csv]);
  });
}
