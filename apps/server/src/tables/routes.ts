import { byTableName, routes, tableNames, type Table } from '@roq/domain';
import { wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { newCode } from '../secrets';
import { checkOutTable } from './checkout';
import { addTables, deleteTable, renameTable } from './layout';
import { freeTable, moveParty } from './seating';

export function tableRoutes(api: Endpoints): void {
  const { tables } = routes;

  api.list(tables.list, 'table', byTableName);
  api.write(
    tables.create,
    async (writer, { body }) => (await addTables(writer, [body.name]))[0] as Table,
  );
  api.write(tables.createRange, async (writer, { body }) =>
    wholeList(await addTables(writer, tableNames(body))),
  );
  api.write(tables.update, (writer, { params, body }) => renameTable(writer, params.id, body.name));
  api.write(tables.remove, (writer, { params }) => deleteTable(writer, params.id));
  api.write(tables.rotateCode, async (writer, { params }) =>
    writer.update('table', await writer.find('table', params.id), { code: newCode() }),
  );
  api.write(tables.move, (writer, { params, body }) =>
    moveParty(writer, params.id, body.toTableId),
  );
  api.write(tables.checkout, (writer, { caller, params, body }) =>
    checkOutTable(writer, params.id, body, caller),
  );
  api.write(tables.free, async (writer, { params }) =>
    freeTable(writer, await writer.find('table', params.id)),
  );
}
