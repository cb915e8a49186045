import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DishScreen } from '@/components/dish/DishScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function NewDishRoute(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <OwnerOnly>
      <DishScreen categoryId={categoryId} />
    </OwnerOnly>
  );
}
