import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestBillScreen } from '@/components/bill/GuestBillScreen';

export default function GuestBillRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GuestBillScreen key={id} id={id} />;
}
