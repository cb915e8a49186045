import { ApiError } from '@roq/client';
import type { Page, Records, RecordType, Store } from '@roq/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { haptics } from '@/device/haptics';
import { randomKey } from '@/lib/randomKey';
import { toast } from '@/lib/toast';
import { useConnection, useOffline } from '@/state/connection';
import { inTurn } from '@/sync/inTurn';
import { queryClient } from '@/sync/queryClient';
import { dropRecord, putRecords, putStore } from '@/sync/records';

type Kind = RecordType | 'store';

export interface ActionOptions<Input, Result> {
  /** Pass `once` on to every POST: it holds the idempotency key. */
  send: (input: Input, once: { idempotencyKey: string }) => Promise<Result>;
  /** The kind of record, or list of records, that the route answers with. It goes in the cache. */
  saves?: Kind;
  /** The kind of record that the route deletes. */
  removes?: RecordType;
  /** Names a setting that can be changed again while a change is under way. The last one stands. */
  setting?: string;
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Return true when the screen shows this error itself, and no toast is wanted. */
  onError?: (error: ApiError, input: Input) => boolean | void;
}

export interface Action<Input, Result> {
  /** Never rejects: it resolves to undefined when the action failed, or is already under way. */
  run: (input: Input) => Promise<Result | undefined>;
  pending: boolean;
  /** Offline, or pending. */
  disabled: boolean;
  /** What is being sent, for showing a change before the server has confirmed it. */
  sending: Input | undefined;
  error: ApiError | null;
  reset: () => void;
}

function save(kind: Kind, answer: unknown): void {
  if (kind === 'store') return putStore(answer as Store);
  const saved = answer as Records[RecordType] | Page<Records[RecordType]>;
  putRecords(kind, 'items' in saved ? saved.items : [saved]);
}

/** A change to one of these may change the others, and only events tell of that. */
const LINKED: (Kind | undefined)[] = ['order', 'bill', 'sitting', 'table', 'ticket', 'reservation'];

function refetchLinked(kind: Kind | undefined): void {
  if (LINKED.includes(kind) && !useConnection.getState().socketLive) {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [, type] }) => LINKED.includes(type as Kind),
    });
  }
}

/** Another device was first, so this one catches up. */
function catchUp({ status, details }: ApiError, kind: Kind | undefined): void {
  if (status !== 409 && status !== 404) return refetchLinked(status === 422 ? kind : undefined);
  if (kind && details?.current) save(kind, details.current);
  void queryClient.invalidateQueries();
}

function report(error: ApiError): void {
  haptics.error();
  if (error.code !== 'unreachable') return toast.error(error.message);
  toast.error(error.message, { detail: 'This may not have been saved. Check, then try again.' });
}

/** The write may or may not have happened. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'unreachable' || error.status >= 500);
}

/** Any write to the server. */
export function useAction<Input = void, Result = unknown>(
  options: ActionOptions<Input, Result>,
): Action<Input, Result> {
  const { send, saves, removes, setting, onSuccess, onError } = options;
  const offline = useOffline();
  // By input. An attempt that got no answer keeps its key, so that repeating it doubles nothing.
  const attempts = useRef(new Map<string, { idempotencyKey: string; underWay: boolean }>());
  const latest = useRef('');

  const mutation = useMutation({
    mutationFn: ({ input, idempotencyKey }: { input: Input; idempotencyKey: string }) =>
      setting
        ? inTurn(setting, () => send(input, { idempotencyKey }))
        : send(input, { idempotencyKey }),
    onSuccess: async (result, { input }) => {
      if (saves) save(saves, result);
      if (removes) dropRecord(removes, (result as { id: string }).id);
      refetchLinked(saves);
      await onSuccess?.(result, input);
    },
    onError: (error, { input }) => {
      catchUp(error, saves ?? removes);
      if (!onError?.(error, input)) report(error);
    },
  });

  function run(input: Input): Promise<Result | undefined> {
    const signature = JSON.stringify([input]);
    const { idempotencyKey = randomKey(), underWay } = attempts.current.get(signature) ?? {};
    if (offline) toast.error('You are offline', { detail: 'Nothing was changed.' });
    const doubleTap = underWay && (!setting || signature === latest.current);
    if (offline || doubleTap) return Promise.resolve(undefined);
    latest.current = signature;
    attempts.current.set(signature, { idempotencyKey, underWay: true });
    return mutation.mutateAsync({ input, idempotencyKey }).then(
      (result) => {
        attempts.current.delete(signature);
        return result;
      },
      (error: unknown) => {
        if (isUnanswered(error))
          attempts.current.set(signature, { idempotencyKey, underWay: false });
        else attempts.current.delete(signature);
        return undefined;
      },
    );
  }

  return {
    run,
    pending: mutation.isPending,
    disabled: offline || mutation.isPending,
    sending: mutation.isPending ? mutation.variables.input : undefined,
    error: mutation.error,
    reset: mutation.reset,
  };
}
