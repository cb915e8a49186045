// The API and the database without the typed client, for requests that it would never make.
import { sql } from 'kysely';
import type { World } from './world';

export interface RawRequest {
  token?: string;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A string or a form goes as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

function inUrl(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return new URLSearchParams({ text }).toString().slice('text='.length);
}

/** `operation` is a method and an OpenAPI path: "GET /orders/{id}". */
export async function send(url: string, operation: string, request: RawRequest = {}) {
  const { token, params = {}, query = {}, body, headers } = request;
  const [method, template] = operation.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_, name) => inUrl(params[name]));
  const search = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${name}=${inUrl(value)}`),
  );
  const isForm = body instanceof FormData;
  const response = await fetch(`${url}${path}?${search.join('&')}`, {
    method,
    body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
      ...headers,
    },
  });
  const text = await response.text();
  const json = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : null;
  return { status: response.status, headers: response.headers, text, json };
}

/** The served OpenAPI file's operations by name. Those that destroy something come last. */
export async function operationsOf(url: string): Promise<[string, any][]> {
  const { json } = await send(url, 'GET /openapi.json');
  const destroys = (name: string) => Number(/^DELETE|sign-out/.test(name));
  return Object.entries<object>(json.paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]): [string, any] => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    )
    .sort(([a], [b]) => destroys(a) - destroys(b));
}

export async function query<Row = any>(world: World, text: string) {
  return (await sql.raw<Row>(text).execute(world.server.services.database.everyStore)).rows;
}

export async function tableNames(world: World) {
  const rows = await query(world, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  return rows.map(({ tablename }): string => tablename);
}

/** Every row of the database as "table (values)", or those that hold `mentioning`. */
export async function rowsOf(world: World, mentioning = '') {
  const selects = (await tableNames(world)).map(
    (name) => `SELECT '${name} ' || t::text FROM ${name} t`,
  );
  const rows = await query(
    world,
    `SELECT line FROM (${selects.join(' UNION ALL ')}) lines (line) WHERE strpos(line, '${mentioning}') > 0`,
  );
  return rows.map(({ line }): string => line).sort();
}
