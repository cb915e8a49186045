import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderEntryScreen } from '@/components/entry/OrderEntryScreen';

export default function NewOrderRoute(): ReactElement {
  const { tableId, channel } = useLocalSearchParams<{ tableId?: string; channel?: string }>();
  return <OrderEntryScreen tableId={tableId} channel={channel} />;
}
