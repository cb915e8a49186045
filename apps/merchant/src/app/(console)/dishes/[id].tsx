import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DishScreen } from '@/components/dish/DishScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function DishRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnerOnly>
      <DishScreen key={id} id={id} />
    </OwnerOnly>
  );
}
