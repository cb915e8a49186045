import { z } from 'zod';
import { plainText } from '../rules/text';
import { id, instant, name, storeRecord, text } from './common';
import { storeSchema } from './store';

// No character that means something in a mail header gets through.
const ADDRESS =
  /^[!#-'*+\-./-9=?^-~\u00a1-\uffff]+@([-0-9a-z\u00a1-\uffff]+\.)+[-0-9a-z\u00a1-\uffff]+$/;

export const email = text(254)
  .overwrite((typed) => plainText(typed).toLowerCase())
  .refine(
    (address) => address.length <= 254 && ADDRESS.test(address),
    'Enter an e-mail address, such as name@example.com.',
  )
  .meta({ format: 'email' });

export const signInCode = text(32)
  .overwrite((typed) => plainText(typed).replace(/[\s-]/g, ''))
  .regex(/^(\d{6}|\d{16})$/, 'The code has six digits, and the long code sixteen.');

export const roleSchema = z.enum(['owner', 'staff']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = storeRecord
  .extend({
    userId: id,
    email,
    role: roleSchema,
    pushToken: z.string().nullable().describe("The newest of the member's devices."),
    active: z.boolean(),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const inviteSchema = storeRecord
  .extend({
    email,
    role: z.literal('staff'),
    expiresAt: instant,
    used: z.boolean(),
    mailFailed: z.boolean().describe('Its mail has not gone out. The invite works all the same.'),
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const meSchema = z.object({
  user: z.object({ id, email }),
  member: memberSchema.nullable(),
  store: storeSchema.nullable(),
  invites: z.array(inviteSchema.extend({ storeName: name })),
  expiredInvites: z.array(z.object({ id, storeName: name })),
  formerStore: z
    .object({ name, reason: z.enum(['removed', 'deleted']) })
    .nullable()
    .describe('Why the account has no store, when that was not its own doing.'),
  mayCreateStore: z.boolean().describe("False when the operator's list leaves this address out."),
});
export type Me = z.infer<typeof meSchema>;

export const sessionSchema = z.object({ token: z.string() });

export const passkeySchema = z
  .object({ id, name, createdAt: instant, lastUsedAt: instant.nullable() })
  .meta({ id: 'Passkey' });
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyOptionsSchema = z.object({
  challengeId: id,
  options: z.record(z.string(), z.unknown()).describe('WebAuthn options, in their JSON form.'),
});

const encoded = z.string().max(20_000);

export const passkeyAnswerSchema = z.object({
  challengeId: id,
  credential: z
    .object({
      id: text(1400),
      rawId: encoded,
      type: encoded,
      response: z.object({
        clientDataJSON: encoded,
        // A phone sends the fields of the other ceremony as null.
        attestationObject: encoded.nullish(),
        authenticatorData: encoded.nullish(),
        signature: encoded.nullish(),
        userHandle: encoded.nullish(),
      }),
    })
    .describe('A WebAuthn credential, as JSON.'),
});
