// An answer holds only the fields that its route's schema names. Their values are not validated
// again, which would cost more than the rest of most requests; the tests do that.
import { z } from 'zod';

type Trim = (value: unknown) => unknown;
type Fields = Record<string, unknown>;

const asItIs: Trim = (value) => value;

function trimFor(schema: z.core.$ZodType): Trim {
  if (schema instanceof z.ZodPipe) return trimFor(schema.out);
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return trimFor(schema.unwrap());
  }
  if (schema instanceof z.ZodArray) {
    const trim = trimFor(schema.element);
    return trim === asItIs ? trim : (items) => items && (items as unknown[]).map(trim);
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    const key = schema.def.discriminator;
    const options = (schema.options as z.ZodObject[]).map((option) => ({
      tag: option.shape[key] as z.ZodType,
      trim: trimFor(option),
    }));
    return (value) =>
      value &&
      options.find(({ tag }) => tag.safeParse((value as Fields)[key]).success)?.trim(value);
  }
  if (!(schema instanceof z.ZodObject)) return asItIs;

  const fields = Object.entries(schema.shape).map(([name, field]) => ({
    name,
    trim: trimFor(field),
  }));
  return (value) => {
    if (!value) return value;
    const trimmed: Fields = {};
    for (const { name, trim } of fields) trimmed[name] = trim((value as Fields)[name]);
    return trimmed;
  };
}

export function serializerFor(schema: z.ZodType): (answer: unknown) => string {
  let trim: Trim | undefined;
  return (answer) => JSON.stringify((trim ??= trimFor(schema))(answer));
}
