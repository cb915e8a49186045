import { byTableName, routes, tableNames, type Table } from '@roq/domain';
import { wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { newCode } from '../secrets';
import { addTables, changeTable, deleteTable } from './layout';

export function tableRoutes(api: Endpoints): void {
  const { tables } = routes;

  api.list(tables.list, 'table', byTableName);
  api.write(
    tables.create,
    async (writer, { body }) => (await addTables(writer, [body.name], body.seats))[0] as Table,
  );
  api.write(tables.createRange, async (writer, { body }) =>
    wholeList(await addTables(writer, tableNames(body), body.seats)),
  );
  api.write(tables.update, (writer, { params, body }) => changeTable(writer, params.id, body));
  api.write(tables.remove, (writer, { params }) => deleteTable(writer, params.id));
  api.write(tables.rotateCode, async (writer, { params }) =>
    writer.update('table', await writer.find('table', params.id), { code: newCode() }),
  );
}
