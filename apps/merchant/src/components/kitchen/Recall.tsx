import type { Order } from '@roq/domain';
import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTickLines } from '@/api/orderActions';
import { useStoreTime } from '@/api/time';
import { Button, IconButton, ListRow, RowGroup, Sheet, TapSubject, Text } from '@/components/ui';
import { placeOf } from '@/components/orders/board';
import { linesText } from '@/components/orders/OrderLines';
import { useOffline } from '@/state/connection';
import { recentlyFinished, type Finished } from './stations';

const MOST_LISTED = 15;

interface RecallProps {
  orders: Order[];
  stations: string[];
  /** Pictures in place of words. */
  compact: boolean;
}

/** Brings back the last finished order with one tap, and the earlier ones from a list. */
export function Recall({ orders, stations, compact }: RecallProps): ReactElement {
  const offline = useOffline();
  const tick = useTickLines();
  const [listing, setListing] = useState(false);
  const finished = recentlyFinished(orders, stations).slice(0, MOST_LISTED);
  const [last] = finished;
  const name = last ? `Recall ${placeOf(last.order)}` : 'Recall';

  function recall({ order, lines }: Finished): void {
    setListing(false);
    void tick({ order, lines, state: 'waiting' });
  }

  const quick = { icon: Undo2, disabled: offline || !last, onPress: () => last && recall(last) };
  return (
    <>
      <TapSubject value={last?.order.id ?? ''}>
        {compact ? (
          <IconButton {...quick} label={name} />
        ) : (
          <Button
            {...quick}
            variant="outline"
            label={last ? `#${last.order.number} ${shortPlace(last.order)}` : 'Recall'}
            accessibilityLabel={name}
            style={styles.quick}
          />
        )}
      </TapSubject>
      {compact ? (
        <IconButton icon={History} label="Recent" onPress={() => setListing(true)} />
      ) : (
        <Button variant="outline" label="Recent" onPress={() => setListing(true)} />
      )}
      {listing && (
        <RecentSheet finished={finished} onRecall={recall} onClose={() => setListing(false)} />
      )}
    </>
  );
}

/** Without the customer's name, which can be long. */
function shortPlace(order: Order): string {
  return placeOf({ ...order, customerName: null });
}

interface RecentSheetProps {
  finished: Finished[];
  onRecall: (finished: Finished) => void;
  onClose: () => void;
}

function RecentSheet({ finished, onRecall, onClose }: RecentSheetProps): ReactElement {
  const offline = useOffline();
  const { when } = useStoreTime();
  return (
    <Sheet title="Recent" onClose={onClose}>
      {finished.length === 0 ? (
        <Text tone="quiet">Orders that you finish are listed here until they are checked out.</Text>
      ) : (
        <RowGroup>
          {finished.map((each) => (
            <ListRow
              key={each.order.id}
              title={`#${each.order.number} ${placeOf(each.order)} · ${when(each.at)}`}
              detail={linesText(each.lines)}
              trailing={
                <Button
                  variant="outline"
                  label="Recall"
                  accessibilityLabel={`Recall order ${each.order.number}`}
                  disabled={offline}
                  onPress={() => onRecall(each)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ quick: { minWidth: 140, maxWidth: 220 } });
