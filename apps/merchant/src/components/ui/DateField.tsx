import type { ReactElement } from 'react';
import { MomentPicker } from '@/device/MomentPicker';
import type { MomentPickerProps } from '@/device/pickerValue';
import { Field, type FieldWords } from './Field';

type PickerFieldProps = FieldWords & Omit<MomentPickerProps, 'mode'>;

function PickerField({
  hideLabel,
  hint,
  error,
  grow,
  ...picker
}: FieldWords & MomentPickerProps): ReactElement {
  return (
    <Field label={picker.label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <MomentPicker {...picker} />
    </Field>
  );
}

/** Holds a calendar date as `YYYY-MM-DD`. */
export function DateField(props: PickerFieldProps): ReactElement {
  return <PickerField {...props} mode="date" />;
}

/** Holds a time of day as `HH:mm`. */
export function TimeField(props: PickerFieldProps): ReactElement {
  return <PickerField {...props} mode="time" />;
}
