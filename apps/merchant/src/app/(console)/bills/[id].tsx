import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BillScreen } from '@/components/bill/BillScreen';

export default function BillRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BillScreen key={id} billId={id} />;
}
