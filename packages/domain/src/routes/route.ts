import type { z } from 'zod';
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
  response: z.ZodType;
  /** The answer's media type, when it is not JSON. */
  produces?: string;
  /** Answers 201. */
  creates?: true;
  /** Honours an `Idempotency-Key` header. */
  idempotent?: true;
}

/** A signed-in POST that creates something. */
export const CREATES = { method: 'POST', creates: true, idempotent: true } as const;

type Part = 'params' | 'query' | 'body';

/** A request as it is sent. */
export type InputOf<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>;
};

/** A request once it has been checked. */
export type ParsedOf<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export type ResponseOf<R extends Route> = z.output<R['response']>;

export function mayCall(role: Role, route: Pick<Route, 'access'>): boolean {
  return route.access !== 'owner' || role === 'owner';
}
