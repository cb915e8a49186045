import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnnouncementScreen } from '@/components/announcements/AnnouncementScreen';

export default function AnnouncementRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnnouncementScreen key={id} id={id} />;
}
