// Turns a well-formed request into bad ones, field by field, by the route's OpenAPI schema.
import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? (process.env.TEST_DATABASE_URL ? 2 : 1));
const EVERYTHING = process.env.FUZZ === 'full';
const PICKS_PER_FIELD = EVERYTHING ? 20 : 3;

/** Stands for JSON that no JavaScript value turns into. */
const RAW = { '<deep>': '['.repeat(50_000) + ']'.repeat(50_000), '<huge>': '1e999' };
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const ANYWHERE = [
  undefined,
  null,
  true,
  0,
  -1,
  '',
  'x',
  [],
  [null],
  {},
  { a: 1 },
  '<deep>',
  '<huge>',
];
const NUMBERS = [0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 53, -(2 ** 31) - 1, 1e308, '1'];
const TEXTS = [
  ' ',
  "'; DROP TABLE orders; --",
  '%',
  '\\u0000',
  '__proto__',
  'a\r\nBcc: b',
  '\u202e',
  '牛🍜',
];
const UNSTORABLE = ['a\0b', 'a\ud800', '\udc00a'];
const DATES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2000-01-01',
  '2199-12-31',
  '2027-1-6',
  'infinity',
];
const INSTANTS = [
  '2027-02-30T10:00:00Z',
  '2027-01-08T24:00:00Z',
  '2027-01-09T10:00:00+23:59',
  '2199-12-31T23:59:59.9999999-23:59',
];

let draws = 0;
function pick<Value>(values: Value[], most = PICKS_PER_FIELD): Value[] {
  const count = Math.min(most, values.length);
  const subset = fc.subarray(values, { minLength: count, maxLength: count });
  return fc.sample(subset, { seed: SEED * 1e6 + draws++, numRuns: 1 })[0];
}

/** A quarter of the requests, unless FUZZ=full. */
export function someOf<Value>(values: Value[]): Value[] {
  return EVERYTHING ? values : pick(values, Math.ceil(values.length / 4));
}

function solid(schema: any) {
  const chosen = schema.anyOf?.find(({ type }) => type !== 'null') ?? schema;
  return { ...chosen, type: [chosen.type].flat()[0] };
}

function example(described: any): unknown {
  const { type, format, minimum, items, properties, required = [], ...schema } = solid(described);
  if (schema.enum) return schema.enum[0];
  if (type === 'array') return [example(items)];
  if (type === 'object')
    return Object.fromEntries(required.map((name) => [name, example(properties[name])]));
  return { integer: minimum, boolean: true }[type] ?? (format === 'uuid' ? UNKNOWN_ID : 'x');
}

function edgesOf(name: string, described: any): unknown[] {
  const { type, format, minimum, maximum, maxLength, maxItems, items, ...schema } =
    solid(described);
  if (name === 'cursor') return [UNKNOWN_ID, ...INSTANTS.map((at) => `${at}_${UNKNOWN_ID}`)];
  if (schema.enum) return schema.enum;
  if (format === 'uuid') return [UNKNOWN_ID, ...pick(UNSTORABLE)];
  if (format === 'date') return DATES;
  if (format === 'date-time') return INSTANTS;
  if (type === 'integer') return [minimum - 1, minimum, maximum, maximum + 1, ...pick(NUMBERS)];
  if (type === 'array') return [maxItems, maxItems + 1].map((n) => Array(n).fill(example(items)));
  if (type !== 'string') return [];
  const longest = Math.min(maxLength ?? 100, 5_000);
  const long = ['🍜'.repeat(Math.min(longest, 500)), 'x'.repeat(longest + 1)];
  return [...long, ...UNSTORABLE, ...pick(TEXTS)];
}

/** Copies of `value`, each with one part replaced. */
export function* variantsOf(described: any, value: any, name = ''): Generator<unknown> {
  const { type, items, properties = {} } = solid(described);
  if (name) yield* [...edgesOf(name, described), ...pick(ANYWHERE)];
  const base = value ?? example(described);
  if (type === 'array') {
    for (const item of variantsOf(items, base[0], name)) yield [item];
  }
  for (const [field, schema] of Object.entries(properties)) {
    for (const part of variantsOf(schema, base[field], field)) yield { ...base, [field]: part };
  }
}

export function asJson(value: unknown) {
  return JSON.stringify(value).replace(/"(<\w+>)"/g, (whole, name) => RAW[name] ?? whole);
}

export const BAD_BODIES = ['{', '[]', '7', '"x"', '{"__proto__":{"role":"owner"}}', RAW['<deep>']];
