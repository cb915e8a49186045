import { storeSchema, type Store } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '@/api/store';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { Row, Stepper, Text } from '@/components/ui';
import { api } from '@/sync/client';

const schema = storeSchema.pick({ queueNotifyAhead: true });

export function notifyTitle(ahead: number): string {
  return `Notify customer when ${ahead} ahead`;
}

export function notifyWords(ahead: number): string {
  if (ahead === 0) return 'Nobody is told before their call';
  const who = ahead === 1 ? 'party in line is' : `${ahead} parties in line are`;
  return `The next ${who} told that their turn is near`;
}

export function NotifyAheadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStore();
  const editor = useEditor({
    update: api.stores.update,
    saves: 'store',
    record: store,
    schema,
    valuesOf: ({ queueNotifyAhead }: Store = store) => ({ queueNotifyAhead }),
    describe: () => ({ queueNotifyAhead: 'The number of parties' }),
  });
  const ahead = editor.values.queueNotifyAhead;
  return (
    <EditorSheet editor={editor} title={notifyTitle(ahead)} onClose={onClose}>
      <Row wrap gap="lg">
        <Text grow style={styles.words}>{`${notifyWords(ahead)}.`}</Text>
        <Stepper
          label="parties"
          value={ahead}
          max={storeSchema.shape.queueNotifyAhead.maxValue ?? undefined}
          onChange={(parties) => editor.form.setValue('queueNotifyAhead', parties)}
        />
      </Row>
    </EditorSheet>
  );
}

const styles = StyleSheet.create({ words: { minWidth: '48%' } });
