import type { ReactElement } from 'react';
import { DisplaysScreen } from '@/components/display/DisplaysScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function DisplaysRoute(): ReactElement {
  return (
    <OwnerOnly>
      <DisplaysScreen />
    </OwnerOnly>
  );
}
