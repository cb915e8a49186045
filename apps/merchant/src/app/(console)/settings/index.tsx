import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function SettingsRoute(): ReactElement {
  return (
    <OwnerOnly>
      <SettingsScreen />
    </OwnerOnly>
  );
}
