import type { ReactElement } from 'react';
import { EraseGuestScreen } from '@/components/settings/EraseGuestScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function EraseRoute(): ReactElement {
  return (
    <OwnerOnly>
      <EraseGuestScreen />
    </OwnerOnly>
  );
}
