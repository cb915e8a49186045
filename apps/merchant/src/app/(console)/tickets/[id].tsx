import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TicketScreen } from '@/components/queue/TicketScreen';

export default function TicketRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TicketScreen id={id} />;
}
