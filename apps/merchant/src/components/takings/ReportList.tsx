import { salesQuerySchema, type SalesReport, type TakenOffKind } from '@roq/domain';
import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { useSalesReport } from '@/api/reports';
import { useServiceDate } from '@/api/time';
import { rangeWords } from '@/components/report/figures';
import { CardRow, EmptyState, List, listPadding, Loaded, Screen, Text } from '@/components/ui';

interface ReportListProps<Item> {
  title: string;
  takenOff?: TakenOffKind;
  /** Follows the days, above the list. */
  summary: (report: SalesReport) => string;
  itemsOf: (report: SalesReport) => Item[];
  /** Says when rows will appear. */
  emptyMessage: string;
  children: (item: Item) => ReactNode;
}

/** A list from the takings of the days in the screen's address. */
export function ReportList<Item>(props: ReportListProps<Item>): ReactElement {
  const { title, takenOff, summary, itemsOf, emptyMessage, children: rowOf } = props;
  const today = useServiceDate();
  const { to = today, from = to } = salesQuerySchema.safeParse(useLocalSearchParams()).data ?? {};
  const query = useSalesReport({ from, to }, takenOff);
  return (
    <Screen
      title={title}
      back="/reports/sales"
      scroll={false}
      toolbar={
        <Text variant="caption" tone="quiet">
          {rangeWords({ from, to })}
          {query.data && ` · ${summary(query.data)}`}
        </Text>
      }
    >
      <Loaded query={query}>
        {(report) => {
          const items = itemsOf(report);
          return (
            <List
              data={items}
              keyExtractor={(_, index) => String(items.length - index)}
              contentContainerStyle={listPadding}
              ListEmptyComponent={
                <EmptyState icon={ReceiptText} title="Nothing here yet" message={emptyMessage} />
              }
              renderItem={({ item, index }) => (
                <CardRow first={index === 0} last={index === items.length - 1}>
                  {rowOf(item)}
                </CardRow>
              )}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
