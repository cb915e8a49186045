// Decides who hears of a change, and how much of it they may see.
import {
  customerReservationSchema,
  isPublic,
  narrow,
  publicMenuItemSchema,
  publicStoreSchema,
  type MerchantEvent,
} from '@roq/domain';
import { customerOrderOf } from '../orders/customer-view';
import type { LineWatch } from '../queue/line-watch';
import type { Hub } from '../realtime/hub';
import type { Notice } from '../db/notices';

const MENU_TYPES = ['menuItem', 'category', 'optionGroup'];
const OWNER_TYPES = ['member', 'invite', 'display'];
const MOVE_THE_ESTIMATE = ['store', 'table', 'reservation'];

export function fanOut(hub: Hub, lines: LineWatch, notice: Notice): void {
  if (notice.kind === 'close') return hub.close(notice.topic, notice.code);
  if (notice.kind === 'push') {
    return hub.send(notice.topic, { type: 'push', data: notice.push }, notice.except);
  }
  const { storeId, event } = notice;
  if (OWNER_TYPES.includes(event.type === 'removed' ? event.data.type : event.type)) {
    return hub.send(`owners:${storeId}`, event);
  }
  hub.send(`staff:${storeId}`, event);
  if (hub.has(`customers:${storeId}`) || event.type === 'order' || event.type === 'reservation') {
    tellCustomers(hub, storeId, event);
  }
  if (event.type === 'ticket') lines.changed(storeId, event.data);
  if (MOVE_THE_ESTIMATE.includes(event.type)) lines.changed(storeId);
}

function tellCustomers(hub: Hub, storeId: string, event: MerchantEvent): void {
  const following = `customers:${storeId}` as const;
  switch (event.type) {
    case 'order': {
      const owner = `customer:${event.data.customerId}` as const;
      if (hub.has(owner)) hub.send(owner, { type: 'order', data: customerOrderOf(event.data) });
      return;
    }
    case 'reservation':
      return hub.send(`customer:${event.data.customerId}`, {
        type: 'reservation',
        data: narrow(customerReservationSchema, event.data),
      });
    case 'menuItem':
      if (!isPublic(event.data)) return;
      return hub.send(following, {
        type: 'menuItem',
        data: narrow(publicMenuItemSchema, event.data),
      });
    case 'store':
      return hub.send(following, { type: 'store', data: narrow(publicStoreSchema, event.data) });
    case 'category':
    case 'optionGroup':
      return hub.send(following, event);
    case 'removed':
      if (MENU_TYPES.includes(event.data.type)) hub.send(following, event);
  }
}
