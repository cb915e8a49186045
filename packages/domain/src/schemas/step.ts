// One history for orders, bills and sittings: who did what, and when.
import { z } from 'zod';
import { id, instant } from './common';

const stepKindSchema = z.enum([
  // An order's
  'advanced',
  'marked',
  'added',
  'changed',
  'removed',
  'rescheduled',
  'handed_over',
  // A bill's
  'comped',
  'uncomped',
  'discounted',
  'split',
  'merged',
  'paid',
  'written_off',
  'reopened',
  // A sitting's
  'seated',
  'joined',
  'set_aside',
  'ended',
  // An order's or a sitting's
  'moved',
  'undid',
]);
export type StepKind = z.infer<typeof stepKindSchema>;

export const stepSchema = z.object({
  kind: stepKindSchema,
  at: instant,
  byMemberId: id.nullable().describe('Null for a customer, or for the server itself.'),
  byEmail: z.string().nullable(),
  text: z.string().describe('What happened, to be shown as it is: "Removed 1× Beer".'),
  cents: z.int().optional().describe('The amount that it concerns.'),
  reason: z.string().optional(),
  undone: z.literal(true).optional(),
});
export type Step = z.infer<typeof stepSchema>;

export const stepNo = z
  .int()
  .min(0)
  .optional()
  .describe('The place in `steps` of the step that was shown. 409 if another has followed it.');
