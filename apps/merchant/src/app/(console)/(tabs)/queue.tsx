import type { ReactElement } from 'react';
import { LoadingState, Screen } from '@/components/ui';

export default function QueueRoute(): ReactElement {
  return (
    <Screen title="Queue">
      <LoadingState />
    </Screen>
  );
}
