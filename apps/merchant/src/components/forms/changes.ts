/** Form values and record fields are plain JSON, with their keys in a fixed order. */
export function isSame(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The fields in which `edited` differs from `saved`, and what `saved` holds in those fields. */
export function changesTo<Fields extends object>(
  saved: NoInfer<Fields>,
  edited: Fields,
): { changes: Partial<Fields>; expected: Partial<Fields> } {
  const changes: Partial<Fields> = {};
  const expected: Partial<Fields> = {};
  for (const field of Object.keys(edited) as (keyof Fields)[]) {
    if (isSame(saved[field], edited[field])) continue;
    changes[field] = edited[field];
    expected[field] = saved[field];
  }
  return { changes, expected };
}
