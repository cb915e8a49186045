import { isDeepStrictEqual } from 'node:util';
import { ApiError, type Api } from '@roq/client';
import { routes, type Route } from '@roq/domain';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { NOON, startWorld, type World, type WorldOptions } from './world';

/** The server does not validate its answers, so here each must match its schema, with no extra field. */
function checkAnswers(api: Api) {
  for (const [area, areaRoutes] of Object.entries(routes)) {
    const calls = (api as any)[area];
    for (const [name, route] of Object.entries<Route>(areaRoutes)) {
      const call = calls[name];
      calls[name] = async (request: unknown) => {
        const answer = await call(request);
        const parsed = route.response.parse(answer);
        if (!isDeepStrictEqual(parsed, answer)) expect(answer).toEqual(parsed);
        return answer;
      };
    }
  }
  return api;
}

/** One server for a test file. Each test opens its own shop, and starts at `NOON`. */
export function useWorld(options?: WorldOptions | (() => WorldOptions)): World {
  const world = {} as World;
  beforeAll(async () => {
    Object.assign(
      world,
      await startWorld({
        wrapApi: checkAnswers,
        ...(typeof options === 'function' ? options() : options),
      }),
    );
  });
  beforeEach(() => world.clock.set(NOON));
  afterAll(() => world.close());
  return world;
}

/** The error of a call that must fail. */
export async function refusal(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.catch((error: unknown) => error);
  if (outcome instanceof ApiError) return outcome;
  throw outcome instanceof Error
    ? outcome
    : new Error(`Expected a refusal: ${JSON.stringify(outcome)}`);
}

/** "422 store_closed", or "ok". */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error: unknown) =>
      error instanceof ApiError ? `${error.status} ${error.code}` : Promise.reject(error),
  );
}

/** Sorted, for calls that race. */
export async function outcomesOf(...calls: Promise<unknown>[]): Promise<string[]> {
  return (await Promise.all(calls.map(outcomeOf))).sort();
}
