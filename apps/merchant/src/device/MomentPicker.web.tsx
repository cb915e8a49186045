import { useState, type ReactElement } from 'react';
import { fonts, radius, size, space, useColors, useScheme } from '@/theme';
import type { MomentPickerProps } from './pickerValue';

export function MomentPicker({
  mode,
  label,
  value,
  onChange,
  max = '9999-12-31',
}: MomentPickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useScheme();
  // A half-typed or out-of-range value stays in the input, and is dropped on leaving it.
  const [partial, setPartial] = useState<string | null>(null);
  return (
    <input
      required
      type={mode}
      aria-label={label}
      max={mode === 'date' ? max : undefined}
      min={mode === 'date' ? '2000-01-01' : undefined}
      value={partial ?? value}
      onChange={({ target }) => {
        setPartial(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setPartial(null)}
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
