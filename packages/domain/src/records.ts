import type { z } from 'zod';
import { inviteSchema, memberSchema } from './schemas/account';
import { announcementSchema } from './schemas/announcement';
import { billSchema } from './schemas/bill';
import { categorySchema, menuItemSchema, optionGroupSchema } from './schemas/menu';
import { orderSchema } from './schemas/order';
import { displaySchema, queueTicketSchema } from './schemas/queue';
import { reservationSchema } from './schemas/reservation';
import { sittingSchema } from './schemas/sitting';
import { holidaySchema } from './schemas/store';
import { tableSchema } from './schemas/table';

/** A store's records, by the name that their events use. Devices get these fields and no others. */
export const RECORD_SCHEMAS = {
  order: orderSchema,
  bill: billSchema,
  sitting: sittingSchema,
  ticket: queueTicketSchema,
  table: tableSchema,
  menuItem: menuItemSchema,
  category: categorySchema,
  optionGroup: optionGroupSchema,
  reservation: reservationSchema,
  announcement: announcementSchema,
  holiday: holidaySchema,
  member: memberSchema,
  invite: inviteSchema,
  display: displaySchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type Records = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
