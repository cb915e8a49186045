import {
  announcementStatus,
  latestFirst,
  narrow,
  publicAnnouncementSchema,
  routes,
} from '@roq/domain';
import { wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { addAnnouncement, changeAnnouncement, removeAnnouncement } from './publishing';

export function announcementRoutes(api: Endpoints, { database }: Services): void {
  const { announcements, customer } = routes;

  api.list(announcements.list, 'announcement', latestFirst);
  api.write(announcements.create, (writer, { body }) => addAnnouncement(writer, body));
  api.write(announcements.update, (writer, { params, body }) =>
    changeAnnouncement(writer, params.id, body),
  );
  api.write(announcements.remove, (writer, { params }) => removeAnnouncement(writer, params.id));

  api.on(customer.announcements, async ({ params }) => {
    const reader = await database.readStore(params.id);
    const visible = (await reader.all('announcement')).filter(
      (each) => announcementStatus(each, reader.today) === 'visible',
    );
    return wholeList(
      visible.sort(latestFirst).map((each) => narrow(publicAnnouncementSchema, each)),
    );
  });
  api.on(customer.subscribe, ({ caller, params: { id: storeId } }) =>
    database.writeStore(storeId, ({ transaction, db }) => {
      transaction.write(
        db
          .insertInto('subscriptions')
          .values({ storeId, customerId: caller.id })
          .onConflict((conflict) => conflict.doNothing()),
      );
      return { subscribed: true };
    }),
  );
  api.on(customer.unsubscribe, ({ caller, params: { id: storeId } }) =>
    database.writeStore(storeId, ({ transaction, db }) => {
      transaction.write(
        db
          .deleteFrom('subscriptions')
          .where('storeId', '=', storeId)
          .where('customerId', '=', caller.id),
      );
      return { subscribed: false };
    }),
  );
}
