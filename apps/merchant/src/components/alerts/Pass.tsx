// The pass: what the kitchen has put up, until somebody has carried it to its table.
import { countOf, linesUp, sumOf, type Order } from '@roq/domain';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import { useState, type ReactElement } from 'react';
import { useOpenOrders } from '@/api/lists';
import { useMarkLines } from '@/api/orderActions';
import { placeOf } from '@/components/orders/board';
import { latestOf } from '@/components/orders/liveOrders';
import { Age } from '@/components/orders/OrderAge';
import { linesText } from '@/components/orders/OrderLines';
import {
  Button,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  TapSubject,
  Text,
  useSteady,
  useStripEntry,
} from '@/components/ui';
import { useOffline } from '@/state/connection';
import { useDuties } from './duties';

const NONE: Order[] = [];

function upSince(order: Order): string {
  return (
    linesUp(order)
      .map(({ since }) => since)
      .sort()[0] ?? order.createdAt
  );
}

function atThePass(orders: Order[]): Order[] {
  return orders
    .filter((order) => linesUp(order).length > 0)
    .sort((a, b) => upSince(a).localeCompare(upSince(b)));
}

export function Pass(): ReactElement | null {
  return useDuties().serves ? <PassEntry /> : null;
}

function PassEntry(): ReactElement | null {
  const offline = useOffline();
  const up = useOpenOrders(atThePass).data ?? NONE;
  const mark = useMarkLines();
  const [listing, setListing] = useState(false);
  const serve = (order: Order): unknown =>
    mark.run({ order, lines: linesUp(order), state: 'served' });

  const first = up[0] ?? null;
  const portions = sumOf(first ? linesUp(first) : [], ({ qty }) => qty);
  const others = up.length > 1 ? `+${up.length - 1} more · ` : '';
  useStripEntry(
    'ready',
    first && {
      tone: 'good',
      icon: HandPlatter,
      title: `${placeOf(first)}: ${countOf(portions, 'dish', 'dishes')} ready`,
      detail: others + linesText(linesUp(first)),
      since: upSince(first),
      onPress: () => setListing(true),
      action: { label: 'Served', disabled: offline, onPress: () => serve(first) },
    },
  );
  return listing ? <PassSheet up={up} onServe={serve} onClose={() => setListing(false)} /> : null;
}

interface PassSheetProps {
  up: Order[];
  onServe: (order: Order) => void;
  onClose: () => void;
}

function PassSheet({ up, onServe, onClose }: PassSheetProps): ReactElement {
  const offline = useOffline();
  const latest = latestOf(up);
  const rows = useSteady(up);
  return (
    <Sheet title="Ready to serve" onClose={onClose}>
      {rows.length === 0 ? (
        <Text tone="quiet">Everything has been served.</Text>
      ) : (
        <RowGroup>
          {rows.map((shown) => {
            const order = latest(shown);
            const lines = linesUp(order);
            return (
              <TapSubject key={order.id} value={`${order.id} ${linesText(lines)}`}>
                <ListRow
                  testID={`pass-${order.number}`}
                  title={placeOf(order)}
                  detail={linesText(lines.length > 0 ? lines : linesUp(shown))}
                  trailing={
                    <Row>
                      <Age order={{ ...shown, lines: linesUp(shown) }} />
                      <Button
                        variant="outline"
                        label="Served"
                        disabled={offline || lines.length === 0}
                        onPress={() => onServe(order)}
                      />
                    </Row>
                  }
                />
              </TapSubject>
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
