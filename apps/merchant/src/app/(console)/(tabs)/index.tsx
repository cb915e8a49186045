import type { ReactElement } from 'react';
import { LoadingState, Screen } from '@/components/ui';

export default function DashboardRoute(): ReactElement {
  return (
    <Screen title="Dashboard">
      <LoadingState />
    </Screen>
  );
}
