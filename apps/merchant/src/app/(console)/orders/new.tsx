import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderEntryScreen, type EntryParams } from '@/components/entry/OrderEntryScreen';

export default function NewOrderRoute(): ReactElement {
  return <OrderEntryScreen {...useLocalSearchParams<EntryParams>()} />;
}
