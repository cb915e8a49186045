import type { ReactElement } from 'react';
import { CategoriesScreen } from '@/components/categories/CategoriesScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function CategoriesRoute(): ReactElement {
  return (
    <OwnerOnly>
      <CategoriesScreen />
    </OwnerOnly>
  );
}
