// The check behind every PATCH: an edit replaces only values that its editor has seen.
import { agreesWith, alreadyUpdated, narrow, notFound, storeSchema } from '@roq/domain';
import { RECORD_TABLES, type RowType } from '../db/schema';
import type { StoreReader } from '../db/store-reader';

interface Subject {
  /** What a refused editor is shown. */
  record: object;
  /** What `expected` is compared with, if that is not the record itself. */
  fields?: object;
}

export type SubjectFinder<Params = Record<string, unknown>> = (
  reader: StoreReader,
  params: Params,
) => Promise<Subject>;

/** Finds what a path names: the store, `/things/:id`, or a part, as `/things/:id/parts/:partId`. */
export function subjectAt(path: string): SubjectFinder {
  const [, collection = '', , list, partParam = ''] = path.replaceAll(':', '').split('/');
  if (collection === 'stores') return async ({ store }) => ({ record: narrow(storeSchema, store) });

  const types = Object.keys(RECORD_TABLES) as RowType[];
  const type = types.find((each) => RECORD_TABLES[each].endsWith(collection.replace('-', '_')));
  if (!type) throw new Error(`PATCH ${path} names no record. Give api.write a finder for it.`);
  return async (reader, params) => {
    const record = await reader.find(type, params.id as string);
    if (!list) return { record };
    const parts: Record<string, unknown>[] = Reflect.get(record, list);
    const fields = parts.find((part) => (part[partParam] ?? part.id) === params[partParam]);
    if (!fields) throw notFound(list.slice(0, -1));
    return { record, fields };
  };
}

/** Field by field, not by version, so that a change to another field is no conflict. */
export function requireAsSeen({ record, fields = record }: Subject, expected: object): void {
  if (!agreesWith(fields, expected)) throw alreadyUpdated(record);
}
