import { storeSchema } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '@/api/store';
import { useUpdateStore } from '@/api/storeActions';
import { Button, Row, Sheet, Stepper, Text } from '@/components/ui';

export function notifyTitle(ahead: number): string {
  return `Notify customer when ${ahead} ahead`;
}

export function notifyWords(ahead: number): string {
  if (ahead === 0) return 'Nobody is told before their call';
  const who = ahead === 1 ? 'party in line is' : `${ahead} parties in line are`;
  return `The next ${who} told that their turn is near`;
}

export function NotifyAheadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const saved = useStore().queueNotifyAhead;
  const update = useUpdateStore();
  const [ahead, setAhead] = useState(saved);
  return (
    <Sheet
      title={notifyTitle(ahead)}
      onClose={onClose}
      footer={
        <Button
          large
          label="Save"
          loading={update.pending}
          disabled={update.disabled}
          onPress={async () => (await update.run({ queueNotifyAhead: ahead })) && onClose()}
        />
      }
    >
      <Row wrap gap="lg">
        <Text grow style={styles.words}>{`${notifyWords(ahead)}.`}</Text>
        <Stepper
          label="parties"
          value={ahead}
          max={storeSchema.shape.queueNotifyAhead.maxValue ?? undefined}
          onChange={setAhead}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ words: { minWidth: '48%' } });
