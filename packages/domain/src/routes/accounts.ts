import { z } from 'zod';
import {
  email,
  inviteSchema,
  memberSchema,
  meSchema,
  passkeyAnswerSchema,
  passkeyOptionsSchema,
  passkeySchema,
  roleSchema,
  sessionSchema,
  signInCode,
} from '../schemas/account';
import { byId, id, listOf, name, nothing, pushToken } from '../schemas/common';
import { pushSchema } from '../schemas/push';
import { resource } from './resource';
import { CREATES, type Route } from './route';

export const auth = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Mail a sign-in code',
    body: z.object({ email }),
    response: z.object({ delivery: z.enum(['mail', 'terminal']).describe('Where the code went.') }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in with a code',
    body: z.object({ email, code: signInCode }),
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account',
    summary: 'End this session, and drop its push tokens',
    response: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    access: 'account',
    summary: 'The account, its store and its open invites',
    response: meSchema,
  },
} as const satisfies Record<string, Route>;

export const passkeys = {
  registerOptions: {
    method: 'POST',
    path: '/auth/passkey/register/options',
    access: 'account',
    summary: 'Begin adding a passkey',
    response: passkeyOptionsSchema,
  },
  register: {
    ...CREATES,
    path: '/auth/passkey/register/verify',
    access: 'account',
    summary: 'Add a passkey',
    body: passkeyAnswerSchema.extend({ name: name.optional() }),
    response: passkeySchema,
  },
  signInOptions: {
    method: 'POST',
    path: '/auth/passkey/sign-in/options',
    access: 'public',
    summary: 'Begin signing in with a passkey',
    response: passkeyOptionsSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/passkey/sign-in/verify',
    access: 'public',
    summary: 'Sign in with a passkey',
    body: passkeyAnswerSchema,
    response: sessionSchema,
  },
  list: {
    method: 'GET',
    path: '/auth/passkeys',
    access: 'account',
    summary: "List the account's passkeys",
    response: listOf(passkeySchema),
  },
  remove: {
    method: 'DELETE',
    path: '/auth/passkeys/:id',
    access: 'account',
    summary: 'Remove a passkey',
    params: byId,
    response: passkeySchema,
  },
} as const satisfies Record<string, Route>;

export const devices = {
  register: {
    method: 'POST',
    path: '/devices',
    access: 'account',
    summary: "Register this device's push token",
    body: z.object({ pushToken }),
    response: z.object({
      pushToken,
      relay: z.boolean().describe('Whether this server hands its pushes to a relay.'),
    }),
  },
  testAlert: {
    method: 'POST',
    path: '/alerts/test',
    access: 'staff',
    summary: "Send a test alert to the caller's devices",
    response: pushSchema,
  },
  testAlerts: {
    method: 'GET',
    path: '/alerts/test',
    access: 'staff',
    summary: "The caller's latest test alert of the last minute, for a device that polls",
    response: listOf(pushSchema),
  },
} as const satisfies Record<string, Route>;

export const invites = {
  ...resource({
    path: '/invites',
    noun: 'an invite',
    item: inviteSchema,
    create: z.object({ email }),
    change: z.object({ email: email.optional() }).describe('Renews the invite and mails it again.'),
    readers: 'owner',
  }),
  accept: {
    ...CREATES,
    path: '/invites/accept',
    access: 'account',
    summary: 'Join the store that invited this account',
    body: z.object({ inviteId: id }),
    response: memberSchema,
  },
} as const satisfies Record<string, Route>;

export const members = {
  ...resource({
    path: '/members',
    noun: 'a member',
    item: memberSchema,
    create: nothing,
    change: z
      .object({
        role: roleSchema,
        active: z.literal(false),
        expected: memberSchema.pick({ role: true, active: true }).partial(),
      })
      .partial(),
    readers: 'owner',
  }),
  // Nobody is added without consent, so creating a member is accepting an invite.
  create: { ...invites.accept, path: '/members' },
  leave: {
    method: 'POST',
    path: '/members/leave',
    access: 'staff',
    summary: 'Leave the store, and stay signed in. Its last owner cannot',
    response: memberSchema,
  },
} as const satisfies Record<string, Route>;
