import type { HistoryEntry } from '@roq/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { Row, StateLabel, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';
import { historyLine } from './historyLine';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { money } = useMoney();
  const { time } = useStoreTime();
  const { number, title, detail, at, cents, exception } = historyLine(entry);
  const open = (): void =>
    router.push(entry.kind === 'order' ? `/orders/${entry.id}` : `/tickets/${entry.id}`);
  return (
    <Tappable onPress={open} style={styles.row}>
      <Row align="flex-start">
        <Text variant="numberStrong">{number}</Text>
        <Text variant="strong" numberOfLines={2} grow>
          {title}
        </Text>
        {cents !== null && (
          <Text variant="number" tone={exception && 'quiet'} style={exception && styles.uncounted}>
            {money(cents)}
          </Text>
        )}
      </Row>
      <Row>
        <Text variant="numberSmall" tone="quiet">
          {time(at)}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1} grow>
          {detail}
        </Text>
        {exception && <StateLabel {...exception} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.md },
  uncounted: { textDecorationLine: 'line-through' },
});
