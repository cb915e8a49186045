import { z } from 'zod';
import { id, instant } from './common';

const pushKindSchema = z.enum([
  'new_order',
  'order_reminder',
  'staff_order',
  'order_cancelled',
  'reservation_request',
  'test',
  'order',
  'queue_near',
  'queue_turn',
  'queue_waiting',
  'reservation',
  'announcement',
]);
export type PushKind = z.infer<typeof pushKindSchema>;

export const pushSchema = z
  .object({
    id,
    title: z.string(),
    body: z.string(),
    data: z.object({
      kind: pushKindSchema,
      storeId: id,
      orderId: id.optional(),
      ticketId: id.optional(),
      reservationId: id.optional(),
      announcementId: id.optional(),
      state: z.string().optional(),
    }),
    createdAt: instant,
  })
  .meta({ id: 'Push' });
export type Push = z.infer<typeof pushSchema>;

/** How a push travels. The server uses `send`; a device uses `register` and `onReceive`. */
export interface PushGateway {
  /** This device's token, or null when notifications are refused. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(handler: (push: Push) => void): () => void;
  send(token: string, title: string, body: string, push: Push): Promise<void>;
}
