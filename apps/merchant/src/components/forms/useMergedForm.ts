// A form over a record that other devices may change while it is open. A field that was not
// edited here follows them. One edited in both places is a clash, which a person has to settle.
import { zodResolver } from '@hookform/resolvers/zod';
import { agreesWith } from '@roq/domain';
import { useEffect, useEffectEvent } from 'react';
import {
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type Keep = 'mine' | 'theirs';

interface MergedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  values: Values;
  dirty: boolean;
  /** One at a time. */
  clashing: Path<Values> | undefined;
  settle: (field: Path<Values>, keep: Keep) => void;
}

interface MergeOptions {
  /** While the form saves. */
  paused?: boolean;
  /** Whether the news in a field is this form's own earlier save coming back. */
  isOwn?: (field: string) => boolean;
}

export function isSame(a: unknown, b: unknown): boolean {
  return agreesWith(a, b) && agreesWith(b, a);
}

/** `theirs` is the record as it now stands, in the shape of the form. */
export function useMergedForm<Values extends FieldValues, Output extends FieldValues>(
  theirs: Values,
  schema: z.ZodType<Output, Values>,
  { paused, isOwn }: MergeOptions = {},
): MergedForm<Values, Output> {
  const form = useForm({
    defaultValues: theirs as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const { defaultValues } = useFormState({ control });
  // The form's defaults hold what this editor has seen of the record.
  const seen = defaultValues as Values;

  const fields = Object.keys(theirs) as Path<Values>[];
  const changedElsewhere = fields.filter((field) => !isSame(theirs[field], seen[field]));
  const editedInBoth = changedElsewhere.filter(
    (field) =>
      !isSame(values[field], theirs[field]) &&
      (isOwn?.(field) || !isSame(values[field], seen[field])),
  );
  const clashing = editedInBoth.filter((field) => !isOwn?.(field));

  function acknowledge(news: Path<Values>[], keepingMine: Path<Values>[]): void {
    const kept = { keepValues: true, keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true };
    form.reset(
      { ...seen, ...Object.fromEntries(news.map((field) => [field, theirs[field]])) },
      kept,
    );
    for (const field of news.filter((each) => !keepingMine.includes(each))) {
      form.setValue(field, theirs[field]);
      form.clearErrors(field);
    }
  }

  const harmless = changedElsewhere.filter((field) => !clashing.includes(field));
  const behind = harmless.length > 0 && !paused;
  const follow = useEffectEvent(() => acknowledge(harmless, editedInBoth));
  useEffect(() => {
    if (behind) follow();
  }, [behind, theirs]);

  return {
    form,
    values,
    dirty: fields.some((field) => !isSame(values[field], seen[field])),
    clashing: paused ? undefined : clashing[0],
    settle: (field, keep) => acknowledge([field], keep === 'mine' ? [field] : []),
  };
}
