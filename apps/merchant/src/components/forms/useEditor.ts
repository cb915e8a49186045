// The one hook behind every form. Show it in an `EditorSheet` or an `EditorScreen`.
import type { ApiError } from '@roq/client';
import type { ErrorCode, RecordType } from '@roq/domain';
import { useEffect, useRef, useState } from 'react';
import type { Control, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useAction } from '@/api/useAction';
import { useSave, type Writes } from '@/api/useSave';
import { confirm, confirmDiscard } from '@/components/ui';
import { warnBeforeUnload } from '@/device/unload';
import { useLastKnown } from './useLastKnown';
import { isSame, useMergedForm, type Keep } from './useMergedForm';

/** For a clash: each field's name, with its value in words unless that is text or a number. */
export type FieldWords<Values> = {
  [Field in keyof Values]?: string | [name: string, value: string];
};

export interface EditorOptions<Seen, Values, Fields, Saved> extends Writes<NoInfer<Fields>, Saved> {
  /** Live from the cache. Undefined for a new one, and once another device has deleted it. */
  record?: Seen;
  /** The form's values for a record, or for none. Name them as the record's fields are named. */
  valuesOf: (record: Seen | undefined) => NoInfer<Values>;
  /** From the values as they are typed to the fields that the API takes. */
  schema: z.ZodType<Fields, Values>;
  describe?: (theirs: NoInfer<Values>) => FieldWords<NoInfer<Values>>;
  /** What comes before the write, such as an upload or a question. Undefined stops the save. */
  prepare?: (
    fields: NoInfer<Fields>,
    record: Seen | undefined,
  ) => Promise<NoInfer<Fields> | undefined>;
  remove?: (request: { params: { id: string } }) => Promise<unknown>;
  /** The server's refusals that are shown beside a field. */
  refusals?: { [Code in ErrorCode]?: Path<NoInfer<Values>> };
  onSaved?: (saved: Saved | Seen, fields: NoInfer<Fields>) => void;
}

export interface Clash {
  name: string;
  theirs: string;
  settle: (keep: Keep) => void;
}

/** What a sheet or a screen needs to frame a form. */
export interface EditorStatus {
  dirty: boolean;
  /** From Save until it has failed, or the form has gone. */
  locked: boolean;
  /** Saved or deleted here, so its frame closes. */
  done: boolean;
  /** Deleted elsewhere. A `restorable` record is added again by saving. */
  deleted: 'restorable' | 'gone' | false;
  clash: Clash | undefined;
  save: () => Promise<void>;
  /** Asks before typed input is dropped. A yes also stops a save that is still being prepared. */
  mayLeave: () => Promise<boolean>;
}

export interface Editor<Seen, Values extends FieldValues, Fields> extends EditorStatus {
  form: UseFormReturn<Values, unknown, Fields>;
  control: Control<Values, unknown, Fields>;
  values: Values;
  /** The record, also after it has been deleted. */
  known: Seen | undefined;
  askToDelete: (title: string, message?: string) => Promise<void>;
}

export function useEditor<
  Values extends FieldValues,
  Fields extends FieldValues,
  Saved,
  Seen extends object = never,
>(options: EditorOptions<Seen, Values, Fields, Saved>): Editor<Seen, Values, Fields> {
  const { valuesOf, schema, describe, prepare, refusals, onSaved } = options;
  const [phase, setPhase] = useState<'editing' | 'preparing' | 'writing' | 'done'>('editing');
  const locked = phase !== 'editing';
  const submitting = useRef(false);
  const discarding = useRef<Promise<boolean>>(undefined);

  const { record, isOwn, run } = useSave(options.record, options);
  const known = useLastKnown(record);
  const theirs = valuesOf(known);
  const { form, values, dirty, clashing, settle } = useMergedForm(theirs, schema, {
    paused: locked,
    isOwn,
  });
  const deleted =
    !locked && known !== undefined && !record && (options.create ? 'restorable' : 'gone');
  const removal = useAction({
    send: async (id: string) => options.remove?.({ params: { id } }),
    removes: options.saves as RecordType,
  });

  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);

  function showRefusal({ code, message, details }: ApiError): boolean {
    const field = refusals?.[code as ErrorCode];
    if (field) form.setError(field, { message });
    if (code !== 'already_updated' || !record) return field !== undefined;
    const current = details?.current as Seen | undefined;
    // A clash on screen says more than a notice.
    return idOf(current) === idOf(record) && !isSame(valuesOf(current), theirs);
  }

  async function write(typed: Fields): Promise<void> {
    Keyboard.dismiss();
    setPhase('preparing');
    const fields = prepare ? await prepare(typed, record) : typed;
    if (!fields || (await discarding.current)) return setPhase('editing');
    setPhase('writing');
    const saved = await run(fields, showRefusal);
    if (saved) onSaved?.(saved, fields);
    setPhase(saved ? 'done' : 'editing');
  }

  async function save(): Promise<void> {
    if (submitting.current || locked || clashing || deleted === 'gone') return;
    submitting.current = true;
    await form.handleSubmit(write)();
    submitting.current = false;
  }

  async function mayLeave(): Promise<boolean> {
    // A write that has left cannot be discarded, and its input is still needed if it fails.
    if (phase === 'writing') return false;
    if (phase === 'done' || !(dirty || locked)) return true;
    discarding.current = confirmDiscard();
    return discarding.current;
  }

  async function askToDelete(title: string, message?: string): Promise<void> {
    const id = idOf(record);
    if (!id || !(await confirm({ title, message, confirmLabel: 'Delete', destructive: true })))
      return;
    setPhase('writing');
    setPhase((await removal.run(id)) ? 'done' : 'editing');
  }

  function clashIn(field: Path<Values>): Clash {
    const [name = 'This', value = String(theirs[field] ?? '')] = [
      describe?.(theirs)[field],
    ].flat() as string[];
    return { name, theirs: value, settle: (keep) => settle(field, keep) };
  }

  return {
    form,
    control: form.control,
    values,
    known,
    dirty,
    locked,
    deleted,
    done: phase === 'done',
    clash: clashing && clashIn(clashing),
    save,
    mayLeave,
    askToDelete,
  };
}

function idOf(record: object | undefined): string | undefined {
  return (record as { id?: string } | undefined)?.id;
}
