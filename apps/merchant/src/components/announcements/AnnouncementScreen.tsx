import type { Announcement } from '@roq/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveList } from '@/api/lists';
import { useIsOwner } from '@/api/store';
import { useLastKnown } from '@/components/forms/useLastKnown';
import { Photo } from '@/components/photos/Photo';
import { Card, EmptyState, Loaded, Row, Screen, Text } from '@/components/ui';
import { radius } from '@/theme';
import { AnnouncementEditor } from './AnnouncementEditor';
import { AnnouncementStatus, runningDates } from './AnnouncementStatus';

/** The owner edits an announcement, and staff read it. */
export function AnnouncementScreen({ id }: { id: string }): ReactElement {
  const isOwner = useIsOwner();
  const announcements = useLiveList('announcement');
  const current = announcements.data?.find((each) => each.id === id);
  const known = useLastKnown(current);
  if (isOwner && known) return <AnnouncementEditor announcement={current} />;
  return (
    <Screen title="Announcement" back="/announcements">
      <Loaded query={announcements}>
        {() =>
          current ? (
            <Reading announcement={current} />
          ) : (
            <EmptyState icon={Megaphone} title="This announcement was deleted" />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Reading({ announcement }: { announcement: Announcement }): ReactElement {
  const { title, body, photoUrl } = announcement;
  return (
    <Card>
      {photoUrl && <Photo url={photoUrl} style={styles.photo} />}
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Row wrap>
        <AnnouncementStatus announcement={announcement} />
        <Text variant="caption" tone="quiet">
          {runningDates(announcement)}
        </Text>
      </Row>
      <Text selectable>{body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 3 / 2, borderRadius: radius.md } });
