import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BillScreen } from '@/components/tables/BillScreen';

export default function TableRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BillScreen key={id} tableId={id} />;
}
