import { sql, type RawBuilder } from 'kysely';

/** Unlike `IN`, the statement is the same for any number of values, so it is prepared once. */
export function anyOf<Value>(values: Value[]): RawBuilder<Value> {
  return sql<Value>`ANY(${values})`;
}

/** Changes as an UPDATE takes them: every object or array column is JSON. */
export function asColumns<Changes extends object>(changes: Changes): Changes {
  const columns = Object.entries(changes).map(([column, value]) => [
    column,
    typeof value === 'object' && value !== null ? JSON.stringify(value) : value,
  ]);
  return Object.fromEntries(columns) as Changes;
}

export function withoutUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  const given: Partial<Fields> = {};
  for (const field in fields) if (fields[field] !== undefined) given[field] = fields[field];
  return given;
}
