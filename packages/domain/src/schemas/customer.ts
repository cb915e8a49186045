// What a customer may see. Each view picks its fields, so a new field stays private by default.
import { z } from 'zod';
import { announcementSchema } from './announcement';
import { billLineSchema, billSchema } from './bill';
import { instant } from './common';
import { lineStateSchema, pricedLineSchema } from './line';
import { categorySchema, menuItemSchema, optionGroupSchema } from './menu';
import { orderSchema, orderStateSchema } from './order';
import { queueTicketSchema } from './queue';
import { reservationSchema } from './reservation';
import { storeSchema, storeStatusSchema } from './store';

export const publicStoreSchema = storeSchema
  .pick({
    id: true,
    name: true,
    timeZone: true,
    currency: true,
    hours: true,
    services: true,
    charges: true,
    prepMinutes: true,
    pausedUntil: true,
    pauseCovers: true,
    version: true,
  })
  .meta({ id: 'PublicStore' });

export const storeFrontSchema = publicStoreSchema.extend({
  ...storeStatusSchema.omit({ offsets: true }).shape,
  accepting: storeSchema.shape.services.describe('What would be taken at this moment.'),
  needsTableCode: z.boolean(),
});
export type StoreFront = z.infer<typeof storeFrontSchema>;

export const publicMenuItemSchema = menuItemSchema
  .pick({
    id: true,
    categoryId: true,
    name: true,
    priceCents: true,
    description: true,
    channels: true,
    photoUrl: true,
    optionGroupIds: true,
    sort: true,
    onSale: true,
    version: true,
  })
  .meta({ id: 'PublicMenuItem' });
export type PublicMenuItem = z.infer<typeof publicMenuItemSchema>;

export const publicMenuSchema = z.object({
  currency: z.string(),
  categories: z.array(
    categorySchema.extend({
      returnsAt: instant
        .nullable()
        .describe('Set while it is outside its hours: its dishes cannot be ordered until then.'),
    }),
  ),
  items: z.array(publicMenuItemSchema),
  optionGroups: z.array(optionGroupSchema),
});
export type PublicMenu = z.infer<typeof publicMenuSchema>;

export const publicAnnouncementSchema = announcementSchema.pick({
  id: true,
  title: true,
  body: true,
  photoUrl: true,
  startsOn: true,
  endsOn: true,
});

export const customerLineSchema = pricedLineSchema.extend({ state: lineStateSchema });
export const customerRemovalSchema = pricedLineSchema.extend({ reason: z.string(), at: instant });

export const customerOrderSchema = orderSchema
  .pick({
    id: true,
    storeId: true,
    number: true,
    channel: true,
    table: true,
    customerId: true,
    deliveryAddress: true,
    note: true,
    totalCents: true,
    state: true,
    pickupCode: true,
    cancelReason: true,
    paid: true,
    dueAt: true,
    createdAt: true,
    archivedAt: true,
    version: true,
  })
  .extend({
    lines: z.array(customerLineSchema),
    removedLines: z.array(customerRemovalSchema),
    history: z.array(z.object({ state: orderStateSchema, at: instant })),
  })
  .meta({ id: 'CustomerOrder' });
export type CustomerOrder = z.infer<typeof customerOrderSchema>;

export const customerBillSchema = billSchema
  .pick({
    id: true,
    state: true,
    serviceDate: true,
    charges: true,
    subtotalCents: true,
    discountCents: true,
    serviceCents: true,
    deliveryFeeCents: true,
    taxCents: true,
    totalCents: true,
    payments: true,
    tipCents: true,
  })
  .extend({ lines: z.array(billLineSchema.omit({ compReason: true })) })
  .meta({ id: 'CustomerBill' });

export const customerTicketSchema = queueTicketSchema
  .pick({
    id: true,
    storeId: true,
    date: true,
    number: true,
    partySize: true,
    state: true,
    skipReason: true,
    table: true,
    takenAt: true,
    calledAt: true,
    version: true,
  })
  .extend({
    position: z.int().nullable().describe('Among the waiting, from 1.'),
    estimatedWaitMinutes: z.int().nullable().describe('Null while there is too little to go on.'),
  })
  .meta({ id: 'CustomerTicket' });
export type CustomerTicket = z.infer<typeof customerTicketSchema>;

export const customerReservationSchema = reservationSchema
  .pick({
    id: true,
    storeId: true,
    customerId: true,
    name: true,
    partySize: true,
    at: true,
    state: true,
    note: true,
    version: true,
  })
  .meta({ id: 'CustomerReservation' });
export type CustomerReservation = z.infer<typeof customerReservationSchema>;

/** Copies only the fields that a view names, without the cost of validating them again. */
export function narrow<View extends z.ZodObject>(view: View, record: z.infer<View>): z.infer<View> {
  const narrowed: Record<string, unknown> = {};
  for (const field in view.shape) narrowed[field] = record[field];
  return narrowed as z.infer<View>;
}
