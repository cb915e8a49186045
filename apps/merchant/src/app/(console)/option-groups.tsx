import type { ReactElement } from 'react';
import { OptionGroupsScreen } from '@/components/options/OptionGroupsScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function OptionGroupsRoute(): ReactElement {
  return (
    <OwnerOnly>
      <OptionGroupsScreen />
    </OwnerOnly>
  );
}
