import type { ReactElement } from 'react';
import { StoreDetailsScreen } from '@/components/settings/StoreDetailsScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function StoreDetailsRoute(): ReactElement {
  return (
    <OwnerOnly>
      <StoreDetailsScreen />
    </OwnerOnly>
  );
}
