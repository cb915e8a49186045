import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { setUnsentPhoto, useRetryPhoto, useUnsentPhoto, type PhotoOwner } from '@/api/photos';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/theme';

interface PhotoRetryProps {
  owner: PhotoOwner;
  id: string;
  /** The record's name, for a screen reader. */
  name: string;
  /** Without a list row's padding. */
  flush?: boolean;
}

/** Shows under a record's row for as long as its photo is waiting to be uploaded. */
export function PhotoRetry(props: PhotoRetryProps): ReactElement | null {
  const uri = useUnsentPhoto(props.id);
  return uri ? <RetryLine key={props.id} {...props} uri={uri} /> : null;
}

function RetryLine({
  owner,
  id,
  name,
  flush,
  uri,
}: PhotoRetryProps & { uri: string }): ReactElement {
  const retry = useRetryPhoto(owner);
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
        onPress={() => retry.run({ id, uri })}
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
