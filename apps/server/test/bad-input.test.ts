import { errorBodySchema, routes, type Route } from '@roq/domain';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { asJson, BAD_BODIES, someOf, variantsOf } from './support/bad-values';
import { furnish } from './support/furnish';
import { smallPhoto } from './support/photos';
import { operationsOf, query, rowsOf, send, type RawRequest } from './support/raw';
import { routeRules } from './support/route-rules';
import { openShop } from './support/shop';
import { outcomesOf, useWorld } from './support/suite';

const world = useWorld();

const routeNamed = new Map(
  Object.values(routes)
    .flatMap((area) => Object.values<Route>(area))
    .map((route) => [`${route.method} ${route.path.replace(/:(\w+)/g, '{$1}')}`, route]),
);

const bodyOf = (operation: any) => operation.requestBody?.content['application/json']?.schema;

function parametersIn(place: string, { parameters = [] }: any) {
  const found = parameters.filter((each) => each.in === place);
  return { type: 'object', properties: Object.fromEntries(found.map((p) => [p.name, p.schema])) };
}

function* badRequests(route: Route, operation: any, good: RawRequest = {}): Generator<RawRequest> {
  for (const params of variantsOf(parametersIn('path', operation), good.params)) {
    // An empty part would name another route.
    if (Object.values(params).every((part) => part !== '' && part !== undefined))
      yield { ...good, params } as RawRequest;
  }
  for (const query of variantsOf(parametersIn('query', operation), good.query)) {
    // Null and an empty list cannot be put in an address, so the request would be a good one.
    if (
      Object.values(query).every((value) => [value ?? []].flat().length > 0 || value === undefined)
    )
      yield { ...good, query } as RawRequest;
  }
  if (route.body) {
    for (const body of variantsOf(bodyOf(operation), good.body))
      yield { ...good, body: asJson(body) };
  }
  if (route.method !== 'GET') for (const body of BAD_BODIES) yield { ...good, body };
}

function passesSchemas(route: Route, { params, query, body }: RawRequest) {
  try {
    route.params?.parse(params);
    route.query?.parse(query ?? {});
    route.body?.parse(typeof body === 'string' ? JSON.parse(body) : body);
    return true;
  } catch {
    return false;
  }
}

test('no request gets a 500, and a refused one changes nothing', { timeout: 600_000 }, async () => {
  const shop = await furnish(world);
  const rules = routeRules(shop);
  const guest = shop.guest.session.token;
  const tokens = { customer: guest, 'own record': guest, display: shop.display.token };
  const snapshot = async () => (await rowsOf(world)).join('\n');
  let sent = 0;

  // The customer's routes go first, while the shop is still open and its dishes on sale.
  const operations = await operationsOf(world.url);
  const turn = ([name]: [string, unknown]) =>
    name.includes('/customer/')
      ? 0
      : /^DELETE|sign-out|PATCH \/stores/.test(name)
        ? 3
        : /orders|tickets/.test(name)
          ? 1
          : 2;
  for (const [name, operation] of operations.sort((a, b) => turn(a) - turn(b))) {
    const route = routeNamed.get(name);
    const [rule, good] = rules[name];
    const signedIn = /sign-out|POST \/stores$/.test(name)
      ? (await world.signIn()).token
      : shop.owner.token;
    const attempt = async (request: RawRequest) => {
      const headers = { 'Idempotency-Key': String(sent++) };
      const answer = await send(world.url, name, {
        ...request,
        headers,
        token: tokens[rule] ?? signedIn,
      });
      const label = `${name} ${JSON.stringify(request).slice(0, 300)}`;
      expect.soft(answer.status, label).toBeLessThan(500);
      if (answer.status >= 400)
        expect.soft(errorBodySchema.safeParse(answer.json).error, label).toBeUndefined();
      return { refused: answer.status >= 400, label };
    };

    // Reading the whole database is slow, so the requests that must be refused share one reading.
    const requests = someOf([...badRequests(route, operation, good)]);
    if (requests.length === 0) continue;
    let before = await snapshot();
    const malformed = requests.filter((request) => !passesSchemas(route, request));
    for (const request of malformed) {
      const { refused, label } = await attempt(request);
      if (route.method !== 'GET') expect.soft(refused, label).toBe(true);
    }
    if (malformed.length > 0) expect.soft((await snapshot()) === before, name).toBe(true);

    for (const request of requests.filter((each) => !malformed.includes(each))) {
      const { refused, label } = await attempt(request);
      if (route.method === 'GET') continue;
      // An invite's mail leaves in the background, which changes the outbox.
      if (!refused && name.includes('/invites')) await world.runJobs();
      const after = await snapshot();
      if (refused) expect.soft(after === before, label).toBe(true);
      before = after;
    }
  }
  expect(sent).toBeGreaterThan(700);
});

test('a request that is not JSON, or not for a route, gets the usual form of error', async () => {
  const { token } = await world.signIn();
  const answers = await Promise.all([
    send(world.url, 'POST /devices', {
      token,
      body: 'a=b',
      headers: { 'Content-Type': 'text/plain' },
    }),
    send(world.url, 'POST /customer/sessions', { body: smallPhoto }),
    send(world.url, 'POST /stores', {
      token,
      body: {},
      headers: { 'Idempotency-Key': 'k'.repeat(256) },
    }),
    send(world.url, 'GET /media/%E0%A4%A'),
    send(world.url, 'GET /nowhere'),
  ]);
  expect(answers.map(({ status, json }) => `${status} ${json.code}`)).toEqual([
    '415 unsupported_media',
    '415 unsupported_media',
    '400 invalid_request',
    '400 invalid_request',
    '404 not_found',
  ]);
});

test('the OpenAPI file is valid, and describes every body with its bounds', async () => {
  const { json: file } = await send(world.url, 'GET /openapi.json');
  expect(await new Validator().validate(file)).toEqual({ valid: true });

  function* gaps(schema: any, path: string): Generator<string> {
    if (schema.anyOf) {
      for (const each of schema.anyOf) yield* gaps(each, path);
      return;
    }
    const bound = {
      array: schema.items && schema.maxItems,
      string: schema.maxLength ?? schema.pattern ?? schema.enum,
      integer: schema.maximum,
      number: schema.enum ?? schema.maximum,
      object: schema.properties,
      boolean: true,
      null: true,
    }[[schema.type].flat()[0]];
    if (!bound) yield path;
    if (schema.items) yield* gaps(schema.items, `${path}[]`);
    for (const [name, field] of Object.entries(schema.properties ?? {}))
      yield* gaps(field, `${path}.${name}`);
  }
  const operations = await operationsOf(world.url);
  const withBody = operations.filter(([name]) => routeNamed.get(name).body);
  expect(withBody.flatMap(([name, operation]) => [...gaps(bodyOf(operation) ?? {}, name)])).toEqual(
    [],
  );
  expect(bodyOf(file.paths['/orders'].post)).toMatchObject({
    required: ['channel', 'lines'],
    properties: { lines: { minItems: 1, maxItems: 200, items: { required: ['qty'] } } },
  });
  expect(file.paths['/media'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
});

test('a store has at most 2,000 dishes', async () => {
  const shop = await openShop(world);
  await query(
    world,
    `INSERT INTO menu_items SELECT copy.* FROM menu_items dish, generate_series(1, 1996) n,
       json_populate_record(dish, json_build_object('id', md5(dish.id::text || n)::uuid)) copy
     WHERE dish.id = '${shop.dishes.tea.id}'`,
  );
  const outcomes = await outcomesOf(shop.addDish('Bao', 500), shop.addDish('Congee', 500));
  expect(outcomes).toEqual(['422 limit_reached', 'ok']);
});
