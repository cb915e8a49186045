// A form over a record that other devices may change while it is open. A field that was not
// edited here follows them. One edited in both places is a clash, which a person has to settle.
import { zodResolver } from '@hookform/resolvers/zod';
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
import { isSame } from './changes';

export interface Clashes<Values> {
  fields: Path<Values>[];
  theirs: Values;
  settle: (field: Path<Values>, keep: 'mine' | 'theirs') => void;
}

interface SharedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  values: Values;
  dirty: boolean;
  saving: boolean;
  clashes: Clashes<Values>;
}

/** `theirs` is the record as it now stands, in the shape of the form. */
export function useSharedForm<Values extends FieldValues, Output extends FieldValues>(
  theirs: Values,
  schema: z.ZodType<Output, Values>,
): SharedForm<Values, Output> {
  const form = useForm({
    defaultValues: theirs as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const { defaultValues, isSubmitting: saving } = useFormState({ control });
  // The form's defaults hold what this editor has seen of the record.
  const seen = defaultValues as Values;

  const fields = Object.keys(theirs) as Path<Values>[];
  const changedElsewhere = fields.filter((field) => !isSame(theirs[field], seen[field]));
  const clashing = changedElsewhere.filter(
    (field) => !isSame(values[field], seen[field]) && !isSame(values[field], theirs[field]),
  );
  const following = changedElsewhere.filter((field) => !clashing.includes(field));

  function acknowledge(acknowledged: Path<Values>[], keep: 'mine' | 'theirs'): void {
    const news = Object.fromEntries(acknowledged.map((field) => [field, theirs[field]]));
    const kept = { keepValues: true, keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true };
    form.reset({ ...seen, ...news }, kept);
    if (keep === 'mine') return;
    for (const field of acknowledged) form.setValue(field, theirs[field]);
    form.clearErrors(acknowledged);
  }

  const behind = following.length > 0 && !saving;
  const follow = useEffectEvent(() => acknowledge(following, 'theirs'));
  useEffect(() => {
    if (behind) follow();
  }, [behind, theirs]);

  return {
    form,
    values,
    saving,
    dirty: !isSame(
      fields.map((field) => values[field]),
      fields.map((field) => seen[field]),
    ),
    clashes: {
      // While saving, the news is this editor's own change coming back.
      fields: saving ? [] : clashing,
      theirs,
      settle: (field, keep) => acknowledge([field], keep),
    },
  };
}
