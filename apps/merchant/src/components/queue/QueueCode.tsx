import { formatCode } from '@roq/domain';
import { router } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOwner, useStore } from '@/api/store';
import {
  Column,
  ListRow,
  QrCode,
  RowGroup,
  Sheet,
  StateLabel,
  Tappable,
  Text,
} from '@/components/ui';
import { toast } from '@/lib/toast';
import { space, useColors } from '@/theme';
import { printPoster } from './poster';
import { useQueueClosure } from './QueueNotices';
import { ReplaceCodeRow } from './ReplaceCodeRow';

const LARGEST = 400;

export function useQueueCode(): string {
  const { id, queueCode } = useStore();
  return formatCode({ kind: 'queue', id, secret: queueCode });
}

function Code({ size }: { size: number }): ReactElement {
  const off = useQueueClosure();
  const { card } = useColors();
  const label = off ? 'Queue code, greyed out' : 'Queue code';
  return (
    <View style={styles.centred}>
      <QrCode value={useQueueCode()} size={size} label={label} greyedOut={off !== null} />
      {off && (
        <View style={[styles.over, { backgroundColor: card }]}>
          <StateLabel label={off.label} />
        </View>
      )}
    </View>
  );
}

function CodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name } = useStore();
  const code = useQueueCode();
  const isOwner = useIsOwner();
  const { width, height } = useWindowDimensions();

  function print(): void {
    printPoster(name, code).catch(() => toast.error('The poster could not be printed'));
  }

  function openDisplays(): void {
    onClose();
    router.push('/displays');
  }

  return (
    <Sheet title="Take a number" onClose={onClose}>
      <Column align="center" gap="sm">
        <Code size={Math.min(LARGEST, width - 2 * space.lg, Math.max(200, height * 0.45))} />
        <Text tone="quiet" align="center">
          Customers scan this to join the line.
        </Text>
      </Column>
      <RowGroup>
        <ListRow icon={Printer} title="Print a poster" onPress={print} />
        {isOwner && <ListRow icon={Monitor} title="Door displays" onPress={openDisplays} />}
        {isOwner && <ReplaceCodeRow />}
      </RowGroup>
    </Sheet>
  );
}

/** The code that customers scan. A tap enlarges it, with what else can be done with it. */
export function QueueCode({ size }: { size: number }): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Tappable aria-label="Enlarge or print the queue code" onPress={() => setEnlarged(true)}>
        <Code size={size} />
      </Tappable>
      {enlarged && <CodeSheet onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  over: { position: 'absolute', padding: space.xs, borderRadius: space.sm },
});
