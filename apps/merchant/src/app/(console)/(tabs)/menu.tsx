import type { ReactElement } from 'react';
import { LoadingState, Screen } from '@/components/ui';

export default function MenuRoute(): ReactElement {
  return (
    <Screen title="Menu">
      <LoadingState />
    </Screen>
  );
}
