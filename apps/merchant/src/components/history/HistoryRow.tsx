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
      <Row wrap tight align="flex-start" justify="flex-end">
        <Text variant="numberStrong">{number}</Text>
        <Text variant="strong" numberOfLines={2} grow style={styles.words}>
          {title}
        </Text>
        {cents !== null && (
          <Text variant="number" tone={exception && 'quiet'} style={exception && styles.uncounted}>
            {money(cents)}
          </Text>
        )}
      </Row>
      <Row wrap tight justify="flex-end">
        <Text variant="numberSmall" tone="quiet">
          {time(at)}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1} grow style={styles.words}>
          {detail}
        </Text>
        {exception && <StateLabel {...exception} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { minWidth: '45%' },
  uncounted: { textDecorationLine: 'line-through' },
});
