import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderDetailScreen } from '@/components/orders/OrderDetailScreen';

export default function OrderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDetailScreen key={id} id={id} />;
}
