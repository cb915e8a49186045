import { routes } from '@roq/domain';
import { wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { dismissAsJunk } from './dismiss';
import { listUnanswered } from './list';

export function junkRoutes(api: Endpoints): void {
  api.read(routes.unanswered.list, async (reader) => wholeList(await listUnanswered(reader)));
  api.write(routes.unanswered.dismiss, async (writer, { body }) => ({
    dismissed: await dismissAsJunk(writer, body.ids),
  }));
}
