import type { HistoryEntry } from '@roq/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { openBillOf, openSitting } from '@/components/tables/links';
import { Row, StateLabel, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';
import { historyLine } from './historyLine';

/** A ticket whose spend was typed opens itself, since that amount is on no bill. */
function open(entry: HistoryEntry): void {
  if (entry.kind === 'order') openBillOf(entry);
  else if (entry.sittingId && entry.spendSource === 'bill') openSitting(entry.sittingId);
  else router.push(`/tickets/${entry.id}`);
}

export function PastEntry({ entry }: { entry: HistoryEntry }): ReactElement {
  const { money } = useMoney();
  const { time } = useStoreTime();
  const { number, title, detail, at, cents, exception } = historyLine(entry);
  return (
    <Tappable onPress={() => open(entry)} style={styles.row}>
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
