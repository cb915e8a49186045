import { formatDate } from '@roq/domain';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { toast } from '@/lib/toast';
import { fonts, radius, size, space, useColors, useScheme } from '@/theme';
import type { MomentPickerProps } from './pickerValue';

const EARLIEST = '2000-01-01';

export function MomentPicker({
  mode,
  label,
  value,
  onChange,
  max = '9999-12-31',
}: MomentPickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useScheme();
  const input = useRef<HTMLInputElement>(null);
  const beforeTyping = useRef(value);

  // Not a controlled input: React rewrites its attribute at each key, and Chromium then forgets the
  // first digit of "01", so that the digits after it land in the wrong part.
  useLayoutEffect(() => {
    if (input.current && input.current.value !== value) input.current.value = value;
  }, [value]);

  function whyRefused({ rangeOverflow, rangeUnderflow }: ValidityState): string {
    if (rangeOverflow) return `The latest date is ${formatDate(max, 'D MMM YYYY')}.`;
    return rangeUnderflow
      ? 'Enter a year from 2000, with four digits.'
      : `Enter the whole ${mode}.`;
  }

  /** The values that the typing passed through were never meant, so none of them is kept. */
  function finish(field: HTMLInputElement): void {
    const kept = field.validity.valid ? value : beforeTyping.current;
    if (!field.validity.valid) toast.info(whyRefused(field.validity));
    field.value = kept;
    if (kept !== value) onChange(kept);
  }

  return (
    <input
      ref={input}
      required
      type={mode}
      aria-label={label}
      max={mode === 'date' ? max : undefined}
      min={mode === 'date' ? EARLIEST : undefined}
      onFocus={() => (beforeTyping.current = value)}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onBlur={({ target }) => finish(target)}
      style={{
        colorScheme,
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: size.control,
        padding: `0 ${space.sm}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.md,
        outlineColor: colors.accent,
        background: colors.card,
        color: colors.text,
        font: `15px ${fonts.mono}`,
      }}
    />
  );
}
