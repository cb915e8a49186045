import type { ReactElement } from 'react';
import { ChargesScreen } from '@/components/settings/ChargesScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function ChargesRoute(): ReactElement {
  return (
    <OwnerOnly>
      <ChargesScreen />
    </OwnerOnly>
  );
}
