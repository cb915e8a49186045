import type { ReactElement } from 'react';
import { HolidaysScreen } from '@/components/settings/HolidaysScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function HolidaysRoute(): ReactElement {
  return (
    <OwnerOnly>
      <HolidaysScreen />
    </OwnerOnly>
  );
}
