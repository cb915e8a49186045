import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReorderDishesScreen } from '@/components/categories/ReorderDishesScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function ReorderDishesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnerOnly>
      <ReorderDishesScreen categoryId={id} />
    </OwnerOnly>
  );
}
