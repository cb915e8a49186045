import { v7 } from 'uuid';

/** Ids sort by creation, which keeps indexes compact and lets an id serve as a list's cursor. */
export function newId(): string {
  return v7();
}
