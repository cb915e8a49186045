import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/menu-import/ImportScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function ImportMenuRoute(): ReactElement {
  return (
    <OwnerOnly>
      <ImportScreen />
    </OwnerOnly>
  );
}
