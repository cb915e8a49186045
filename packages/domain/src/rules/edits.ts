function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Whether `actual` holds everything in `stated`. An object may state only some of its fields. */
export function agreesWith(actual: unknown, stated: unknown): boolean {
  if (!isObject(stated) || !isObject(actual)) return stated === undefined || stated === actual;
  if (Array.isArray(stated) && stated.length !== actual.length) return false;
  return Object.keys(stated).every((key) => agreesWith(actual[key], stated[key]));
}
