export * from './errors';
export * from './limits';
export * from './rules/announcements';
export * from './rules/bills';
export * from './rules/cart';
export * from './rules/category-hours';
export * from './rules/codes';
export * from './rules/currency';
export * from './rules/edits';
export * from './rules/habits';
export * from './rules/hours';
export * from './rules/kitchen';
export * from './rules/menu';
export * from './rules/menu-import';
export * from './rules/money';
export * from './rules/orders';
export * from './rules/pause';
export * from './rules/queue';
export * from './rules/queue-pace';
export * from './rules/quotes';
export * from './rules/reports';
export * from './rules/reservations';
export * from './rules/room';
export * from './rules/shares';
export * from './rules/statistics';
export * from './rules/tables';
export * from './rules/text';
export * from './rules/time';
export * from './rules/undo';
export * from './rules/wait-estimate';

// `export *` would build every schema as the app starts. A named one is built when it is first used.
export { SOCKET_CLOSE, socketHelloSchema } from './events';
export { RECORD_SCHEMAS } from './records';
export { routes } from './routes';
export { honoursIdempotencyKey, mayCall, requestBodyOf } from './routes/route';
export { passkeyAnswerSchema, passkeySchema, signInCode } from './schemas/account';
export {
  announcementChangeSchema,
  announcementSchema,
  newAnnouncementSchema,
} from './schemas/announcement';
export { PAYMENT_METHODS, compRequestSchema, discountRequestSchema } from './schemas/bill';
export {
  customerLineSchema,
  customerOrderSchema,
  customerRemovalSchema,
  customerReservationSchema,
  customerTicketSchema,
  narrow,
  publicAnnouncementSchema,
  publicMenuItemSchema,
  publicStoreSchema,
} from './schemas/customer';
export { errorBodySchema } from './schemas/error';
export { fields } from './schemas/fields';
export { guestSearchSchema } from './schemas/guest';
export { pricedLineSchema } from './schemas/line';
export {
  categorySchema,
  channelSchema,
  newMenuItemSchema,
  newOptionGroupSchema,
  optionGroupChangeSchema,
} from './schemas/menu';
export { COLUMN_ROLES, menuImportSchema } from './schemas/menu-import';
export {
  TOO_MANY_NOTES,
  addLinesSchema,
  lineChangeSchema,
  notesFit,
  staffOrderRequestSchema,
} from './schemas/order';
export { pushSchema } from './schemas/push';
export { ticketStandingSchema } from './schemas/queue';
export { historyChannelSchema, historyQuerySchema, reportRangeSchema } from './schemas/report';
export { TAKEN_OFF_KINDS, TILL_METHODS, salesQuerySchema } from './schemas/sales';
export {
  ENDS_TOO_EARLY,
  hoursSchema,
  newHolidaySchema,
  newStoreSchema,
  storeChangeSchema,
  storeSchema,
} from './schemas/store';
export { tableRangeSchema } from './schemas/table';
export { DISMISSED_AT_ONCE } from './schemas/unanswered';

export type * from './events';
export type * from './records';
export type * from './routes';
export type * from './routes/route';
export type * from './schemas/account';
export type * from './schemas/announcement';
export type * from './schemas/bill';
export type * from './schemas/customer';
export type * from './schemas/error';
export type * from './schemas/guest';
export type * from './schemas/line';
export type * from './schemas/menu';
export type * from './schemas/menu-import';
export type * from './schemas/order';
export type * from './schemas/push';
export type * from './schemas/queue';
export type * from './schemas/report';
export type * from './schemas/reservation';
export type * from './schemas/sales';
export type * from './schemas/seating';
export type * from './schemas/server';
export type * from './schemas/sitting';
export type * from './schemas/step';
export type * from './schemas/store';
export type * from './schemas/table';
export type * from './schemas/unanswered';
export type { Page } from './schemas/common';
