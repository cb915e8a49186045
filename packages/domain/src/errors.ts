/** Each error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  wrong_code: 401,
  forbidden: 403,
  no_store: 403,
  not_found: 404,
  already_updated: 409,
  idempotency_mismatch: 409,
  queue_empty: 409,
  already_member: 409,
  too_large: 413,
  unsupported_media: 415,
  store_closed: 422,
  item_unavailable: 422,
  invalid_options: 422,
  price_changed: 422,
  invalid_code: 422,
  invalid_transition: 422,
  last_line: 422,
  bill_closed: 422,
  payments_mismatch: 422,
  cannot_undo: 422,
  not_served: 422,
  over_capacity: 422,
  category_not_empty: 422,
  currency_fixed: 422,
  prices_do_not_fit: 422,
  name_mismatch: 422,
  name_taken: 422,
  table_not_ready: 422,
  table_occupied: 422,
  invite_expired: 422,
  passkey_refused: 422,
  last_owner: 422,
  limit_reached: 422,
  rate_limited: 429,
  internal: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** A request that the product turns down. The message is written for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

/** `details.current` lets the losing device show what the other one did. */
export function alreadyUpdated(current: object): Refusal {
  return new Refusal('already_updated', 'Already updated', { current });
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `That ${what} was not found.`);
}

/** `wait` is in milliseconds, and becomes the answer's `Retry-After`. */
export function rateLimited(message: string, wait: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(wait / 1000));
  return new Refusal('rate_limited', message, { retryAfterSeconds });
}
