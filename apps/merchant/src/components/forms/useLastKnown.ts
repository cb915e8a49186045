import { useState } from 'react';
import { isSame } from './useMergedForm';

/** A record that outlasts its deletion, so that an open editor keeps what was typed. */
export function useLastKnown<T>(record: T | undefined): T | undefined {
  const [last, setLast] = useState(record);
  if (record !== undefined && !isSame(record, last)) setLast(record);
  return record ?? last;
}
