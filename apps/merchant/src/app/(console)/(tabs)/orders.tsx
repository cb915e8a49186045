import type { ReactElement } from 'react';
import { LoadingState, Screen } from '@/components/ui';

export default function OrdersRoute(): ReactElement {
  return (
    <Screen title="Orders">
      <LoadingState />
    </Screen>
  );
}
