import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { FormField } from '@/components/ui';

export function NameAndSeats<Values extends { name: string; capacity: string }, Output>({
  control,
  seatsHint,
}: {
  control: Control<Values, unknown, Output>;
  seatsHint: string;
}): ReactElement {
  const [name, capacity] = ['name', 'capacity'] as [FieldPath<Values>, FieldPath<Values>];
  return (
    <>
      <FormField control={control} name={name} label="Store name" autoCapitalize="words" />
      <FormField
        mono
        control={control}
        name={capacity}
        label="Seats"
        hint={seatsHint}
        inputMode="numeric"
      />
    </>
  );
}
