import rateLimit from '@fastify/rate-limit';
import { MINUTE, Refusal, routes, type Route } from '@roq/domain';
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

type Check = (route: Route, request: FastifyRequest, reply: FastifyReply) => Promise<void>;
type Limiter = ReturnType<FastifyInstance['createRateLimit']>;

/** Call `check` once the caller is known, so that a stranger cannot use up the staff's share. */
export interface RateLimits {
  check: Check;
}

function isCustomerWrite(route: Route): boolean {
  return route.path.startsWith('/customer/') && route.method !== 'GET';
}

function addressLimit(route: Route): number | undefined {
  if (isCustomerWrite(route)) return CUSTOMER_WRITES_PER_ADDRESS;
  if (route.access !== 'public') return undefined;
  return route.path.startsWith('/auth/') ? SIGN_IN_PER_ADDRESS : PUBLIC_READS_PER_ADDRESS;
}

function callerLimit(route: Route): number | undefined {
  if (route.access === 'public') return undefined;
  if (route.upload) return PHOTOS_PER_SESSION;
  if (MAILING_ROUTES.includes(route)) return MAILS_PER_SESSION;
  return isCustomerWrite(route) ? WRITES_PER_CUSTOMER : ANYTHING_PER_TOKEN;
}

export async function createRateLimits(
  app: FastifyInstance,
  enabled: boolean,
): Promise<RateLimits> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });

  /** Each route counts on its own. */
  function checkBy(
    limitOf: (route: Route) => number | undefined,
    key?: { keyGenerator: (request: FastifyRequest) => string },
  ): Check {
    const limiters = new Map<Route, Limiter>();
    return async (route, request, reply) => {
      const max = enabled ? limitOf(route) : undefined;
      if (max === undefined) return;
      const limiter = limiters.get(route) ?? app.createRateLimit({ max, ...key });
      limiters.set(route, limiter);
      const result = await limiter(request);
      if (result.isAllowed || !result.isExceeded) return;
      reply.header('Retry-After', result.ttlInSeconds);
      throw new Refusal(
        'rate_limited',
        `Too many requests. Try again in ${result.ttlInSeconds} seconds.`,
      );
    };
  }

  const checkCaller = checkBy(callerLimit, { keyGenerator: bearerToken });
  const checkAddress = checkBy(addressLimit);
  return {
    async check(...call) {
      // In this order, so that one phone's flood does not use up the whole room's share.
      await checkCaller(...call);
      await checkAddress(...call);
    },
  };
}
