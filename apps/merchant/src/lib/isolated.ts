const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * A name inside a longer line. Left bare, one written right to left takes the numbers beside it
 * along, and can turn the whole line around.
 */
export function isolated(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069\u200e` : name;
}
