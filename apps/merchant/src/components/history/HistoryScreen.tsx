import { historyChannelSchema, historyQuerySchema, type HistoryChannel } from '@roq/domain';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useHistory } from '@/api/history';
import { useServiceDate } from '@/api/time';
import {
  CardRow,
  DayPicker,
  EmptyState,
  ErrorState,
  List,
  listPadding,
  Loaded,
  LoadingState,
  Screen,
  Segments,
} from '@/components/ui';
import { DayTotal, HISTORY_CHANNEL_LABELS } from './DayTotal';
import { PastEntry } from './PastEntry';

const FILTERS = [
  { value: 'all', label: 'All' } as const,
  ...historyChannelSchema.options.map((value) => ({ value, label: HISTORY_CHANNEL_LABELS[value] })),
];

/** Starts on the `date` and `channel` of its address, where it has valid ones. */
export function HistoryScreen(): ReactElement {
  const asked = historyQuerySchema.safeParse(useLocalSearchParams()).data;
  const today = useServiceDate();
  const [date, setDate] = useState(asked?.date ?? today);
  const [filter, setFilter] = useState<HistoryChannel | 'all'>(asked?.channel ?? 'all');
  return (
    <Screen
      title="History"
      back="/more"
      scroll={false}
      toolbar={
        <>
          <DayPicker value={date} max={today} onChange={setDate} />
          <Segments plain label="Channel" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <Day key={date + filter} date={date} channel={filter === 'all' ? undefined : filter} />
    </Screen>
  );
}

function Day({ date, channel }: { date: string; channel?: HistoryChannel }): ReactElement {
  const history = useHistory(date, channel);
  const { hasNextPage, fetchNextPage, isFetchNextPageError, error } = history;
  const readOn = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  const more = isFetchNextPageError ? (
    <ErrorState message={error.message} onRetry={readOn} />
  ) : (
    <LoadingState />
  );
  return (
    <Loaded query={history}>
      {({ pages }) => {
        const entries = pages.flatMap(({ items }) => items);
        return (
          <List
            data={entries}
            keyExtractor={({ id }) => id}
            contentContainerStyle={listPadding}
            onEndReached={readOn}
            onEndReachedThreshold={2}
            ListHeaderComponent={pages[0] && <DayTotal day={pages[0]} channel={channel} />}
            ListFooterComponent={hasNextPage ? more : null}
            ListEmptyComponent={
              <EmptyState
                icon={Archive}
                title="Nothing on this day"
                message="Orders show here once they are checked out or cancelled, and tickets once they are served or skipped."
              />
            }
            renderItem={({ item, index }) => (
              <CardRow first={index === 0} last={index === entries.length - 1}>
                <PastEntry entry={item} />
              </CardRow>
            )}
          />
        );
      }}
    </Loaded>
  );
}
