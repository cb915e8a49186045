import type { ReactElement } from 'react';
import { StaffScreen } from '@/components/settings/StaffScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function StaffRoute(): ReactElement {
  return (
    <OwnerOnly>
      <StaffScreen />
    </OwnerOnly>
  );
}
