import type { ReactElement } from 'react';
import { LoadingState, Screen } from '@/components/ui';

export default function ReservationsRoute(): ReactElement {
  return (
    <Screen title="Reservations">
      <LoadingState />
    </Screen>
  );
}
