import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE, Refusal, routes, type OrderRequest, type Route } from '@roq/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { bearerToken } from './bearer';

// Requests a minute. One address can be a full dining room on the restaurant's Wi-Fi.
const SIGN_IN_PER_ADDRESS = 60;
const CUSTOMER_WRITES_PER_ADDRESS = 400;
const PUBLIC_READS_PER_ADDRESS = 6_000;
const WRITES_PER_CUSTOMER = 30;
const MAILS_PER_SESSION = 20;
const PHOTOS_PER_SESSION = 60;
const ANYTHING_PER_TOKEN = 6_000;

const MAILING_ROUTES: Route[] = [routes.invites.create, routes.invites.update];

type Limiter = ReturnType<FastifyInstance['createRateLimit']>;

function isCustomerWrite(route: Route): boolean {
  return route.path.startsWith('/customer/') && route.method !== 'GET';
}

/** What one token may send, or one address that is signing in. Refused requests count too. */
function attemptLimit(route: Route): number | undefined {
  if (route.access === 'public')
    return route.path.startsWith('/auth/') ? SIGN_IN_PER_ADDRESS : undefined;
  if (route.upload) return PHOTOS_PER_SESSION;
  if (MAILING_ROUTES.includes(route)) return MAILS_PER_SESSION;
  return isCustomerWrite(route) ? WRITES_PER_CUSTOMER : ANYTHING_PER_TOKEN;
}

/** What all the guests on one address share. Only a request that succeeds counts. */
function roomLimit(route: Route): number | undefined {
  if (isCustomerWrite(route)) return CUSTOMER_WRITES_PER_ADDRESS;
  return route.access === 'public' && route.method === 'GET' ? PUBLIC_READS_PER_ADDRESS : undefined;
}

/** An IPv6 /64 is one address. Guests at tables have a share that nobody without a code can use. */
export function roomOf({ ip, body }: FastifyRequest): string {
  const { channel, tableCode } = (body ?? {}) as Partial<OrderRequest>;
  return `${normalizeIP(ip ?? '')} ${channel === 'dine_in' && tableCode ? 'seated' : 'anyone'}`;
}

/** Each route counts on its own. */
export class RateLimits {
  private readonly attempts = new Map<Route, Limiter>();
  private readonly rooms = new Map<Route, Limiter>();

  private constructor(app: FastifyInstance, limited: Route[]) {
    for (const route of limited) {
      const [attempts, shared] = [attemptLimit(route), roomLimit(route)];
      const key = route.access === 'public' ? {} : { keyGenerator: bearerToken };
      if (attempts) this.attempts.set(route, app.createRateLimit({ max: attempts, ...key }));
      if (shared) this.rooms.set(route, app.createRateLimit({ max: shared, keyGenerator: roomOf }));
    }
  }

  static async create(app: FastifyInstance, enabled: boolean): Promise<RateLimits> {
    await app.register(rateLimit, { global: false, timeWindow: MINUTE });
    const all = Object.values(routes).flatMap((area) => Object.values<Route>(area));
    return new RateLimits(app, enabled ? all : []);
  }

  /** Call it once the caller is known, so that a stranger cannot use up the staff's share. */
  async countAttempt(route: Route, reply: FastifyReply): Promise<void> {
    refuseExcess(await this.attempts.get(route)?.(reply.request), reply);
  }

  async withinRoomShare<Answer>(
    route: Route,
    reply: FastifyReply,
    handle: () => Answer,
  ): Promise<Answer> {
    const limiter = this.rooms.get(route);
    if (!limiter) return handle();
    refuseExcess(await limiter(reply.request, { increment: false }), reply);
    const answer = await handle();
    await limiter(reply.request);
    return answer;
  }
}

function refuseExcess(count: Awaited<ReturnType<Limiter>> | undefined, reply: FastifyReply): void {
  if (!count || count.isAllowed || !count.isExceeded) return;
  reply.header('Retry-After', count.ttlInSeconds);
  throw new Refusal(
    'rate_limited',
    `Too many requests. Try again in ${count.ttlInSeconds} seconds.`,
  );
}
