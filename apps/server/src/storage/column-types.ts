import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** Sessions run in UTC, so the text is always `2027-01-06 18:30:05[.123456]+00`. */
function toIsoInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Columns arrive in the form that the API sends, so rows need no second pass. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(INT8, Number);
columnTypes.setTypeParser(NUMERIC, Number);
columnTypes.setTypeParser(DATE, String);
columnTypes.setTypeParser(TIMESTAMPTZ, toIsoInstant);
