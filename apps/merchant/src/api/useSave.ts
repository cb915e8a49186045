// A form's writes. However many answers are lost, one form makes one record, and replaces only
// values that it has shown or has itself sent.
import { hasCode, type ApiError } from '@roq/client';
import { agreesWith, type Edit } from '@roq/domain';
import { useRef, useState } from 'react';
import { randomKey } from '@/lib/randomKey';
import { isUnanswered, useAction, type ActionOptions } from './useAction';

/** Shaped like the client's methods, so that `api.things.create` can be given as it is. */
export interface Writes<Fields, Saved> {
  saves?: ActionOptions<Fields, Saved>['saves'];
  /** For a form with no record. Any POST will do. */
  create?: (request: { body: Fields; idempotencyKey: string }) => Promise<Saved>;
  /** Gets only the changed fields, with `expected`. */
  update?: (request: { params: { id: string }; body: Edit<Partial<Fields>> }) => Promise<Saved>;
}

interface Save<Seen, Fields, Saved> {
  /** Resolves to undefined when the save failed, and to the record when there was nothing to save. */
  run: (fields: Fields, onError?: ShowError) => Promise<Saved | Seen | undefined>;
  /** The record given or, failing that, the one that a try with no answer turned out to have made. */
  record: Seen | undefined;
  /** Whether the record's value in a field came from this form. */
  isOwn: (field: string) => boolean;
}

/** Returns true when the screen shows this error itself. */
type ShowError = (error: ApiError) => boolean;

type Loose = Record<string, unknown>;

function pick(source: Loose, fields: string[]): Loose {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

function cameFrom(tries: Loose[], record: Loose, field: string): boolean {
  return tries.some((sent) => field in sent && agreesWith(record[field], sent[field]));
}

/** A field that was sent with no answer goes again, since it may have been typed back since. */
function fieldsToSend(seen: Loose, fields: Loose, tries: Loose[]): string[] {
  return Object.keys(fields).filter(
    (field) => !agreesWith(seen[field], fields[field]) || tries.some((sent) => field in sent),
  );
}

export function useSave<Seen extends object, Fields extends object, Saved>(
  given: Seen | undefined,
  { saves, create, update }: Writes<Fields, Saved>,
): Save<Seen, Fields, Saved> {
  const [idempotencyKey, setKey] = useState(randomKey);
  const [unanswered, setUnanswered] = useState<Loose[]>([]);
  const [made, setMade] = useState<Loose>();
  const showError = useRef<ShowError>(undefined);
  const record = (given as Loose | undefined) ?? made;

  function failed(error: unknown, sent: Loose): never {
    if (isUnanswered(error)) setUnanswered((earlier) => [...earlier, sent]);
    throw error;
  }

  async function change(seen: Loose, fields: Loose, tries: Loose[]): Promise<Saved | undefined> {
    const names = fieldsToSend(seen, fields, tries);
    const changes = pick(fields, names);
    const replace = (values: Loose): Promise<Saved> | undefined =>
      update?.({
        params: { id: seen.id as string },
        body: { ...changes, expected: pick(values, names) } as Edit<Partial<Fields>>,
      }).catch((error: unknown) => failed(error, changes));

    return replace(seen)?.catch((error: unknown) => {
      const current = hasCode(error, 'already_updated') && (error.details?.current as Loose);
      const harmless = [seen, changes, ...tries];
      if (current && names.every((name) => cameFrom(harmless, current, name)))
        return replace(current);
      throw error;
    });
  }

  async function add(fields: Loose): Promise<Saved | undefined> {
    return create?.({ body: fields as Fields, idempotencyKey }).catch((error: unknown) => {
      const first = hasCode(error, 'idempotency_mismatch') && (error.details?.first as Loose);
      if (!first) return failed(error, fields);
      setKey(randomKey());
      if (!update)
        throw new Error(
          'Your first try was saved, without your later changes. Check it before you save again.',
        );
      setMade(first);
      return change(first, fields, []);
    });
  }

  const action = useAction({
    send: (fields: Loose) => (record ? change(record, fields, unanswered) : add(fields)),
    saves,
    onError: (error) => {
      const outdated = error.code === 'already_updated' || error.code === 'not_found';
      if (outdated) setMade((mine) => mine && (error.details?.current as Loose | undefined));
      return showError.current?.(error);
    },
  });

  return {
    record: record as Seen | undefined,
    isOwn: (field) => record !== undefined && cameFrom(unanswered, record, field),
    run: async (fields, onError) => {
      showError.current = onError;
      const unchanged = record && fieldsToSend(record, fields as Loose, unanswered).length === 0;
      return unchanged ? (record as Seen) : action.run(fields as Loose);
    },
  };
}
