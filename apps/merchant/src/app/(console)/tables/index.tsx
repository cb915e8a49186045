import type { ReactElement } from 'react';
import { OwnerOnly } from '@/components/shell/OwnerOnly';
import { TableSetupScreen } from '@/components/tables/TableSetupScreen';

export default function TableSetupRoute(): ReactElement {
  return (
    <OwnerOnly>
      <TableSetupScreen />
    </OwnerOnly>
  );
}
