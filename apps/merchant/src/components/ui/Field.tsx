import type { ReactElement, ReactNode } from 'react';
import { useLargeText } from '@/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  /** Keeps the label for screen readers only, where the surroundings already say it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row's width with its neighbours. Let that row wrap, for a label in large text. */
  grow?: boolean;
}

/** The label above any input, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  const alone = useLargeText() && grow && !hideLabel;
  return (
    <Column gap="xs" grow={grow} alone={alone}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="late">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
