import { z } from 'zod';
import type { Role } from '../schemas/account';

/** Who may call a route. `account` is anyone signed in; `staff` includes the owner. */
export type Access = 'public' | 'account' | 'staff' | 'owner' | 'customer' | 'display';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The body is a multipart form with the field `file`. */
  upload?: true;
  /** In place of the usual limit on a JSON body. */
  bodyBytes?: number;
  response: z.ZodType;
  /** The answer's media type, when it is not JSON. */
  produces?: string;
  /** Answers 201. */
  creates?: true;
}

/** A signed-in POST that creates something. */
export const CREATES = { method: 'POST', creates: true } as const;

type Part = 'params' | 'query' | 'body';

/** A change, with what its editor saw in the fields that it replaces. */
export type Edit<Fields> = Fields & { expected?: Partial<Fields> };

type BodyInput<R extends Route> = R['method'] extends 'PATCH'
  ? Edit<z.input<R['body']>>
  : z.input<R['body']>;

/** A request as it is sent. */
export type InputOf<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: P extends 'body'
    ? BodyInput<R>
    : z.input<R[P]>;
};

/** A request once it has been checked. */
export type ParsedOf<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export type ResponseOf<R extends Route> = z.output<R['response']>;

export function mayCall(role: Role, route: Pick<Route, 'access'>): boolean {
  return route.access !== 'owner' || role === 'owner';
}

/** A key belongs to its caller, so a route that has none honours none. */
export function honoursIdempotencyKey({ method, access }: Route): boolean {
  return method === 'POST' && access !== 'public';
}

/** The body as it is sent: every PATCH also takes `expected`, shaped like its own fields. */
export function requestBodyOf({ method, body }: Route): z.ZodObject | undefined {
  if (method !== 'PATCH' || !body || 'expected' in body.shape) return body;
  const expected = z
    .object(body.shape)
    .partial()
    .optional()
    .describe('What the editor saw in the fields it changes. 409 if any has changed since.');
  return body.safeExtend({ expected });
}
