import type { ReactElement } from 'react';
import { HoursScreen } from '@/components/settings/HoursScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function HoursRoute(): ReactElement {
  return (
    <OwnerOnly>
      <HoursScreen />
    </OwnerOnly>
  );
}
