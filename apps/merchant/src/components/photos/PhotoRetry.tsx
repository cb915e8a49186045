import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  setUnsentPhoto,
  useRetryPhoto,
  useUnsentPhoto,
  type PhotoOwner,
  type UnsentPhoto,
} from '@/api/photos';
import { ClashNotice } from '@/components/forms/ClashNotice';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/theme';

interface PhotoRetryProps {
  owner: PhotoOwner;
  record: { id: string; photoUrl: string | null };
  /** The record's name, for a screen reader. */
  name: string;
  /** Without a list row's padding. */
  flush?: boolean;
}

/** Shows under a record's row for as long as its photo is waiting to be uploaded. */
export function PhotoRetry(props: PhotoRetryProps): ReactElement | null {
  const unsent = useUnsentPhoto(props.record.id);
  return unsent ? <RetryLine key={props.record.id} {...props} {...unsent} /> : null;
}

function RetryLine({
  owner,
  record: { id, photoUrl },
  name,
  flush,
  uri,
  replaces,
}: PhotoRetryProps & UnsentPhoto): ReactElement {
  const retry = useRetryPhoto(owner);

  function keepMine(): void {
    setUnsentPhoto(id, { uri, replaces: photoUrl });
    void retry.run({ id, uri, replaces: photoUrl });
  }

  if (photoUrl !== replaces && !retry.pending) {
    return (
      <View style={!flush && styles.line}>
        <ClashNotice
          name="The photo"
          theirs={photoUrl ? 'a new photo' : 'no photo'}
          settle={(keep) => (keep === 'mine' ? keepMine() : setUnsentPhoto(id, undefined))}
        />
      </View>
    );
  }
  return (
    <Row gap="xs" style={!flush && styles.line}>
      <Text variant="label" tone="late" grow>
        The photo did not upload
      </Text>
      <Button
        variant="outline"
        label="Retry"
        accessibilityLabel={`Retry the photo of ${name}`}
        loading={retry.pending}
        disabled={retry.disabled}
        onPress={() => retry.run({ id, uri, replaces })}
      />
      <IconButton
        plain
        icon={X}
        tone="quiet"
        label={`Discard the photo of ${name}`}
        disabled={retry.pending}
        onPress={() => setUnsentPhoto(id, undefined)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.md },
});
