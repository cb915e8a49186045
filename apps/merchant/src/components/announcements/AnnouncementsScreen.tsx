import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveList } from '@/api/lists';
import { useIsOwner } from '@/api/store';
import { Photo } from '@/components/photos/Photo';
import { PhotoRetry } from '@/components/photos/PhotoRetry';
import {
  Button,
  CardRow,
  EmptyState,
  List,
  listPadding,
  ListRow,
  Loaded,
  Screen,
} from '@/components/ui';
import { radius, size } from '@/theme';
import { AnnouncementStatus, runningDates } from './AnnouncementStatus';

export function AnnouncementsScreen(): ReactElement {
  const isOwner = useIsOwner();
  const announcements = useLiveList('announcement');
  const write = (): void => router.push('/announcements/new');
  return (
    <Screen
      title="Announcements"
      back="/more"
      scroll={false}
      footer={isOwner && <Button large icon={Plus} label="New announcement" onPress={write} />}
    >
      <Loaded query={announcements}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon={Megaphone}
              title="No announcements yet"
              message={
                isOwner
                  ? 'Tell customers about a promotion, a new dish or a closure.'
                  : "The owner's news for customers shows here."
              }
            />
          ) : (
            <List
              data={data}
              keyExtractor={({ id }) => id}
              contentContainerStyle={listPadding}
              renderItem={({ item, index }) => (
                <CardRow first={index === 0} last={index === data.length - 1}>
                  <ListRow
                    title={item.title}
                    detail={runningDates(item)}
                    leading={
                      item.photoUrl && <Photo url={item.photoUrl} thumbnail style={styles.photo} />
                    }
                    trailing={<AnnouncementStatus announcement={item} />}
                    onPress={() => router.push(`/announcements/${item.id}`)}
                  />
                  <PhotoRetry owner="announcement" record={item} name={item.title} />
                </CardRow>
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: size.target, height: size.target, borderRadius: radius.md },
});
